import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { countMutations } from '../../src/database/outboxTable';
import { clientDraft } from '../support/recordDrafts';
import { openFileStore } from './support/fileStore';

let directory: string;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'pehchaan-import-'));
});
afterEach(() => rm(directory, { recursive: true }));

it('keeps the saved records and adds none when the process is killed during an import', async () => {
  const filePath = path.join(directory, 'account.db');
  const before = await openFileStore(filePath);
  await before.store.write({
    saves: [{ entity: 'client', draft: clientDraft }],
  });
  await before.database.close();

  const { signal } = spawnSync(process.execPath, [
    '--import',
    'tsx',
    path.join(__dirname, 'support/killedImport.ts'),
    filePath,
  ]);

  const { database, store } = await openFileStore(filePath);
  expect(signal).toBe('SIGKILL');
  expect(await store.listRecords('client')).toMatchObject([clientDraft]);
  expect(await countMutations(database)).toEqual({ client: 1 });
  await database.close();
});
