export const MAX_ROW_COUNT = 20_000;
export const MAX_FILE_MEGABYTES = 10;

export const CLIENT_FIELDS = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'phone',
  'alternatePhone',
  'dob',
  'anniversaryDate',
  'city',
  'pipelineStage',
  'tags',
  'language',
  'salutation',
  'household',
  'isMessagingOptedOut',
  'notes',
] as const;

export const POLICY_FIELDS = [
  'policyNo',
  'insurer',
  'planName',
  'policyType',
  'sumAssured',
  'premium',
  'mode',
  'startDate',
  'nextDue',
  'maturityDate',
  'status',
  'nomineeName',
] as const;

export type ImportField =
  (typeof CLIENT_FIELDS)[number] | (typeof POLICY_FIELDS)[number];

export const IMPORT_FIELDS: readonly ImportField[] = [
  ...CLIENT_FIELDS,
  ...POLICY_FIELDS,
];

/** The column index of each field that has a column. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export interface TableRow {
  /** As a spreadsheet shows it, or the position of a contact. Starts at 1. */
  rowNumber: number;
  cells: string[];
  /** Set when the row's cells cannot be trusted. */
  fault?: 'extraCells' | 'unreadableCard';
}

/** Every source of clients is converted to this form. */
export interface ImportTable {
  kind: 'sheet' | 'contacts';
  sheetName: string | null;
  /** One per column; empty for a column without a header. */
  headers: string[];
  rows: TableRow[];
  mapping: ColumnMapping;
}

export type FileErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'empty'
  | 'unsupportedFormat'
  | 'legacyWorkbook'
  | 'damagedWorkbook'
  | 'unbalancedQuote'
  | 'missingColumns';

const FILE_ERROR_MESSAGES: Record<FileErrorCode, string> = {
  tooLarge: `The file exceeds ${MAX_FILE_MEGABYTES} MB, or expands to far more`,
  tooManyRows: `The file has more than ${MAX_ROW_COUNT} rows`,
  empty: 'The file has no data rows',
  unsupportedFormat: 'The file is not CSV, XLSX or vCard',
  legacyWorkbook: 'The file is an XLS workbook or has a password',
  damagedWorkbook: 'The XLSX file cannot be read',
  unbalancedQuote: 'A quoted CSV field is not closed correctly',
  missingColumns: 'No name column or no phone column was found',
};

/** A fault that makes the whole file unusable. */
export class ImportFileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly rowNumber: number | null = null,
  ) {
    super(
      FILE_ERROR_MESSAGES[code] +
        (rowNumber === null ? '' : ` in row ${rowNumber}`),
    );
    this.name = 'ImportFileError';
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ImportFileError('tooLarge');
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportFileError('tooManyRows');
  }
}

export function hasNameColumn(mapping: ColumnMapping): boolean {
  return (mapping.name ?? mapping.firstName ?? mapping.lastName) !== undefined;
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return (
    hasNameColumn(mapping) &&
    (mapping.phone ?? mapping.alternatePhone) !== undefined
  );
}

/** Gives column `columnIndex` to `field`, taking it from its previous field. Null ignores the column. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([, index]) => index !== columnIndex,
  );
  return {
    ...Object.fromEntries(otherEntries),
    ...(field && { [field]: columnIndex }),
  };
}
