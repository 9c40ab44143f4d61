import { createFakePlatform } from '../../../test/support/fakePlatform';
import { DownloadError } from '../../api/errors';
import type { DownloadRequest } from '../../platform/types';
import { createMediaCache } from './mediaCache';

const FILE_BYTE_COUNT = 10;

function createCache(maxFileCount = 10) {
  const { fileSystem } = createFakePlatform();
  const downloadFile = jest.fn(({ path }: DownloadRequest) =>
    fileSystem.writeText(path, 'x'.repeat(FILE_BYTE_COUNT)),
  );
  const cache = createMediaCache(
    { ...fileSystem, downloadFile },
    maxFileCount * FILE_BYTE_COUNT,
  );
  return { cache, downloadFile, fileSystem };
}

afterEach(() => jest.restoreAllMocks());

it('downloads a file once for concurrent and later requests', async () => {
  const { cache, downloadFile } = createCache();

  await Promise.all([
    cache.getFile('https://media.test/a.jpg'),
    cache.getFile('https://media.test/a.jpg'),
  ]);
  await cache.getFile('https://media.test/a.jpg');

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('downloads again after a failure', async () => {
  const { cache, downloadFile, fileSystem } = createCache();
  downloadFile.mockRejectedValueOnce(new Error('connection reset'));
  await expect(cache.getFile('https://media.test/a.jpg')).rejects.toThrow(
    DownloadError,
  );

  expect(
    await fileSystem.hasFile(await cache.getFile('https://media.test/a.jpg')),
  ).toBe(true);
});

it('evicts the least recently used file beyond its limit', async () => {
  const { cache, fileSystem } = createCache(2);
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => ++time);
  const firstPath = await cache.getFile('https://media.test/a.jpg');
  await cache.getFile('https://media.test/b.jpg');
  await cache.getFile('https://media.test/a.jpg');

  const lastPath = await cache.getFile('https://media.test/c.jpg');

  const files = await fileSystem.listFiles('cache/media');
  expect(files.map(file => file.path).sort()).toEqual(
    [firstPath, lastPath].sort(),
  );
});

it('is empty after clear', async () => {
  const { cache } = createCache();
  await cache.getFile('https://media.test/a.jpg');

  await cache.clear();

  expect(await cache.getByteCount()).toBe(0);
});
