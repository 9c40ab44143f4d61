import { generatePDF } from 'react-native-html-to-pdf';
import NativePrint from 'react-native-print';
import { lightColors } from '../../theme';
import { createOperationQueue } from '../../utils/operationQueue';
import { getFileName } from '../fileSystem';
import type { FilePath, Printer } from '../types';
import { getAbsolutePath } from './filePaths';
import { moveFile } from './fileSystem';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

// The library converts one document at a time, and Android rejects a second request.
const enqueueConversion = createOperationQueue();

async function createPdf(html: string, path: FilePath): Promise<void> {
  const { filePath } = await generatePDF({
    html,
    ...A4_SIZE_IN_POINTS,
    // The defaults on iOS are a grey page without the document's own backgrounds.
    bgColor: lightColors.background,
    shouldPrintBackgrounds: true,
  });
  await moveFile(filePath, path);
}

export const printer: Printer = {
  createPdf: (html, path) => enqueueConversion(() => createPdf(html, path)),
  async printPdf(path) {
    // A plain path: Android would send a file:// URI to its HTTP client.
    await NativePrint.print({
      filePath: getAbsolutePath(path),
      jobName: getFileName(path),
    });
  },
};
