import { listYears, MONTHS_PER_YEAR } from '../../../utils/finance';
import {
  calculateMonthlyIncome,
  calculateSavingsScheme,
  type DepositFrequency,
} from '../formulas/deposits';
import { defineCalculator, type SchemeRate } from '../model/definition';
import {
  toDate,
  toPercent,
  toPhrase,
  toRupees,
  toYears,
  type DisplayText,
} from '../model/displayText';
import {
  createAmountField,
  createChoiceField,
  createInterestField,
  createMeasureField,
  type ChoiceField,
  type FieldValues,
  type NumberField,
} from '../model/fields';
import type { CalculatorResult } from '../model/result';
import {
  buildGrowthChart,
  buildGrowthParts,
  buildYearlyTable,
  toPeriodFigure,
  toRupeeFigure,
} from './resultParts';

const PPF_YEARS = { min: 15, max: 40, extension: 5 };
const SUKANYA_YEARS = { deposit: 15, maturity: 21, maxOpeningAge: 9 };
const MIS_YEAR_COUNT = 5;

function describeRate({
  ratePct,
  asOfDate,
  validUntilDate,
}: SchemeRate): DisplayText {
  const isOneYear = asOfDate.slice(0, 4) === validUntilDate.slice(0, 4);
  return toPhrase('notes.rateAsOf', {
    rate: toPercent(ratePct),
    from: toDate(asOfDate, isOneYear ? 'month' : 'shortMonthYear'),
    to: toDate(validUntilDate, 'shortMonthYear'),
  });
}

function createSchemeRateField(scheme: SchemeRate): NumberField {
  return createInterestField(scheme.ratePct, { hint: describeRate(scheme) });
}

type DepositFields = Record<
  DepositFrequency | 'annualRatePercent',
  NumberField
> & {
  frequency: ChoiceField<DepositFrequency>;
};

/** The scheme's yearly limits, and the monthly amounts that stay within them. */
function createDepositFields(scheme: SchemeRate): DepositFields {
  const { minDeposit, maxDeposit, depositMultiple } = scheme;
  const monthlyStep = depositMultiple * MONTHS_PER_YEAR;
  const monthlyRange = {
    min: Math.ceil(minDeposit / monthlyStep) * depositMultiple,
    max: Math.floor(maxDeposit / monthlyStep) * depositMultiple,
  };
  return {
    frequency: createChoiceField(
      'labels.depositFrequency',
      [
        ['yearly', 'options.yearly'],
        ['monthly', 'options.monthly'],
      ],
      'yearly',
      { isOmittedFromSummary: true },
    ),
    yearly: createAmountField('labels.yearlyDeposit', maxDeposit, maxDeposit, {
      range: { min: minDeposit, max: maxDeposit },
      multipleOf: depositMultiple,
      visibleWhen: { name: 'frequency', values: ['yearly'] },
    }),
    monthly: createAmountField(
      'labels.monthlyDeposit',
      monthlyRange.max,
      monthlyRange.max,
      {
        range: monthlyRange,
        multipleOf: depositMultiple,
        visibleWhen: { name: 'frequency', values: ['monthly'] },
      },
    ),
    annualRatePercent: createSchemeRateField(scheme),
  };
}

function buildSchemeResult(
  values: FieldValues<DepositFields>,
  years: { depositYearCount: number; maturityYearCount: number },
  scheme: SchemeRate,
  termNote: DisplayText,
): CalculatorResult {
  const { frequency, annualRatePercent } = values;
  const { maturityValue, yearlyGrowth } = calculateSavingsScheme({
    depositAmount: values[frequency],
    frequency,
    annualRatePercent,
    ...years,
  });
  return {
    headline: toPeriodFigure(
      'headlines.maturity',
      years.maturityYearCount * MONTHS_PER_YEAR,
      maturityValue,
    ),
    ...buildGrowthParts(yearlyGrowth, 'labels.interest'),
    assumptions: [
      termNote,
      `notes.${frequency}Deposit`,
      'notes.rateMayChange',
      describeRate(scheme),
    ],
  };
}

export const ppf = defineCalculator({
  getFields: ({ schemeRates }) => ({
    ...createDepositFields(schemeRates.ppf),
    years: createMeasureField('labels.period', PPF_YEARS.min, {
      range: PPF_YEARS,
      multipleOf: PPF_YEARS.extension,
    }),
  }),
  calculate: (values, { schemeRates }) =>
    buildSchemeResult(
      values,
      { depositYearCount: values.years, maturityYearCount: values.years },
      schemeRates.ppf,
      'notes.ppfTerm',
    ),
});

export const girlChildScheme = defineCalculator({
  getFields: ({ schemeRates }) => ({
    ...createDepositFields(schemeRates.sukanya),
    childAge: createMeasureField('labels.daughterAge', 2, {
      range: { min: 0, max: SUKANYA_YEARS.maxOpeningAge },
    }),
  }),
  calculate(values, { schemeRates }) {
    const { deposit, maturity } = SUKANYA_YEARS;
    return {
      ...buildSchemeResult(
        values,
        { depositYearCount: deposit, maturityYearCount: maturity },
        schemeRates.sukanya,
        'notes.sukanyaTerm',
      ),
      details: [
        {
          label: 'labels.lastDepositAge',
          value: toYears(values.childAge + deposit),
        },
        {
          label: 'labels.maturityAge',
          value: toYears(values.childAge + maturity),
        },
      ],
    };
  },
});

export const monthlyIncomeScheme = defineCalculator({
  getFields({ schemeRates: { mis } }) {
    const maxDeposit = mis.maxJointDeposit ?? mis.maxDeposit;
    return {
      account: createChoiceField(
        'labels.account',
        [
          ['single', 'options.single'],
          ['joint', 'options.joint'],
        ],
        'single',
      ),
      principal: createAmountField(
        'labels.deposit',
        mis.maxDeposit,
        maxDeposit,
        {
          range: { min: mis.minDeposit, max: maxDeposit },
          multipleOf: mis.depositMultiple,
        },
      ),
      annualRatePercent: createSchemeRateField(mis),
    };
  },
  calculate(
    { account, principal, annualRatePercent },
    { schemeRates: { mis } },
  ) {
    if (account === 'single' && principal > mis.maxDeposit) {
      return {
        fieldName: 'principal',
        message: toPhrase('errors.singleAccountLimit', {
          limit: toRupees(mis.maxDeposit),
        }),
      };
    }
    const { monthlyIncome, totalInterest } = calculateMonthlyIncome({
      principal,
      annualRatePercent,
      yearCount: MIS_YEAR_COUNT,
    });
    const years = listYears(MIS_YEAR_COUNT);
    const yearlyIncome = monthlyIncome * MONTHS_PER_YEAR;
    return {
      headline: toPeriodFigure(
        'headlines.monthlyIncome',
        MIS_YEAR_COUNT * MONTHS_PER_YEAR,
        monthlyIncome,
      ),
      statistics: [
        toRupeeFigure('labels.totalInterest', totalInterest),
        toRupeeFigure('labels.depositReturned', principal),
      ],
      charts: [
        buildGrowthChart(
          years.map(year => ({
            year,
            investedAmount: principal,
            value: principal + yearlyIncome * year,
          })),
          'labels.interest',
        ),
      ],
      tables: [
        buildYearlyTable([
          {
            label: 'labels.yearlyIncome',
            values: years.map(() => yearlyIncome),
          },
          {
            label: 'labels.receivedSoFar',
            values: years.map(year => yearlyIncome * year),
          },
        ]),
      ],
      assumptions: [
        'notes.monthlyIncome',
        'notes.beforeTax',
        describeRate(mis),
      ],
    };
  },
});
