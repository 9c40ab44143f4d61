import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import { HttpError, createAccountDeletedError } from '../../http/problem.js';
import type { Session } from '../../http/route.js';
import { computeSha256 } from '../../utils/hashing.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_EXPIRY_TIME = sql<Date>`now() - interval '90 days'`;
/** `last_used_at` is written at most hourly, so that most requests only read. */
const REFRESH_THRESHOLD_TIME = sql<Date>`now() - interval '1 hour'`;

/** Creates a session and returns its token. Only the token's hash is stored. */
export async function createSession(
  database: Database,
  accountId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ tokenHash: computeSha256(token), accountId })
    .execute();
  return token;
}

export async function deleteSession(
  database: Database,
  tokenHash: Buffer,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', IDLE_EXPIRY_TIME)
    .execute();
}

async function isDeletedAccountToken(
  database: Database,
  tokenHash: Buffer,
): Promise<boolean> {
  const row = await database
    .selectFrom('deletedAccountTokens')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return row !== undefined;
}

/** Throws a 410 error for the token of a deleted account, and 401 for any other invalid token. */
export async function authenticateRequest(
  database: Database,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader ?? '')?.[1];
  if (!token) {
    throw new HttpError(
      401,
      'unauthorized',
      'Expected an Authorization header with a bearer token',
    );
  }
  const tokenHash = computeSha256(token);
  const session = await database
    .selectFrom('sessions')
    .select(builder => [
      'accountId',
      builder('lastUsedAt', '<', REFRESH_THRESHOLD_TIME).as('needsRefresh'),
    ])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', IDLE_EXPIRY_TIME)
    .executeTakeFirst();
  if (!session) {
    throw (await isDeletedAccountToken(database, tokenHash))
      ? createAccountDeletedError()
      : new HttpError(401, 'unauthorized', 'The token is unknown or expired');
  }
  if (session.needsRefresh) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: sql`now()` })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { accountId: session.accountId, tokenHash };
}
