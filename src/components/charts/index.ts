export { buildBarPath, PLOT_WIDTH, stackSegments } from './barPaths';
export {
  PosterChartScaleContext,
  useChartScale,
  type ChartSeries,
} from './chartAppearance';
export { ChartLegend } from './ChartLegend';
export { ChartText, MAX_CHART_FONT_SCALE } from './ChartText';
export { Gauge } from './Gauge';
export { LineChart } from './LineChart';
export { RingChart } from './RingChart';
export { StackedBarChart } from './StackedBarChart';
