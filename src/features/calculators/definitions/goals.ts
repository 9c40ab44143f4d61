import {
  calculateGoalPlan,
  MONTHS_PER_YEAR,
  type FundingPlan,
} from '../../../utils/finance';
import { calculateRetirementPlan } from '../formulas/retirement';
import {
  defineCalculator,
  type CalculatorDefinition,
} from '../model/definition';
import { toPhrase, toYears, type TextKey } from '../model/displayText';
import {
  createAmountField,
  createFundReturnField,
  createMeasureField,
  createOptionalAmountField,
  createRateField,
} from '../model/fields';
import type { CalculatorResult, Figure } from '../model/result';
import {
  buildGrowthChart,
  buildGrowthTable,
  buildWithdrawalChart,
  buildWithdrawalTable,
  toPeriodFigure,
  toRupeeFigure,
} from './resultParts';
import {
  createAgeOrderError,
  createWorkingAgeFields,
  CRORE,
  LAKH,
} from './sharedFields';

function buildFundingHeadline(plan: FundingPlan, years: number): Figure {
  return toPeriodFigure(
    plan.requiredMonthlySip > 0
      ? 'headlines.monthlyInvestment'
      : 'headlines.goalCovered',
    years * MONTHS_PER_YEAR,
    plan.requiredMonthlySip,
  );
}

function listFundingDetails(plan: FundingPlan): Figure[] {
  return plan.savingsFutureValue > 0
    ? [
        toRupeeFigure('labels.savingsGrowTo', plan.savingsFutureValue),
        toRupeeFigure('labels.stillNeeded', plan.shortfall),
      ]
    : [];
}

function buildGoalResult(plan: FundingPlan, years: number): CalculatorResult {
  return {
    headline: buildFundingHeadline(plan, years),
    statistics: [
      toPeriodFigure('labels.costIn', years * MONTHS_PER_YEAR, plan.futureCost),
      toRupeeFigure('labels.orInvestOnce', plan.requiredLumpSum),
    ],
    details: listFundingDetails(plan),
    charts: [buildGrowthChart(plan.yearlyGrowth)],
    tables: [buildGrowthTable(plan.yearlyGrowth)],
    assumptions: ['notes.monthlyRate', 'notes.monthStart', 'notes.goalGrowth'],
  };
}

interface ChildGoalDefaults {
  goalAgeLabel: TextKey;
  goalAge: number;
  minGoalAge: number;
  costToday: number;
  inflationPct: number;
}

function defineChildGoal(defaults: ChildGoalDefaults): CalculatorDefinition {
  return defineCalculator({
    getFields: () => ({
      targetToday: createAmountField(
        'labels.costToday',
        defaults.costToday,
        10 * CRORE,
      ),
      childAge: createMeasureField('labels.childAge', 5, {
        range: { min: 0, max: 30 },
      }),
      goalAge: createMeasureField(defaults.goalAgeLabel, defaults.goalAge, {
        range: { min: defaults.minGoalAge, max: 40 },
      }),
      inflationPct: createRateField('labels.inflation', defaults.inflationPct),
      returnPct: createFundReturnField(12),
      savedNow: createOptionalAmountField('labels.savedNow', 0, CRORE),
    }),
    calculate({ childAge, goalAge, ...goal }) {
      const years = goalAge - childAge;
      return years > 0
        ? buildGoalResult(calculateGoalPlan({ ...goal, years }), years)
        : createAgeOrderError('goalAge', childAge);
    },
  });
}

export const childEducation = defineChildGoal({
  goalAgeLabel: 'labels.collegeAge',
  goalAge: 18,
  minGoalAge: 3,
  costToday: 20 * LAKH,
  inflationPct: 8,
});

export const childMarriage = defineChildGoal({
  goalAgeLabel: 'labels.marriageAge',
  goalAge: 26,
  minGoalAge: 18,
  costToday: 15 * LAKH,
  inflationPct: 6,
});

export const shortTermGoal = defineCalculator({
  getFields: () => ({
    targetToday: createAmountField('labels.costToday', 5 * LAKH, CRORE),
    years: createMeasureField('labels.period', 3),
    inflationPct: createRateField('labels.inflation', 6),
    returnPct: createFundReturnField(7),
    savedNow: createOptionalAmountField('labels.savedNow', 0, CRORE),
  }),
  calculate: goal => buildGoalResult(calculateGoalPlan(goal), goal.years),
});

export const retirement = defineCalculator({
  getFields: () => ({
    monthlyExpensesToday: createAmountField(
      'labels.monthlyExpensesToday',
      40_000,
      10 * LAKH,
    ),
    ...createWorkingAgeFields(),
    lifeExpectancy: createMeasureField('labels.lifeExpectancy', 85, {
      range: { min: 50, max: 100 },
    }),
    inflationPercent: createRateField('labels.inflationBefore', 6),
    inflationAfterPercent: createRateField('labels.inflationAfter', 6),
    returnPercent: createFundReturnField(12, 'labels.returnBefore'),
    returnAfterPercent: createFundReturnField(7, 'labels.returnAfter'),
    savedNow: createOptionalAmountField('labels.savedNow', 0, 10 * CRORE),
  }),
  calculate({ currentAge, retirementAge, lifeExpectancy, ...rates }) {
    if (retirementAge <= currentAge) {
      return createAgeOrderError('retirementAge', currentAge);
    }
    if (lifeExpectancy <= retirementAge) {
      return createAgeOrderError('lifeExpectancy', retirementAge);
    }
    const yearsToRetirement = retirementAge - currentAge;
    const yearsInRetirement = lifeExpectancy - retirementAge;
    const plan = calculateRetirementPlan({
      ...rates,
      yearsToRetirement,
      yearsInRetirement,
    });
    return {
      headline: buildFundingHeadline(plan, yearsToRetirement),
      statistics: [
        toRupeeFigure('labels.corpusNeeded', plan.futureCost),
        toRupeeFigure('labels.expensesThen', plan.monthlyExpensesAtRetirement),
      ],
      details: [
        ...listFundingDetails(plan),
        toRupeeFigure('labels.lumpSumInstead', plan.requiredLumpSum),
      ],
      charts: [
        buildGrowthChart(plan.yearlyGrowth),
        buildWithdrawalChart(plan.withdrawalYears, 'titles.afterRetirement'),
      ],
      tables: [
        buildGrowthTable(plan.yearlyGrowth),
        buildWithdrawalTable(plan.withdrawalYears, 'titles.yearlyWithdrawals'),
      ],
      assumptions: [
        'notes.monthlyRate',
        toPhrase('notes.retirementCorpus', {
          period: toYears(yearsInRetirement),
        }),
        'notes.goalGrowth',
      ],
    };
  },
});
