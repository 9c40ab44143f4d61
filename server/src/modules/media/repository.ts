import type { Insertable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { MediaFiles } from '../../database/schema.js';

export async function insertMediaFile(
  database: Database,
  row: Insertable<MediaFiles>,
): Promise<void> {
  await database.insertInto('mediaFiles').values(row).execute();
}

export async function listMediaPaths(
  database: Database,
  accountId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('mediaFiles')
    .select('path')
    .where('accountId', '=', accountId)
    .execute();
  return rows.map(row => row.path);
}

/** Deletes the rows that no profile uses, of one account or of all, and returns their paths. */
export async function deleteUnreferencedMediaRows(
  database: Database,
  createdBefore: Date,
  accountId?: string,
): Promise<string[]> {
  let query = database
    .deleteFrom('mediaFiles')
    .where('createdAt', '<', createdBefore)
    .where(outer =>
      outer.not(
        outer.exists(
          outer
            .selectFrom('profiles')
            .select('profiles.id')
            .whereRef('profiles.accountId', '=', 'mediaFiles.accountId')
            .where(builder =>
              builder('photoPath', '=', builder.ref('path')).or(
                'logoPath',
                '=',
                builder.ref('path'),
              ),
            ),
        ),
      ),
    );
  if (accountId) {
    query = query.where('accountId', '=', accountId);
  }
  const rows = await query.returning('path').execute();
  return rows.map(row => row.path);
}
