import type { Language } from '../../../i18n/languages';
import {
  lightChartColors,
  type SeriesColorName,
} from '../../../theme/chartColors';
import { toDate, toLiteral, type DisplayText } from './displayText';
import { formatFigure, formatText, type FormattedFigure } from './formatText';
import type { ChartModel, Figure } from './result';
import { isDisplayText, isFigure, isObject } from './savedText';

/** Keeps a daily NAV history within the size limit of a saved calculation. */
const MAX_LINE_POINT_COUNT = 100;

interface Plot<Text> {
  kind: 'bars' | 'line';
  title: Text;
  /** One per bar, or the two ends of a line. */
  labels: Text[];
  valueLabels?: Text[];
  series: { label: Text; color: SeriesColorName; values: number[] }[];
}

interface Ring<Text, Center> {
  kind: 'ring';
  title: Text;
  center: Center;
  /** A segment with an empty label is left out of the legend. */
  segments: { label: Text; color: SeriesColorName; size: number }[];
}

type SavedChart = Plot<DisplayText> | Ring<DisplayText, Figure>;

export type PlotDescription = Plot<string>;
export type RingDescription = Ring<string, FormattedFigure>;
export type ChartDescription = PlotDescription | RingDescription;

/** Returns evenly spaced items, including the first and the last. */
function sampleItems<Item>(items: readonly Item[], maxCount: number): Item[] {
  const step = Math.max(1, (items.length - 1) / (maxCount - 1));
  const indexes = new Set(
    Array.from({ length: maxCount }, (_, index) => Math.round(index * step)),
  );
  return items.filter((_, index) => indexes.has(index));
}

/** Reduces `chart` to what the client report draws. A gauge becomes a ring. */
export function toSavedChart(chart: ChartModel): SavedChart {
  switch (chart.kind) {
    case 'bars':
    case 'ring':
      return chart;
    case 'line':
      return {
        kind: 'line',
        title: chart.title,
        labels: sampleItems(chart.dates, 2).map(date =>
          toDate(date, 'shortMonthYear'),
        ),
        series: chart.series.map(series => ({
          ...series,
          values: sampleItems(series.values, MAX_LINE_POINT_COUNT),
        })),
      };
    case 'gauge': {
      const size = Math.min(1, Math.max(0, chart.fraction));
      return {
        kind: 'ring',
        title: chart.title,
        center: chart.center,
        segments: [
          { label: toLiteral(''), color: 'emerald', size },
          { label: toLiteral(''), color: 'slate', size: 1 - size },
        ],
      };
    }
  }
}

function isListOf(list: unknown, isItem: (item: unknown) => boolean): boolean {
  return Array.isArray(list) && list.every(isItem);
}

function isLegendItem(item: unknown): item is Record<string, unknown> {
  return (
    isObject(item) &&
    isDisplayText(item.label) &&
    Object.keys(lightChartColors.series).includes(String(item.color))
  );
}

function isSavedChart(chart: unknown): chart is SavedChart {
  if (!isObject(chart) || !isDisplayText(chart.title)) {
    return false;
  }
  if (chart.kind === 'ring') {
    return (
      isFigure(chart.center) &&
      isListOf(
        chart.segments,
        segment => isLegendItem(segment) && Number.isFinite(segment.size),
      )
    );
  }
  return (
    (chart.kind === 'bars' || chart.kind === 'line') &&
    isListOf(chart.labels, isDisplayText) &&
    isListOf(chart.valueLabels ?? [], isDisplayText) &&
    isListOf(
      chart.series,
      series =>
        isLegendItem(series) && isListOf(series.values, Number.isFinite),
    )
  );
}

/** Returns null when `chart` is missing or has a form that this version cannot read. */
export function describeSavedChart(
  chart: unknown,
  language: Language,
): ChartDescription | null {
  if (!isSavedChart(chart)) {
    return null;
  }
  const format = (text: DisplayText): string => formatText(text, language);
  const title = format(chart.title);
  return chart.kind === 'ring'
    ? {
        kind: chart.kind,
        title,
        center: formatFigure(chart.center, language),
        segments: chart.segments.map(({ label, color, size }) => ({
          label: format(label),
          color,
          size,
        })),
      }
    : {
        kind: chart.kind,
        title,
        labels: chart.labels.map(format),
        valueLabels: chart.valueLabels?.map(format),
        series: chart.series.map(series => ({
          ...series,
          label: format(series.label),
        })),
      };
}
