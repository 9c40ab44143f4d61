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
import { ClientPickerSheet } from '../../../clients';
import { usePosterText } from '../../hooks/usePosterText';
import { isTextTooLong, type PosterText } from '../../posterSettings';

interface TextControlsProps {
  /** The language in which a picked client is addressed. It defaults to the client's own. */
  language?: Language;
  /** False for a profile image or a cover, whose heading is the agent's own tagline. */
  hasRecipient: boolean;
  hasMessageField: boolean;
}

export function TextControls({
  language,
  hasRecipient,
  hasMessageField,
}: TextControlsProps): ReactElement {
  const { t } = useTranslation(['posters', 'common']);
  const { colors } = useTheme();
  const { text, changeText } = usePosterText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isMessageOpen, setIsMessageOpen] = useState(Boolean(text.message));

  function getFieldProps(field: keyof PosterText): TextFieldProps {
    const maxLength = RECORD_LIMITS.creation[field];
    return {
      label: t(`editor.${field}`),
      value: text[field] ?? '',
      onChangeText: value => changeText({ [field]: value }),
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
        placeholder={t(
          hasRecipient
            ? 'editor.headingPlaceholder'
            : 'editor.taglinePlaceholder',
        )}
        returnKeyType="done"
        trailing={
          hasRecipient && (
            <IconButton
              icon="person-add-outline"
              label={t('editor.pickClient')}
              color={colors.primary}
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      />
      {isPickerOpen && (
        <ClientPickerSheet
          onSelect={client =>
            changeText({
              heading: t('editor.dear', {
                lng: language ?? client.language ?? undefined,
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
            placeholder={t('editor.messagePlaceholder')}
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
