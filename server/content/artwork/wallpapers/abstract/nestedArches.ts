import { drawArch } from '../../motifs/architecture.js';
import { drawBackground } from '../../motifs/light.js';
import { drawBirds } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  darkenColor,
  drawAt,
  lightenColor,
  svg,
} from '../../pipeline/index.js';
import { drawBand, drawGlints, drawReflection, drawSun } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const ARCH_COLORS = [
  '#141F4A',
  '#23306B',
  '#45408A',
  '#7A4F9E',
  '#B85F9E',
  '#E87A8F',
  '#FF9F85',
  '#FFC78F',
];
const FLOOR_Y = 1560;

const ARCHES = svg`
  ${ARCH_COLORS.map((color, index) => drawArch(540, FLOOR_Y, 1300 - index * 140, 1400 - index * 112, `fill="${createLinearGradient([darkenColor(color, 0.1), lightenColor(color, 0.1)])}" stroke="${lightenColor(color, 0.25)}" stroke-width="2"`))}
  ${drawSun(540, 1300, 76, '#FFF0C9')}`;

export const nestedArches: Wallpaper = {
  id: 'nested-arches',
  category: 'abstract',
  titles: { en: 'Nested arches', hi: 'मेहराबें', gu: 'કમાનો' },
  draw: () => svg`
    ${drawBackground('#0B1233', 1920)}${ARCHES}${drawAt(540, 1120, drawBirds('#8A3F72'), 0.6)}
    ${drawBand(['#23205C', '#070B24'], FLOOR_Y)}${drawReflection(ARCHES, FLOOR_Y, 0.4)}${drawBand(['#070B2400', '#070B24'], FLOOR_Y)}${drawGlints(540, FLOOR_Y, 1900, 200, '#FFE2B0')}`,
};
