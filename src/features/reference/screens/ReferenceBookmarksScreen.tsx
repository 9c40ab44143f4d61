import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components/common';
import { useCombinedContent } from '../../../hooks/api/useContent';
import type { ScreenProps } from '../../../navigation/types';
import { ReferenceList } from '../components/ReferenceList';
import {
  useBookmarks,
  useContentLanguage,
} from '../hooks/useReferencePreferences';
import { REFERENCE_KINDS } from '../kinds';
import { findTranslation } from '../referenceItems';

export default function ReferenceBookmarksScreen({
  navigation,
}: ScreenProps<'ReferenceBookmarks'>): ReactElement {
  const { t } = useTranslation('reference');
  const query = useCombinedContent(REFERENCE_KINDS);
  const [language] = useContentLanguage();
  const { bookmarkedItemIds } = useBookmarks();
  const emptyState = (
    <EmptyState
      icon="bookmark-outline"
      title={t('bookmarks.emptyTitle')}
      message={t('bookmarks.emptyMessage')}
      action={{
        label: t('bookmarks.browse'),
        onPress: () => navigation.popTo('Reference'),
      }}
    />
  );

  if (bookmarkedItemIds.length === 0) {
    return <Screen title={t('bookmarks.title')}>{emptyState}</Screen>;
  }
  return (
    <Screen title={t('bookmarks.title')} isScrollable={false}>
      <ReferenceList
        query={query}
        items={bookmarkedItemIds.flatMap(
          itemId => findTranslation(query.data ?? [], itemId, language) ?? [],
        )}
        showsKind
        emptyState={emptyState}
      />
    </Screen>
  );
}
