import { drawBackground } from '../../motifs/light.js';
import {
  createRandom,
  getCyclicItem,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const THREAD_SIZE = 18;
const MOTIF_RADIUS = 15;
/** The colour of each diamond-shaped ring of a motif, from its centre outwards. */
const RING_COLORS = [
  '#FFF0D0',
  '#F2B03A',
  '#14523F',
  '#14523F',
  '#FFF0D0',
  '#B01535',
  '#B01535',
  '#F2B03A',
  '#B01535',
  '#7A0C28',
  '#7A0C28',
  '#7A0C28',
  '#FFF0D0',
  '#1F1A3F',
  '#1F1A3F',
  '#F2B03A',
];

function getThreadColor(column: number, row: number): string {
  const getDistance = (index: number): number =>
    Math.abs((index % (2 * MOTIF_RADIUS)) - MOTIF_RADIUS);
  const distance = getDistance(column) + getDistance(row);
  const ring = Math.min(distance, 2 * MOTIF_RADIUS - distance);
  const isDot = ring === 10 && column % 2 === 0;
  const color = isDot ? '#FFF0D0' : getCyclicItem(RING_COLORS, ring);
  return distance > MOTIF_RADIUS && color === '#B01535' ? '#1F7A5C' : color;
}

/** Shifts each thread a little, which gives ikat its feathered edge. */
function drawThreads(): string {
  const random = createRandom(2);
  return repeatShape(108, row =>
    repeatShape(61, column => {
      const x = (column - 0.5) * THREAD_SIZE;
      const y = row * THREAD_SIZE;
      const strands = repeatShape(
        3,
        strand =>
          svg`M${x + strand * 6} ${y - Math.round(random() * 7)}h5v24h-5Z`,
      );
      return svg`<path d="${strands}" fill="${getThreadColor(column + MOTIF_RADIUS, row)}"/>`;
    }),
  );
}

export const patolaWeave: Wallpaper = {
  id: 'patola-weave',
  category: 'patterns',
  titles: { en: 'Patola weave', hi: 'पटोला बुनाई', gu: 'પટોળાની ભાત' },
  draw: () => svg`
    ${drawBackground('#4A0A1F', 1920)}${drawThreads()}${drawBand(['#2B0512F5', ['#2B0512CC', 0.35], '#2B051200'], 0, 1200)}`,
};
