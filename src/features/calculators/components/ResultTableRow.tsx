import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '../../../components/common';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  spacing,
  useTheme,
} from '../../../theme';

const CHEVRON_SIZE = 14;

type RowKind = 'header' | 'body' | 'total' | 'child';

interface RowProps {
  cells: string[];
  widths: number[];
  kind: RowKind;
  /** Undefined for a row without child rows. */
  isExpanded?: boolean;
}

function TableRowView({
  cells,
  widths,
  kind,
  isExpanded,
}: RowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMuted = kind === 'header' || kind === 'child';
  return (
    <View
      style={[
        styles.row,
        kind !== 'body' && styles.tintedRow,
        isExpanded !== undefined && styles.pressableRow,
      ]}
    >
      {cells.map((cell, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            index > 0 && styles.valueCell,
            { flexBasis: widths[index], width: widths[index] },
          ]}
        >
          {index === 0 && isExpanded !== undefined && (
            <Icon
              name={isExpanded ? 'chevron-down' : 'chevron-forward'}
              size={CHEVRON_SIZE}
              color={colors.primary}
            />
          )}
          <AppText
            variant={isMuted ? 'caption' : 'small'}
            weight={kind === 'header' || kind === 'total' ? 600 : 400}
            tone={isMuted ? 'textOnTint' : 'text'}
            align={index === 0 ? 'left' : 'right'}
            style={styles.text}
          >
            {cell}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Every result builds new arrays, so rows are compared by their content. */
export const ResultTableRow = memo(
  TableRowView,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  tintedRow: { backgroundColor: colors.mutedFill },
  pressableRow: { minHeight: MIN_TOUCH_SIZE },
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  valueCell: { justifyContent: 'flex-end' },
  text: { flexShrink: 1 },
}));
