import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type supertest from 'supertest';

import { readConfig } from '../../src/config.js';
import type { Database } from '../../src/database/connection.js';
import { createDependencies } from '../../src/dependencies.js';
import type { Route } from '../../src/http/route.js';
import { getVideoPaths } from '../../src/modules/videos/paths.js';
import { createRoutes } from '../../src/routes.js';
import { writeFileAtomically } from '../../src/utils/files.js';
import { createSignedInAccount, type TestAccount } from './accounts.js';
import { VIDEO_TEMPLATE } from './dataset.js';
import { createTestEnvironment } from './environment.js';
import {
  buildProfile,
  createImage,
  publishSite,
  saveProfile,
  uploadImage,
} from './fixtures.js';
import { buildClientMutation } from './syncClient.js';
import { createVideoUploads } from './videos.js';

/** A server that holds the rows of `insertDataset`. */
export interface SampleServer {
  request: ReturnType<typeof supertest>;
  database: Database;
  mediaDirectory: string;
  getLatestCode: (recipient: string) => string;
}

export interface SampleRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
  files?: Record<string, Buffer>;
}

export interface SampleAgent extends TestAccount {
  slug: string;
}

type SampleBuilder = (
  server: SampleServer,
  agent: SampleAgent,
) => SampleRequest | Promise<SampleRequest>;

/** The route table, for reading only: its handlers have no database. */
export const ROUTES = createRoutes(
  createDependencies(readConfig(createTestEnvironment())),
);

const buildSlugSample: SampleBuilder = (_server, { slug }) => ({
  params: { slug },
});
const buildFundSample: SampleBuilder = () => ({ params: { code: '100001' } });

/** Stores a ready video directly, because a render for each sample would be slow. */
const buildVideoSample: SampleBuilder = async (
  { database, mediaDirectory },
  { accountId },
) => {
  const key = { accountId, id: randomUUID() };
  await database
    .insertInto('videos')
    .values({
      ...key,
      templateId: VIDEO_TEMPLATE.id,
      state: 'ready',
      progress: 1,
    })
    .execute();
  await writeFileAtomically(
    join(mediaDirectory, getVideoPaths(key).output),
    Buffer.alloc(100_000),
  );
  return { params: { id: key.id } };
};

/** A valid request for each route that needs input, by operationId. */
const SAMPLE_BUILDERS: Record<string, SampleBuilder> = {
  requestCode: (_server, { identifier }) => ({
    body: { identifier, language: 'en' },
  }),
  verifyCode: async ({ request, getLatestCode }, { identifier }) => {
    await request.post('/auth/request').send({ identifier });
    return { body: { identifier, code: getLatestCode(identifier) } };
  },
  saveProfile: () => ({
    body: {
      ...buildProfile({
        id: randomUUID(),
        email: null,
        photoUri: null,
        arn: null,
        brandColor: null,
      }),
    },
  }),
  uploadMedia: async () => ({
    files: { file: await createImage(800, 800).jpeg().toBuffer() },
  }),
  listTemplates: () => ({ query: { language: 'hi' } }),
  getTemplate: () => ({ params: { id: 'template-1' } }),
  listContent: () => ({ query: { kind: 'article' } }),
  listFunds: () => ({ query: { search: 'house1 equity' } }),
  getFund: buildFundSample,
  listFundNavs: buildFundSample,
  listFundDividends: buildFundSample,
  listQuestions: () => ({ query: { exam: 'life' } }),
  syncRecords: () => ({
    body: { cursor: 0, mutations: [buildClientMutation()] },
  }),
  saveWebsiteDraft: (_server, { slug }) => ({
    params: { slug },
    body: {
      bio: 'Hello',
      planIds: ['article-1'],
      language: 'hi',
      design: 'modern',
    },
  }),
  createVideo: async () => ({
    body: { templateId: VIDEO_TEMPLATE.id },
    files: { ...(await createVideoUploads(VIDEO_TEMPLATE)) },
  }),
  getVideo: buildVideoSample,
  downloadVideo: buildVideoSample,
  deleteVideo: buildVideoSample,
  publishWebsite: buildSlugSample,
  getSitePage: buildSlugSample,
  getSiteContact: buildSlugSample,
  getSiteShareImage: buildSlugSample,
  submitEnquiry: (_server, { slug }) => ({
    params: { slug },
    body: {
      name: 'Asha Patel',
      phone: '9825012345',
      interest: 'life',
      consent: 'on',
    },
  }),
  getSitePreview: async ({ request }, { headers }) => {
    const { url } = (await request.post('/website/preview').set(headers))
      .body as { url: string };
    return { query: Object.fromEntries(new URL(url).searchParams) };
  },
  getSiteFont: () => ({ params: { fileName: 'inter.woff2' } }),
  sendFeedback: () => ({
    body: {
      id: randomUUID(),
      text: 'More posters, please',
      appVersion: '1.0.0',
      language: 'en',
    },
  }),
};

/** Creates an account with a profile, a photo and a published website. */
export async function createSampleAgent({
  request,
  database,
}: SampleServer): Promise<SampleAgent> {
  const account = await createSignedInAccount(database);
  const slug = `site-${randomUUID().slice(0, 8)}`;
  await saveProfile(request, account, {
    photoUri: await uploadImage(request, account),
  });
  await publishSite(request, account, slug);
  return { ...account, slug };
}

export async function buildSample(
  server: SampleServer,
  route: Route,
  agent: SampleAgent,
): Promise<SampleRequest> {
  return (await SAMPLE_BUILDERS[route.operationId]?.(server, agent)) ?? {};
}

export function getSampleUrl(
  route: Route,
  { params = {}, query }: SampleRequest,
): string {
  const path = route.path.replace(/:(\w+)/g, (_placeholder, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  return query ? `${path}?${new URLSearchParams(query).toString()}` : path;
}

export function sendSample(
  { request }: Pick<SampleServer, 'request'>,
  route: Route,
  sample: SampleRequest,
  headers: Record<string, string> = {},
): supertest.Test {
  const test = request[route.method](getSampleUrl(route, sample)).set(headers);
  if (route.upload) {
    Object.entries(sample.body ?? {}).forEach(
      ([field, value]) => void test.field(field, String(value)),
    );
    Object.entries(sample.files ?? {}).forEach(
      ([field, bytes]) => void test.attach(field, bytes, field),
    );
    return test;
  }
  return sample.body
    ? test.type(route.bodyFormat ?? 'json').send(sample.body)
    : test;
}
