import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';

import { seedBanks } from '../src/modules/banks/seed.js';
import { contentKindSchema } from '../src/modules/content/schemas.js';
import { seedContent } from '../src/modules/content/seed.js';
import { seedRates } from '../src/modules/rates/seed.js';
import { SERVER_DIRECTORY } from '../src/paths.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

type Item = Record<string, unknown>;

async function listItems(url: string, page?: number): Promise<Item[]> {
  const response = await server.request.get(url).query({ page }).expect(200);
  const { items, nextPage } = response.body as {
    items: Item[];
    nextPage?: number | null;
  };
  return nextPage ? [...items, ...(await listItems(url, nextPage))] : items;
}

async function findItem(url: string, fields: Record<string, string>) {
  return (await listItems(url)).find(item =>
    Object.entries(fields).every(([name, value]) => item[name] === value),
  );
}

beforeAll(async () => {
  for (const seed of [seedContent, seedBanks, seedRates]) {
    await seed(server.seedContext);
  }
  const guide = await readFile(
    path.join(SERVER_DIRECTORY, '../docs/content-editor.md'),
    'utf8',
  );
  for (const [, statements = ''] of guide.matchAll(/```sql\n(.*?)```/gs)) {
    await server.dependencies.pool.query(statements);
  }
}, 60_000);

test.each(contentKindSchema.options)(
  'the example of kind %s is served',
  async kind => {
    expect(
      await findItem(`/content?kind=${kind}`, { id: `example-${kind}` }),
    ).toBeDefined();
  },
);

test('the official file is attached to the form index', async () => {
  expect(
    await findItem('/content?kind=form', { id: 'lic-form-300' }),
  ).toMatchObject({
    fileUrl: 'https://pehchaan.test/media/forms/lic-300-2023.pdf',
  });
});

test('the translation is linked to its original', async () => {
  expect(
    await findItem('/content?kind=concept&language=hi', {
      itemId: 'example-concept',
    }),
  ).toBeDefined();
});

test('the edit is served', async () => {
  expect(
    await findItem('/content?kind=article', { id: 'example-article' }),
  ).toMatchObject({ title: 'Branches open at 9 am' });
});

test('the withdrawal covers every translation', async () => {
  expect(
    await findItem('/content?kind=plan', { itemId: 'lic-714' }),
  ).toBeUndefined();
});

test('the bank is served', async () => {
  expect(await findItem('/banks', { id: 'example-bank' })).toMatchObject({
    smsFormat: 'BAL',
  });
});

test('the new tax year has the changed slab', async () => {
  expect(
    await findItem('/taxslabs', { fy: '2027-28', regime: 'new' }),
  ).toHaveProperty('slabs.0', { upTo: 500_000, ratePct: 0 });
});

test('the scheme rate is served', async () => {
  expect(await findItem('/schemerates', { scheme: 'ppf' })).toMatchObject({
    ratePct: 7.2,
    asOfDate: '2027-04-01',
  });
});
