import type { Dependencies } from '../../dependencies.js';
import { listPublishedPlans } from '../content/repository.js';
import type { ContentOfKind } from '../content/schemas.js';
import { findProfileRow, type ProfileRow } from '../profile/repository.js';
import { verifyPreviewToken } from '../website/previewToken.js';
import { findWebsiteRow, findWebsiteRowBySlug } from '../website/repository.js';
import { slugSchema, type WebsiteContent } from '../website/schemas.js';
import { getSiteUrl } from '../website/service.js';

export type Plan = ContentOfKind<'plan'>;

/** Everything that a page shows. The profile is always the current one, so a new number applies at once. */
export interface Site {
  slug: string;
  url: string;
  content: WebsiteContent;
  profile: ProfileRow;
  plans: Plan[];
}

async function loadSite(
  dependencies: Dependencies,
  accountId: string,
  slug: string,
  content: WebsiteContent,
): Promise<Site | null> {
  const { config, database } = dependencies;
  const [profile, plans] = await Promise.all([
    findProfileRow(database, accountId),
    listPublishedPlans(dependencies, content.planIds),
  ]);
  return profile
    ? { slug, url: getSiteUrl(config, slug), content, profile, plans }
    : null;
}

/** An earlier slug of a site also finds it; the result has the current slug. */
export async function findPublishedSite(
  dependencies: Dependencies,
  requestedSlug: string,
): Promise<Site | null> {
  // A phone keyboard capitalises an address that is typed from a card.
  const slug = slugSchema.safeParse(requestedSlug.toLowerCase()).data;
  const row = slug
    ? await findWebsiteRowBySlug(dependencies.database, slug)
    : undefined;
  if (!row?.publishedSlug || !row.publishedContent) {
    return null;
  }
  return loadSite(
    dependencies,
    row.accountId,
    row.publishedSlug,
    row.publishedContent,
  );
}

export async function findDraftSite(
  dependencies: Dependencies,
  previewToken: string,
): Promise<Site | null> {
  const accountId = verifyPreviewToken(
    dependencies.config.AUTH_SECRET,
    previewToken,
  );
  const row = accountId
    ? await findWebsiteRow(dependencies.database, accountId)
    : undefined;
  return row
    ? loadSite(dependencies, row.accountId, row.draftSlug, row.draftContent)
    : null;
}
