import type { Database } from '../../database/connection.js';
import type { RowRange } from '../../http/paging.js';
import {
  type ContentRow,
  describeRowError,
  parseContentRow,
} from './rowParser.js';
import type { ContentInput, ContentOfKind, ContentQuery } from './schemas.js';

export /** A change with the current state of its row. `id` is null when the row is hidden or deleted. */
type ContentChange = { contentId: string; changedAt: Date } & (
  ContentRow | { id: null }
);

async function loadVisibleRows(
  database: Database,
  ids: string[],
): Promise<Map<string, ContentRow>> {
  const rows = await database
    .selectFrom('content')
    .selectAll()
    .where('isHidden', '=', false)
    .where(builder => builder('id', '=', builder.fn.any(builder.val(ids))))
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

export function listChanges(
  database: Database,
  { kind, language, since }: ContentQuery,
  { limit, offset }: RowRange,
): Promise<ContentChange[]> {
  let query = database
    .selectFrom('contentChanges')
    .select(['contentId', 'changedAt']);
  if (kind) {
    query = query.where('kind', '=', kind);
  }
  if (language) {
    query = query.where('language', '=', language);
  }
  if (since) {
    query = query.where('changedAt', '>', new Date(since));
  }
  return database
    .selectFrom(
      query.orderBy('changedAt').limit(limit).offset(offset).as('changes'),
    )
    .leftJoin('content', join =>
      join.onRef('id', '=', 'contentId').on('isHidden', '=', false),
    )
    .selectAll()
    .orderBy('changedAt')
    .$castTo<ContentChange>()
    .execute();
}

/** Returns the plans in the order of `ids`, without unknown, withdrawn or malformed ones. */
export async function listPublishedPlans(
  database: Database,
  ids: string[],
): Promise<ContentOfKind<'plan'>[]> {
  const rowsById = await loadVisibleRows(database, ids);
  return ids.flatMap(id => {
    const row = rowsById.get(id);
    const content = row && parseContentRow(row).data;
    return content?.kind === 'plan' ? [content] : [];
  });
}

/** Returns one description for each row, hidden or not, that the feed would leave out. */
export async function listRowErrors(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('content')
    .selectAll()
    .orderBy('id')
    .execute();
  return rows.flatMap(row => {
    const { error } = parseContentRow(row);
    return error ? [describeRowError(row.id, error)] : [];
  });
}

function createRow(input: ContentInput, publishedAt: Date): ContentRow {
  const row: ContentRow = {
    translationOf: null,
    summary: null,
    body: null,
    filePath: null,
    tags: [],
    sourceName: null,
    asOfDate: null,
    ...input,
    details: input.details ?? {},
    isHidden: false,
    publishedAt,
  };
  const { error } = parseContentRow(row);
  if (error) {
    throw new Error(describeRowError(input.id, error));
  }
  return row;
}

/**
 * Validates `inputs` and inserts those whose id was never published, so that an editor's edits and
 * deletions survive. Newest-first lists show them in the order of `inputs`.
 */
export async function insertMissingContent(
  database: Database,
  inputs: ContentInput[],
): Promise<void> {
  const startTime = Date.now();
  const rows = inputs.map((input, index) =>
    createRow(input, new Date(startTime - index)),
  );
  const changes = await database
    .selectFrom('contentChanges')
    .select('contentId')
    .execute();
  const knownIds = new Set(changes.map(change => change.contentId));
  const missingRows = rows.filter(row => !knownIds.has(row.id));
  if (missingRows.length > 0) {
    await database
      .insertInto('content')
      .values(
        missingRows.map(row => ({
          ...row,
          details: JSON.stringify(row.details),
        })),
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
