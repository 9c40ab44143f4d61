import type { Selectable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { Profiles } from '../../database/schema.js';

export type ProfileRow = Selectable<Profiles>;

export function findProfileRow(
  database: Database,
  accountId: string,
): Promise<ProfileRow | undefined> {
  return database
    .selectFrom('profiles')
    .selectAll()
    .where('accountId', '=', accountId)
    .executeTakeFirst();
}

export async function upsertProfileRow(
  database: Database,
  row: ProfileRow,
): Promise<void> {
  await database
    .insertInto('profiles')
    .values(row)
    .onConflict(conflict => conflict.column('accountId').doUpdateSet(row))
    .execute();
}
