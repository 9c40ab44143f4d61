import type { Database } from '../database/connection.js';
import { CACHE_DIRECTORY } from '../paths.js';
import { SEEDERS } from './seeders.js';
import type { SeedContext } from './types.js';

const PROGRESS_INTERVAL_MS = 2000;

function createProgressReporter(
  seederName: string,
): SeedContext['reportProgress'] {
  let lastReportTime = performance.now();
  return (completedCount, totalCount) => {
    if (performance.now() - lastReportTime >= PROGRESS_INTERVAL_MS) {
      lastReportTime = performance.now();
      console.log(`Seeding ${seederName}: ${completedCount} of ${totalCount}`);
    }
  };
}

/** Runs the seeders in `seederNames`, or all of them, in dependency order. */
export async function runSeeders(
  database: Database,
  mediaDirectory: string,
  seederNames: string[] = Object.keys(SEEDERS),
): Promise<void> {
  const unknownName = seederNames.find(name => !Object.hasOwn(SEEDERS, name));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown seeder "${unknownName}"; expected one of ${Object.keys(SEEDERS).join(', ')}`,
    );
  }
  for (const [name, loadSeeder] of Object.entries(SEEDERS)) {
    if (!seederNames.includes(name)) {
      continue;
    }
    const startTime = performance.now();
    const seed = await loadSeeder();
    await seed({
      database,
      mediaDirectory,
      cacheDirectory: CACHE_DIRECTORY,
      reportProgress: createProgressReporter(name),
    });
    console.log(
      `Seeded ${name} in ${((performance.now() - startTime) / 1000).toFixed(1)} s`,
    );
  }
}
