import { sql, type Selectable, type Updateable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { Websites } from '../../database/schema.js';
import type { WebsiteContent } from './schemas.js';

export type WebsiteRow = Omit<
  Selectable<Websites>,
  'draftContent' | 'publishedContent'
> & {
  draftContent: WebsiteContent;
  publishedContent: WebsiteContent | null;
};

export function findWebsiteRow(
  database: Database,
  accountId: string,
): Promise<WebsiteRow | undefined> {
  return database
    .selectFrom('websites')
    .selectAll()
    .where('accountId', '=', accountId)
    .$castTo<WebsiteRow>()
    .executeTakeFirst();
}

/** Finds the website that has reserved `slug`, now or at an earlier publication. */
export function findWebsiteRowBySlug(
  database: Database,
  slug: string,
): Promise<WebsiteRow | undefined> {
  return database
    .selectFrom('websiteSlugs')
    .innerJoin('websites', 'websites.accountId', 'websiteSlugs.accountId')
    .selectAll('websites')
    .where('slug', '=', slug)
    .$castTo<WebsiteRow>()
    .executeTakeFirst();
}

export function upsertDraft(
  database: Database,
  accountId: string,
  draftSlug: string,
  content: WebsiteContent,
): Promise<WebsiteRow> {
  const draft = { draftSlug, draftContent: JSON.stringify(content) };
  return database
    .insertInto('websites')
    .values({ accountId, ...draft })
    .onConflict(conflict => conflict.column('accountId').doUpdateSet(draft))
    .returningAll()
    .$castTo<WebsiteRow>()
    .executeTakeFirstOrThrow();
}

export function updateWebsiteRow(
  database: Database,
  accountId: string,
  changes: Updateable<Websites>,
): Promise<WebsiteRow | undefined> {
  return database
    .updateTable('websites')
    .set(changes)
    .where('accountId', '=', accountId)
    .returningAll()
    .$castTo<WebsiteRow>()
    .executeTakeFirst();
}

export async function incrementCount(
  database: Database,
  accountId: string,
  column: 'visitCount' | 'enquiryCount',
): Promise<void> {
  await database
    .updateTable('websites')
    .set(column, builder => builder(column, '+', 1))
    .where('accountId', '=', accountId)
    .execute();
}

/** Returns false if another account holds `slug`. The primary key decides between simultaneous calls. */
export async function reserveSlug(
  database: Database,
  accountId: string,
  slug: string,
): Promise<boolean> {
  const row = await database
    .insertInto('websiteSlugs')
    .values({ slug, accountId })
    .onConflict(conflict =>
      conflict
        .column('slug')
        .doUpdateSet({ publishedAt: sql`now()` })
        .where('websiteSlugs.accountId', '=', accountId),
    )
    .returning('slug')
    .executeTakeFirst();
  return row !== undefined;
}

/** Releases all but the account's `keptCount` most recently published slugs. */
export async function releaseOldestSlugs(
  database: Database,
  accountId: string,
  keptCount: number,
): Promise<void> {
  const oldestSlugs = database
    .selectFrom('websiteSlugs')
    .select('slug')
    .where('accountId', '=', accountId)
    .orderBy('publishedAt', 'desc')
    .offset(keptCount);
  await database
    .deleteFrom('websiteSlugs')
    .where('slug', 'in', oldestSlugs)
    .execute();
}

export async function listSlugsOfOtherAccounts(
  database: Database,
  accountId: string,
  slugs: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('websiteSlugs')
    .select('slug')
    .where('slug', 'in', slugs)
    .where('accountId', '!=', accountId)
    .execute();
  return rows.map(row => row.slug);
}
