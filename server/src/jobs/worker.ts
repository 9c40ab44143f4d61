import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';

import type { Dependencies } from '../dependencies.js';
import { recordHeartbeat, unlockAbandonedJobs } from './recovery.js';
import { createTasks } from './tasks.js';

const HEARTBEATS_PER_RECOVERY_PERIOD = 3;
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

interface JobWorker {
  /** Resolves when the jobs in progress have finished. */
  stop: () => Promise<void>;
}

interface ActiveRunner extends JobWorker {
  /** The value of `locked_by` on this runner's jobs. */
  id: string;
  hasExited: boolean;
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { config, logger, pool } = dependencies;
  const tasks = createTasks(dependencies);
  const schedules = tasks.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return {
    pgPool: pool,
    concurrency: config.JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message) => logger[LOG_LEVELS[level]](message),
    ),
    taskList: Object.fromEntries(tasks.map(task => [task.name, task.run])),
    parsedCronItems: parseCronItems(schedules),
    // Without batching, a job that ends while the database is down causes an unhandled rejection.
    // With it, the runner exits, and startJobWorker replaces it.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

async function startRunner(dependencies: Dependencies): Promise<ActiveRunner> {
  const events = new EventEmitter() as WorkerEvents;
  let id = '';
  events.once('pool:create', ({ workerPool }) => (id = workerPool.id));
  const runner = await run({ ...createRunnerOptions(dependencies), events });
  const activeRunner = { id, hasExited: false, stop: () => runner.stop() };
  events.once('stop', () => (activeRunner.hasExited = true));
  return activeRunner;
}

/** Runs jobs, replaces a runner that a database outage ended, and recovers other processes' jobs. */
export async function startJobWorker(
  dependencies: Dependencies,
): Promise<JobWorker> {
  const { config, database, logger } = dependencies;
  const intervalMs =
    (config.JOB_RECOVERY_SECONDS * 1000) / HEARTBEATS_PER_RECOVERY_PERIOD;
  const abortController = new AbortController();
  const { signal } = abortController;
  let runner = await startRunner(dependencies);
  let isStopping = false;

  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      try {
        await recordHeartbeat(database, runner.id);
        if (runner.hasExited && !isStopping) {
          runner = await startRunner(dependencies);
        }
        await unlockAbandonedJobs(database, config.JOB_RECOVERY_SECONDS);
      } catch (error) {
        logger.warn({ error }, 'Job worker heartbeat failed');
      }
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const supervision = superviseRunner();
  return {
    stop: async () => {
      // Heartbeats continue while the last jobs finish, so that no other process takes them over.
      isStopping = true;
      if (!runner.hasExited) {
        await runner.stop();
      }
      abortController.abort();
      await supervision;
    },
  };
}
