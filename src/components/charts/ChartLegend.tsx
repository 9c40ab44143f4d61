import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import type { SeriesColorName } from '../../theme/chartColors';
import { useChartColors } from './chartAppearance';
import { ChartText } from './ChartText';

export interface LegendItem {
  label: string;
  color: SeriesColorName;
  valueText?: string;
}

interface ChartLegendProps {
  items: LegendItem[];
  /** One item per line, with its value at the end. */
  isVertical?: boolean;
}

export function ChartLegend({
  items,
  isVertical = false,
}: ChartLegendProps): ReactElement {
  const colors = useChartColors();
  return (
    <View style={isVertical ? styles.column : styles.row}>
      {items.map(({ label, color, valueText }) => (
        <View key={label} style={styles.item}>
          <View
            style={[styles.dot, { backgroundColor: colors.series[color] }]}
          />
          <ChartText style={isVertical ? styles.wideLabel : styles.label}>
            {label}
          </ChartText>
          {valueText !== undefined && (
            <ChartText fontSize={13} weight={700} isEmphasized>
              {valueText}
            </ChartText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.md,
  },
  column: { gap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: radii.pill },
  label: { flexShrink: 1 },
  wideLabel: { flex: 1 },
});
