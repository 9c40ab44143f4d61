import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart as ChartKitLineChart } from 'react-native-chart-kit/v2';
import { getFontStyle } from '../../theme';
import {
  useChartColors,
  useChartScale,
  type ChartSeries,
} from './chartAppearance';

const LABEL_FONT_SIZE = 12;

interface LineChartProps {
  /** Ascending; one per value of each series. */
  xValues: number[];
  /** The first series has a filled area. */
  series: ChartSeries[];
  formatX: (value: number) => string;
  formatY: (value: number) => string;
  /** False fits the vertical axis to the values, as a price chart needs. */
  startsAtZero?: boolean;
  /** Defaults to the measured width of the parent. */
  width?: number;
  height?: number;
  accessibilityLabel: string;
}

export function LineChart({
  xValues,
  series,
  formatX,
  formatY,
  startsAtZero = true,
  width,
  height = 190,
  accessibilityLabel,
}: LineChartProps): ReactElement {
  const colors = useChartColors();
  const scale = useChartScale();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const chartWidth = width === undefined ? measuredWidth : width * scale;
  const rows = xValues.map((x, rowIndex): Record<string, number> => ({
    x,
    ...Object.fromEntries(
      series.map(({ values }, index) => [`y${index}`, values[rowIndex] ?? 0]),
    ),
  }));
  const { fontFamily } = getFontStyle(
    series.map(({ label }) => label).join() + formatX(xValues[0] ?? 0),
    LABEL_FONT_SIZE,
    400,
  );

  return (
    <View
      style={{ height: height * scale }}
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      {chartWidth > 0 && (
        <ChartKitLineChart
          data={rows}
          xKey="x"
          series={series.map(({ label, color }, index) => ({
            yKey: `y${index}`,
            label,
            color: colors.series[color],
            strokeWidth: 2 * scale,
            area: index === 0,
          }))}
          width={chartWidth}
          height={height * scale}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.track,
            axis: colors.track,
            text: colors.text,
            mutedText: colors.textSecondary,
            typography: { fontFamily, axisLabelSize: LABEL_FONT_SIZE * scale },
          }}
          yDomain={{ includeZero: startsAtZero, nice: true }}
          formatXLabel={value => formatX(Number(value))}
          formatYLabel={formatY}
          labelStrategy="skip"
          labelMinGap={20 * scale}
          showDots={xValues.length === 1}
          showHorizontalGridLines
          legend={false}
          accessibilityLabel={accessibilityLabel}
        />
      )}
    </View>
  );
}
