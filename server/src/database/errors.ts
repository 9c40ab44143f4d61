import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const INVALID_CHARACTER_CODES = new Set(['22021', '22P05']);
/** Connection exceptions, insufficient resources and operator intervention. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57P)/;
const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
]);
/** `pg` raises these errors without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether a write failed because its account was deleted after the request was authenticated. */
export function isMissingAccountViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    error.detail?.endsWith('"accounts".') === true
  );
}

/** Whether PostgreSQL refused a character that text cannot hold, such as NUL. */
export function isInvalidCharacterError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    INVALID_CHARACTER_CODES.has(error.code ?? '')
  );
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_CODE_PATTERN.test(error.code ?? '');
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const hasSocketErrorCode =
    'code' in error && SOCKET_ERROR_CODES.has(String(error.code));
  return hasSocketErrorCode || CONNECTION_MESSAGE_PATTERN.test(error.message);
}
