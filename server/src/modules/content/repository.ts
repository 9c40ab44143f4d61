import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../database/connection.js';
import { executeRead } from '../../database/executeRead.js';
import { formatTimestamp } from '../../database/formatTimestamp.js';
import type { Dependencies } from '../../dependencies.js';
import { JsonText, type JsonBody } from '../../http/jsonText.js';
import { getRowRange } from '../../http/paging.js';
import type {
  Content,
  ContentInput,
  ContentOfKind,
  ContentPage,
  ContentQuery,
} from './schemas.js';

export const CONTENT_PAGE_SIZE = 50;

interface ChangeSummary {
  itemsJson: string | null;
  withdrawnIds: string[] | null;
  lastChangedAt: string | null;
  hasNextPage: boolean;
}

/** The table's constraints cover every rule of `Content`, so rows need no further validation. */
function selectVisibleContent(mediaBaseUrl: string): RawBuilder<Content> {
  return sql`
    select id, coalesce(translation_of, id) as "itemId", kind, language, title, summary, body,
      build_media_url(${mediaBaseUrl}, file_path) as "fileUrl", tags, source_name as "sourceName",
      as_of_date as "asOfDate", ${formatTimestamp(sql`published_at`)} as "publishedAt",
      case
        when kind = 'wallpaper' then resolve_wallpaper_urls(${mediaBaseUrl}, details)
        else get_default_details(kind) || details
      end as details
    from content where not is_hidden
  `;
}

/** Loads the current state of the rows that changed after `since`. */
export async function loadContentPage(
  dependencies: Dependencies,
  { kind, language, since, page }: ContentQuery,
): Promise<JsonBody<ContentPage>> {
  const { limit, offset } = getRowRange(page, CONTENT_PAGE_SIZE);
  // It applies to the current row too, because an edit can move a row to another kind or language.
  const isInList = sql`${kind ? sql`kind = ${kind}` : true} and ${language ? sql`language = ${language}` : true}`;
  const query = sql<ChangeSummary>`
    with change as (
      select content_id, changed_at from content_changes
      where ${isInList} and changed_at > ${since ? new Date(since) : '-infinity'}
      order by changed_at limit ${sql.lit(limit)} offset ${sql.lit(offset)}
    )
    select to_json(array_agg(item) filter (where item.id is not null))::text as "itemsJson",
      array_agg(content_id) filter (where item.id is null) as "withdrawnIds",
      ${formatTimestamp(sql`max(changed_at)`)} as "lastChangedAt",
      (select count(*) from change) > ${CONTENT_PAGE_SIZE} as "hasNextPage"
    from (
      select content_id, max(changed_at) as changed_at
      from (select * from change limit ${sql.lit(CONTENT_PAGE_SIZE)}) as page
      group by content_id order by changed_at
    ) as last_change
    left join lateral (
      ${selectVisibleContent(dependencies.mediaStorage.baseUrl)} and id = content_id and ${isInList} limit 1
    ) as item on true
  `;
  const [summary] = await executeRead(dependencies, query, {
    isPlanReusable: page === 1,
  });
  return {
    items: new JsonText(summary?.itemsJson ?? '[]'),
    withdrawnIds: summary?.withdrawnIds ?? [],
    nextSince: summary?.lastChangedAt ?? since ?? null,
    nextPage: summary?.hasNextPage ? page + 1 : null,
  };
}

/** Returns the plans in the order of `ids`, without unknown or withdrawn ones. */
export async function listPublishedPlans(
  { database, mediaStorage }: Dependencies,
  ids: string[],
): Promise<ContentOfKind<'plan'>[]> {
  const { rows } = await sql<ContentOfKind<'plan'>>`
    ${selectVisibleContent(mediaStorage.baseUrl)} and kind = 'plan' and id = any(${ids})
    order by array_position(${ids}, id)
  `.execute(database);
  return rows;
}

/**
 * Inserts the `inputs` whose id was never published, so that an editor's edits and deletions
 * survive. Newest-first lists show them in the order of `inputs`.
 */
export async function insertMissingContent(
  database: Database,
  inputs: ContentInput[],
): Promise<void> {
  const changes = await database
    .selectFrom('contentChanges')
    .select('contentId')
    .execute();
  const knownIds = new Set(changes.map(change => change.contentId));
  const startTime = Date.now();
  const missingRows = inputs
    .map((input, index) => ({
      ...input,
      details: JSON.stringify(input.details ?? {}),
      publishedAt: new Date(startTime - index),
    }))
    .filter(row => !knownIds.has(row.id));
  if (missingRows.length > 0) {
    await database
      .insertInto('content')
      .values(missingRows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
