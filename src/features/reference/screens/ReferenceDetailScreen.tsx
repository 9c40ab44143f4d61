import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceChips,
  Disclaimer,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SkeletonBlock,
  SkeletonGroup,
} from '../../../components/common';
import { useContent } from '../../../hooks/api/useContent';
import { useRefresh } from '../../../hooks/useRefresh';
import { LANGUAGE_OPTIONS } from '../../../i18n/languages';
import type { ScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { fillMessage } from '../../../utils/messageTemplate';
import { useBrand } from '../../brand';
import { FileActions } from '../components/FileActions';
import { ItemContent } from '../components/ItemContent';
import { ItemHeading } from '../components/ItemHeading';
import { MessageActions, MessageComposer } from '../components/MessageComposer';
import {
  useBookmarks,
  useContentLanguage,
} from '../hooks/useReferencePreferences';
import { findTranslation } from '../referenceItems';

const SKELETON = (
  <SkeletonGroup>
    <SkeletonBlock width="70%" height={28} />
    <SkeletonBlock height={40} />
    <SkeletonBlock height={120} />
    <SkeletonBlock height={200} />
  </SkeletonGroup>
);

export default function ReferenceDetailScreen({
  route,
  navigation,
}: ScreenProps<'ReferenceDetail'>): ReactElement {
  const { kind, itemId } = route.params;
  const { t } = useTranslation('reference');
  const { colors } = useTheme();
  const query = useContent(kind);
  const refresh = useRefresh(query.refetch);
  const [filterLanguage] = useContentLanguage();
  const [language, setLanguage] = useState(filterLanguage);
  const [recipientName, setRecipientName] = useState('');
  const agentName = useBrand()?.name ?? '';
  const { bookmarkedItemIds, toggleBookmark } = useBookmarks();

  const items = query.data ?? [];
  const item = findTranslation(items, itemId, language);
  const isBookmarked = bookmarkedItemIds.includes(itemId);
  const messageText = fillMessage(item?.body ?? '', {
    recipientName,
    agentName,
  });
  const languageOptions = LANGUAGE_OPTIONS.filter(option =>
    items.some(
      other => other.itemId === itemId && other.language === option.value,
    ),
  );

  function renderFooter(): ReactElement | undefined {
    if (item?.kind === 'message') {
      return <MessageActions text={messageText} />;
    }
    return item?.fileUrl ? (
      <FileActions item={item} fileUrl={item.fileUrl} />
    ) : undefined;
  }

  return (
    <Screen
      title={t(`kinds.${kind}`)}
      refresh={refresh}
      footer={renderFooter()}
      headerActions={
        item && (
          <IconButton
            icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
            color={isBookmarked ? colors.primary : undefined}
            label={t(isBookmarked ? 'bookmarks.remove' : 'bookmarks.add')}
            onPress={() => toggleBookmark(itemId)}
          />
        )
      }
    >
      <QueryState query={query} skeleton={SKELETON}>
        {() =>
          item ? (
            <>
              <ItemHeading item={item} />
              {languageOptions.length > 1 && (
                <ChoiceChips
                  label={t('language')}
                  options={languageOptions}
                  value={item.language}
                  onChange={setLanguage}
                />
              )}
              {item.kind !== 'message' ? (
                <ItemContent item={item} />
              ) : (
                <MessageComposer
                  text={messageText}
                  category={item.details.category}
                  recipientName={recipientName}
                  onChangeRecipientName={setRecipientName}
                />
              )}
              <Disclaimer />
            </>
          ) : (
            <EmptyState
              icon="archive-outline"
              title={t('withdrawn.title')}
              message={t('withdrawn.message')}
              action={{
                label: t('withdrawn.action'),
                onPress: navigation.goBack,
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
