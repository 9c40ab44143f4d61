import { calculateHumanLifeValue, listYears } from '../../../utils/finance';
import {
  calculateFinancialFitness,
  FITNESS_MEASURES,
  FITNESS_TARGETS,
} from '../formulas/financialFitness';
import {
  calculateRiskProfile,
  type RiskAnswers,
} from '../formulas/riskProfile';
import { defineCalculator } from '../model/definition';
import {
  roundToTenth,
  toNumber,
  toPercent,
  toPhrase,
  toQuantity,
  toRupees,
  type DisplayText,
} from '../model/displayText';
import {
  createAmountField,
  createChoiceField,
  createOptionalAmountField,
  createRateField,
  type ChoiceField,
} from '../model/fields';
import { buildYearlyTable, toRupeeFigure } from './resultParts';
import {
  createAgeOrderError,
  createWorkingAgeFields,
  CRORE,
  LAKH,
} from './sharedFields';

function toScore(points: number, maxPoints = 100): DisplayText {
  return toPhrase('labels.scoreOf', {
    points: toNumber(points),
    maxPoints: toNumber(maxPoints),
  });
}

export const humanLifeValue = defineCalculator({
  getFields: () => ({
    annualIncome: createAmountField(
      'labels.yearlyIncome',
      12 * LAKH,
      10 * CRORE,
    ),
    annualExpenses: createOptionalAmountField(
      'labels.personalExpenses',
      3 * LAKH,
      CRORE,
    ),
    ...createWorkingAgeFields(),
    discountRatePercent: createRateField('labels.discountRate', 6),
    liabilities: createOptionalAmountField('labels.loans', 0, 10 * CRORE),
    existingCover: createOptionalAmountField(
      'labels.existingCover',
      25 * LAKH,
      10 * CRORE,
    ),
  }),
  calculate({ currentAge, retirementAge, ...finances }) {
    if (finances.annualExpenses >= finances.annualIncome) {
      return { fieldName: 'annualExpenses', message: 'errors.belowIncome' };
    }
    if (retirementAge <= currentAge) {
      return createAgeOrderError('retirementAge', currentAge);
    }
    const yearCount = retirementAge - currentAge;
    const result = calculateHumanLifeValue({ ...finances, yearCount });
    const coveredAmount = result.requiredCover - result.coverGap;
    const remainingValues = listYears(yearCount).map(
      year =>
        calculateHumanLifeValue({
          ...finances,
          yearCount: yearCount - year + 1,
        }).humanLifeValue,
    );
    return {
      headline: toRupeeFigure(
        'headlines.humanLifeValue',
        result.humanLifeValue,
      ),
      statistics: [
        toRupeeFigure('labels.coverNeeded', result.requiredCover),
        toRupeeFigure('labels.coverGap', result.coverGap),
      ],
      charts: [
        {
          kind: 'ring',
          title: 'titles.protection',
          center: {
            label: 'labels.covered',
            value: toPercent(
              Math.floor((coveredAmount / result.requiredCover) * 100),
            ),
          },
          segments: [
            {
              label: 'labels.covered',
              value: toQuantity('rupeesInWords', coveredAmount),
              size: coveredAmount,
              color: 'emerald',
            },
            {
              label: 'labels.coverGap',
              value: toQuantity('rupeesInWords', result.coverGap),
              size: result.coverGap,
              color: 'amber',
            },
          ],
        },
      ],
      tables: [
        buildYearlyTable([
          { label: 'labels.valueAtYearStart', values: remainingValues },
        ]),
      ],
      assumptions: ['notes.humanLifeValue', 'notes.coverNeeded'],
    };
  },
});

const ANSWER_SCORES = ['1', '2', '3', '4'] as const;

function createQuestion(name: keyof RiskAnswers): ChoiceField {
  return createChoiceField(
    `risk.${name}.question`,
    ANSWER_SCORES.map(score => [score, `risk.${name}.answer${score}`] as const),
    name === 'age' || name === 'horizon' ? '3' : '2',
  );
}

export const financialRisk = defineCalculator({
  getFields: () => ({
    age: createQuestion('age'),
    horizon: createQuestion('horizon'),
    income: createQuestion('income'),
    reserve: createQuestion('reserve'),
    experience: createQuestion('experience'),
    marketFall: createQuestion('marketFall'),
    priority: createQuestion('priority'),
  }),
  calculate(answers) {
    const result = calculateRiskProfile({
      age: Number(answers.age),
      horizon: Number(answers.horizon),
      income: Number(answers.income),
      reserve: Number(answers.reserve),
      experience: Number(answers.experience),
      marketFall: Number(answers.marketFall),
      priority: Number(answers.priority),
    });
    const assets = [
      { label: 'labels.equity', size: result.equityPercent, color: 'emerald' },
      { label: 'labels.debt', size: result.debtPercent, color: 'blue' },
      { label: 'labels.gold', size: result.goldPercent, color: 'amber' },
    ] as const;
    const segments = assets.map(asset => ({
      ...asset,
      value: toPercent(asset.size),
    }));
    return {
      headline: {
        label: 'headlines.riskProfile',
        value: `risk.profiles.${result.profile}`,
      },
      statistics: segments.map(({ label, value }) => ({ label, value })),
      warnings: result.isLimitedByHorizon ? ['warnings.shortHorizon'] : [],
      charts: [
        {
          kind: 'ring',
          title: 'titles.assetMix',
          center: { label: 'labels.riskScore', value: toScore(result.score) },
          segments,
        },
      ],
      assumptions: ['notes.riskProfile'],
    };
  },
});

export const financialFitness = defineCalculator({
  getFields: () => ({
    monthlyIncome: createAmountField('labels.monthlyIncome', 80_000, 50 * LAKH),
    monthlyExpenses: createAmountField(
      'labels.expensesWithoutEmi',
      50_000,
      50 * LAKH,
    ),
    monthlyEmi: createOptionalAmountField(
      'labels.monthlyEmis',
      18_000,
      10 * LAKH,
    ),
    emergencyFund: createOptionalAmountField(
      'labels.emergencyFund',
      2 * LAKH,
      CRORE,
    ),
    lifeCover: createOptionalAmountField(
      'labels.lifeCover',
      25 * LAKH,
      10 * CRORE,
    ),
    healthCover: createOptionalAmountField(
      'labels.healthCover',
      5 * LAKH,
      CRORE,
    ),
  }),
  calculate(values) {
    const { score, grade, measures, ...ratios } =
      calculateFinancialFitness(values);
    const steps = FITNESS_MEASURES.filter(name => measures[name].gap > 0).map(
      name =>
        toPhrase(`fitness.steps.${name}`, {
          amount: toRupees(measures[name].gap),
        }),
    );
    return {
      headline: { label: 'headlines.fitnessScore', value: toScore(score) },
      statistics: [
        {
          label: 'labels.savingsRate',
          value: toPercent(Math.round(ratios.savingsRate * 100)),
        },
        {
          label: 'labels.reserve',
          value: toQuantity('months', roundToTenth(ratios.emergencyMonths)),
        },
        {
          label: 'labels.debtLoad',
          value: toPercent(Math.round(ratios.debtLoad * 100)),
        },
      ],
      details: FITNESS_MEASURES.map(name => ({
        label: `fitness.measures.${name}`,
        value: toScore(measures[name].points, measures[name].maxPoints),
      })),
      nextSteps: steps.length > 0 ? steps : ['fitness.steps.none'],
      charts: [
        {
          kind: 'gauge',
          title: 'titles.fitness',
          center: { label: `fitness.grades.${grade}`, value: toNumber(score) },
          fraction: score / 100,
        },
      ],
      assumptions: [
        toPhrase('notes.fitnessTargets', {
          savingsRate: toPercent(FITNESS_TARGETS.savingsRate * 100),
          reserve: toQuantity('months', FITNESS_TARGETS.emergencyMonths),
          debtLoad: toPercent(FITNESS_TARGETS.debtLoad * 100),
          incomeMultiple: toNumber(FITNESS_TARGETS.lifeCoverYears),
          healthCover: toQuantity('rupeesInWords', FITNESS_TARGETS.healthCover),
        }),
      ],
    };
  },
});
