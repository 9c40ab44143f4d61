import { drawGlow, drawStarField } from '../../motifs/light.js';
import { drawRangoli } from '../../motifs/ornaments.js';
import { drawPeacockFeather } from '../../motifs/ritual.js';
import { drawAt, repeatShape, svg } from '../../pipeline/index.js';
import { drawBand } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const FAN_ROWS = [
  { count: 9, scale: 3.1, spacing: 11 },
  { count: 8, scale: 2.45, spacing: 14 },
  { count: 7, scale: 1.8, spacing: 19 },
  { count: 6, scale: 1.2, spacing: 26 },
];

export const peacockPlumes: Wallpaper = {
  id: 'peacock-plumes',
  category: 'festive',
  titles: { en: 'Peacock plumes', hi: 'मोरपंख', gu: 'મોરપીંછ' },
  draw: () => svg`
    ${drawBand(['#030B2B', '#062F52', '#04454F'])}${drawAt(540, 1300, drawGlow(900, '#14B5B0', 0.4))}${drawStarField([0, 100, 1080, 700], 50, '#F6D27A')}
    ${FAN_ROWS.map(({ count, scale, spacing }) => repeatShape(count, index => drawAt(540, 1960, drawAt(0, -420 * (scale - 1.15), drawPeacockFeather(), 1.15), 1, (index - (count - 1) / 2) * spacing)))}
    ${drawAt(540, 1960, drawRangoli(['#0B4FA3', '#F6C453', '#0A7A7A', '#062F52']), 0.8)}`,
};
