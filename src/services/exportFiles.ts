import type { FilePath, FileSystem } from '../platform/types';
import type { Account } from './account';

/** Enough for a receiving app to finish reading a file while the next ones are made. */
const KEPT_FILE_COUNT = 10;

let exportCount = 0;

/**
 * Returns an unused path for a file that is only shared, and removes the oldest such files.
 * They may name a client, so they live in the account's directory, which sign-out erases.
 */
export async function createExportPath(
  fileSystem: FileSystem,
  account: Account,
  extension: string,
): Promise<FilePath> {
  const directory: FilePath = `${account.fileDirectory}/exports`;
  const files = await fileSystem.listFiles(directory);
  const expiredFiles = files
    .sort((first, second) => second.modifiedTime - first.modifiedTime)
    .slice(KEPT_FILE_COUNT);
  await Promise.all(expiredFiles.map(file => fileSystem.removePath(file.path)));
  exportCount += 1;
  return `${directory}/pehchaan-${Date.now()}-${exportCount}.${extension}`;
}
