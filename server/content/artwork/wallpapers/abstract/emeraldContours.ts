import {
  drawAt,
  getPolarPoint,
  mixColors,
  type Point,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand, formatPoints } from '../terrain.js';
import type { Wallpaper } from '../types.js';

function drawContours([x, y]: Point, ringCount: number, phase: number): string {
  return repeatShape(ringCount, index => {
    const radius = (ringCount - index) * 36;
    const points = Array.from({ length: 240 }, (_, step) => {
      const angle = (step * Math.PI) / 120;
      const wobble =
        0.13 * Math.sin(3 * angle + phase + index * 0.09) +
        0.06 * Math.sin(5 * angle - index * 0.14) +
        0.1 * Math.sin(2 * angle + phase);
      return getPolarPoint(radius * (1 + wobble), step * 1.5);
    });
    const isMajor = index % 4 === 0;
    return drawAt(
      x,
      y,
      svg`<path d="M${formatPoints(points)}Z" fill="${mixColors('#04211F', '#1FB58A', (index / ringCount) ** 1.8)}" stroke="#EFC469" stroke-width="${isMajor ? 3.6 : 1.2}" stroke-opacity="${isMajor ? 0.95 : 0.45}"/>`,
    );
  });
}

export const emeraldContours: Wallpaper = {
  id: 'emerald-contours',
  category: 'abstract',
  titles: { en: 'Emerald contours', hi: 'पन्ने की परतें', gu: 'પન્નાના સ્તરો' },
  draw: () => svg`
    ${drawBand(['#021514', '#04211F'])}${drawContours([900, 820], 15, 1)}${drawContours([240, 1560], 19, 3.4)}`,
};
