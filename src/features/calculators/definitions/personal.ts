import { countDaysBetween } from '../../../utils/dates';
import { MONTHS_PER_YEAR } from '../../../utils/finance';
import { calculateAge } from '../formulas/age';
import {
  BMI_BANDS,
  calculateBmi,
  convertToCentimetres,
  convertToFeetAndInches,
} from '../formulas/bmi';
import { calculateDoublingTime } from '../formulas/ruleOf72';
import { defineCalculator } from '../model/definition';
import {
  roundToTenth,
  toDate,
  toDuration,
  toNumber,
  toPhrase,
  toQuantity,
  toYears,
} from '../model/displayText';
import {
  createAmountField,
  createChoiceField,
  createDateField,
  createMeasureField,
  createRateField,
} from '../model/fields';
import { listLinearStops } from '../model/sliderStops';
import { toRupeeFigure } from './resultParts';
import { CRORE, LAKH } from './sharedFields';

const DOUBLING_COUNTS = [0, 1, 2, 3];

export const ruleOf72 = defineCalculator({
  getFields: () => ({
    rate: createRateField('labels.yearlyRate', 12),
    principal: createAmountField('labels.amount', LAKH, CRORE),
  }),
  calculate({ rate, principal }) {
    const { estimatedYears, exactYears } = calculateDoublingTime(rate);
    const amounts = DOUBLING_COUNTS.map(count => principal * 2 ** count);
    return {
      headline: {
        label: 'headlines.doublesIn',
        value: toYears(roundToTenth(estimatedYears)),
      },
      statistics: [
        toRupeeFigure('labels.becomes', principal * 2),
        { label: 'labels.exactTime', value: toYears(exactYears) },
      ],
      charts: [
        {
          kind: 'bars',
          title: 'titles.doubling',
          labels: DOUBLING_COUNTS.map(count =>
            count === 0
              ? 'labels.today'
              : toYears(roundToTenth(estimatedYears * count)),
          ),
          valueLabels: amounts.map(amount =>
            toQuantity('rupeesInWords', amount),
          ),
          series: [
            { label: 'labels.value', color: 'emerald', values: amounts },
          ],
        },
      ],
      assumptions: ['notes.ruleOf72'],
    };
  },
});

export const age = defineCalculator({
  getFields: ({ today }) => ({
    birthDate: createDateField('labels.birthDate', '1990-06-15', today),
    asOfDate: createDateField('labels.ageOn', today),
  }),
  calculate({ birthDate, asOfDate }) {
    if (asOfDate < birthDate) {
      return { fieldName: 'asOfDate', message: 'errors.beforeBirth' };
    }
    const result = calculateAge(birthDate, asOfDate);
    const daysSince = countDaysBetween(result.lastBirthday, asOfDate);
    const daysUntil = countDaysBetween(asOfDate, result.nextBirthday);
    return {
      headline: {
        label: 'headlines.exactAge',
        value: toPhrase('labels.exactAge', {
          period: toDuration(result.years * MONTHS_PER_YEAR + result.months),
          days: toQuantity('days', result.days),
        }),
      },
      statistics: [
        { label: 'labels.lastBirthdayAge', value: toYears(result.years) },
        {
          label: 'labels.nearerBirthdayAge',
          value: toYears(result.nearerBirthdayYears),
        },
      ],
      details: [
        { label: 'labels.nextBirthday', value: toDate(result.nextBirthday) },
        {
          label: 'labels.nearerAgeChanges',
          value: toDate(result.nearerAgeChangeDate),
        },
        { label: 'labels.daysLived', value: toNumber(result.totalDays) },
      ],
      charts: [
        {
          kind: 'ring',
          title: 'labels.nextBirthday',
          center: {
            label: 'labels.turning',
            value: toNumber(result.years + 1),
          },
          segments: [
            {
              label: 'labels.sinceBirthday',
              value: toQuantity('days', daysSince),
              size: daysSince,
              color: 'emerald',
            },
            {
              label: 'labels.untilBirthday',
              value: toQuantity('days', daysUntil),
              size: daysUntil,
              color: 'amber',
            },
          ],
        },
      ],
      assumptions: ['notes.nearerBirthday', 'notes.leapBirthday'],
    };
  },
});

const BMI_SCALE = { min: 12, max: 40 };
const BMI_COLORS = {
  underweight: 'blue',
  healthy: 'emerald',
  overweight: 'amber',
  obese: 'red',
} as const;

function getBmiFraction(value: number): number {
  return (value - BMI_SCALE.min) / (BMI_SCALE.max - BMI_SCALE.min);
}

function convertHeight(
  unit: string,
  { heightCm = 0, feet = 0, inches = 0 }: Record<string, number>,
): Record<string, number> {
  return unit === 'metric'
    ? { heightCm: Math.round(convertToCentimetres(feet, inches)) }
    : convertToFeetAndInches(heightCm);
}

export const bmi = defineCalculator({
  getFields: () => ({
    weightKg: createMeasureField('labels.weight', 68, {
      unit: 'kilograms',
      range: { min: 20, max: 300 },
      multipleOf: undefined,
      sliderStops: listLinearStops(30, 150, 1),
    }),
    heightUnit: createChoiceField(
      'labels.heightUnit',
      [
        ['metric', 'options.centimetres'],
        ['imperial', 'options.feetAndInches'],
      ],
      'metric',
      { isOmittedFromSummary: true, convertValues: convertHeight },
    ),
    heightCm: createMeasureField('labels.height', 170, {
      unit: 'centimetres',
      range: { min: 90, max: 250 },
      multipleOf: undefined,
      visibleWhen: { name: 'heightUnit', values: ['metric'] },
    }),
    feet: createMeasureField('labels.heightFeet', 5, {
      unit: 'feet',
      range: { min: 3, max: 7 },
      visibleWhen: { name: 'heightUnit', values: ['imperial'] },
    }),
    inches: createMeasureField('labels.heightInches', 7, {
      unit: 'inches',
      range: { min: 0, max: 11.9 },
      multipleOf: undefined,
      sliderStops: listLinearStops(0, 11.5, 0.5),
      visibleWhen: { name: 'heightUnit', values: ['imperial'] },
    }),
  }),
  calculate({ weightKg, heightUnit, heightCm, feet, inches }) {
    const result = calculateBmi({
      weightKg,
      heightCm:
        heightUnit === 'metric' ? heightCm : convertToCentimetres(feet, inches),
    });
    const category = `bmiCategories.${result.category}` as const;
    return {
      headline: { label: 'headlines.bmi', value: toNumber(result.bmi) },
      statistics: [
        { label: 'labels.category', value: category },
        {
          label: 'labels.healthyWeight',
          value: toPhrase('labels.range', {
            from: toNumber(roundToTenth(result.minHealthyWeightKg)),
            to: toQuantity(
              'kilograms',
              roundToTenth(result.maxHealthyWeightKg),
            ),
          }),
        },
      ],
      charts: [
        {
          kind: 'gauge',
          title: 'titles.bmiScale',
          center: { label: category, value: toNumber(result.bmi) },
          fraction: getBmiFraction(result.bmi),
          bands: BMI_BANDS.map((band, index) => ({
            label: `bmiCategories.${band.category}`,
            color: BMI_COLORS[band.category],
            endFraction: getBmiFraction(
              BMI_BANDS[index + 1]?.minBmi ?? BMI_SCALE.max,
            ),
          })),
        },
      ],
      assumptions: ['notes.bmi', 'notes.bmiLimits'],
    };
  },
});
