import { addMinutes } from 'date-fns';

import type { Dependencies } from '../../dependencies.js';
import { addJob } from '../../jobs/task.js';
import { getAccountPath } from '../../storage/mediaStorage.js';
import { lockRevision } from '../sync/repository.js';
import {
  copyTokenHashes,
  deleteAccountRow,
  lockAccount,
} from './repository.js';
import { REMOVE_ACCOUNT_FILES_TASK } from './tasks.js';

/** Longer than any render, which could write its output after the first removal. */
const SECOND_REMOVAL_DELAY_MINUTES = 10;

export async function deleteAccount(
  { database, logger, mediaStorage }: Dependencies,
  accountId: string,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await lockAccount(transaction, accountId);
    // A sync in progress holds this lock and still needs the account's row, so it must finish first.
    await lockRevision(transaction, accountId);
    await copyTokenHashes(transaction, accountId);
    await deleteAccountRow(transaction, accountId);
    // The job commits with the deletion, so the files are removed even if this process dies now.
    await addJob(
      transaction,
      REMOVE_ACCOUNT_FILES_TASK,
      { accountId },
      { runAt: addMinutes(new Date(), SECOND_REMOVAL_DELAY_MINUTES) },
    );
  });
  await mediaStorage
    .removePath(getAccountPath(accountId))
    .catch((error: unknown) => {
      logger.warn(
        { error },
        'Account file removal failed; the queued job will retry it',
      );
    });
}
