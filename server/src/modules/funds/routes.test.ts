import { addDays, formatISO } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';
import { upsertAmounts } from './repository.js';
import { fundPageSchema, navPageSchema } from './schemas.js';

const { request, database } = await startTestServer();

await database
  .insertInto('funds')
  .values([
    { code: 900001, name: 'Test Flexi Cap Fund - Growth' },
    { code: 900002, name: 'Test Liquid Fund - IDCW' },
    { code: 900003, name: 'Test Fund Without NAV' },
  ])
  .execute();
await upsertAmounts(database, 'fundNavs', [
  { code: 900001, date: '2026-01-02', amount: 10.5 },
  { code: 900001, date: '2026-01-01', amount: 10.1234567 },
  ...Array.from({ length: 5001 }, (_, dayIndex) => ({
    code: 900002,
    date: formatISO(addDays(new Date(2010, 0, 1), dayIndex), {
      representation: 'date',
    }),
    amount: 1000,
  })),
]);
await upsertAmounts(database, 'fundDividends', [
  { code: 900002, date: '2020-03-20', amount: 1.25 },
]);

async function searchFundCodes(search: string) {
  const response = await request.get('/funds').query({ search }).expect(200);
  return fundPageSchema.parse(response.body).items.map(fund => fund.code);
}

describe('GET /funds', () => {
  it.each([
    ['lists only funds that have a NAV', '', [900001, 900002]],
    ['matches words in any order and case', 'growth FLEXI', [900001]],
    ['matches a scheme code', '900002', [900002]],
    ['treats a wildcard as text', '%', []],
  ])('%s', async (_, search, expectedCodes) => {
    expect(await searchFundCodes(search)).toEqual(expectedCodes);
  });
});

describe('GET /funds/:code', () => {
  it('returns the latest NAV', async () => {
    const response = await request.get('/funds/900001').expect(200);
    expect(response.body).toMatchObject({
      latestNav: 10.5,
      latestNavDate: '2026-01-02',
    });
  });

  it.each([
    ['/funds/123456', 404],
    ['/funds/123456/navs', 404],
    ['/funds/900003/dividends', 404],
    ['/funds/abc/navs', 400],
    ['/funds/99999999999', 400],
  ])('answers %s with %i', async (url, expectedStatus) => {
    expect((await request.get(url)).status).toBe(expectedStatus);
  });
});

describe('GET /funds/:code/navs', () => {
  it('returns exact NAVs, oldest first', async () => {
    const response = await request.get('/funds/900001/navs').expect(200);
    expect(response.body).toEqual({
      items: [
        { date: '2026-01-01', nav: 10.1234567 },
        { date: '2026-01-02', nav: 10.5 },
      ],
      nextPage: null,
    });
  });

  it('splits a long history into pages', async () => {
    const pages = await Promise.all(
      [1, 2].map(async page => {
        const response = await request.get(`/funds/900002/navs?page=${page}`);
        const { items, nextPage } = navPageSchema.parse(response.body);
        return [items.length, nextPage];
      }),
    );
    expect(pages).toEqual([
      [5000, 2],
      [1, null],
    ]);
  });
});

describe('GET /funds/:code/dividends', () => {
  it('returns an empty list for a fund without dividends', async () => {
    await request
      .get('/funds/900001/dividends')
      .expect(200, { items: [], nextPage: null });
  });

  it('returns the dividends of the fund', async () => {
    const response = await request.get('/funds/900002/dividends').expect(200);
    expect(response.body).toEqual({
      items: [{ date: '2020-03-20', amount: 1.25 }],
      nextPage: null,
    });
  });
});
