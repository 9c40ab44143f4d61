import type { Dependencies } from '../../dependencies.js';
import { loadPage, type Page } from '../../http/paging.js';
import { createNotFoundError } from '../../http/problem.js';
import type { MediaStorage } from '../../storage/mediaStorage.js';
import {
  findTemplateRow,
  listTemplateRows,
  type TemplateRow,
} from './repository.js';
import type { Template, TemplateFilter } from './schemas.js';

export const TEMPLATE_PAGE_SIZE = 24;

function toTemplate(row: TemplateRow, mediaStorage: MediaStorage): Template {
  const {
    mediaPath,
    thumbPath,
    publishedAt,
    sortOrder,
    isHidden,
    searchText,
    ...fields
  } = row;
  return {
    ...fields,
    mediaUrl: mediaStorage.getUrl(mediaPath),
    thumbUrl: mediaStorage.getUrl(thumbPath),
    publishedAt: publishedAt.toISOString(),
  };
}

export function listTemplates(
  { database, mediaStorage }: Dependencies,
  filter: TemplateFilter,
  pageNumber: number,
): Promise<Page<Template>> {
  return loadPage(pageNumber, TEMPLATE_PAGE_SIZE, async range => {
    const rows = await listTemplateRows(database, filter, range);
    return rows.map(row => toTemplate(row, mediaStorage));
  });
}

export async function getTemplate(
  { database, mediaStorage }: Dependencies,
  id: string,
): Promise<Template> {
  const row = await findTemplateRow(database, id);
  if (!row) {
    throw createNotFoundError(`No published template has the id "${id}"`);
  }
  return toTemplate(row, mediaStorage);
}
