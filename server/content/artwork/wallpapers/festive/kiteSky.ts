import { drawCityRow } from '../../motifs/buildings.js';
import { drawKite } from '../../motifs/kites.js';
import { drawCloud } from '../../motifs/scenery.js';
import {
  drawAt,
  getCyclicItem,
  scatterShapes,
  svg,
} from '../../pipeline/index.js';
import { drawBand, drawSun } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const KITES = [
  {
    x: 720,
    y: 700,
    scale: 1.8,
    rotation: 18,
    kite: drawKite('#E23464', '#FFD23F', 'quarters'),
  },
  {
    x: 240,
    y: 940,
    scale: 1.15,
    rotation: -20,
    kite: drawKite('#5B2FC9', '#FFFFFF', 'moon'),
  },
  {
    x: 880,
    y: 1190,
    scale: 0.8,
    rotation: 26,
    kite: drawKite('#0F9E8A', '#FFF3C4', 'stripes'),
  },
  {
    x: 500,
    y: 1260,
    scale: 0.6,
    rotation: -8,
    kite: drawKite('#F2600C', '#FFFFFF', 'chevron'),
  },
];

export const kiteSky: Wallpaper = {
  id: 'kite-sky',
  category: 'festive',
  titles: {
    en: 'A sky full of kites',
    hi: 'पतंगों भरा आसमान',
    gu: 'પતંગોથી ભરેલું આકાશ',
  },
  draw: () => svg`
    ${drawBand(['#0F5FB5', '#4FB4E8', '#C9EEF2', '#FFD9A0'], 0, 1720)}${drawBand(['#E8A08A', '#5A2352'], 1720)}${drawSun(280, 1540, 110, '#FFF0BF')}
    ${[
      [120, 640, 1.5],
      [980, 960, 1.3],
      [200, 1280, 1],
    ].map(([x = 0, y = 0, scale]) =>
      drawAt(x, y, drawCloud('#FFFFFF', 0.55), scale),
    )}
    ${scatterShapes({ box: [30, 480, 1020, 1000], count: 26, seed: 6 }, (index, random) => drawAt(0, 0, drawKite(getCyclicItem(['#E23464', '#5B2FC9', '#F2600C', '#0F9E8A'], index), '#FFF3C4', 'quarters'), 0.1 + random() * 0.14, random() * 70 - 35))}
    ${KITES.map(({ x, y, scale, rotation, kite }) => svg`<path d="M${x} ${y}Q${x - 20} ${y + 500} ${x - 300} 1760" fill="none" stroke="#FFFFFF" stroke-width="2"/>${drawAt(x, y, kite, scale, rotation)}`)}
    ${drawAt(-30, 1780, drawCityRow(1400, '#E8A08A', '#FFD0A8'), 0.85)}${drawAt(-200, 1860, drawCityRow(1400, '#B8556A', '#FFC88A'))}${drawAt(-420, 2010, drawCityRow(1400, '#5A2352', '#FFC86B'), 1.2)}`,
};
