import { sql, type RawBuilder, type Selectable } from 'kysely';

import type { Database } from '../../database/connection.js';
import { executeRead } from '../../database/executeRead.js';
import { formatTimestamp } from '../../database/formatTimestamp.js';
import type { Templates } from '../../database/schema.js';
import { createSearchPatterns } from '../../database/search.js';
import type { Dependencies } from '../../dependencies.js';
import { JsonText, type JsonBody } from '../../http/jsonText.js';
import { getRowRange, type Page, type RowRange } from '../../http/paging.js';
import type { Template, TemplateFilter } from './schemas.js';

export type TemplateRow = Selectable<Templates>;

export const TEMPLATE_PAGE_SIZE = 24;
const UPCOMING_DAY_COUNT = 14;

const IS_PUBLISHED = sql<boolean>`not is_hidden and published_at <= now()`;

/** Counted from the latest publication, so that "new" is not empty during a pause in publishing. */
const RECENT_START_TIME = sql<Date>`(
  select max(published_at) - interval '30 days' from templates where ${IS_PUBLISHED}
)`;

/** The table's constraints cover every rule of `Template`, so rows need no further validation. */
function selectTemplates(mediaBaseUrl: string): RawBuilder<Template> {
  return sql`
    select id, design_id as "designId", title, category, language, media_type as "mediaType",
      build_media_url(${mediaBaseUrl}, media_path) as "mediaUrl",
      build_media_url(${mediaBaseUrl}, thumb_path) as "thumbUrl",
      width, height, safe_zone as "safeZone", safe_zone_tone as "safeZoneTone", photo_zone as "photoZone",
      duration_seconds as "durationSeconds", tags, occasion_id as "occasionId",
      regulatory_category as "regulatoryCategory", plan_uin as "planUin",
      ${formatTimestamp(sql`published_at`)} as "publishedAt"
    from templates
  `;
}

function buildCondition(filter: TemplateFilter): RawBuilder<boolean> {
  const { category, language, type, occasionId, designId, tag } = filter;
  const conditions = [
    IS_PUBLISHED,
    category === 'new'
      ? sql`published_at >= ${RECENT_START_TIME}`
      : category && sql`category = ${category}`,
    language && sql`language = ${language}`,
    type && sql`media_type = ${type}`,
    occasionId && sql`occasion_id = ${occasionId}`,
    designId && sql`design_id = ${designId}`,
    tag && sql`tags @> ${[tag]}`,
    ...createSearchPatterns(filter.search ?? '').map(
      pattern => sql`search_text like ${pattern}`,
    ),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/**
 * Selects the templates of upcoming occasions by date, then the others in the editor's order.
 * PostgreSQL appends the two parts in turn, so the long second one is read from an index unsorted.
 */
function selectIdsInDefaultOrder(
  condition: RawBuilder<boolean>,
  { limit, offset }: RowRange,
): RawBuilder<unknown> {
  return sql`
    with upcoming as (
      select occasion_id, min(date) as date from occasion_dates
      where date between current_date and current_date + ${sql.lit(UPCOMING_DAY_COUNT)}
      group by occasion_id
    ) (
      select id from templates where ${condition} and occasion_id = any(array(select occasion_id from upcoming))
      order by (select date from upcoming where occasion_id = templates.occasion_id), sort_order, published_at desc, id
      limit ${sql.lit(offset + limit)}
    ) union all (
      select id from templates
      where ${condition} and (occasion_id is null or occasion_id <> all(array(select occasion_id from upcoming)))
      order by sort_order, published_at desc, id limit ${sql.lit(offset + limit)}
    )
    limit ${sql.lit(limit)} offset ${sql.lit(offset)}
  `;
}

function selectIdsNewestFirst(
  condition: RawBuilder<boolean>,
  { limit, offset }: RowRange,
): RawBuilder<unknown> {
  return sql`
    select id from templates where ${condition}
    order by published_at desc, sort_order, id limit ${sql.lit(limit)} offset ${sql.lit(offset)}
  `;
}

/** Each order ends with the id, so that pages neither repeat nor skip a row. */
export async function loadTemplatePage(
  dependencies: Dependencies,
  filter: TemplateFilter,
  pageNumber: number,
): Promise<JsonBody<Page<Template>>> {
  const selectIds =
    filter.category === 'new' ? selectIdsNewestFirst : selectIdsInDefaultOrder;
  const range = getRowRange(pageNumber, TEMPLATE_PAGE_SIZE);
  const [page] = await executeRead(
    dependencies,
    // "limit 1" makes the join one lookup for each id, which keeps their order.
    sql<{ itemsJson: string | null; hasNextPage: boolean }>`
      select to_json((array_agg(template))[:${TEMPLATE_PAGE_SIZE}])::text as "itemsJson",
        count(*) > ${TEMPLATE_PAGE_SIZE} as "hasNextPage"
      from (${selectIds(buildCondition(filter), range)}) as page,
        lateral (${selectTemplates(dependencies.mediaStorage.baseUrl)} where id = page.id limit 1) as template
    `,
    // A rare word or tag is read from its own index, and a common one from the index of the order.
    { isPlanReusable: pageNumber === 1 && !filter.search && !filter.tag },
  );
  return {
    items: new JsonText(page?.itemsJson ?? '[]'),
    nextPage: page?.hasNextPage ? pageNumber + 1 : null,
  };
}

export async function findTemplate(
  { database, mediaStorage }: Dependencies,
  id: string,
): Promise<Template | undefined> {
  const { rows } = await sql<Template>`
    ${selectTemplates(mediaStorage.baseUrl)} where id = ${id} and ${IS_PUBLISHED}
  `.execute(database);
  return rows[0];
}

export function findTemplateRow(
  database: Database,
  id: string,
): Promise<TemplateRow | undefined> {
  return database
    .selectFrom('templates')
    .selectAll()
    .where('id', '=', id)
    .where(IS_PUBLISHED)
    .executeTakeFirst();
}
