import { v5 as createNameUuid } from 'uuid';
import type { FilePath, FileSystem } from '../../platform/types';
import { downloadFile } from '../../services/downloadFile';

/** The PDF of one content row. */
export interface ReferenceFile {
  id: string;
  fileUrl: string;
}

/** Outside `cache/`, so that the system never purges a downloaded form. */
export const REFERENCE_DIRECTORY = 'documents/reference';

/** A new URL gives a new path. Other apps show the file name, so it is the readable id. */
export function getReferenceFilePath({ id, fileUrl }: ReferenceFile): FilePath {
  return `${REFERENCE_DIRECTORY}/${id}/${createNameUuid(fileUrl, createNameUuid.URL)}/${id}.pdf`;
}

/** Removes every downloaded version of `file`. */
export function removeReferenceFile(
  fileSystem: FileSystem,
  file: ReferenceFile,
): Promise<void> {
  return fileSystem.removePath(`${REFERENCE_DIRECTORY}/${file.id}`);
}

/** Returns the local copy of `file`, downloading it first if there is none. */
export async function loadReferenceFile(
  fileSystem: FileSystem,
  file: ReferenceFile,
): Promise<FilePath> {
  const path = getReferenceFilePath(file);
  if (!(await fileSystem.hasFile(path))) {
    await removeReferenceFile(fileSystem, file);
    await downloadFile(fileSystem, { url: file.fileUrl, path });
  }
  return path;
}
