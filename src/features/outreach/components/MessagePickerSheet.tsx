import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterChips,
  ListRow,
  QueryState,
  RowGroup,
  Sheet,
} from '../../../components/common';
import { useContent } from '../../../hooks/api/useContent';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Language } from '../../../i18n/languages';
import { selectByLanguage } from '../../../utils/contentLanguage';
import { fillMessage } from '../../../utils/messageTemplate';
import type { Message, MessageCategory } from '../../reference';

interface MessagePickerSheetProps {
  /** Receives the chosen message in every language; a missing translation is empty. */
  onSelect: (messages: Record<Language, string>) => void;
  onClose: () => void;
}

/** Birthdays and anniversaries are personal, so the ones that suit a whole list come first. */
const CATEGORIES: MessageCategory[] = [
  'festival',
  'good-morning',
  'protection',
  'savings',
  'service',
  'renewal',
  'thank-you',
  'welcome',
  'recruitment',
  'birthday',
  'anniversary',
];

function MessagePicker({
  onSelect,
  onClose,
}: MessagePickerSheetProps): ReactElement {
  const { t } = useTranslation(['outreach', 'reference']);
  const language = useLanguage();
  const messageQuery = useContent('message');
  const [category, setCategory] = useState<MessageCategory>('festival');

  function selectMessage(itemId: string): void {
    const findBody = (bodyLanguage: Language): string =>
      messageQuery.data?.find(
        message =>
          message.itemId === itemId && message.language === bodyLanguage,
      )?.body ?? '';
    onClose();
    onSelect({ en: findBody('en'), hi: findBody('hi'), gu: findBody('gu') });
  }

  function renderMessages(messages: readonly Message[]): ReactElement {
    const matches = selectByLanguage(messages, language).filter(
      message => message.details.category === category,
    );
    if (matches.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="chatbubbles-outline"
          title={t('campaign.noMessages')}
        />
      );
    }
    return (
      <RowGroup>
        {matches.map(({ itemId, title, body }) => (
          <ListRow
            key={itemId}
            title={title}
            subtitle={fillMessage(body ?? '', {
              recipientName: '',
              agentName: '',
            })}
            onPress={() => selectMessage(itemId)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <FilterChips
        label={t('campaign.messageCategory')}
        value={category}
        onChange={setCategory}
        options={CATEGORIES.map(value => ({
          value,
          label: t(`reference:messageCategories.${value}`),
        }))}
      />
      <QueryState query={messageQuery}>{renderMessages}</QueryState>
    </>
  );
}

export function MessagePickerSheet(
  props: MessagePickerSheetProps,
): ReactElement {
  const { t } = useTranslation('outreach');
  return (
    <Sheet title={t('campaign.chooseMessage')} onClose={props.onClose}>
      <MessagePicker {...props} />
    </Sheet>
  );
}
