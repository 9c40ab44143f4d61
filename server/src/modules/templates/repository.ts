import { sql, type SelectQueryBuilder, type Selectable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { DB, Templates } from '../../database/schema.js';
import { createSearchPatterns } from '../../database/search.js';
import type { RowRange } from '../../http/paging.js';
import type { TemplateFilter, Zone } from './schemas.js';

/** Constraints on the table guarantee the shape of the two JSON columns. */
export type TemplateRow = Omit<
  Selectable<Templates>,
  'safeZone' | 'photoZone'
> & { safeZone: Zone; photoZone: Zone | null };

type TemplateQuery = SelectQueryBuilder<DB, 'templates', TemplateRow>;

const NOW = sql<Date>`now()`;

/** Counted from the latest publication, so that "new" is not empty during a pause in publishing. */
const RECENT_START_TIME = sql<Date>`(
  select max(published_at) - interval '30 days' from templates where published_at <= now() and not is_hidden
)`;

function selectPublished(database: Database): TemplateQuery {
  return database
    .selectFrom('templates')
    .selectAll()
    .where('isHidden', '=', false)
    .where('publishedAt', '<=', NOW)
    .$castTo<TemplateRow>();
}

function selectMatching(
  database: Database,
  filter: TemplateFilter,
): TemplateQuery {
  let query = selectPublished(database);
  if (filter.category === 'new') {
    query = query.where('publishedAt', '>=', RECENT_START_TIME);
  } else if (filter.category) {
    query = query.where('category', '=', filter.category);
  }
  if (filter.language) {
    query = query.where('language', '=', filter.language);
  }
  if (filter.type) {
    query = query.where('mediaType', '=', filter.type);
  }
  if (filter.occasionId) {
    query = query.where('occasionId', '=', filter.occasionId);
  }
  if (filter.tag) {
    query = query.where('tags', '@>', sql.val([filter.tag]));
  }
  for (const pattern of createSearchPatterns(filter.search ?? '')) {
    query = query.where('searchText', 'like', pattern);
  }
  return query;
}

/** Each order ends with the id, so that pages neither repeat nor skip a row. */
export function listTemplateRows(
  database: Database,
  filter: TemplateFilter,
  { limit, offset }: RowRange,
): Promise<TemplateRow[]> {
  const query = selectMatching(database, filter).limit(limit).offset(offset);
  const orderedQuery =
    filter.category === 'new'
      ? query.orderBy('publishedAt', 'desc').orderBy('sortOrder')
      : query.orderBy('sortOrder').orderBy('publishedAt', 'desc');
  return orderedQuery.orderBy('id').execute();
}

export function findTemplateRow(
  database: Database,
  id: string,
): Promise<TemplateRow | undefined> {
  return selectPublished(database).where('id', '=', id).executeTakeFirst();
}
