import type { Selectable } from 'kysely';
import type { z } from 'zod';

import type { DB } from '../../database/schema.js';
import { DEFAULT_DETAILS } from './details.js';
import { type Content, contentSchema } from './schemas.js';

export type ContentRow = Selectable<DB['content']>;

/** Validates a row as an API record whose file addresses are still the stored paths. */
export function parseContentRow(
  row: ContentRow,
): z.ZodSafeParseResult<Content> {
  // The fields are listed because spreading `row` costs more than validating it.
  return contentSchema.safeParse({
    id: row.id,
    itemId: row.translationOf ?? row.id,
    kind: row.kind,
    language: row.language,
    title: row.title,
    summary: row.summary,
    body: row.body,
    fileUrl: row.filePath,
    tags: row.tags,
    sourceName: row.sourceName,
    asOfDate: row.asOfDate,
    publishedAt: row.publishedAt.toISOString(),
    details: Object.assign({}, DEFAULT_DETAILS[row.kind], row.details),
  });
}

export function describeRowError(id: string, error: z.ZodError): string {
  const issues = error.issues.map(
    issue => `${issue.path.join('.')}: ${issue.message}`,
  );
  return `content row "${id}" is malformed: ${issues.join('; ')}`;
}
