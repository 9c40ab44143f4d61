import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Disclaimer,
  ListSkeleton,
  QueryState,
} from '../../../components/common';
import { useRefresh } from '../../../hooks/useRefresh';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import type { ReferenceItem } from '../kinds';
import { ReferenceRow } from './ReferenceRow';

interface ReferenceListProps {
  query: { data: unknown; error: unknown; refetch: () => Promise<unknown> };
  items: ReferenceItem[];
  /** A change of this value scrolls the list back to its start. */
  filterKey?: string;
  showsKind?: boolean;
  header?: ReactElement;
  emptyState?: ReactElement;
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** The loading, error, empty and loaded states of a list, with pull to refresh. */
export function ReferenceList({
  query,
  items,
  filterKey,
  showsKind = false,
  header,
  emptyState,
}: ReferenceListProps): ReactElement {
  const { isRefreshing, onRefresh } = useRefresh(query.refetch);
  const listRef = useScrollReset<ReferenceItem>(filterKey);
  return (
    <QueryState
      query={query}
      skeleton={<ListSkeleton style={styles.content} />}
    >
      {() => (
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <ReferenceRow item={item} showsKind={showsKind} />
          )}
          ItemSeparatorComponent={RowSeparator}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            items.length > 0 || header ? Disclaimer : undefined
          }
          ListFooterComponentStyle={styles.footer}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // Otherwise a newly published first row appears above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={isRefreshing}
          onRefresh={onRefresh}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.sm },
  header: { paddingBottom: spacing.sm },
  separator: { height: spacing.sm },
  footer: { paddingVertical: spacing.lg },
});
