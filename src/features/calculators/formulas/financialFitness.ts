import { MONTHS_PER_YEAR } from '../../../utils/finance';

/** Common rules of thumb, each of which earns the full points of its measure. */
export const FITNESS_TARGETS = {
  savingsRate: 0.2,
  emergencyMonths: 6,
  debtLoad: 0.3,
  /** The debt load that earns no points. */
  criticalDebtLoad: 0.6,
  lifeCoverYears: 10,
  healthCover: 500_000,
} as const;

export const FITNESS_MEASURES = [
  'savings',
  'emergencyFund',
  'debt',
  'lifeCover',
  'healthCover',
] as const;

type FitnessMeasure = (typeof FITNESS_MEASURES)[number];
type FitnessGrade = 'weak' | 'fair' | 'good' | 'excellent';

interface FitnessInput {
  monthlyIncome: number;
  /** Without EMIs. */
  monthlyExpenses: number;
  monthlyEmi: number;
  emergencyFund: number;
  lifeCover: number;
  healthCover: number;
}

interface MeasureScore {
  points: number;
  maxPoints: number;
  /** The rupees by which the measure misses its target; 0 when it is met. */
  gap: number;
}

interface FitnessResult {
  /** From 0 to 100. */
  score: number;
  grade: FitnessGrade;
  savingsRate: number;
  emergencyMonths: number;
  debtLoad: number;
  measures: Record<FitnessMeasure, MeasureScore>;
}

function scoreMeasure(
  maxPoints: number,
  fraction: number,
  gap: number,
): MeasureScore {
  const roundedGap = Math.max(0, Math.round(gap));
  return {
    maxPoints,
    points:
      roundedGap === 0
        ? maxPoints
        : Math.floor(maxPoints * Math.max(0, fraction)),
    gap: roundedGap,
  };
}

function scoreAmount(
  maxPoints: number,
  amount: number,
  targetAmount: number,
): MeasureScore {
  return scoreMeasure(maxPoints, amount / targetAmount, targetAmount - amount);
}

function getGrade(score: number): FitnessGrade {
  if (score >= 85) {
    return 'excellent';
  }
  if (score >= 65) {
    return 'good';
  }
  return score >= 40 ? 'fair' : 'weak';
}

export function calculateFinancialFitness(input: FitnessInput): FitnessResult {
  const { monthlyIncome, monthlyEmi, emergencyFund } = input;
  const targets = FITNESS_TARGETS;
  const monthlyOutgo = input.monthlyExpenses + monthlyEmi;
  const monthlySavings = monthlyIncome - monthlyOutgo;
  const debtLoad = monthlyEmi / monthlyIncome;

  const measures: FitnessResult['measures'] = {
    savings: scoreAmount(
      25,
      monthlySavings,
      monthlyIncome * targets.savingsRate,
    ),
    emergencyFund: scoreAmount(
      25,
      emergencyFund,
      monthlyOutgo * targets.emergencyMonths,
    ),
    debt: scoreMeasure(
      20,
      (targets.criticalDebtLoad - debtLoad) /
        (targets.criticalDebtLoad - targets.debtLoad),
      monthlyEmi - monthlyIncome * targets.debtLoad,
    ),
    lifeCover: scoreAmount(
      20,
      input.lifeCover,
      monthlyIncome * MONTHS_PER_YEAR * targets.lifeCoverYears,
    ),
    healthCover: scoreAmount(10, input.healthCover, targets.healthCover),
  };
  const score = FITNESS_MEASURES.reduce(
    (sum, measure) => sum + measures[measure].points,
    0,
  );
  return {
    score,
    grade: getGrade(score),
    savingsRate: monthlySavings / monthlyIncome,
    emergencyMonths: emergencyFund / monthlyOutgo,
    debtLoad,
    measures,
  };
}
