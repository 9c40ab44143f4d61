export const MONTHS_PER_YEAR = 12;
/** A balance below this is a floating-point remainder. */
export const HALF_PAISA = 0.005;

/** The cumulative position of an investment at the end of `year`, counted from 1. */
export interface GrowthPoint {
  year: number;
  investedAmount: number;
  value: number;
}

/** Converts a yearly percentage to the nominal monthly fraction: 12 gives 0.01. */
export function getMonthlyRate(annualRatePercent: number): number {
  return annualRatePercent / 100 / MONTHS_PER_YEAR;
}

/** Returns 1, 2, ..., `yearCount`. */
export function listYears(yearCount: number): number[] {
  return Array.from({ length: yearCount }, (_, index) => index + 1);
}

/** The value after `periodCount` periods of one rupee paid at the end of each period. */
export function getAnnuityFactor(
  periodRate: number,
  periodCount: number,
): number {
  return periodRate === 0
    ? periodCount
    : Math.expm1(periodCount * Math.log1p(periodRate)) / periodRate;
}

/** The value today of one rupee paid at the end of each of `periodCount` periods. */
export function getPresentAnnuityFactor(
  periodRate: number,
  periodCount: number,
): number {
  return (
    getAnnuityFactor(periodRate, periodCount) / (1 + periodRate) ** periodCount
  );
}

interface LumpSumInput {
  principal: number;
  annualRatePercent: number;
  yearCount: number;
}

/** Compounds `principal` once a year. */
export function calculateLumpSum({
  principal,
  annualRatePercent,
  yearCount,
}: LumpSumInput): { futureValue: number } {
  return {
    futureValue: principal * (1 + annualRatePercent / 100) ** yearCount,
  };
}

interface InflationInput {
  costToday: number;
  inflationPercent: number;
  yearCount: number;
}

interface InflationResult {
  futureCost: number;
  /** What `costToday` rupees buy after `yearCount` years, in today's rupees. */
  purchasingPower: number;
}

export function calculateInflation({
  costToday,
  inflationPercent,
  yearCount,
}: InflationInput): InflationResult {
  const priceFactor = (1 + inflationPercent / 100) ** yearCount;
  return {
    futureCost: costToday * priceFactor,
    purchasingPower: costToday / priceFactor,
  };
}
