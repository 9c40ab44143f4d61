import { randomInt, timingSafeEqual } from 'node:crypto';
import { addMinutes, differenceInSeconds, isFuture } from 'date-fns';

import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/problem.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import type { Language } from '../../schemas/common.js';
import { computeHmac } from '../../utils/hashing.js';
import { CODE_LIFETIME_MINUTES, sendCode } from './messages.js';
import {
  deleteSignInCode,
  lockSignInCode,
  updateSignInCode,
  upsertAccount,
  upsertAndLockSignInCode,
  type SignInCode,
} from './repository.js';
import type { SignInResult } from './schemas.js';
import { createSession } from './sessions.js';

const MAX_FAILURE_COUNT = 5;
const LOCK_MINUTES = 15;

export const IDENTIFIER_REQUEST_LIMIT: RateLimit = {
  name: 'code-request-identifier',
  maxCount: 5,
  windowSeconds: 15 * 60,
};
/** Generous, because a mobile carrier puts many users behind one address. */
export const IP_REQUEST_LIMIT: RateLimit = {
  name: 'code-request-ip',
  maxCount: 1000,
  windowSeconds: 60 * 60,
};

function hashIdentifier(secret: string, identifier: string): Buffer {
  return computeHmac(secret, 'identifier', identifier);
}

function hashCode(secret: string, identifier: string, code: string): Buffer {
  return computeHmac(secret, 'sign-in-code', `${identifier}\n${code}`);
}

function createLockedError(lockedUntil: Date): HttpError {
  return new HttpError(
    429,
    'identifier_locked',
    `The identifier is locked after ${MAX_FAILURE_COUNT} wrong codes`,
    {
      retryAfterSeconds: differenceInSeconds(lockedUntil, new Date(), {
        roundingMethod: 'ceil',
      }),
    },
  );
}

function assertNotLocked(row: SignInCode | undefined): void {
  if (row?.lockedUntil && isFuture(row.lockedUntil)) {
    throw createLockedError(row.lockedUntil);
  }
}

/** Replaces the identifier's code and keeps its failure count. */
async function storeCode(
  { config, database }: Dependencies,
  identifier: string,
  code: string,
): Promise<void> {
  const identifierHash = hashIdentifier(config.AUTH_SECRET, identifier);
  const expiresAt = addMinutes(new Date(), CODE_LIFETIME_MINUTES);
  await database.transaction().execute(async transaction => {
    assertNotLocked(
      await upsertAndLockSignInCode(transaction, { identifierHash, expiresAt }),
    );
    await updateSignInCode(transaction, identifierHash, {
      codeHash: hashCode(config.AUTH_SECRET, identifier, code),
      expiresAt,
    });
  });
}

/** Sends a new code. It never reads the accounts, so no response reveals whether one exists. */
export async function requestCode(
  dependencies: Dependencies,
  identifier: string,
  language: Language,
  ipAddress: string,
): Promise<void> {
  const { logger, messageSender, rateLimiter } = dependencies;
  await rateLimiter.consume(IP_REQUEST_LIMIT, ipAddress);
  await rateLimiter.consume(IDENTIFIER_REQUEST_LIMIT, identifier);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await storeCode(dependencies, identifier, code);
  try {
    await sendCode(messageSender, identifier, code, language);
  } catch (error) {
    logger.error({ error }, 'Sign-in code delivery failed');
    await rateLimiter.refund(IDENTIFIER_REQUEST_LIMIT, identifier);
    throw new HttpError(502, 'delivery_failed', 'The code could not be sent');
  }
}

/** Counts a wrong code and returns the error for it. The last allowed failure locks the identifier. */
async function recordFailure(
  transaction: Database,
  row: SignInCode,
): Promise<HttpError> {
  const failureCount = row.failureCount + 1;
  if (failureCount < MAX_FAILURE_COUNT) {
    await updateSignInCode(transaction, row.identifierHash, { failureCount });
    return new HttpError(400, 'invalid_code', 'The code is wrong', {
      remainingAttemptCount: MAX_FAILURE_COUNT - failureCount,
    });
  }
  const lockedUntil = addMinutes(new Date(), LOCK_MINUTES);
  await updateSignInCode(transaction, row.identifierHash, {
    codeHash: null,
    failureCount: 0,
    lockedUntil,
  });
  return createLockedError(lockedUntil);
}

/** Consumes the code under a row lock, so that it works once even under concurrent requests. */
export async function verifyCode(
  { config, database }: Dependencies,
  identifier: string,
  code: string,
): Promise<SignInResult> {
  const identifierHash = hashIdentifier(config.AUTH_SECRET, identifier);
  const result = await database.transaction().execute(async transaction => {
    const row = await lockSignInCode(transaction, identifierHash);
    assertNotLocked(row);
    if (!row?.codeHash || !isFuture(row.expiresAt)) {
      throw new HttpError(
        400,
        'code_expired',
        'The identifier has no valid code; request a new one',
      );
    }
    if (
      !timingSafeEqual(
        row.codeHash,
        hashCode(config.AUTH_SECRET, identifier, code),
      )
    ) {
      // Returned instead of thrown, because a throw would roll back the failure count.
      return recordFailure(transaction, row);
    }
    await deleteSignInCode(transaction, identifierHash);
    const userId = await upsertAccount(transaction, identifier);
    return { token: await createSession(transaction, userId), userId };
  });
  if (result instanceof HttpError) {
    throw result;
  }
  return result;
}
