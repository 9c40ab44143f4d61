import { object, string, type ObjectSchema, type StringSchema } from 'yup';
import type { FormInput } from '../../components/form';
import { RECORD_LIMITS } from '../../database/recordLimits';
import type { Policy } from '../../database/records';
import { i18n } from '../../i18n';
import { formatFieldNumber } from '../../utils/money';
import {
  createAmountRule,
  createRequiredTextRule,
  createTextRule,
  getRequiredMessage,
} from '../../utils/validation';

export const POLICY_TYPES = [
  'life',
  'term',
  'health',
  'motor',
  'investment',
  'other',
] as const;
export const PAYMENT_MODES = [
  'yearly',
  'half',
  'quarterly',
  'monthly',
  'single',
] as const;
export const POLICY_STATUSES = [
  'active',
  'lapsed',
  'matured',
  'surrendered',
] as const;

export type PolicyValues = Omit<
  Policy,
  'id' | 'clientId' | 'createdAt' | 'updatedAt' | 'nomineeName'
> & { nomineeName: string };

const limits = RECORD_LIMITS.policy;

const laterDateRule: StringSchema<string | null> = string()
  .nullable()
  .defined()
  .test(
    'afterStart',
    () => i18n.t('clients:policy.beforeStart'),
    (date, { parent }) =>
      !date || !parent.startDate || date >= parent.startDate,
  );

/** A field that an import left empty in `storedPolicy` may stay empty. */
export function createPolicySchema(
  storedPolicy?: Policy,
): ObjectSchema<PolicyValues> {
  const createNameRule = (
    field: 'insurer' | 'planName',
  ): StringSchema<string> =>
    storedPolicy?.[field] === ''
      ? createTextRule(limits[field])
      : createRequiredTextRule(limits[field]);
  return object({
    policyType: string().oneOf(POLICY_TYPES).required(),
    insurer: createNameRule('insurer'),
    planName: createNameRule('planName'),
    policyNo: createTextRule(limits.policyNo),
    sumAssured: createAmountRule({
      min: storedPolicy?.sumAssured === 0 ? 0 : 1,
    }),
    premium: createAmountRule({ min: storedPolicy?.premium === 0 ? 0 : 1 }),
    mode: string().oneOf(PAYMENT_MODES).required(),
    startDate: string()
      .nullable()
      .defined()
      .test(
        'required',
        getRequiredMessage,
        date => date !== null || storedPolicy?.startDate === null,
      ),
    nextDue: laterDateRule,
    maturityDate: laterDateRule,
    nomineeName: createTextRule(limits.nomineeName),
    status: string().oneOf(POLICY_STATUSES).required(),
  });
}

export function toPolicyInput(policy?: Policy): FormInput<PolicyValues> {
  return {
    policyType: policy?.policyType ?? 'life',
    insurer: policy?.insurer ?? '',
    planName: policy?.planName ?? '',
    policyNo: policy?.policyNo ?? '',
    sumAssured: formatFieldNumber(policy?.sumAssured),
    premium: formatFieldNumber(policy?.premium),
    mode: policy?.mode ?? 'yearly',
    startDate: policy?.startDate ?? null,
    nextDue: policy?.nextDue ?? null,
    maturityDate: policy?.maturityDate ?? null,
    nomineeName: policy?.nomineeName ?? '',
    status: policy?.status ?? 'active',
  };
}
