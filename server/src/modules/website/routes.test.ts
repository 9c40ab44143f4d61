import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { TestAccount } from '../../../test/support/accounts.js';
import {
  getUrlPath,
  publishSite,
  saveDraft,
  saveProfile,
} from '../../../test/support/fixtures.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createPreviewToken } from './previewToken.js';
import { slugSchema } from './schemas.js';
import { MAX_SLUGS_PER_ACCOUNT } from './service.js';
import { appendSlugNumber } from './slugs.js';

const { request, signIn, dependencies } = await startTestServer();

async function createAgent() {
  const account = await signIn();
  await saveProfile(request, account);
  return account;
}

const getWebsite = async (account: TestAccount) =>
  (await request.get('/website').set(account.headers)).body;
const postPublish = (account: TestAccount, slug: string) =>
  request.post(`/website/${slug}/publish`).set(account.headers);

async function attemptPublication(slug: string) {
  const account = await createAgent();
  await saveDraft(request, account, slug);
  return postPublish(account, slug);
}

describe('a draft', () => {
  it('does not exist at first', async () => {
    await request
      .get('/website')
      .set((await signIn()).headers)
      .expect(404);
  });

  it('is returned to its owner and is not public', async () => {
    const account = await createAgent();
    const draft = {
      bio: 'नमस्ते',
      planIds: ['term-plan'],
      language: 'hi',
      design: 'modern',
    };
    await saveDraft(request, account, 'private-draft', draft);

    expect(await getWebsite(account)).toMatchObject({
      ...draft,
      slug: 'private-draft',
      state: 'draft',
      publicUrl: null,
    });
    await request.get('/site/private-draft').expect(404);
  });

  it('reserves no slug', async () => {
    await saveDraft(request, await createAgent(), 'unreserved');

    expect((await attemptPublication('unreserved')).status).toBe(200);
  });

  it.each([
    ['ab', {}],
    ['Priya', {}],
    ['a'.repeat(31), {}],
    ['priya', { bio: 'a'.repeat(501) }],
    ['priya', { planIds: ['1', '2', '3', '4', '5', '6', '7'] }],
  ])('is refused for the slug %s with %j', async (slug, fields) => {
    await request
      .put(`/website/${slug}`)
      .set((await signIn()).headers)
      .send({ bio: '', planIds: [], ...fields })
      .expect(400);
  });

  it('leaves the live page unchanged until it is published', async () => {
    const account = await createAgent();
    await publishSite(request, account, 'edited', { bio: 'First bio' });
    await saveDraft(request, account, 'edited', { bio: 'Second bio' });

    expect(await getWebsite(account)).toMatchObject({
      state: 'published',
      hasUnpublishedChanges: true,
    });
    expect((await request.get('/site/edited')).text).toContain('First bio');

    expect(
      (await postPublish(account, 'edited')).body.hasUnpublishedChanges,
    ).toBe(false);
    expect((await request.get('/site/edited')).text).toContain('Second bio');
  });
});

describe('publishing', () => {
  it('needs a profile', async () => {
    const account = await signIn();
    await saveDraft(request, account, 'no-profile');

    await postPublish(account, 'no-profile').expect(422);
  });

  it('answers a taken slug with the first free suggestion and stays a draft', async () => {
    await attemptPublication('taken');
    await attemptPublication('taken-2');
    const account = await createAgent();
    await saveDraft(request, account, 'taken');

    const { body } = await postPublish(account, 'taken').expect(409);

    expect(body.suggestedSlug).toBe('taken-3');
    expect((await getWebsite(account)).state).toBe('draft');
  });

  it('suggests only valid slugs', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[a-z0-9-]{3,30}$/),
        fc.integer({ min: 2, max: 9999 }),
        (slug, number) => {
          expect(slugSchema.parse(appendSlugNumber(slug, number))).toMatch(
            new RegExp(`-${number}$`),
          );
        },
      ),
      { seed: 1 },
    );
  });

  it('lets one of several simultaneous publishers win', async () => {
    const accounts = await Promise.all(Array.from({ length: 6 }, createAgent));
    await Promise.all(
      accounts.map(account => saveDraft(request, account, 'contested')),
    );

    const responses = await Promise.all(
      accounts.map(account => postPublish(account, 'contested')),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409, 409, 409, 409, 409,
    ]);
  });

  it('redirects an earlier slug to the current one', async () => {
    const account = await createAgent();
    await publishSite(request, account, 'old-address');
    await publishSite(request, account, 'new-address');

    await request
      .get('/site/old-address')
      .expect(302)
      .expect('Location', 'https://pehchaan.test/site/new-address');
  });

  it('releases the oldest slug of an account that holds too many', async () => {
    const account = await createAgent();
    for (let number = 0; number <= MAX_SLUGS_PER_ACCOUNT; number++) {
      await publishSite(request, account, `held-${number}`);
    }

    expect((await attemptPublication('held-0')).status).toBe(200);
    expect((await attemptPublication('held-1')).status).toBe(409);
  });
});

it('keeps the slug of an unpublished site', async () => {
  const account = await createAgent();
  await publishSite(request, account, 'paused');

  const { body } = await request
    .post('/website/unpublish')
    .set(account.headers);

  expect(body).toMatchObject({
    state: 'draft',
    publishedAt: null,
    publicUrl: null,
  });
  await request.get('/site/paused').expect(404);
  expect((await attemptPublication('paused')).status).toBe(409);
  await postPublish(account, 'paused').expect(200);
});

describe('a preview link', async () => {
  const account = await createAgent();
  await saveDraft(request, account, 'previewed', { bio: 'Draft bio' });
  const previewPath = getUrlPath(
    (await request.post('/website/preview').set(account.headers)).body.url,
  );

  it('shows the draft and forbids indexing', async () => {
    const { text } = await request
      .get(previewPath)
      .expect(200)
      .expect('X-Robots-Tag', 'noindex');

    expect(text).toContain('Draft bio');
  });

  it("cannot be changed to show another account's draft", async () => {
    const otherAccount = await createAgent();
    await saveDraft(request, otherAccount, 'other-draft');

    await request
      .get(previewPath.replace(account.accountId, otherAccount.accountId))
      .expect(404);
  });

  it('expires after 30 minutes', async () => {
    const token = createPreviewToken(
      dependencies.config.AUTH_SECRET,
      account.accountId,
      Date.now() - 30 * 60_000,
    );

    await request.get('/site-preview').query({ token }).expect(404);
  });
});
