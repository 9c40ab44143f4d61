import type { JobHelpers } from 'graphile-worker';
import { sql } from 'kysely';

import type { Database } from '../database/connection.js';

export interface JobTask {
  name: string;
  /** A crontab expression in UTC. One process runs each occurrence. */
  schedule?: string;
  /** A job can run more than once, so it must be idempotent. A rejection schedules a retry. */
  run: (payload: unknown, helpers: JobHelpers) => Promise<void>;
}

interface JobOptions {
  maxAttempts?: number;
  /** Replaces a pending job that has the same key. */
  jobKey?: string;
  runAt?: Date;
}

/** Queues a job. When `database` is a transaction, the job exists only if that commits. */
export async function addJob(
  database: Database,
  taskName: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify(payload)}::json,
      run_at => ${options.runAt ?? null}::timestamptz,
      max_attempts => ${options.maxAttempts ?? null}::integer,
      job_key => ${options.jobKey ?? null}::text
    )`.execute(database);
}
