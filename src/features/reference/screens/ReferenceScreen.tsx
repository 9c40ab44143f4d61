import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  Notice,
  Screen,
  Section,
} from '../../../components/common';
import { useListFilter } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { KindTiles } from '../components/KindTiles';
import { NoMatchState } from '../components/NoMatchState';
import { ReferenceList } from '../components/ReferenceList';
import { ReferenceSearchBar } from '../components/ReferenceSearchBar';
import { useReferenceItems } from '../hooks/useReferenceItems';
import { REFERENCE_KINDS } from '../kinds';
import { sortByItemDate } from '../referenceItems';

const LATEST_ARTICLE_COUNT = 3;

export default function ReferenceScreen({
  navigation,
}: ScreenProps<'Reference'>): ReactElement {
  const { t } = useTranslation(['reference', 'common']);
  const [searchText, setSearchText] = useState('');
  const appliedSearchText = useListFilter(searchText.trim());
  const { query, items } = useReferenceItems(
    REFERENCE_KINDS,
    appliedSearchText,
  );
  const latestArticles = sortByItemDate(
    items.filter(item => item.kind === 'article'),
  ).slice(0, LATEST_ARTICLE_COUNT);

  const overview = (
    <View style={styles.overview}>
      {query.error && (
        <Notice
          tone="warning"
          message={t('partlyLoaded')}
          action={{ label: t('common:actions.retry'), onPress: query.refetch }}
        />
      )}
      <KindTiles items={items} />
      {latestArticles.length > 0 && (
        <Section
          title={t('latestNews')}
          action={{
            label: t('common:actions.seeAll'),
            onPress: () =>
              navigation.navigate('ReferenceList', { kind: 'article' }),
          }}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="bookmarks-outline"
          label={t('bookmarks.title')}
          onPress={() => navigation.navigate('ReferenceBookmarks')}
        />
      }
    >
      <ReferenceSearchBar
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
      {appliedSearchText === '' ? (
        <ReferenceList query={query} items={latestArticles} header={overview} />
      ) : (
        <ReferenceList
          query={query}
          items={items}
          filterKey={appliedSearchText}
          showsKind
          emptyState={<NoMatchState onClear={() => setSearchText('')} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.lg } });
