import RNFS from 'react-native-fs';
import type { FilePath } from '../types';

const FILE_SCHEME = 'file://';

/** Android's file provider exposes the same two roots: see share_download_paths.xml. */
export function getAbsolutePath(path: FilePath): string {
  const root = path.startsWith('cache/')
    ? RNFS.CachesDirectoryPath
    : RNFS.DocumentDirectoryPath;
  return `${root}/${path}`;
}

export function getFileUri(path: FilePath): string {
  return (
    FILE_SCHEME +
    getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')
  );
}

/** react-native-fs strips the scheme from a URI, but leaves its percent-encoding. */
export function decodeFileUri(uriOrPath: string): string {
  return uriOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uriOrPath.slice(FILE_SCHEME.length))
    : uriOrPath;
}
