import { execFileSync } from 'node:child_process';

import { runCommand } from '../src/commands/runCommand.js';
import { SERVER_DIRECTORY } from '../src/paths.js';
import { createMigratedDatabase } from '../test/support/temporaryDatabase.js';

// The types come from a freshly migrated database, so they depend on the migrations alone.
await runCommand(async () => {
  const database = await createMigratedDatabase();
  try {
    execFileSync(
      'kysely-codegen',
      [
        '--dialect=postgres',
        '--camel-case',
        '--date-parser=string',
        '--include-pattern=public.*',
        '--out-file=src/database/schema.ts',
      ],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: database.url },
        stdio: 'inherit',
      },
    );
  } finally {
    await database.drop();
  }
});
