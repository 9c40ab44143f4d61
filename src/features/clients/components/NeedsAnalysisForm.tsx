import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Disclaimer,
  Notice,
  ProgressBar,
  Screen,
  showSaveError,
} from '../../../components/common';
import {
  FormAmountField,
  FormTextField,
  useLeaveGuard,
  useSchemaForm,
} from '../../../components/form';
import {
  createId,
  type Client,
  type NeedsAnalysis,
  type Policy,
} from '../../../database/records';
import { useSaveRecord } from '../../../hooks/api/useRecords';
import { spacing } from '../../../theme';
import { sumLifeCover } from '../../../utils/cover';
import {
  needsAnalysisSchema,
  toNeedsAnalysisDraft,
  toNeedsAnalysisInput,
} from '../needsAnalysisSchema';

const STEPS = [
  { name: 'income', fields: ['income', 'expenses'] },
  {
    name: 'years',
    fields: ['ageYears', 'retirementAgeYears', 'discountRatePct'],
  },
  { name: 'cover', fields: ['liabilities', 'existingCover'] },
] as const;

interface NeedsAnalysisFormProps {
  client: Client;
  policies: readonly Policy[];
  previousAnalysis?: NeedsAnalysis;
}

export function NeedsAnalysisForm({
  client,
  policies,
  previousAnalysis,
}: NeedsAnalysisFormProps): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useNavigation();
  const saveAnalysis = useSaveRecord('needsAnalysis');
  const form = useSchemaForm(
    needsAnalysisSchema,
    toNeedsAnalysisInput(client, policies, previousAnalysis),
  );
  const { control } = form;
  const disableLeaveGuard = useLeaveGuard(form.formState.isDirty);
  // A repeated press saves the same analysis again, rather than a second one.
  const [analysisId] = useState(createId);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const stepLabel = t('needs.step', {
    stepNumber: stepIndex + 1,
    stepCount: STEPS.length,
  });

  const submitForm = form.handleSubmit(values =>
    saveAnalysis.mutate(
      { ...toNeedsAnalysisDraft(client.id, values), id: analysisId },
      {
        onError: showSaveError,
        onSuccess: () => {
          disableLeaveGuard();
          navigation.dispatch(
            StackActions.replace('NeedsAnalysis', { analysisId }),
          );
        },
      },
    ),
  );

  async function showNextStep(): Promise<void> {
    // A touched field is validated on every change, which clears its error as soon as it is corrected.
    step.fields.forEach(field =>
      form.setValue(field, form.getValues(field), { shouldTouch: true }),
    );
    if (await form.trigger(step.fields, { shouldFocus: true })) {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    <Screen
      kind="modal"
      title={t('needs.title')}
      footer={
        <ButtonRow>
          {stepIndex > 0 && (
            <Button
              variant="outline"
              label={t('common:actions.back')}
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          )}
          <Button
            label={
              isLastStep ? t('needs.showResult') : t('common:actions.continue')
            }
            onPress={isLastStep ? submitForm : showNextStep}
            isLoading={saveAnalysis.isPending}
          />
        </ButtonRow>
      }
    >
      <View style={styles.introduction}>
        <ProgressBar
          fraction={(stepIndex + 1) / STEPS.length}
          label={stepLabel}
        />
        <AppText variant="label" tone="primary">
          {stepLabel}
        </AppText>
        <AppText variant="title" role="heading">
          {t(`needs.steps.${step.name}.title`, { name: client.name })}
        </AppText>
        <AppText tone="textSecondary">
          {t(`needs.steps.${step.name}.message`)}
        </AppText>
      </View>
      {step.name === 'income' && (
        <>
          <FormAmountField
            control={control}
            name="income"
            label={t('needs.income')}
          />
          <FormAmountField
            control={control}
            name="expenses"
            label={t('needs.expenses')}
            hint={t('needs.expensesHint')}
          />
        </>
      )}
      {step.name === 'years' && (
        <>
          <FormTextField
            control={control}
            name="ageYears"
            label={t('needs.age')}
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="retirementAgeYears"
            label={t('needs.retirementAge')}
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="discountRatePct"
            label={t('needs.discountRate')}
            hint={t('needs.discountRateHint')}
            inputMode="decimal"
          />
        </>
      )}
      {step.name === 'cover' && (
        <>
          <FormAmountField
            control={control}
            name="liabilities"
            label={t('needs.liabilities')}
            isOptional
          />
          <FormAmountField
            control={control}
            name="existingCover"
            label={t('needs.existingCover')}
            isOptional
          />
          {sumLifeCover(policies) > 0 && (
            <Notice message={t('needs.prefilledCover')} />
          )}
        </>
      )}
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm },
});
