import {
  differenceInCalendarDays,
  format,
  parseISO,
  type Locale,
} from 'date-fns';
import { enIN } from 'date-fns/locale/en-IN';
import { gu } from 'date-fns/locale/gu';
import { hi } from 'date-fns/locale/hi';
import type { Language } from '../i18n/languages';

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

export type DateStyle = keyof typeof DATE_PATTERNS;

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
