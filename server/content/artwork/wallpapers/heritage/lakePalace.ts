import { drawArch, drawChhatri, drawDome } from '../../motifs/architecture.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground } from '../../motifs/light.js';
import { createJaliPattern, getArchPath } from '../../motifs/ornaments.js';
import { drawBirds, drawRipples } from '../../motifs/scenery.js';
import {
  BRASS,
  createClipPath,
  drawAt,
  mirrorShape,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import {
  drawBand,
  drawBoat,
  drawCloudStreaks,
  drawReflection,
  drawRidge,
  drawSun,
} from '../terrain.js';
import type { Wallpaper } from '../types.js';

const WATER_Y = 1230;
const ARCH_PATH = getArchPath([130, 400, 820, 1220]);

const PALACE = drawAt(
  540,
  WATER_Y,
  svg`
  <path d="M-300 0V-100H300V0Z" fill="#FFF1E0"/><path d="M-130-100V-190H130V-100Z" fill="#FFFAF0"/><path d="M-310-100H310M-140-190H140" stroke="#E0B49E" stroke-width="8"/>
  ${drawAt(0, -192, drawDome('#FFE2B0'), 0.86)}${mirrorShape([drawAt(250, -102, drawChhatri('#FFF1E0', '#FFE2B0'), 0.7), drawAt(100, -192, drawChhatri('#FFF1E0', '#FFE2B0'), 0.44)])}
  ${repeatShape(13, index => drawArch(index * 44 - 264, -16, 26, 62, 'fill="#B8808F"'))}${repeatShape(5, index => drawArch(index * 46 - 92, -114, 28, 56, 'fill="#B8808F"'))}`,
);

export const lakePalace: Wallpaper = {
  id: 'lake-palace',
  category: 'heritage',
  titles: {
    en: 'Lake palace through a jharokha',
    hi: 'झरोखे से जल महल',
    gu: 'ઝરૂખેથી જળમહેલ',
  },
  draw: () => svg`
    ${drawBand(['#07262E', '#0F4A52', '#07262E'])}${drawBackground(createJaliPattern('#E8B95A', 0.3), 1920)}
    <path d="${ARCH_PATH}" fill="none" stroke="#07262E" stroke-width="110"/><path d="${ARCH_PATH}" fill="none" stroke="#E8B95A" stroke-width="76"/><path d="${ARCH_PATH}" fill="none" stroke="#8A2B3F" stroke-width="66"/><path d="${ARCH_PATH}" fill="none" stroke="#FFD98A" stroke-width="16"/>
    <g clip-path="${createClipPath(`<path d="${ARCH_PATH}"/>`)}">
      ${drawBand(['#6FA8D6', '#FFC4B0', '#FFE9B0'], 400, WATER_Y)}${drawSun(700, 880, 66, '#FFF3C9')}${drawCloudStreaks([100, 640, 900, 220], 3, '#FFFFFF66')}${drawAt(400, 760, drawBirds('#6A4A7F'), 0.8)}
      ${drawRidge([1000, 940, 1040, 1010, 930], WATER_Y, ['#B88AB5', '#F2B9B0'], 5)}${drawRidge([1080, 1110, 1150, 1090, 1060], WATER_Y, ['#8A6AA3', '#C994B0'], 2)}
      ${drawBand(['#F2B9A8', '#4F8FB0'], WATER_Y, 1640)}${PALACE}${drawReflection(PALACE, WATER_Y, 0.35)}${drawRipples([130, WATER_Y, 820, 380], 30, '#FFFFFF', 0.4)}${drawAt(360, 1480, drawBoat('#33305C'), 0.5)}
    </g>
    <rect x="60" y="1600" width="960" height="44" rx="10" fill="${BRASS}"/>${repeatShape(9, index => drawAt(140 + index * 100, 1644, '<path d="M-36 0H36Q36 50 0 84Q-36 50-36 0Z" fill="#8A2B3F" stroke="#E8B95A" stroke-width="4"/><circle cy="30" r="8" fill="#E8B95A"/>'))}
    ${drawAt(800, 1566, drawDiya('#8A2B3F'), 0.5)}`,
};
