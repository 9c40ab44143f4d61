import type { Database } from '../../database/connection.js';
import { createAccountDeletedError } from '../../http/problem.js';

/**
 * Serialises the writers of one account, and holds off its deletion, until `transaction` ends.
 * Throws a 410 error if the account has been deleted.
 */
export async function lockAccount(
  transaction: Database,
  accountId: string,
): Promise<void> {
  const account = await transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!account) {
    throw createAccountDeletedError();
  }
}

/** Keeps the hashes of the account's tokens, without a link to the account. */
export async function copyTokenHashes(
  transaction: Database,
  accountId: string,
): Promise<void> {
  await transaction
    .insertInto('deletedAccountTokens')
    .columns(['tokenHash'])
    .expression(builder =>
      builder
        .selectFrom('sessions')
        .select('tokenHash')
        .where('accountId', '=', accountId),
    )
    .execute();
}

/** Deletes the account and, through the foreign keys and the trigger on sync_revisions, all its rows. */
export async function deleteAccountRow(
  transaction: Database,
  accountId: string,
): Promise<void> {
  await transaction
    .deleteFrom('accounts')
    .where('id', '=', accountId)
    .execute();
}
