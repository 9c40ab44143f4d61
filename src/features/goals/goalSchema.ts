import { object, string, type InferType } from 'yup';
import type { FormInput } from '../../components/form';
import { RECORD_LIMITS } from '../../database/recordLimits';
import type { Goal } from '../../database/records';
import { INPUT_LIMITS } from '../../utils/finance';
import { formatFieldNumber } from '../../utils/money';
import {
  createAmountRule,
  createDecimalRule,
  createIntegerRule,
  createTextRule,
} from '../../utils/validation';

export const GOAL_TYPES = [
  'education',
  'marriage',
  'retirement',
  'short',
] as const;

/** The assumptions that a new goal of each type starts with. */
export const GOAL_ASSUMPTIONS: Record<
  Goal['type'],
  Pick<Goal, 'years' | 'inflationPct' | 'returnPct'>
> = {
  education: { years: 12, inflationPct: 8, returnPct: 12 },
  marriage: { years: 15, inflationPct: 6, returnPct: 12 },
  retirement: { years: 25, inflationPct: 6, returnPct: 12 },
  short: { years: 3, inflationPct: 6, returnPct: 7 },
};

export const goalSchema = object({
  type: string().oneOf(GOAL_TYPES).required(),
  title: createTextRule(RECORD_LIMITS.goal.title),
  clientId: string().nullable().defined(),
  targetToday: createAmountRule(),
  savedNow: createAmountRule(INPUT_LIMITS.optionalAmount),
  years: createIntegerRule(INPUT_LIMITS.tenureYears),
  inflationPct: createDecimalRule(INPUT_LIMITS.ratePercent),
  returnPct: createDecimalRule(INPUT_LIMITS.ratePercent),
});

export type GoalValues = InferType<typeof goalSchema>;

export function toGoalInput(goal: Partial<Goal>): FormInput<GoalValues> {
  const type = goal.type ?? 'education';
  const { years, inflationPct, returnPct } = {
    ...GOAL_ASSUMPTIONS[type],
    ...goal,
  };
  return {
    type,
    title: goal.title ?? '',
    clientId: goal.clientId ?? null,
    targetToday: formatFieldNumber(goal.targetToday),
    savedNow: formatFieldNumber(goal.savedNow),
    years: String(years),
    inflationPct: String(inflationPct),
    returnPct: String(returnPct),
  };
}
