import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { CACHE_DIRECTORY } from '../../../src/paths.js';
import { writeFileAtomically } from '../../../src/utils/files.js';
import { FONT_PATHS } from './fonts.js';
import { escapeXml } from './svg.js';

let fontConfiguration: Promise<void> | undefined;

/** Restricts sharp to the bundled fonts. fontconfig reads the variable once, on the first text render. */
async function configureFonts(): Promise<void> {
  const directories = FONT_PATHS.map(fontPath => path.dirname(fontPath));
  const configuration = `<?xml version="1.0"?>
<fontconfig>
  ${directories.map(directory => `<dir>${escapeXml(directory)}</dir>`).join('\n  ')}
  <cachedir>${escapeXml(path.join(CACHE_DIRECTORY, 'fontconfig'))}</cachedir>
</fontconfig>`;
  const configurationPath = path.join(CACHE_DIRECTORY, 'fonts.conf');
  await writeFileAtomically(configurationPath, configuration);
  process.env.FONTCONFIG_FILE = configurationPath;
  // On macOS, Pango otherwise uses Core Text, which ignores FONTCONFIG_FILE.
  process.env.PANGOCAIRO_BACKEND = 'fontconfig';
}

/** Renders an SVG document once; `clone()` the result for each output. `scale` multiplies its size. */
export async function rasterizeSvg(
  document: string,
  scale = 1,
): Promise<Sharp> {
  fontConfiguration ??= configureFonts();
  await fontConfiguration;
  const { data, info } = await sharp(Buffer.from(document), {
    density: 72 * scale,
  })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, {
    raw: { width: info.width, height: info.height, channels: info.channels },
  });
}

/** Writes an SVG document as a PNG for ffmpeg to read, and returns `filePath`. */
export async function writeLayer(
  filePath: string,
  document: string,
): Promise<string> {
  await (
    await rasterizeSvg(document)
  )
    .png({ compressionLevel: 1 })
    .toFile(filePath);
  return filePath;
}
