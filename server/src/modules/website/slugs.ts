import type { Database } from '../../database/connection.js';
import { listSlugsOfOtherAccounts } from './repository.js';
import { MAX_SLUG_LENGTH } from './schemas.js';

const CANDIDATE_BATCH_SIZE = 50;

/** Returns `slug-<number>`, shortening `slug` as far as the length limit requires. */
export function appendSlugNumber(slug: string, number: number): string {
  const suffix = `-${number}`;
  return (
    slug.slice(0, MAX_SLUG_LENGTH - suffix.length).replace(/(?<=.)-+$/, '') +
    suffix
  );
}

/** Returns the first of `slug-2`, `slug-3`, … that no other account holds. */
export async function findFreeSlug(
  database: Database,
  accountId: string,
  slug: string,
): Promise<string> {
  for (let firstNumber = 2; ; firstNumber += CANDIDATE_BATCH_SIZE) {
    const candidates = Array.from(
      { length: CANDIDATE_BATCH_SIZE },
      (_, index) => appendSlugNumber(slug, firstNumber + index),
    );
    const takenSlugs = await listSlugsOfOtherAccounts(
      database,
      accountId,
      candidates,
    );
    const freeSlug = candidates.find(
      candidate => !takenSlugs.includes(candidate),
    );
    if (freeSlug) {
      return freeSlug;
    }
  }
}
