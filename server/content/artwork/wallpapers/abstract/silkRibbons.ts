import { drawGlow } from '../../motifs/light.js';
import {
  createLinearGradient,
  drawAt,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const THREAD_COUNT = 90;

function drawRibbon(
  y: number,
  twist: number,
  colors: readonly string[],
): string {
  const stroke = createLinearGradient(colors, 'right');
  return repeatShape(THREAD_COUNT, index => {
    const ratio = index / THREAD_COUNT;
    return svg`<path d="M-20 ${y + ratio * 420}C${260 + ratio * 200} ${y - twist + ratio * 60} ${700 - ratio * 260} ${y + twist + 260 - ratio * 620} 1100 ${y - 460 + ratio * 380}" fill="none" stroke="${stroke}" stroke-width="2.2" stroke-opacity="${0.2 + 0.7 * Math.abs(Math.cos(ratio * 4.4))}"/>`;
  });
}

export const silkRibbons: Wallpaper = {
  id: 'silk-ribbons',
  category: 'abstract',
  titles: { en: 'Silk ribbons', hi: 'रेशमी लहरें', gu: 'રેશમી લહેરો' },
  draw: () => svg`
    ${drawBand(['#07041C', '#1A0B45', '#07041C'])}${drawAt(820, 900, drawGlow(700, '#B02F9E', 0.4))}${drawAt(200, 1500, drawGlow(700, '#1F6FE0', 0.4))}
    ${drawRibbon(1420, 380, ['#2FE0D0', '#3F7AFF', '#B05AFF'])}${drawRibbon(980, 560, ['#7A4AFF', '#FF4A9E', '#FFC45A'])}`,
};
