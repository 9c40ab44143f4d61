import { INPUT_LIMITS, MONTHS_PER_YEAR } from '../../../utils/finance';
import {
  calculateCorpusDuration,
  calculateSwp,
  MAX_CORPUS_DURATION_YEARS,
  type SwpInput,
  type SwpResult,
} from '../formulas/withdrawal';
import { defineCalculator } from '../model/definition';
import { toDuration, toPhrase, toYears } from '../model/displayText';
import {
  createAmountField,
  createFundReturnField,
  createIncreaseField,
  createMeasureField,
  createRateField,
} from '../model/fields';
import type { CalculatorResult } from '../model/result';
import {
  buildWithdrawalChart,
  buildWithdrawalTable,
  listDepletionWarnings,
  toPeriodFigure,
  toRupeeFigure,
} from './resultParts';
import { CRORE, LAKH } from './sharedFields';

const EXCESSIVE_WITHDRAWAL_ERROR = {
  fieldName: 'monthlyWithdrawal',
  message: 'errors.aboveInvestment',
} as const;

function buildSwpParts(
  { corpus }: Pick<SwpInput, 'corpus'>,
  { totalWithdrawn, finalBalance, years }: SwpResult,
): Omit<CalculatorResult, 'headline'> {
  return {
    statistics: [
      toRupeeFigure('labels.totalWithdrawn', totalWithdrawn),
      toRupeeFigure('labels.growth', totalWithdrawn + finalBalance - corpus),
    ],
    charts: [buildWithdrawalChart(years)],
    tables: [buildWithdrawalTable(years)],
    assumptions: [
      'notes.monthlyRate',
      'notes.monthEndWithdrawal',
      'notes.beforeTax',
    ],
  };
}

export const swp = defineCalculator({
  isFundMaterial: true,
  getFields: () => ({
    corpus: createAmountField('labels.investment', 50 * LAKH, 10 * CRORE),
    monthlyWithdrawal: createAmountField(
      'labels.monthlyWithdrawal',
      40_000,
      10 * LAKH,
    ),
    annualRatePercent: createFundReturnField(8),
    years: createMeasureField('labels.period', 15),
    yearlyIncreasePercent: createIncreaseField('labels.withdrawalIncrease'),
  }),
  calculate({ years, ...values }) {
    if (values.monthlyWithdrawal > values.corpus) {
      return EXCESSIVE_WITHDRAWAL_ERROR;
    }
    const monthCount = years * MONTHS_PER_YEAR;
    const result = calculateSwp({ ...values, monthCount });
    return {
      headline: toPeriodFigure(
        'headlines.balance',
        monthCount,
        result.finalBalance,
      ),
      warnings: listDepletionWarnings(result),
      ...buildSwpParts(values, result),
    };
  },
});

export const investmentWithdrawal = defineCalculator({
  getFields: () => ({
    corpus: createAmountField('labels.corpus', 50 * LAKH, 10 * CRORE),
    monthlyWithdrawal: createAmountField(
      'labels.monthlyWithdrawal',
      40_000,
      10 * LAKH,
    ),
    annualRatePercent: createRateField('labels.expectedReturn', 7),
    yearlyIncreasePercent: createIncreaseField('labels.withdrawalIncrease'),
  }),
  calculate(values) {
    if (values.monthlyWithdrawal > values.corpus) {
      return EXCESSIVE_WITHDRAWAL_ERROR;
    }
    const result = calculateCorpusDuration(values);
    const label = 'headlines.moneyLasts';
    if (result.durationMonths !== null) {
      return {
        headline: { label, value: toDuration(result.durationMonths) },
        ...buildSwpParts(values, result),
      };
    }
    const shownYearCount = INPUT_LIMITS.tenureYears.max;
    const monthCount = shownYearCount * MONTHS_PER_YEAR;
    const parts = buildSwpParts(
      values,
      calculateSwp({ ...values, monthCount }),
    );
    return {
      ...parts,
      headline: {
        label,
        value: toPhrase('labels.moreThan', {
          period: toYears(MAX_CORPUS_DURATION_YEARS),
        }),
      },
      warnings: [
        toPhrase('warnings.firstYearsShown', {
          period: toYears(shownYearCount),
        }),
      ],
    };
  },
});
