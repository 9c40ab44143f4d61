import { readDatabaseUrl, readMediaDirectory } from '../config.js';
import { withDatabase } from '../database/connection.js';
import { runSeeders } from '../seed/runSeeders.js';
import { runCommand } from './runCommand.js';

// Usage: npm run seed [-- seederName...]
await runCommand(async () => {
  const mediaDirectory = readMediaDirectory();
  const seederNames = process.argv.slice(2);
  await withDatabase(readDatabaseUrl(), database =>
    runSeeders(
      database,
      mediaDirectory,
      seederNames.length > 0 ? seederNames : undefined,
    ),
  );
});
