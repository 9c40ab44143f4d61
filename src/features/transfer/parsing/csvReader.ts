import Papa from 'papaparse';
import {
  buildSheetTable,
  findHeaderRow,
  listFilledRows,
  SAMPLE_ROW_COUNT,
} from './columnMatching';
import { ImportFileError, type ImportTable } from './importTable';

const DELIMITERS = [',', ';', '\t', '|'];

/** Papa Parse guesses from the first rows, which a title misleads. Known headers decide first. */
function detectDelimiter(text: string): string {
  const [best] = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: 2 * SAMPLE_ROW_COUNT,
    });
    const rows = listFilledRows(data);
    return {
      delimiter,
      fieldCount: Object.keys(findHeaderRow(rows).mapping).length,
      splitRowCount: rows.filter(row => row.cells.length > 1).length,
    };
  }).sort(
    (first, second) =>
      second.fieldCount - first.fieldCount ||
      second.splitRowCount - first.splitRowCount,
  );
  return best?.delimiter ?? ',';
}

/** `text` has `\n` line endings. */
export function readCsv(text: string): ImportTable {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
  });
  // A stray quote merges the following rows into one cell, which would lose them unnoticed.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new ImportFileError('unbalancedQuote', (quoteError.row ?? 0) + 1);
  }
  return buildSheetTable(data, null);
}
