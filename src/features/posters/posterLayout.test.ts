import fc from 'fast-check';
import { buildTemplate } from '../../../dev/fake-server/fixtures/templates';
import { createTextArbitrary } from '../../../test/support/arbitraryText';
import { getCanvas } from './posterBase';
import { getPosterLayout } from './posterLayout';
import { pickSettings, type PosterSettings } from './posterSettings';

type Zone = { x: number; y: number; w: number; h: number };

const square = buildTemplate();
const canvases = [
  square,
  buildTemplate({ height: 1920, safeZone: { x: 48, y: 1330, w: 984, h: 440 } }),
  buildTemplate({
    category: 'cover',
    width: 1584,
    height: 396,
    safeZone: { x: 1000, y: 88, w: 528, h: 220 },
  }),
  getCanvas({
    picture: { path: 'cache/picture.jpg', width: 4000, height: 1000 },
  }),
];

function buildSettings(changes: Partial<PosterSettings>) {
  return pickSettings({
    heading: null,
    message: null,
    layout: 'footer',
    style: 'classic',
    brandColor: null,
    hiddenFields: [],
    ...changes,
  });
}

function isInside(inner: Zone, outer: Zone) {
  const tolerance = 0.01;
  return (
    inner.x >= outer.x - tolerance &&
    inner.y >= outer.y - tolerance &&
    inner.x + inner.w <= outer.x + outer.w + tolerance &&
    inner.y + inner.h <= outer.y + outer.h + tolerance
  );
}

it('keeps the strip and the text apart and inside the safe zone', () => {
  const settingsArbitrary = fc.record({
    heading: createTextArbitrary(40),
    message: createTextArbitrary(200),
    layout: fc.constantFrom('footer' as const, 'corner' as const),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...canvases),
      settingsArbitrary,
      (canvas, changes) => {
        const { stripZone, textBlock } = getPosterLayout(
          canvas,
          buildSettings(changes),
        );
        const zoneAboveStrip = {
          ...canvas.safeZone,
          h: stripZone.y - canvas.safeZone.y,
        };
        expect(isInside(stripZone, canvas.safeZone)).toBe(true);
        expect(!textBlock || isInside(textBlock.zone, zoneAboveStrip)).toBe(
          true,
        );
      },
    ),
    { seed: 1 },
  );
});

it.each(['Best ', 'शुभकामना ', 'શુભકામના '])(
  'keeps a message of 200 graphemes of %j legible under a heading',
  word => {
    const { textBlock } = getPosterLayout(
      square,
      buildSettings({
        heading: word.repeat(6),
        message: word.repeat(word === 'Best ' ? 40 : 33),
      }),
    );

    expect(textBlock?.message?.fontSize).toBeGreaterThanOrEqual(20);
  },
);

it('puts the corner badge at the right edge of the safe zone', () => {
  const { stripZone } = getPosterLayout(
    square,
    buildSettings({ layout: 'corner' }),
  );

  expect(stripZone).toMatchObject({ x: 344, w: 700 });
});

it('keeps the aspect ratio of the user’s own picture', () => {
  expect(
    getCanvas({
      picture: { path: 'cache/picture.jpg', width: 600, height: 800 },
    }),
  ).toMatchObject({ width: 1080, height: 1440 });
});
