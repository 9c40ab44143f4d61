import {
  calculateLumpSum,
  calculateSip,
  listYears,
  MONTHS_PER_YEAR,
} from '../../../utils/finance';
import { calculateCombinedPlan } from '../formulas/sipPlanning';
import { calculateStp } from '../formulas/withdrawal';
import { defineCalculator } from '../model/definition';
import { toDuration, toNumber, toPhrase } from '../model/displayText';
import {
  createAmountField,
  createFundReturnField,
  createIncreaseField,
  createMeasureField,
  createOptionalAmountField,
} from '../model/fields';
import type { Series } from '../model/result';
import {
  buildGrowthParts,
  buildGrowthTable,
  buildWithdrawalTable,
  buildYearlyChart,
  buildYearlyTable,
  listDepletionWarnings,
  toPeriodFigure,
  toRupeeFigure,
} from './resultParts';
import { CRORE, LAKH } from './sharedFields';

export const sip = defineCalculator({
  isFundMaterial: true,
  getFields: () => ({
    monthlyAmount: createAmountField('labels.monthlyAmount', 10_000, 5 * LAKH),
    annualRatePercent: createFundReturnField(12),
    years: createMeasureField('labels.period', 15),
    stepUpPercent: createIncreaseField('labels.stepUp'),
  }),
  calculate({ years, ...values }) {
    const monthCount = years * MONTHS_PER_YEAR;
    const { futureValue, yearlyGrowth } = calculateSip({
      ...values,
      monthCount,
    });
    return {
      headline: toPeriodFigure(
        'headlines.estimatedValue',
        monthCount,
        futureValue,
      ),
      ...buildGrowthParts(yearlyGrowth),
      assumptions: [
        'notes.monthlyRate',
        'notes.monthStart',
        ...(values.stepUpPercent > 0 ? (['notes.stepUp'] as const) : []),
      ],
    };
  },
});

export const lumpSum = defineCalculator({
  isFundMaterial: true,
  getFields: () => ({
    principal: createAmountField('labels.investment', LAKH, 5 * CRORE),
    annualRatePercent: createFundReturnField(12),
    yearCount: createMeasureField('labels.period', 10),
  }),
  calculate(values) {
    const yearlyGrowth = listYears(values.yearCount).map(year => ({
      year,
      investedAmount: values.principal,
      value: calculateLumpSum({ ...values, yearCount: year }).futureValue,
    }));
    return {
      headline: toPeriodFigure(
        'headlines.estimatedValue',
        values.yearCount * MONTHS_PER_YEAR,
        calculateLumpSum(values).futureValue,
      ),
      ...buildGrowthParts(yearlyGrowth),
      assumptions: ['notes.yearlyCompounding', 'notes.beforeTax'],
    };
  },
});

export const stp = defineCalculator({
  isFundMaterial: true,
  getFields: () => ({
    principal: createAmountField('labels.investment', 10 * LAKH, 5 * CRORE),
    monthlyTransfer: createAmountField(
      'labels.monthlyTransfer',
      20_000,
      10 * LAKH,
    ),
    sourceRatePercent: createFundReturnField(6.5, 'labels.sourceReturn'),
    targetRatePercent: createFundReturnField(12, 'labels.targetReturn'),
    years: createMeasureField('labels.period', 4),
  }),
  calculate({ years, ...values }) {
    if (values.monthlyTransfer > values.principal) {
      return {
        fieldName: 'monthlyTransfer',
        message: 'errors.aboveInvestment',
      };
    }
    const monthCount = years * MONTHS_PER_YEAR;
    const result = calculateStp({ ...values, monthCount });
    const totalValue = result.sourceBalance + result.targetBalance;
    const series: [Series, Series] = [
      {
        label: 'labels.targetFund',
        color: 'emerald',
        values: result.years.map(year => year.targetBalance),
      },
      {
        label: 'labels.sourceFund',
        color: 'amber',
        values: result.years.map(year => year.sourceBalance),
      },
    ];
    const period = toDuration(result.transferCount);
    return {
      headline: toPeriodFigure(
        'headlines.estimatedValue',
        monthCount,
        totalValue,
      ),
      statistics: [
        toRupeeFigure('labels.sourceFund', result.sourceBalance),
        toRupeeFigure('labels.targetFund', result.targetBalance),
      ],
      warnings:
        result.sourceBalance === 0
          ? [toPhrase('warnings.sourceRunsOut', { period })]
          : [],
      details: [
        {
          label: 'labels.transferCount',
          value: toNumber(result.transferCount),
        },
        toRupeeFigure('labels.transferred', result.totalTransferred),
        toRupeeFigure('labels.growth', totalValue - values.principal),
      ],
      charts: [buildYearlyChart(series)],
      tables: [buildYearlyTable(series)],
      assumptions: [
        'notes.monthlyRate',
        'notes.monthEndTransfer',
        'notes.beforeTax',
      ],
    };
  },
});

export const combined = defineCalculator({
  isFundMaterial: true,
  getFields: () => ({
    lumpSum: createOptionalAmountField('labels.lumpSum', 5 * LAKH, 5 * CRORE),
    monthlyAmount: createOptionalAmountField(
      'labels.monthlySip',
      10_000,
      5 * LAKH,
    ),
    annualRatePercent: createFundReturnField(12),
    investmentYearCount: createMeasureField('labels.investFor', 15),
    monthlyWithdrawal: createAmountField(
      'labels.monthlyWithdrawal',
      60_000,
      10 * LAKH,
    ),
    withdrawalRatePercent: createFundReturnField(8, 'labels.withdrawalReturn'),
    withdrawalYearCount: createMeasureField('labels.withdrawFor', 20),
  }),
  calculate(values) {
    if (values.lumpSum + values.monthlyAmount === 0) {
      return { fieldName: 'monthlyAmount', message: 'errors.nothingInvested' };
    }
    const { corpus, investedAmount, yearlyGrowth, swp } =
      calculateCombinedPlan(values);
    return {
      headline: toPeriodFigure(
        'headlines.corpus',
        values.investmentYearCount * MONTHS_PER_YEAR,
        corpus,
      ),
      statistics: [
        toRupeeFigure('labels.totalWithdrawn', swp.totalWithdrawn),
        toRupeeFigure('labels.balanceLeft', swp.finalBalance),
      ],
      warnings: listDepletionWarnings(swp),
      details: [
        toRupeeFigure('labels.invested', investedAmount),
        toRupeeFigure(
          'labels.growth',
          swp.totalWithdrawn + swp.finalBalance - investedAmount,
        ),
      ],
      charts: [
        buildYearlyChart([
          {
            label: 'labels.investing',
            color: 'emerald',
            values: [
              ...yearlyGrowth.map(point => point.value),
              ...swp.years.map(() => 0),
            ],
          },
          {
            label: 'labels.withdrawing',
            color: 'amber',
            values: [
              ...yearlyGrowth.map(() => 0),
              ...swp.years.map(year => year.balance),
            ],
          },
        ]),
      ],
      tables: [
        buildGrowthTable(yearlyGrowth),
        buildWithdrawalTable(swp.years, 'titles.yearlyWithdrawals'),
      ],
      assumptions: ['notes.monthlyRate', 'notes.combined', 'notes.beforeTax'],
    };
  },
});
