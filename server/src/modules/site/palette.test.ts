import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createPalette, getContrastRatio } from './palette.js';

const MODERN_SURFACE_COLOR = '#171D28';

it('keeps text legible for every brand colour', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), brandColor => {
      const { brand, pale, bright } = createPalette(brandColor);
      expect(getContrastRatio(brand, pale)).toBeGreaterThanOrEqual(4.5);
      expect(
        getContrastRatio(bright, MODERN_SURFACE_COLOR),
      ).toBeGreaterThanOrEqual(4.5);
    }),
    {
      seed: 1,
      numRuns: 1000,
      examples: [['#FFFFFF'], ['#000000'], ['#FF0000'], ['#FFFF00']],
    },
  );
});
