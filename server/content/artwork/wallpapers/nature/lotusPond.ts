import { drawLilyPad, drawLotus } from '../../motifs/flowers.js';
import { drawGlow, drawStarField } from '../../motifs/light.js';
import { drawFullMoon } from '../../motifs/scenery.js';
import { drawAt, scatterShapes, svg } from '../../pipeline/index.js';
import {
  drawBand,
  drawCloudStreaks,
  drawGlints,
  drawRidge,
} from '../terrain.js';
import type { Wallpaper } from '../types.js';

const WATER_Y = 1020;
const FLOWERS = [
  [820, 1230, 0.7],
  [220, 1330, 1],
  [680, 1620, 1.9],
] as const;

export const lotusPond: Wallpaper = {
  id: 'lotus-pond',
  category: 'nature',
  titles: { en: 'Moonlit lotus pond', hi: 'चाँदनी में कमल', gu: 'ચાંદનીમાં કમળ' },
  draw: () => svg`
    ${drawBand(['#04122E', '#0B3B5C', '#1F7A85'], 0, WATER_Y)}${drawStarField([0, 0, 1080, 860], 110, '#D6F5FF')}${drawAt(540, 700, [drawGlow(560, '#9FE8E0', 0.4), drawAt(0, 0, drawFullMoon(), 1.5)])}
    ${drawCloudStreaks([0, 720, 1080, 180], 3, '#9FE8E033')}${drawRidge([930, 980, 1000, 970, 910], WATER_Y + 2, ['#0A3A52', '#0F5266'], 3)}
    ${drawBand(['#17697A', '#082F48', '#03101F'], WATER_Y)}${drawGlints(540, WATER_Y, 1640, 280, '#FFF3C4')}
    ${scatterShapes({ box: [-40, 1090, 1160, 260], count: 12, exclude: [[400, 1000, 280, 400]] }, (_, random) => drawAt(0, 0, drawLilyPad('#14706A'), 0.5 + random() * 0.5))}
    ${[
      [130, 1560, 2.2],
      [990, 1480, 1.7],
      [300, 1820, 3],
      [940, 1840, 2.6],
    ].map(([x = 0, y = 0, scale]) =>
      drawAt(x, y, drawLilyPad('#0F6A55'), scale),
    )}
    ${FLOWERS.map(([x, y, scale]) => drawAt(x, y, [drawAt(0, -50, drawGlow(190, '#FF8FB8', 0.4)), drawAt(0, 6, drawLilyPad('#188A66'), 1.4), drawLotus()], scale))}
    ${scatterShapes({ box: [0, 1000, 1080, 800], count: 22, seed: 5 }, () => [drawGlow(22, '#FFF3A0', 0.8), '<circle r="3" fill="#FFFBD6"/>'])}`,
};
