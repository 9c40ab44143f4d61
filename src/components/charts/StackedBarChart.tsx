import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import {
  useChartColors,
  useChartScale,
  type ChartSeries,
} from './chartAppearance';
import { ChartText } from './ChartText';

/** Up to this many bars each get a label; more get the first, middle and last. */
const MAX_LABELLED_BAR_COUNT = 6;
const MAX_BAR_WIDTH = 56;

interface StackedBarChartProps {
  /** One per bar. */
  labels: string[];
  /** Stacked from the bottom up. A negative value counts as zero. */
  series: ChartSeries[];
  /** One per bar, shown above it. */
  valueLabels?: string[];
  /** The height of the tallest bar. */
  height?: number;
  accessibilityLabel: string;
}

function getBarGap(barCount: number): number {
  return Math.max(1, Math.min(spacing.md, Math.floor(90 / barCount)));
}

function selectAxisLabels(labels: string[]): string[] {
  const lastIndex = labels.length - 1;
  return [0, Math.floor(lastIndex / 2), lastIndex].map(
    index => labels[index] ?? '',
  );
}

/** Built from views: chart-kit rounds every segment of a stack and always pads its plot. */
export function StackedBarChart({
  labels,
  series,
  valueLabels,
  height = 128,
  accessibilityLabel,
}: StackedBarChartProps): ReactElement {
  const colors = useChartColors();
  const scale = useChartScale();
  const barShape = {
    maxWidth: MAX_BAR_WIDTH * scale,
    minHeight: 2 * scale,
    borderTopLeftRadius: 4 * scale,
    borderTopRightRadius: 4 * scale,
    backgroundColor: colors.track,
  };
  const stacks = labels.map((_, barIndex) =>
    series.map(({ color, values }) => ({
      color: colors.series[color],
      value: Math.max(0, values[barIndex] ?? 0),
    })),
  );
  const maxTotal = Math.max(
    ...stacks.map(stack => stack.reduce((sum, { value }) => sum + value, 0)),
  );
  const getHeight = (value: number): number =>
    maxTotal > 0 ? (value / maxTotal) * height * scale : 0;
  const gap = getBarGap(labels.length) * scale;
  const hasLabelPerBar = labels.length <= MAX_LABELLED_BAR_COUNT;

  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <View style={[styles.plot, { gap, minHeight: height * scale }]}>
        {stacks.map((stack, barIndex) => (
          <View key={barIndex} style={styles.slot}>
            {valueLabels && (
              <ChartText weight={700} isEmphasized style={styles.centered}>
                {valueLabels[barIndex] ?? ''}
              </ChartText>
            )}
            <View style={[styles.bar, barShape]}>
              {stack.map(({ color, value }, seriesIndex) => (
                <View
                  key={seriesIndex}
                  style={{ height: getHeight(value), backgroundColor: color }}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
      <View style={[styles.axis, { gap, marginTop: spacing.xs * scale }]}>
        {(hasLabelPerBar ? labels : selectAxisLabels(labels)).map(
          (label, index) => (
            <ChartText
              key={index}
              style={[
                styles.axisLabel,
                !hasLabelPerBar && index === 0 && styles.firstLabel,
                !hasLabelPerBar && index === 2 && styles.lastLabel,
              ]}
            >
              {label}
            </ChartText>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', alignItems: 'flex-end' },
  slot: { flex: 1, alignItems: 'center' },
  bar: {
    width: '100%',
    flexDirection: 'column-reverse',
    overflow: 'hidden',
  },
  centered: { alignSelf: 'stretch', textAlign: 'center' },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1, textAlign: 'center' },
  firstLabel: { textAlign: 'left' },
  lastLabel: { textAlign: 'right' },
});
