import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { hasFile, writeFileAtomically } from '../../../src/utils/files.js';
import { computeSha256 } from '../../../src/utils/hashing.js';
import { FONT_PATHS, lineMetricsCache } from './fonts.js';

const metricsFileSchema = z.array(
  z.tuple([
    z.string(),
    z.object({
      left: z.number(),
      width: z.number(),
      ascent: z.number(),
      descent: z.number(),
      hasMissingGlyph: z.boolean(),
    }),
  ]),
);

/** An SVG names its fonts without containing them, so each set of font files gets its own directory. */
async function getArtworkDirectory(cacheDirectory: string): Promise<string> {
  const fontFiles = await Promise.all(
    FONT_PATHS.map(fontPath => readFile(fontPath)),
  );
  const fontHash = computeSha256(Buffer.concat(fontFiles))
    .toString('hex')
    .slice(0, 12);
  return path.join(cacheDirectory, `artwork-${fontHash}`);
}

/**
 * Calls `render` with the directory for cached renders. Text measurements are kept there too,
 * because shaping the catalogue's text would otherwise take most of a repeated seed.
 */
export async function withArtworkCache<Result>(
  cacheDirectory: string,
  render: (artworkDirectory: string) => Promise<Result>,
): Promise<Result> {
  const artworkDirectory = await getArtworkDirectory(cacheDirectory);
  const metricsPath = path.join(artworkDirectory, 'line-metrics.json');
  if (await hasFile(metricsPath)) {
    const entries = metricsFileSchema.parse(
      JSON.parse(await readFile(metricsPath, 'utf8')),
    );
    entries.forEach(([key, metrics]) => lineMetricsCache.set(key, metrics));
  }
  const result = await render(artworkDirectory);
  await writeFileAtomically(metricsPath, JSON.stringify([...lineMetricsCache]));
  return result;
}
