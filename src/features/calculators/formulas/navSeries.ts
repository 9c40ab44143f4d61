import type { Schemas } from '../../../api/types';
import { countDaysBetween, type CalendarDate } from '../../../utils/dates';

/** Every list of NAVs or dividends here is in ascending date order. */
export type NavPoint = Schemas['NavPoint'];
export type Dividend = Schemas['Dividend'];

/** A longer run of days without a NAV is missing data, not a holiday. */
export const MAX_NAV_GAP_DAYS = 31;

/** How far, in powers of ten, a jump may be from exactly 10, 100 or 1,000: about 12 %. */
const JUMP_TOLERANCE = 0.05;

/** The index of the first NAV on or after `date`; `navs.length` when there is none. */
export function findNavIndex(
  navs: readonly NavPoint[],
  date: CalendarDate,
): number {
  let low = 0;
  let high = navs.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((navs[middle]?.date ?? date) < date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function findNavOnOrBefore(
  navs: readonly NavPoint[],
  date: CalendarDate,
): NavPoint | undefined {
  const index = findNavIndex(navs, date);
  return navs[index]?.date === date ? navs[index] : navs[index - 1];
}

/** From `date`, one old unit is `1 / factor` new units. */
export interface NavAdjustment {
  date: CalendarDate;
  factor: number;
}

/** Finds the days on which the NAV moved by a power of ten because the face value changed. */
export function findFaceValueChanges(
  navs: readonly NavPoint[],
): NavAdjustment[] {
  const changes: NavAdjustment[] = [];
  navs.forEach(({ date, nav }, index) => {
    const previous = navs[index - 1];
    const magnitude = previous ? Math.log10(nav / previous.nav) : 0;
    const exponent = Math.round(magnitude);
    if (
      previous &&
      exponent !== 0 &&
      Math.abs(magnitude - exponent) <= JUMP_TOLERANCE &&
      countDaysBetween(previous.date, date) <= MAX_NAV_GAP_DAYS
    ) {
      changes.push({ date, factor: 10 ** exponent });
    }
  });
  return changes;
}

/** Treats each dividend as reinvested at the NAV of its record date, which is ex-dividend, or at the next one. */
function listDividendAdjustments(
  navs: readonly NavPoint[],
  dividends: readonly Dividend[],
): NavAdjustment[] {
  return dividends.flatMap(({ date, amount }) => {
    const exDividend = navs[findNavIndex(navs, date)];
    return exDividend
      ? [
          {
            date: exDividend.date,
            factor: exDividend.nav / (exDividend.nav + amount),
          },
        ]
      : [];
  });
}

/** Restates earlier NAVs in terms of today's unit, so that any two are comparable. */
export function adjustNavs(
  navs: readonly NavPoint[],
  adjustments: readonly NavAdjustment[],
): readonly NavPoint[] {
  if (adjustments.length === 0) {
    return navs;
  }
  const factorsByDate = new Map<CalendarDate, number>();
  for (const { date, factor } of adjustments) {
    factorsByDate.set(date, (factorsByDate.get(date) ?? 1) * factor);
  }
  let cumulativeFactor = 1;
  return [...navs]
    .reverse()
    .map(({ date, nav }) => {
      const adjustedPoint = { date, nav: nav * cumulativeFactor };
      cumulativeFactor *= factorsByDate.get(date) ?? 1;
      return adjustedPoint;
    })
    .reverse();
}

export interface FundHistory {
  fund: Schemas['Fund'];
  /** As published. */
  navs: readonly NavPoint[];
  dividends: readonly Dividend[];
  faceValueChanges: readonly NavAdjustment[];
  /** Adjusted for face-value changes and reinvested dividends. */
  totalReturnNavs: readonly NavPoint[];
}

export function buildFundHistory({
  fund,
  navs,
  dividends,
}: Pick<FundHistory, 'fund' | 'navs' | 'dividends'>): FundHistory {
  const faceValueChanges = findFaceValueChanges(navs);
  return {
    fund,
    navs,
    dividends,
    faceValueChanges,
    totalReturnNavs: adjustNavs(navs, [
      ...faceValueChanges,
      ...listDividendAdjustments(navs, dividends),
    ]),
  };
}
