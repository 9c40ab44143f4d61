import { addMonths, formatISO } from 'date-fns';
import { parseCalendarDate, type CalendarDate } from '../../../utils/dates';

function formatCalendarDate(date: Date): CalendarDate {
  // Ten times faster than a format pattern, which matters for 480 instalments.
  return formatISO(date, { representation: 'date' });
}

/** The 31st becomes the last day of a shorter month. */
export function addCalendarMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return formatCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Lists `startDate` and the same day of each later month, up to and including `endDate`. */
export function listMonthlyDates(
  startDate: CalendarDate,
  endDate: CalendarDate,
): CalendarDate[] {
  const start = parseCalendarDate(startDate);
  const dates: CalendarDate[] = [];
  let date = startDate;
  while (date <= endDate) {
    dates.push(date);
    date = formatCalendarDate(addMonths(start, dates.length));
  }
  return dates;
}
