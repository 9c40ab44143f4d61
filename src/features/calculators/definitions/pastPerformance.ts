import {
  addCalendarMonths,
  countDaysBetween,
  type CalendarDate,
} from '../../../utils/dates';
import { MONTHS_PER_YEAR } from '../../../utils/finance';
import { MAX_NAV_GAP_DAYS, type FundHistory } from '../formulas/navSeries';
import {
  calculatePastSip,
  calculatePastStp,
  calculatePastSwp,
  type DateRange,
  type PastPerformance,
  type PastPerformanceOutcome,
} from '../formulas/pastPerformance';
import { defineCalculator } from '../model/definition';
import {
  toDate,
  toPercent,
  toPhrase,
  toRupees,
  type DisplayText,
} from '../model/displayText';
import {
  createAmountField,
  createDateField,
  createFundField,
  type DateField,
} from '../model/fields';
import type { CalculatorResult, InputError } from '../model/result';
import { listFaceValueNotes } from './fundParts';
import { toRupeeFigure } from './resultParts';
import { CRORE, LAKH } from './sharedFields';

const DEFAULT_MONTH_COUNT = 5 * MONTHS_PER_YEAR;

function createRangeFields(
  today: CalendarDate,
): Record<keyof DateRange, DateField> {
  const startDate = addCalendarMonths(today, -DEFAULT_MONTH_COUNT);
  return {
    startDate: createDateField('labels.startDate', startDate, today),
    endDate: createDateField('labels.endDate', today, today),
  };
}

function listRangeWarnings(
  requested: DateRange,
  { range, depletionDate }: PastPerformance,
): DisplayText[] {
  const warnings: DisplayText[] = [];
  if (range.startDate > requested.startDate) {
    warnings.push(
      toPhrase('warnings.startMoved', { date: toDate(range.startDate) }),
    );
  }
  if (countDaysBetween(range.endDate, requested.endDate) > MAX_NAV_GAP_DAYS) {
    warnings.push(
      toPhrase('warnings.endMoved', { date: toDate(range.endDate) }),
    );
  }
  if (depletionDate) {
    warnings.push(
      toPhrase('warnings.unitsRanOut', { date: toDate(depletionDate) }),
    );
  }
  return warnings;
}

function buildPastResult(
  requested: DateRange,
  outcome: PastPerformanceOutcome,
  histories: FundHistory[],
): CalculatorResult | InputError<keyof DateRange> {
  if (requested.endDate <= requested.startDate) {
    return { fieldName: 'endDate', message: 'errors.afterStart' };
  }
  if (outcome.status === 'outOfRange') {
    return { fieldName: 'startDate', message: 'errors.noNavsInRange' };
  }
  if (outcome.status === 'gap') {
    const message = toPhrase('errors.navGap', { date: toDate(outcome.date) });
    return { fieldName: 'startDate', message };
  }

  const { points, finalPoint, range, xirr } = outcome;
  const { investedAmount, withdrawnAmount, value } = finalPoint;
  const hasWithdrawals = withdrawnAmount > 0;
  const flowLabel = hasWithdrawals ? 'labels.withdrawn' : 'labels.invested';
  const flowKey = hasWithdrawals ? 'withdrawnAmount' : 'investedAmount';
  const yearEndPoints = points.filter(
    (point, index) =>
      point.date.slice(0, 4) !== points[index + 1]?.date.slice(0, 4),
  );
  return {
    headline: toRupeeFigure(
      toPhrase('headlines.valueOn', { date: toDate(range.endDate) }),
      value,
    ),
    statistics: [
      toRupeeFigure(flowLabel, finalPoint[flowKey]),
      toRupeeFigure('labels.gain', value + withdrawnAmount - investedAmount),
      {
        label: 'labels.xirr',
        value: xirr === null ? 'labels.notAvailable' : toPercent(xirr * 100),
      },
    ],
    warnings: listRangeWarnings(requested, outcome),
    charts: [
      {
        kind: 'line',
        title: 'titles.valueOverTime',
        dates: points.map(point => point.date),
        yUnit: 'rupeesInWords',
        series: [
          {
            label: 'labels.value',
            color: 'emerald',
            values: points.map(point => point.value),
          },
          {
            label: flowLabel,
            color: 'amber',
            values: points.map(point => point[flowKey]),
          },
        ],
      },
    ],
    tables: [
      {
        title: 'titles.yearlyTable',
        columns: ['labels.date', flowLabel, 'labels.value'],
        rows: yearEndPoints.map(point => ({
          cells: [
            toDate(point.date),
            toRupees(point[flowKey]),
            toRupees(point.value),
          ],
        })),
      },
    ],
    assumptions: [
      'notes.nextNav',
      histories.some(history => history.dividends.length > 0)
        ? 'notes.dividendsReinvested'
        : 'notes.navOnly',
      ...histories.flatMap(history => listFaceValueNotes(history, range)),
      'notes.beforeCharges',
    ],
  };
}

export const pastSip = defineCalculator({
  isFundMaterial: true,
  getFields: ({ today }) => ({
    fund: createFundField('labels.fund'),
    monthlyAmount: createAmountField('labels.monthlyAmount', 10_000, 5 * LAKH),
    ...createRangeFields(today),
  }),
  calculate: ({ fund, ...plan }) =>
    buildPastResult(
      plan,
      calculatePastSip({ ...plan, navs: fund.totalReturnNavs }),
      [fund],
    ),
});

export const pastSwp = defineCalculator({
  isFundMaterial: true,
  getFields: ({ today }) => ({
    fund: createFundField('labels.fund'),
    principal: createAmountField('labels.investment', 10 * LAKH, 10 * CRORE),
    monthlyAmount: createAmountField(
      'labels.monthlyWithdrawal',
      8000,
      10 * LAKH,
    ),
    ...createRangeFields(today),
  }),
  calculate({ fund, ...plan }) {
    if (plan.monthlyAmount > plan.principal) {
      return { fieldName: 'monthlyAmount', message: 'errors.aboveInvestment' };
    }
    const outcome = calculatePastSwp({ ...plan, navs: fund.totalReturnNavs });
    return buildPastResult(plan, outcome, [fund]);
  },
});

export const pastStp = defineCalculator({
  isFundMaterial: true,
  getFields: ({ today }) => ({
    sourceFund: createFundField('labels.sourceFund'),
    fund: createFundField('labels.targetFund'),
    principal: createAmountField('labels.investment', 10 * LAKH, 10 * CRORE),
    monthlyAmount: createAmountField(
      'labels.monthlyTransfer',
      15_000,
      10 * LAKH,
    ),
    ...createRangeFields(today),
  }),
  calculate({ sourceFund, fund, ...plan }) {
    if (sourceFund.fund.code === fund.fund.code) {
      return { fieldName: 'fund', message: 'errors.sameFund' };
    }
    if (plan.monthlyAmount > plan.principal) {
      return { fieldName: 'monthlyAmount', message: 'errors.aboveInvestment' };
    }
    const outcome = calculatePastStp({
      ...plan,
      navs: sourceFund.totalReturnNavs,
      targetNavs: fund.totalReturnNavs,
    });
    return buildPastResult(plan, outcome, [sourceFund, fund]);
  },
});
