import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Template } from '../../../api/endpoints/templates';
import {
  Button,
  FilterChips,
  IconButton,
  ListRow,
  RowGroup,
  TextField,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
} from '../../../i18n/languages';
import { CachedImage } from '../../../services/mediaCache';
import { radii } from '../../../theme';
import { useAccountGate } from '../../auth';
import { pickTemplate } from '../../posters';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { MessagePickerSheet } from './MessagePickerSheet';

export interface CampaignContent {
  template: Template | null;
  messages: Record<Language, string>;
}

export const EMPTY_CONTENT: CampaignContent = {
  template: null,
  messages: { en: '', hi: '', gu: '' },
};

export function hasMessage({ messages }: CampaignContent): boolean {
  return Object.values(messages).some(message => message.trim() !== '');
}

interface CampaignContentFieldsProps {
  content: CampaignContent;
  onChange: (change: Partial<CampaignContent>) => void;
}

export function CampaignContentFields({
  content,
  onChange,
}: CampaignContentFieldsProps): ReactElement {
  const { template, messages } = content;
  const { t } = useTranslation('outreach');
  const { requireBrand } = useAccountGate();
  const [language, setLanguage] = useState(useLanguage());
  const [isPickingMessage, setIsPickingMessage] = useState(false);
  const [isEdited, setIsEdited] = useState(false);
  const confirmDiscard = useDiscardConfirmation();

  function setMessage(message: string): void {
    setIsEdited(true);
    onChange({ messages: { ...messages, [language]: message } });
  }

  async function replaceMessages(
    readyMessages: CampaignContent['messages'],
  ): Promise<void> {
    if (!isEdited || !hasMessage(content) || (await confirmDiscard())) {
      setIsEdited(false);
      onChange({ messages: readyMessages });
    }
  }

  async function choosePoster(): Promise<void> {
    const pickedTemplate = (await requireBrand()) && (await pickTemplate());
    if (pickedTemplate) {
      onChange({ template: pickedTemplate });
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="image"
          leading={
            template ? (
              <CachedImage url={template.thumbUrl} style={styles.thumbnail} />
            ) : undefined
          }
          title={template?.title ?? t('campaign.choosePoster')}
          subtitle={t('campaign.posterHint')}
          onPress={choosePoster}
          trailing={
            template && (
              <IconButton
                icon="close"
                label={t('campaign.removePoster')}
                onPress={() => onChange({ template: null })}
              />
            )
          }
        />
        <ListRow
          icon="chatbubbles"
          accent="blue"
          title={t('campaign.chooseMessage')}
          subtitle={t('campaign.chooseMessageHint')}
          onPress={() => setIsPickingMessage(true)}
        />
      </RowGroup>
      <View>
        <FilterChips
          label={t('campaign.messageLanguage')}
          value={language}
          onChange={setLanguage}
          options={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
            icon: messages[value].trim() ? 'checkmark' : undefined,
          }))}
        />
        <TextField
          label={t('composer.message')}
          hint={t('campaign.messageHint')}
          value={messages[language]}
          onChangeText={setMessage}
          multiline
          numberOfLines={4}
        />
        <Button
          variant="text"
          size="small"
          icon="person-add-outline"
          label={t('campaign.insertName')}
          onPress={() => setMessage(`${messages[language]}{name}`)}
          style={styles.insertButton}
        />
      </View>
      {isPickingMessage && (
        <MessagePickerSheet
          onSelect={replaceMessages}
          onClose={() => setIsPickingMessage(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.xs },
  insertButton: { alignSelf: 'flex-start' },
});
