import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { rootDirectory } from './processes/childProcess';
import { readDatabaseUrl, runSql } from './processes/postgres';

const UNKNOWN_DATABASE_CODE = '3D000';

async function createDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  await runSql(
    url.href,
    `create database ${pg.escapeIdentifier(databaseName)}`,
  );
  console.log(`Created the database ${databaseName}`);
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await runSql(databaseUrl, 'select 1');
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === UNKNOWN_DATABASE_CODE
    ) {
      return createDatabase(databaseUrl);
    }
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`,
    );
  }
}

/** Throws a one-line error for the first missing prerequisite. Creates the database if only that is missing. */
export async function checkPrerequisites(): Promise<void> {
  if (!existsSync(path.join(rootDirectory, 'server/node_modules'))) {
    throw new Error(
      "The server's packages are missing: run `npm ci --prefix server`.",
    );
  }
  if (spawnSync('ffmpeg', ['-version']).status !== 0) {
    throw new Error('ffmpeg is missing: install it and put it on PATH.');
  }
  await prepareDatabase(readDatabaseUrl());
}
