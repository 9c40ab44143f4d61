import { Router } from 'express';

import { createNotFoundError } from '../http/problem.js';
import { sendFile } from '../http/sendFile.js';
import {
  ACCOUNTS_DIRECTORY_NAME,
  PUBLIC_DIRECTORY_NAME,
} from './mediaStorage.js';

/** A decoded path segment that is not empty, hidden or a traversal, and holds no separator. */
const SAFE_SEGMENT_PATTERN = /^[^./\\\0][^/\\\0]*$/;

function isPublicPath(segments: string[]): boolean {
  if (!segments.every(segment => SAFE_SEGMENT_PATTERN.test(segment))) {
    return false;
  }
  // NFKC and lower case, because the volume may compare names without regard to case.
  const isAccountPath =
    segments[0]?.normalize('NFKC').toLowerCase() === ACCOUNTS_DIRECTORY_NAME;
  return !isAccountPath || segments[2] === PUBLIC_DIRECTORY_NAME;
}

/** Serves MEDIA_DIRECTORY at `/media`, except the private files of accounts. */
export function createPublicMediaRouter(mediaDirectory: string): Router {
  return Router().get('/media/*segments', async (request, response) => {
    const { segments } = request.params;
    if (!isPublicPath(segments)) {
      throw createNotFoundError('The file does not exist');
    }
    response.set({
      'Cache-Control': 'public, max-age=86400',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    await sendFile(response, mediaDirectory, segments.join('/'));
  });
}
