import type { Database } from '../database/connection.js';

export interface SeedContext {
  database: Database;
  /** Absolute MEDIA_DIRECTORY. Tables store paths relative to it. */
  mediaDirectory: string;
  /** Keeps rendered files between runs and between databases; see `writeCachedRender`. */
  cacheDirectory: string;
  reportProgress: (completedCount: number, totalCount: number) => void;
}

/** Inserts starter content. It is idempotent and never overwrites an editor's change. */
export type Seeder = (context: SeedContext) => Promise<void>;
