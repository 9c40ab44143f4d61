import { rm } from 'node:fs/promises';
import path from 'node:path';

import { writeFileAtomically } from '../utils/files.js';

export const ACCOUNTS_DIRECTORY_NAME = 'accounts';
/** The only subdirectory of an account that `/media` serves. Its file names are unguessable. */
export const PUBLIC_DIRECTORY_NAME = 'public';

/** Every `relativePath` is relative to MEDIA_DIRECTORY and uses forward slashes. */
export interface MediaStorage {
  /** The public URL of MEDIA_DIRECTORY, with a trailing slash. */
  baseUrl: string;
  getAbsolutePath(relativePath: string): string;
  /** For paths that the server generates. An editor's path goes through `build_media_url` in SQL. */
  getUrl(relativePath: string): string;
  writeFile(relativePath: string, bytes: Buffer): Promise<void>;
  /** Removes a file or a directory tree. A missing one is not an error. */
  removePath(relativePath: string): Promise<void>;
}

/** Returns a relative path inside the directory that is removed together with the account. */
export function getAccountPath(
  accountId: string,
  ...segments: string[]
): string {
  return path.posix.join(ACCOUNTS_DIRECTORY_NAME, accountId, ...segments);
}

export function createMediaStorage(
  mediaDirectory: string,
  publicUrl: string,
): MediaStorage {
  function getAbsolutePath(relativePath: string): string {
    const absolutePath = path.resolve(mediaDirectory, relativePath);
    if (!absolutePath.startsWith(mediaDirectory + path.sep)) {
      throw new Error(
        `relativePath "${relativePath}" is outside MEDIA_DIRECTORY`,
      );
    }
    return absolutePath;
  }

  const baseUrl = `${publicUrl}/media/`;
  return {
    baseUrl,
    getAbsolutePath,
    getUrl: relativePath => baseUrl + relativePath,
    writeFile: (relativePath, bytes) =>
      writeFileAtomically(getAbsolutePath(relativePath), bytes),
    removePath: relativePath =>
      rm(getAbsolutePath(relativePath), {
        recursive: true,
        force: true,
        maxRetries: 3,
      }),
  };
}
