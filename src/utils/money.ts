import type { Language } from '../i18n/languages';
import { normalizeDigits, removeInvisibleCharacters } from './text';

interface AmountUnit {
  rupees: number;
  pattern: RegExp;
  names: Record<Language, string>;
}

const AMOUNT_UNITS: AmountUnit[] = [
  {
    rupees: 1e7,
    pattern: /^(cr|crores?|करोड\u093C?|કરોડ)\.?$/,
    names: { en: 'crore', hi: 'करोड़', gu: 'કરોડ' },
  },
  {
    rupees: 1e5,
    pattern: /^(l|lakhs?|lacs?|लाख|લાખ)\.?$/,
    names: { en: 'lakh', hi: 'लाख', gu: 'લાખ' },
  },
  {
    rupees: 1e3,
    pattern: /^(k|thousand|हज\u093C?ार|હજાર)$/,
    names: { en: 'thousand', hi: 'हज़ार', gu: 'હજાર' },
  },
];

const CURRENCY_PREFIX = /^(₹|rs\.?|inr|रु\.?|રૂ\.?)\s*/;
/** Ungrouped, or grouped in the Indian or the international way. `1,5` is ambiguous and fails. */
const NUMBER_WITH_UNIT =
  /^((?:\d+|\d{1,2}(?:,\d\d)*,\d{3}|\d{1,3}(?:,\d{3})+)(?:\.\d*)?|\.\d+)\s*([^\d\s.,]\S*)?$/;

/** Parses `1,00,000`, `₹ 1 lakh`, `Rs. 500/-` or `1.5 cr` to rupees, rounded to the paisa. Returns null for anything else. */
export function parseAmount(text: string): number | null {
  const amountText = normalizeDigits(removeInvisibleCharacters(text))
    .normalize('NFC')
    .trim()
    .toLowerCase()
    .replace(CURRENCY_PREFIX, '')
    .replace(/\s*\/-$/, '');
  const [, numberText, unitText] = NUMBER_WITH_UNIT.exec(amountText) ?? [];
  const multiplier = unitText
    ? AMOUNT_UNITS.find(unit => unit.pattern.test(unitText))?.rupees
    : 1;
  if (!numberText || !multiplier) {
    return null;
  }
  const rupees = Number(numberText.replace(/,/g, '')) * multiplier;
  return Number.isFinite(rupees) ? Number(rupees.toFixed(2)) : null;
}

/** Inserts Indian grouping separators into a string of digits. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
}

/** Formats with Indian grouping and at most `maxFractionDigits` decimals, without trailing zeros. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  const magnitude = Math.abs(value);
  // toFixed switches to exponent notation at 1e21.
  const fixedText = Number.isInteger(magnitude)
    ? BigInt(magnitude).toString()
    : magnitude.toFixed(maxFractionDigits);
  const [wholeDigits = '', fractionDigits = ''] = fixedText.split('.');
  const fraction = fractionDigits.replace(/0+$/, '');
  const sign = value < 0 && Number(fixedText) !== 0 ? '-' : '';
  return sign + groupDigits(wholeDigits) + (fraction && `.${fraction}`);
}

/** The initial text of a form field. A missing value and 0 leave it empty. */
export function formatFieldNumber(value: number | null | undefined): string {
  return value ? formatNumber(value, 2) : '';
}

function addRupeeSign(numberText: string): string {
  return numberText.replace(/^-?/, '$&₹');
}

/** Formats as `₹1,23,45,678`, rounded to the rupee. */
export function formatRupees(amount: number): string {
  return addRupeeSign(formatNumber(amount));
}

/** Formats a stored amount, showing paise when it has any. */
export function formatExactRupees(amount: number): string {
  return addRupeeSign(formatNumber(amount, 2).replace(/\.\d$/, '$&0'));
}

/** Formats as `1.23 crore`, `50.46 lakh` or `12.5 thousand`. */
export function formatAmountInWords(
  amount: number,
  language: Language = 'en',
): string {
  // The threshold allows for rounding, so that 99,99,999 reads "1 crore" rather than "100 lakh".
  const unit = AMOUNT_UNITS.find(
    ({ rupees }) => Math.abs(amount) >= rupees * 0.99995,
  );
  return unit
    ? `${formatNumber(amount / unit.rupees, 2)} ${unit.names[language]}`
    : formatNumber(amount);
}

/** Formats as `₹1.23 crore`. */
export function formatRupeesInWords(
  amount: number,
  language: Language,
): string {
  return addRupeeSign(formatAmountInWords(amount, language));
}
