import { memo, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ChoiceChips,
  DateField,
  Field as LabelledControl,
} from '../../../components/common';
import { spacing } from '../../../theme';
import { groupItems } from '../../../utils/collections';
import { parseCalendarDate } from '../../../utils/dates';
import type { CalculatorForm } from '../hooks/useCalculatorForm';
import { useTextFormatter } from '../hooks/useTextFormatter';
import type { TextKey } from '../model/displayText';
import type { Field } from '../model/fields';
import { formatInputNumber, type InputTexts } from '../model/inputTexts';
import { FundInput } from './FundInput';
import { NumberInput } from './NumberInput';

interface FieldInputProps {
  control: Control<InputTexts>;
  name: string;
  field: Field;
  error?: string;
  fundName?: string;
}

/** Memoised, so that a keystroke renders only the field that it changes. */
const FieldInput = memo(function FieldInputView({
  control,
  name,
  field,
  error,
  fundName,
}: FieldInputProps): ReactElement {
  const formatText = useTextFormatter();
  const { value: text, onChange } = useController({
    control,
    name,
  }).field;
  const label = formatText(field.label);

  switch (field.kind) {
    case 'number':
      return (
        <NumberInput
          field={field}
          text={text}
          error={error}
          onChangeText={onChange}
        />
      );
    case 'choice':
      return (
        <LabelledControl label={label} error={error}>
          <ChoiceChips
            label={label}
            options={field.options.map(option => ({
              ...option,
              label: formatText(option.label),
            }))}
            value={text}
            onChange={onChange}
          />
        </LabelledControl>
      );
    case 'date':
      return (
        <DateField
          label={label}
          error={error}
          value={text}
          onChange={onChange}
          maximumDate={
            field.maxDate ? parseCalendarDate(field.maxDate) : undefined
          }
        />
      );
    case 'fund':
      return (
        <FundInput
          label={label}
          error={error}
          code={text}
          name={fundName}
          onChange={onChange}
        />
      );
  }
});

interface FieldGroupProps {
  form: CalculatorForm;
  fields: [string, Field][];
}

function FieldGroup({ form, fields }: FieldGroupProps): ReactElement {
  return (
    <>
      {fields.map(([name, field]) => (
        // A slider's touch area already separates it from the next field.
        <View key={name} style={field.kind !== 'number' && styles.spacedField}>
          <FieldInput
            control={form.control}
            name={name}
            field={field}
            error={form.errors[name]}
            fundName={form.fundQueries[form.texts[name] ?? '']?.data?.fund.name}
          />
        </View>
      ))}
    </>
  );
}

function OptionalFieldGroup({
  titleKey,
  form,
  fields,
}: FieldGroupProps & { titleKey: TextKey }): ReactElement {
  const { t } = useTranslation('calculators');
  const title = useTextFormatter()(titleKey);
  const [isOpen, setIsOpen] = useState(() =>
    fields.some(
      ([name, field]) =>
        field.kind === 'number' &&
        form.texts[name] !== formatInputNumber(field.defaultValue),
    ),
  );
  if (!isOpen) {
    return (
      <Button
        variant="text"
        icon="add-circle-outline"
        label={title}
        accessibilityLabel={t('screen.addGroup', { title })}
        onPress={() => setIsOpen(true)}
        style={styles.addButton}
      />
    );
  }
  return (
    <>
      {fields.length > 1 && (
        <AppText variant="subtitle" role="heading" style={styles.groupTitle}>
          {title}
        </AppText>
      )}
      <FieldGroup form={form} fields={fields} />
    </>
  );
}

export function FieldList({ form }: { form: CalculatorForm }): ReactElement {
  const groups = groupItems(
    form.visibleFields,
    ([, field]) => field.optionalGroup,
  );
  return (
    <View style={styles.list}>
      {[...groups].map(([titleKey, fields]) =>
        titleKey ? (
          <OptionalFieldGroup
            key={titleKey}
            titleKey={titleKey}
            form={form}
            fields={fields}
          />
        ) : (
          <FieldGroup key="required" form={form} fields={fields} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -spacing.sm },
  spacedField: { marginTop: spacing.xs, marginBottom: spacing.md },
  addButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -spacing.xxs,
  },
  groupTitle: { marginVertical: spacing.sm },
});
