import { addDays, formatISO } from 'date-fns';

import type { FundAmount, FundDetails } from '../repository.js';
import {
  cleanCell,
  parseAmountCell,
  parseCodeCell,
  parseDateCell,
  type DateOrder,
} from './cells.js';
import type { ColumnName, FileLayout } from './layout.js';

const CATEGORY_LINE =
  /^(?:open ended|close ended|interval fund) schemes\s*\((.*)\)$/i;
const MAX_NAME_LENGTH = 300;
/** Liquid funds publish the NAVs of coming holidays in advance. */
const MAX_DAYS_AHEAD = 10;

interface RowDefaults {
  /** For a file without a scheme code column. */
  code: number | null;
  /** For a file without a scheme name column. */
  name: string | null;
  dateOrder: DateOrder;
}

type RowResult =
  | { kind: 'heading' }
  | { kind: 'skipped'; reason: string; value: string }
  | { kind: 'data'; row: FundAmount; fund: FundDetails | null };

function simplifyName(text: string): string {
  return text.toLowerCase().replace(/\b(plan|option)\b|[^a-z]/g, '');
}

/** Appends the plan and option, unless the name already states them. */
function buildFundName(name: string, qualifiers: string[]): string {
  const missingQualifiers = qualifiers.filter(
    qualifier =>
      qualifier !== '' && !simplifyName(name).includes(simplifyName(qualifier)),
  );
  return [name, ...missingQualifiers].join(' - ').slice(0, MAX_NAME_LENGTH);
}

/**
 * Returns a function that reads the records after the header, in order. It remembers the
 * category and fund house headings that precede the data rows of an AMFI file.
 */
export function createRowReader(
  { columnIndexes, columnCount, series }: FileLayout,
  defaults: RowDefaults,
): (record: string[], lineNumber: number) => RowResult {
  const hasCodeColumn = columnIndexes.code >= 0;
  const latestDate = formatISO(addDays(new Date(), MAX_DAYS_AHEAD), {
    representation: 'date',
  });
  const otherDateOrder =
    defaults.dateOrder === 'day-first' ? 'month-first' : 'day-first';
  let category: string | null = null;
  let fundHouse: string | null = null;

  function readHeading(text: string): RowResult {
    const categoryName = CATEGORY_LINE.exec(text)?.[1];
    if (categoryName !== undefined) {
      category = categoryName.trim();
    } else if (text && category !== null) {
      fundHouse = text;
    } else if (text) {
      return { kind: 'skipped', reason: 'not a data row', value: text };
    }
    return { kind: 'heading' };
  }

  return function readRow(record, lineNumber) {
    const cells = record.map(cleanCell);
    const filledCells = cells.filter(Boolean);
    const [firstCell = ''] = filledCells;
    if (filledCells.length <= 1 && parseCodeCell(firstCell) === null) {
      return readHeading(firstCell);
    }
    if (cells.slice(columnCount).some(Boolean)) {
      const value = filledCells.join(' | ');
      return { kind: 'skipped', reason: 'more cells than columns', value };
    }
    const getCell = (column: ColumnName): string =>
      cells[columnIndexes[column]] ?? '';
    const skipRow = (reason: string, column: ColumnName): RowResult => ({
      kind: 'skipped',
      reason,
      value: getCell(column),
    });

    const code = hasCodeColumn ? parseCodeCell(getCell('code')) : defaults.code;
    if (code === null) {
      return skipRow('invalid scheme code', 'code');
    }
    const date = parseDateCell(getCell('date'), defaults.dateOrder);
    if (date === null && parseDateCell(getCell('date'), otherDateOrder)) {
      // Skipping the row would leave the earlier dates, such as 01/02, misread.
      throw new Error(
        `Line ${lineNumber}: the date "${getCell('date')}" is not ${defaults.dateOrder}; pass --date-order ${otherDateOrder}`,
      );
    }
    if (date === null || date > latestDate) {
      return skipRow(date ? 'date in the future' : 'invalid date', 'date');
    }
    const amount = parseAmountCell(getCell(series));
    if (amount === null) {
      return skipRow(`${series} is not a positive decimal number`, series);
    }

    const name = getCell('name') || defaults.name;
    const qualifiers = [getCell('plan'), getCell('option')];
    return {
      kind: 'data',
      row: { code, date, amount },
      fund: name
        ? {
            code,
            name: buildFundName(name, qualifiers),
            fundHouse,
            category,
            date,
          }
        : null,
    };
  };
}
