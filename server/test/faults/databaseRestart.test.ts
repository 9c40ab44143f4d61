import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';

import { createDatabase, createPool } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { addJob } from '../../src/jobs/task.js';
import { createSignedInAccount } from '../support/accounts.js';
import { startPostgresCluster } from '../support/postgresCluster.js';
import { buildClientMutation } from '../support/syncClient.js';
import { lockTable } from '../support/tableLock.js';
import { waitUntil } from '../support/waitUntil.js';
import { countJobs, pullRecordIds, startProcessForTest } from './support.js';

const cluster = await startPostgresCluster();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pehchaan-media-'));
afterAll(async () => {
  await cluster.remove();
  await rm(mediaDirectory, { recursive: true });
});
await migrateDatabase(cluster.url);
const database = createDatabase(createPool(cluster.url));

const startProcess = () =>
  startProcessForTest({
    DATABASE_URL: cluster.url,
    MEDIA_DIRECTORY: mediaDirectory,
  });

it('answers 503 while PostgreSQL is down, and recovers by itself', async () => {
  const { request } = await startProcess();

  await cluster.crash();
  const response = await request.get('/health');
  await cluster.start();

  expect(response.status).toBe(503);
  expect(response.headers['retry-after']).toBeDefined();
  await waitUntil(
    'the server is healthy',
    async () => (await request.get('/health')).ok,
  );
});

it('loses no write that either of two processes acknowledged around a crash', async () => {
  const servers = await Promise.all([startProcess(), startProcess()]);
  const account = await createSignedInAccount(database);
  const acknowledgedIds: string[] = [];
  const statuses = new Set<number>();
  let isWriting = true;
  const writers = [...servers, ...servers].map(async ({ request }) => {
    while (isWriting) {
      const mutation = buildClientMutation();
      const { status } = await request
        .post('/sync')
        .set(account.headers)
        .send({ cursor: 0, mutations: [mutation] });
      statuses.add(status);
      if (status === 200) {
        acknowledgedIds.push(mutation.record.id);
      }
    }
  });
  await waitUntil('writes are flowing', () => acknowledgedIds.length > 20);

  await cluster.crash();
  const countBeforeRestart = acknowledgedIds.length;
  await cluster.start();
  await waitUntil(
    'writes have resumed',
    () => acknowledgedIds.length > countBeforeRestart + 20,
  );
  isWriting = false;
  await Promise.all(writers);

  expect(statuses).toEqual(new Set([200, 503]));
  expect(await pullRecordIds(servers[0], account)).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );
});

it('finishes the job that the crash interrupted', async () => {
  await startProcess();
  const lock = await lockTable(database, 'media_files');
  await addJob(database, 'removeUnreferencedMedia', {});
  await lock.waitUntilBlocked();

  await cluster.crash();
  await cluster.start();

  expect(await countJobs(database, 'removeUnreferencedMedia')).toBe(1);
  await waitUntil(
    'the job has finished',
    async () => (await countJobs(database, 'removeUnreferencedMedia')) === 0,
  );
});
