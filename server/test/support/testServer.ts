import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';

import { createApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';
import type { Database } from '../../src/database/connection.js';
import {
  createDependencies,
  type Dependencies,
} from '../../src/dependencies.js';
import { createHttpServer } from '../../src/http/httpServer.js';
import { createRunnerOptions } from '../../src/jobs/worker.js';
import type { Logger } from '../../src/logger.js';
import { CACHE_DIRECTORY } from '../../src/paths.js';
import type { SeedContext } from '../../src/seed/types.js';
import { createSignedInAccount, type TestAccount } from './accounts.js';
import { createTestEnvironment } from './environment.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

export interface TestServer {
  url: string;
  request: ReturnType<typeof supertest>;
  database: Database;
  dependencies: Dependencies;
  seedContext: SeedContext;
  signIn: (identifier?: string) => Promise<TestAccount>;
  /** Runs the jobs that are due. No worker runs in the background. */
  runJobs: () => Promise<void>;
}

/**
 * Starts the real app on a database and a media directory of its own, and removes them after the
 * file's tests. Call it at the top level of a test file.
 */
export async function startTestServer(
  environment: NodeJS.ProcessEnv = {},
  logger?: Logger,
): Promise<TestServer> {
  const temporaryDatabase = await createTemporaryDatabase(
    inject('templateDatabaseName'),
  );
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pehchaan-media-'));
  const config = readConfig(
    createTestEnvironment({
      DATABASE_URL: temporaryDatabase.url,
      MEDIA_DIRECTORY: mediaDirectory,
      ...environment,
    }),
  );
  const dependencies = createDependencies(config, logger);
  const { database } = dependencies;
  const server = createHttpServer(createApp(dependencies));
  await once(server.listen(0, config.HOST), 'listening');
  const url = `http://${config.HOST}:${(server.address() as AddressInfo).port}`;

  afterAll(async () => {
    server.close().closeAllConnections();
    await dependencies.pool.end();
    await temporaryDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  });

  return {
    url,
    request: supertest(url),
    database,
    dependencies,
    seedContext: {
      database,
      mediaDirectory,
      cacheDirectory: CACHE_DIRECTORY,
      reportProgress: () => undefined,
    },
    signIn: identifier => createSignedInAccount(database, identifier),
    runJobs: () =>
      runOnce({ ...createRunnerOptions(dependencies), concurrency: 1 }),
  };
}
