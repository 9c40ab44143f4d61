import { isMatch } from 'date-fns';
import { string, type NumberSchema, type StringSchema } from 'yup';
import type { Language } from '../../../i18n/languages';
import { INPUT_LIMITS } from '../../../utils/finance';
import {
  createAmountRule,
  createDecimalRule,
  createIntegerRule,
  getRequiredMessage,
} from '../../../utils/validation';
import { toPhrase, toQuantity } from './displayText';
import type { ChoiceField, DateField, NumberField } from './fields';
import { formatText } from './formatText';

export function createNumberRule(
  { unit, range, multipleOf }: NumberField,
  language: Language,
): NumberSchema<number> {
  const createUnitRule =
    multipleOf === 1 ? createIntegerRule : createDecimalRule;
  const rule = (unit === 'rupees' ? createAmountRule : createUnitRule)(range);
  if (multipleOf === undefined || multipleOf === 1) {
    return rule;
  }
  return rule.test(
    'multipleOf',
    () =>
      formatText(
        toPhrase('errors.multipleOf', { step: toQuantity(unit, multipleOf) }),
        language,
      ),
    value => value % multipleOf === 0,
  );
}

/** Reads the text without applying the field's limits. Returns null when it is not a number. */
export function parseNumberText(
  { unit }: NumberField,
  text: string,
): number | null {
  const rule =
    unit === 'rupees'
      ? createAmountRule()
      : createDecimalRule(INPUT_LIMITS.amount);
  const value: unknown = rule.cast(text, { assert: false });
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

export function createChoiceRule({
  options,
}: ChoiceField): StringSchema<string> {
  return string()
    .required(getRequiredMessage)
    .oneOf(
      options.map(option => option.value),
      getRequiredMessage,
    );
}

export function createDateRule(
  { maxDate }: DateField,
  language: Language,
): StringSchema<string> {
  return string()
    .required(getRequiredMessage)
    .test('calendarDate', getRequiredMessage, date =>
      isMatch(date, 'yyyy-MM-dd'),
    )
    .test(
      'maxDate',
      () => formatText('errors.futureDate', language),
      date => maxDate === undefined || date <= maxDate,
    );
}
