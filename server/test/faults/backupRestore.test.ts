import { cp } from 'node:fs/promises';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { SERVER_DIRECTORY } from '../../src/paths.js';
import { withTemporaryDirectory } from '../../src/utils/temporaryDirectory.js';
import { getUrlPath } from '../support/fixtures.js';
import { getPostgresProgram, runProgram } from '../support/postgresCluster.js';
import { createSampleAgent } from '../support/sampleRequests.js';
import { startSampleServer } from '../support/sampleServer.js';
import { buildClientMutation, postSync } from '../support/syncClient.js';
import { createTemporaryDatabase } from '../support/temporaryDatabase.js';
import { startProcessForTest } from './support.js';

const server = await startSampleServer();
const { config } = server.dependencies;

/** The backup steps of docs/server.md. */
async function createBackup(directory: string) {
  await runProgram(getPostgresProgram('pg_dump'), [
    '--format=custom',
    '--file',
    path.join(directory, 'database.dump'),
    config.DATABASE_URL,
  ]);
  await cp(config.MEDIA_DIRECTORY, path.join(directory, 'media'), {
    recursive: true,
  });
}

/** The restore steps of docs/server.md. */
async function startRestoredServer(directory: string) {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  await runProgram(getPostgresProgram('pg_restore'), [
    '--no-owner',
    '--single-transaction',
    '--dbname',
    url,
    path.join(directory, 'database.dump'),
  ]);
  for (const script of ['migrate', 'rotate:sync-epoch']) {
    await runProgram('npm', ['run', script], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: url },
    });
  }
  return startProcessForTest({
    DATABASE_URL: url,
    MEDIA_DIRECTORY: path.join(directory, 'media'),
  });
}

it('restores sessions, records, files and content, and makes a phone pull from 0', async () => {
  await withTemporaryDirectory(async directory => {
    const agent = await createSampleAgent(server);
    const backedUpClient = buildClientMutation();
    await postSync(server, agent, { mutations: [backedUpClient] });
    await createBackup(directory);
    const { cursor, syncEpoch } = await postSync(server, agent, {
      mutations: [buildClientMutation()],
    });

    const { request } = await startRestoredServer(directory);

    const { body } = await request
      .post('/sync')
      .set(agent.headers)
      .send({ cursor, syncEpoch, mutations: [] })
      .expect(200);
    expect(body.syncEpoch).not.toBe(syncEpoch);
    expect(body.changes).toMatchObject([
      { record: { id: backedUpClient.record.id } },
    ]);
    const { photoUri } = (await request.get('/profile').set(agent.headers))
      .body;
    await request.get(getUrlPath(photoUri)).expect(200);
    await request.get(`/site/${agent.slug}`).expect(200);
    for (const contentPath of [
      '/templates?search=poster',
      '/content?kind=article',
      '/questions?exam=life',
    ]) {
      expect((await request.get(contentPath)).body).toEqual(
        (await server.request.get(contentPath)).body,
      );
    }
  });
});
