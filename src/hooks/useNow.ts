import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate, type CalendarDate } from '../utils/dates';

/** Returns the current time, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const refreshNow = (): void => setNow(new Date());
    const timer = setInterval(refreshNow, intervalMs);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}

/** Returns the phone's calendar date, and follows the change of day. */
export function useToday(): CalendarDate {
  return toCalendarDate(useNow());
}
