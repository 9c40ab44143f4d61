import { v5 as createNameUuid } from 'uuid';
import type { FileInfo, FilePath, FileSystem } from '../../platform/types';
import { downloadFile } from '../downloadFile';

export interface MediaCache {
  /** Returns the local copy of `url`, downloading it first if there is none. */
  getFile(url: string): Promise<FilePath>;
  getByteCount(): Promise<number>;
  clear(): Promise<void>;
}

const CACHE_DIRECTORY = 'cache/media';
const DEFAULT_MAX_BYTE_COUNT = 150 * 1024 * 1024;

function getCachePath(url: string): FilePath {
  // iOS chooses a video decoder by the file's extension.
  const extension = /\.\w{2,4}(?=$|\?)/.exec(url)?.[0] ?? '';
  return `${CACHE_DIRECTORY}/${createNameUuid(url, createNameUuid.URL)}${extension}`;
}

function sumByteCounts(files: FileInfo[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}

/** A download cache that evicts the least recently used files beyond `maxByteCount`. */
export function createMediaCache(
  fileSystem: FileSystem,
  maxByteCount = DEFAULT_MAX_BYTE_COUNT,
): MediaCache {
  const downloads = new Map<FilePath, Promise<void>>();
  const lastUseTimes = new Map<FilePath, number>();
  let hasNewFiles = false;

  function getLastUseTime(file: FileInfo): number {
    return lastUseTimes.get(file.path) ?? file.modifiedTime;
  }

  async function evictFiles(keptPath: FilePath): Promise<void> {
    const files = await fileSystem.listFiles(CACHE_DIRECTORY);
    let byteCount = sumByteCounts(files);
    files.sort(
      (first, second) => getLastUseTime(first) - getLastUseTime(second),
    );
    for (const file of files) {
      if (byteCount > maxByteCount && file.path !== keptPath) {
        await fileSystem.removePath(file.path);
        byteCount -= file.byteCount;
      }
    }
  }

  async function downloadIfMissing(url: string, path: FilePath): Promise<void> {
    if (await fileSystem.hasFile(path)) {
      return;
    }
    await downloadFile(fileSystem, { url, path });
    hasNewFiles = true;
  }

  return {
    async getFile(url) {
      const path = getCachePath(url);
      lastUseTimes.set(path, Date.now());
      const download =
        downloads.get(path) ??
        downloadIfMissing(url, path).finally(() => downloads.delete(path));
      downloads.set(path, download);
      await download;
      // One eviction serves a whole burst of downloads.
      if (hasNewFiles && downloads.size === 0) {
        hasNewFiles = false;
        await evictFiles(path);
      }
      return path;
    },
    getByteCount: async () =>
      sumByteCounts(await fileSystem.listFiles(CACHE_DIRECTORY)),
    clear: () => fileSystem.removePath(CACHE_DIRECTORY),
  };
}
