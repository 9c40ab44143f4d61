import type { CalendarDate } from '../../../utils/dates';
import { MONTHS_PER_YEAR } from '../../../utils/finance';

const SHORTEST_MONTH_DAY_COUNT = 28;

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/**
 * The 31st becomes the last day of a shorter month. This works on the text because
 * parsing and formatting 480 dates with date-fns takes longer than a whole simulation.
 */
export function addCalendarMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  const monthIndex =
    Number(date.slice(0, 4)) * MONTHS_PER_YEAR +
    Number(date.slice(5, 7)) -
    1 +
    monthCount;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const month = (monthIndex % MONTHS_PER_YEAR) + 1;
  let day = Number(date.slice(8));
  if (day > SHORTEST_MONTH_DAY_COUNT) {
    // Day 0 of the following month is the last day of this one.
    day = Math.min(day, new Date(Date.UTC(year, month, 0)).getUTCDate());
  }
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

/** Lists `startDate` and the same day of each later month, up to and including `endDate`. */
export function listMonthlyDates(
  startDate: CalendarDate,
  endDate: CalendarDate,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (
    let date = startDate;
    date <= endDate;
    date = addCalendarMonths(startDate, dates.length)
  ) {
    dates.push(date);
  }
  return dates;
}
