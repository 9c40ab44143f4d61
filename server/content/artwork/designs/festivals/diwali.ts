import { drawFirework } from '../../motifs/celebration.js';
import { drawDiya, drawKandil } from '../../motifs/lamps.js';
import { drawBackground, drawStarField } from '../../motifs/light.js';
import {
  createJaliPattern,
  drawMandala,
  drawRangoli,
  getArchPath,
} from '../../motifs/ornaments.js';
import { drawOrnateFloor } from '../../motifs/scenery.js';
import {
  createRadialGradient,
  drawAt,
  GOLD,
  mirrorShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const ARCH_PATH = getArchPath([110, 22, 860, 1100]);

function drawDiwaliHall(): string {
  return svg`
    ${drawBackground('#33061F')}
    ${drawBackground(createJaliPattern('#F6C453', 0.2))}
    <path d="${ARCH_PATH}" fill="none" stroke="#B8791F" stroke-width="22" stroke-dasharray="0 20" stroke-opacity="0.6"/>
    <path d="${ARCH_PATH}" fill="${createRadialGradient(['#A3173F', '#680C31', '#3D0722'], 0.5, 0.48, 0.6)}" stroke="#D99A2B" stroke-width="5"/>
    ${drawAt(540, 640, drawMandala('#F6C453', 0.13), 1.38)}`;
}

export const diwali = defineFestival({
  id: 'diwali',
  format: SQUARE,
  tags: ['deepavali', 'diya', 'दिवाली', 'दीवाली', 'દીપાવલી'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Diwali',
      wish: 'May every lamp bring joy to your home',
    },
    hi: {
      prefix: 'शुभ',
      name: 'दीपावली',
      wish: 'हर घर में सुख और समृद्धि का दीप जले',
    },
    gu: { prefix: 'શુભ', name: 'દિવાળી', wish: 'ઘરે ઘરે સુખ અને સમૃદ્ધિના દીવા પ્રગટે' },
  },
  draw: ({ drawGreeting }) => [
    drawDiwaliHall(),
    drawStarField([170, 200, 740, 420], 60, '#FFD66B', [[190, 120, 700, 360]]),
    drawOrnateFloor(636, '#3A0620', '#F6C453'),
    svg`<g transform="translate(540 668) scale(1.5 0.17)">${drawRangoli(['#F0457D', '#FFB020', '#0E8F8A', '#6D28A8'])}</g>`,
    mirrorShape(
      [
        drawAt(200, 526, drawFirework('#FFB938'), 0.5),
        drawAt(84, 250, drawKandil('#F0457D', '#FF9F1C'), 0.95),
        drawAt(205, 76, drawKandil('#12A5A0', '#FFC533'), 0.52),
        drawAt(92, 664, drawDiya('#6D28A8'), 0.56),
        drawAt(296, 628, drawDiya('#0E8F8A'), 0.8),
      ],
      540,
    ),
    drawAt(540, 608, drawDiya('#D9480F'), 1.2),
    drawGreeting({
      box: [215, 120, 650, 340],
      font: 'serif',
      fill: GOLD,
      accentFill: '#FFF3C4',
      wishFill: '#FFF3C4',
      shadow: { color: '#33061F', offset: 7 },
    }),
  ],
});
