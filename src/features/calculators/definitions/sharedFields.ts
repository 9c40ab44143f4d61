import { INPUT_LIMITS, MONTHS_PER_YEAR } from '../../../utils/finance';
import { toNumber, toPhrase } from '../model/displayText';
import {
  createChoiceField,
  createMeasureField,
  type ChoiceField,
  type NumberField,
} from '../model/fields';
import type { InputError } from '../model/result';

export const LAKH = 100_000;
export const CRORE = 10_000_000;

type PeriodUnit = 'years' | 'months';

type PeriodFields = Record<PeriodUnit, NumberField> & {
  periodUnit: ChoiceField<PeriodUnit>;
};

function convertPeriod(
  unit: string,
  { years = 0, months = 0 }: Record<string, number>,
): Record<string, number> {
  return unit === 'months'
    ? { months: years * MONTHS_PER_YEAR }
    : { years: Math.round(months / MONTHS_PER_YEAR) };
}

/** A tenure that is entered in years or in months. */
export function createPeriodFields(defaultYears: number): PeriodFields {
  const { min, max } = INPUT_LIMITS.tenureYears;
  return {
    years: createMeasureField('labels.period', defaultYears, {
      visibleWhen: { name: 'periodUnit', values: ['years'] },
    }),
    months: createMeasureField(
      'labels.period',
      defaultYears * MONTHS_PER_YEAR,
      {
        unit: 'months',
        range: { min: min * MONTHS_PER_YEAR, max: max * MONTHS_PER_YEAR },
        visibleWhen: { name: 'periodUnit', values: ['months'] },
      },
    ),
    periodUnit: createChoiceField(
      'labels.periodUnit',
      [
        ['years', 'options.years'],
        ['months', 'options.months'],
      ],
      'years',
      { isOmittedFromSummary: true, convertValues: convertPeriod },
    ),
  };
}

export function getMonthCount(
  values: Record<PeriodUnit, number> & { periodUnit: PeriodUnit },
): number {
  return values.periodUnit === 'years'
    ? values.years * MONTHS_PER_YEAR
    : values.months;
}

export function createWorkingAgeFields(): Record<
  'currentAge' | 'retirementAge',
  NumberField
> {
  return {
    currentAge: createMeasureField('labels.currentAge', 35, {
      range: INPUT_LIMITS.currentAgeYears,
    }),
    retirementAge: createMeasureField('labels.retirementAge', 60, {
      range: INPUT_LIMITS.retirementAgeYears,
    }),
  };
}

export function createAgeOrderError<FieldName extends string>(
  fieldName: FieldName,
  earlierAge: number,
): InputError<FieldName> {
  return {
    fieldName,
    message: toPhrase('errors.ageAbove', { age: toNumber(earlierAge) }),
  };
}
