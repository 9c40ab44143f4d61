import { readDatabaseUrl } from '../config.js';
import { withDatabase } from '../database/connection.js';
import { listRowErrors } from '../modules/content/repository.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const rowErrors = await withDatabase(readDatabaseUrl(), listRowErrors);
  if (rowErrors.length > 0) {
    throw new Error(rowErrors.join('\n'));
  }
  console.log('Every content row is valid');
});
