import { availableParallelism } from 'node:os';

import { wallpapers } from '../../../content/artwork/wallpapers/index.js';
import type { Wallpaper } from '../../../content/artwork/wallpapers/types.js';
import type { SeedContext, Seeder } from '../../seed/types.js';
import { mapConcurrently } from '../../utils/concurrency.js';
import { insertMissingContent } from '../content/repository.js';
import type { ContentInput } from '../content/schemas.js';
import { renderWallpaper } from './render.js';

/** Each render in progress holds a 33 MB raster. */
const MAX_CONCURRENCY = 4;

export async function seedWallpaperDesigns(
  context: SeedContext,
  designs: Wallpaper[],
): Promise<void> {
  let completedCount = 0;
  const rows = await mapConcurrently(
    designs,
    Math.min(availableParallelism(), MAX_CONCURRENCY),
    async (wallpaper): Promise<ContentInput> => {
      const { id, category, titles } = wallpaper;
      const media = await renderWallpaper(context, wallpaper);
      context.reportProgress(++completedCount, designs.length);
      return {
        id: `wallpaper-${id}`,
        kind: 'wallpaper',
        language: 'en',
        title: titles.en,
        tags: [category],
        details: { category, titles, ...media },
      };
    },
  );
  await insertMissingContent(context.database, rows);
}

export const seedWallpapers: Seeder = context =>
  seedWallpaperDesigns(context, wallpapers);
