import { drawStarField } from '../../motifs/light.js';
import {
  drawDotRing,
  drawMandala,
  drawPetalRing,
} from '../../motifs/ornaments.js';
import { drawAt, svg } from '../../pipeline/index.js';
import { drawBand } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const LINE_COLOR = '#EFC469';

function drawLayer(
  count: number,
  innerRadius: number,
  outerRadius: number,
  fill: string,
): string {
  const halfWidth = ((innerRadius + outerRadius) * 1.75) / count;
  const length = outerRadius - innerRadius;
  return svg`
    ${drawPetalRing(count, innerRadius - length * 0.5, outerRadius, halfWidth, fill)}${drawPetalRing(count, innerRadius - length * 0.2, outerRadius - length * 0.2, halfWidth * 0.62, 'none')}
    ${drawPetalRing(count, innerRadius + length * 0.1, outerRadius - length * 0.42, halfWidth * 0.24, LINE_COLOR)}${drawDotRing(count, outerRadius + 12, 3.5, LINE_COLOR)}
    <circle r="${innerRadius + 6}" fill="#0A1233"/>${drawDotRing(count * 4, innerRadius - 5, 1.8, LINE_COLOR)}<circle r="${innerRadius - 16}" fill="none"/>`;
}

export const goldMandala: Wallpaper = {
  id: 'gold-mandala',
  category: 'patterns',
  titles: { en: 'Gold mandala', hi: 'सुनहरा मंडल', gu: 'સોનેરી મંડળ' },
  draw: () => svg`
    ${drawBand(['#050A21', '#111D52', '#050A21'])}${drawAt(540, 1100, drawMandala(LINE_COLOR, 0.09), 3.3)}${drawStarField([0, 0, 1080, 1920], 80, LINE_COLOR, [[40, 600, 1000, 1000]])}
    ${drawAt(
      540,
      1100,
      svg`
      <g stroke="${LINE_COLOR}" stroke-width="2.4">
        ${drawLayer(32, 396, 500, '#14246B')}${drawLayer(24, 270, 372, '#0B4A5C')}${drawLayer(16, 156, 246, '#4A1C5C')}${drawLayer(12, 56, 130, '#14246B')}
      </g>
      ${drawPetalRing(8, 4, 36, 9, LINE_COLOR)}`,
    )}`,
};
