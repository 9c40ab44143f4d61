import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { Videos } from '../../database/schema.js';
import type { VideoKey } from './schemas.js';

export type VideoRow = Selectable<Videos>;

export const UNFINISHED_STATES: VideoRow['state'][] = ['queued', 'rendering'];

export function insertVideoRow(
  database: Database,
  row: Insertable<Videos>,
): Promise<VideoRow> {
  return database
    .insertInto('videos')
    .values(row)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findVideoRow(
  database: Database,
  { accountId, id }: VideoKey,
): Promise<VideoRow | undefined> {
  return database
    .selectFrom('videos')
    .selectAll()
    .where('id', '=', id)
    .where('accountId', '=', accountId)
    .executeTakeFirst();
}

export async function countUnfinishedVideos(
  database: Database,
  accountId: string,
  createdAfter: Date,
): Promise<number> {
  const { count } = await database
    .selectFrom('videos')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('accountId', '=', accountId)
    .where('state', 'in', UNFINISHED_STATES)
    .where('createdAt', '>', createdAfter)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Returns undefined when the video has been deleted or has already finished. */
export function updateUnfinishedVideo(
  database: Database,
  id: string,
  change: Pick<VideoRow, 'state' | 'progress'>,
): Promise<VideoRow | undefined> {
  return database
    .updateTable('videos')
    .set(change)
    .where('id', '=', id)
    .where('state', 'in', UNFINISHED_STATES)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteVideoRow(
  database: Database,
  { accountId, id }: VideoKey,
): Promise<void> {
  await database
    .deleteFrom('videos')
    .where('id', '=', id)
    .where('accountId', '=', accountId)
    .execute();
}

export function listVideosCreatedBefore(
  database: Database,
  createdBefore: Date,
): Promise<VideoKey[]> {
  return database
    .selectFrom('videos')
    .select(['accountId', 'id'])
    .where('createdAt', '<', createdBefore)
    .execute();
}
