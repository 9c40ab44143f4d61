import { addCalendarMonths } from '../../../utils/dates';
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
import type { TableModel, TableRow } from '../model/result';
import { listFaceValueNotes } from './fundParts';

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

/** One row per month, newest first, that opens to the NAVs of its days. */
function buildNavTable(navs: readonly NavPoint[]): TableModel {
  const rows: TableRow[] = [];
  let endIndex = navs.length;
  for (let last = navs[endIndex - 1]; last; last = navs[endIndex - 1]) {
    const startIndex = findNavIndex(navs, `${last.date.slice(0, 7)}-01`);
    const monthNavs = navs.slice(startIndex, endIndex);
    rows.push({
      cells: [toDate(last.date, 'shortMonthYear'), toUnitPrice(last.nav)],
      listChildRows: () =>
        monthNavs
          .map(({ date, nav }) => ({ cells: [toDate(date), toUnitPrice(nav)] }))
          .reverse(),
    });
    endIndex = startIndex;
  }
  return {
    title: 'titles.navHistory',
    columns: ['labels.month', 'labels.closingNav'],
    rows,
  };
}

function buildDividendTable(dividends: readonly Dividend[]): TableModel {
  return {
    title: 'titles.dividends',
    columns: ['labels.recordDate', 'labels.perUnit'],
    rows: [...dividends].reverse().map(({ date, amount }) => ({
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
          dates: chartPoints.map(point => point.date),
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
