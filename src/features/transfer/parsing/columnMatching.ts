import { isIndianMobileNumber } from '../../../utils/phoneNumber';
import {
  cleanCellText,
  findPhoneNumber,
  isScientificNotation,
} from './cellText';
import { HEADER_NAMES } from './headerNames';
import {
  assertRowCount,
  hasNameColumn,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportTable,
  type TableRow,
} from './importTable';
import { listKeywords, normalizeKeyword } from './keywords';

/** How many non-empty rows are searched for the header, and sampled for a column's content. */
export const SAMPLE_ROW_COUNT = 30;
const NUMBER_SUFFIX = /(?:number|num|nos?|नंबर|नम्बर|संख्या|नं|નંબર|નં)$/;
const LETTER = /[A-Za-z\u00C0-\u024F\u0904-\u0939\u0A85-\u0AB9]/;

function removeNumberSuffix(keyword: string): string {
  return keyword.replace(NUMBER_SUFFIX, '');
}

const FIELD_KEYWORDS = IMPORT_FIELDS.map(field => ({
  field,
  keywords: listKeywords(HEADER_NAMES[field]).map(removeNumberSuffix),
}));

/** "Client No" is a serial number, although "Client" is a name. */
function findColumn(
  headers: string[],
  keyword: string,
  allowsNumberSuffix: boolean,
  usedColumns: unknown[],
): number {
  return headers.findIndex(
    (header, index) =>
      (allowsNumberSuffix ? removeNumberSuffix(header) : header) === keyword &&
      !usedColumns.includes(index),
  );
}

function matchHeaders(cells: string[]): ColumnMapping {
  const headers = cells.map(normalizeKeyword);
  const mapping: ColumnMapping = {};
  for (const { field, keywords } of FIELD_KEYWORDS) {
    const columnIndex = keywords
      .map(keyword =>
        findColumn(headers, keyword, field !== 'name', Object.values(mapping)),
      )
      .find(index => index >= 0);
    if (columnIndex !== undefined) {
      mapping[field] = columnIndex;
    }
  }
  return mapping;
}

function isMobileNumberCell(text: string): boolean {
  return (
    isScientificNotation(text) ||
    isIndianMobileNumber(findPhoneNumber(text) ?? '')
  );
}

/** The first row that names the most fields. A row with a mobile number is data. */
export function findHeaderRow(rows: TableRow[]): {
  rowIndex: number;
  mapping: ColumnMapping;
} {
  let best = { rowIndex: -1, mapping: {} };
  rows.slice(0, SAMPLE_ROW_COUNT).forEach(({ cells }, rowIndex) => {
    const mapping = cells.some(cell => isMobileNumberCell(cleanCellText(cell)))
      ? {}
      : matchHeaders(cells);
    if (Object.keys(mapping).length > Object.keys(best.mapping).length) {
      best = { rowIndex, mapping };
    }
  });
  return best;
}

/** Finds the phone and name columns by their content when no header names them. */
function inferMissingColumns(
  mapping: ColumnMapping,
  rows: TableRow[],
  columnCount: number,
): ColumnMapping {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const freeColumns = Array.from(
    { length: columnCount },
    (_, index) => index,
  ).filter(index => !Object.values(mapping).includes(index));
  function findFreeColumn(
    isMatch: (text: string) => boolean,
  ): number | undefined {
    return freeColumns.find(
      index =>
        sampleRows.filter(row => isMatch(cleanCellText(row.cells[index] ?? '')))
          .length *
          2 >=
        sampleRows.length,
    );
  }
  const phone = mapping.phone ?? findFreeColumn(isMobileNumberCell);
  const name = hasNameColumn(mapping)
    ? undefined
    : findFreeColumn(text => LETTER.test(text) && !/[\d@]/.test(text));
  return {
    ...mapping,
    ...(phone !== undefined && { phone }),
    ...(name !== undefined && { name }),
  };
}

export function listFilledRows(grid: string[][]): TableRow[] {
  return grid
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(cell => cell.trim() !== ''));
}

/** Drops empty rows, the rows above the header and repeats of the header, and matches the columns. */
export function buildSheetTable(
  grid: string[][],
  sheetName: string | null,
): ImportTable {
  const filledRows = listFilledRows(grid);
  const { rowIndex, mapping } = findHeaderRow(filledRows);
  const headerCells = filledRows[rowIndex]?.cells;
  const rows = filledRows
    .slice(rowIndex + 1)
    .filter(
      ({ cells }) =>
        !headerCells?.every((header, index) => header === cells[index]),
    );
  assertRowCount(rows.length);

  const columnCount =
    headerCells?.length ??
    Math.max(
      0,
      ...rows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells.length),
    );
  for (const row of headerCells ? rows : []) {
    // An unquoted comma, as in 1,00,000, has moved the later cells into the wrong columns.
    if (row.cells.slice(columnCount).some(cell => cell.trim() !== '')) {
      row.fault = 'extraCells';
    }
  }
  return {
    kind: 'sheet',
    sheetName,
    headers: Array.from({ length: columnCount }, (_, index) =>
      cleanCellText(headerCells?.[index] ?? ''),
    ),
    rows,
    mapping: inferMissingColumns(mapping, rows, columnCount),
  };
}
