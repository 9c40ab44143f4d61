import type { ImportReport } from './importFile.js';

export function formatReport(report: ImportReport): string {
  const { rowCount, changedRowCount, firstDate, lastDate } = report;
  const seriesLabel = report.series === 'nav' ? 'NAV' : 'dividend';
  const summary =
    rowCount === 0
      ? `  No valid ${seriesLabel} rows`
      : `  ${rowCount} ${seriesLabel} rows from ${firstDate} to ${lastDate}: ${changedRowCount} added or changed`;
  const skippedLines = [...report.skippedRowsByReason].map(
    ([reason, { count, examples }]) => {
      const exampleTexts = examples.map(
        ({ lineNumber, value }) => `line ${lineNumber} "${value}"`,
      );
      const ellipsis = count > examples.length ? ', ...' : '';
      return `  Skipped ${count} (${reason}): ${exampleTexts.join(', ')}${ellipsis}`;
    },
  );
  return [summary, ...skippedLines].join('\n');
}
