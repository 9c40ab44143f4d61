import {
  drawBananaLeaf,
  drawMarigold,
  drawMarigoldString,
} from '../../motifs/flowers.js';
import { drawBell, drawDiya } from '../../motifs/lamps.js';
import { drawGlow, drawStarField } from '../../motifs/light.js';
import { drawMandala } from '../../motifs/ornaments.js';
import {
  drawAt,
  mirrorShape,
  scatterShapes,
  svg,
} from '../../pipeline/index.js';
import { drawBand } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const STRING_LENGTHS = [34, 27, 20, 13];

export const marigoldCurtain: Wallpaper = {
  id: 'marigold-curtain',
  category: 'festive',
  titles: {
    en: 'Marigolds and bells',
    hi: 'गेंदा और घंटियाँ',
    gu: 'ગલગોટા અને ઘંટડીઓ',
  },
  draw: () => svg`
    ${drawBand(['#04302E', '#0A5F55', '#04302E'])}${drawAt(540, 1320, drawGlow(700, '#3FD0A8', 0.3))}${drawAt(540, 1320, drawMandala('#F6C453', 0.34), 1.65)}
    ${mirrorShape(
      [
        STRING_LENGTHS.map((flowerCount, index) =>
          drawAt(
            34 + index * 68,
            0,
            drawMarigoldString(
              flowerCount,
              index % 2 === 0
                ? ['#FF8A14', '#FF8A14', '#FFC533']
                : ['#FFC533', '#FFF3D6', '#FFC533'],
            ),
            1.1,
          ),
        ),
        drawAt(330, 720, drawBell(), 0.9),
        drawAt(-10, 1990, drawBananaLeaf('#1F8A4F'), 1.5, 16),
        drawAt(20, 1990, drawBananaLeaf('#3FAE5B'), 1.1, 44),
      ],
      540,
    )}
    ${drawAt(540, 1420, drawDiya('#C9401E'), 1.9)}${drawStarField([260, 860, 560, 420], 24, '#FFD66B')}
    ${scatterShapes({ box: [240, 1640, 600, 260], count: 12 }, (index, random) => drawAt(0, 0, drawMarigold(index % 2 === 0 ? '#FF8A14' : '#FFC533'), 0.6 + random() * 0.6))}`,
};
