import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { computeHmac } from '../utils/hashing.js';
import { HttpError } from './problem.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use of `limit` by `key`, across processes. Throws a 429 error above the limit. */
  consume(limit: RateLimit, key: string): Promise<void>;
  /** Takes back one use, after an operation that failed through no fault of the caller. */
  refund(limit: RateLimit, key: string): Promise<void>;
  deleteExpiredCounts(): Promise<void>;
}

/** Keys are stored as HMACs, so the table holds no phone number or IP address. */
export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  function createStore({
    name,
    maxCount,
    windowSeconds,
  }: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSeconds,
    });
  }

  function hashKey(key: string): string {
    return computeHmac(secret, 'rate-limit', key).toString('base64url');
  }

  return {
    async consume(limit, key) {
      try {
        await createStore(limit).consume(hashKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        throw new HttpError(
          429,
          'rate_limited',
          `Rate limit "${limit.name}" allows ${limit.maxCount} requests in ${limit.windowSeconds} seconds`,
          {
            retryAfterSeconds: Math.max(
              1,
              Math.ceil(rejection.msBeforeNext / 1000),
            ),
          },
        );
      }
    },
    async refund(limit, key) {
      await createStore(limit).reward(hashKey(key));
    },
    async deleteExpiredCounts() {
      await pool.query('delete from rate_limits where expire < $1', [
        Date.now(),
      ]);
    },
  };
}
