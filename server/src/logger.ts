import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

const DATA_EXCEPTION_CLASS = '22';

/**
 * Keeps only the error fields that hold no user data. PostgreSQL puts row values in `detail`,
 * and in the message of a data exception.
 */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const code = 'code' in error ? error.code : undefined;
  if (
    error instanceof pg.DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS)
  ) {
    return { type: 'DatabaseError', code, routine: error.routine };
  }
  return { type: error.name, code, message: error.message, stack: error.stack };
}

/** Log an error under the key `error`, which applies `serializeError`. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
