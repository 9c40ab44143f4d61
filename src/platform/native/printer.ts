import { generatePDF } from 'react-native-html-to-pdf';
import NativePrint from 'react-native-print';
import { lightColors } from '../../theme';
import { getFileName } from '../fileSystem';
import type { Printer } from '../types';
import { getAbsolutePath } from './filePaths';
import { moveFile } from './fileSystem';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

export const printer: Printer = {
  async createPdf(html, path) {
    const { filePath } = await generatePDF({
      html,
      ...A4_SIZE_IN_POINTS,
      // The defaults on iOS are a grey page without the document's own backgrounds.
      bgColor: lightColors.background,
      shouldPrintBackgrounds: true,
    });
    await moveFile(filePath, path);
  },
  async printPdf(path) {
    // A plain path: Android would send a file:// URI to its HTTP client.
    await NativePrint.print({
      filePath: getAbsolutePath(path),
      jobName: getFileName(path),
    });
  },
};
