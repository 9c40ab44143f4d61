import { addMonths } from 'date-fns';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/financeArbitraries';
import { addCalendarMonths, listMonthlyDates, toCalendarDate } from './dates';

describe('addCalendarMonths', () => {
  it('agrees with date-fns', () => {
    assertProperty(
      fc.property(
        fc.nat(40_000),
        fc.integer({ min: -480, max: 480 }),
        (dayIndex, monthCount) => {
          const date = new Date(1950, 0, 1 + dayIndex);
          expect(addCalendarMonths(toCalendarDate(date), monthCount)).toBe(
            toCalendarDate(addMonths(date, monthCount)),
          );
        },
      ),
      2000,
    );
  });
});

describe('listMonthlyDates', () => {
  it('returns to the 31st after a shorter month', () => {
    expect(listMonthlyDates('2027-01-31', '2027-04-30')).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });
});
