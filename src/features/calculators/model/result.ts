import type { SeriesColorName } from '../../../theme/chartColors';
import type { CalendarDate } from '../../../utils/dates';
import type { DisplayText } from './displayText';

export interface Figure {
  label: DisplayText;
  value: DisplayText;
}

export interface Series {
  label: DisplayText;
  color: SeriesColorName;
  values: number[];
}

export interface BarChartModel {
  kind: 'bars';
  title: DisplayText;
  labels: DisplayText[];
  series: Series[];
  valueLabels?: DisplayText[];
}

export interface LineChartModel {
  kind: 'line';
  title: DisplayText;
  dates: CalendarDate[];
  yUnit: 'rupeesInWords' | 'rupeesPerUnit';
  series: Series[];
}

export interface RingChartModel {
  kind: 'ring';
  title: DisplayText;
  center: Figure;
  segments: (Figure & { color: SeriesColorName; size: number })[];
}

export interface GaugeModel {
  kind: 'gauge';
  title: DisplayText;
  center: Figure;
  fraction: number;
  bands?: { label: DisplayText; color: SeriesColorName; endFraction: number }[];
}

export type ChartModel =
  BarChartModel | LineChartModel | RingChartModel | GaugeModel;

export interface TableRow {
  cells: DisplayText[];
  isTotal?: boolean;
  /** Called when the row is pressed, such as for the months of a year. */
  listChildRows?: () => TableRow[];
}

export interface TableModel {
  title: DisplayText;
  columns: DisplayText[];
  rows: TableRow[];
  /** Shows every row at once instead of the first few. */
  isComplete?: boolean;
  /** Replaces a table without rows; without it, such a table is hidden. */
  emptyMessage?: DisplayText;
}

export interface CalculatorResult {
  headline: Figure;
  statistics: Figure[];
  /** Facts that change how the result reads. They also appear on the poster. */
  warnings?: DisplayText[];
  details?: Figure[];
  nextSteps?: DisplayText[];
  /** The poster shows the first. */
  charts: [ChartModel, ...ChartModel[]];
  tables?: TableModel[];
  assumptions: DisplayText[];
}

/** Values that are valid one by one but not together. */
export interface InputError<FieldName = string> {
  fieldName: FieldName;
  message: DisplayText;
}
