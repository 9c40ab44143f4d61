import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common';
import { FormDateField, type SchemaForm } from '../../../components/form';
import { useLanguage } from '../../../hooks/useLanguage';
import { addCalendarDays, formatDate, getToday } from '../../../utils/dates';
import { getDueDateBeforeMaturity } from '../../../utils/dueDates';
import type { PolicyValues } from '../policySchema';

/** Follows the start date and the mode until the agent picks a date of her own. */
export function NextDueField({
  form,
}: {
  form: SchemaForm<PolicyValues>;
}): ReactElement | null {
  const { t } = useTranslation('clients');
  const language = useLanguage();
  const { control, getValues, setValue } = form;
  const [startDate, mode, maturityDate, nextDue] = useWatch({
    control,
    name: ['startDate', 'mode', 'maturityDate', 'nextDue'],
  });
  const suggestedDate = startDate
    ? getDueDateBeforeMaturity(
        { startDate, mode, maturityDate },
        addCalendarDays(getToday(), -1),
      )
    : null;
  const previousSuggestionRef = useRef(suggestedDate);

  useEffect(() => {
    if (getValues('nextDue') === previousSuggestionRef.current) {
      setValue('nextDue', suggestedDate, { shouldDirty: true });
    }
    previousSuggestionRef.current = suggestedDate;
  }, [getValues, setValue, suggestedDate]);

  if (mode === 'single' && !nextDue) {
    return null;
  }
  return (
    <View>
      <FormDateField
        control={control}
        name="nextDue"
        label={t('policy.nextDue')}
        isOptional
        hint={nextDue === suggestedDate ? t('policy.suggestedHint') : undefined}
      />
      {suggestedDate !== null && nextDue !== suggestedDate && (
        <Button
          variant="text"
          size="small"
          label={t('policy.useSuggestion', {
            date: formatDate(suggestedDate, language),
          })}
          onPress={() =>
            setValue('nextDue', suggestedDate, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
          style={styles.suggestion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { alignSelf: 'flex-start' },
});
