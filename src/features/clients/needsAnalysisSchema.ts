import { differenceInYears } from 'date-fns';
import { object, type InferType } from 'yup';
import type { FormInput } from '../../components/form';
import type {
  Client,
  NeedsAnalysis,
  Policy,
  RecordDraft,
} from '../../database/records';
import { i18n } from '../../i18n';
import { sumLifeCover } from '../../utils/cover';
import { parseCalendarDate } from '../../utils/dates';
import { calculateHumanLifeValue, INPUT_LIMITS } from '../../utils/finance';
import { formatFieldNumber } from '../../utils/money';
import {
  createAmountRule,
  createDecimalRule,
  createIntegerRule,
} from '../../utils/validation';

const DEFAULT_RETIREMENT_AGE_YEARS = 60;
const DEFAULT_DISCOUNT_RATE_PERCENT = 6;

// Each comparison is negated so that a field that does not parse reports only its own error.
export const needsAnalysisSchema = object({
  income: createAmountRule(),
  expenses: createAmountRule(INPUT_LIMITS.optionalAmount).test(
    'belowIncome',
    () => i18n.t('clients:needs.expensesTooHigh'),
    (expenses, { parent }) => !(expenses >= parent.income),
  ),
  ageYears: createIntegerRule(INPUT_LIMITS.currentAgeYears),
  retirementAgeYears: createIntegerRule(INPUT_LIMITS.retirementAgeYears).test(
    'aboveAge',
    () => i18n.t('clients:needs.retirementTooEarly'),
    (retirementAgeYears, { parent }) =>
      !(retirementAgeYears <= parent.ageYears),
  ),
  discountRatePct: createDecimalRule(INPUT_LIMITS.ratePercent),
  liabilities: createAmountRule(INPUT_LIMITS.optionalAmount),
  existingCover: createAmountRule(INPUT_LIMITS.optionalAmount),
});

type NeedsAnalysisValues = InferType<typeof needsAnalysisSchema>;

export function getAgeYears(client: Client): number | null {
  return client.dob
    ? differenceInYears(new Date(), parseCalendarDate(client.dob))
    : null;
}

/** Starts from the client's age, active life cover and `previousAnalysis`. */
export function toNeedsAnalysisInput(
  client: Client,
  policies: readonly Policy[],
  previousAnalysis?: NeedsAnalysis,
): FormInput<NeedsAnalysisValues> {
  return {
    income: formatFieldNumber(previousAnalysis?.income),
    expenses: formatFieldNumber(previousAnalysis?.expenses),
    ageYears: formatFieldNumber(
      getAgeYears(client) ?? previousAnalysis?.ageYears,
    ),
    retirementAgeYears: formatFieldNumber(
      previousAnalysis?.retirementAgeYears ?? DEFAULT_RETIREMENT_AGE_YEARS,
    ),
    discountRatePct: formatFieldNumber(
      previousAnalysis?.discountRatePct ?? DEFAULT_DISCOUNT_RATE_PERCENT,
    ),
    liabilities: formatFieldNumber(previousAnalysis?.liabilities),
    existingCover: formatFieldNumber(sumLifeCover(policies)),
  };
}

export function toNeedsAnalysisDraft(
  clientId: string,
  values: NeedsAnalysisValues,
): RecordDraft<'needsAnalysis'> {
  const workingYearCount = values.retirementAgeYears - values.ageYears;
  const { humanLifeValue, coverGap } = calculateHumanLifeValue({
    annualIncome: values.income,
    annualExpenses: values.expenses,
    discountRatePercent: values.discountRatePct,
    yearCount: workingYearCount,
    liabilities: values.liabilities,
    existingCover: values.existingCover,
  });
  return {
    ...values,
    clientId,
    workingYearCount,
    hlv: Math.round(humanLifeValue),
    gap: Math.round(coverGap),
  };
}
