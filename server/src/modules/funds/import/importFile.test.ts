import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { startTestServer } from '../../../../test/support/testServer.js';
import type { SeriesTable } from '../repository.js';
import { formatReport } from './formatReport.js';
import { importNavFile, type ImportOptions } from './importFile.js';

const { database, seedContext } = await startTestServer();

const HEADINGS = [
  ' ',
  'Open Ended Schemes ( Equity Scheme - Multi Cap Fund )',
  '',
  '360 Test Mutual Fund (IDF)',
];
const CURRENT_HEADER =
  'Scheme Code;ISIN Div Payout/ ISIN Growth;ISIN Div Reinvestment;Scheme Name;Plan;Option;Net Asset Value;Date';
const SCHEME = { code: 900001, name: 'Test Fund' };

async function importLines(
  lines: string[],
  options: ImportOptions = {},
  fileName = 'input.txt',
) {
  const filePath = path.join(seedContext.mediaDirectory, fileName);
  await writeFile(filePath, lines.join('\r\n'));
  return importNavFile(database, filePath, options);
}

function buildRow(name: string, nav: string, date: string, code = 900001) {
  return `${code};INF000;-;${name};;;${nav};${date}`;
}

function listRows(table: SeriesTable = 'fundNavs') {
  return database.selectFrom(table).selectAll().orderBy('date').execute();
}

function getFund() {
  return database.selectFrom('funds').selectAll().executeTakeFirstOrThrow();
}

beforeEach(async () => {
  await database.deleteFrom('funds').execute();
});

describe('AMFI files', () => {
  it.each([
    [
      'current NAVAll',
      CURRENT_HEADER,
      '900001;INF000;-;Test Fund;Direct Plan;Growth;22.77;05-Nov-2025',
    ],
    [
      'legacy NAVAll',
      'Scheme Code;ISIN Div Payout/ ISIN Growth;ISIN Div Reinvestment;Scheme Name;Net Asset Value;Date',
      '900001;INF000;-;Test Fund  - Direct Plan - Growth;22.77;05-Nov-2025',
    ],
    [
      'current history',
      'Scheme Code;NAV Name;Plan;Option;ISIN Div Payout/ISIN Growth;ISIN Div Reinvestment;Net Asset Value;Date',
      '900001;Test Fund - Direct Plan - Growth;Direct Plan;GROWTH;INF000;;22.77;05-Nov-2025',
    ],
    [
      'legacy history',
      'Scheme Code;Scheme Name;ISIN Div Payout/ISIN Growth;ISIN Div Reinvestment;Net Asset Value;Repurchase Price;Sale Price;Date',
      '900001;Test Fund - Direct Plan - Growth;INF000;;22.77;22.5;23;05-Nov-2025',
    ],
  ])('reads the %s layout', async (_, header, row) => {
    await importLines([header, ...HEADINGS, row]);
    expect(await getFund()).toMatchObject({
      name: 'Test Fund - Direct Plan - Growth',
      fundHouse: '360 Test Mutual Fund (IDF)',
      category: 'Equity Scheme - Multi Cap Fund',
    });
    expect(await listRows()).toEqual([
      { fundCode: 900001, date: '2025-11-05', amount: 22.77 },
    ]);
  });

  it('changes nothing when a file is imported again', async () => {
    const lines = [CURRENT_HEADER, buildRow('A', '10', '05-Nov-2025')];
    await importLines(lines);
    expect(await importLines(lines)).toMatchObject({
      rowCount: 1,
      changedRowCount: 0,
    });
  });

  it('keeps the last of two rows for one scheme and date', async () => {
    await importLines([
      CURRENT_HEADER,
      buildRow('A', '10', '05-Nov-2025'),
      buildRow('A', '11', '05-Nov-2025'),
    ]);
    expect(await listRows()).toMatchObject([{ amount: 11 }]);
  });

  it('keeps the newer name when older history is imported', async () => {
    await importLines([CURRENT_HEADER, buildRow('New', '10', '05-Nov-2025')]);
    await importLines([CURRENT_HEADER, buildRow('Old', '9', '05-Nov-2020')]);
    expect((await getFund()).name).toBe('New');
  });

  it('reports skipped rows with their line and value', async () => {
    const report = await importLines([
      CURRENT_HEADER,
      buildRow('A', 'N.A.', '03-Nov-2025'),
      buildRow('A', '0.0000', '04-Nov-2025'),
      buildRow('A', '10', '05-Nov-2025'),
      buildRow('A', '10', '05-Nov-2925'),
      '900001;INF000;-;Truncated',
    ]);
    expect(formatReport(report).split('\n')).toEqual([
      '  1 NAV rows from 2025-11-05 to 2025-11-05: 1 added or changed',
      '  Skipped 2 (nav is not a positive decimal number): line 2 "N.A.", line 3 "0.0000"',
      '  Skipped 1 (date in the future): line 5 "05-Nov-2925"',
      '  Skipped 1 (invalid date): line 6 ""',
    ]);
  });

  it('reports progress after each batch', async () => {
    const reportProgress = vi.fn();
    const rows = Array.from({ length: 5001 }, (_, index) =>
      buildRow('A', '10', '05-Nov-2025', 100000 + index),
    );
    await importLines([CURRENT_HEADER, ...rows], { reportProgress });
    expect(reportProgress.mock.calls).toEqual([
      [expect.any(Number), 5000],
      [1, 5001],
    ]);
  });

  it('rejects the HTML page that AMFI serves for an empty date range', async () => {
    await expect(importLines(['<html>No data</html>'])).rejects.toThrow(
      'No header row',
    );
  });
});

describe('per-scheme CSV files', () => {
  it('takes the scheme code from the file name', async () => {
    const lines = ['Date,NAV', '2025-01-02,17.47'];
    await importLines(lines, { name: 'Test Fund' }, 'nav_900007.csv');
    expect((await getFund()).code).toBe(900007);
  });

  it('reads a spreadsheet export with a title, a BOM and grouped digits', async () => {
    await importLines(
      ['\uFEFFNAV history,', ',', 'NAV (₹),NAV Date', '"1,635.05",02/01/2025'],
      SCHEME,
    );
    expect(await listRows()).toMatchObject([
      { date: '2025-01-02', amount: 1635.05 },
    ]);
  });

  it('reads dividends', async () => {
    await importLines(
      ['Record Date,IDCW per unit', '20-Mar-2025,1.25'],
      SCHEME,
    );
    expect(await listRows('fundDividends')).toMatchObject([{ amount: 1.25 }]);
  });

  it('skips a row that an unquoted comma splits', async () => {
    await importLines(['Date,NAV', '2025-01-02,1,635.05'], SCHEME);
    expect(await listRows()).toEqual([]);
  });

  it('imports nothing when a later date contradicts the date order', async () => {
    const lines = ['Date,NAV', '01/02/2025,10', '01/13/2025,11'];
    await expect(importLines(lines, SCHEME)).rejects.toThrow(
      'Line 3: the date "01/13/2025" is not day-first; pass --date-order month-first',
    );
    expect(await listRows()).toEqual([]);
  });

  it.each([
    ['--code', 'Date,NAV', {}],
    ['--name', 'Date,NAV', { code: 900001 }],
    ['--series', 'Date,NAV,Dividend', SCHEME],
  ])('asks for %s when the file needs it', async (option, header, options) => {
    await expect(
      importLines([header, '2025-01-02,10'], options),
    ).rejects.toThrow(`pass ${option}`);
  });
});
