import {
  getMonthlyRate,
  listYears,
  MONTHS_PER_YEAR,
  type GrowthPoint,
} from '../../../utils/finance';

interface DepositResult {
  maturityValue: number;
  investedAmount: number;
  yearlyGrowth: GrowthPoint[];
}

function summarizeDeposit(yearlyGrowth: GrowthPoint[]): DepositResult {
  const lastPoint = yearlyGrowth[yearlyGrowth.length - 1];
  return {
    maturityValue: lastPoint?.value ?? 0,
    investedAmount: lastPoint?.investedAmount ?? 0,
    yearlyGrowth,
  };
}

interface FixedDepositInput {
  principal: number;
  annualRatePercent: number;
  monthCount: number;
  periodsPerYear: number;
}

export function calculateFixedDeposit({
  principal,
  annualRatePercent,
  monthCount,
  periodsPerYear,
}: FixedDepositInput): DepositResult {
  const periodGrowth = 1 + annualRatePercent / 100 / periodsPerYear;
  const yearCount = monthCount / MONTHS_PER_YEAR;
  return summarizeDeposit(
    listYears(Math.ceil(yearCount)).map(year => ({
      year,
      investedAmount: principal,
      value:
        principal *
        periodGrowth ** (periodsPerYear * Math.min(year, yearCount)),
    })),
  );
}

interface RecurringDepositInput {
  monthlyAmount: number;
  annualRatePercent: number;
  monthCount: number;
}

/** Compounds each deposit quarterly for the months that it is held: Σ R·(1 + i/4)^(k/3). */
export function calculateRecurringDeposit({
  monthlyAmount,
  annualRatePercent,
  monthCount,
}: RecurringDepositInput): DepositResult {
  const monthlyGrowth = (1 + annualRatePercent / 100 / 4) ** (1 / 3);
  const yearlyGrowth: GrowthPoint[] = [];
  let value = 0;
  for (let month = 1; month <= monthCount; month += 1) {
    value = (value + monthlyAmount) * monthlyGrowth;
    if (month % MONTHS_PER_YEAR === 0 || month === monthCount) {
      yearlyGrowth.push({
        year: yearlyGrowth.length + 1,
        investedAmount: monthlyAmount * month,
        value,
      });
    }
  }
  return summarizeDeposit(yearlyGrowth);
}

interface MonthlyIncomeInput {
  principal: number;
  annualRatePercent: number;
  yearCount: number;
}

/** Simple interest, paid monthly and rounded to the rupee. */
export function calculateMonthlyIncome({
  principal,
  annualRatePercent,
  yearCount,
}: MonthlyIncomeInput): { monthlyIncome: number; totalInterest: number } {
  const exactIncome = principal * getMonthlyRate(annualRatePercent);
  // Rounding to paise first keeps an exact half rupee from falling just below .5.
  const monthlyIncome = Math.round(Math.round(exactIncome * 100) / 100);
  return {
    monthlyIncome,
    totalInterest: monthlyIncome * yearCount * MONTHS_PER_YEAR,
  };
}

export type DepositFrequency = 'yearly' | 'monthly';

function getYearlyDeposit(
  depositAmount: number,
  frequency: DepositFrequency,
): number {
  return frequency === 'monthly'
    ? depositAmount * MONTHS_PER_YEAR
    : depositAmount;
}

interface SavingsSchemeInput {
  depositAmount: number;
  frequency: DepositFrequency;
  annualRatePercent: number;
  depositYearCount: number;
  maturityYearCount: number;
}

/** Twelve monthly deposits earn interest for 12, 11, ..., 1 months: 6.5 on average. */
const AVERAGE_MONTHS_HELD: Record<DepositFrequency, number> = {
  yearly: 12,
  monthly: 6.5,
};

/**
 * PPF and the girl-child scheme: deposits arrive by the 5th of April or of each
 * month, and interest accrues monthly and is credited yearly.
 */
export function calculateSavingsScheme({
  depositAmount,
  frequency,
  annualRatePercent,
  depositYearCount,
  maturityYearCount,
}: SavingsSchemeInput): DepositResult {
  const monthlyRate = getMonthlyRate(annualRatePercent);
  const yearlyDeposit = getYearlyDeposit(depositAmount, frequency);
  const yearlyGrowth: GrowthPoint[] = [];
  let investedAmount = 0;
  let value = 0;
  for (const year of listYears(maturityYearCount)) {
    const deposit = year <= depositYearCount ? yearlyDeposit : 0;
    const rupeeMonths =
      value * MONTHS_PER_YEAR + deposit * AVERAGE_MONTHS_HELD[frequency];
    value += deposit + rupeeMonths * monthlyRate;
    investedAmount += deposit;
    yearlyGrowth.push({ year, investedAmount, value });
  }
  return summarizeDeposit(yearlyGrowth);
}
