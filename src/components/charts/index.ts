export {
  PosterChartScaleContext,
  useChartScale,
  type ChartSeries,
} from './chartAppearance';
export { ChartLegend, type LegendItem } from './ChartLegend';
export { ChartText } from './ChartText';
export { Gauge, type GaugeBand } from './Gauge';
export { LineChart } from './LineChart';
export { RingChart, type RingSegment } from './RingChart';
export { StackedBarChart } from './StackedBarChart';
