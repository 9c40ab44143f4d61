import { sql } from 'kysely';
import { expect, it } from 'vitest';

import {
  buildClientMutation,
  postSync,
} from '../../../test/support/syncClient.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { selectRecords } from './repository.js';

const server = await startTestServer();

async function createAccountWithClients() {
  const account = await server.signIn();
  const mutations = Array.from({ length: 500 }, () => buildClientMutation());
  await postSync(server, account, { mutations });
  return {
    accountId: account.accountId,
    ids: mutations.map(mutation => mutation.record.id),
  };
}

it('reads one row per key in an account that is newer than the table statistics', async () => {
  for (let index = 0; index < 10; index++) {
    await createAccountWithClients();
  }
  await sql`analyze sync_records`.execute(server.database);
  const { accountId, ids } = await createAccountWithClients();
  const keys = ids.slice(-10).map(id => ({ entity: 'client' as const, id }));

  const readRowCount = await server.database
    .transaction()
    .execute(async transaction => {
      const countReadRows = async () => {
        const { rows } = await sql<{ rowCount: number }>`
        select (seq_tup_read + idx_tup_fetch)::integer as row_count from pg_stat_xact_user_tables where relname = 'sync_records'
      `.execute(transaction);
        return rows[0]?.rowCount ?? NaN;
      };
      const initialCount = await countReadRows();
      await selectRecords(transaction, accountId, keys, []);
      return (await countReadRows()) - initialCount;
    });

  expect(readRowCount).toBe(10);
});
