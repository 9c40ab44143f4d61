import { sql } from 'kysely';
import { onTestFinished } from 'vitest';

import type { Database } from '../../src/database/connection.js';
import type { SyncResponse } from '../../src/modules/sync/schemas.js';
import type { TestAccount } from '../support/accounts.js';
import {
  startServerProcess,
  type ServerProcess,
} from '../support/serverProcess.js';

const FAST_RECOVERY_ENVIRONMENT = { JOB_RECOVERY_SECONDS: '3' };

/** Starts a server process that is killed when the current test ends. */
export async function startProcessForTest(
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const server = await startServerProcess({
    ...FAST_RECOVERY_ENVIRONMENT,
    ...environment,
  });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export async function countJobs(
  database: Database,
  taskName: string,
): Promise<number> {
  const { rows } =
    await sql`select from graphile_worker.jobs where task_identifier = ${taskName}`.execute(
      database,
    );
  return rows.length;
}

/** Pulls every page and returns the ids of the account's records, sorted. */
export async function pullRecordIds(
  { request }: ServerProcess,
  account: TestAccount,
): Promise<string[]> {
  const ids: string[] = [];
  let page: Pick<SyncResponse, 'cursor' | 'hasMore' | 'changes'> = {
    cursor: 0,
    hasMore: true,
    changes: [],
  };
  while (page.hasMore) {
    page = (
      await request
        .post('/sync')
        .set(account.headers)
        .send({ cursor: page.cursor, mutations: [] })
        .expect(200)
    ).body as SyncResponse;
    ids.push(...page.changes.map(change => change.record.id));
  }
  return ids.sort();
}
