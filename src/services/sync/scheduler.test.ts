import {
  createScheduler,
  getRetryDelay,
  POLL_INTERVAL_MS,
  WRITE_DELAY_MS,
} from './scheduler';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** The first run, which enabling causes, has ended and is not counted. */
async function startScheduler(isSuccess: boolean) {
  const task = jest.fn(async () => isSuccess);
  const scheduler = createScheduler(task);
  scheduler.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  task.mockClear();
  return { scheduler, task };
}

it('runs once for several writes in quick succession', async () => {
  const { scheduler, task } = await startScheduler(true);

  scheduler.runSoon();
  scheduler.runSoon();
  await jest.advanceTimersByTimeAsync(10 * WRITE_DELAY_MS);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs again for a write made during a run', async () => {
  const { scheduler, task } = await startScheduler(true);
  task.mockImplementationOnce(async () => {
    scheduler.runSoon();
    return true;
  });

  await scheduler.runNow();
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(task).toHaveBeenCalledTimes(2);
});

it('polls while idle', async () => {
  const { task } = await startScheduler(true);

  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(task).toHaveBeenCalledTimes(2);
});

it('retries after 2, 4 and 8 seconds', async () => {
  const { task } = await startScheduler(false);

  await jest.advanceTimersByTimeAsync(13_999);
  expect(task).toHaveBeenCalledTimes(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(task).toHaveBeenCalledTimes(3);
});

it('waits between one and two minutes after many failures', () => {
  expect([getRetryDelay(2000, 0), getRetryDelay(2000, 1)]).toEqual([
    60_000, 120_000,
  ]);
});

it('does not let a write shorten the backoff', async () => {
  const { scheduler, task } = await startScheduler(false);

  scheduler.runSoon();
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(task).not.toHaveBeenCalled();
});

it('stays idle while disabled and runs at once when enabled', async () => {
  const { scheduler, task } = await startScheduler(false);
  scheduler.setEnabled(false);
  scheduler.runSoon();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(task).not.toHaveBeenCalled();

  scheduler.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(task).toHaveBeenCalledTimes(1);
});

it('merges the requests made during a run into one further run', async () => {
  const { scheduler, task } = await startScheduler(true);
  task.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(() => resolve(true), 1000)),
  );
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(0);

  scheduler.runNow();
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(999);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(task).toHaveBeenCalledTimes(2);
});

it('never runs after it was stopped', async () => {
  const { scheduler, task } = await startScheduler(true);

  await scheduler.stop();
  await scheduler.runNow();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(task).not.toHaveBeenCalled();
});
