import { getFileName } from '../../src/platform/fileSystem';
import type {
  DownloadRequest,
  FilePath,
  FileSystem,
} from '../../src/platform/types';
import type { DeviceStore } from './deviceStore';

export interface StoredFile {
  blob: Blob;
  modifiedTime: number;
}

export interface BlobFileSystem extends FileSystem {
  readBlob(path: FilePath): Blob;
  writeBlob(path: FilePath, blob: Blob): Promise<void>;
}

interface BlobFileSystemOptions {
  store: DeviceStore;
  createUri(path: FilePath, blob: Blob): string;
  fetchUrl(url: string, init?: RequestInit): Promise<Response>;
  initialFiles?: [FilePath, StoredFile][];
  /** Receives null for a removed file. */
  persistFile?(path: FilePath, file: StoredFile | null): Promise<void>;
}

function isWithin(path: FilePath, directory: FilePath): boolean {
  return path.startsWith(directory.endsWith('/') ? directory : `${directory}/`);
}

/** A file system on Blobs, for the preview and for Jest. */
export function createBlobFileSystem({
  store,
  createUri,
  fetchUrl,
  initialFiles = [],
  persistFile,
}: BlobFileSystemOptions): BlobFileSystem {
  const files = new Map(
    initialFiles.map(([path, file]) => [
      path,
      { ...file, uri: createUri(path, file.blob) },
    ]),
  );

  function readBlob(path: FilePath): Blob {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return file.blob;
  }

  function readUri(uri: string): Blob {
    const file = [...files.values()].find(candidate => candidate.uri === uri);
    if (!file) {
      throw new Error(`ENOENT: no such file: ${uri}`);
    }
    return file.blob;
  }

  async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
    if (store.getState().switches.isStorageFull) {
      throw new Error(`ENOSPC: no space left on device: ${path}`);
    }
    const file = { blob, modifiedTime: Date.now() };
    await persistFile?.(path, file);
    files.set(path, { ...file, uri: createUri(path, blob) });
  }

  async function downloadFile(request: DownloadRequest): Promise<void> {
    const { url, path, headers, signal, onProgress } = request;
    const response = await fetchUrl(url, { headers, signal });
    if (response.status !== 200) {
      throw new Error(`Download of ${url} has status ${response.status}`);
    }
    onProgress?.(0);
    await writeBlob(path, await response.blob());
    onProgress?.(1);
  }

  return {
    readBlob,
    writeBlob,
    downloadFile,
    // As on a phone, a missing file has a URI that fails to load.
    getUri: path => files.get(path)?.uri ?? `blob:missing/${path}`,
    hasFile: async path => files.has(path),
    copyFile: async (sourceUri, path) => writeBlob(path, readUri(sourceUri)),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    readText: async path => readBlob(path).text(),
    readBytes: async uri => new Uint8Array(await readUri(uri).arrayBuffer()),
    listFiles: async directory =>
      [...files]
        .filter(([path]) => isWithin(path, directory))
        .map(([path, { blob, modifiedTime }]) => ({
          path,
          byteCount: blob.size,
          modifiedTime,
        })),
    async removePath(removedPath) {
      for (const path of [...files.keys()]) {
        if (path === removedPath || isWithin(path, removedPath)) {
          files.delete(path);
          await persistFile?.(path, null);
        }
      }
    },
    async appendFormFile(form, { name, path, mimeType }) {
      const blob = new Blob([readBlob(path)], { type: mimeType });
      form.append(name, blob, getFileName(path));
    },
  };
}
