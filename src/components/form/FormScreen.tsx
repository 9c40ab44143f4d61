import { useNavigation } from '@react-navigation/native';
import {
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccountRequiredError } from '../../services/account';
import { spacing } from '../../theme';
import { Button, ButtonRow, Screen, showSaveError, showToast } from '../common';
import { ScrollToFieldContext, useFieldScrolling } from './fieldScrolling';
import { useLeaveGuard } from './useLeaveGuard';

interface FormScreenProps<
  Values extends FieldValues,
  Output,
  Result,
> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Stores the validated values. If it rejects, the form stays open with its input. */
  onSave: (values: Output) => Promise<Result>;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: (result: Result) => void;
  saveLabel?: string;
  headerActions?: ReactNode;
}

/** A form modal with Cancel and Save that asks before discarding unsaved input. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  title,
  form,
  onSave,
  onSaved,
  saveLabel,
  headerActions,
  children,
}: FormScreenProps<Values, Output, Result>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const disableLeaveGuard = useLeaveGuard(isDirty);
  const { scrollRef, contentRef, scrollToField } = useFieldScrolling();
  // A second press can arrive before the render that disables Save.
  const isSaveStartedRef = useRef(false);

  const submitForm = form.handleSubmit(
    async values => {
      if (isSaveStartedRef.current) {
        return;
      }
      isSaveStartedRef.current = true;
      let result: Result;
      try {
        result = await onSave(values);
      } catch (error) {
        isSaveStartedRef.current = false;
        if (error instanceof AccountRequiredError) {
          // The session expired while the form was open.
          navigation.navigate('SignIn');
        } else {
          showSaveError();
        }
        return;
      }
      disableLeaveGuard();
      if (onSaved) {
        onSaved(result);
      } else {
        navigation.goBack();
      }
    },
    () => showToast(t('validation.formInvalid'), { tone: 'error' }),
  );

  return (
    <Screen
      kind="modal"
      title={title}
      headerActions={headerActions}
      scrollRef={scrollRef}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('actions.cancel')}
            onPress={navigation.goBack}
          />
          <Button
            label={saveLabel ?? t('actions.save')}
            onPress={submitForm}
            isLoading={isSubmitting}
          />
        </ButtonRow>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.fields}>
        <ScrollToFieldContext value={scrollToField}>
          {children}
        </ScrollToFieldContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
