import { sql, type Insertable } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';
import type { Templates } from '../../database/schema.js';
import { TEMPLATE_PAGE_SIZE } from './repository.js';
import { templateSchema } from './schemas.js';

const { request, database } = await startTestServer();

const DAY_MS = 24 * 60 * 60 * 1000;

async function insertTemplates(
  ...rows: (Partial<Insertable<Templates>> & { id: string })[]
) {
  const defaults = {
    designId: 'design',
    title: 'Poster',
    category: 'greeting',
    language: 'en',
    mediaPath: 'templates/poster.jpg',
    thumbPath: 'https://cdn.example.com/poster.webp',
    width: 1080,
    height: 1080,
    safeZone: JSON.stringify({ x: 36, y: 720, w: 1008, h: 324 }),
  } as const;
  await database
    .insertInto('templates')
    .values(rows.map(row => ({ ...defaults, ...row })))
    .execute();
}

async function insertOccasion(id: string, daysAhead: number) {
  await database
    .insertInto('occasions')
    .values({ id, nameEn: id, nameHi: id, nameGu: id })
    .execute();
  await sql`insert into occasion_dates values (${id}, current_date + ${daysAhead}::integer)`.execute(
    database,
  );
}

async function listIds(query: object = {}): Promise<string[]> {
  const { body } = await request.get('/templates').query(query).expect(200);
  return body.items.map((item: { id: string }) => item.id);
}

beforeEach(async () => {
  await sql`truncate templates, occasions cascade`.execute(database);
});

describe("an editor's row", () => {
  it('is served at once, with absolute URLs', async () => {
    await insertTemplates({ id: 'console' });

    const { body } = await request.get('/templates/console').expect(200);

    expect(templateSchema.strict().parse(body)).toMatchObject({
      mediaUrl: 'https://pehchaan.test/media/templates/poster.jpg',
      thumbUrl: 'https://cdn.example.com/poster.webp',
      safeZoneTone: 'mixed',
    });
  });

  it.each([
    { x: 36, y: 900, w: 1008, h: 324 },
    { x: 36, y: 720, w: 1008 },
    { x: '36', y: 720, w: 1008, h: 324 },
  ])('is refused with the safe zone %j', async safeZone => {
    await expect(
      insertTemplates({ id: 'bad', safeZone: JSON.stringify(safeZone) }),
    ).rejects.toThrow('safe_zone_is_inside_image');
  });

  it('is not served while it is hidden or scheduled', async () => {
    await insertTemplates(
      { id: 'hidden', isHidden: true },
      { id: 'scheduled', publishedAt: new Date(Date.now() + DAY_MS) },
    );

    expect(await listIds()).toEqual([]);
    await request.get('/templates/scheduled').expect(404);
  });

  it('changes the ETag of the list', async () => {
    const { etag = '' } = (await request.get('/templates')).headers;
    await request.get('/templates').set('If-None-Match', etag).expect(304);

    await insertTemplates({ id: 'added' });

    await request.get('/templates').set('If-None-Match', etag).expect(200);
  });
});

it.each([
  [{ category: 'plan' }, { category: 'plan' }],
  [{ language: 'gu' }, { language: 'gu' }],
  [{ designId: 'kites' }, { designId: 'kites' }],
  [{ type: 'video' }, { mediaType: 'video', durationSeconds: 12 }],
  [{ tag: 'birthday' }, { tags: ['cake', 'birthday'] }],
  [{ occasionId: 'holi' }, { occasionId: 'holi' }],
  [{ search: 'happy DIWA' }, { title: 'Diwali', tags: ['happy'] }],
  [{ search: 'दिवाली' }, { tags: ['शुभ दिवाली'] }],
  [{ search: 'દિવા' }, { tags: ['દિવાળી'] }],
  [{ search: '\u095Bिंदगी' }, { title: 'ज\u093Cिंदगी' }],
  [{ search: '%' }, { title: '100% cover' }],
] satisfies [object, Partial<Insertable<Templates>>][])(
  'filters by %j',
  async (query, fields) => {
    await insertOccasion('holi', 60);
    await insertTemplates({ id: 'other' }, { id: 'match', ...fields });

    expect(await listIds(query)).toEqual(['match']);
  },
);

it('lists recent templates of every category as new, latest first', async () => {
  await insertTemplates(
    { id: 'old', publishedAt: '2025-01-01' },
    { id: 'recent', publishedAt: '2026-03-01', category: 'plan' },
    { id: 'latest', publishedAt: '2026-03-10', sortOrder: 9 },
  );

  expect(await listIds({ category: 'new' })).toEqual(['latest', 'recent']);
});

it("lists upcoming occasions first, then follows the editor's order", async () => {
  await Promise.all([
    insertOccasion('near', 2),
    insertOccasion('later', 9),
    insertOccasion('past', -3),
  ]);
  await insertTemplates(
    { id: 'general', sortOrder: 1 },
    { id: 'past', sortOrder: 2, occasionId: 'past' },
    { id: 'later', sortOrder: 3, occasionId: 'later' },
    { id: 'near', sortOrder: 4, occasionId: 'near' },
  );

  expect(await listIds()).toEqual(['near', 'later', 'general', 'past']);
});

it('pages through rows with equal sort keys without repeating or skipping one', async () => {
  await insertOccasion('near', 2);
  const rows = Array.from({ length: 2 * TEMPLATE_PAGE_SIZE }, (_, index) => ({
    id: `row-${index}`,
    occasionId: index % 5 === 0 ? 'near' : null,
  }));
  await insertTemplates(...rows);

  const ids = [...(await listIds()), ...(await listIds({ page: 2 }))];

  expect(ids.sort()).toEqual(rows.map(row => row.id).sort());
  expect((await request.get('/templates')).body.nextPage).toBe(2);
  expect((await request.get('/templates?page=2')).body.nextPage).toBeNull();
});

it.each([
  'category=cake',
  'page=0',
  'page=1e99',
  'language=en&language=hi',
  'search=%00',
])('refuses the query %s', async query => {
  await request.get(`/templates?${query}`).expect(400);
});
