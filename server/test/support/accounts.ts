import { randomUUID } from 'node:crypto';

import type { Database } from '../../src/database/connection.js';
import { upsertAccount } from '../../src/modules/auth/repository.js';
import { createSession } from '../../src/modules/auth/sessions.js';

export interface TestAccount {
  accountId: string;
  identifier: string;
  token: string;
  /** For Supertest's `.set(account.headers)`. */
  headers: { Authorization: string };
}

/** Creates a session without a sign-in code. A repeated `identifier` is another phone of that account. */
export async function createSignedInAccount(
  database: Database,
  identifier = `${randomUUID()}@pehchaan.test`,
): Promise<TestAccount> {
  const accountId = await upsertAccount(database, identifier);
  const token = await createSession(database, accountId);
  return {
    accountId,
    identifier,
    token,
    headers: { Authorization: `Bearer ${token}` },
  };
}
