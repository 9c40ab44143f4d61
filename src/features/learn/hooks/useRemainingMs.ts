import { useNow } from '../../../hooks/useNow';
import { getRemainingMs, type MockSession } from '../mockSession';

const TICK_INTERVAL_MS = 1000;

/** Derived from the stored deadline, because timers stop while the app is in the background. */
export function useRemainingMs(session: MockSession): number {
  return getRemainingMs(session, useNow(TICK_INTERVAL_MS).getTime());
}
