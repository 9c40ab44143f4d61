import { readCsv } from './csvReader';
import { decodeText } from './decodeText';
import {
  assertFileSize,
  hasRequiredColumns,
  ImportFileError,
  type ImportTable,
} from './importTable';
import { isVCardText, readVCard } from './vCardReader';
import { readXlsx } from './xlsxReader';

export interface ClientFile {
  fileName: string;
  bytes: Uint8Array;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of XLS files and of password-protected XLSX files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** PDF, HTML or XML by their start, and other binary formats by several early NULs. */
const OTHER_FORMAT = /^(%PDF|\s*<[!?a-z])|(\0[^\0]*){3}/i;
const SNIFF_LENGTH = 1024;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** The content decides the format, because messengers and file pickers often lose the extension. */
async function readTables({
  fileName,
  bytes,
}: ClientFile): Promise<ImportTable[]> {
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return readXlsx(bytes);
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new ImportFileError('legacyWorkbook');
  }
  const text = decodeText(bytes).replace(/\r+\n?/g, '\n');
  const textStart = text.slice(0, SNIFF_LENGTH);
  if (isVCardText(textStart)) {
    return [readVCard(text)];
  }
  if (
    OTHER_FORMAT.test(textStart) ||
    (/\.vcf$/i.test(fileName) && text.trim() !== '')
  ) {
    throw new ImportFileError('unsupportedFormat');
  }
  return [readCsv(text)];
}

/** Returns the file's tables that have rows, usable ones first. Rejects with an ImportFileError. */
export async function readClientFile(
  file: ClientFile,
): Promise<[ImportTable, ...ImportTable[]]> {
  assertFileSize(file.bytes.byteLength);
  const tables = (await readTables(file)).filter(
    table => table.rows.length > 0,
  );
  const [firstTable, ...otherTables] = [
    ...tables.filter(table => hasRequiredColumns(table.mapping)),
    ...tables.filter(table => !hasRequiredColumns(table.mapping)),
  ];
  if (!firstTable) {
    throw new ImportFileError('empty');
  }
  return [firstTable, ...otherTables];
}
