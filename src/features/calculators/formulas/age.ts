import { differenceInCalendarMonths } from 'date-fns';
import {
  addCalendarMonths,
  countDaysBetween,
  parseCalendarDate,
  type CalendarDate,
} from '../../../utils/dates';
import { MONTHS_PER_YEAR } from '../../../utils/finance';

const HALF_YEAR_MONTHS = 6;

interface Age {
  /** Also the age last birthday. */
  years: number;
  months: number;
  days: number;
  totalDays: number;
  /** One more than `years` from six months after the birthday. */
  nearerBirthdayYears: number;
  /** When `nearerBirthdayYears` next increases. */
  nearerAgeChangeDate: CalendarDate;
  lastBirthday: CalendarDate;
  nextBirthday: CalendarDate;
}

/** A 29 February birthday falls on 28 February in other years. `asOfDate` must not precede `birthDate`. */
export function calculateAge(
  birthDate: CalendarDate,
  asOfDate: CalendarDate,
): Age {
  const getDateAtAge = (monthCount: number): CalendarDate =>
    addCalendarMonths(birthDate, monthCount);
  const calendarMonths = differenceInCalendarMonths(
    parseCalendarDate(asOfDate),
    parseCalendarDate(birthDate),
  );
  const totalMonths =
    getDateAtAge(calendarMonths) > asOfDate
      ? calendarMonths - 1
      : calendarMonths;
  const years = Math.floor(totalMonths / MONTHS_PER_YEAR);
  const months = totalMonths % MONTHS_PER_YEAR;
  const nearerBirthdayYears = months >= HALF_YEAR_MONTHS ? years + 1 : years;
  return {
    years,
    months,
    days: countDaysBetween(getDateAtAge(totalMonths), asOfDate),
    totalDays: countDaysBetween(birthDate, asOfDate),
    nearerBirthdayYears,
    nearerAgeChangeDate: getDateAtAge(
      nearerBirthdayYears * MONTHS_PER_YEAR + HALF_YEAR_MONTHS,
    ),
    lastBirthday: getDateAtAge(years * MONTHS_PER_YEAR),
    nextBirthday: getDateAtAge((years + 1) * MONTHS_PER_YEAR),
  };
}
