import type { FilePath } from '../../platform/fileSystem';

export function getDatabaseName(userId: string): string {
  return `account-${userId}.db`;
}

export function getFileDirectory(userId: string): FilePath {
  return `documents/accounts/${userId}`;
}

/** Holds the files of one creation, and is removed when the creation is deleted on any phone. */
export function getCreationDirectory(
  fileDirectory: FilePath,
  creationId: string,
): FilePath {
  return `${fileDirectory}/creations/${creationId}`;
}
