import {
  calculateFundingPlan,
  calculateInflation,
  getMonthlyRate,
  getPresentAnnuityFactor,
  MONTHS_PER_YEAR,
  type FundingPlan,
} from '../../../utils/finance';
import type { WithdrawalYear } from './withdrawal';

interface RetirementInput {
  yearsToRetirement: number;
  yearsInRetirement: number;
  monthlyExpensesToday: number;
  inflationPercent: number;
  inflationAfterPercent: number;
  returnPercent: number;
  returnAfterPercent: number;
  savedNow: number;
}

interface RetirementPlan extends FundingPlan {
  monthlyExpensesAtRetirement: number;
  /** Counted from retirement; the last balance is zero. */
  withdrawalYears: WithdrawalYear[];
}

/**
 * Sizes the corpus (`futureCost`) that pays month-end expenses, raised once a
 * year by `inflationAfterPercent`, for exactly `yearsInRetirement` years.
 */
export function calculateRetirementPlan(
  input: RetirementInput,
): RetirementPlan {
  const monthlyExpensesAtRetirement = calculateInflation({
    costToday: input.monthlyExpensesToday,
    inflationPercent: input.inflationPercent,
    yearCount: input.yearsToRetirement,
  }).futureCost;
  const monthlyRate = getMonthlyRate(input.returnAfterPercent);
  const yearlyGrowth = (1 + monthlyRate) ** MONTHS_PER_YEAR;
  const yearFactor = getPresentAnnuityFactor(monthlyRate, MONTHS_PER_YEAR);

  // Discounting backwards from a zero balance does not amplify rounding errors.
  const withdrawalYears: WithdrawalYear[] = [];
  let balance = 0;
  for (let year = input.yearsInRetirement; year >= 1; year -= 1) {
    const monthlyExpenses = calculateInflation({
      costToday: monthlyExpensesAtRetirement,
      inflationPercent: input.inflationAfterPercent,
      yearCount: year - 1,
    }).futureCost;
    withdrawalYears.unshift({
      year,
      withdrawnAmount: monthlyExpenses * MONTHS_PER_YEAR,
      balance,
    });
    balance = balance / yearlyGrowth + monthlyExpenses * yearFactor;
  }

  return {
    ...calculateFundingPlan({
      futureCost: balance,
      years: input.yearsToRetirement,
      returnPct: input.returnPercent,
      savedNow: input.savedNow,
    }),
    monthlyExpensesAtRetirement,
    withdrawalYears,
  };
}
