import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FONT_FACES, type FontRole } from './fonts.js';
import { rasterizeSvg } from './rasterize.js';
import { createSvgDocument } from './svg.js';
import { layoutText, type TextOptions } from './text.js';
import { LANGUAGES } from './types.js';

const SAMPLES = {
  en: 'Happy Diwali wishes ₹500',
  hi: 'स्वतंत्रता दिवस की हार्दिक बधाई',
  gu: 'જન્માષ્ટમીની હાર્દિક શુભેચ્છાઓ',
};
const OPTIONS: TextOptions = {
  box: [50, 50, 900, 200],
  font: 'sans',
  fill: '#000000',
};
const FONT_ROLES = Object.keys(FONT_FACES) as FontRole[];

describe('layoutText', () => {
  it.each(
    FONT_ROLES.flatMap(font => LANGUAGES.map(language => ({ font, language }))),
  )(
    'measures the $font face for $language as sharp renders it',
    async ({ font, language }) => {
      const { markup, bounds } = layoutText(SAMPLES[language], language, {
        ...OPTIONS,
        font,
      });
      const image = await rasterizeSvg(createSvgDocument(1000, 300, markup));

      const { info } = await image
        .trim()
        .raw()
        .toBuffer({ resolveWithObject: true });

      expect(Math.abs(info.width - bounds.w)).toBeLessThan(4);
      expect(Math.abs(info.height - bounds.h)).toBeLessThan(4);
    },
  );

  it('renders the space between Latin and Devanagari text', async () => {
    const { markup, bounds } = layoutText('SIP के साथ', 'hi', OPTIONS);
    const image = await rasterizeSvg(createSvgDocument(1000, 300, markup));

    const { info } = await image
      .trim()
      .raw()
      .toBuffer({ resolveWithObject: true });

    expect(Math.abs(info.width - bounds.w)).toBeLessThan(4);
  });

  it('keeps the text inside any box', () => {
    const sideLength = fc.integer({ min: 40, max: 1000 });
    fc.assert(
      fc.property(
        fc.constantFrom(...LANGUAGES),
        sideLength,
        sideLength,
        fc.integer({ min: 1, max: 4 }),
        (language, width, height, maxLines) => {
          const { bounds } = layoutText(SAMPLES[language], language, {
            ...OPTIONS,
            box: [0, 0, width, height],
            maxLines,
          });

          expect(Math.min(bounds.x, bounds.y)).toBeGreaterThanOrEqual(0);
          expect(bounds.x + bounds.w).toBeLessThanOrEqual(width);
          expect(bounds.y + bounds.h).toBeLessThanOrEqual(height);
        },
      ),
      { seed: 1 },
    );
  });

  it('does not wrap text that fits at its maximum size', () => {
    const { markup } = layoutText(SAMPLES.en, 'en', {
      ...OPTIONS,
      size: 30,
      maxLines: 3,
    });

    expect(markup.match(/<text /g)).toHaveLength(1);
  });

  it('wraps text before it shrinks it', () => {
    const { markup, fontSize } = layoutText(SAMPLES.en, 'en', {
      ...OPTIONS,
      box: [0, 0, 400, 400],
      size: 50,
      maxLines: 2,
    });

    expect({ lineCount: markup.match(/<text /g)?.length, fontSize }).toEqual({
      lineCount: 2,
      fontSize: 50,
    });
  });

  it('escapes markup in the text', () => {
    expect(layoutText('Tax <80C> & more', 'en', OPTIONS).markup).toContain(
      'Tax &lt;80C&gt; &amp; more',
    );
  });
});
