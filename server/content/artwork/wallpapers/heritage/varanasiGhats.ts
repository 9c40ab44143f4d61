import {
  drawArch,
  drawChhatri,
  drawShikhara,
} from '../../motifs/architecture.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawStarField } from '../../motifs/light.js';
import { drawBirds, drawCrescent } from '../../motifs/scenery.js';
import {
  drawAt,
  getCyclicItem,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand, drawBoat, drawGlints, drawReflection } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const WATER_Y = 1260;

const GHATS = svg`
  ${[
    [120, 1.1],
    [430, 1.3],
    [760, 0.8],
    [960, 0.6],
  ].map(([x = 0, scale]) =>
    drawAt(x, 1090, drawShikhara('#8A3F72', '#8A3F72'), scale),
  )}
  ${drawAt(270, 1020, drawShikhara('#D9703F'), 1.3)}${drawAt(610, 1070, drawShikhara('#C2554A'), 0.95)}
  ${[
    [0, 170, 930],
    [170, 220, 1010],
    [390, 130, 960],
    [520, 190, 1060],
    [710, 150, 1030],
    [860, 220, 1100],
  ].map(
    ([x = 0, width = 0, top = 0], index) => svg`
    <rect x="${x}" y="${top}" width="${width}" height="${1190 - top}" fill="${getCyclicItem(['#7A2F55', '#A8454F', '#63284F'], index)}"/><path d="M${x} ${top}h${width}" stroke="#F2A066" stroke-width="6"/>
    ${index % 2 === 0 && drawAt(x + width / 2, top, drawChhatri('#C9664F', '#E8935A'), 0.66)}
    ${repeatShape(Math.floor((1180 - top) / 72), row => repeatShape(Math.floor(width / 42), column => drawArch(x + 26 + column * 41, top + 62 + row * 72, 20, 42, `fill="${(row + column + index) % 3 === 0 ? '#3F1A42' : '#FFC86B'}"`)))}`,
  )}
  ${repeatShape(8, index => svg`<rect y="${1180 + index * 10}" width="1080" height="10" fill="${index % 2 === 0 ? '#D9855A' : '#8A3F4F'}"/>`)}
  ${[110, 340, 560, 800, 990].map(x => drawAt(x, 1226, '<path d="M0 0V-56" stroke="#3F1A42" stroke-width="4"/><path d="M-48-46Q0-90 48-54Z" fill="#FFD9A0"/>'))}`;

export const varanasiGhats: Wallpaper = {
  id: 'varanasi-ghats',
  category: 'heritage',
  titles: { en: 'Evening on the ghats', hi: 'घाट की शाम', gu: 'ઘાટની સાંજ' },
  draw: () => svg`
    ${drawBand(['#140F45', '#4F2A7F', '#D9608A', '#FFB070'], 0, WATER_Y)}${drawStarField([0, 0, 1080, 600], 70, '#FFE9C9')}${drawAt(830, 560, drawCrescent('#FFF0C9'), 0.56)}${drawAt(820, 800, drawBirds('#3A1A52'))}
    ${GHATS}${drawBand(['#A84A72', '#3A1F63', '#0F0B33'], WATER_Y)}${drawReflection(GHATS, WATER_Y, 0.22)}
    ${[140, 420, 760].map((x, index) => drawGlints(x, WATER_Y + index, 1560, 90, '#FFC86B'))}${drawAt(720, 1500, drawBoat('#170C30'), 1.15)}
    ${[
      [150, 1560, 0.3],
      [400, 1640, 0.42],
      [900, 1690, 0.5],
      [200, 1780, 0.66],
      [620, 1820, 0.8],
    ].map(([x = 0, y = 0, scale]) =>
      drawAt(x, y, [drawGlints(0, 60, 200, 150, '#FFB04A'), drawDiya()], scale),
    )}`,
};
