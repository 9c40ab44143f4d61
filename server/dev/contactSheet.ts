/**
 * Renders designs side by side with a mock brand, and prints their text problems.
 * Usage: tsx dev/contactSheet.ts --output sheet.png [--languages en,hi,gu] [--size 480] [--columns 3] [--plain] [id or category ...]
 */
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { z } from 'zod';
import { designs } from '../content/artwork/designs/index.js';
import { composeDesign } from '../content/artwork/pipeline/design.js';
import {
  createSvgDocument,
  type Design,
  type Language,
  LANGUAGES,
} from '../content/artwork/pipeline/index.js';
import { rasterizeSvg } from '../content/artwork/pipeline/rasterize.js';
import { findTextProblems } from '../content/artwork/pipeline/textProblems.js';
import { measureSafeZoneTone } from '../src/modules/templates/media/safeZoneTone.js';
import { drawMockBrand } from './mockBrand.js';

const GAP = 12;
const BACKGROUND = '#E2E8F0';

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: 'string', default: '.cache/contact-sheet.png' },
    languages: { type: 'string', default: LANGUAGES.join() },
    size: { type: 'string', default: '480' },
    columns: { type: 'string', default: '3' },
    plain: { type: 'boolean', default: false },
  },
});
const positiveInteger = z.coerce.number().int().positive();
const cellSize = positiveInteger.parse(values.size);
const columnCount = positiveInteger.parse(values.columns);
const languages = z.array(z.enum(LANGUAGES)).parse(values.languages.split(','));

async function renderCell(design: Design, language: Language): Promise<Buffer> {
  const { format } = design;
  const composition = composeDesign(design, language);
  const image = await rasterizeSvg(composition.document);
  const tone = await measureSafeZoneTone(image, composition.safeZone);
  console.log(
    [
      `${design.id}-${language}: ${tone}`,
      ...findTextProblems(design, composition),
    ].join('\n  '),
  );
  const brand = values.plain
    ? ''
    : drawMockBrand(format, composition.safeZone, tone);
  const overlay = await rasterizeSvg(
    createSvgDocument(format.width, format.height, brand),
  );
  const brandedImage = await image
    .composite([
      { input: await overlay.png({ compressionLevel: 1 }).toBuffer() },
    ])
    .png({ compressionLevel: 1 })
    .toBuffer();
  return sharp(brandedImage)
    .resize(cellSize, cellSize, { fit: 'contain', background: BACKGROUND })
    .toBuffer();
}

const selectedDesigns = designs.filter(
  ({ id, category }) =>
    filters.length === 0 || filters.includes(id) || filters.includes(category),
);
if (selectedDesigns.length === 0) {
  throw new Error(`No design has an id or category in: ${filters.join(', ')}`);
}
const cells = await Promise.all(
  selectedDesigns.flatMap(design =>
    languages.map(language => renderCell(design, language)),
  ),
);
const cellStride = cellSize + GAP;
await sharp({
  create: {
    width: Math.min(cells.length, columnCount) * cellStride + GAP,
    height: Math.ceil(cells.length / columnCount) * cellStride + GAP,
    channels: 3,
    background: BACKGROUND,
  },
})
  .composite(
    cells.map((input, index) => ({
      input,
      left: GAP + (index % columnCount) * cellStride,
      top: GAP + Math.floor(index / columnCount) * cellStride,
    })),
  )
  .toFile(values.output);
console.log(`Wrote ${values.output}`);
