import {
  calculateInflation,
  calculateLumpSum,
  MONTHS_PER_YEAR,
  type GrowthPoint,
} from './compounding';
import { calculateRequiredSip, calculateSip } from './sip';

export interface FundingPlanInput {
  futureCost: number;
  years: number;
  returnPct: number;
  savedNow: number;
}

export interface FundingPlan {
  futureCost: number;
  /** What `savedNow` grows to, compounded yearly. */
  savingsFutureValue: number;
  shortfall: number;
  /** Whole rupees; 0 when the savings already cover the goal. */
  requiredMonthlySip: number;
  /** The single investment today that would replace the SIP. */
  requiredLumpSum: number;
  /** `savingsFutureValue / futureCost`, from 0 to 1. */
  fundedFraction: number;
  /** Savings plus the required SIP. */
  yearlyGrowth: GrowthPoint[];
}

/** Plans how to reach an amount that is already stated in future rupees. */
export function calculateFundingPlan({
  futureCost,
  years,
  returnPct,
  savedNow,
}: FundingPlanInput): FundingPlan {
  const compoundAmount = (principal: number, yearCount: number): number =>
    calculateLumpSum({ principal, annualRatePercent: returnPct, yearCount })
      .futureValue;
  const savingsFutureValue = compoundAmount(savedNow, years);
  const shortfall = Math.max(0, futureCost - savingsFutureValue);
  const terms = {
    annualRatePercent: returnPct,
    monthCount: years * MONTHS_PER_YEAR,
  };
  const { monthlyAmount } = calculateRequiredSip({
    targetAmount: shortfall,
    ...terms,
  });

  return {
    futureCost,
    savingsFutureValue,
    shortfall,
    requiredMonthlySip: monthlyAmount,
    requiredLumpSum: shortfall / compoundAmount(1, years),
    fundedFraction: shortfall === 0 ? 1 : savingsFutureValue / futureCost,
    yearlyGrowth: calculateSip({ monthlyAmount, ...terms }).yearlyGrowth.map(
      ({ year, investedAmount, value }) => ({
        year,
        investedAmount: investedAmount + savedNow,
        value: value + compoundAmount(savedNow, year),
      }),
    ),
  };
}

/** The field names are those of the Goal record. */
export interface GoalPlanInput extends Omit<FundingPlanInput, 'futureCost'> {
  targetToday: number;
  inflationPct: number;
}

/** Inflates `targetToday` and plans how to reach the result. */
export function calculateGoalPlan({
  targetToday,
  inflationPct,
  years,
  returnPct,
  savedNow,
}: GoalPlanInput): FundingPlan {
  const { futureCost } = calculateInflation({
    costToday: targetToday,
    inflationPercent: inflationPct,
    yearCount: years,
  });
  return calculateFundingPlan({ futureCost, years, returnPct, savedNow });
}
