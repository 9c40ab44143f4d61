import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';

import {
  PRINTABLE_FORMS,
  STARTER_CONTENT,
} from '../../../content/reference/index.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { renderFormPdf } from './formPdf.js';
import type { ContentPage } from './schemas.js';
import { seedContent } from './seed.js';

const server = await startTestServer();

async function listItems(
  kind: string,
  language: string,
  page = 1,
): Promise<ContentPage['items']> {
  const response = await server.request
    .get('/content')
    .query({ kind, language, page });
  const { items, nextPage } = response.body as ContentPage;
  return nextPage === null
    ? items
    : [...items, ...(await listItems(kind, language, nextPage))];
}

beforeAll(() => seedContent(server.seedContext), 60_000);

describe('starter content', () => {
  test.each([
    ['plan', 'en', 25],
    ['plan', 'hi', 25],
    ['concept', 'en', 15],
    ['concept', 'hi', 15],
    ['circular', 'en', 8],
    ['review', 'en', 10],
    ['article', 'en', 12],
    ['guide', 'gu', 3],
    ['message', 'en', 60],
    ['message', 'hi', 60],
    ['message', 'gu', 60],
  ])(
    'serves kind %s in %s at least %i times',
    async (kind, language, minimumCount) => {
      expect((await listItems(kind, language)).length).toBeGreaterThanOrEqual(
        minimumCount,
      );
    },
  );

  test('has no repeated id', () => {
    expect(new Set(STARTER_CONTENT.map(row => row.id)).size).toBe(
      STARTER_CONTENT.length,
    );
  });

  test.each([
    ['en', /\p{Script=Devanagari}|\p{Script=Gujarati}/u],
    ['hi', /\p{Script=Gujarati}/u],
    ['gu', /\p{Script=Devanagari}/u],
  ])('has no letter of another script in %s', (language, foreignScript) => {
    const invalidRows = STARTER_CONTENT.filter(
      row =>
        row.language === language && foreignScript.test(JSON.stringify(row)),
    );

    expect(invalidRows).toEqual([]);
  });

  test('names the recipient and the agent in every message', () => {
    const invalidRows = STARTER_CONTENT.filter(
      row =>
        row.kind === 'message' && !/\{name\}.*\{agent\}/s.test(row.body ?? ''),
    );

    expect(invalidRows).toEqual([]);
  });

  test('serves a PDF for at least eight forms', async () => {
    const fileUrls = (await listItems('form', 'en')).flatMap(
      form => form.fileUrl ?? [],
    );
    const responses = await Promise.all(
      fileUrls.map(url => server.request.get(new URL(url).pathname)),
    );

    expect(fileUrls.length).toBeGreaterThanOrEqual(8);
    expect(responses.map(response => response.type)).toEqual(
      fileUrls.map(() => 'application/pdf'),
    );
  });
});

describe('seeding again', () => {
  test('keeps an edit', async () => {
    await sql`update content set title = 'Edited' where id = 'gst-exemption'`.execute(
      server.database,
    );

    await seedContent(server.seedContext);

    expect(await listItems('article', 'en')).toContainEqual(
      expect.objectContaining({ id: 'gst-exemption', title: 'Edited' }),
    );
  });

  test('does not restore a deleted row', async () => {
    await sql`delete from content where id = 'ombudsman-limit'`.execute(
      server.database,
    );

    await seedContent(server.seedContext);

    expect(
      (await listItems('article', 'en')).map(item => item.id),
    ).not.toContain('ombudsman-limit');
  });
});

test('renderFormPdf rejects a form that is longer than a page', async () => {
  const sections = PRINTABLE_FORMS.flatMap(form =>
    form.language === 'en' ? form.sections : [],
  ).filter(section => 'fields' in section);

  await expect(
    renderFormPdf({
      itemId: 'long',
      language: 'en',
      title: 'Long',
      summary: '',
      note: '',
      sections,
    }),
  ).rejects.toThrow('Form "long" ends at');
});
