import {
  calculateInflation,
  listYears,
  MONTHS_PER_YEAR,
} from '../../../utils/finance';
import {
  calculateFixedDeposit,
  calculateRecurringDeposit,
} from '../formulas/deposits';
import { calculateLoanSchedule, type LoanPeriod } from '../formulas/loan';
import { defineCalculator } from '../model/definition';
import {
  toDuration,
  toNumber,
  toPhrase,
  toRupees,
  type DisplayText,
} from '../model/displayText';
import {
  createAmountField,
  createChoiceField,
  createInterestField,
  createMeasureField,
  createOptionalAmountField,
  createRateField,
} from '../model/fields';
import type { TableRow } from '../model/result';
import {
  buildGrowthParts,
  buildYearlyChart,
  buildYearlyTable,
  toPeriodFigure,
  toRupeeFigure,
} from './resultParts';
import { createPeriodFields, CRORE, getMonthCount, LAKH } from './sharedFields';

function buildLoanRow(label: DisplayText, period: LoanPeriod): TableRow {
  const amounts = [period.principalPaid, period.interestPaid, period.balance];
  return { cells: [label, ...amounts.map(toRupees)] };
}

const PREPAYMENT = { optionalGroup: 'labels.prepayment' } as const;

export const emi = defineCalculator({
  getFields: () => ({
    principal: createAmountField('labels.loanAmount', 25 * LAKH, 10 * CRORE),
    annualRatePercent: createInterestField(8.5),
    ...createPeriodFields(20),
    yearlyPrepayment: createOptionalAmountField(
      'labels.yearlyPrepayment',
      0,
      50 * LAKH,
      PREPAYMENT,
    ),
    singlePrepayment: createOptionalAmountField(
      'labels.singlePrepayment',
      0,
      CRORE,
      PREPAYMENT,
    ),
    prepaymentYear: createMeasureField('labels.prepaymentYear', 1, PREPAYMENT),
  }),
  calculate(values) {
    const monthCount = getMonthCount(values);
    const singlePrepayment = {
      amount: values.singlePrepayment,
      month: values.prepaymentYear * MONTHS_PER_YEAR,
    };
    if (singlePrepayment.amount > 0 && singlePrepayment.month >= monthCount) {
      return { fieldName: 'prepaymentYear', message: 'errors.belowPeriod' };
    }
    const schedule = calculateLoanSchedule({
      ...values,
      monthCount,
      singlePrepayment,
    });
    const { years, months, totalInterest } = schedule;
    const hasPrepayment = values.yearlyPrepayment + singlePrepayment.amount > 0;
    const totalPayment = toRupeeFigure(
      'labels.totalPayment',
      values.principal + totalInterest,
    );
    return {
      headline: toRupeeFigure('headlines.emi', schedule.emi),
      statistics: [
        toRupeeFigure('labels.totalInterest', totalInterest),
        hasPrepayment
          ? toRupeeFigure('labels.interestSaved', schedule.interestSaved)
          : totalPayment,
      ],
      details: hasPrepayment
        ? [
            totalPayment,
            { label: 'labels.loanEndsIn', value: toDuration(months.length) },
            {
              label: 'labels.timeSaved',
              value: toDuration(monthCount - months.length),
            },
          ]
        : [],
      charts: [
        buildYearlyChart([
          {
            label: 'labels.principal',
            color: 'emerald',
            values: years.map(year => year.principalPaid),
          },
          {
            label: 'labels.interest',
            color: 'amber',
            values: years.map(year => year.interestPaid),
          },
        ]),
      ],
      tables: [
        {
          title: 'titles.repaymentSchedule',
          columns: [
            'labels.year',
            'labels.principal',
            'labels.interest',
            'labels.balance',
          ],
          rows: years.map((year, index) => ({
            ...buildLoanRow(toNumber(year.period), year),
            listChildRows: () =>
              months
                .slice(index * MONTHS_PER_YEAR, (index + 1) * MONTHS_PER_YEAR)
                .map(month =>
                  buildLoanRow(
                    toPhrase('labels.emiNumber', {
                      number: toNumber(month.period),
                    }),
                    month,
                  ),
                ),
          })),
        },
      ],
      assumptions: [
        'notes.monthlyRate',
        hasPrepayment ? 'notes.prepayment' : 'notes.reducingBalance',
      ],
    };
  },
});

export const fixedDeposit = defineCalculator({
  getFields: () => ({
    principal: createAmountField('labels.deposit', LAKH, CRORE),
    annualRatePercent: createInterestField(7),
    ...createPeriodFields(5),
    periodsPerYear: createChoiceField(
      'labels.compounding',
      [
        ['12', 'options.monthly'],
        ['4', 'options.quarterly'],
        ['2', 'options.halfYearly'],
        ['1', 'options.yearly'],
      ],
      '4',
    ),
  }),
  calculate(values) {
    const monthCount = getMonthCount(values);
    const { maturityValue, yearlyGrowth } = calculateFixedDeposit({
      ...values,
      monthCount,
      periodsPerYear: Number(values.periodsPerYear),
    });
    return {
      headline: toPeriodFigure('headlines.maturity', monthCount, maturityValue),
      ...buildGrowthParts(yearlyGrowth, 'labels.interest'),
      assumptions: ['notes.fixedDeposit', 'notes.beforeTax'],
    };
  },
});

export const recurringDeposit = defineCalculator({
  getFields: () => ({
    monthlyAmount: createAmountField('labels.monthlyDeposit', 5000, 5 * LAKH),
    annualRatePercent: createInterestField(6.7),
    ...createPeriodFields(5),
  }),
  calculate(values) {
    const monthCount = getMonthCount(values);
    const { maturityValue, yearlyGrowth } = calculateRecurringDeposit({
      ...values,
      monthCount,
    });
    return {
      headline: toPeriodFigure('headlines.maturity', monthCount, maturityValue),
      ...buildGrowthParts(yearlyGrowth, 'labels.interest'),
      assumptions: ['notes.recurringDeposit', 'notes.beforeTax'],
    };
  },
});

export const inflation = defineCalculator({
  getFields: () => ({
    costToday: createAmountField('labels.costToday', LAKH, CRORE),
    inflationPercent: createRateField('labels.inflation', 6),
    yearCount: createMeasureField('labels.period', 15),
  }),
  calculate(values) {
    const { costToday, yearCount } = values;
    const { futureCost, purchasingPower } = calculateInflation(values);
    const years = listYears(yearCount).map(year =>
      calculateInflation({ ...values, yearCount: year }),
    );
    const powerLabel = toPhrase('labels.purchasingPower', {
      amount: toRupees(costToday),
    });
    return {
      headline: toPeriodFigure(
        'labels.costIn',
        yearCount * MONTHS_PER_YEAR,
        futureCost,
      ),
      statistics: [
        toRupeeFigure('labels.priceRise', futureCost - costToday),
        toRupeeFigure(powerLabel, purchasingPower),
      ],
      charts: [
        buildYearlyChart([
          {
            label: 'labels.costToday',
            color: 'emerald',
            values: years.map(() => costToday),
          },
          {
            label: 'labels.priceRise',
            color: 'amber',
            values: years.map(year => year.futureCost - costToday),
          },
        ]),
      ],
      tables: [
        buildYearlyTable([
          { label: 'labels.cost', values: years.map(year => year.futureCost) },
          {
            label: 'labels.buyingPower',
            values: years.map(year => year.purchasingPower),
          },
        ]),
      ],
      assumptions: ['notes.inflation'],
    };
  },
});
