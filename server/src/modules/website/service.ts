import { isDeepStrictEqual } from 'node:util';

import type { Config } from '../../config.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError, createNotFoundError } from '../../http/problem.js';
import { lockAccount } from '../account/repository.js';
import { findProfileRow } from '../profile/repository.js';
import { createPreviewToken } from './previewToken.js';
import {
  findWebsiteRow,
  releaseOldestSlugs,
  reserveSlug,
  updateWebsiteRow,
  upsertDraft,
  type WebsiteRow,
} from './repository.js';
import type { Website, WebsiteContent } from './schemas.js';
import { findFreeSlug } from './slugs.js';

export const MAX_SLUGS_PER_ACCOUNT = 5;

export function getSiteUrl(config: Config, slug: string): string {
  return `${config.PUBLIC_URL}/site/${slug}`;
}

function requireWebsite(row: WebsiteRow | undefined): WebsiteRow {
  if (!row) {
    throw createNotFoundError('The account has no website; save a draft first');
  }
  return row;
}

function toWebsite(config: Config, row: WebsiteRow): Website {
  const liveSlug = row.publishedContent && row.publishedSlug;
  const isDraftLive =
    row.draftSlug === liveSlug &&
    isDeepStrictEqual(row.draftContent, row.publishedContent);
  return {
    id: row.id,
    slug: row.draftSlug,
    ...row.draftContent,
    state: liveSlug ? 'published' : 'draft',
    publishedAt: row.publishedAt?.toISOString() ?? null,
    publicUrl: liveSlug && getSiteUrl(config, liveSlug),
    hasUnpublishedChanges: !isDraftLive,
    visitCount: row.visitCount,
    enquiryCount: row.enquiryCount,
  };
}

/** Returns the draft, after checking that everything a page needs exists. */
async function getRenderableDraft(
  database: Database,
  accountId: string,
): Promise<WebsiteRow> {
  const row = requireWebsite(await findWebsiteRow(database, accountId));
  if (!(await findProfileRow(database, accountId))) {
    throw new HttpError(
      422,
      'profile_required',
      'The website needs a profile; save one with PUT /profile',
    );
  }
  return row;
}

export async function getWebsite(
  { config, database }: Dependencies,
  accountId: string,
): Promise<Website> {
  return toWebsite(
    config,
    requireWebsite(await findWebsiteRow(database, accountId)),
  );
}

export async function saveDraft(
  { config, database }: Dependencies,
  accountId: string,
  slug: string,
  content: WebsiteContent,
): Promise<Website> {
  return toWebsite(
    config,
    await upsertDraft(database, accountId, slug, content),
  );
}

/** Makes the draft public at `slug`. A conflict changes nothing. */
export async function publishWebsite(
  { config, database }: Dependencies,
  accountId: string,
  slug: string,
): Promise<Website> {
  const publishedRow = await database
    .transaction()
    .execute(async transaction => {
      await lockAccount(transaction, accountId);
      const { draftContent } = await getRenderableDraft(transaction, accountId);
      if (!(await reserveSlug(transaction, accountId, slug))) {
        throw new HttpError(
          409,
          'slug_taken',
          `The slug "${slug}" belongs to another account`,
          {
            suggestedSlug: await findFreeSlug(transaction, accountId, slug),
          },
        );
      }
      await releaseOldestSlugs(transaction, accountId, MAX_SLUGS_PER_ACCOUNT);
      return updateWebsiteRow(transaction, accountId, {
        draftSlug: slug,
        publishedSlug: slug,
        publishedContent: JSON.stringify(draftContent),
        publishedAt: new Date(),
      });
    });
  return toWebsite(config, requireWebsite(publishedRow));
}

/** Takes the page down. The slug stays reserved, because it is printed on cards. */
export async function unpublishWebsite(
  { config, database }: Dependencies,
  accountId: string,
): Promise<Website> {
  const row = await updateWebsiteRow(database, accountId, {
    publishedContent: null,
    publishedAt: null,
  });
  return toWebsite(config, requireWebsite(row));
}

export async function createPreviewUrl(
  { config, database }: Dependencies,
  accountId: string,
): Promise<string> {
  await getRenderableDraft(database, accountId);
  return `${config.PUBLIC_URL}/site-preview?token=${createPreviewToken(config.AUTH_SECRET, accountId)}`;
}
