import type { Insertable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { Feedback } from '../../database/schema.js';

export async function insertFeedback(
  database: Database,
  row: Insertable<Feedback>,
): Promise<void> {
  await database
    .insertInto('feedback')
    .values(row)
    .onConflict(conflict => conflict.column('id').doNothing())
    .execute();
}
