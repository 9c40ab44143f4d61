import { describe, expect, it } from 'vitest';
import { occasions } from '../occasions.js';
import { designs } from './designs/index.js';
import { composeDesign } from './pipeline/design.js';
import { createSvgDocument, LANGUAGES, svg } from './pipeline/index.js';
import { rasterizeSvg } from './pipeline/rasterize.js';
import { findTextProblems } from './pipeline/textProblems.js';

const BOUNDS_TOLERANCE_PIXELS = 4;
const SCRIPT_PATTERNS = {
  en: /^[^\p{Script=Devanagari}\p{Script=Gujarati}]+$/u,
  hi: /\p{Script=Devanagari}/u,
  gu: /\p{Script=Gujarati}/u,
};

const variants = designs.flatMap(design =>
  LANGUAGES.map(language => ({
    id: `${design.id}-${language}`,
    design,
    language,
  })),
);

describe.each(variants)('$id', ({ design, language }) => {
  const composition = composeDesign(design, language);

  it('has every glyph, and keeps its text on the canvas and out of the safe zone', () => {
    expect(findTextProblems(design, composition)).toEqual([]);
  });

  it('renders its text within the measured bounds', async () => {
    const { width, height } = design.format;
    const textElements = composition.document.match(/<text .*?<\/text>/g) ?? [];
    const blocks = [
      ...composition.textBlocks,
      ...(composition.regulatoryBand
        ? [composition.regulatoryBand.textBlock]
        : []),
    ];
    const masks = blocks.map(
      ({ bounds: { x, y, w, h } }) =>
        svg`<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="#FFF" stroke="#FFF" stroke-width="${2 * BOUNDS_TOLERANCE_PIXELS}"/>`,
    );
    const image = await rasterizeSvg(
      createSvgDocument(
        width,
        height,
        svg`<rect width="${width}" height="${height}" fill="#FFF"/>${textElements}${masks}`,
      ),
      0.5,
    );
    const redChannel = await image.extractChannel('red').raw().toBuffer();

    expect(redChannel.filter(value => value < 128)).toHaveLength(0);
  });

  it('has a title in the script of its language', () => {
    expect(design.copy[language].title).toMatch(SCRIPT_PATTERNS[language]);
  });
});

describe('catalogue', () => {
  it('has unique ids', () => {
    expect(new Set(designs.map(design => design.id)).size).toBe(designs.length);
  });

  it('has a poster for every occasion, and an occasion for every occasionId', () => {
    const occasionIds = designs.flatMap(design => design.occasionId ?? []);

    expect(new Set(occasionIds)).toEqual(
      new Set(occasions.map(occasion => occasion.id)),
    );
  });

  it.each([
    'birthday',
    'anniversary',
    'renewal',
    'thank-you',
    'welcome',
    'good-morning',
  ])('has a square poster tagged %s', tag => {
    const squarePosters = designs.filter(
      ({ format, animation }) => format.width === format.height && !animation,
    );

    expect(squarePosters.flatMap(design => design.tags)).toContain(tag);
  });

  it('has no video about mutual funds, which would need a spoken warning', () => {
    expect(
      designs.filter(
        design => design.animation && design.regulation?.category === 'fund',
      ),
    ).toEqual([]);
  });
});

describe.each(designs.filter(design => design.animation))(
  '$id',
  ({ animation, format }) => {
    async function countChangedPixels(firstPhase: number, secondPhase: number) {
      const [first = Buffer.of(), second = Buffer.of()] = await Promise.all(
        [firstPhase, secondPhase].map(async phase => {
          const document = createSvgDocument(
            format.width,
            format.height,
            svg`${animation?.drawFrame(phase) ?? ''}`,
          );
          return (await rasterizeSvg(document, 0.25))
            .flatten({ background: '#808080' })
            .greyscale()
            .raw()
            .toBuffer();
        }),
      );
      return first.filter(
        (value, index) => Math.abs(value - (second[index] ?? 0)) > 24,
      ).length;
    }

    it('moves during its loop', async () => {
      expect(await countChangedPixels(0, 0.3)).toBeGreaterThan(500);
    });

    it('ends its loop where it starts', async () => {
      expect(await countChangedPixels(0, 1)).toBe(0);
    });
  },
);
