import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, SCREEN_GUTTER, spacing } from '../../theme';
import { AppText, FAB_CLEARANCE, type TextTone } from '../common';

export interface ListGroup<Item> {
  title?: string;
  titleTone?: TextTone;
  items: readonly Item[];
}

interface GroupedListProps<Item> {
  groups: readonly ListGroup<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** Half of the default: a search replaces every mounted row, so each extra one slows a keystroke. */
const DRAW_DISTANCE = 125;

interface Cell<Item> {
  item: Item;
  group: ListGroup<Item>;
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualised list in which each non-empty group looks like a titled `RowGroup`. */
export function GroupedList<Item>({
  groups,
  getKey,
  renderRow,
  header,
  emptyState,
}: GroupedListProps<Item>): ReactElement {
  const styles = useStyles();
  const cells = useMemo(
    () =>
      groups.flatMap(group =>
        group.items.map((item, index): Cell<Item> => ({
          item,
          group,
          isFirst: index === 0,
          isLast: index === group.items.length - 1,
        })),
      ),
    [groups],
  );
  return (
    <FlashList
      data={cells}
      keyExtractor={cell => getKey(cell.item)}
      renderItem={({ item: { item, group, isFirst, isLast } }) => (
        <View>
          {isFirst && group.title !== undefined && (
            <AppText
              variant="bodyStrong"
              weight={700}
              tone={group.titleTone}
              role="heading"
              style={styles.title}
            >
              {group.title}
            </AppText>
          )}
          <View
            style={[
              styles.row,
              isFirst && styles.firstRow,
              isLast && styles.lastRow,
            ]}
          >
            {renderRow(item)}
          </View>
        </View>
      )}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
      contentContainerStyle={styles.content}
      drawDistance={DRAW_DISTANCE}
      // The default keeps the first visible row in view, which hides rows that a search adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const useStyles = createStyles(colors => ({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: FAB_CLEARANCE },
  header: { paddingBottom: spacing.sm },
  empty: { paddingTop: spacing.xl },
  title: { paddingBottom: spacing.sm },
  // The divider is a row's top border: a bottom one can be covered by the next row when heights are fractional.
  row: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastRow: {
    borderBottomWidth: 1,
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
