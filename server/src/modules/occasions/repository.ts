import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { RowRange } from '../../http/paging.js';
import type { Occasion } from './schemas.js';

/** Lists the occurrences from a week ago onwards; the margin covers time zones and late greetings. */
export async function listOccasions(
  database: Database,
  { limit, offset }: RowRange,
): Promise<Occasion[]> {
  const rows = await database
    .selectFrom('occasionDates')
    .innerJoin('occasions', 'occasions.id', 'occasionId')
    .select(['occasionId', 'date', 'nameEn', 'nameHi', 'nameGu'])
    .where('date', '>=', sql<string>`current_date - 7`)
    .orderBy('date')
    .orderBy('occasionId')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(({ occasionId, date, nameEn, nameHi, nameGu }) => ({
    id: `${occasionId}-${date}`,
    occasionId,
    date,
    names: { en: nameEn, hi: nameHi, gu: nameGu },
  }));
}
