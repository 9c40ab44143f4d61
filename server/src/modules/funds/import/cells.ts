import { MAX_FUND_CODE } from '../schemas.js';

export type DateOrder = 'day-first' | 'month-first';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const TIME_SUFFIX = /[T ]\d{1,2}:\d\d.*$/;
const DATE_PARTS = /^(\w+)[-/., ]+(\w+)[-/., ]+(\d+)$/;
/** India's first mutual fund scheme opened in 1964. */
const FIRST_YEAR = 1964;

/** Collapses whitespace and removes control and zero-width characters. */
export function cleanCell(cell: string | undefined): string {
  return (cell ?? '')
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Cf}]/gu, '')
    .trim();
}

/** Returns 0 for text that is neither a number nor a month name of at least three letters. */
function parseMonth(text: string): number {
  if (/^\d{1,2}$/.test(text)) {
    return Number(text);
  }
  const prefix = text.toLowerCase();
  return prefix.length < 3
    ? 0
    : MONTH_NAMES.findIndex(name => name.startsWith(prefix)) + 1;
}

function parseYear(text: string): number {
  if (text.length !== 2) {
    return Number(text);
  }
  return Number(text) + (Number(text) >= FIRST_YEAR % 100 ? 1900 : 2000);
}

function buildDate(
  yearText: string,
  monthText: string,
  dayText: string,
): string | null {
  const year = parseYear(yearText);
  const month = parseMonth(monthText);
  const day = /^\d{1,2}$/.test(dayText) ? Number(dayText) : 0;
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= FIRST_YEAR &&
    year <= 9999 &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

/** Returns `YYYY-MM-DD`, or null. `dateOrder` applies only to dates such as `01/02/2024`. */
export function parseDateCell(
  text: string,
  dateOrder: DateOrder,
): string | null {
  const match = DATE_PARTS.exec(text.replace(TIME_SUFFIX, ''));
  if (!match) {
    return null;
  }
  const [, first = '', second = '', third = ''] = match;
  if (/^\d{4}$/.test(first)) {
    return buildDate(first, second, third);
  }
  const isMonthFirst =
    /^\D/.test(first) || (dateOrder === 'month-first' && /^\d/.test(second));
  return isMonthFirst
    ? buildDate(third, first, second)
    : buildDate(third, second, first);
}

const MAX_AMOUNT = 1e9;
/** Grouping needs a decimal point, because `23,992` could also be a decimal comma. */
const DECIMAL_NUMBER = /^(\d+\.?\d*|\.\d+|\d{1,3}(,\d{2,3})*,\d{3}\.\d+)$/;

/** Returns rupees per unit, or null for anything but a positive decimal number. */
export function parseAmountCell(text: string): number | null {
  const numberText = text.replace(/^(₹|rs\.?|inr)\s*/i, '');
  const amount = Number(numberText.replaceAll(',', ''));
  return DECIMAL_NUMBER.test(numberText) && amount > 0 && amount < MAX_AMOUNT
    ? amount
    : null;
}

export function parseCodeCell(text: string): number | null {
  const code = /^\d+(\.0+)?$/.test(text) ? Number(text) : 0;
  return code >= 1 && code <= MAX_FUND_CODE ? code : null;
}
