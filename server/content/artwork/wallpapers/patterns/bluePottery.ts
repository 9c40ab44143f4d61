import { drawLeaf } from '../../motifs/flowers.js';
import { drawPetalRing, getPetalPath } from '../../motifs/ornaments.js';
import {
  drawAt,
  mirrorShape,
  repeatAround,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const TILE_SIZE = 360;

const TILE = svg`
  <rect x="-180" y="-180" width="360" height="360" fill="#12308F" stroke="#0A1C5C" stroke-width="4"/>
  ${repeatAround(
    4,
    svg`
    <path d="M0-176C30-140 84-150 96-96C150-84 140-30 176 0H0Z" fill="#F7F4EA"/>
    ${drawAt(180, 180, svg`<path d="M0 0H-74A74 74 0 0 1 0-74Z" fill="#2FB5C4"/>${[-22, -68].map(angle => drawAt(0, 0, svg`<path d="${getPetalPath(8, 66, 15)}" fill="#F7F4EA"/>`, 1, angle))}<path d="M0 0H-20A20 20 0 0 1 0-20Z" fill="#F2B93F"/>`)}
    <path d="M84 166Q96 110 166 84" fill="none" stroke="#F7F4EA" stroke-width="7" stroke-dasharray="0 17"/>`,
  )}
  ${repeatAround(4, svg`<path d="${getPetalPath(92, 156, 17)}" fill="#12308F"/>${mirrorShape(drawAt(0, -92, drawLeaf('#1F9E8A'), 0.5, 62))}`)}
  ${drawAt(0, 0, drawPetalRing(8, 20, 96, 25, '#2FB5C4'), 1, 22.5)}<g stroke="#F7F4EA" stroke-width="3">${drawPetalRing(8, 10, 84, 21, '#1F4FC4')}</g>
  ${drawPetalRing(8, 18, 56, 8, '#F7F4EA')}<circle r="17" fill="#F2B93F"/>`;

export const bluePottery: Wallpaper = {
  id: 'blue-pottery',
  category: 'patterns',
  titles: {
    en: 'Jaipur blue pottery',
    hi: 'जयपुर की ब्लू पॉटरी',
    gu: 'જયપુરની બ્લુ પોટરી',
  },
  draw: () => svg`
    ${repeatShape(6, row => repeatShape(3, column => drawAt((column + 0.5) * TILE_SIZE, row * TILE_SIZE + 60, TILE)))}
    ${drawBand(['#07144AFA', ['#07144AD9', 0.35], '#07144A00'], 0, 1200)}`,
};
