import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
} from 'graphile-worker';

import type { Dependencies } from '../dependencies.js';
import { createTasks } from './tasks.js';

export interface JobWorker {
  stop: () => Promise<void>;
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { config, logger, pool } = dependencies;
  const tasks = createTasks(dependencies);
  const logLevels = {
    error: 'error',
    warning: 'warn',
    info: 'debug',
    debug: 'debug',
  } as const;
  return {
    pgPool: pool,
    concurrency: config.JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message) => logger[logLevels[level]](message),
    ),
    taskList: Object.fromEntries(tasks.map(task => [task.name, task.run])),
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule }] : [],
      ),
    ),
  };
}

export async function startJobWorker(
  dependencies: Dependencies,
): Promise<JobWorker> {
  const runner = await run(createRunnerOptions(dependencies));
  return { stop: () => runner.stop() };
}
