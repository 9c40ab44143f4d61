import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse';

import type { Database } from '../../../database/connection.js';
import {
  listMissingFundCodes,
  upsertAmounts,
  upsertFunds,
  type FundAmount,
  type FundDetails,
} from '../repository.js';
import type { DateOrder } from './cells.js';
import {
  CSV_OPTIONS,
  detectLayout,
  type FileLayout,
  type ParsedRecord,
  type SeriesName,
} from './layout.js';
import { createRowReader } from './rowReader.js';

const BATCH_ROW_COUNT = 5000;
const MAX_EXAMPLE_COUNT = 5;
const MAX_EXAMPLE_LENGTH = 60;
const CODE_IN_FILE_NAME = /(?<!\d)\d{6}(?!\d)/;

export interface ImportOptions {
  code?: number;
  name?: string;
  series?: SeriesName;
  dateOrder?: DateOrder;
  reportProgress?: (fraction: number, rowCount: number) => void;
}

export interface SkippedRows {
  count: number;
  examples: { lineNumber: number; value: string }[];
}

export interface ImportReport {
  series: SeriesName;
  /** Valid rows, including those that were already stored. */
  rowCount: number;
  changedRowCount: number;
  firstDate: string | null;
  lastDate: string | null;
  skippedRowsByReason: Map<string, SkippedRows>;
}

/** Keyed so that a repeated row replaces the earlier one, which one upsert requires. */
interface Batch {
  rows: Map<string, FundAmount>;
  funds: Map<number, FundDetails>;
}

function resolveDefaultCode(
  filePath: string,
  layout: FileLayout,
  code?: number,
): number | null {
  if (layout.columnIndexes.code >= 0) {
    return null;
  }
  const codeText = CODE_IN_FILE_NAME.exec(path.basename(filePath))?.[0];
  if (code === undefined && codeText === undefined) {
    throw new Error(
      'The file has no scheme code column and its name has no six-digit code; pass --code',
    );
  }
  return code ?? Number(codeText);
}

async function writeBatch(
  database: Database,
  series: SeriesName,
  batch: Batch,
): Promise<number> {
  const rows = [...batch.rows.values()];
  await upsertFunds(database, [...batch.funds.values()]);
  const [missingCode] = await listMissingFundCodes(
    database,
    rows.map(row => row.code).filter(code => !batch.funds.has(code)),
  );
  if (missingCode !== undefined) {
    throw new Error(
      `Scheme ${missingCode} is unknown and the file does not name it; pass --name or import NAVAll.txt first`,
    );
  }
  const table = series === 'nav' ? 'fundNavs' : 'fundDividends';
  return upsertAmounts(database, table, rows);
}

function addRow(batch: Batch, row: FundAmount, fund: FundDetails | null): void {
  batch.rows.set(`${row.code} ${row.date}`, row);
  if (fund && fund.date >= (batch.funds.get(fund.code)?.date ?? '')) {
    batch.funds.set(fund.code, fund);
  }
}

function countRow(report: ImportReport, date: string): void {
  report.rowCount += 1;
  if (report.firstDate === null || date < report.firstDate) {
    report.firstDate = date;
  }
  if (report.lastDate === null || date > report.lastDate) {
    report.lastDate = date;
  }
}

function countSkippedRow(
  { skippedRowsByReason }: ImportReport,
  { reason, value }: { reason: string; value: string },
  lineNumber: number,
): void {
  const skipped = skippedRowsByReason.get(reason) ?? { count: 0, examples: [] };
  skipped.count += 1;
  if (skipped.examples.length < MAX_EXAMPLE_COUNT) {
    skipped.examples.push({
      lineNumber,
      value: value.slice(0, MAX_EXAMPLE_LENGTH),
    });
  }
  skippedRowsByReason.set(reason, skipped);
}

/**
 * Streams an AMFI file or a per-scheme CSV file into the database, holding one batch in memory.
 * The file is one transaction, so an error imports nothing, and a repeated import changes nothing.
 */
export async function importNavFile(
  database: Database,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const layout = await detectLayout(filePath, options.series);
  const readRow = createRowReader(layout, {
    code: resolveDefaultCode(filePath, layout, options.code),
    name: options.name ?? null,
    dateOrder: options.dateOrder ?? 'day-first',
  });
  const { size: byteCount } = await stat(filePath);
  const report: ImportReport = {
    series: layout.series,
    rowCount: 0,
    changedRowCount: 0,
    firstDate: null,
    lastDate: null,
    skippedRowsByReason: new Map(),
  };

  await database.transaction().execute(async transaction => {
    const parser = parse({ ...CSV_OPTIONS, delimiter: layout.delimiter });
    const records = createReadStream(filePath).compose(
      parser,
    ) as AsyncIterable<ParsedRecord>;
    let batch: Batch = { rows: new Map(), funds: new Map() };
    const flushBatch = async (): Promise<void> => {
      const changedRowCount = await writeBatch(
        transaction,
        layout.series,
        batch,
      );
      report.changedRowCount += changedRowCount;
      batch = { rows: new Map(), funds: new Map() };
      options.reportProgress?.(parser.info.bytes / byteCount, report.rowCount);
    };

    for await (const { record, info } of records) {
      if (info.lines <= layout.headerLineNumber) {
        continue;
      }
      const result = readRow(record, info.lines);
      if (result.kind === 'skipped') {
        countSkippedRow(report, result, info.lines);
      } else if (result.kind === 'data') {
        addRow(batch, result.row, result.fund);
        countRow(report, result.row.date);
      }
      if (batch.rows.size >= BATCH_ROW_COUNT) {
        await flushBatch();
      }
    }
    await flushBatch();
  });
  return report;
}
