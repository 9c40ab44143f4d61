import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

export const runProgram = promisify(execFile);

interface PostgresCluster {
  url: string;
  start: () => Promise<void>;
  /** Stops at once, as a crash would. */
  crash: () => Promise<void>;
  remove: () => Promise<void>;
}

/** Debian keeps the server programs off the PATH; other systems have them on it. */
export function getPostgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_DIRECTORY)
    ? readdirSync(DEBIAN_DIRECTORY).map(Number)
    : [];
  return versions.length > 0
    ? path.join(DEBIAN_DIRECTORY, String(Math.max(...versions)), 'bin', name)
    : name;
}

/** PostgreSQL refuses to run as root. */
async function runAsDatabaseUser(
  program: string,
  programArguments: string[],
): Promise<string> {
  const options = { cwd: '/' };
  const { stdout } =
    process.getuid?.() === 0
      ? await runProgram(
          'runuser',
          ['-u', 'postgres', '--', program, ...programArguments],
          options,
        )
      : await runProgram(program, programArguments, options);
  return stdout.trim();
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a private PostgreSQL, which a test may crash without disturbing the one in DATABASE_URL. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const directory = await runAsDatabaseUser('mktemp', [
    '-d',
    '/tmp/pehchaan-postgres-XXXXXX',
  ]);
  const port = await findFreePort();
  const runControl = async (...controlArguments: string[]): Promise<void> => {
    await runAsDatabaseUser(getPostgresProgram('pg_ctl'), [
      '--pgdata',
      directory,
      '--wait',
      ...controlArguments,
    ]);
  };
  const start = (): Promise<void> =>
    runControl(
      '--log',
      path.join(directory, 'log'),
      '--options',
      `-h 127.0.0.1 -p ${port} -k ${directory} -c fsync=off`,
      'start',
    );
  const crash = (): Promise<void> => runControl('--mode', 'immediate', 'stop');

  await runAsDatabaseUser(getPostgresProgram('initdb'), [
    '--pgdata',
    directory,
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  ]);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: async () => {
      if (existsSync(path.join(directory, 'postmaster.pid'))) {
        await crash();
      }
      await rm(directory, { recursive: true, force: true });
    },
  };
}
