import {
  addDays,
  differenceInCalendarDays,
  format,
  parseISO,
  type Locale,
} from 'date-fns';
import { enIN } from 'date-fns/locale/en-IN';
import { gu } from 'date-fns/locale/gu';
import { hi } from 'date-fns/locale/hi';
import type { Language } from '../i18n/languages';
import { MONTHS_PER_YEAR } from './finance';

/** A day without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

const LOCALES: Record<Language, Locale> = { en: enIN, hi, gu };

const DATE_PATTERNS = {
  date: 'd MMM yyyy',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE, d MMM',
  weekday: 'EEEE',
  day: 'd',
  month: 'MMM',
  monthYear: 'MMMM yyyy',
  time: 'h:mm aaa',
  dateTime: 'd MMM yyyy, h:mm aaa',
} as const;

type DateStyle = keyof typeof DATE_PATTERNS;

/** Returns the day that `date` falls on in the phone's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight of `calendarDate`. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Formats a calendar date, an ISO timestamp or a Date in the phone's time zone. */
export function formatDate(
  value: string | Date,
  language: Language,
  style: DateStyle = 'date',
): string {
  const date = typeof value === 'string' ? parseISO(value) : value;
  return format(date, DATE_PATTERNS[style], { locale: LOCALES[language] });
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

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
