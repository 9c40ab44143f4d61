import { toByteArray } from 'base64-js';
import RNFS from 'react-native-fs';
import { v4 as createUuid } from 'uuid';
import { createOperationQueue } from '../../utils/operationQueue';
import { replaceLoneSurrogates } from '../../utils/text';
import {
  getFileName,
  PARTIAL_DIRECTORY,
  PICKED_DIRECTORY,
} from '../fileSystem';
import type { FileInfo, FilePath, FileSystem } from '../types';
import { downloadToPath } from './download';
import { decodeFileUri, getAbsolutePath, getFileUri } from './filePaths';

// Removing and moving check for a file and then act, so two of them must not interleave.
const enqueueOperation = createOperationQueue();

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}

function createParentDirectory(absolutePath: string): Promise<void> {
  return RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

/** Moves a file of a native library, or a temporary one, to `path`. */
export function moveFile(sourcePath: string, path: FilePath): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  return enqueueOperation(async () => {
    await createParentDirectory(absolutePath);
    // iOS refuses to move onto an existing file.
    await removeIfPresent(absolutePath);
    await RNFS.moveFile(decodeFileUri(sourcePath), absolutePath);
  });
}

/** Moves a picker's file out of that library's own directory, and returns its new URI. */
export async function storePickedFile(sourceUri: string): Promise<string> {
  // Image views choose a decoder by the extension, and cache by URI.
  const extension = /\.\w+$/.exec(sourceUri)?.[0] ?? '';
  const path: FilePath = `${PICKED_DIRECTORY}/${createUuid()}${extension}`;
  await moveFile(sourceUri, path);
  return getFileUri(path);
}

/** Replaces `path` only after `writeFile` succeeds, so that a failure or a kill leaves no partial file there. */
async function writeThroughTemporaryFile(
  path: FilePath,
  writeFile: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = getAbsolutePath(`${PARTIAL_DIRECTORY}/${createUuid()}`);
  await createParentDirectory(temporaryPath);
  try {
    await writeFile(temporaryPath);
    await moveFile(temporaryPath, path);
  } catch (error) {
    await removeIfPresent(temporaryPath);
    throw error;
  }
}

async function listFiles(directory: FilePath): Promise<FileInfo[]> {
  if (!(await RNFS.exists(getAbsolutePath(directory)))) {
    return [];
  }
  const entries = await RNFS.readDir(getAbsolutePath(directory));
  const fileLists = await Promise.all(
    entries.map(entry => {
      const path = `${directory.replace(/\/$/, '')}/${entry.name}` as FilePath;
      return entry.isDirectory()
        ? listFiles(path)
        : [
            {
              path,
              byteCount: entry.size,
              modifiedTime: entry.mtime?.getTime() ?? 0,
            },
          ];
    }),
  );
  return fileLists.flat();
}

export const fileSystem: FileSystem = {
  listFiles,
  getUri: getFileUri,
  hasFile: path => RNFS.exists(getAbsolutePath(path)),
  copyFile: (sourceUri, path) =>
    writeThroughTemporaryFile(path, temporaryPath =>
      RNFS.copyFile(decodeFileUri(sourceUri), temporaryPath),
    ),
  // The library's UTF-8 encoder throws on half a surrogate pair.
  writeText: (path, text) =>
    writeThroughTemporaryFile(path, temporaryPath =>
      RNFS.writeFile(temporaryPath, replaceLoneSurrogates(text), 'utf8'),
    ),
  readText: path => RNFS.readFile(getAbsolutePath(path), 'utf8'),
  readBytes: async uri =>
    toByteArray(await RNFS.readFile(decodeFileUri(uri), 'base64')),
  downloadFile: request =>
    writeThroughTemporaryFile(request.path, temporaryPath =>
      downloadToPath(request, temporaryPath),
    ),
  removePath: path =>
    enqueueOperation(() => removeIfPresent(getAbsolutePath(path))),
  async appendFormFile(form, { name, path, mimeType }) {
    // React Native's FormData reads a file from its URI, a value that the DOM typings lack.
    const file = {
      uri: getFileUri(path),
      name: getFileName(path),
      type: mimeType,
    };
    form.append(name, file as unknown as Blob);
  },
};
