import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(readDatabaseUrl());
  console.log(
    migrationNames.length > 0
      ? `Applied ${migrationNames.join(', ')}`
      : 'The database is up to date',
  );
});
