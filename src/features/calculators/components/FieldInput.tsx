import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../../components/common';
import { spacing } from '../../../theme';
import { parseCalendarDate } from '../../../utils/dates';
import type { CalculatorForm } from '../hooks/useCalculatorForm';
import { useTextFormatter } from '../hooks/useTextFormatter';
import type { Field } from '../model/fields';
import { ChoiceInput } from './ChoiceInput';
import { FundInput } from './FundInput';
import { NumberInput } from './NumberInput';

interface FieldInputProps extends Pick<
  CalculatorForm,
  'control' | 'selectOption'
> {
  name: string;
  field: Field;
  error?: string;
  fundName?: string;
}

/** Memoised, so that a keystroke renders only the field that it changes. */
export const FieldInput = memo(function FieldInputView({
  control,
  selectOption,
  name,
  field,
  error,
  fundName,
}: FieldInputProps): ReactElement {
  const formatText = useTextFormatter();
  const { value, onChange } = useController({ control, name }).field;

  if (field.kind === 'number') {
    return (
      <NumberInput
        field={field}
        text={value}
        error={error}
        onChangeText={onChange}
      />
    );
  }
  return (
    <View style={styles.field}>
      {field.kind === 'choice' && (
        <ChoiceInput
          field={field}
          error={error}
          value={value}
          onChange={option => selectOption(name, option)}
        />
      )}
      {field.kind === 'date' && (
        <DateField
          label={formatText(field.label)}
          error={error}
          value={value}
          onChange={onChange}
          maximumDate={
            field.maxDate ? parseCalendarDate(field.maxDate) : undefined
          }
        />
      )}
      {field.kind === 'fund' && (
        <FundInput
          label={formatText(field.label)}
          error={error}
          code={value}
          name={fundName}
          onChange={onChange}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // A number field needs no margin, because its slider's touch area separates it from the next field.
  field: { marginTop: spacing.xs, marginBottom: spacing.md },
});
