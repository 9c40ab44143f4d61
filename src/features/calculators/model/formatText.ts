import { i18n } from '../../../i18n';
import type { Language } from '../../../i18n/languages';
import { formatDate } from '../../../utils/dates';
import { MONTHS_PER_YEAR } from '../../../utils/finance';
import {
  formatAmountInWords,
  formatNumber,
  formatRupees,
  formatRupeesInWords,
} from '../../../utils/money';
import type { DisplayText, Quantity, TextKey } from './displayText';
import type { Figure } from './result';

const LAKH_CRORE = 1e12;
/** From here a floating-point projection is no longer exact to the rupee, and its digits fit no card. */
const MIN_ABBREVIATED_RUPEES = 1e14;
const MIN_RUPEES_IN_WORDS = 1e5;

function translateKey(
  key: TextKey,
  language: Language,
  values: Record<string, string | number> = {},
): string {
  return i18n.t(key, { ...values, ns: 'calculators', lng: language });
}

function formatDuration(monthCount: number, language: Language): string {
  const years = Math.floor(monthCount / MONTHS_PER_YEAR);
  const months = monthCount % MONTHS_PER_YEAR;
  return [
    years > 0 && formatQuantity({ unit: 'years', amount: years }, language),
    (months > 0 || years === 0) &&
      formatQuantity({ unit: 'months', amount: months }, language),
  ]
    .filter(Boolean)
    .join(' ');
}

function formatLakhCrore(amount: number, language: Language): string {
  const count = amount / LAKH_CRORE;
  return translateKey('units.lakhCrore', language, {
    amount: formatNumber(count, count < 1e4 ? 2 : 0),
  });
}

function formatQuantity(
  { unit, amount }: Quantity,
  language: Language,
): string {
  switch (unit) {
    case 'rupees':
      return amount >= MIN_ABBREVIATED_RUPEES
        ? formatLakhCrore(amount, language)
        : formatRupees(amount);
    case 'rupeesInWords':
      return amount >= LAKH_CRORE
        ? formatLakhCrore(amount, language)
        : formatRupeesInWords(amount, language);
    case 'rupeesPerUnit':
      return `₹${formatNumber(amount, 4)}`;
    case 'percent':
      return `${formatNumber(amount, 2)}%`;
    case 'duration':
      return formatDuration(amount, language);
    case 'number':
      return formatNumber(amount, 2);
    default:
      return `${formatNumber(amount, 2)} ${getUnitName(unit, amount, language)}`;
  }
}

type NamedUnit =
  'years' | 'months' | 'days' | 'kilograms' | 'centimetres' | 'feet' | 'inches';

export function getUnitName(
  unit: NamedUnit,
  count: number,
  language: Language,
): string {
  return translateKey(`units.${unit}`, language, { count });
}

export function formatText(text: DisplayText, language: Language): string {
  if (typeof text === 'string') {
    return translateKey(text, language);
  }
  if ('unit' in text) {
    return formatQuantity(text, language);
  }
  if ('date' in text) {
    return text.style === 'shortMonthYear'
      ? `${formatDate(text.date, language, 'month')} ${text.date.slice(0, 4)}`
      : formatDate(text.date, language, text.style);
  }
  if ('literal' in text) {
    return text.literal;
  }
  const values = Object.entries(text.values).map(
    ([name, value]) => [name, formatText(value, language)] as const,
  );
  return translateKey(text.key, language, Object.fromEntries(values));
}

/** Returns "50.46 lakh" for an amount that is shown in digits and is long enough to need it. */
export function formatWordsNote(
  text: DisplayText,
  language: Language,
): string | undefined {
  const amount =
    typeof text === 'object' && 'unit' in text && text.unit === 'rupees'
      ? text.amount
      : 0;
  return amount >= MIN_RUPEES_IN_WORDS && amount < MIN_ABBREVIATED_RUPEES
    ? formatAmountInWords(amount, language)
    : undefined;
}

export interface FormattedFigure {
  label: string;
  value: string;
}

export function formatFigure(
  { label, value }: Figure,
  language: Language,
): FormattedFigure {
  return {
    label: formatText(label, language),
    value: formatText(value, language),
  };
}
