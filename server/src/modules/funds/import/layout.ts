import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';

export type SeriesName = 'nav' | 'dividend';

/** Header names in lower case, without a parenthesised unit or anything but letters. */
const COLUMN_NAMES = {
  code: ['schemecode', 'amficode', 'code'],
  name: ['schemename', 'navname', 'fundname', 'name'],
  plan: ['plan'],
  option: ['option'],
  date: ['date', 'navdate', 'recorddate'],
  nav: ['netassetvalue', 'nav'],
  dividend: ['dividend', 'dividendperunit', 'idcw', 'idcwperunit'],
};

export type ColumnName = keyof typeof COLUMN_NAMES;

export interface FileLayout {
  delimiter: string;
  headerLineNumber: number;
  columnCount: number;
  series: SeriesName;
  /** -1 for a column that the file lacks. */
  columnIndexes: Record<ColumnName, number>;
}

export interface ParsedRecord {
  record: string[];
  info: { lines: number };
}

export const CSV_OPTIONS = {
  bom: true,
  info: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  max_record_size: 64 * 1024,
} satisfies Options;

const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_SEARCH_BYTE_COUNT = 8 * 1024;

function findColumnIndexes(cells: string[]): FileLayout['columnIndexes'] {
  const names = cells.map(cell =>
    cell.toLowerCase().replace(/\(.*\)|[^a-z]/g, ''),
  );
  const findIndex = (column: ColumnName): number =>
    names.findIndex(name => COLUMN_NAMES[column].includes(name));
  return {
    code: findIndex('code'),
    name: findIndex('name'),
    plan: findIndex('plan'),
    option: findIndex('option'),
    date: findIndex('date'),
    nav: findIndex('nav'),
    dividend: findIndex('dividend'),
  };
}

/** Finds the header row, which may follow title rows, and resolves the columns by name. */
export async function detectLayout(
  filePath: string,
  requestedSeries?: SeriesName,
): Promise<FileLayout> {
  const firstBytes = await buffer(
    createReadStream(filePath, { end: HEADER_SEARCH_BYTE_COUNT - 1 }),
  );
  const candidateSeries: SeriesName[] = requestedSeries
    ? [requestedSeries]
    : ['nav', 'dividend'];

  for (const delimiter of DELIMITERS) {
    // The library's types do not reflect the `info` option.
    const records = parse(firstBytes, {
      ...CSV_OPTIONS,
      delimiter,
      skip_records_with_error: true,
    }) as unknown as ParsedRecord[];
    for (const { record, info } of records) {
      const columnIndexes = findColumnIndexes(record);
      const [series, otherSeries] = candidateSeries.filter(
        name => columnIndexes[name] >= 0,
      );
      if (columnIndexes.date < 0 || !series) {
        continue;
      }
      if (otherSeries) {
        throw new Error(
          `Line ${info.lines} has both a NAV and a dividend column; pass --series nav or --series dividend`,
        );
      }
      return {
        delimiter,
        headerLineNumber: info.lines,
        columnCount: record.length,
        series,
        columnIndexes,
      };
    }
  }
  throw new Error(
    `No header row with the columns "date" and "${candidateSeries.join('" or "')}"; expected an AMFI text file or a CSV file`,
  );
}
