import { isExists } from 'date-fns';
import type { CalendarDate } from '../../../utils/dates';
import { normalizeDigits } from '../../../utils/text';
import { createKeywordParser } from './keywords';

export type DateOrder = 'dayFirst' | 'monthFirst';

interface DateOptions {
  dateOrder: DateOrder;
  /** A two-digit year is read as the latest year that is not after this one. */
  latestYear: number;
}

const EARLIEST_YEAR = 1900;
const DAY_MS = 86_400_000;
const EXCEL_EPOCH_TIME = Date.UTC(1899, 11, 30);
const TIME_SUFFIX = /(?:t|,?\s+(?:at\s+)?)\d{1,2}:\d\d.*$/;
/** The time of a vCard's basic form, as in `20090808T1430`. */
const BASIC_TIME_SUFFIX = /^(\d{8})t.*$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;

const parseMonthName = createKeywordParser<number>([
  [1, 'jan, january, जनवरी, જાન્યુઆરી, જાન્યુ'],
  [2, 'feb, february, फ़रवरी, ફેબ્રુઆરી, ફેબ્રુ'],
  [3, 'mar, march, मार्च, માર્ચ'],
  [4, 'apr, april, अप्रैल, એપ્રિલ'],
  [5, 'may, मई, મે'],
  [6, 'jun, june, जून, જૂન, જુન'],
  [7, 'jul, july, जुलाई, જુલાઈ, જુલાઇ'],
  [8, 'aug, august, अगस्त, ઑગસ્ટ, ઓગસ્ટ'],
  [9, 'sep, sept, september, सितंबर, सितम्बर, સપ્ટેમ્બર, સપ્ટે'],
  [10, 'oct, october, अक्टूबर, अक्तूबर, ઑક્ટોબર, ઓક્ટોબર'],
  [11, 'nov, november, नवंबर, नवम्बर, નવેમ્બર, નવે'],
  [12, 'dec, december, दिसंबर, दिसम्बर, ડિસેમ્બર, ડિસે'],
]);

/** Year, month and day, as written. */
type DateParts = (string | undefined)[];

function splitSingleNumber(digits: string): DateParts {
  if (/^\d{5}(\.\d+)?$/.test(digits)) {
    const date = new Date(
      EXCEL_EPOCH_TIME + Math.floor(Number(digits)) * DAY_MS,
    );
    return date.toISOString().slice(0, 10).split('-');
  }
  return /^(\d{4})(\d\d)(\d\d)$/.exec(digits)?.slice(1) ?? [];
}

function splitDate(text: string, dateOrder: DateOrder): DateParts {
  const dateText = normalizeDigits(text)
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(BASIC_TIME_SUFFIX, '$1')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1');
  if (/^\d+(\.\d+)?$/.test(dateText)) {
    return splitSingleNumber(dateText);
  }
  const tokens = dateText.match(/\d+|[^\d\s,./'\u2010-\u2015-]+/g) ?? [];
  const [first = '', second = '', third] = tokens;
  if (tokens.length !== 3) {
    return [];
  }
  if (/^\d{4}$/.test(first)) {
    return tokens;
  }
  const isMonthFirst =
    /\D/.test(first) || (dateOrder === 'monthFirst' && !/\D/.test(second));
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

function parseYear(text: string, latestYear: number): number {
  if (/^\d\d$/.test(text)) {
    return latestYear - ((latestYear - Number(text)) % 100);
  }
  return /^\d{4}$/.test(text) ? Number(text) : NaN;
}

/**
 * Parses numeric, spelled-out and Excel serial dates. Returns null for a date that does not
 * exist in `dateOrder`, lacks a year, or lies before 1900 or after `latestYear`.
 */
export function parseDate(
  text: string,
  { dateOrder, latestYear }: DateOptions,
): CalendarDate | null {
  const [yearText = '', monthText = '', dayText = ''] = splitDate(
    text,
    dateOrder,
  );
  const year = parseYear(yearText, latestYear);
  const month = /^\d\d?$/.test(monthText)
    ? Number(monthText)
    : parseMonthName(monthText);
  const day = /^\d\d?$/.test(dayText) ? Number(dayText) : null;
  if (
    !month ||
    !day ||
    !(year >= EARLIEST_YEAR && year <= latestYear) ||
    !isExists(year, month - 1, day)
  ) {
    return null;
  }
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** True for the forms in which address books store a birthday without a year. */
export function isYearlessDate(text: string): boolean {
  return /^(--|1604-?)\d\d-?\d\d$/.test(text);
}
