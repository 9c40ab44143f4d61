import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import {
  ROUTES,
  buildSample,
  createSampleAgent,
  sendSample,
  type SampleAgent,
} from '../../../test/support/sampleRequests.js';
import { startSampleServer } from '../../../test/support/sampleServer.js';
import {
  buildClientMutation,
  postSync,
} from '../../../test/support/syncClient.js';
import { lockTable } from '../../../test/support/tableLock.js';
import { getAccountPath } from '../../storage/mediaStorage.js';

const server = await startSampleServer();
const { database, dependencies } = server;

const SESSION_ENDING_OPERATIONS = ['logout', 'deleteAccount'];

/** Calls every route of the route table as one agent. */
async function createFilledAccount() {
  const agent = await createSampleAgent(server);
  const routes = ROUTES.filter(
    route => !SESSION_ENDING_OPERATIONS.includes(route.operationId),
  );
  for (const route of routes) {
    await sendSample(
      server,
      route,
      await buildSample(server, route, agent),
      agent.headers,
    );
    await server.request
      .post(`/website/${agent.slug}/publish`)
      .set(agent.headers);
  }
  await server.runJobs();
  return agent;
}

/** Counts the rows of every table in the schema, so that a table added later is included. */
async function countRows() {
  const tables = await database.introspection.getTables();
  const counts: Record<string, number> = {};
  for (const { name } of tables.filter(table => table.schema === 'public')) {
    const { rows } = await sql<{
      count: number;
    }>`select count(*)::integer from ${sql.id(name)}`.execute(database);
    counts[name] = rows[0]?.count ?? 0;
  }
  return counts;
}

async function listMediaPaths() {
  const paths = await readdir(dependencies.config.MEDIA_DIRECTORY, {
    recursive: true,
  });
  return paths.filter(path => path !== 'accounts').sort();
}

const deleteAccount = (agent: SampleAgent) =>
  server.request.delete('/account').set(agent.headers).expect(204);

it('fills every table that has an account_id, so that the next test misses none', async () => {
  const initialCounts = await countRows();
  await createFilledAccount();
  const counts = await countRows();

  const tables = await database.introspection.getTables();
  const accountTables = tables
    .filter(table => table.columns.some(column => column.name === 'account_id'))
    .map(table => table.name);

  expect(accountTables).toContain('sync_records');
  expect(
    accountTables.filter(name => counts[name] === initialCounts[name]),
  ).toEqual([]);
});

it("leaves no row or file but the token hashes, and keeps other accounts' data", async () => {
  await createFilledAccount();
  const initialCounts = await countRows();
  const initialPaths = await listMediaPaths();
  const agent = await createFilledAccount();
  const sessions = await database
    .selectFrom('sessions')
    .select('tokenHash')
    .where('accountId', '=', agent.accountId)
    .execute();

  await deleteAccount(agent);

  expect(await countRows()).toEqual({
    ...initialCounts,
    deleted_account_tokens:
      (initialCounts.deleted_account_tokens ?? 0) + sessions.length,
    // Counters under an HMAC, which expire within a day. Erasing them would let a deletion reset a limit.
    rate_limits: expect.any(Number),
  });
  expect(await listMediaPaths()).toEqual(initialPaths);
});

it('removes a file that a render wrote after the deletion', async () => {
  const initialPaths = await listMediaPaths();
  const agent = await createSampleAgent(server);
  await deleteAccount(agent);
  await dependencies.mediaStorage.writeFile(
    getAccountPath(agent.accountId, 'videos', 'late.mp4'),
    Buffer.from('video'),
  );

  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    database,
  );
  await server.runJobs();

  expect(await listMediaPaths()).toEqual(initialPaths);
});

it("answers the account's other phones with 410", async () => {
  const agent = await createSampleAgent(server);
  const otherPhone = await server.signIn(agent.identifier);

  await deleteAccount(agent);

  const { body } = await server.request
    .get('/profile')
    .set(otherPhone.headers)
    .expect(410);
  expect(body.code).toBe('account_deleted');
});

it('lets the identifier start again with an empty account', async () => {
  const agent = await createSampleAgent(server);
  await deleteAccount(agent);

  const newAccount = await server.signIn(agent.identifier);

  expect(newAccount.accountId).not.toBe(agent.accountId);
  await server.request.get('/profile').set(newAccount.headers).expect(404);
});

it('waits for a sync in progress instead of deadlocking with it', async () => {
  const agent = await createSampleAgent(server);
  await postSync(server, agent, { mutations: [buildClientMutation()] });
  const lock = await lockTable(database, 'sync_records');
  const pendingSync = postSync(server, agent, {
    mutations: [buildClientMutation()],
  });
  await lock.waitUntilBlocked(1);
  const pendingDeletion = deleteAccount(agent).then();
  await lock.waitUntilBlocked(2);

  await lock.release();

  expect((await pendingSync).results).toMatchObject([{ status: 'applied' }]);
  expect((await pendingDeletion).status).toBe(204);
});

it('answers writes that race with the deletion without a 5xx', async () => {
  const agent = await createSampleAgent(server);
  const writeRoutes = ROUTES.filter(
    route => route.method !== 'get' && route.operationId !== 'logout',
  );
  const samples = await Promise.all(
    writeRoutes.map(async route => ({
      route,
      sample: await buildSample(server, route, agent),
    })),
  );

  const responses = await Promise.all(
    samples.map(({ route, sample }) =>
      sendSample(server, route, sample, agent.headers),
    ),
  );

  expect(responses.filter(response => response.status >= 500)).toEqual([]);
  expect(
    (await listMediaPaths()).filter(path => path.includes(agent.accountId)),
  ).toEqual([]);
});
