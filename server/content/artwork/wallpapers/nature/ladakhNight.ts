import { drawGlow, drawStarField } from '../../motifs/light.js';
import { drawRipples } from '../../motifs/scenery.js';
import {
  createClipPath,
  createRandom,
  drawAt,
  getCyclicItem,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand, drawPeak, drawReflection, drawRidge } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const WATER_Y = 1400;

const MOUNTAINS = svg`
  <g clip-path="${createClipPath(svg`<rect width="1080" height="${WATER_Y}"/>`)}">
    ${drawPeak([560, 1170], 260, ['#B9C4F5', '#4A4F9E', '#3A3C85'], 2)}${drawPeak([150, 1030], 400, ['#D5DBFF', '#39408C', '#262A6B'], 12)}${drawPeak([930, 1070], 360, ['#D5DBFF', '#39408C', '#262A6B'], 7)}
  </g>`;

function drawGalaxy(): string {
  const random = createRandom(11);
  const getBellOffset = (): number => random() + random() + random() - 1.5;
  return svg`
    ${repeatShape(9, index => drawAt(getBellOffset() * 70, index * 170 - 700, drawGlow(260 + random() * 120, getCyclicItem(['#7A5CE0', '#E07AC4', '#4FA8E8'], index), 0.42)))}
    ${repeatShape(1500, () => svg`<circle cx="${getBellOffset() * 230}" cy="${random() * 1900 - 950}" r="${0.5 + random() ** 3 * 1.9}" fill="#FFFFFF" fill-opacity="${0.3 + random() * 0.7}"/>`)}`;
}

export const ladakhNight: Wallpaper = {
  id: 'ladakh-night',
  category: 'nature',
  titles: {
    en: 'Ladakh under the stars',
    hi: 'तारों तले लद्दाख',
    gu: 'તારાઓ નીચે લદ્દાખ',
  },
  draw: () => svg`
    ${drawBand(['#03041A', '#141450', '#3F3A94'], 0, WATER_Y)}${drawAt(580, 640, drawGalaxy(), 1, 26)}${drawStarField([0, 0, 1080, 1200], 90, '#DDE3FF')}
    ${drawBand(['#3A3C94', '#0B0C33'], WATER_Y)}${MOUNTAINS}${drawReflection(MOUNTAINS, WATER_Y, 0.35)}${drawRipples([0, WATER_Y, 1080, 300], 30, '#B9C4F5', 0.25)}
    ${drawRidge([1700, 1690, 1740, 1800, 1790], 1920, ['#090A26', '#03041A'], 4)}
    ${drawAt(300, 1724, [drawAt(0, -50, drawGlow(240, '#FF9F43', 0.55)), '<path d="M-110 0L-10-130L70 0Z" fill="#FFB84D"/><path d="M-10-130L80-116L160-6L70 0Z" fill="#E8742B"/><path d="M-46 0L-10-96L16 0Z" fill="#FFF0BF"/>'])}`,
};
