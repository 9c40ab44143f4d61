import { SCHEME_RATES, TAX_SLABS } from '../../../content/rates.js';
import type { Database } from '../../database/connection.js';
import type { Seeder } from '../../seed/types.js';
import type { TaxSlab } from './schemas.js';

/** Leaves a year and regime that already exist untouched, including their slabs. */
async function insertTaxSlab(
  database: Database,
  { slabs, ageBands, surcharges, deductionLimits, ...rules }: TaxSlab,
): Promise<void> {
  const key = await database
    .insertInto('taxRules')
    .values({
      ...rules,
      isPublished: true,
      investmentsLimit: deductionLimits?.investments,
      healthPremiumLimit: deductionLimits?.healthPremium,
      seniorHealthPremiumLimit: deductionLimits?.seniorHealthPremium,
      pensionContributionLimit: deductionLimits?.pensionContribution,
      homeLoanInterestLimit: deductionLimits?.homeLoanInterest,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning(['fy', 'regime'])
    .executeTakeFirst();
  if (!key) {
    return;
  }
  const slabRows = [{ minAgeYears: 0, slabs }, ...ageBands].flatMap(band =>
    band.slabs.map(({ ratePct }, index) => ({
      ...key,
      minAgeYears: band.minAgeYears,
      aboveIncome: band.slabs[index - 1]?.upTo ?? 0,
      ratePct,
    })),
  );
  await database.insertInto('taxSlabs').values(slabRows).execute();
  await database
    .insertInto('taxSurcharges')
    .values(surcharges.map(surcharge => ({ ...key, ...surcharge })))
    .execute();
}

export const seedRates: Seeder = ({ database }) =>
  database.transaction().execute(async transaction => {
    for (const taxSlab of TAX_SLABS) {
      await insertTaxSlab(transaction, taxSlab);
    }
    await transaction
      .insertInto('schemeRates')
      .values(SCHEME_RATES)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
