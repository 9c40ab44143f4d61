import { randomBytes } from 'node:crypto';
import { subHours } from 'date-fns';

import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/problem.js';
import {
  PUBLIC_DIRECTORY_NAME,
  getAccountPath,
} from '../../storage/mediaStorage.js';
import { enqueueImageOperation } from '../../utils/imageQueue.js';
import { lockAccount } from '../account/repository.js';
import { normalizeImage } from './image.js';
import {
  deleteUnreferencedMediaRows,
  insertMediaFile,
  listMediaPaths,
} from './repository.js';

export const MAX_FILES_PER_ACCOUNT = 30;
/** Leaves time for the profile that uses an upload to arrive. */
const UNREFERENCED_RETENTION_HOURS = 24;

/** Removes the uploads that no profile has used for a day, of one account or of all. */
export async function removeUnreferencedMedia(
  { database, mediaStorage }: Dependencies,
  accountId?: string,
): Promise<void> {
  const createdBefore = subHours(new Date(), UNREFERENCED_RETENTION_HOURS);
  await database.transaction().execute(async transaction => {
    // The rows commit last, so a failed removal is tried again at the next run.
    for (const path of await deleteUnreferencedMediaRows(
      transaction,
      createdBefore,
      accountId,
    )) {
      await mediaStorage.removePath(path);
    }
  });
}

/** Stores a photo or logo under an unguessable name and returns its public URL. */
export async function storeImage(
  dependencies: Dependencies,
  accountId: string,
  upload: Buffer,
): Promise<string> {
  const { database, mediaStorage } = dependencies;
  const { bytes, extension } = await enqueueImageOperation(() =>
    normalizeImage(upload),
  );
  const path = getAccountPath(
    accountId,
    PUBLIC_DIRECTORY_NAME,
    `${randomBytes(16).toString('hex')}.${extension}`,
  );

  await removeUnreferencedMedia(dependencies, accountId);
  await database.transaction().execute(async transaction => {
    await lockAccount(transaction, accountId);
    if (
      (await listMediaPaths(transaction, accountId)).length >=
      MAX_FILES_PER_ACCOUNT
    ) {
      throw new HttpError(
        429,
        'media_quota_exceeded',
        `An account may store ${MAX_FILES_PER_ACCOUNT} images; unused ones expire after ${UNREFERENCED_RETENTION_HOURS} hours`,
        {
          retryAfterSeconds: 60 * 60,
        },
      );
    }
    await insertMediaFile(transaction, {
      path,
      accountId,
      byteCount: bytes.length,
    });
    await mediaStorage.writeFile(path, bytes);
  });
  return mediaStorage.getUrl(path);
}
