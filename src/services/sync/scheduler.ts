/** Lets several edits in quick succession share one request. */
export const WRITE_DELAY_MS = 400;
/** Brings in other phones' changes and website enquiries while the app stays open. */
export const POLL_INTERVAL_MS = 5 * 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 2 * 60_000;

interface Scheduler {
  /** Runs the task now, or once more after the current run. Resolves to whether that run succeeded. */
  runNow(): Promise<boolean>;
  /** Runs the task shortly, unless a retry is already waiting. */
  runSoon(): void;
  /** Timers run only while enabled. Enabling runs the task at once. */
  setEnabled(isEnabled: boolean): void;
  /** Ends scheduling for good, and resolves when the current run has ended. */
  stop(): Promise<void>;
}

/** Exponential, between half and all of the nominal delay so that phones do not retry together. */
export function getRetryDelay(
  failureCount: number,
  randomFraction: number,
): number {
  const nominalDelay = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (nominalDelay * (1 + randomFraction)) / 2;
}

/** Runs one `task` at a time. The task resolves to whether it succeeded, and never rejects. */
export function createScheduler(task: () => Promise<boolean>): Scheduler {
  let isEnabled = false;
  let isStopped = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve(true);
  let queuedRun: Promise<boolean> | null = null;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleRun(delayMs: number): void {
    cancelTimer();
    if (isEnabled && !isStopped) {
      timer = setTimeout(runNow, delayMs);
    }
  }

  async function runTask(): Promise<boolean> {
    queuedRun = null;
    cancelTimer();
    const isSuccess = !isStopped && (await task());
    failureCount = isSuccess ? 0 : failureCount + 1;
    if (!isSuccess) {
      scheduleRun(getRetryDelay(failureCount, Math.random()));
    } else if (timer === undefined) {
      scheduleRun(POLL_INTERVAL_MS);
    }
    return isSuccess;
  }

  function runNow(): Promise<boolean> {
    queuedRun ??= lastRun.then(runTask);
    lastRun = queuedRun;
    return queuedRun;
  }

  return {
    runNow,
    runSoon() {
      if (failureCount === 0 || timer === undefined) {
        scheduleRun(WRITE_DELAY_MS);
      }
    },
    setEnabled(value) {
      isEnabled = value;
      cancelTimer();
      if (isEnabled) {
        failureCount = 0;
        runNow();
      }
    },
    async stop() {
      isStopped = true;
      cancelTimer();
      await lastRun;
    },
  };
}
