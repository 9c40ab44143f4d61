import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '../../../components/common';
import { ValueRow } from '../../../components/records';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  spacing,
  useTheme,
} from '../../../theme';
import { COLUMN_GAP, ROW_PADDING } from './tableLayout';

const CHEVRON_SIZE = 14;

export interface TableLayout {
  headings: string[];
  columnWidths: number[];
  /** Lists each value under its row's title, for columns that do not fit side by side. */
  isStacked: boolean;
}

interface ResultTableRowProps {
  cells: string[];
  layout: TableLayout;
  kind: 'header' | 'body' | 'total' | 'child';
  /** Undefined for a row without child rows. */
  isExpanded?: boolean;
}

function Chevron({ isExpanded }: { isExpanded: boolean }): ReactElement {
  return (
    <Icon
      name={isExpanded ? 'chevron-down' : 'chevron-forward'}
      size={CHEVRON_SIZE}
      color={useTheme().colors.primary}
    />
  );
}

function StackedRow({
  cells: [title = '', ...values],
  layout: { headings },
  kind,
  isExpanded,
}: ResultTableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, kind !== 'body' && styles.tintedRow]}>
      <View style={styles.cells}>
        {isExpanded !== undefined && <Chevron isExpanded={isExpanded} />}
        <AppText variant="smallStrong" tone="primary" style={styles.title}>
          {/^\d+$/.test(title) ? `${headings[0]} ${title}` : title}
        </AppText>
      </View>
      {values.map((value, index) => (
        <ValueRow key={index} label={headings[index + 1] ?? ''} value={value} />
      ))}
    </View>
  );
}

function ColumnRow({
  cells,
  layout: { columnWidths },
  kind,
  isExpanded,
}: ResultTableRowProps): ReactElement {
  const styles = useStyles();
  const isMuted = kind === 'header' || kind === 'child';
  const isExpandable = isExpanded !== undefined;
  const getCellWidth = (index: number): number =>
    (columnWidths[index] ?? 0) -
    (isExpandable && index === 0 ? CHEVRON_SIZE + COLUMN_GAP : 0);
  return (
    <View
      style={[
        styles.row,
        styles.cells,
        kind !== 'body' && styles.tintedRow,
        isExpandable && styles.pressableRow,
      ]}
    >
      {isExpandable && <Chevron isExpanded={isExpanded} />}
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={isMuted ? 'caption' : 'small'}
          weight={kind === 'header' || kind === 'total' ? 600 : 400}
          tone={isMuted ? 'textOnTint' : 'text'}
          align={index === 0 ? 'left' : 'right'}
          style={[styles.cell, { width: getCellWidth(index) }]}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

/** Every result builds new arrays, so rows are compared by their content. */
export const ResultTableRow = memo(
  function ResultTableRowView(props: ResultTableRowProps): ReactElement {
    return props.layout.isStacked ? (
      <StackedRow {...props} />
    ) : (
      <ColumnRow {...props} />
    );
  },
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

const useStyles = createStyles(colors => ({
  row: {
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  tintedRow: { backgroundColor: colors.mutedFill },
  pressableRow: { minHeight: MIN_TOUCH_SIZE },
  cells: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  cell: { flexGrow: 1 },
  title: { flex: 1 },
}));
