import { number, string, type NumberSchema, type StringSchema } from 'yup';
import { i18n } from '../i18n';
import { INPUT_LIMITS, type NumberRange } from './finance';
import { formatNumber, formatRupees, parseAmount } from './money';
import { normalizePhoneNumber } from './phoneNumber';
import { countGraphemes, normalizeDigits } from './text';

// Rules for form fields. Each takes the typed text and yields the value to store.
// Messages are functions so that they follow the current language.

export const getRequiredMessage = (): string => i18n.t('validation.required');

/** Trimmed text of at most `maxLength` graphemes. Empty is valid. */
export function createTextRule(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test(
      'maxLength',
      () => i18n.t('validation.maxLength', { maxLength }),
      text => countGraphemes(text ?? '') <= maxLength,
    );
}

export function createRequiredTextRule(
  maxLength: number,
): StringSchema<string> {
  return createTextRule(maxLength).required(getRequiredMessage);
}

/** Yields an E.164 number. Empty is valid unless `.required(getRequiredMessage)` is added. */
export function createPhoneRule(): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .transform((text: string) => normalizePhoneNumber(text) ?? text)
    .test(
      'phoneNumber',
      () => i18n.t('validation.phoneNumber'),
      text => !text || normalizePhoneNumber(text) !== null,
    );
}

function parseDecimal(text: string): number {
  const decimalText = normalizeDigits(text).trim();
  return /^(\d+\.?\d*|\.\d+)$/.test(decimalText) ? Number(decimalText) : NaN;
}

function createRangeRule(
  { min, max }: NumberRange,
  parseText: (text: string) => number | undefined,
  formatLimit: (limit: number) => string,
): NumberSchema<number> {
  const getRangeMessage = (): string =>
    i18n.t('validation.range', {
      min: formatLimit(min),
      max: formatLimit(max),
    });
  return number()
    .transform((value: number, input: unknown) =>
      typeof input === 'string' ? parseText(input) : value,
    )
    .typeError(() => i18n.t('validation.number'))
    .required(getRequiredMessage)
    .min(min, getRangeMessage)
    .max(max, getRangeMessage);
}

/** Yields rupees. Where `min` is 0, empty text yields 0. */
export function createAmountRule({
  min = INPUT_LIMITS.amount.min,
  max = INPUT_LIMITS.amount.max,
}: Partial<NumberRange> = {}): NumberSchema<number> {
  const emptyValue = min === 0 ? 0 : undefined;
  return createRangeRule(
    { min, max },
    text => (text.trim() ? (parseAmount(text) ?? NaN) : emptyValue),
    formatRupees,
  );
}

export function createDecimalRule(range: NumberRange): NumberSchema<number> {
  return createRangeRule(
    range,
    text => (text.trim() ? parseDecimal(text) : undefined),
    limit => formatNumber(limit, 2),
  );
}

export function createIntegerRule(range: NumberRange): NumberSchema<number> {
  return createDecimalRule(range).integer(() => i18n.t('validation.integer'));
}
