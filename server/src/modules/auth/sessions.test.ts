import { sql } from 'kysely';
import { expect, it } from 'vitest';

import type { TestAccount } from '../../../test/support/accounts.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { addJob } from '../../jobs/task.js';

const server = await startTestServer();

/** GET /profile answers 404 for a valid token of an account without a profile. */
async function isAccepted(account: TestAccount) {
  const { status } = await server.request.get('/profile').set(account.headers);
  return status === 404;
}

async function advanceIdleTime({ accountId }: TestAccount, dayCount: number) {
  await sql`update sessions set last_used_at = last_used_at - make_interval(days => ${dayCount}) where account_id = ${accountId}`.execute(
    server.database,
  );
}

it('answers an unknown token with 401', async () => {
  const response = await server.request
    .get('/profile')
    .auth('unknown', { type: 'bearer' })
    .expect(401);

  expect(response.headers['content-type']).toContain(
    'application/problem+json',
  );
  expect(response.body).toMatchObject({ status: 401, code: 'unauthorized' });
});

it('revokes only the session that signs out', async () => {
  const firstPhone = await server.signIn();
  const secondPhone = await server.signIn(firstPhone.identifier);

  await server.request.post('/auth/logout').set(firstPhone.headers).expect(204);

  expect(await isAccepted(firstPhone)).toBe(false);
  expect(await isAccepted(secondPhone)).toBe(true);
});

it('expires a session after 90 idle days', async () => {
  const account = await server.signIn();
  await advanceIdleTime(account, 90);

  expect(await isAccepted(account)).toBe(false);
});

it('restarts the idle time with each use', async () => {
  const account = await server.signIn();
  await advanceIdleTime(account, 89);
  await isAccepted(account);
  await advanceIdleTime(account, 89);

  expect(await isAccepted(account)).toBe(true);
});

it('removes only expired sessions in the hourly job', async () => {
  const [idleAccount, activeAccount] = [
    await server.signIn(),
    await server.signIn(),
  ];
  await advanceIdleTime(idleAccount, 91);

  await addJob(server.database, 'deleteExpiredCredentials', {});
  await server.runJobs();

  const accountIds = (
    await server.database.selectFrom('sessions').select('accountId').execute()
  ).map(row => row.accountId);
  expect(accountIds).toContain(activeAccount.accountId);
  expect(accountIds).not.toContain(idleAccount.accountId);
});
