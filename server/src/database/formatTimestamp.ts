import { sql, type Expression, type RawBuilder } from 'kysely';

/** Formats a `timestamptz` like `Date.prototype.toISOString`. */
export function formatTimestamp(
  timestamp: Expression<unknown>,
): RawBuilder<string> {
  return sql`to_char(${timestamp} at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
