import {
  countDaysBetween,
  listMonthlyDates,
  type CalendarDate,
} from '../../../utils/dates';
import {
  findNavIndex,
  findNavOnOrBefore,
  MAX_NAV_GAP_DAYS,
  type NavPoint,
} from './navSeries';
import { calculateXirr, type CashFlow } from './xirr';

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface PortfolioPoint {
  date: CalendarDate;
  /** Cumulative. */
  investedAmount: number;
  /** Cumulative. */
  withdrawnAmount: number;
  value: number;
}

export interface PastPerformance {
  status: 'complete';
  /** The requested range, narrowed to the dates that have NAVs. */
  range: DateRange;
  /** One per month, and one for the end date. */
  points: PortfolioPoint[];
  finalPoint: PortfolioPoint;
  /** When the withdrawals or transfers emptied the fund. */
  depletionDate: CalendarDate | null;
  xirr: number | null;
}

export type PastPerformanceOutcome =
  | PastPerformance
  | { status: 'outOfRange' }
  | { status: 'gap'; date: CalendarDate };

/** One fund's units, bought and sold at its NAV on or after a given date. */
class Holding {
  private units = 0;
  /** A monthly step asks for the price of one date several times. */
  private lastLookup?: { date: CalendarDate; price?: NavPoint };

  constructor(readonly navs: readonly NavPoint[]) {}

  getPrice(date: CalendarDate): NavPoint {
    if (this.lastLookup?.date !== date) {
      this.lastLookup = {
        date,
        price: this.navs[findNavIndex(this.navs, date)],
      };
    }
    const { price } = this.lastLookup;
    if (!price) {
      throw new RangeError(`No NAV on or after ${date}`);
    }
    return price;
  }

  getValue(date: CalendarDate): number {
    return this.units * this.getPrice(date).nav;
  }

  buyUnits(amount: number, date: CalendarDate): void {
    this.units += amount / this.getPrice(date).nav;
  }

  /** Returns the amount received, which is less than `amount` when the units run out. */
  sellUnits(amount: number, date: CalendarDate): number {
    const { nav } = this.getPrice(date);
    const value = this.units * nav;
    this.units = value > amount ? this.units - amount / nav : 0;
    return Math.min(amount, value);
  }
}

function narrowRange(holdings: Holding[], range: DateRange): DateRange | null {
  let { startDate, endDate } = range;
  for (const { navs } of holdings) {
    const firstDate = navs[0]?.date;
    const lastDate = findNavOnOrBefore(navs, endDate)?.date;
    if (!firstDate || !lastDate) {
      return null;
    }
    startDate = firstDate > startDate ? firstDate : startDate;
    endDate = lastDate;
  }
  return startDate < endDate ? { startDate, endDate } : null;
}

function isInGap(holding: Holding, date: CalendarDate): boolean {
  const priceDate = holding.getPrice(date).date;
  // Two dates of one month are never further apart than the limit.
  return (
    priceDate.slice(0, 7) !== date.slice(0, 7) &&
    countDaysBetween(date, priceDate) > MAX_NAV_GAP_DAYS
  );
}

/** What one monthly step did; null when it had no transaction. */
type Transaction = { invested?: number; withdrawn?: number } | null;

/** Calls `transact` on each monthly date, and values `holdings` after it. */
function simulateMonths(
  holdings: [Holding, ...Holding[]],
  requestedRange: DateRange,
  transact: (date: CalendarDate, range: DateRange) => Transaction,
): PastPerformanceOutcome {
  const range = narrowRange(holdings, requestedRange);
  if (!range) {
    return { status: 'outOfRange' };
  }
  const [sourceHolding] = holdings;
  const points: PortfolioPoint[] = [];
  const cashFlows: CashFlow[] = [];
  let investedAmount = 0;
  let withdrawnAmount = 0;
  let depletionDate: CalendarDate | null = null;
  const buildPoint = (date: CalendarDate): PortfolioPoint => ({
    date,
    investedAmount,
    withdrawnAmount,
    value: holdings.reduce((sum, holding) => sum + holding.getValue(date), 0),
  });

  for (const date of listMonthlyDates(range.startDate, range.endDate)) {
    if (holdings.some(holding => isInGap(holding, date))) {
      return { status: 'gap', date };
    }
    const transaction = depletionDate ? null : transact(date, range);
    if (transaction) {
      const { invested = 0, withdrawn = 0 } = transaction;
      const tradeDate = sourceHolding.getPrice(date).date;
      investedAmount += invested;
      withdrawnAmount += withdrawn;
      cashFlows.push({ date: tradeDate, amount: withdrawn - invested });
      depletionDate = sourceHolding.getValue(date) === 0 ? tradeDate : null;
    }
    if (date < range.endDate) {
      points.push(buildPoint(date));
    }
  }

  const finalPoint = buildPoint(range.endDate);
  return {
    status: 'complete',
    range,
    points: [...points, finalPoint],
    finalPoint,
    depletionDate,
    xirr: calculateXirr([
      ...cashFlows,
      { date: range.endDate, amount: finalPoint.value },
    ]),
  };
}

interface PastPlan extends DateRange {
  navs: readonly NavPoint[];
  monthlyAmount: number;
}

/** Invests on the start date and monthly after it, but not on the end date. */
export function calculatePastSip(plan: PastPlan): PastPerformanceOutcome {
  const holding = new Holding(plan.navs);
  return simulateMonths([holding], plan, (date, { endDate }) => {
    if (date === endDate) {
      return null;
    }
    holding.buyUnits(plan.monthlyAmount, date);
    return { invested: plan.monthlyAmount };
  });
}

/** Invests `principal` on the start date, and withdraws from one month later. */
export function calculatePastSwp(
  plan: PastPlan & { principal: number },
): PastPerformanceOutcome {
  const holding = new Holding(plan.navs);
  return simulateMonths([holding], plan, (date, { startDate }) => {
    if (date === startDate) {
      holding.buyUnits(plan.principal, date);
      return { invested: plan.principal };
    }
    return { withdrawn: holding.sellUnits(plan.monthlyAmount, date) };
  });
}

/** Invests `principal` in the fund of `navs`, and transfers from one month later. */
export function calculatePastStp(
  plan: PastPlan & { principal: number; targetNavs: readonly NavPoint[] },
): PastPerformanceOutcome {
  const source = new Holding(plan.navs);
  const target = new Holding(plan.targetNavs);
  return simulateMonths([source, target], plan, (date, { startDate }) => {
    if (date === startDate) {
      source.buyUnits(plan.principal, date);
      return { invested: plan.principal };
    }
    target.buyUnits(source.sellUnits(plan.monthlyAmount, date), date);
    return {};
  });
}
