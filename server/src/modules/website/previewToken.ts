import { timingSafeEqual } from 'node:crypto';

import { computeHmac } from '../../utils/hashing.js';

const TOKEN_LIFETIME_MS = 30 * 60 * 1000;

function signToken(
  secret: string,
  accountId: string,
  expiryTime: number,
): string {
  const payload = `${accountId}.${expiryTime}`;
  return `${payload}.${computeHmac(secret, 'website-preview', payload).toString('base64url')}`;
}

/** Lets the phone's browser, which has no session, show the account's draft for half an hour. */
export function createPreviewToken(
  secret: string,
  accountId: string,
  now = Date.now(),
): string {
  return signToken(secret, accountId, now + TOKEN_LIFETIME_MS);
}

/** Returns the account id of a genuine, unexpired token, else null. */
export function verifyPreviewToken(
  secret: string,
  token: string,
  now = Date.now(),
): string | null {
  const [accountId = '', expiryText] = token.split('.');
  const expiryTime = Number(expiryText);
  const expectedBytes = Buffer.from(signToken(secret, accountId, expiryTime));
  const actualBytes = Buffer.from(token);
  const isGenuine =
    actualBytes.length === expectedBytes.length &&
    timingSafeEqual(actualBytes, expectedBytes);
  return isGenuine && expiryTime > now ? accountId : null;
}
