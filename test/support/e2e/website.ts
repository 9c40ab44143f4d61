import { randomUUID } from 'node:crypto';
import type { ApiAccount } from '../../../dev/api/apiAccount';
import { sampleWebsiteDraft } from '../../../dev/demo/website';
import type { Schemas } from '../../../src/api/types';

/** Every spec shares one server, so each test needs a slug of its own. */
export function createSlug(): string {
  return `priya-${randomUUID().slice(0, 6)}`;
}

export async function saveWebsiteDraft(
  account: ApiAccount,
  slug: string,
  fields: Partial<Schemas['WebsiteDraft']> = {},
): Promise<void> {
  await account.apiClient.put(`/website/${slug}`, {
    ...sampleWebsiteDraft,
    ...fields,
  });
}

/** Returns the public URL. */
export async function publishWebsite(
  account: ApiAccount,
  slug = createSlug(),
  fields: Partial<Schemas['WebsiteDraft']> = {},
): Promise<string> {
  await saveWebsiteDraft(account, slug, fields);
  const { data } = await account.apiClient.post<Schemas['Website']>(
    `/website/${slug}/publish`,
  );
  return data.publicUrl ?? '';
}
