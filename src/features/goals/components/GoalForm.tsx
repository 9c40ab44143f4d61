import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../../components/common';
import {
  FormAmountField,
  FormChoiceField,
  FormScreen,
  FormTextField,
  useSchemaForm,
  type SchemaForm,
} from '../../../components/form';
import type { Goal } from '../../../database/records';
import { useRecord, useSaveRecord } from '../../../hooks/api/useRecords';
import { FUND_ILLUSTRATION_LIMIT_PERCENT } from '../../../utils/finance';
import { ClientField } from '../../clients';
import {
  GOAL_ASSUMPTIONS,
  GOAL_TYPES,
  goalSchema,
  toGoalInput,
  type GoalValues,
} from '../goalSchema';
import { GOAL_APPEARANCES } from './goalAppearance';
import { GoalHero } from './GoalHero';

/** When the type changes, replaces each assumption that still has the previous type's default. */
function useTypeAssumptions({
  control,
  getValues,
  setValue,
}: SchemaForm<GoalValues>): void {
  const type = useWatch({ control, name: 'type' });
  const previousTypeRef = useRef(type);
  useEffect(() => {
    for (const field of ['years', 'inflationPct', 'returnPct'] as const) {
      if (
        getValues(field) ===
        String(GOAL_ASSUMPTIONS[previousTypeRef.current][field])
      ) {
        setValue(field, String(GOAL_ASSUMPTIONS[type][field]));
      }
    }
    previousTypeRef.current = type;
  }, [getValues, setValue, type]);
}

interface GoalFormProps {
  /** A stored goal, or the presets of a new one. */
  goal: Partial<Goal>;
}

export function GoalForm({ goal }: GoalFormProps): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const saveGoal = useSaveRecord('goal');
  const form = useSchemaForm(goalSchema, toGoalInput(goal));
  const { control } = form;
  useTypeAssumptions(form);
  const input = useWatch({ control });
  const client = useRecord('client', input.clientId).data;
  const plannedGoal = goalSchema.isValidSync(input)
    ? goalSchema.cast(input)
    : null;
  const isReturnHigh =
    Number(input.returnPct) > FUND_ILLUSTRATION_LIMIT_PERCENT;

  return (
    <FormScreen
      title={t(goal.id ? 'editTitle' : 'add')}
      form={form}
      onSave={values =>
        saveGoal.mutateAsync({
          ...values,
          id: goal.id,
          // The server would delete a goal whose client was deleted while the form was open.
          clientId: client === null ? null : values.clientId,
          title: values.title || null,
        })
      }
      onSaved={
        goal.id
          ? undefined
          : ({ id }) =>
              navigation.dispatch(
                StackActions.replace('GoalDetail', { goalId: id }),
              )
      }
    >
      <FormChoiceField
        control={control}
        name="type"
        label={t('filter')}
        options={GOAL_TYPES.map(value => ({
          value,
          label: t(`types.${value}`),
          icon: GOAL_APPEARANCES[value].icon,
        }))}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('name')}
        isOptional
        placeholder={t('namePlaceholder')}
      />
      <Controller
        control={control}
        name="clientId"
        render={({ field }) => (
          <ClientField clientId={field.value} onChange={field.onChange} />
        )}
      />
      <FormAmountField
        control={control}
        name="targetToday"
        label={t('targetToday')}
      />
      <FormAmountField
        control={control}
        name="savedNow"
        label={t('savedNow')}
        isOptional
      />
      <FormTextField
        control={control}
        name="years"
        label={t('years')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="inflationPct"
        label={t('inflation')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="returnPct"
        label={t('return')}
        inputMode="decimal"
        hint={
          isReturnHigh
            ? t('highReturn', { limitPercent: FUND_ILLUSTRATION_LIMIT_PERCENT })
            : undefined
        }
      />
      {plannedGoal && <GoalHero goal={plannedGoal} />}
      <Disclaimer />
    </FormScreen>
  );
}
