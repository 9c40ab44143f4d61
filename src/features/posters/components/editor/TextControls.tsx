import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
  TextField,
  type TextFieldProps,
} from '../../../../components/common';
import { RECORD_LIMITS } from '../../../../database/recordLimits';
import type { Language } from '../../../../i18n/languages';
import { spacing, useTheme } from '../../../../theme';
import { countGraphemes } from '../../../../utils/text';
import { ClientPickerSheet } from '../../../clients';
import type { PosterText } from '../../posterSettings';

export function isTextTooLong(
  text: PosterText,
  field: keyof PosterText,
): boolean {
  return (
    countGraphemes(text[field]?.trim() ?? '') > RECORD_LIMITS.creation[field]
  );
}

interface TextControlsProps {
  text: PosterText;
  /** The poster's language, in which a picked client is addressed. */
  language: Language;
  hasMessageField: boolean;
  onChange: (change: Partial<PosterText>) => void;
}

export function TextControls({
  text,
  language,
  hasMessageField,
  onChange,
}: TextControlsProps): ReactElement {
  const { t } = useTranslation(['posters', 'common']);
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isMessageOpen, setIsMessageOpen] = useState(Boolean(text.message));

  function getFieldProps(field: keyof PosterText): TextFieldProps {
    const maxLength = RECORD_LIMITS.creation[field];
    return {
      label: t(`editor.${field}`),
      placeholder: t(`editor.${field}Placeholder`),
      value: text[field] ?? '',
      onChangeText: value => onChange({ [field]: value }),
      maxLength,
      error: isTextTooLong(text, field)
        ? t('common:validation.maxLength', { maxLength })
        : undefined,
    };
  }

  return (
    <View style={isMessageOpen && styles.fields}>
      <TextField
        {...getFieldProps('heading')}
        returnKeyType="done"
        trailing={
          <IconButton
            icon="person-add-outline"
            label={t('editor.pickClient')}
            color={colors.primary}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <ClientPickerSheet
          onSelect={client =>
            onChange({
              heading: t('editor.dear', {
                lng: language,
                name: client.salutation || client.name,
              }),
            })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {hasMessageField &&
        (isMessageOpen ? (
          <TextField
            {...getFieldProps('message')}
            multiline
            autoFocus={!text.message}
          />
        ) : (
          <Button
            variant="text"
            icon="add-circle-outline"
            label={t('editor.addMessage')}
            onPress={() => setIsMessageOpen(true)}
            style={styles.addButton}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  addButton: { alignSelf: 'flex-start', marginBottom: -spacing.md },
});
