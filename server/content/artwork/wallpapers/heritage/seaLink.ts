import { drawCityRow } from '../../motifs/buildings.js';
import { drawGlow, drawStarField } from '../../motifs/light.js';
import { drawFullMoon, drawRipples } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  mirrorShape,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import {
  drawBand,
  drawBoat,
  drawCloudStreaks,
  drawGlints,
  drawReflection,
} from '../terrain.js';
import type { Wallpaper } from '../types.js';

const WATER_Y = 1380;
const DECK_Y = 1330;

function drawPylon(x: number, height: number): string {
  const top = DECK_Y - height;
  return svg`
    ${repeatShape(16, index => mirrorShape(svg`<path d="M${x} ${top + 20 + index * height * 0.02}L${x + height * (0.78 - index * 0.045)} ${DECK_Y}" stroke="#FFD9A0" stroke-width="1.8" stroke-opacity=".85"/>`, x))}
    <path d="M${x - 7} ${top}h14l4 ${height * 0.42}L${x + 48} ${DECK_Y}L${x + 20} ${WATER_Y + 30}h-40L${x - 48} ${DECK_Y}L${x - 11} ${top + height * 0.42}ZM${x} ${top + height * 0.55}L${x - 28} ${DECK_Y}h56Z" fill-rule="evenodd" fill="${createLinearGradient(['#FFFFFF', '#FFB98A'])}"/>
    ${drawAt(x, top - 6, [drawGlow(26, '#FF4A5A', 1), '<circle r="5" fill="#FF6A7A"/>'])}`;
}

const BRIDGE = svg`${drawPylon(900, 400)}${drawPylon(360, 640)}<path d="M0 ${DECK_Y}H1080" stroke="#140F38" stroke-width="22"/><path d="M0 ${DECK_Y - 10}H1080" stroke="#FFE9A8" stroke-width="6" stroke-dasharray="0 18"/>`;

export const seaLink: Wallpaper = {
  id: 'sea-link',
  category: 'heritage',
  titles: { en: 'Mumbai by night', hi: 'रात में मुंबई', gu: 'રાત્રે મુંબઈ' },
  draw: () => svg`
    ${drawBand(['#050826', '#1A2470', '#7A3F9E', '#FF8A8A'], 0, WATER_Y)}${drawStarField([0, 0, 1080, 860], 100, '#DDE3FF')}${drawAt(800, 620, drawFullMoon(), 0.8)}${drawCloudStreaks([0, 820, 1080, 240], 4, '#FF9FC433')}
    ${drawAt(-20, WATER_Y, drawCityRow(1300, '#5A3585', '#8A5AA3'), 0.9)}${drawAt(-110, WATER_Y, drawCityRow(2300, '#2B1F63', '#FFC88A'), 0.54)}
    ${drawBand(['#5A3585', '#141450', '#050826'], WATER_Y)}${drawReflection(BRIDGE, WATER_Y + 20, 0.16)}${BRIDGE}
    ${drawGlints(360, WATER_Y + 34, 1900, 130, '#FFD9A0')}${drawGlints(900, WATER_Y + 32, 1720, 90, '#FF9FB0')}${drawRipples([0, WATER_Y + 40, 1080, 500], 36, '#8A7AE0', 0.3)}${drawAt(660, 1640, drawBoat('#03041A'), 0.7)}`,
};
