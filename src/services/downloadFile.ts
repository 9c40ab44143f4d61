import { DownloadError } from '../api/errors';
import type { DownloadRequest, FileSystem } from '../platform/fileSystem';

/** Rejects with DownloadError, which the app reports as a network failure. */
export function downloadFile(
  fileSystem: FileSystem,
  request: DownloadRequest,
): Promise<void> {
  return fileSystem.downloadFile(request).catch((cause: unknown) => {
    throw new DownloadError(request.url, cause);
  });
}
