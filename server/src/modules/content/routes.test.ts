import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';
import { CONTENT_PAGE_SIZE, listPublishedPlans } from './repository.js';
import type { ContentPage } from './schemas.js';

const server = await startTestServer();
const { database } = server;

const MEDIA_URL = 'https://pehchaan.test/media';

async function getPage(query = {}) {
  const response = await server.request
    .get('/content')
    .query(query)
    .expect(200);
  return response.body as ContentPage;
}

function listIds(page: ContentPage) {
  return page.items.map(item => item.id);
}

async function insertRow(id: string, values = {}, executor = database) {
  await executor
    .insertInto('content')
    .values({ id, kind: 'article', title: id, ...values })
    .execute();
}

async function updateRow(id: string, values: object) {
  await database
    .updateTable('content')
    .set(values)
    .where('id', '=', id)
    .execute();
}

async function clearContent() {
  await sql`truncate content, content_changes`.execute(database);
}

beforeEach(clearContent);

describe('GET /content', () => {
  test('filters by kind and language', async () => {
    await insertRow('english');
    await insertRow('hindi', { language: 'hi' });
    await insertRow('plan', { kind: 'plan', language: 'hi' });

    expect(listIds(await getPage({ kind: 'article', language: 'hi' }))).toEqual(
      ['hindi'],
    );
  });

  test('gives a translation the itemId of its original', async () => {
    await insertRow('gst');
    await insertRow('gst-hi', { language: 'hi', translationOf: 'gst' });

    const { items } = await getPage();

    expect(items.map(item => item.itemId)).toEqual(['gst', 'gst']);
  });

  test.each([
    ['forms/300.pdf', `${MEDIA_URL}/forms/300.pdf`],
    ['forms/form #3?.pdf', `${MEDIA_URL}/forms/form%20%233%3F.pdf`],
    ['forms/दावा.pdf', `${MEDIA_URL}/forms/${encodeURIComponent('दावा')}.pdf`],
    ['https://example.com/a%20b.pdf', 'https://example.com/a%20b.pdf'],
    [null, null],
  ])('returns the file path %s as %s', async (filePath, expectedUrl) => {
    await insertRow('form', { kind: 'form', filePath });

    const { items } = await getPage();

    expect(items[0]?.fileUrl).toBe(expectedUrl);
  });

  test('fills the omitted details with their defaults', async () => {
    await insertRow('form', { kind: 'form', details: '{"formNumber": "12"}' });

    const { items } = await getPage();

    expect(items[0]?.details).toEqual({ insurer: null, formNumber: '12' });
  });

  test('returns publishedAt in UTC with milliseconds', async () => {
    await insertRow('dated', { publishedAt: '2027-02-01T18:30:00+05:30' });

    const { items } = await getPage();

    expect(items[0]?.publishedAt).toBe('2027-02-01T13:00:00.000Z');
  });

  test('does not reveal a draft', async () => {
    await insertRow('draft', { isHidden: true });

    expect(await getPage()).toMatchObject({ items: [], withdrawnIds: [] });
  });

  test('pages through rows that one statement inserted', async () => {
    await sql`insert into content (id, kind, title)
      select 'row-' || n, 'article', 'Title' from generate_series(0, ${CONTENT_PAGE_SIZE}::int) n`.execute(
      database,
    );

    const firstPage = await getPage();
    const secondPage = await getPage({ since: firstPage.nextSince });

    expect(firstPage.nextPage).toBe(2);
    expect(secondPage.nextPage).toBeNull();
    expect(new Set([...listIds(firstPage), ...listIds(secondPage)]).size).toBe(
      CONTENT_PAGE_SIZE + 1,
    );
  });

  test.each([{ kind: 'poster' }, { since: 'yesterday' }, { page: 0 }])(
    'rejects the query %j',
    async query => {
      const response = await server.request.get('/content').query(query);

      expect(response.status).toBe(400);
    },
  );
});

describe('GET /content with since', () => {
  let since: string | null;

  beforeEach(async () => {
    await insertRow('unchanged');
    await insertRow('target');
    since = (await getPage()).nextSince;
  });

  test('returns nothing and the same cursor when no row changed', async () => {
    expect(await getPage({ since })).toEqual({
      items: [],
      withdrawnIds: [],
      nextSince: since,
      nextPage: null,
    });
  });

  test('returns an added row even if it is backdated', async () => {
    await insertRow('added', { publishedAt: '2020-01-01' });

    expect(listIds(await getPage({ since }))).toEqual(['added']);
  });

  test('returns an edited row', async () => {
    await updateRow('target', { title: 'Edited' });

    expect((await getPage({ since })).items).toMatchObject([
      { id: 'target', title: 'Edited' },
    ]);
  });

  test.each([
    ['hidden', sql`update content set is_hidden = true where id = 'target'`],
    ['deleted', sql`delete from content where id = 'target'`],
    [
      'moved to another kind',
      sql`update content set kind = 'guide' where id = 'target'`,
    ],
  ])('withdraws a row that was %s', async (_description, statement) => {
    await statement.execute(database);

    expect(await getPage({ kind: 'article', since })).toMatchObject({
      items: [],
      withdrawnIds: ['target'],
    });
  });

  test('returns a row that moved to another language once', async () => {
    await updateRow('target', { language: 'hi' });

    expect(await getPage({ kind: 'article', since })).toMatchObject({
      items: [{ id: 'target', language: 'hi' }],
      withdrawnIds: [],
    });
  });

  test('returns a row whose transaction starts first and commits last', async () => {
    const slowTransaction = await database.startTransaction().execute();
    await insertRow('slow', {}, slowTransaction);
    await insertRow('fast');
    const pageBeforeCommit = await getPage({ since });
    await slowTransaction.commit().execute();

    const pageAfterCommit = await getPage({
      since: pageBeforeCommit.nextSince,
    });

    expect(listIds(pageBeforeCommit)).toEqual(['fast']);
    expect(listIds(pageAfterCommit)).toEqual(['slow']);
  });

  test('skips no row while eight editors write concurrently', async () => {
    let activeWriterCount = 8;
    const writers = Array.from(
      { length: activeWriterCount },
      async (_, writerIndex) => {
        for (let rowIndex = 0; rowIndex < 15; rowIndex++) {
          await insertRow(`row-${writerIndex}-${rowIndex}`);
        }
        activeWriterCount--;
      },
    );
    const receivedIds = new Set<string>();
    for (let isLastRequest = false; !isLastRequest;) {
      isLastRequest = activeWriterCount === 0;
      const page = await getPage({ since });
      listIds(page).forEach(id => receivedIds.add(id));
      since = page.nextSince;
    }
    await Promise.all(writers);

    expect(receivedIds.size).toBe(120);
  });
});

test('listPublishedPlans keeps the order of ids and omits other rows', async () => {
  await insertRow('first', { kind: 'plan' });
  await insertRow('second', { kind: 'plan' });
  await insertRow('hidden', { kind: 'plan', isHidden: true });
  await insertRow('article');

  const plans = await listPublishedPlans(server.dependencies, [
    'second',
    'hidden',
    'article',
    'unknown',
    'first',
  ]);

  expect(plans.map(plan => plan.id)).toEqual(['second', 'first']);
});
