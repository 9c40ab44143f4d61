import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort, waitForUrl } from '../../dev/processes/childProcess';
import { readDatabaseUrl, runSql } from '../../dev/processes/postgres';
import { startApiServer } from '../../dev/processes/servers';

export interface TemporaryServer {
  apiUrl: string;
  databaseUrl: string;
  /** Stops the process, and deletes its database and media. */
  stop(): Promise<void>;
}

/** Starts the real server on a free port and a new database of the PostgreSQL server in DATABASE_URL. */
export async function startTemporaryServer(
  environment: NodeJS.ProcessEnv = {},
): Promise<TemporaryServer> {
  const databaseName = `pehchaan_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(readDatabaseUrl());
  databaseUrl.pathname = databaseName;
  await runSql(
    readDatabaseUrl(),
    `create database ${databaseName} template template0`,
  );

  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pehchaan-media-'));
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const server = startApiServer(
    {
      DATABASE_URL: databaseUrl.href,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: String(port),
      PUBLIC_URL: apiUrl,
      ...environment,
    },
    /^(Sign-in code|Applied|Server listening)/,
  );

  async function stop(): Promise<void> {
    await server.stop();
    await runSql(
      readDatabaseUrl(),
      `drop database ${databaseName} with (force)`,
    );
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  try {
    await waitForUrl(server, `${apiUrl}/health`);
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl, databaseUrl: databaseUrl.href, stop };
}
