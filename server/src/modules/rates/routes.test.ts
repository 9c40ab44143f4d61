import { readFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';

import { SCHEME_RATES, TAX_SLABS } from '../../../content/rates.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { BUNDLED_DEFAULTS } from './bundledDefaults.js';
import { schemeRatePageSchema, taxSlabPageSchema } from './schemas.js';
import { seedRates } from './seed.js';

const { request, database, seedContext } = await startTestServer();

const NEXT_YEAR = { fy: '2027-28', regime: 'new' } as const;
const NEXT_YEAR_RULES = {
  ...NEXT_YEAR,
  cessPct: 4,
  standardDeduction: 100_000,
  rebateLimit: 1_200_000,
  maxRebate: 60_000,
  hasRebateRelief: true,
};

async function fetchTaxSlabs() {
  const response = await request.get('/taxslabs').expect(200);
  return taxSlabPageSchema.parse(response.body).items;
}

async function fetchSchemeRates() {
  const response = await request.get('/schemerates').expect(200);
  return schemeRatePageSchema.parse(response.body).items;
}

async function insertNextYear(isPublished: boolean) {
  await database
    .insertInto('taxRules')
    .values({ ...NEXT_YEAR_RULES, isPublished })
    .execute();
  await database
    .insertInto('taxSlabs')
    .values([
      { ...NEXT_YEAR, aboveIncome: 1_000_000, ratePct: 20 },
      { ...NEXT_YEAR, aboveIncome: 500_000, ratePct: 5 },
    ])
    .execute();
}

beforeEach(async () => {
  await database.deleteFrom('taxRules').execute();
  await database.deleteFrom('schemeRates').execute();
  await seedRates(seedContext);
});

describe('GET /taxslabs', () => {
  it('returns the starter content', async () => {
    expect(await fetchTaxSlabs()).toEqual(TAX_SLABS);
  });

  it('returns a year that an editor published, with ordered slabs from zero', async () => {
    await insertNextYear(true);
    expect((await fetchTaxSlabs()).at(-1)?.slabs).toEqual([
      { upTo: 500_000, ratePct: 0 },
      { upTo: 1_000_000, ratePct: 5 },
      { upTo: null, ratePct: 20 },
    ]);
  });

  it('omits an unpublished year', async () => {
    await insertNextYear(false);
    expect(await fetchTaxSlabs()).toEqual(TAX_SLABS);
  });

  it('omits a published year without slabs', async () => {
    await database
      .insertInto('taxRules')
      .values({ ...NEXT_YEAR_RULES, isPublished: true })
      .execute();
    expect(await fetchTaxSlabs()).toEqual(TAX_SLABS);
  });
});

describe('GET /schemerates', () => {
  it('returns the starter content', async () => {
    expect(await fetchSchemeRates()).toEqual(SCHEME_RATES);
  });
});

describe('tax_rules', () => {
  it('rejects a financial year whose halves are not consecutive', async () => {
    const insertion = database
      .insertInto('taxRules')
      .values({ ...NEXT_YEAR_RULES, fy: '2027-29' });
    await expect(insertion.execute()).rejects.toThrow('tax_rules_fy_check');
  });
});

describe('seedRates', () => {
  it('keeps a rate that an editor changed', async () => {
    await database.updateTable('schemeRates').set({ ratePct: 7.3 }).execute();
    await seedRates(seedContext);
    expect((await fetchSchemeRates())[0]?.ratePct).toBe(7.3);
  });

  it('does not restore a surcharge that an editor deleted', async () => {
    await database.deleteFrom('taxSurcharges').execute();
    await seedRates(seedContext);
    expect((await fetchTaxSlabs())[0]?.surcharges).toEqual([]);
  });
});

describe('bundled defaults', () => {
  it.each(BUNDLED_DEFAULTS)(
    'file %# is up to date with `npm run generate:defaults`',
    async ({ filePath, records }) => {
      expect(JSON.parse(await readFile(filePath, 'utf8'))).toEqual(records);
    },
  );
});
