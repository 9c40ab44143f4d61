import { sql, type Selectable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { TaxRules } from '../../database/schema.js';
import type { SchemeRate, TaxSlab } from './schemas.js';

interface SlabRow {
  minAgeYears: number;
  aboveIncome: number;
  ratePct: number;
}

type RulesRow = Selectable<TaxRules> & {
  slabRows: SlabRow[];
  surcharges: TaxSlab['surcharges'];
};

/** Converts ascending lower bounds, which cannot overlap or leave a gap, to the API's upper bounds. */
function convertToSlabs(rows: SlabRow[]): TaxSlab['slabs'] {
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
  const { rows: ruleRows } = await sql<RulesRow>`
    select *,
      to_json(array(
        select json_build_object('minAgeYears', min_age_years, 'aboveIncome', above_income, 'ratePct', rate_pct)
        from tax_slabs where fy = rules.fy and regime = rules.regime order by min_age_years, above_income
      )) as slab_rows,
      to_json(array(
        select json_build_object('aboveIncome', above_income, 'ratePct', rate_pct)
        from tax_surcharges where fy = rules.fy and regime = rules.regime order by above_income
      )) as surcharges
    from tax_rules as rules where is_published order by fy, regime
  `.execute(database);

  const taxSlabs = ruleRows.map((rules): TaxSlab => {
    const getSlabs = (minAgeYears: number): TaxSlab['slabs'] =>
      convertToSlabs(
        rules.slabRows.filter(row => row.minAgeYears === minAgeYears),
      );
    const bandAges = new Set(rules.slabRows.map(row => row.minAgeYears));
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
      surcharges: rules.surcharges,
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
