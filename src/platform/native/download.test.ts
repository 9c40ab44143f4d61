import type { DownloadFileOptions } from 'react-native-fs';
import RNFS, {
  createFile,
  files,
} from '../../../test/support/nativeFileSystemMock';
import { fileSystem } from './fileSystem';

jest.mock('react-native-fs', () =>
  require('../../../test/support/nativeFileSystemMock'),
);

const request = {
  url: 'https://api.test/poster.jpg',
  path: 'cache/poster.jpg',
} as const;
const pendingResult = new Promise(() => undefined);

/** The server announces 4 bytes and sends `body`. `getResult` ends the download. */
function mockDownload(
  body: string,
  getResult: (options: DownloadFileOptions) => unknown,
) {
  RNFS.downloadFile.mockImplementation((options: DownloadFileOptions) => ({
    jobId: 7,
    promise: Promise.resolve().then(() => {
      options.begin?.({
        jobId: 7,
        statusCode: 200,
        contentLength: 4,
        headers: {},
      });
      options.progress?.({ jobId: 7, contentLength: 4, bytesWritten: 2 });
      createFile(options.toFile, Buffer.from(body));
      return getResult(options);
    }),
  }));
}

it('stores a complete download and reports its progress', async () => {
  mockDownload('abcd', () => ({ statusCode: 200, bytesWritten: 4 }));
  const onProgress = jest.fn();

  await fileSystem.downloadFile({ ...request, onProgress });

  expect(await fileSystem.readText(request.path)).toBe('abcd');
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it.each([
  ['has status 404', () => ({ statusCode: 404, bytesWritten: 4 })],
  ['ended after 2 of 4 bytes', () => ({ statusCode: 200, bytesWritten: 2 })],
  ['ENOSPC', () => Promise.reject(new Error('ENOSPC'))],
])('rejects with "%s" and leaves no file', async (message, getResult) => {
  mockDownload('ab', getResult);

  await expect(fileSystem.downloadFile(request)).rejects.toThrow(message);

  expect(files.size).toBe(0);
});

it('rejects when iOS reports a dropped connection as resumable', async () => {
  mockDownload('ab', ({ resumable }) => {
    resumable?.();
    return pendingResult;
  });

  await expect(fileSystem.downloadFile(request)).rejects.toThrow(
    'was interrupted',
  );
});

it('stops the native job when the signal aborts', async () => {
  const controller = new AbortController();
  mockDownload('ab', () => {
    controller.abort();
    return pendingResult;
  });

  await expect(
    fileSystem.downloadFile({ ...request, signal: controller.signal }),
  ).rejects.toThrow('was aborted');

  expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
});
