import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';

const POLL_INTERVAL_MS = 200;
const STOP_TIMEOUT_MS = 10_000;

export const rootDirectory = path.resolve(__dirname, '../..');

export interface ProcessOptions {
  /** Prefix of the process's output lines. */
  name: string;
  /** Arguments of `node`. */
  nodeArguments: string[];
  /** Relative to the repository root. */
  workingDirectory?: string;
  environment?: NodeJS.ProcessEnv;
  /** Matches output lines that are not printed. */
  hiddenLinePattern?: RegExp;
}

export interface RunningProcess {
  name: string;
  /** Resolves to null when a signal ended the process. */
  exitCode: Promise<number | null>;
  stop(): Promise<void>;
}

export function startProcess(options: ProcessOptions): RunningProcess {
  const { name, workingDirectory = '.', hiddenLinePattern } = options;
  const child = spawn(process.execPath, options.nodeArguments, {
    cwd: path.join(rootDirectory, workingDirectory),
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      if (
        stripVTControlCharacters(line).trim() &&
        !hiddenLinePattern?.test(line)
      ) {
        console.log(`[${name}] ${line}`);
      }
    });
  }
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  const exitCode = once(child, 'close').then(() => {
    process.off('exit', killChild);
    return child.exitCode;
  });

  return {
    name,
    exitCode,
    async stop() {
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      child.kill();
      await exitCode;
      clearTimeout(timer);
    },
  };
}

/** Rejects unless the process exits with code 0. */
export async function runProcess(options: ProcessOptions): Promise<void> {
  const exitCode = await startProcess(options).exitCode;
  if (exitCode !== 0) {
    throw new Error(`${options.name} exited with code ${exitCode}`);
  }
}

/** Resolves when `url` answers with a 2xx status, and rejects if `server` exits first. */
export async function waitForUrl(
  server: RunningProcess,
  url: string,
): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    const hasExited = await Promise.race([
      server.exitCode.then(() => true),
      sleep(POLL_INTERVAL_MS, false),
    ]);
    if (hasExited) {
      throw new Error(`${server.name} exited before ${url} answered`);
    }
  }
}

/** Resolves to `preferredPort` if it is free on loopback, and to another free port otherwise. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer().listen(preferredPort, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (preferredPort === 0) {
      throw error;
    }
    return findFreePort();
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
