import type { Response } from 'express';

import { createNotFoundError } from './problem.js';

const MISSING_FILE_CODES = new Set([
  'ENOENT',
  'ENOTDIR',
  'EISDIR',
  'ENAMETOOLONG',
]);

/** Sends a file with ETag and range support. A missing file rejects with a 404 error. */
export function sendFile(
  response: Response,
  rootDirectory: string,
  relativePath: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const options = { root: rootDirectory, cacheControl: false };
    response.sendFile(
      relativePath,
      options,
      (error?: NodeJS.ErrnoException) => {
        if (
          !error ||
          error.code === 'ECONNABORTED' ||
          error.syscall === 'write'
        ) {
          resolve();
        } else {
          reject(
            MISSING_FILE_CODES.has(error.code ?? '')
              ? createNotFoundError('The file does not exist')
              : error,
          );
        }
      },
    );
  });
}
