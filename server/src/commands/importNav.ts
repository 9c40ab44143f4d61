import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { readDatabaseUrl } from '../config.js';
import { withDatabase } from '../database/connection.js';
import { formatReport } from '../modules/funds/import/formatReport.js';
import {
  importNavFile,
  type ImportOptions,
} from '../modules/funds/import/importFile.js';
import { fundParamsSchema } from '../modules/funds/schemas.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run import:nav -- [options] FILE...

Imports AMFI's NAVAll.txt and NAV history reports, and per-scheme CSV files of
date and NAV or date and dividend.

  --code NUMBER        Scheme code, when neither a column nor the file name has it
  --name TEXT          Scheme name, when the scheme is new and no column has it
  --series SERIES      nav or dividend, for a file that has both columns
  --date-order ORDER   day-first (default) or month-first, for dates such as 01/02/2024`;

const optionsSchema = z.object({
  code: fundParamsSchema.shape.code.optional(),
  name: z.string().trim().min(1).optional(),
  series: z.enum(['nav', 'dividend']).optional(),
  'date-order': z.enum(['day-first', 'month-first']).optional(),
});

function readArguments(): { fileNames: string[]; options: ImportOptions } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      code: { type: 'string' },
      name: { type: 'string' },
      series: { type: 'string' },
      'date-order': { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help || positionals.length === 0) {
    console.log(USAGE);
    process.exit(values.help ? 0 : 1);
  }
  const { data, error } = optionsSchema.safeParse(values);
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  return {
    fileNames: positionals,
    options: { ...data, dateOrder: data['date-order'] },
  };
}

function reportProgress(fraction: number, rowCount: number): void {
  console.error(`  ${Math.round(fraction * 100)}% (${rowCount} rows)`);
}

await runCommand(async () => {
  const { fileNames, options } = readArguments();
  await withDatabase(readDatabaseUrl(), async database => {
    for (const fileName of fileNames) {
      console.log(fileName);
      // npm changes to the package directory; INIT_CWD is where the editor ran it.
      const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
      const report = await importNavFile(database, filePath, {
        ...options,
        reportProgress,
      }).catch((error: unknown) => {
        throw new Error(`Imported nothing from ${fileName}`, { cause: error });
      });
      console.log(formatReport(report));
      if (report.rowCount === 0) {
        process.exitCode = 1;
      }
    }
  });
});
