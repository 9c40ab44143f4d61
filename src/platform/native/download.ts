import RNFS from 'react-native-fs';
import type { DownloadRequest } from '../types';

const TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 200;

/** Downloads to `absolutePath`, where a failure may leave a partial file. */
export function downloadToPath(
  { url, headers, signal, onProgress }: DownloadRequest,
  absolutePath: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const failDownload = (reason: string): void =>
      reject(new Error(`Download of ${url} ${reason}`));
    if (signal?.aborted) {
      failDownload('was aborted');
      return;
    }

    let expectedByteCount = -1;
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin({ contentLength }) {
        expectedByteCount = contentLength;
      },
      progress({ bytesWritten, contentLength }) {
        if (contentLength > 0) {
          onProgress?.(Math.min(1, bytesWritten / contentLength));
        }
      },
      // iOS reports a dropped connection only here, and leaves `promise` pending.
      resumable: () => failDownload('was interrupted'),
    });

    function abortDownload(): void {
      RNFS.stopDownload(jobId);
      failDownload('was aborted');
    }
    signal?.addEventListener('abort', abortDownload);

    promise
      .then(({ statusCode, bytesWritten }) => {
        if (statusCode !== 200) {
          failDownload(`has status ${statusCode}`);
        } else if (bytesWritten < expectedByteCount) {
          failDownload(
            `ended after ${bytesWritten} of ${expectedByteCount} bytes`,
          );
        } else {
          onProgress?.(1);
          resolve();
        }
      }, reject)
      .finally(() => signal?.removeEventListener('abort', abortDownload));
  });
}
