import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { buildSheetTable } from './columnMatching';
import { ImportFileError, type ImportTable } from './importTable';

/** Enough for 20,000 wide rows, and little enough for a phone's memory. */
const MAX_XML_BYTE_COUNT = 64 * 1024 * 1024;

/** read-excel-file inflates an entry above 512 KB in a Web Worker, which Hermes lacks. A stored entry needs none. */
function repackUncompressed(bytes: Uint8Array): ArrayBuffer {
  let xmlByteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      const isXml = /\.xml(\.rels)?$/.test(name);
      xmlByteCount += isXml ? originalSize : 0;
      if (xmlByteCount > MAX_XML_BYTE_COUNT) {
        throw new ImportFileError('tooLarge');
      }
      return isXml;
    },
  });
  return zipSync(entries, { level: 0 }).buffer as ArrayBuffer;
}

/** The library gives a date cell as midnight in UTC. */
function formatCell(value: unknown): string {
  return value instanceof Date
    ? value.toISOString().slice(0, 10)
    : String(value ?? '');
}

async function readGrids(
  bytes: Uint8Array,
): Promise<{ sheetName: string; grid: string[][] }[]> {
  try {
    const sheets = await readWorkbook(repackUncompressed(bytes));
    return sheets.map(({ sheet, data }) => ({
      sheetName: sheet,
      grid: data.map(row => row.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof ImportFileError
      ? error
      : new ImportFileError('damagedWorkbook');
  }
}

/** One table per sheet. */
export async function readXlsx(bytes: Uint8Array): Promise<ImportTable[]> {
  return (await readGrids(bytes)).map(({ sheetName, grid }) =>
    buildSheetTable(grid, sheetName),
  );
}
