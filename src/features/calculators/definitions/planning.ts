import { MONTHS_PER_YEAR } from '../../../utils/finance';
import {
  calculateDelayCost,
  calculateSipProgress,
} from '../formulas/sipPlanning';
import {
  listTimeValueGrowth,
  MAX_SOLVED_RATE_PERCENT,
  MAX_SOLVED_YEAR_COUNT,
  solveTimeValue,
  type TimeValue,
} from '../formulas/timeValue';
import { defineCalculator } from '../model/definition';
import {
  toDuration,
  toPercent,
  toPhrase,
  toRupees,
  toYears,
  type DisplayText,
} from '../model/displayText';
import {
  createAmountField,
  createChoiceField,
  createFundReturnField,
  createMeasureField,
  createOptionalAmountField,
  createRateField,
  type NumberField,
} from '../model/fields';
import {
  buildGrowthParts,
  buildGrowthTable,
  toPeriodFigure,
  toRupeeFigure,
} from './resultParts';
import { CRORE, LAKH } from './sharedFields';

export const delayCost = defineCalculator({
  isFundMaterial: true,
  getFields: () => ({
    targetAmount: createAmountField('labels.targetAmount', CRORE, 50 * CRORE),
    annualRatePercent: createFundReturnField(12),
    yearCount: createMeasureField('labels.yearsToGoal', 20),
    delayYearCount: createMeasureField('labels.delay', 5),
  }),
  calculate(values) {
    if (values.delayYearCount >= values.yearCount) {
      return { fieldName: 'delayYearCount', message: 'errors.belowPeriod' };
    }
    const result = calculateDelayCost(values);
    const delay = { period: toYears(values.delayYearCount) };
    const sips = [result.sipNow, result.sipLater];
    return {
      headline: toRupeeFigure(
        toPhrase('headlines.delayCost', delay),
        result.monthlyDelayCost,
      ),
      statistics: [
        toRupeeFigure('labels.sipNow', result.sipNow),
        toRupeeFigure(toPhrase('labels.sipLater', delay), result.sipLater),
      ],
      details: [
        toRupeeFigure('labels.investedNow', result.investedNow),
        toRupeeFigure('labels.investedLater', result.investedLater),
      ],
      charts: [
        {
          kind: 'bars',
          title: 'titles.sipNeeded',
          labels: ['labels.startNow', toPhrase('labels.startLater', delay)],
          valueLabels: sips.map(toRupees),
          series: [
            {
              label: 'labels.sipNow',
              color: 'emerald',
              values: sips.map(() => result.sipNow),
            },
            {
              label: 'labels.extra',
              color: 'amber',
              values: sips.map(sip => sip - result.sipNow),
            },
          ],
        },
      ],
      assumptions: ['notes.monthlyRate', 'notes.monthStart', 'notes.delayCost'],
    };
  },
});

export const sipMeter = defineCalculator({
  isFundMaterial: true,
  getFields: () => ({
    targetAmount: createAmountField('labels.targetAmount', CRORE, 50 * CRORE),
    monthlyAmount: createAmountField('labels.currentSip', 12_000, 5 * LAKH),
    annualRatePercent: createFundReturnField(12),
    yearCount: createMeasureField('labels.yearsToGoal', 15),
  }),
  calculate(values) {
    const result = calculateSipProgress(values);
    const isOnTrack = result.monthlyTopUp === 0;
    const reachedFraction = isOnTrack ? 1 : result.reachedFraction;
    return {
      headline: toRupeeFigure(
        isOnTrack ? 'headlines.noTopUp' : 'headlines.topUp',
        result.monthlyTopUp,
      ),
      statistics: [
        toPeriodFigure(
          'labels.valueIn',
          values.yearCount * MONTHS_PER_YEAR,
          result.futureValue,
        ),
        isOnTrack
          ? toRupeeFigure(
              'labels.surplus',
              result.futureValue - values.targetAmount,
            )
          : toRupeeFigure('labels.shortfall', result.shortfall),
      ],
      charts: [
        {
          kind: 'gauge',
          title: 'titles.targetReached',
          center: {
            label: 'labels.ofTarget',
            value: toPercent(Math.floor(reachedFraction * 100)),
          },
          fraction: reachedFraction,
        },
      ],
      tables: [buildGrowthTable(result.yearlyGrowth)],
      assumptions: ['notes.monthlyRate', 'notes.monthStart'],
    };
  },
});

const UNKNOWNS = [
  ['futureValue', 'labels.futureValue'],
  ['instalment', 'labels.instalment'],
  ['presentValue', 'labels.presentValue'],
  ['annualRatePercent', 'labels.yearlyRate'],
  ['monthCount', 'labels.period'],
] as const;

function hideWhenSolving(name: keyof TimeValue): Partial<NumberField> {
  const values = UNKNOWNS.map(([value]) => value).filter(
    value => value !== name,
  );
  return { visibleWhen: { name: 'unknown', values } };
}

function describeSolution(
  unknown: keyof TimeValue,
  value: number,
): DisplayText {
  if (unknown === 'annualRatePercent') {
    return toPercent(value);
  }
  return unknown === 'monthCount' ? toDuration(value) : toRupees(value);
}

export const allInOne = defineCalculator({
  getFields: () => ({
    unknown: createChoiceField('labels.solveFor', UNKNOWNS, 'futureValue', {
      isOmittedFromSummary: true,
    }),
    presentValue: createOptionalAmountField(
      'labels.presentValue',
      LAKH,
      CRORE,
      hideWhenSolving('presentValue'),
    ),
    instalment: createOptionalAmountField(
      'labels.instalment',
      5000,
      5 * LAKH,
      hideWhenSolving('instalment'),
    ),
    annualRatePercent: createRateField(
      'labels.yearlyRate',
      10,
      hideWhenSolving('annualRatePercent'),
    ),
    years: createMeasureField(
      'labels.period',
      10,
      hideWhenSolving('monthCount'),
    ),
    futureValue: createAmountField(
      'labels.futureValue',
      15 * LAKH,
      50 * CRORE,
      hideWhenSolving('futureValue'),
    ),
  }),
  calculate({ unknown, years, ...terms }) {
    const solution = solveTimeValue(unknown, {
      ...terms,
      monthCount: years * MONTHS_PER_YEAR,
    });
    const isSolvingAmount =
      unknown === 'presentValue' || unknown === 'instalment';
    if (!isSolvingAmount && terms.presentValue + terms.instalment === 0) {
      return { fieldName: 'instalment', message: 'errors.nothingInvested' };
    }
    if (!solution) {
      return {
        fieldName: 'futureValue',
        message:
          unknown === 'monthCount'
            ? toPhrase('errors.noPeriod', {
                limit: toYears(MAX_SOLVED_YEAR_COUNT),
              })
            : toPhrase('errors.noRate', {
                limit: toPercent(MAX_SOLVED_RATE_PERCENT),
              }),
      };
    }
    return {
      headline: {
        label: `headlines.solved.${unknown}`,
        value: describeSolution(unknown, solution[unknown]),
      },
      ...buildGrowthParts(listTimeValueGrowth(solution)),
      assumptions: ['notes.monthlyRate', 'notes.allInOne'],
    };
  },
});
