import type pg from 'pg';

import type { Config } from './config.js';
import {
  createDatabase,
  createPool,
  type Database,
} from './database/connection.js';
import { createRateLimiter, type RateLimiter } from './http/rateLimiter.js';
import { createLogger, type Logger } from './logger.js';
import {
  createMessageSender,
  type MessageSender,
} from './messaging/senders.js';
import {
  createMediaStorage,
  type MediaStorage,
} from './storage/mediaStorage.js';

export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  database: Database;
  mediaStorage: MediaStorage;
  rateLimiter: RateLimiter;
  messageSender: MessageSender;
}

/** Opens no connection until the first use. `pool.end()` releases everything. */
export function createDependencies(
  config: Config,
  logger: Logger = createLogger(config.LOG_LEVEL),
): Dependencies {
  const pool = createPool(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    logger,
  );
  return {
    config,
    logger,
    pool,
    database: createDatabase(pool),
    mediaStorage: createMediaStorage(config.MEDIA_DIRECTORY, config.PUBLIC_URL),
    rateLimiter: createRateLimiter(pool, config.AUTH_SECRET),
    messageSender: createMessageSender(config),
  };
}
