import {
  getAnnuityFactor,
  getMonthlyRate,
  MONTHS_PER_YEAR,
  type GrowthPoint,
} from './compounding';

interface SipInput {
  monthlyAmount: number;
  annualRatePercent: number;
  monthCount: number;
  /** Raises the instalment after every 12 months; the raised instalment is rounded to the rupee. */
  stepUpPercent?: number;
}

interface SipResult {
  futureValue: number;
  investedAmount: number;
  yearlyGrowth: GrowthPoint[];
}

/** The value after `monthCount` months of one rupee invested at the start of each month. */
export function getSipFactor(
  annualRatePercent: number,
  monthCount: number,
): number {
  const monthlyRate = getMonthlyRate(annualRatePercent);
  return getAnnuityFactor(monthlyRate, monthCount) * (1 + monthlyRate);
}

export function calculateSip({
  monthlyAmount,
  annualRatePercent,
  monthCount,
  stepUpPercent = 0,
}: SipInput): SipResult {
  const monthlyRate = getMonthlyRate(annualRatePercent);
  const yearlyGrowth: GrowthPoint[] = [];
  let instalment = monthlyAmount;
  let investedAmount = 0;
  let value = 0;

  for (let elapsed = 0; elapsed < monthCount; elapsed += MONTHS_PER_YEAR) {
    const instalmentCount = Math.min(MONTHS_PER_YEAR, monthCount - elapsed);
    value =
      value * (1 + monthlyRate) ** instalmentCount +
      instalment * getSipFactor(annualRatePercent, instalmentCount);
    investedAmount += instalment * instalmentCount;
    yearlyGrowth.push({ year: yearlyGrowth.length + 1, investedAmount, value });
    if (stepUpPercent > 0) {
      const raisedInstalment = instalment * (1 + stepUpPercent / 100);
      instalment = Math.max(instalment, Math.round(raisedInstalment));
    }
  }
  return { futureValue: value, investedAmount, yearlyGrowth };
}

interface RequiredSipInput {
  targetAmount: number;
  annualRatePercent: number;
  monthCount: number;
}

const ROUNDING_TOLERANCE_RUPEES = 0.5;

/**
 * Finds the smallest whole-rupee instalment whose future value, rounded to the
 * rupee, reaches `targetAmount`. A target of zero or less gives 0.
 */
export function calculateRequiredSip({
  targetAmount,
  annualRatePercent,
  monthCount,
}: RequiredSipInput): { monthlyAmount: number } {
  const exactAmount =
    (targetAmount - ROUNDING_TOLERANCE_RUPEES) /
    getSipFactor(annualRatePercent, monthCount);
  return { monthlyAmount: Math.max(0, Math.ceil(exactAmount)) };
}
