import { randomUUID } from 'node:crypto';

import type { Dependencies } from '../../dependencies.js';
import { HttpError, createNotFoundError } from '../../http/problem.js';
import { LANGUAGES } from '../../schemas/common.js';
import type { MediaStorage } from '../../storage/mediaStorage.js';
import { clampUpdatedAt } from '../../utils/timestamps.js';
import { lockAccount } from '../account/repository.js';
import { listMediaPaths } from '../media/repository.js';
import {
  findProfileRow,
  upsertProfileRow,
  type ProfileRow,
} from './repository.js';
import type { Profile, ProfileInput } from './schemas.js';

function toProfile(
  { accountId, photoPath, logoPath, ...fields }: ProfileRow,
  mediaStorage: MediaStorage,
): Profile {
  return {
    ...fields,
    userId: accountId,
    photoUri: photoPath && mediaStorage.getUrl(photoPath),
    logoUri: logoPath && mediaStorage.getUrl(logoPath),
    languages: fields.languages.flatMap(code =>
      LANGUAGES.filter(language => language === code),
    ),
    updatedAt: fields.updatedAt.toISOString(),
  };
}

/** Ignores the origin, so that a URL stays valid when PUBLIC_URL changes. */
function toMediaPath(url: string | null): string | null {
  return url && url.replace(/^.*\/media\/(?=.)/, '');
}

function toRow(
  { photoUri, logoUri, ...fields }: ProfileInput,
  accountId: string,
  id: string,
): ProfileRow {
  return {
    ...fields,
    id,
    accountId,
    whatsapp: fields.whatsapp ?? '',
    photoPath: toMediaPath(photoUri),
    logoPath: toMediaPath(logoUri),
    updatedAt: clampUpdatedAt(new Date(fields.updatedAt), new Date()),
  };
}

/** The later write wins. The content breaks a tie, so the order of arrival does not matter. */
function isWinningWrite(
  incomingRow: ProfileRow,
  storedRow: ProfileRow,
): boolean {
  const timeDifferenceMs =
    incomingRow.updatedAt.getTime() - storedRow.updatedAt.getTime();
  if (timeDifferenceMs !== 0) {
    return timeDifferenceMs > 0;
  }
  const sortedKeys = Object.keys(storedRow).sort();
  return (
    JSON.stringify(incomingRow, sortedKeys) >
    JSON.stringify(storedRow, sortedKeys)
  );
}

function assertMediaOwnership(row: ProfileRow, ownedPaths: string[]): void {
  for (const [field, path] of Object.entries({
    photoUri: row.photoPath,
    logoUri: row.logoPath,
  })) {
    if (path && !ownedPaths.includes(path)) {
      throw new HttpError(
        400,
        'unknown_media',
        `${field} is not a URL that POST /media returned to this account`,
      );
    }
  }
}

export async function getProfile(
  { database, mediaStorage }: Dependencies,
  accountId: string,
): Promise<Profile> {
  const row = await findProfileRow(database, accountId);
  if (!row) {
    throw createNotFoundError('The account has no profile');
  }
  return toProfile(row, mediaStorage);
}

/** Stores `input` unless a later write is already stored, and returns the winning profile. */
export async function saveProfile(
  { database, mediaStorage }: Dependencies,
  accountId: string,
  input: ProfileInput,
): Promise<Profile> {
  const winningRow = await database.transaction().execute(async transaction => {
    await lockAccount(transaction, accountId);
    const storedRow = await findProfileRow(transaction, accountId);
    const incomingRow = toRow(
      input,
      accountId,
      storedRow?.id ?? input.id ?? randomUUID(),
    );
    if (storedRow && !isWinningWrite(incomingRow, storedRow)) {
      return storedRow;
    }
    assertMediaOwnership(
      incomingRow,
      await listMediaPaths(transaction, accountId),
    );
    await upsertProfileRow(transaction, incomingRow);
    return incomingRow;
  });
  return toProfile(winningRow, mediaStorage);
}
