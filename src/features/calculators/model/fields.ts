import type { CalendarDate } from '../../../utils/dates';
import { INPUT_LIMITS, type NumberRange } from '../../../utils/finance';
import type { FundHistory } from '../formulas/navSeries';
import type { DisplayText, TextKey } from './displayText';
import { listAmountStops, listLinearStops } from './sliderStops';

interface BaseField {
  label: TextKey;
  /** Shows the field only while the choice field `name` has one of `values`. */
  visibleWhen?: { name: string; values: string[] };
  /** Fields that share this title stay behind an "add" button while they are all zero. */
  optionalGroup?: TextKey;
}

export interface NumberField extends BaseField {
  kind: 'number';
  unit:
    | 'rupees'
    | 'percent'
    | 'years'
    | 'months'
    | 'kilograms'
    | 'centimetres'
    | 'feet'
    | 'inches';
  defaultValue: number;
  /** Empty text counts as 0 where `min` is 0. */
  range: NumberRange;
  multipleOf?: number;
  /** Ascending. Typing accepts all of `range`; the slider covers the usual values. */
  sliderStops: number[];
  hint?: DisplayText;
  /** The industry's illustration limit applies to this rate. */
  isFundReturn?: boolean;
}

export interface ChoiceField<Value extends string = string> extends BaseField {
  kind: 'choice';
  options: { value: Value; label: DisplayText }[];
  defaultValue: Value;
  /** For a choice, such as a unit, that adds nothing to a poster or report. */
  isOmittedFromSummary?: boolean;
  /** For a choice of unit: the values of the number fields that `unit` shows, from those of all number fields. */
  convertValues?(
    unit: string,
    values: Record<string, number>,
  ): Record<string, number>;
}

export interface DateField extends BaseField {
  kind: 'date';
  defaultValue: CalendarDate;
  maxDate?: CalendarDate;
}

/** Its text is a scheme code, and its value is that fund's history. */
export interface FundField extends BaseField {
  kind: 'fund';
}

export type Field = NumberField | ChoiceField | DateField | FundField;
export type Fields = Record<string, Field>;

export type FieldValue<F extends Field> = F extends NumberField
  ? number
  : F extends ChoiceField<infer Value>
    ? Value
    : F extends DateField
      ? CalendarDate
      : FundHistory;

export type FieldValues<F extends Fields> = {
  [Name in keyof F]: FieldValue<F[Name]>;
};

type NumberOptions = Partial<NumberField>;

export function createAmountField(
  label: TextKey,
  defaultValue: number,
  sliderMax: number,
  options: NumberOptions = {},
): NumberField {
  const range = options.range ?? INPUT_LIMITS.amount;
  return {
    kind: 'number',
    unit: 'rupees',
    label,
    defaultValue,
    range,
    sliderStops: listAmountStops(range.min, sliderMax, options.multipleOf),
    ...options,
  };
}

/** An amount that can be nothing, such as savings or a deduction. */
export function createOptionalAmountField(
  label: TextKey,
  defaultValue: number,
  sliderMax: number,
  options: NumberOptions = {},
): NumberField {
  return createAmountField(label, defaultValue, sliderMax, {
    range: INPUT_LIMITS.optionalAmount,
    ...options,
  });
}

/** A return or inflation rate, whose slider moves in half points. */
export function createRateField(
  label: TextKey,
  defaultValue: number,
  options: NumberOptions = {},
): NumberField {
  return {
    kind: 'number',
    unit: 'percent',
    label,
    defaultValue,
    range: INPUT_LIMITS.ratePercent,
    sliderStops: listLinearStops(1, INPUT_LIMITS.ratePercent.max, 0.5),
    ...options,
  };
}

export function createFundReturnField(
  defaultValue: number,
  label: TextKey = 'labels.expectedReturn',
): NumberField {
  return createRateField(label, defaultValue, { isFundReturn: true });
}

/** A loan or deposit rate, whose slider moves in tenths of a point. */
export function createInterestField(
  defaultValue: number,
  options: NumberOptions = {},
): NumberField {
  return createRateField('labels.interestRate', defaultValue, {
    sliderStops: listLinearStops(3, 18, 0.1),
    ...options,
  });
}

/** A yearly increase that may be zero. Its label is also the title of its optional group. */
export function createIncreaseField(label: TextKey): NumberField {
  return createRateField(label, 0, {
    range: { min: 0, max: INPUT_LIMITS.ratePercent.max },
    sliderStops: listLinearStops(0, INPUT_LIMITS.ratePercent.max, 1),
    optionalGroup: label,
  });
}

/** A tenure in whole years by default; `options` turn it into an age or another measure. */
export function createMeasureField(
  label: TextKey,
  defaultValue: number,
  options: NumberOptions = {},
): NumberField {
  const { range = INPUT_LIMITS.tenureYears, multipleOf = 1 } = options;
  return {
    kind: 'number',
    unit: 'years',
    label,
    defaultValue,
    range,
    multipleOf,
    sliderStops: listLinearStops(range.min, range.max, multipleOf),
    ...options,
  };
}

export function createChoiceField<const Value extends string>(
  label: TextKey,
  options: readonly (readonly [Value, DisplayText])[],
  defaultValue: NoInfer<Value>,
  extraOptions: Pick<
    ChoiceField,
    'isOmittedFromSummary' | 'optionalGroup' | 'convertValues'
  > = {},
): ChoiceField<Value> {
  return {
    kind: 'choice',
    label,
    options: options.map(([value, text]) => ({ value, label: text })),
    defaultValue,
    ...extraOptions,
  };
}

export function createDateField(
  label: TextKey,
  defaultValue: CalendarDate,
  maxDate?: CalendarDate,
): DateField {
  return { kind: 'date', label, defaultValue, maxDate };
}

export function createFundField(label: TextKey): FundField {
  return { kind: 'fund', label };
}
