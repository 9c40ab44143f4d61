import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { hasFile, writeFileAtomically } from '../utils/files.js';
import type { SeedContext } from './types.js';

/** Returns the output of `render`, which runs only if no earlier call had the same `source`. */
export async function readCachedRender(
  cacheDirectory: string,
  source: string,
  render: () => Promise<Buffer>,
): Promise<Buffer> {
  const cachePath = path.join(
    cacheDirectory,
    'renders',
    createHash('sha256').update(source).digest('hex'),
  );
  if (await hasFile(cachePath)) {
    return readFile(cachePath);
  }
  const bytes = await render();
  await writeFileAtomically(cachePath, bytes);
  return bytes;
}

/**
 * Writes a cached render to `relativePath` in the media directory and returns its bytes.
 * `source` must contain everything that affects the output, including the encoder settings.
 */
export async function writeCachedRender(
  context: Pick<SeedContext, 'mediaDirectory' | 'cacheDirectory'>,
  relativePath: string,
  source: string,
  render: () => Promise<Buffer>,
): Promise<Buffer> {
  const bytes = await readCachedRender(context.cacheDirectory, source, render);
  await writeFileAtomically(
    path.join(context.mediaDirectory, relativePath),
    bytes,
  );
  return bytes;
}
