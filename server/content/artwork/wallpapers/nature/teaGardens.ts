import { drawHouse } from '../../motifs/buildings.js';
import { drawTree } from '../../motifs/plants.js';
import { drawBirds } from '../../motifs/scenery.js';
import {
  createClipPath,
  darkenColor,
  drawAt,
  lightenColor,
  mixColors,
  type Point,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand, drawCloudStreaks, drawRidge, drawSun } from '../terrain.js';
import type { Wallpaper } from '../types.js';

function drawTeaHill([x, y]: Point, radius: number, color: string): string {
  const rowHeight = radius / 17;
  return svg`
    <ellipse cx="${x}" cy="${y + radius * 0.62}" rx="${radius}" ry="${radius * 0.62}" fill="${darkenColor(color, 0.4)}"/>
    <g fill="none" clip-path="${createClipPath(svg`<ellipse cx="${x}" cy="${y + radius * 0.62 - 8}" rx="${radius + 6}" ry="${radius * 0.62 + 4}"/>`)}">
      ${repeatShape(16, index => {
        const path = svg`M${x - radius} ${y + radius * 0.42 + index * rowHeight}Q${x - index * 12} ${y - radius * 0.42 + index * rowHeight * 1.15} ${x + radius} ${y + radius * 0.46 + index * rowHeight}`;
        const rowColor = mixColors(
          lightenColor(color, 0.14),
          '#0B4A3A',
          index / 20,
        );
        return svg`<path d="${path}" stroke="${rowColor}" stroke-width="${rowHeight * 0.86}" stroke-dasharray="${rowHeight * 0.1} ${rowHeight * 0.46}" stroke-dashoffset="${index * 7}"/>`;
      })}
    </g>`;
}

export const teaGardens: Wallpaper = {
  id: 'tea-gardens',
  category: 'nature',
  titles: {
    en: 'Munnar tea gardens',
    hi: 'मुन्नार के चाय बागान',
    gu: 'મુન્નારના ચાના બગીચા',
  },
  draw: () => svg`
    ${drawBand(['#5FB4C9', '#BFE6DC', '#FFF6CF'], 0, 1100)}${drawSun(780, 690, 70, '#FFF8D6')}${drawCloudStreaks([0, 420, 1080, 300], 4, '#FFFFFF77')}
    ${drawRidge([820, 700, 800, 850, 760], 1150, ['#7FB8BD', '#E8F5DC'], 4)}${drawRidge([900, 960, 880, 930, 990], 1300, ['#4F9C9C', '#D5EECF'], 9)}${drawAt(330, 600, drawBirds('#2F6E7A'))}
    ${drawAt(300, 1050, drawTree('#4F9C7A', '#4A6A5A'), 0.26)}${drawTeaHill([220, 1040], 560, '#9CCB7A')}
    ${drawAt(850, 1150, drawHouse('#FFFDF0', '#C8401E', '#2F6E7A'), 0.24)}${drawAt(950, 1156, drawTree('#2F8A5A'), 0.36)}${drawTeaHill([900, 1140], 660, '#86C24F')}
    ${drawAt(150, 1370, drawTree('#1F7A4A'), 0.62)}${drawTeaHill([130, 1350], 800, '#62B03C')}${drawTeaHill([920, 1600], 960, '#3C9A3A')}`,
};
