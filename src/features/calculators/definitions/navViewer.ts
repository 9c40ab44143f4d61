import { groupItems } from '../../../utils/collections';
import { addCalendarMonths } from '../formulas/calendar';
import {
  adjustNavs,
  findNavIndex,
  findNavOnOrBefore,
  type Dividend,
  type NavPoint,
} from '../formulas/navSeries';
import { defineCalculator } from '../model/definition';
import {
  toDate,
  toDuration,
  toPercent,
  toPhrase,
  toQuantity,
  type DisplayText,
} from '../model/displayText';
import {
  createChoiceField,
  createDateField,
  createFundField,
} from '../model/fields';
import type { TableModel } from '../model/result';
import { listFaceValueNotes, toTimestamp } from './fundParts';

const RANGE_MONTH_COUNTS = [1, 6, 12, 36, 60];
const MAX_CHART_POINT_COUNT = 240;

function toUnitPrice(amount: number): DisplayText {
  return toQuantity('rupeesPerUnit', amount);
}

/** Keeps evenly spaced points, always including the first and the last. */
function samplePoints(navs: readonly NavPoint[]): NavPoint[] {
  const stride = Math.ceil(navs.length / MAX_CHART_POINT_COUNT);
  return navs.filter(
    (_, index) => index % stride === 0 || index === navs.length - 1,
  );
}

function buildNavTable(navs: readonly NavPoint[]): TableModel {
  const months = groupItems([...navs].reverse(), ({ date }) =>
    date.slice(0, 7),
  );
  return {
    title: 'titles.navHistory',
    columns: ['labels.month', 'labels.closingNav'],
    rows: [...months].map(([month, points]) => ({
      cells: [
        toDate(`${month}-01`, 'shortMonthYear'),
        toUnitPrice(points[0]?.nav ?? 0),
      ],
      childRows: points.map(({ date, nav }) => ({
        cells: [toDate(date), toUnitPrice(nav)],
      })),
    })),
  };
}

function buildDividendTable(dividends: readonly Dividend[]): TableModel {
  return {
    title: 'titles.dividends',
    columns: ['labels.recordDate', 'labels.perUnit'],
    rows: [...dividends]
      .reverse()
      .map(({ date, amount }) => ({
        cells: [toDate(date), toUnitPrice(amount)],
      })),
    emptyMessage: 'funds.noDividends',
  };
}

export const navViewer = defineCalculator({
  isFundMaterial: true,
  getFields: ({ today }) => ({
    fund: createFundField('labels.fund'),
    range: createChoiceField(
      'labels.period',
      [
        ...RANGE_MONTH_COUNTS.map(
          count => [String(count), toDuration(count)] as const,
        ),
        ['all', 'options.all'],
      ],
      '12',
    ),
    asOfDate: createDateField('labels.navDate', today, today),
  }),
  calculate({ fund, range, asOfDate }) {
    const last = findNavOnOrBefore(fund.navs, asOfDate);
    if (!last) {
      return { fieldName: 'asOfDate', message: 'errors.noNavsInRange' };
    }
    const startDate =
      range === 'all' ? '' : addCalendarMonths(last.date, -Number(range));
    const navs = fund.navs.slice(
      findNavIndex(fund.navs, startDate),
      findNavIndex(fund.navs, last.date) + 1,
    );
    const comparableNavs = adjustNavs(navs, fund.faceValueChanges);
    const first = comparableNavs[0] ?? last;
    const values = comparableNavs.map(point => point.nav);
    const chartPoints = samplePoints(comparableNavs);
    return {
      headline: {
        label: toPhrase('headlines.navOn', { date: toDate(last.date) }),
        value: toUnitPrice(last.nav),
      },
      statistics: [
        {
          label: 'labels.change',
          value: toPercent((last.nav / first.nav - 1) * 100),
        },
        { label: 'labels.lowest', value: toUnitPrice(Math.min(...values)) },
        { label: 'labels.highest', value: toUnitPrice(Math.max(...values)) },
      ],
      charts: [
        {
          kind: 'line',
          title: toPhrase('titles.navSince', { date: toDate(first.date) }),
          timestamps: chartPoints.map(point => toTimestamp(point.date)),
          yUnit: 'rupeesPerUnit',
          series: [
            {
              label: 'labels.nav',
              color: 'emerald',
              values: chartPoints.map(point => point.nav),
            },
          ],
        },
      ],
      tables: [
        buildDividendTable(
          fund.dividends.filter(
            ({ date }) => date >= startDate && date <= asOfDate,
          ),
        ),
        buildNavTable(navs),
      ],
      assumptions: [
        'notes.navChange',
        ...listFaceValueNotes(fund, {
          startDate: first.date,
          endDate: last.date,
        }),
      ],
    };
  },
});
