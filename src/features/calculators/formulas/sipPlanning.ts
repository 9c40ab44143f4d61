import {
  calculateLumpSum,
  calculateRequiredSip,
  calculateSip,
  MONTHS_PER_YEAR,
  type GrowthPoint,
} from '../../../utils/finance';
import { calculateSwp, type SwpResult } from './withdrawal';

interface TargetInput {
  targetAmount: number;
  annualRatePercent: number;
  yearCount: number;
}

interface DelayCostResult {
  sipNow: number;
  sipLater: number;
  /** `sipLater - sipNow`. */
  monthlyDelayCost: number;
  investedNow: number;
  investedLater: number;
}

/** `delayYearCount` must be less than `yearCount`. */
export function calculateDelayCost({
  yearCount,
  delayYearCount,
  ...target
}: TargetInput & { delayYearCount: number }): DelayCostResult {
  const monthsNow = yearCount * MONTHS_PER_YEAR;
  const monthsLater = (yearCount - delayYearCount) * MONTHS_PER_YEAR;
  const getSip = (monthCount: number): number =>
    calculateRequiredSip({ ...target, monthCount }).monthlyAmount;
  const sipNow = getSip(monthsNow);
  const sipLater = getSip(monthsLater);
  return {
    sipNow,
    sipLater,
    monthlyDelayCost: sipLater - sipNow,
    investedNow: sipNow * monthsNow,
    investedLater: sipLater * monthsLater,
  };
}

interface SipProgressResult {
  futureValue: number;
  /** `futureValue / targetAmount`; above 1 when the SIP exceeds the target. */
  reachedFraction: number;
  shortfall: number;
  monthlyTopUp: number;
  yearlyGrowth: GrowthPoint[];
}

export function calculateSipProgress({
  monthlyAmount,
  targetAmount,
  annualRatePercent,
  yearCount,
}: TargetInput & { monthlyAmount: number }): SipProgressResult {
  const terms = { annualRatePercent, monthCount: yearCount * MONTHS_PER_YEAR };
  const { futureValue, yearlyGrowth } = calculateSip({
    monthlyAmount,
    ...terms,
  });
  const shortfall = Math.max(0, targetAmount - futureValue);
  return {
    futureValue,
    reachedFraction: futureValue / targetAmount,
    shortfall,
    monthlyTopUp: calculateRequiredSip({ targetAmount: shortfall, ...terms })
      .monthlyAmount,
    yearlyGrowth,
  };
}

interface CombinedPlanInput {
  lumpSum: number;
  monthlyAmount: number;
  annualRatePercent: number;
  investmentYearCount: number;
  monthlyWithdrawal: number;
  withdrawalRatePercent: number;
  withdrawalYearCount: number;
}

interface CombinedPlan {
  corpus: number;
  investedAmount: number;
  yearlyGrowth: GrowthPoint[];
  swp: SwpResult;
}

/** A lump sum and a SIP build a corpus, from which an SWP then draws. */
export function calculateCombinedPlan(input: CombinedPlanInput): CombinedPlan {
  const { lumpSum, annualRatePercent, investmentYearCount } = input;
  const getLumpSumValue = (yearCount: number): number =>
    calculateLumpSum({ principal: lumpSum, annualRatePercent, yearCount })
      .futureValue;
  const sip = calculateSip({
    monthlyAmount: input.monthlyAmount,
    annualRatePercent,
    monthCount: investmentYearCount * MONTHS_PER_YEAR,
  });
  const corpus = sip.futureValue + getLumpSumValue(investmentYearCount);
  return {
    corpus,
    investedAmount: sip.investedAmount + lumpSum,
    yearlyGrowth: sip.yearlyGrowth.map(point => ({
      year: point.year,
      investedAmount: point.investedAmount + lumpSum,
      value: point.value + getLumpSumValue(point.year),
    })),
    swp: calculateSwp({
      corpus,
      monthlyWithdrawal: input.monthlyWithdrawal,
      annualRatePercent: input.withdrawalRatePercent,
      monthCount: input.withdrawalYearCount * MONTHS_PER_YEAR,
    }),
  };
}
