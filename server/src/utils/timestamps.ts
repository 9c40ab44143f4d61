const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

/** Replaces a device time more than five minutes ahead with `now`, so it cannot block later edits. */
export function clampUpdatedAt(updatedAt: Date, now: Date): Date {
  return updatedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS
    ? now
    : updatedAt;
}
