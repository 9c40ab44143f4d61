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
  return {
    id: row.id,
    designId: row.designId,
    title: row.title,
    category: row.category,
    language: row.language,
    mediaType: row.mediaType,
    mediaUrl: mediaStorage.getUrl(row.mediaPath),
    thumbUrl: mediaStorage.getUrl(row.thumbPath),
    width: row.width,
    height: row.height,
    safeZone: row.safeZone,
    safeZoneTone: row.safeZoneTone,
    photoZone: row.photoZone,
    durationSeconds: row.durationSeconds,
    tags: row.tags,
    occasionId: row.occasionId,
    regulatoryCategory: row.regulatoryCategory,
    planUin: row.planUin,
    publishedAt: row.publishedAt.toISOString(),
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
