import type { Selectable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { TaxRules, TaxSlabs } from '../../database/schema.js';
import type { SchemeRate, TaxSlab } from './schemas.js';

/** Converts ascending lower bounds, which cannot overlap or leave a gap, to the API's upper bounds. */
function convertToSlabs(rows: Selectable<TaxSlabs>[]): TaxSlab['slabs'] {
  const exemptIncome = rows[0]?.aboveIncome ?? 0;
  const slabs = rows.map(({ ratePct }, index) => ({
    upTo: rows[index + 1]?.aboveIncome ?? null,
    ratePct,
  }));
  return exemptIncome > 0
    ? [{ upTo: exemptIncome, ratePct: 0 }, ...slabs]
    : slabs;
}

function getDeductionLimits(
  rules: Selectable<TaxRules>,
): TaxSlab['deductionLimits'] {
  // A constraint makes the five limits null together.
  return rules.investmentsLimit === null
    ? null
    : {
        investments: rules.investmentsLimit,
        healthPremium: rules.healthPremiumLimit ?? 0,
        seniorHealthPremium: rules.seniorHealthPremiumLimit ?? 0,
        pensionContribution: rules.pensionContributionLimit ?? 0,
        homeLoanInterest: rules.homeLoanInterestLimit ?? 0,
      };
}

/** Omits published rules that have no general slabs, because they would yield zero tax. */
export async function listTaxSlabs(database: Database): Promise<TaxSlab[]> {
  const [ruleRows, slabRows, surchargeRows] = await Promise.all([
    database
      .selectFrom('taxRules')
      .selectAll()
      .where('isPublished', '=', true)
      .orderBy('fy')
      .orderBy('regime')
      .execute(),
    database
      .selectFrom('taxSlabs')
      .selectAll()
      .orderBy('minAgeYears')
      .orderBy('aboveIncome')
      .execute(),
    database
      .selectFrom('taxSurcharges')
      .selectAll()
      .orderBy('aboveIncome')
      .execute(),
  ]);

  const taxSlabs = ruleRows.map((rules): TaxSlab => {
    const hasSameKey = (row: Pick<TaxSlab, 'fy' | 'regime'>): boolean =>
      row.fy === rules.fy && row.regime === rules.regime;
    const ownSlabRows = slabRows.filter(hasSameKey);
    const getSlabs = (minAgeYears: number): TaxSlab['slabs'] =>
      convertToSlabs(
        ownSlabRows.filter(row => row.minAgeYears === minAgeYears),
      );
    const bandAges = new Set(ownSlabRows.map(row => row.minAgeYears));
    bandAges.delete(0);
    return {
      fy: rules.fy,
      regime: rules.regime,
      slabs: getSlabs(0),
      ageBands: [...bandAges].map(minAgeYears => ({
        minAgeYears,
        slabs: getSlabs(minAgeYears),
      })),
      cessPct: rules.cessPct,
      standardDeduction: rules.standardDeduction,
      rebateLimit: rules.rebateLimit,
      maxRebate: rules.maxRebate,
      hasRebateRelief: rules.hasRebateRelief,
      surcharges: surchargeRows
        .filter(hasSameKey)
        .map(({ aboveIncome, ratePct }) => ({ aboveIncome, ratePct })),
      deductionLimits: getDeductionLimits(rules),
    };
  });
  return taxSlabs.filter(({ slabs }) => slabs.length > 0);
}

export function listSchemeRates(database: Database): Promise<SchemeRate[]> {
  return database
    .selectFrom('schemeRates')
    .selectAll()
    .orderBy('scheme')
    .execute();
}
