import type { Content, ContentPage } from '../api/endpoints/content';
import { compareText, indexById } from '../utils/collections';

/** A full reload repairs what changes cannot describe: a restored database or a new media host. */
export const FULL_RELOAD_INTERVAL_MS = 7 * 24 * 60 * 60_000;

/** The phone's copy of one kind of content. */
export interface ContentFeed {
  /** All languages, newest first. */
  items: Content[];
  nextSince: string | null;
  /** Device time of the last full reload, in milliseconds since the epoch. */
  reloadTime: number;
}

function compareNewestFirst(first: Content, second: Content): number {
  return (
    compareText(second.publishedAt, first.publishedAt) ||
    compareText(first.id, second.id)
  );
}

/** Applies the changes after `cachedFeed`. A failed request rejects and leaves `cachedFeed` intact. */
export async function updateContentFeed(
  cachedFeed: ContentFeed | undefined,
  getPage: (since: string | null) => Promise<ContentPage>,
  currentTime: number,
): Promise<ContentFeed> {
  const feed: ContentFeed =
    cachedFeed &&
    Math.abs(currentTime - cachedFeed.reloadTime) < FULL_RELOAD_INTERVAL_MS
      ? cachedFeed
      : { items: [], nextSince: null, reloadTime: currentTime };
  const itemsById = indexById(feed.items);
  let { nextSince } = feed;
  let page: ContentPage;
  do {
    page = await getPage(nextSince);
    page.withdrawnIds.forEach(id => itemsById.delete(id));
    page.items.forEach(item => itemsById.set(item.id, item));
    nextSince = page.nextSince;
  } while (page.nextPage !== null);

  return {
    items: [...itemsById.values()].sort(compareNewestFirst),
    nextSince,
    reloadTime: feed.reloadTime,
  };
}
