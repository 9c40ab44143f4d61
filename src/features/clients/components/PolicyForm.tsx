import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  IconButton,
  Notice,
  ScrollRow,
} from '../../../components/common';
import {
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormScreen,
  FormTextField,
  useSchemaForm,
  type SchemaForm,
} from '../../../components/form';
import type { Policy } from '../../../database/records';
import { useRecords, useSaveRecord } from '../../../hooks/api/useRecords';
import { listByFrequency } from '../../../utils/collections';
import {
  createPolicySchema,
  PAYMENT_MODES,
  POLICY_STATUSES,
  POLICY_TYPES,
  toPolicyInput,
  type PolicyValues,
} from '../policySchema';
import { NextDueField } from './NextDueField';
import { POLICY_APPEARANCES } from './policyAppearance';

const MAX_INSURER_SUGGESTION_COUNT = 5;

/** Offers the insurers that the agent uses most. */
function InsurerField({
  form,
}: {
  form: SchemaForm<PolicyValues>;
}): ReactElement {
  const { t } = useTranslation('clients');
  const policies = useRecords('policy').data;
  const insurer = useWatch({ control: form.control, name: 'insurer' });
  const suggestions = useMemo(
    () =>
      listByFrequency(
        (policies ?? []).map(policy => policy.insurer).filter(Boolean),
      ).slice(0, MAX_INSURER_SUGGESTION_COUNT),
    [policies],
  );
  return (
    <View>
      <FormTextField
        control={form.control}
        name="insurer"
        label={t('policy.insurer')}
        autoCapitalize="words"
      />
      <ScrollRow>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === insurer}
            onPress={() =>
              form.setValue('insurer', suggestion, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ScrollRow>
    </View>
  );
}

interface PolicyFormProps {
  clientId: string;
  policy?: Policy;
  onDelete?: () => void;
}

export function PolicyForm({
  clientId,
  policy,
  onDelete,
}: PolicyFormProps): ReactElement {
  const { t } = useTranslation('clients');
  const savePolicy = useSaveRecord('policy');
  const form = useSchemaForm(createPolicySchema(policy), toPolicyInput(policy));
  const { control } = form;
  return (
    <FormScreen
      title={t(policy ? 'policy.editTitle' : 'policy.add')}
      form={form}
      onSave={values =>
        savePolicy.mutateAsync({
          ...values,
          id: policy?.id,
          clientId,
          nomineeName: values.nomineeName || null,
        })
      }
      headerActions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={t('policy.delete')}
            onPress={onDelete}
          />
        )
      }
    >
      <FormChoiceField
        control={control}
        name="policyType"
        label={t('policy.type')}
        options={POLICY_TYPES.map(value => ({
          value,
          label: t(`policy.types.${value}`),
          icon: POLICY_APPEARANCES[value].icon,
        }))}
      />
      <InsurerField form={form} />
      <FormTextField
        control={control}
        name="planName"
        label={t('policy.planName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="policyNo"
        label={t('policy.policyNo')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormAmountField
        control={control}
        name="sumAssured"
        label={t('policy.sumAssured')}
      />
      <FormAmountField
        control={control}
        name="premium"
        label={t('policy.premium')}
        hint={t('policy.premiumHint')}
      />
      <FormChoiceField
        control={control}
        name="mode"
        label={t('policy.mode')}
        options={PAYMENT_MODES.map(value => ({
          value,
          label: t(`policy.modes.${value}`),
        }))}
      />
      <FormDateField
        control={control}
        name="startDate"
        label={t('policy.startDate')}
      />
      <NextDueField form={form} />
      <FormDateField
        control={control}
        name="maturityDate"
        label={t('policy.maturityDate')}
        isOptional
      />
      <FormTextField
        control={control}
        name="nomineeName"
        label={t('policy.nominee')}
        isOptional
        autoCapitalize="words"
      />
      <FormChoiceField
        control={control}
        name="status"
        label={t('policy.status')}
        options={POLICY_STATUSES.map(value => ({
          value,
          label: t(`policy.statuses.${value}`),
        }))}
      />
      <Notice message={t('policy.referenceOnly')} />
    </FormScreen>
  );
}
