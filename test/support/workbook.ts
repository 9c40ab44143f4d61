import { strToU8, zipSync } from 'fflate';

type WorkbookCell = string | number | { excelSerial: number } | null;

const MAIN_NAMESPACE =
  'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatCell(cell: WorkbookCell, reference: string): string {
  if (cell === null) {
    return '';
  }
  if (typeof cell === 'string') {
    return `<c r="${reference}" t="inlineStr"><is><t>${cell.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</t></is></c>`;
  }
  return typeof cell === 'number'
    ? `<c r="${reference}"><v>${cell}</v></c>`
    : `<c r="${reference}" s="1"><v>${cell.excelSerial}</v></c>`;
}

function formatSheet(rows: WorkbookCell[][]): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, index) =>
      formatCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** A minimal XLSX file with up to 26 columns per sheet. An `excelSerial` cell has a date format. */
export function buildWorkbook(
  sheets: Record<string, WorkbookCell[][]>,
): Uint8Array {
  const names = Object.keys(sheets);
  const sheetElements = names.map(
    (name, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`,
  );
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="sheet${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const files = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [
        `xl/worksheets/sheet${index}.xml`,
        formatSheet(rows),
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]),
    ),
  );
}
