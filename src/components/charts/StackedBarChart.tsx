import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing } from '../../theme';
import { buildBarPath, PLOT_WIDTH, stackSegments } from './barPaths';
import {
  useChartColors,
  useChartScale,
  type ChartSeries,
} from './chartAppearance';
import { ChartText } from './ChartText';

/** Up to this many bars each get a label; more get the first, middle and last. */
const MAX_LABELLED_BAR_COUNT = 6;
const SPARSE_LABEL_ALIGNMENTS = ['left', 'center', 'right'] as const;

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

function AxisLabels({ labels }: { labels: string[] }): ReactElement[] {
  if (labels.length <= MAX_LABELLED_BAR_COUNT) {
    return labels.map((label, index) => (
      <ChartText key={index} style={styles.label}>
        {label}
      </ChartText>
    ));
  }
  return SPARSE_LABEL_ALIGNMENTS.map((textAlign, index) => (
    <ChartText key={textAlign} style={[styles.label, { textAlign }]}>
      {labels[Math.floor((index * (labels.length - 1)) / 2)] ?? ''}
    </ChartText>
  ));
}

/** One SVG path per series. chart-kit's bar chart rounds every segment of a stack and always pads its plot. */
export function StackedBarChart({
  labels,
  series,
  valueLabels,
  height = 128,
  accessibilityLabel,
}: StackedBarChartProps): ReactElement {
  const colors = useChartColors();
  const scale = useChartScale();
  const seriesSegments = stackSegments(
    series.map(({ values }) => values),
    height,
  );
  const paths = series.map(({ color }, index) => (
    <Path
      key={index}
      d={buildBarPath(seriesSegments[index] ?? [])}
      fill={colors.series[color]}
    />
  ));

  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <View style={[styles.plot, { minHeight: height * scale }]}>
        <View style={[styles.bars, { height: height * scale }]}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 ${-height} ${PLOT_WIDTH} ${height}`}
            preserveAspectRatio="none"
          >
            {paths.reverse()}
          </Svg>
        </View>
        {valueLabels?.map((label, index) => {
          const barHeight = seriesSegments[0]?.[index]?.barHeight ?? 0;
          const marginBottom = (barHeight + spacing.xxs) * scale;
          return (
            <ChartText
              key={index}
              weight={700}
              isEmphasized
              style={[styles.label, { marginBottom }]}
            >
              {label}
            </ChartText>
          );
        })}
      </View>
      <View
        style={[
          styles.axis,
          {
            paddingTop: spacing.xs * scale,
            borderTopWidth: scale,
            borderTopColor: colors.track,
          },
        ]}
      >
        <AxisLabels labels={labels} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', alignItems: 'flex-end' },
  bars: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  axis: { flexDirection: 'row' },
  label: { flex: 1, textAlign: 'center' },
});
