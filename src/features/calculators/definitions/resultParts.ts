import type { GrowthPoint } from '../../../utils/finance';
import type { SwpResult, WithdrawalYear } from '../formulas/withdrawal';
import {
  toDuration,
  toNumber,
  toPhrase,
  toRupees,
  type DisplayText,
  type TextKey,
} from '../model/displayText';
import type {
  BarChartModel,
  CalculatorResult,
  Figure,
  Series,
  TableModel,
} from '../model/result';

export function toRupeeFigure(label: DisplayText, amount: number): Figure {
  return { label, value: toRupees(amount) };
}

/** A figure whose label names a period, such as "Estimated value in 15 years". */
export function toPeriodFigure(
  key: TextKey,
  monthCount: number,
  amount: number,
): Figure {
  return toRupeeFigure(
    toPhrase(key, { period: toDuration(monthCount) }),
    amount,
  );
}

/** One bar per year, counted from 1. */
export function buildYearlyChart(
  series: [Series, ...Series[]],
  title: DisplayText = 'titles.yearByYear',
): BarChartModel {
  return {
    kind: 'bars',
    title,
    labels: series[0].values.map((_, index) =>
      index === 0 ? 'labels.firstYear' : toNumber(index + 1),
    ),
    series,
  };
}

/** One row per year, counted from 1, and one column per series. */
export function buildYearlyTable(
  columns: [Omit<Series, 'color'>, ...Omit<Series, 'color'>[]],
  title: DisplayText = 'titles.yearlyTable',
): TableModel {
  return {
    title,
    columns: ['labels.year', ...columns.map(column => column.label)],
    rows: columns[0].values.map((_, index) => ({
      cells: [
        toNumber(index + 1),
        ...columns.map(column => toRupees(column.values[index] ?? 0)),
      ],
    })),
  };
}

type GainLabel = 'labels.growth' | 'labels.interest';

function splitGrowth(
  points: GrowthPoint[],
  gainLabel: GainLabel,
): [Series, Series] {
  return [
    {
      label: 'labels.invested',
      color: 'emerald',
      values: points.map(point => point.investedAmount),
    },
    {
      label: gainLabel,
      color: 'amber',
      values: points.map(point => point.value - point.investedAmount),
    },
  ];
}

export function buildGrowthChart(
  points: GrowthPoint[],
  gainLabel: GainLabel = 'labels.growth',
): BarChartModel {
  return buildYearlyChart(splitGrowth(points, gainLabel));
}

export function buildGrowthTable(
  points: GrowthPoint[],
  gainLabel: GainLabel = 'labels.growth',
): TableModel {
  return buildYearlyTable([
    ...splitGrowth(points, gainLabel),
    { label: 'labels.value', values: points.map(point => point.value) },
  ]);
}

/** The statistics, chart and table of an investment that only grows. */
export function buildGrowthParts(
  points: GrowthPoint[],
  gainLabel: GainLabel = 'labels.growth',
): Pick<CalculatorResult, 'statistics' | 'charts' | 'tables'> {
  const { investedAmount = 0, value = 0 } = points[points.length - 1] ?? {};
  return {
    statistics: [
      toRupeeFigure('labels.invested', investedAmount),
      toRupeeFigure(gainLabel, value - investedAmount),
    ],
    charts: [buildGrowthChart(points, gainLabel)],
    tables: [buildGrowthTable(points, gainLabel)],
  };
}

function splitWithdrawals(years: WithdrawalYear[]): [Series, Series] {
  return [
    {
      label: 'labels.balance',
      color: 'emerald',
      values: years.map(year => year.balance),
    },
    {
      label: 'labels.withdrawn',
      color: 'amber',
      values: years.map(year => year.withdrawnAmount),
    },
  ];
}

export function buildWithdrawalChart(
  years: WithdrawalYear[],
  title?: DisplayText,
): BarChartModel {
  return buildYearlyChart(splitWithdrawals(years), title);
}

export function buildWithdrawalTable(
  years: WithdrawalYear[],
  title?: DisplayText,
): TableModel {
  const [balances, withdrawals] = splitWithdrawals(years);
  return buildYearlyTable([withdrawals, balances], title);
}

export function listDepletionWarnings(swp: SwpResult): DisplayText[] {
  const period = toDuration(swp.withdrawals.length);
  return swp.finalBalance === 0
    ? [toPhrase('warnings.moneyRunsOut', { period })]
    : [];
}
