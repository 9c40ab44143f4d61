import fc from 'fast-check';
import {
  amountArbitrary,
  assertProperty,
} from '../../../../test/support/financeArbitraries';
import { addCalendarDays } from '../../../utils/dates';
import { calculateXirr } from './xirr';

function calculateFromPairs(pairs: [string, number][]) {
  return calculateXirr(pairs.map(([date, amount]) => ({ date, amount })));
}

describe('calculateXirr', () => {
  it("matches Microsoft's example, in any order", () => {
    const rate = calculateFromPairs([
      ['2009-04-01', 2750],
      ['2008-03-01', 2750],
      ['2008-01-01', -10_000],
      ['2008-10-30', 4250],
      ['2009-02-15', 3250],
    ]);
    expect(rate).toBeCloseTo(0.373362535, 8);
  });

  it("solves a steep loss over six days, where Newton's method diverges", () => {
    expect(
      calculateFromPairs([
        ['2021-08-03', -99_995],
        ['2021-08-09', 97_642],
      ]),
    ).toBeCloseTo(-0.7651, 4);
  });

  it('is zero when the money comes back unchanged', () => {
    expect(
      calculateFromPairs([
        ['2020-01-01', -100],
        ['2023-01-01', 100],
      ]),
    ).toBe(0);
  });

  it.each<[string, [string, number][]]>([
    ['no cash flows', []],
    [
      'only payments',
      [
        ['2020-01-01', -1],
        ['2021-01-01', -1],
      ],
    ],
    [
      'only receipts',
      [
        ['2020-01-01', 0],
        ['2021-01-01', 1],
      ],
    ],
    [
      'a single day',
      [
        ['2020-01-01', -1],
        ['2020-01-01', 2],
      ],
    ],
    [
      'an invalid date',
      [
        ['2020-01-01', -1],
        ['invalid', 2],
      ],
    ],
  ])('is null for %s', (_, pairs) => {
    expect(calculateFromPairs(pairs)).toBeNull();
  });

  it('recovers any rate from -95 % to 500 %', () => {
    assertProperty(
      fc.property(
        amountArbitrary,
        fc.integer({ min: -95, max: 500 }),
        fc.integer({ min: 1, max: 14_600 }),
        (amount, percent, dayCount) => {
          const value = amount * (1 + percent / 100) ** (dayCount / 365);
          expect(
            calculateFromPairs([
              ['1990-01-01', -amount],
              [addCalendarDays('1990-01-01', dayCount), value],
            ]),
          ).toBeCloseTo(percent / 100, 6);
        },
      ),
    );
  });
});
