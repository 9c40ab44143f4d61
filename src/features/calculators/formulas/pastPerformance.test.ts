import { listMonthlyDates } from '../../../utils/dates';
import { fakeFundFeed } from '../../../../dev/fake-server/fixtures/funds';
import {
  buildFundHistory,
  findFaceValueChanges,
  type Dividend,
} from './navSeries';
import {
  calculatePastSip,
  calculatePastStp,
  calculatePastSwp,
} from './pastPerformance';

function toNavs(navsByDate: Record<string, number>) {
  return Object.entries(navsByDate).map(([date, nav]) => ({ date, nav }));
}

function listTotalReturnNavs(
  navsByDate: Record<string, number>,
  dividends: Dividend[] = [],
) {
  return buildFundHistory({
    fund: fakeFundFeed.fund,
    navs: toNavs(navsByDate),
    dividends,
  }).totalReturnNavs.map(point => point.nav);
}

const plan = {
  navs: toNavs({ '2024-01-01': 10, '2024-02-01': 20, '2024-03-01': 25 }),
  monthlyAmount: 1000,
  startDate: '2024-01-01',
  endDate: '2024-03-01',
};

describe('calculatePastSip', () => {
  it('buys units each month and values them on the end date', () => {
    expect(calculatePastSip(plan)).toMatchObject({
      finalPoint: { investedAmount: 2000, value: 150 * 25 },
    });
  });

  it('buys at the next NAV after a holiday', () => {
    const navs = toNavs({
      '2024-01-01': 10,
      '2024-01-31': 5,
      '2024-02-05': 40,
      '2024-03-01': 25,
    });
    expect(calculatePastSip({ ...plan, navs })).toMatchObject({
      finalPoint: { value: 125 * 25 },
    });
  });

  it('narrows the range to the first and last NAV', () => {
    expect(
      calculatePastSip({
        ...plan,
        startDate: '2019-06-15',
        endDate: '2026-01-01',
      }),
    ).toMatchObject({
      range: { startDate: '2024-01-01', endDate: '2024-03-01' },
      finalPoint: { investedAmount: 2000 },
    });
  });

  it('has the XIRR of a fund that grows at a constant rate', () => {
    const navs = listMonthlyDates('2015-01-05', '2025-01-05').map(date => ({
      date,
      nav: 1.12 ** (Date.parse(date) / (365 * 86_400_000)),
    }));
    expect(
      calculatePastSip({
        ...plan,
        navs,
        startDate: '2015-01-05',
        endDate: '2025-01-05',
      }),
    ).toMatchObject({ xirr: expect.closeTo(0.12, 8) });
  });

  it.each([
    [
      'before the first NAV',
      { startDate: '2020-01-01', endDate: '2021-01-01' },
    ],
    ['after the last NAV', { startDate: '2025-01-01', endDate: '2026-01-01' }],
    ['without NAVs', { navs: [] }],
  ])('has no result for a range %s', (_, changes) => {
    expect(calculatePastSip({ ...plan, ...changes })).toEqual({
      status: 'outOfRange',
    });
  });

  it('reports a gap instead of buying months late', () => {
    const navs = toNavs({ '2024-01-01': 10, '2024-12-01': 20 });
    expect(calculatePastSip({ ...plan, navs, endDate: '2024-12-01' })).toEqual({
      status: 'gap',
      date: '2024-02-01',
    });
  });
});

describe('calculatePastSwp', () => {
  it('sells units from the second month', () => {
    expect(calculatePastSwp({ ...plan, principal: 10_000 })).toMatchObject({
      finalPoint: { withdrawnAmount: 2000, value: (1000 - 50 - 40) * 25 },
      depletionDate: null,
    });
  });

  it('stops when the units run out', () => {
    expect(calculatePastSwp({ ...plan, principal: 400 })).toMatchObject({
      finalPoint: { withdrawnAmount: 800, value: 0 },
      depletionDate: '2024-02-01',
    });
  });
});

describe('calculatePastStp', () => {
  const targetNavs = toNavs({
    '2024-01-01': 100,
    '2024-02-01': 100,
    '2024-03-01': 200,
  });

  it('values both funds and counts only the principal as invested', () => {
    expect(
      calculatePastStp({ ...plan, principal: 10_000, targetNavs }),
    ).toMatchObject({
      finalPoint: { investedAmount: 10_000, value: 910 * 25 + 15 * 200 },
    });
  });

  it('starts when both funds have a NAV', () => {
    expect(
      calculatePastStp({
        ...plan,
        principal: 10_000,
        targetNavs: targetNavs.slice(1),
      }),
    ).toMatchObject({ range: { startDate: '2024-02-01' } });
  });
});

describe('buildFundHistory', () => {
  it('restates NAVs from before a face value rose a hundredfold', () => {
    expect(
      listTotalReturnNavs({ '2015-08-28': 30.25, '2015-08-30': 3026 }),
    ).toEqual([3025, 3026]);
  });

  it('restates NAVs from before a ten-for-one split', () => {
    expect(
      listTotalReturnNavs({ '2021-01-07': 4400, '2021-01-08': 436 }),
    ).toEqual([440, 436]);
  });

  it.each([
    ['a crash', { '2020-03-20': 100, '2020-03-23': 45 }],
    ['growth over years', { '2005-01-03': 10, '2025-01-03': 100 }],
  ])('does not take %s for a face-value change', (_, navsByDate) => {
    expect(findFaceValueChanges(toNavs(navsByDate))).toEqual([]);
  });

  it('shows no loss on the day that a dividend is paid', () => {
    expect(
      listTotalReturnNavs({ '2024-03-19': 20, '2024-03-20': 18 }, [
        { date: '2024-03-20', amount: 2 },
      ]),
    ).toEqual([18, 18]);
  });
});
