import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { measureFramesTone, measureSafeZoneTone } from './safeZoneTone.js';

const SAFE_ZONE = { x: 0, y: 100, w: 200, h: 100 };

function createImage(background: string, shapes = '') {
  return sharp(
    Buffer.from(
      `<svg width="200" height="200"><rect width="200" height="200" fill="${background}"/>${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();
}

async function measureTone(background: string, shapes?: string) {
  return measureSafeZoneTone(
    sharp(await createImage(background, shapes)),
    SAFE_ZONE,
  );
}

describe('measureSafeZoneTone', () => {
  it.each([
    ['#767676', 'dark'],
    ['#808080', 'mixed'],
    ['#909090', 'light'],
  ])('classifies %s as %s', async (background, expectedTone) => {
    expect(await measureTone(background)).toBe(expectedTone);
  });

  it('is mixed when a light shape lies on a dark ground', async () => {
    expect(
      await measureTone(
        '#000',
        '<circle cx="50" cy="150" r="12" fill="#FFF"/>',
      ),
    ).toBe('mixed');
  });

  it('ignores artwork outside the safe zone', async () => {
    expect(
      await measureTone('#000', '<rect width="200" height="100" fill="#FFF"/>'),
    ).toBe('dark');
  });
});

describe('measureFramesTone', () => {
  it('is mixed when the frames differ in tone', async () => {
    expect(
      await measureFramesTone(
        [await createImage('#000'), await createImage('#FFF')],
        SAFE_ZONE,
      ),
    ).toBe('mixed');
  });
});
