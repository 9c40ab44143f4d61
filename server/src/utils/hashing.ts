import { createHash, createHmac } from 'node:crypto';

/** `purpose` separates the uses of one secret, so that their digests cannot be correlated. */
export function computeHmac(
  secret: string,
  purpose: string,
  value: string,
): Buffer {
  return createHmac('sha256', secret).update(`${purpose}\n${value}`).digest();
}

export function computeSha256(value: string | Buffer): Buffer {
  return createHash('sha256').update(value).digest();
}
