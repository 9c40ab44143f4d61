import { drawGlow, drawStarField } from '../../motifs/light.js';
import {
  createLinearGradient,
  drawAt,
  scatterShapes,
  svg,
} from '../../pipeline/index.js';
import { drawBand, drawBoat, drawGlints, drawRidge } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const LANTERN = svg`
  ${drawGlow(150, '#FF9F43', 0.5)}
  <path d="M-34 56C-44 20-58-20-52-46Q0-84 52-46C58-20 44 20 34 56Z" fill="${createLinearGradient(['#E8502B', '#FFA03A', '#FFE9A0'])}"/>
  <path d="M-18-62Q-24 0-12 56M18-62Q24 0 12 56" fill="none" stroke="#C9401E" stroke-opacity=".3" stroke-width="2"/><ellipse cy="56" rx="34" ry="9" fill="#FFFBE0" stroke="#E8833A" stroke-width="3"/>`;

export const skyLanterns: Wallpaper = {
  id: 'sky-lanterns',
  category: 'festive',
  titles: { en: 'Sky lanterns', hi: 'आकाश दीप', gu: 'આકાશદીપ' },
  draw: () => svg`
    ${drawBand(['#07082B', '#231659', '#7A2A6B', '#E8664F'], 0, 1660)}${drawStarField([0, 0, 1080, 900], 70, '#FFE9C9')}
    ${scatterShapes({ box: [0, 480, 1080, 1060], count: 80, seed: 3 }, (_, random) => drawAt(0, 0, LANTERN, 0.07 + random() * 0.14))}
    ${scatterShapes({ box: [0, 520, 1080, 880], count: 12, seed: 8 }, (_, random) => drawAt(0, 0, LANTERN, 0.34 + random() * 0.3, random() * 16 - 8))}
    ${drawAt(740, 800, LANTERN, 1.7, 6)}${drawAt(280, 1130, LANTERN, 1.25, -7)}
    ${drawRidge([1540, 1590, 1620, 1570, 1520], 1662, ['#4A1C52', '#33144A'], 6)}${drawBand(['#8A3558', '#0F0826'], 1660)}
    ${[150, 400, 740, 960].map((x, index) => drawGlints(x, 1660 + index, 1900, 70, '#FFB85A'))}${drawAt(560, 1770, drawBoat('#0B061F'), 0.8)}`,
};
