import {
  getMonthlyRate,
  HALF_PAISA,
  MONTHS_PER_YEAR,
} from '../../../utils/finance';

export interface SwpInput {
  corpus: number;
  monthlyWithdrawal: number;
  annualRatePercent: number;
  monthCount: number;
  /** Raises the withdrawal after every 12 months. */
  yearlyIncreasePercent?: number;
}

export interface WithdrawalYear {
  year: number;
  /** Withdrawn during this year. */
  withdrawnAmount: number;
  balance: number;
}

export interface SwpResult {
  finalBalance: number;
  totalWithdrawn: number;
  /** One per month until `monthCount` or a zero balance; the last may be partial. */
  withdrawals: number[];
  years: WithdrawalYear[];
}

/** Withdraws at the end of each month, and stops when the balance reaches zero. */
export function calculateSwp({
  corpus,
  monthlyWithdrawal,
  annualRatePercent,
  monthCount,
  yearlyIncreasePercent = 0,
}: SwpInput): SwpResult {
  const monthlyGrowth = 1 + getMonthlyRate(annualRatePercent);
  const withdrawals: number[] = [];
  const years: WithdrawalYear[] = [];
  let balance = corpus;
  let scheduledAmount = monthlyWithdrawal;
  let withdrawnInYear = 0;
  let totalWithdrawn = 0;

  for (let month = 1; month <= monthCount && balance > 0; month += 1) {
    balance *= monthlyGrowth;
    const amount =
      balance - scheduledAmount < HALF_PAISA ? balance : scheduledAmount;
    balance -= amount;
    withdrawnInYear += amount;
    totalWithdrawn += amount;
    withdrawals.push(amount);

    if (
      month % MONTHS_PER_YEAR === 0 ||
      month === monthCount ||
      balance === 0
    ) {
      years.push({
        year: years.length + 1,
        withdrawnAmount: withdrawnInYear,
        balance,
      });
      withdrawnInYear = 0;
      scheduledAmount *= 1 + yearlyIncreasePercent / 100;
    }
  }
  return { finalBalance: balance, totalWithdrawn, withdrawals, years };
}

export const MAX_CORPUS_DURATION_YEARS = 100;

interface CorpusDurationResult extends SwpResult {
  /** Null when the corpus outlasts `MAX_CORPUS_DURATION_YEARS`. */
  durationMonths: number | null;
}

export function calculateCorpusDuration(
  input: Omit<SwpInput, 'monthCount'>,
): CorpusDurationResult {
  const swp = calculateSwp({
    ...input,
    monthCount: MAX_CORPUS_DURATION_YEARS * MONTHS_PER_YEAR,
  });
  return {
    ...swp,
    durationMonths: swp.finalBalance > 0 ? null : swp.withdrawals.length,
  };
}

interface StpInput {
  principal: number;
  monthlyTransfer: number;
  sourceRatePercent: number;
  targetRatePercent: number;
  monthCount: number;
}

interface TransferYear {
  year: number;
  sourceBalance: number;
  targetBalance: number;
}

interface StpResult {
  sourceBalance: number;
  targetBalance: number;
  totalTransferred: number;
  transferCount: number;
  years: TransferYear[];
}

/** Transfers stop when the source fund is empty; the target fund grows until `monthCount`. */
export function calculateStp({
  principal,
  monthlyTransfer,
  sourceRatePercent,
  targetRatePercent,
  monthCount,
}: StpInput): StpResult {
  const source = calculateSwp({
    corpus: principal,
    monthlyWithdrawal: monthlyTransfer,
    annualRatePercent: sourceRatePercent,
    monthCount,
  });
  const targetGrowth = 1 + getMonthlyRate(targetRatePercent);
  const years: TransferYear[] = [];
  let targetBalance = 0;
  for (let month = 1; month <= monthCount; month += 1) {
    targetBalance =
      targetBalance * targetGrowth + (source.withdrawals[month - 1] ?? 0);
    if (month % MONTHS_PER_YEAR === 0 || month === monthCount) {
      years.push({
        year: years.length + 1,
        sourceBalance: source.years[years.length]?.balance ?? 0,
        targetBalance,
      });
    }
  }
  return {
    sourceBalance: source.finalBalance,
    targetBalance,
    totalTransferred: source.totalWithdrawn,
    transferCount: source.withdrawals.length,
    years,
  };
}
