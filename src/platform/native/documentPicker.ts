import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { getFileName } from '../fileSystem';
import type { DocumentPicker, PickedDocument, SharedFile } from '../types';
import { getErrorCode } from './errorCode';
import { decodeFileUri, getFileUri } from './filePaths';
import { storePickedFile } from './fileSystem';

async function pickDocument(): Promise<PickedDocument> {
  // No type filter: messengers and mail apps give CSV and vCard files arbitrary MIME types.
  const [{ uri, name }] = await pick({ mode: 'import' });
  // On Android `uri` belongs to a content provider, which may be remote and may revoke access.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  const storedUri = await storePickedFile(copy.localUri);
  const { size } = await RNFS.stat(decodeFileUri(storedUri));
  return { uri: storedUri, fileName: name ?? '', byteCount: size };
}

async function saveDocument({ path, mimeType }: SharedFile): Promise<boolean> {
  const [{ error }] = await saveDocuments({
    sourceUris: [getFileUri(path)],
    fileName: getFileName(path),
    mimeType,
    copy: true,
  });
  if (error) {
    throw new Error(`Saving ${path} failed: ${error}`);
  }
  return true;
}

function resolveCancellation<Result>(
  result: Result,
): (error: unknown) => Result {
  return error => {
    if (getErrorCode(error) !== errorCodes.OPERATION_CANCELED) {
      throw error;
    }
    return result;
  };
}

export const documentPicker: DocumentPicker = {
  pickDocument: () => pickDocument().catch(resolveCancellation(null)),
  saveDocument: file => saveDocument(file).catch(resolveCancellation(false)),
};
