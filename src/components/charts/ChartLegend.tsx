import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import type { SeriesColorName } from '../../theme/chartColors';
import {
  useChartColors,
  useChartScale,
  useIsPosterChart,
} from './chartAppearance';
import { ChartText } from './ChartText';

interface LegendItem {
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
  const scale = useChartScale();
  // An exported image has room for one line, which sub-pixel rounding must not wrap.
  const flexWrap = useIsPosterChart() || isVertical ? 'nowrap' : 'wrap';
  const dotSize = { width: 9 * scale, height: 9 * scale };
  return (
    <View
      style={[
        !isVertical && styles.row,
        {
          flexWrap,
          columnGap: spacing.md * scale,
          rowGap: (isVertical ? spacing.sm : 0) * scale,
        },
      ]}
    >
      {items.map(({ label, color, valueText }) => (
        <View key={label} style={[styles.item, { gap: 6 * scale }]}>
          <View
            style={[
              styles.dot,
              dotSize,
              { backgroundColor: colors.series[color] },
            ]}
          />
          <ChartText style={isVertical ? styles.wideLabel : styles.label}>
            {label}
          </ChartText>
          {valueText !== undefined && (
            <ChartText
              fontSize={13}
              weight={700}
              isEmphasized
              style={styles.value}
            >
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
    flexShrink: 1,
  },
  item: { flexDirection: 'row', alignItems: 'center' },
  dot: { borderRadius: radii.pill },
  label: { flexShrink: 1 },
  wideLabel: { flex: 1 },
  value: { textAlign: 'right' },
});
