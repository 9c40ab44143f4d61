import type { Dependencies } from '../../dependencies.js';
import { loadPage } from '../../http/paging.js';
import type { MediaStorage } from '../../storage/mediaStorage.js';
import { listChanges } from './repository.js';
import {
  type ContentRow,
  describeRowError,
  parseContentRow,
} from './rowParser.js';
import type { Content, ContentPage, ContentQuery } from './schemas.js';

export const CONTENT_PAGE_SIZE = 50;

function resolveUrls(content: Content, mediaStorage: MediaStorage): Content {
  const fileUrl = content.fileUrl && mediaStorage.getUrl(content.fileUrl);
  if (content.kind !== 'wallpaper') {
    return fileUrl ? { ...content, fileUrl } : content;
  }
  const { thumbUrl, files } = content.details;
  const resolveFile = (file: typeof files.hd): typeof files.hd => ({
    ...file,
    url: mediaStorage.getUrl(file.url),
  });
  return {
    ...content,
    fileUrl,
    details: {
      ...content.details,
      thumbUrl: mediaStorage.getUrl(thumbUrl),
      files: {
        hd: resolveFile(files.hd),
        qhd: resolveFile(files.qhd),
        uhd: resolveFile(files.uhd),
      },
    },
  };
}

/** An edit can move a row to another kind or language, which withdraws it from the first list. */
function matchesQuery(row: ContentRow, query: ContentQuery): boolean {
  return (
    row.kind === (query.kind ?? row.kind) &&
    row.language === (query.language ?? row.language)
  );
}

/** Lists the current state of the rows that changed after `query.since`. */
export async function listContentChanges(
  { database, logger, mediaStorage }: Dependencies,
  query: ContentQuery,
): Promise<ContentPage> {
  const { items: changes, nextPage } = await loadPage(
    query.page,
    CONTENT_PAGE_SIZE,
    range => listChanges(database, query, range),
  );
  const changesById = new Map(
    changes.map(change => [change.contentId, change]),
  );

  const items: Content[] = [];
  const withdrawnIds: string[] = [];
  for (const [id, change] of changesById) {
    const result =
      change.id !== null && matchesQuery(change, query)
        ? parseContentRow(change)
        : undefined;
    if (result?.error) {
      logger.warn(describeRowError(id, result.error));
    }
    if (result?.success) {
      items.push(resolveUrls(result.data, mediaStorage));
    } else {
      withdrawnIds.push(id);
    }
  }

  const nextSince =
    changes.at(-1)?.changedAt.toISOString() ?? query.since ?? null;
  return { items, withdrawnIds, nextSince, nextPage };
}
