import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '../../../components/common';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { radii, SCREEN_GUTTER, spacing } from '../../../theme';

const CELL_PADDING = 6;
const MIN_CELL_WIDTH = 220;

export interface PosterGridProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'onRefresh' | 'refreshing'
> {
  items: readonly Item[];
  renderCell: (item: Item, width: number) => ReactElement;
  /** For wide formats. */
  isSingleColumn?: boolean;
  /** A change of this value scrolls the grid back to its start. */
  filterKey?: string;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A virtualised grid whose cells may differ in height. */
export function PosterGrid<Item extends { id: string }>({
  items,
  renderCell,
  isSingleColumn,
  filterKey,
  header,
  footer,
  ...listProps
}: PosterGridProps<Item>): ReactElement {
  const gridWidth =
    useWindowDimensions().width - 2 * (SCREEN_GUTTER - CELL_PADDING);
  const columnCount = isSingleColumn
    ? 1
    : Math.max(2, Math.floor(gridWidth / MIN_CELL_WIDTH));
  const listRef = useScrollReset<Item>(filterKey);
  const cellWidth = gridWidth / columnCount - 2 * CELL_PADDING;
  return (
    <FlashList
      {...listProps}
      key={columnCount}
      ref={listRef}
      masonry
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>{renderCell(item, cellWidth)}</View>
      )}
      ListHeaderComponent={<View style={styles.section}>{header}</View>}
      ListFooterComponent={<View style={styles.section}>{footer}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

export function PosterGridSkeleton({
  rowCount = 3,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: rowCount * 2 }, (_, index) => (
        <View key={index} style={styles.skeletonCell}>
          <SkeletonBlock aspectRatio={1} borderRadius={radii.md} />
          <SkeletonBlock width="60%" height={12} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  section: {
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.xs,
    gap: spacing.md,
  },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  skeletonCell: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm },
});
