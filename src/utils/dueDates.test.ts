import fc from 'fast-check';
import { addCalendarDays } from './dates';
import {
  getDueDateBeforeMaturity,
  getFollowingDueDate,
  getNextDueDate,
} from './dueDates';

describe('getNextDueDate', () => {
  it.each([
    ['2027-01-31', '2027-02-28'],
    ['2027-02-28', '2027-03-31'],
    ['2027-03-31', '2027-04-30'],
  ])(
    'keeps the 31st of a monthly policy: after %s comes %s',
    (afterDate, expected) => {
      expect(
        getNextDueDate({ startDate: '2027-01-31', mode: 'monthly', afterDate }),
      ).toBe(expected);
    },
  );

  it.each([
    ['yearly', '2027-08-15'],
    ['half', '2027-02-15'],
    ['quarterly', '2027-02-15'],
    ['monthly', '2027-01-15'],
  ] as const)('follows the %s schedule', (mode, expected) => {
    expect(
      getNextDueDate({
        startDate: '2012-08-15',
        mode,
        afterDate: '2027-01-10',
      }),
    ).toBe(expected);
  });

  it('returns to 29 February in a leap year', () => {
    expect(
      getNextDueDate({
        startDate: '2024-02-29',
        mode: 'yearly',
        afterDate: '2027-02-28',
      }),
    ).toBe('2028-02-29');
  });

  it('treats the first premium of a future policy as paid at the start', () => {
    expect(
      getNextDueDate({
        startDate: '2027-06-01',
        mode: 'half',
        afterDate: '2027-01-10',
      }),
    ).toBe('2027-12-01');
  });

  it('returns null for a single premium', () => {
    expect(
      getNextDueDate({
        startDate: '2020-01-01',
        mode: 'single',
        afterDate: '2027-01-10',
      }),
    ).toBeNull();
  });

  it('never skips a due date', () => {
    const date = fc
      .integer({ min: 0, max: 15_000 })
      .map(dayCount => addCalendarDays('1995-01-01', dayCount));
    const anyMode = fc.constantFrom('yearly', 'half', 'quarterly', 'monthly');
    fc.assert(
      fc.property(date, date, anyMode, (startDate, afterDate, mode) => {
        const dueDate = getNextDueDate({ startDate, mode, afterDate })!;
        expect(dueDate > afterDate).toBe(true);
        expect(
          getNextDueDate({
            startDate,
            mode,
            afterDate: addCalendarDays(dueDate, -1),
          }),
        ).toBe(dueDate);
      }),
      { seed: 3 },
    );
  });
});

describe('getDueDateBeforeMaturity', () => {
  it('returns null when the next date is the maturity date', () => {
    const policy = {
      startDate: '2007-03-01',
      mode: 'yearly',
      maturityDate: '2027-03-01',
    } as const;
    expect(getDueDateBeforeMaturity(policy, '2027-01-10')).toBeNull();
  });
});

describe('getFollowingDueDate', () => {
  const policy = {
    startDate: '2027-01-31',
    mode: 'monthly',
    maturityDate: null,
  } as const;

  it('follows the start date after a short month', () => {
    expect(getFollowingDueDate({ ...policy, nextDue: '2027-02-28' })).toBe(
      '2027-03-31',
    );
  });

  it('moves a date entered off the schedule by one whole period', () => {
    expect(getFollowingDueDate({ ...policy, nextDue: '2027-02-10' })).toBe(
      '2027-03-10',
    );
  });

  it('counts from the due date of an imported policy without a start date', () => {
    expect(
      getFollowingDueDate({
        ...policy,
        startDate: null,
        nextDue: '2027-02-10',
      }),
    ).toBe('2027-03-10');
  });

  it('returns null without a due date', () => {
    expect(getFollowingDueDate({ ...policy, nextDue: null })).toBeNull();
  });
});
