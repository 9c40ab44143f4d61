import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  EmptyState,
  ListRow,
  QueryState,
  RowGroup,
  SearchField,
  Sheet,
} from '../../../components/common';
import { useContent } from '../../../hooks/api/useContent';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Language } from '../../../i18n/languages';
import { normalizeName } from '../../../utils/clientMatching';
import { selectByLanguage } from '../../../utils/contentLanguage';

interface MessagePickerSheetProps {
  /** Receives the chosen message in every language; a missing translation is empty. */
  onSelect: (messages: Record<Language, string>) => void;
  onClose: () => void;
}

function MessagePicker({
  onSelect,
  onClose,
}: MessagePickerSheetProps): ReactElement {
  const { t } = useTranslation('outreach');
  const language = useLanguage();
  const messageQuery = useContent('message');
  const [query, setQuery] = useState('');

  function selectMessage(itemId: string): void {
    const findBody = (bodyLanguage: Language): string =>
      messageQuery.data?.find(
        message =>
          message.itemId === itemId && message.language === bodyLanguage,
      )?.body ?? '';
    onClose();
    onSelect({ en: findBody('en'), hi: findBody('hi'), gu: findBody('gu') });
  }

  return (
    <>
      <SearchField
        label={t('campaign.searchMessages')}
        value={query}
        onChangeText={setQuery}
      />
      <QueryState query={messageQuery}>
        {messages => {
          const searchText = normalizeName(query);
          const matches = selectByLanguage(messages, language).filter(
            ({ title, body, tags }) =>
              normalizeName([title, body, ...tags].join(' ')).includes(
                searchText,
              ),
          );
          return matches.length === 0 ? (
            <EmptyState
              isCompact
              icon="chatbubbles-outline"
              title={t('campaign.noMessages')}
            />
          ) : (
            <RowGroup>
              {matches.map(({ itemId, title, body }) => (
                <ListRow
                  key={itemId}
                  title={title}
                  onPress={() => selectMessage(itemId)}
                >
                  <AppText
                    variant="caption"
                    tone="textSecondary"
                    numberOfLines={2}
                  >
                    {body}
                  </AppText>
                </ListRow>
              ))}
            </RowGroup>
          );
        }}
      </QueryState>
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
