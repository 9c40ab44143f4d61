import { drawArcade, drawShikhara } from '../../motifs/architecture.js';
import { drawGarland, drawLotus } from '../../motifs/flowers.js';
import { drawBell, drawDiya } from '../../motifs/lamps.js';
import { drawBackground, drawGlow, drawRays } from '../../motifs/light.js';
import {
  drawDotRing,
  drawMandala,
  drawPetalRing,
} from '../../motifs/ornaments.js';
import { drawBowAndArrow } from '../../motifs/ritual.js';
import { drawRipples, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  GOLD,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const RIVER_Y = 690;

function drawTemple(): string {
  const stone = '#FFD9A8';
  return svg`
    ${mirrorShape([drawAt(190, -96, drawShikhara('#E8A066'), 0.52), drawAt(104, -110, drawShikhara('#F5BC85'), 0.76)])}
    ${drawAt(0, -120, drawShikhara(stone), 1.14)}
    <rect x="-240" y="-116" width="480" height="90" fill="${stone}"/><path d="M-252-116H252" stroke="#D9924A" stroke-width="12"/>
    ${drawAt(0, -26, drawArcade(9, 52, 70, '#8F2A0A'))}
    ${repeatShape(3, index => svg`<rect x="${-252 - index * 14}" y="${-28 + index * 10}" width="${504 + index * 28}" height="10" fill="${index % 2 ? stone : '#D9924A'}"/>`)}`;
}

/** A swallow-tailed saffron flag whose pole stands on the origin. */
function drawFlag(): string {
  return svg`
    <path d="M0-330Q70-330 150-290Q100-284 66-268Q110-246 140-212Q60-226 0-206Z" fill="${createLinearGradient(['#FF9F1C', '#F2540A'], 'right')}"/>
    <circle cx="36" cy="-270" r="13" fill="#FFF3C4"/>${drawAt(36, -270, drawDotRing(10, 21, 3, '#FFF3C4'))}
    <path d="M0 0V-340" stroke="#F6C453" stroke-width="7"/><circle cy="-346" r="9" fill="#F6C453"/>`;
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
      createLinearGradient(['#0B1F5C', ['#1B4FA8', 0.36], ['#F58A5C', 0.64]]),
    ),
    drawAt(
      806,
      450,
      [
        drawRays(1100, 24, '#FFE28A', 0.07),
        drawGlow(420, '#FFB52E', 0.7),
        drawPetalRing(28, 170, 270, 22, '#F2701A'),
        '<circle r="214" fill="#FFB52E"/><circle r="196" fill="#4A0E1C"/>',
        drawDotRing(48, 205, 3, '#FFF3C4'),
        drawAt(0, 0, drawMandala('#FFB52E', 0.3), 0.62),
      ],
      0.9,
    ),
    drawAt(806, 462, drawBowAndArrow(GOLD, '#FFF3C4'), 0.84, -90),
    mirrorShape(drawAt(466, RIVER_Y, drawFlag(), 0.7), 290),
    drawAt(290, RIVER_Y, drawTemple(), 0.78),
    drawWaveBand(
      RIVER_Y,
      0,
      1080,
      createLinearGradient(['#17367F', ['#081540', 0.3]]),
    ),
    drawRipples([0, 720, 1080, 360], 50, '#FFB52E', 0.2),
    drawGarland([-20, RIVER_Y], [1100, RIVER_Y], 0),
    drawAt(806, 700, drawLotus(), 0.7),
    [646, 966].map(x => drawAt(x, 650, drawDiya(), 0.5)),
    drawAt(950, 50, drawBell(), 0.7),
    drawAt(1026, 104, drawBell(), 0.8),
    drawGreeting({
      box: [50, 26, 640, 250],
      font: 'festive',
      align: 'left',
      fill: GOLD,
      accentFill: '#FFFFFF',
      wishFill: '#FFFFFF',
      shadow: { color: '#081540', offset: 6 },
    }),
  ],
});
