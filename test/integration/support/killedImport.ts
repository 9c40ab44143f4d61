import { commitImport } from '../../../src/features/transfer/commitImport';
import { planImport } from '../../../src/features/transfer/importPlan';
import { readClientFile } from '../../../src/features/transfer/parsing/readClientFile';
import { buildAgentSheet, encodeCsv } from '../../support/agentSheet';
import { openFileStore } from './fileStore';

/** Imports into the database at `filePath`, and kills its own process halfway. */
async function runKilledImport(filePath: string): Promise<void> {
  const { database, store } = await openFileStore(filePath);
  // A small cache makes SQLite write uncommitted pages to the file.
  await database.execute('PRAGMA cache_size = 10');
  const [table] = await readClientFile({
    fileName: 'clients.csv',
    bytes: encodeCsv(buildAgentSheet(4000)),
  });
  const plan = await planImport(table, 'dayFirst', {
    clients: [],
    policies: [],
  });
  await commitImport(store, plan, fraction => {
    if (fraction >= 0.5) {
      process.kill(process.pid, 'SIGKILL');
    }
  });
}

runKilledImport(process.argv[2] ?? '');
