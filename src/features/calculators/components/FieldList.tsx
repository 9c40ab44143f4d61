import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../components/common';
import { spacing } from '../../../theme';
import { groupItems } from '../../../utils/collections';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import type { TextKey } from '../model/displayText';
import type { Field } from '../model/fields';
import { formatInputNumber } from '../model/inputTexts';
import { FieldInput } from './FieldInput';

interface FieldGroupProps {
  fields: [string, Field][];
}

function FieldGroup({ fields }: FieldGroupProps): ReactElement[] {
  const { control, selectOption, errors, texts, fundQueries } =
    useCalculatorForm();
  return fields.map(([name, field]) => (
    <FieldInput
      key={name}
      control={control}
      selectOption={selectOption}
      name={name}
      field={field}
      error={errors[name]}
      fundName={
        field.kind === 'fund'
          ? fundQueries[texts[name] ?? '']?.data?.fund.name
          : undefined
      }
    />
  ));
}

const AddGroupButton = memo(function AddGroupButtonView({
  title,
  setIsOpen,
}: {
  title: string;
  setIsOpen: (isOpen: boolean) => void;
}): ReactElement {
  const { t } = useTranslation('calculators');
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
});

function OptionalFieldGroup({
  titleKey,
  fields,
}: FieldGroupProps & { titleKey: TextKey }): ReactElement {
  const { t } = useTranslation('calculators');
  const { texts } = useCalculatorForm();
  const [isOpen, setIsOpen] = useState(() =>
    fields.some(
      ([name, field]) =>
        field.kind === 'number' &&
        texts[name] !== formatInputNumber(field.defaultValue),
    ),
  );
  if (!isOpen) {
    return <AddGroupButton title={t(titleKey)} setIsOpen={setIsOpen} />;
  }
  return (
    <>
      {fields.length > 1 && (
        <AppText variant="subtitle" role="heading" style={styles.groupTitle}>
          {t(titleKey)}
        </AppText>
      )}
      <FieldGroup fields={fields} />
    </>
  );
}

export function FieldList(): ReactElement {
  const groups = groupItems(
    useCalculatorForm().visibleFields,
    ([, field]) => field.optionalGroup,
  );
  return (
    <View style={styles.list}>
      {[...groups].map(([titleKey, fields]) =>
        titleKey ? (
          <OptionalFieldGroup
            key={titleKey}
            titleKey={titleKey}
            fields={fields}
          />
        ) : (
          <FieldGroup key="required" fields={fields} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -spacing.sm },
  addButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -spacing.xxs,
  },
  groupTitle: { marginVertical: spacing.sm },
});
