import sharp, { type Sharp } from 'sharp';
import type supertest from 'supertest';

import type { TestAccount } from './accounts.js';

type Requester = ReturnType<typeof supertest>;

export function createImage(
  width = 64,
  height = 64,
  background = '#FF0000',
): Sharp {
  return sharp({
    create: {
      width,
      height,
      channels: background.length > 7 ? 4 : 3,
      background,
    },
  });
}

export function buildProfile(fields: object = {}): object {
  return {
    name: 'Priya Shah',
    designation: 'Insurance Advisor',
    phone: '+919876543210',
    whatsapp: '+919876543210',
    city: 'Surat',
    languages: ['en', 'gu'],
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}

/** Uploads a small image and returns its URL. */
export async function uploadImage(
  request: Requester,
  account: TestAccount,
): Promise<string> {
  const image = await createImage().png().toBuffer();
  const response = await request
    .post('/media')
    .set(account.headers)
    .attach('file', image, 'photo.png')
    .expect(200);
  return (response.body as { url: string }).url;
}

export async function saveProfile(
  request: Requester,
  account: TestAccount,
  fields: object = {},
): Promise<void> {
  await request
    .put('/profile')
    .set(account.headers)
    .send(buildProfile(fields))
    .expect(200);
}

export async function saveDraft(
  request: Requester,
  account: TestAccount,
  slug: string,
  fields: object = {},
): Promise<void> {
  await request
    .put(`/website/${slug}`)
    .set(account.headers)
    .send({ bio: 'Twelve years in life insurance.', planIds: [], ...fields })
    .expect(200);
}

/** Saves a draft and publishes it. The account needs a profile. */
export async function publishSite(
  request: Requester,
  account: TestAccount,
  slug: string,
  fields: object = {},
): Promise<void> {
  await saveDraft(request, account, slug, fields);
  await request
    .post(`/website/${slug}/publish`)
    .set(account.headers)
    .expect(200);
}

/** Returns the path of a URL under PUBLIC_URL, for a request to the test server. */
export function getUrlPath(url: string): string {
  const { pathname, search } = new URL(url);
  return pathname + search;
}
