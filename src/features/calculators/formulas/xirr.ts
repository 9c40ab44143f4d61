import { findRoot } from './bisection';

export interface CashFlow {
  /** `YYYY-MM-DD`. */
  date: string;
  /** Negative for money paid in, positive for money received. */
  amount: number;
}

const MILLISECONDS_PER_YEAR = 365 * 24 * 60 * 60 * 1000;
const FIRST_SEARCH_STEP = 1 / 16;
/** `Math.expm1` overflows a little above 709. */
const MAX_LOG_RATE = 512;

/**
 * The annual rate (actual/365) at which the cash flows have zero present
 * value, as a fraction. Returns null when no such rate exists.
 */
export function calculateXirr(cashFlows: readonly CashFlow[]): number | null {
  const flows = cashFlows
    .filter(({ amount }) => amount !== 0)
    .map(({ date, amount }) => ({
      amount,
      year: Date.parse(date) / MILLISECONDS_PER_YEAR,
    }));
  const firstYear = Math.min(...flows.map(flow => flow.year));
  const lastYear = Math.max(...flows.map(flow => flow.year));
  const hasBothSigns =
    flows.some(flow => flow.amount < 0) && flows.some(flow => flow.amount > 0);
  if (!hasBothSigns || !(firstYear < lastYear)) {
    return null;
  }

  // The unknown is ln(1 + rate). The reference date keeps every exponent at or
  // below zero, which prevents overflow and preserves the sign of the sum.
  const getNetValue = (logRate: number): number => {
    const referenceYear = logRate > 0 ? firstYear : lastYear;
    let netValue = 0;
    for (const { amount, year } of flows) {
      netValue += amount * Math.exp(logRate * (referenceYear - year));
    }
    return netValue;
  };

  const signAtZero = Math.sign(getNetValue(0));
  for (let step = FIRST_SEARCH_STEP; step <= MAX_LOG_RATE; step *= 2) {
    const bound = [step, -step].find(
      logRate => Math.sign(getNetValue(logRate)) !== signAtZero,
    );
    if (bound !== undefined) {
      return Math.expm1(findRoot(getNetValue, 0, bound));
    }
  }
  return null;
}
