import {
  createLinearGradient,
  darkenColor,
  lightenColor,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const LAYER_COLORS = [
  '#FFE2C2',
  '#FFC49E',
  '#FF9E85',
  '#F2707A',
  '#C94F80',
  '#8F3A85',
  '#572E7F',
  '#2B2363',
  '#14143F',
];

function drawLayer(color: string, index: number): string {
  const y = 560 + index * 152;
  const swing = 150 + 50 * Math.sin(index * 1.3);
  const path = svg`M-40 ${y + 150}C${140 + index * 14} ${y + 150 + swing} ${300 + index * 22} ${y - swing} ${540 + index * 16} ${y - 30}S${900 + index * 10} ${y + swing * 0.6} 1120 ${y - 220}V1960H-40Z`;
  return svg`
    ${repeatShape(8, step => svg`<path d="${path}" fill="none" stroke="#2B0A33" stroke-opacity=".028" stroke-width="${8 + step * 9}"/>`)}
    <path d="${path}" fill="${createLinearGradient([lightenColor(color, 0.1), darkenColor(color, 0.08)], 'right')}" stroke="${lightenColor(color, 0.35)}" stroke-width="2"/>`;
}

export const paperWaves: Wallpaper = {
  id: 'paper-waves',
  category: 'abstract',
  titles: { en: 'Paper waves', hi: 'कागज़ी लहरें', gu: 'કાગળની લહેરો' },
  draw: () => svg`
    ${drawBand(['#FFD9B8', '#FFF6E8'], 0, 1000)}<circle cx="300" cy="600" r="150" fill="${createLinearGradient(['#FF8A5A', '#FFC46B'])}"/>${LAYER_COLORS.map(drawLayer)}`,
};
