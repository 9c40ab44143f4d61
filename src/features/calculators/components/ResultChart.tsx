import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  ChartLegend,
  ChartText,
  Gauge,
  LineChart,
  MAX_CHART_FONT_SCALE,
  RingChart,
  StackedBarChart,
  useChartScale,
  type ChartSeries,
} from '../../../components/charts';
import { spacing } from '../../../theme';
import { parseCalendarDate, toCalendarDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useTextFormatter } from '../hooks/useTextFormatter';
import { toDate, toQuantity } from '../model/displayText';
import type {
  BarChartModel,
  ChartModel,
  Figure,
  GaugeModel,
  LineChartModel,
  RingChartModel,
  Series,
} from '../model/result';

const POSTER_LINE_CHART_HEIGHT = 168;
/** A shorter line chart labels its axis with days rather than months. */
const MAX_DAILY_AXIS_MS = 200 * 24 * 60 * 60 * 1000;

interface PlotProps<Model> {
  chart: Model;
  /** Given on a poster, which is captured before any layout is measured. */
  posterWidth?: number;
}

function useSeries(chart: BarChartModel | LineChartModel): ChartSeries[] {
  const formatText = useTextFormatter();
  return chart.series.map(series => ({
    ...series,
    label: formatText(series.label),
  }));
}

/** Summarises a chart for screen readers by its labelled bars, or by the last value of each series. */
function useSeriesSummary(chart: BarChartModel | LineChartModel): string {
  const formatText = useTextFormatter();
  if (chart.kind === 'bars' && chart.valueLabels) {
    const { labels, valueLabels } = chart;
    return joinDetails([
      formatText(chart.title),
      ...valueLabels.map(
        (value, index) =>
          `${formatText(labels[index] ?? value)} ${formatText(value)}`,
      ),
    ]);
  }
  const unit = chart.kind === 'line' ? chart.yUnit : 'rupeesInWords';
  return joinDetails([
    formatText(chart.title),
    ...chart.series.map(
      ({ label, values }) =>
        `${formatText(label)} ${formatText(toQuantity(unit, values[values.length - 1] ?? 0))}`,
    ),
  ]);
}

function BarPlot({ chart }: PlotProps<BarChartModel>): ReactElement {
  const formatText = useTextFormatter();
  return (
    <StackedBarChart
      labels={chart.labels.map(formatText)}
      valueLabels={chart.valueLabels?.map(formatText)}
      series={useSeries(chart)}
      height={chart.valueLabels ? 116 : 136}
      accessibilityLabel={useSeriesSummary(chart)}
    />
  );
}

function LinePlot({
  chart,
  posterWidth,
}: PlotProps<LineChartModel>): ReactElement {
  const formatText = useTextFormatter();
  const { dates, yUnit } = chart;
  const timestamps = dates.map(date => parseCalendarDate(date).getTime());
  const spanMs =
    (timestamps[timestamps.length - 1] ?? 0) - (timestamps[0] ?? 0);
  const dateStyle = spanMs > MAX_DAILY_AXIS_MS ? 'shortMonthYear' : 'dayMonth';
  return (
    <LineChart
      xValues={timestamps}
      series={useSeries(chart)}
      formatX={timestamp =>
        formatText(toDate(toCalendarDate(new Date(timestamp)), dateStyle))
      }
      formatY={amount => formatText(toQuantity(yUnit, amount))}
      startsAtZero={yUnit === 'rupeesInWords'}
      width={posterWidth}
      height={posterWidth === undefined ? undefined : POSTER_LINE_CHART_HEIGHT}
      accessibilityLabel={useSeriesSummary(chart)}
    />
  );
}

function CenterFigure({
  figure,
  fontSize,
}: {
  figure: Figure;
  fontSize: number;
}): ReactElement {
  const formatText = useTextFormatter();
  return (
    <>
      <ChartText
        fontSize={fontSize}
        weight={800}
        isEmphasized
        style={styles.centered}
      >
        {formatText(figure.value)}
      </ChartText>
      <ChartText style={styles.centered}>{formatText(figure.label)}</ChartText>
    </>
  );
}

function useCenterSummary({ center }: RingChartModel | GaugeModel): string {
  const formatText = useTextFormatter();
  return `${formatText(center.value)} ${formatText(center.label)}`;
}

function RingPlot({
  chart,
  posterWidth,
}: PlotProps<RingChartModel>): ReactElement {
  const formatText = useTextFormatter();
  const scale = useChartScale();
  const { fontScale } = useWindowDimensions();
  // Larger text moves the legend below the ring.
  const legendScale =
    posterWidth === undefined
      ? Math.min(fontScale, MAX_CHART_FONT_SCALE)
      : scale;
  return (
    <View style={[styles.ringRow, { gap: spacing.lg * scale }]}>
      <RingChart
        size={136}
        segments={chart.segments.map(({ color, size }) => ({
          color,
          value: size,
        }))}
        accessibilityLabel={useCenterSummary(chart)}
      >
        <CenterFigure figure={chart.center} fontSize={19} />
      </RingChart>
      <View
        style={[
          styles.ringLegend,
          { minWidth: 160 * legendScale, maxWidth: 240 * legendScale },
        ]}
      >
        <ChartLegend
          isVertical
          items={chart.segments.map(({ label, value, color }) => ({
            color,
            label: formatText(label),
            valueText: formatText(value),
          }))}
        />
      </View>
    </View>
  );
}

function GaugePlot({ chart }: PlotProps<GaugeModel>): ReactElement {
  const formatText = useTextFormatter();
  return (
    <View style={styles.gauge}>
      <Gauge
        fraction={chart.fraction}
        bands={chart.bands}
        width={250}
        accessibilityLabel={useCenterSummary(chart)}
      >
        <CenterFigure figure={chart.center} fontSize={30} />
      </Gauge>
      {chart.bands && (
        <ChartLegend
          items={chart.bands.map(({ label, color }) => ({
            color,
            label: formatText(label),
          }))}
        />
      )}
    </View>
  );
}

/** A single series, or bars that carry their own values, need no legend. */
function listLegendSeries(chart: ChartModel): Series[] {
  return 'series' in chart &&
    chart.series.length > 1 &&
    !('valueLabels' in chart)
    ? chart.series
    : [];
}

/** The title, legend and plot of a chart, on a screen or on a poster. */
export function ResultChart({
  chart,
  posterWidth,
}: PlotProps<ChartModel>): ReactElement {
  const formatText = useTextFormatter();
  const gap = spacing.md * useChartScale();
  const legendSeries = listLegendSeries(chart);
  return (
    <View style={{ gap }}>
      <View style={[styles.header, { columnGap: gap }]}>
        <ChartText fontSize={14} weight={700} isEmphasized style={styles.title}>
          {formatText(chart.title)}
        </ChartText>
        <ChartLegend
          items={legendSeries.map(({ label, color }) => ({
            color,
            label: formatText(label),
          }))}
        />
      </View>
      {chart.kind === 'bars' && <BarPlot chart={chart} />}
      {chart.kind === 'line' && (
        <LinePlot chart={chart} posterWidth={posterWidth} />
      )}
      {chart.kind === 'ring' && (
        <RingPlot chart={chart} posterWidth={posterWidth} />
      )}
      {chart.kind === 'gauge' && <GaugePlot chart={chart} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  title: { flexGrow: 1, flexShrink: 1 },
  centered: { alignSelf: 'stretch', textAlign: 'center' },
  ringRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ringLegend: { flex: 1 },
  gauge: { alignItems: 'center', gap: spacing.xs },
});
