import { occasions } from '../../../content/occasions.js';
import type { Seeder } from '../../seed/types.js';

/** A year that already has a date is skipped, so that an editor's corrected date stays the only one. */
export const seedOccasions: Seeder = async ({ database }) => {
  await database
    .insertInto('occasions')
    .values(
      occasions.map(({ id, names }) => ({
        id,
        nameEn: names.en,
        nameHi: names.hi,
        nameGu: names.gu,
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();

  const storedDates = await database
    .selectFrom('occasionDates')
    .selectAll()
    .execute();
  const hasDateInYear = (occasionId: string, year: string): boolean =>
    storedDates.some(
      stored =>
        stored.occasionId === occasionId && stored.date.startsWith(year),
    );
  const missingDates = occasions
    .flatMap(({ id, dates }) => dates.map(date => ({ occasionId: id, date })))
    .filter(
      ({ occasionId, date }) => !hasDateInYear(occasionId, date.slice(0, 4)),
    );
  if (missingDates.length > 0) {
    await database
      .insertInto('occasionDates')
      .values(missingDates)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
};
