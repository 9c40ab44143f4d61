import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';

import { SERVER_DIRECTORY } from '../../src/paths.js';
import { createTestEnvironment } from './environment.js';

export interface ServerProcess {
  url: string;
  processId: number;
  request: ReturnType<typeof supertest>;
  /** Sends `signal` and resolves to the exit code, which is null after SIGKILL. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

const SOURCE_ENTRY_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];

/** Runs the production entry point in a child process on a free port, which it reads from the log. */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
  nodeArguments = SOURCE_ENTRY_ARGUMENTS,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      ...createTestEnvironment({ LOG_LEVEL: 'info', ...environment }),
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'exit') as Promise<[number | null]>;
  let errorOutput = '';
  child.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));

  for await (const line of createInterface({ input: child.stdout })) {
    const port = /"port":(\d+)/.exec(line)?.[1];
    if (port && child.pid) {
      setImmediate(() => child.stdout.resume());
      const url = `http://127.0.0.1:${port}`;
      return {
        url,
        processId: child.pid,
        request: supertest(url),
        stop: async (signal = 'SIGTERM') => {
          child.kill(signal);
          return (await exit)[0];
        },
      };
    }
  }
  await exit;
  throw new Error(
    `The server process exited before it listened: ${errorOutput}`,
  );
}
