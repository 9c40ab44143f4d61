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

const UPCOMING_DAY_COUNT = 14;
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
  if (filter.designId) {
    query = query.where('designId', '=', filter.designId);
  }
  if (filter.tag) {
    query = query.where('tags', '@>', sql.val([filter.tag]));
  }
  for (const pattern of createSearchPatterns(filter.search ?? '')) {
    query = query.where('searchText', 'like', pattern);
  }
  return query;
}

/**
 * Lists the templates of upcoming occasions by date, then the others in the editor's order.
 * The second part is limited by itself, so that it is read from an index instead of sorted.
 * Only keys are sorted; whole rows are read for the page alone.
 */
async function listInDefaultOrder(
  database: Database,
  filter: TemplateFilter,
  { limit, offset }: RowRange,
): Promise<TemplateRow[]> {
  const matchingKeys = selectMatching(database, filter)
    .clearSelect()
    .select(['id', 'occasionId', 'sortOrder', 'publishedAt']);
  const { rows } = await sql<TemplateRow>`
    with matching as not materialized ${matchingKeys}, upcoming as (
      select occasion_id, min(date) as upcoming_date from occasion_dates
      where date between current_date and current_date + ${sql.lit(UPCOMING_DAY_COUNT)}
      group by occasion_id
    ), page as (
      (
        select id, upcoming_date, sort_order, published_at from matching join upcoming using (occasion_id)
      ) union all (
        select id, null, sort_order, published_at from matching
        where occasion_id is null or occasion_id not in (select occasion_id from upcoming)
        order by sort_order, published_at desc, id limit ${offset + limit}
      )
      order by upcoming_date, sort_order, published_at desc, id limit ${limit} offset ${offset}
    )
    select templates.* from page join templates using (id)
    order by upcoming_date, page.sort_order, page.published_at desc, page.id
  `.execute(database);
  return rows;
}

/** Each order ends with the id, so that pages neither repeat nor skip a row. */
export function listTemplateRows(
  database: Database,
  filter: TemplateFilter,
  range: RowRange,
): Promise<TemplateRow[]> {
  if (filter.category !== 'new') {
    return listInDefaultOrder(database, filter, range);
  }
  return selectMatching(database, filter)
    .orderBy('publishedAt', 'desc')
    .orderBy('sortOrder')
    .orderBy('id')
    .limit(range.limit)
    .offset(range.offset)
    .execute();
}

export function findTemplateRow(
  database: Database,
  id: string,
): Promise<TemplateRow | undefined> {
  return selectPublished(database).where('id', '=', id).executeTakeFirst();
}
