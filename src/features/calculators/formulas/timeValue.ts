import {
  calculateRequiredSip,
  getMonthlyRate,
  getSipFactor,
  listYears,
  MONTHS_PER_YEAR,
  type GrowthPoint,
} from '../../../utils/finance';
import { findRoot } from './bisection';

/** Everything compounds monthly, and instalments fall at the start of the month. */
export interface TimeValue {
  presentValue: number;
  instalment: number;
  annualRatePercent: number;
  monthCount: number;
  futureValue: number;
}

export const MAX_SOLVED_RATE_PERCENT = 100;
export const MAX_SOLVED_YEAR_COUNT = 100;

function getFutureValue({
  presentValue,
  instalment,
  annualRatePercent,
  monthCount,
}: TimeValue): number {
  return (
    presentValue * (1 + getMonthlyRate(annualRatePercent)) ** monthCount +
    instalment * getSipFactor(annualRatePercent, monthCount)
  );
}

function solvePresentValue(terms: TimeValue): number {
  const sipValue = getFutureValue({ ...terms, presentValue: 0 });
  const growth = getFutureValue({ ...terms, presentValue: 1, instalment: 0 });
  return Math.max(0, terms.futureValue - sipValue) / growth;
}

function solveInstalment(terms: TimeValue): number {
  return calculateRequiredSip({
    ...terms,
    targetAmount:
      terms.futureValue - getFutureValue({ ...terms, instalment: 0 }),
  }).monthlyAmount;
}

function solveRate(terms: TimeValue): number | null {
  const getSurplus = (annualRatePercent: number): number =>
    getFutureValue({ ...terms, annualRatePercent }) - terms.futureValue;
  return getSurplus(0) > 0 || getSurplus(MAX_SOLVED_RATE_PERCENT) < 0
    ? null
    : findRoot(getSurplus, 0, MAX_SOLVED_RATE_PERCENT);
}

function solveMonthCount(terms: TimeValue): number | null {
  if (terms.futureValue <= terms.presentValue) {
    return null;
  }
  const maxMonthCount = MAX_SOLVED_YEAR_COUNT * MONTHS_PER_YEAR;
  for (let monthCount = 1; monthCount <= maxMonthCount; monthCount += 1) {
    const value = getFutureValue({ ...terms, monthCount });
    if (Math.round(value) >= terms.futureValue) {
      return monthCount;
    }
  }
  return null;
}

const SOLVERS: Record<keyof TimeValue, (terms: TimeValue) => number | null> = {
  presentValue: solvePresentValue,
  instalment: solveInstalment,
  annualRatePercent: solveRate,
  monthCount: solveMonthCount,
  futureValue: getFutureValue,
};

/**
 * Replaces `terms[unknown]` with the value that satisfies the other four.
 * Returns null when no rate or tenure within the solver's limits does.
 */
export function solveTimeValue(
  unknown: keyof TimeValue,
  terms: TimeValue,
): TimeValue | null {
  const solution = SOLVERS[unknown](terms);
  return solution === null ? null : { ...terms, [unknown]: solution };
}

export function listTimeValueGrowth(terms: TimeValue): GrowthPoint[] {
  return listYears(Math.ceil(terms.monthCount / MONTHS_PER_YEAR)).map(year => {
    const monthCount = Math.min(year * MONTHS_PER_YEAR, terms.monthCount);
    return {
      year,
      investedAmount: terms.presentValue + terms.instalment * monthCount,
      value: getFutureValue({ ...terms, monthCount }),
    };
  });
}
