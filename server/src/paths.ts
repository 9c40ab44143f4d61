import { createRequire } from 'node:module';
import path from 'node:path';

/** The directory of package.json, whether this module runs from src/ or from dist/src/. */
export const SERVER_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pehchaan-server/package.json'),
);
export const CONTENT_DIRECTORY = path.join(SERVER_DIRECTORY, 'content');
export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
export const CACHE_DIRECTORY = path.join(SERVER_DIRECTORY, '.cache');
