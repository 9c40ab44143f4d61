import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';

import type { Dependencies } from './dependencies.js';
import { createHttpServer } from './http/httpServer.js';
import { startJobWorker } from './jobs/worker.js';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

interface RunningServer {
  port: number;
  /** Stops accepting work, waits for requests and jobs in progress, and closes the pool. */
  stop: () => Promise<void>;
}

async function drainHttpServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle now; the others become idle after their response.
  const timer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  await once(server.close(), 'close');
  clearInterval(timer);
}

export async function startServer(
  dependencies: Dependencies,
  app: Express,
): Promise<RunningServer> {
  const { config, pool } = dependencies;
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true });
  const jobWorker = await startJobWorker(dependencies);
  const server = createHttpServer(app);
  await once(server.listen(config.PORT, config.HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    stop: async () => {
      await Promise.all([drainHttpServer(server), jobWorker.stop()]);
      await pool.end();
    },
  };
}

/** Calls `stop` on SIGINT or SIGTERM and exits, with 1 if it exceeds SHUTDOWN_TIMEOUT_MS. */
export function stopOnSignal(
  { config, logger }: Dependencies,
  stop: () => Promise<void>,
): void {
  let isStopping = false;

  function handleSignal(signal: NodeJS.Signals): void {
    if (isStopping) {
      return;
    }
    isStopping = true;
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error(
        `Shutdown exceeded SHUTDOWN_TIMEOUT_MS=${config.SHUTDOWN_TIMEOUT_MS}`,
      );
      process.exit(1);
    }, config.SHUTDOWN_TIMEOUT_MS);
    stop().then(
      () => process.exit(0),
      (error: unknown) => {
        logger.error({ error }, 'Shutdown failed');
        process.exit(1);
      },
    );
  }

  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
