/**
 * A path relative to one of the app's two roots. The system may purge `cache/`.
 * Store these rather than URIs: iOS moves the app's container on update.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

/** Holds the images and documents that the pickers return. Erasing an account removes it. */
export const PICKED_DIRECTORY = 'cache/picked';
/** Holds files while they are written, and what a kill leaves of them. Erasing an account removes it. */
export const PARTIAL_DIRECTORY = 'cache/partial';

export interface FileInfo {
  path: FilePath;
  byteCount: number;
  /** Milliseconds since the epoch. */
  modifiedTime: number;
}

export interface DownloadRequest {
  url: string;
  path: FilePath;
  headers?: Record<string, string>;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Every write creates missing parent directories and replaces an existing file. */
export interface FileSystem {
  /** The URI that an image, PDF or video view loads. The file must exist. */
  getUri(path: FilePath): string;
  hasFile(path: FilePath): Promise<boolean>;
  /** Copies a picked, captured or stored file. */
  copyFile(sourceUri: string, path: FilePath): Promise<void>;
  writeText(path: FilePath, text: string): Promise<void>;
  readText(path: FilePath): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Rejects unless the status is 200 and the body is complete, and then leaves no file at `path`. */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** Lists files recursively. A missing directory has none. */
  listFiles(directory: FilePath): Promise<FileInfo[]>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: FilePath): Promise<void>;
  /** Adds a stored file to a multipart request body. */
  appendFormFile(
    form: FormData,
    field: { name: string; path: FilePath; mimeType: string },
  ): Promise<void>;
}

export function getFileName(path: FilePath): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
