import { readDatabaseUrl } from '../config.js';
import { withDatabase } from '../database/connection.js';
import { rotateSyncEpoch } from '../modules/sync/repository.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const epoch = await withDatabase(readDatabaseUrl(), rotateSyncEpoch);
  console.log(
    `The sync epoch is now ${epoch}. Phones will push their records again and pull from 0`,
  );
});
