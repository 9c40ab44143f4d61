import { drawArch } from '../../motifs/architecture.js';
import { drawCoconutPalm, drawShrub } from '../../motifs/plants.js';
import { drawBirds } from '../../motifs/scenery.js';
import { drawAt, flipShape, repeatShape, svg } from '../../pipeline/index.js';
import {
  drawBand,
  drawCloudStreaks,
  drawGlints,
  drawReflection,
  drawRidge,
  drawSun,
} from '../terrain.js';
import type { Wallpaper } from '../types.js';

const WATER_Y = 1240;

const FAR_BANK = svg`
  ${repeatShape(15, index => drawAt(index * 78 - 30, WATER_Y, index % 2 === 0 ? drawCoconutPalm('#A8486A', '#A8486A') : flipShape(drawCoconutPalm('#A8486A', '#A8486A')), 0.16 + Math.abs(index - 7) * 0.022 + (index % 3) * 0.03))}
  ${drawRidge([1190, 1216, 1230, 1214, 1186], WATER_Y, ['#A8486A', '#933D66'])}`;

const TALL_PALM = svg`<path d="M10 0Q0-200 3-378H39Q36-200 52 0Z" fill="#1E0E2E"/>${drawAt(20, -376, drawCoconutPalm('#1E0E2E', '#1E0E2E'))}`;

const HOUSEBOAT = svg`
  <path d="M-300-96Q-270-40-200-34H200Q270-40 304-104Q300 0 200 4H-200Q-296 0-300-96ZM-200-34V-100Q-190-168-110-172H110Q200-168 230-112L190-106V-34Z" fill="#2E1438"/>
  <path d="M-150-140H170M-120-156H130" stroke="#6B2F4E" stroke-width="4"/>${[-140, -70, 0, 70, 140].map(x => drawArch(x, -50, 46, 72, 'fill="#FFC86B"'))}`;

export const keralaBackwaters: Wallpaper = {
  id: 'kerala-backwaters',
  category: 'nature',
  titles: { en: 'Kerala backwaters', hi: 'केरल के बैकवॉटर', gu: 'કેરળનાં બેકવોટર' },
  draw: () => svg`
    ${drawBand(['#3B2A72', '#B8508A', '#FF8E6B', '#FFD98A'], 0, WATER_Y)}${drawSun(540, 1070, 104, '#FFE9A8')}${drawCloudStreaks([0, 600, 1080, 420], 7, '#FFC9A055')}
    ${drawBand(['#FFC27D', '#D9647F', '#3B2260'], WATER_Y)}${FAR_BANK}${drawReflection(FAR_BANK, WATER_Y, 0.45)}${drawGlints(540, WATER_Y, 1860, 260, '#FFF0BF')}
    ${drawAt(600, 1450, [drawReflection(HOUSEBOAT, 4, 0.28), HOUSEBOAT], 0.92)}${drawAt(700, 800, drawBirds('#4A2050'))}
    ${drawAt(-20, 1900, TALL_PALM, 1.55, 1)}${drawAt(1110, 1990, flipShape(TALL_PALM), 1.25, 1)}
    ${[
      [40, 1.9],
      [260, 1.1],
      [1040, 1.5],
      [860, 0.8],
    ].map(([x = 0, scale]) => drawAt(x, 1950, drawShrub('#1E0E2E'), scale))}`,
};
