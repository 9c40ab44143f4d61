import { describe, expect, it } from 'vitest';

import { createSvgDocument } from '../pipeline/index.js';
import { rasterizeSvg } from '../pipeline/rasterize.js';
import { wallpapers } from './index.js';
import { WALLPAPER_HEIGHT, WALLPAPER_WIDTH } from './types.js';

describe('wallpaper catalogue', () => {
  it('has at least 24 distinct ids', () => {
    const ids = new Set(wallpapers.map(({ id }) => id));

    expect(ids.size).toBe(wallpapers.length);
    expect(ids.size).toBeGreaterThanOrEqual(24);
  });

  it('has at least 4 categories', () => {
    expect(
      new Set(wallpapers.map(({ category }) => category)).size,
    ).toBeGreaterThanOrEqual(4);
  });

  describe.each(wallpapers)('$id', ({ titles, draw }) => {
    it('has Hindi and Gujarati titles in their own scripts', () => {
      expect(titles.hi).toMatch(/^[\p{Script=Devanagari} ]+$/u);
      expect(titles.gu).toMatch(/^[\p{Script=Gujarati} ]+$/u);
    });

    it('draws the same SVG every time, so that its content hash is stable', () => {
      expect(draw()).toBe(draw());
    });

    it('leaves no transparent area, which JPEG would turn black', async () => {
      const image = await rasterizeSvg(
        createSvgDocument(WALLPAPER_WIDTH, WALLPAPER_HEIGHT, draw()),
        0.5,
      );
      const alpha = await image.extractChannel('alpha').raw().toBuffer();

      expect(alpha.filter(value => value < 250).length).toBe(0);
    });
  });
});
