import { differenceInCalendarMonths } from 'date-fns';
import type { Policy } from '../database/records';
import {
  addCalendarDays,
  addCalendarMonths,
  parseCalendarDate,
  type CalendarDate,
} from './dates';

type PaymentMode = Policy['mode'];

const MONTHS_PER_INSTALMENT: Record<Exclude<PaymentMode, 'single'>, number> = {
  yearly: 12,
  half: 6,
  quarterly: 3,
  monthly: 1,
};

interface DueDateQuery {
  startDate: CalendarDate;
  mode: PaymentMode;
  afterDate: CalendarDate;
}

/**
 * Returns the first due date later than `afterDate`, or null for a single premium.
 * Due dates are whole periods after `startDate`, so the 31st returns after a shorter month.
 */
export function getNextDueDate({
  startDate,
  mode,
  afterDate,
}: DueDateQuery): CalendarDate | null {
  if (mode === 'single') {
    return null;
  }

  const periodMonthCount = MONTHS_PER_INSTALMENT[mode];
  const getDueDate = (periodCount: number): CalendarDate =>
    addCalendarMonths(startDate, periodCount * periodMonthCount);

  const elapsedMonthCount = differenceInCalendarMonths(
    parseCalendarDate(afterDate),
    parseCalendarDate(startDate),
  );
  const periodCount = Math.max(
    1,
    Math.floor(elapsedMonthCount / periodMonthCount),
  );
  const dueDate = getDueDate(periodCount);
  return dueDate > afterDate ? dueDate : getDueDate(periodCount + 1);
}

/** Like `getNextDueDate`, but null once the policy has matured. */
export function getDueDateBeforeMaturity(
  {
    startDate,
    mode,
    maturityDate,
  }: Omit<DueDateQuery, 'afterDate'> & Pick<Policy, 'maturityDate'>,
  afterDate: CalendarDate,
): CalendarDate | null {
  const dueDate = getNextDueDate({ startDate, mode, afterDate });
  return dueDate && maturityDate && dueDate >= maturityDate ? null : dueDate;
}

/**
 * Returns the due date that follows `nextDue`, or null when none remains.
 * Without a start date, or off its schedule, `nextDue` starts a schedule of its own.
 */
export function getFollowingDueDate({
  startDate,
  mode,
  nextDue,
  maturityDate,
}: Pick<
  Policy,
  'startDate' | 'mode' | 'nextDue' | 'maturityDate'
>): CalendarDate | null {
  if (!nextDue) {
    return null;
  }
  const isOnSchedule =
    startDate !== null &&
    getNextDueDate({
      startDate,
      mode,
      afterDate: addCalendarDays(nextDue, -1),
    }) === nextDue;
  return getDueDateBeforeMaturity(
    { startDate: isOnSchedule ? startDate : nextDue, mode, maturityDate },
    nextDue,
  );
}
