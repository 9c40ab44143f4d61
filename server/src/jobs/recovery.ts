import { sql } from 'kysely';

import type { Database } from '../database/connection.js';

export async function recordHeartbeat(
  database: Database,
  workerId: string,
): Promise<void> {
  const heartbeatAt = sql<Date>`now()`;
  await database
    .insertInto('jobWorkers')
    .values({ id: workerId, heartbeatAt })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ heartbeatAt }))
    .execute();
}

/**
 * Unlocks the jobs of workers that have been silent for `timeoutSeconds`. graphile-worker by
 * itself leaves the job of a killed process locked for four hours.
 */
export async function unlockAbandonedJobs(
  database: Database,
  timeoutSeconds: number,
): Promise<void> {
  const deadline = sql<Date>`now() - make_interval(secs => ${timeoutSeconds})`;
  await database
    .deleteFrom('jobWorkers')
    .where('heartbeatAt', '<', deadline)
    .execute();
  // After a database restart every heartbeat is late, so live workers get one timeout to report.
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < ${deadline}
        and pg_postmaster_start_time() < ${deadline}
        and locked_by not in (select id from job_workers)
    ))`.execute(database);
}
