import { availableParallelism } from 'node:os';
import { subDays } from 'date-fns/subDays';
import type { Insertable } from 'kysely';

import { designGroups } from '../../../content/artwork/designs/index.js';
import { withArtworkCache } from '../../../content/artwork/pipeline/artworkCache.js';
import { composeDesign } from '../../../content/artwork/pipeline/design.js';
import { STATUS } from '../../../content/artwork/pipeline/formats.js';
import { renderPoster } from '../../../content/artwork/pipeline/renderPoster.js';
import { renderVideo } from '../../../content/artwork/pipeline/renderVideo.js';
import type { Design } from '../../../content/artwork/pipeline/types.js';
import { occasions } from '../../../content/occasions.js';
import type { Templates } from '../../database/schema.js';
import { type Language, LANGUAGES } from '../../schemas/common.js';
import type { SeedContext, Seeder } from '../../seed/types.js';
import { mapConcurrently } from '../../utils/concurrency.js';
import { storeTemplateMedia } from './media/templateMedia.js';

const STARTER_DIRECTORY = 'templates/starter';
/** Above the column's default, so that an editor's templates come first. */
const FIRST_SORT_ORDER = 100;
const NEW_DESIGN_COUNT = 12;
const OLDER_DESIGN_AGE_DAYS = 60;

/** Takes one design from each group in turn, so that the gallery's first page shows every kind. */
function interleaveGroups(groups: Design[][]): Design[] {
  return groups
    .flatMap(group =>
      group.map((design, indexInGroup) => ({ design, indexInGroup })),
    )
    .sort((first, second) => first.indexInGroup - second.indexInGroup)
    .map(({ design }) => design);
}

/** Includes every language's title and occasion name, so that a search in any script matches. */
function collectTags({ tags, format, copy, occasionId }: Design): string[] {
  const occasion = occasions.find(({ id }) => id === occasionId);
  const allTags = [
    ...tags,
    ...(format === STATUS ? ['status'] : []),
    ...LANGUAGES.map(language => copy[language].title),
    ...Object.values(occasion?.names ?? {}),
  ];
  return [...new Set(allTags.map(tag => tag.toLowerCase()))];
}

async function renderRow(
  { cacheDirectory, mediaDirectory }: SeedContext,
  design: Design,
  language: Language,
  galleryIndex: number,
): Promise<Insertable<Templates>> {
  const { format, regulation, animation } = design;
  const id = `${design.id}-${language}`;
  const composition = composeDesign(design, language);
  const media = animation
    ? await renderVideo(animation, format, composition, cacheDirectory)
    : await renderPoster(composition, cacheDirectory);
  const ageDays =
    galleryIndex +
    (galleryIndex < NEW_DESIGN_COUNT ? 1 : OLDER_DESIGN_AGE_DAYS);
  return {
    ...(await storeTemplateMedia(
      mediaDirectory,
      `${STARTER_DIRECTORY}/${id}`,
      media,
    )),
    id,
    designId: design.id,
    title: design.copy[language].title,
    category: design.category,
    language,
    width: format.width,
    height: format.height,
    safeZone: JSON.stringify(composition.safeZone),
    photoZone: format.photoZone ? JSON.stringify(format.photoZone) : null,
    tags: collectTags(design),
    occasionId: design.occasionId ?? null,
    regulatoryCategory: regulation?.category ?? null,
    planUin: regulation?.planUin ?? null,
    sortOrder: FIRST_SORT_ORDER + galleryIndex,
    publishedAt: subDays(new Date(), ageDays),
  };
}

/**
 * An existing row keeps every column, unless its artwork was redrawn while the row still
 * points at a starter file. Only the columns that describe the artwork are then replaced.
 */
export async function seedDesigns(
  context: SeedContext,
  designs: Design[],
): Promise<void> {
  const variants = designs.flatMap((design, galleryIndex) =>
    LANGUAGES.map(language => ({ design, language, galleryIndex })),
  );
  let completedCount = 0;
  const rows = await mapConcurrently(
    variants,
    availableParallelism(),
    async ({ design, language, galleryIndex }) => {
      const row = await renderRow(context, design, language, galleryIndex);
      context.reportProgress(++completedCount, variants.length);
      return row;
    },
  );
  await context.database
    .insertInto('templates')
    .values(rows)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(builder => ({
          mediaPath: builder.ref('excluded.mediaPath'),
          thumbPath: builder.ref('excluded.thumbPath'),
          width: builder.ref('excluded.width'),
          height: builder.ref('excluded.height'),
          safeZone: builder.ref('excluded.safeZone'),
          safeZoneTone: builder.ref('excluded.safeZoneTone'),
          photoZone: builder.ref('excluded.photoZone'),
          durationSeconds: builder.ref('excluded.durationSeconds'),
        }))
        .where('templates.mediaPath', 'like', `${STARTER_DIRECTORY}/%`)
        .whereRef('templates.mediaPath', '<>', 'excluded.mediaPath'),
    )
    .execute();
}

export const seedTemplates: Seeder = context =>
  withArtworkCache(context.cacheDirectory, cacheDirectory =>
    seedDesigns({ ...context, cacheDirectory }, interleaveGroups(designGroups)),
  );
