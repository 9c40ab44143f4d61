import { drawArcade, drawShikhara } from '../../motifs/architecture.js';
import { drawGarland } from '../../motifs/flowers.js';
import { defineFestival } from '../../motifs/greeting.js';
import { drawBell } from '../../motifs/lamps.js';
import { drawBackground, drawGlow, drawRays } from '../../motifs/light.js';
import { drawPetalRing } from '../../motifs/ornaments.js';
import { drawBowAndArrow } from '../../motifs/ritual.js';
import { drawOrnateFloor } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';

function drawTemple(): string {
  const stone = '#E8904A';
  return svg`
    ${mirrorShape([drawAt(190, -96, drawShikhara('#C9662A'), 0.52), drawAt(104, -110, drawShikhara('#DB7A38'), 0.76)])}
    ${drawAt(0, -120, drawShikhara(stone), 1.14)}
    <rect x="-240" y="-116" width="480" height="90" fill="${stone}"/><path d="M-252-116H252" stroke="#D9924A" stroke-width="12"/>
    ${drawAt(0, -26, drawArcade(9, 52, 70, '#6E1E0A'))}
    ${repeatShape(3, index => svg`<rect x="${-252 - index * 14}" y="${-28 + index * 10}" width="${504 + index * 28}" height="10" fill="${index % 2 ? stone : '#D9924A'}"/>`)}`;
}

export const ramNavami = defineFestival({
  id: 'ram-navami',
  format: SQUARE,
  tags: ['rama', 'ayodhya', 'श्री राम', 'શ્રી રામ'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Ram Navami',
      wish: 'May truth and courage light your path',
    },
    hi: {
      name: 'शुभ राम नवमी',
      wish: 'प्रभु श्री राम का आशीर्वाद सदा साथ रहे',
    },
    gu: {
      name: 'શુભ રામનવમી',
      wish: 'પ્રભુ શ્રી રામના આશીર્વાદ સદા સાથે રહે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#8F1A0A', ['#D9440F', 0.32], ['#FF9F2E', 0.62]]),
    ),
    drawAt(824, 470, [
      drawRays(1100, 24, '#FFE28A', 0.1),
      drawPetalRing(32, 190, 276, 20, '#FFB52E88'),
      '<circle r="218" fill="#FFD75E"/><circle r="190" fill="#FFE99A"/>',
    ]),
    repeatShape(6, index =>
      drawAt(
        30 + index * 96,
        700,
        drawShikhara('#D9601A', '#B3300F'),
        0.4 + (index % 2) * 0.14,
      ),
    ),
    drawAt(824, 700, drawTemple(), 0.94),
    drawOrnateFloor(698, '#5E1408', '#FFB52E'),
    drawAt(
      270,
      510,
      [drawGlow(260, '#FFF3C4', 0.7), drawBowAndArrow('#5E1408', '#FFFFFF')],
      0.8,
      -62,
    ),
    drawGarland([-20, 698], [1100, 698], 0),
    drawAt(960, 90, drawBell(), 0.7),
    drawAt(1036, 150, drawBell(), 0.8),
    drawGreeting({
      box: [50, 30, 680, 260],
      font: 'festive',
      align: 'left',
      fill: '#FFFFFF',
      accentFill: '#FFE28A',
      wishFill: '#FFFFFF',
      shadow: { color: '#5E1408', offset: 6 },
    }),
  ],
});
