import sharp from 'sharp';

import { SQUARE, STATUS } from '../../../content/artwork/pipeline/formats.js';
import type { Rectangle } from '../../../content/artwork/pipeline/types.js';
import type { Database } from '../../database/connection.js';
import type { AddTemplateOptions } from './addTemplateOptions.js';
import { type NormalizedFile, normalizeFile } from './media/normalizeFile.js';
import { measureFramesTone } from './media/safeZoneTone.js';
import { storeTemplateMedia } from './media/templateMedia.js';
import { createThumbnail } from './media/thumbnail.js';

const MIN_STATUS_ASPECT_RATIO = 1.6;

function scaleZone(
  { x, y, w, h }: Rectangle,
  scaleX: number,
  scaleY: number,
): Rectangle {
  return {
    x: Math.floor(x * scaleX),
    y: Math.floor(y * scaleY),
    w: Math.max(1, Math.floor(w * scaleX)),
    h: Math.max(1, Math.floor(h * scaleY)),
  };
}

/** Converts `zone` from the input's pixels to the normalised file's. */
function convertZone(
  flagName: string,
  zone: Rectangle,
  { width, height, scale }: NormalizedFile,
): Rectangle {
  const scaledZone = scaleZone(zone, scale, scale);
  if (
    scaledZone.x + scaledZone.w > width ||
    scaledZone.y + scaledZone.h > height
  ) {
    throw new Error(
      `--${flagName} ${Object.values(zone).join()} is outside the ${Math.round(width / scale)}x${Math.round(height / scale)} picture`,
    );
  }
  return scaledZone;
}

async function assertCanInsert(
  database: Database,
  id: string,
  occasionId: string | undefined,
): Promise<void> {
  const template = await database
    .selectFrom('templates')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (template) {
    throw new Error(
      `Template "${id}" exists; choose another --design-id or delete that row`,
    );
  }
  const occasionIds = (
    await database.selectFrom('occasions').select('id').orderBy('id').execute()
  ).map(row => row.id);
  if (occasionId !== undefined && !occasionIds.includes(occasionId)) {
    throw new Error(
      `Unknown --occasion "${occasionId}"; expected one of: ${occasionIds.join(', ')}`,
    );
  }
}

/** Stores an editor's image or video as a template and returns its id. Invalid input writes nothing. */
export async function addTemplate(
  database: Database,
  mediaDirectory: string,
  options: AddTemplateOptions,
): Promise<string> {
  const id = `${options['design-id']}-${options.language}`;
  await assertCanInsert(database, id, options.occasion);

  const file = await normalizeFile(options.filePath);
  const { width, height, durationSeconds, frames } = file;
  if (durationSeconds !== null && options['regulatory-category'] === 'fund') {
    throw new Error(
      '--regulatory-category fund is for images only: a fund video needs a spoken risk warning',
    );
  }
  const format = height / width >= MIN_STATUS_ASPECT_RATIO ? STATUS : SQUARE;
  const safeZone = options['safe-zone']
    ? convertZone('safe-zone', options['safe-zone'], file)
    : scaleZone(format.safeZone, width / format.width, height / format.height);
  const photoZone =
    options['photo-zone'] &&
    convertZone('photo-zone', options['photo-zone'], file);

  const mediaColumns = await storeTemplateMedia(
    mediaDirectory,
    `templates/added/${id}`,
    {
      mediaType: durationSeconds === null ? 'image' : 'video',
      bytes: file.bytes,
      thumbnail: await createThumbnail(sharp(frames[0])),
      safeZoneTone: await measureFramesTone(frames, safeZone),
      durationSeconds,
    },
  );
  await database
    .insertInto('templates')
    .values({
      ...mediaColumns,
      id,
      designId: options['design-id'],
      title: options.title,
      category: options.category,
      language: options.language,
      width,
      height,
      safeZone: JSON.stringify(safeZone),
      photoZone: photoZone && JSON.stringify(photoZone),
      tags: [
        ...new Set([...options.tags, ...(format === STATUS ? ['status'] : [])]),
      ],
      occasionId: options.occasion,
      regulatoryCategory: options['regulatory-category'],
      planUin: options['plan-uin'],
      publishedAt: options['published-at'],
    })
    .execute();
  return id;
}
