import { drawShikhara } from '../../motifs/architecture.js';
import { drawLotus } from '../../motifs/flowers.js';
import { drawBackground } from '../../motifs/light.js';
import {
  drawMandala,
  drawPetalRing,
  getArchPath,
} from '../../motifs/ornaments.js';
import { drawOrnateFloor } from '../../motifs/scenery.js';
import {
  BRASS,
  createLinearGradient,
  createRadialGradient,
  drawAt,
  GOLD,
  mirrorShape,
  repeatAround,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

/** The Jain emblem of non-violence: a raised palm with a wheel. */
function drawAhimsaHand(): string {
  const fingers = [
    [-54, -150],
    [-16, -184],
    [22, -196],
    [60, -172],
  ];
  return svg`
    <g fill="${GOLD}" stroke="#B9741A" stroke-width="3">
      ${fingers.map(([x = 0, top = 0]) => svg`<rect x="${x - 19}" y="${top}" width="38" height="${-top}" rx="19"/>`)}
      <path d="M-73-50V50Q-70 132 8 132Q74 132 100 60Q118 10 122-50Q118-78 96-62Q84-44 79 0V-50" fill="#F6C453"/>
    </g>
    ${drawAt(4, 36, svg`${drawPetalRing(24, 40, 62, 6, '#B3172F')}<circle r="44" fill="#FFF8E1" stroke="#B3172F" stroke-width="4"/>${repeatAround(24, '<path d="M0-12V-42" stroke="#B3172F" stroke-width="2"/>')}<circle r="12" fill="#B3172F"/>`)}`;
}

function drawTripleParasol(): string {
  return repeatShape(3, index =>
    drawAt(
      0,
      -index * 34,
      svg`
      <path d="M-110 0Q-90-34 0-44Q90-34 110 0Z" fill="${BRASS}"/><path d="M-108 2H110" stroke="#B3172F" stroke-width="7"/>
      <path d="M-104 14H108" stroke="#E5A93A" stroke-width="9" stroke-dasharray="0 16"/>`,
      1 - index * 0.26,
    ),
  );
}

const JAIN_FLAG_COLORS = [
  '#D92D3F',
  '#FFC21A',
  '#FFFFFF',
  '#1F8A4C',
  '#1B2A6B',
];

export const mahavirJayanti = defineFestival({
  id: 'mahavir-jayanti',
  format: SQUARE,
  tags: ['jain', 'ahimsa', 'janma kalyanak', 'अहिंसा', 'જન્મ કલ્યાણક'],
  copy: {
    en: {
      prefix: 'Blessed',
      name: 'Mahavir\nJayanti',
      wish: 'Live and let live',
    },
    hi: { name: 'महावीर\nजयंती', suffix: 'की शुभकामनाएँ', wish: 'जियो और जीने दो' },
    gu: {
      name: 'મહાવીર\nજયંતીની',
      suffix: 'શુભકામનાઓ',
      wish: 'જીવો અને જીવવા દો',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(createLinearGradient(['#FFFDF6', '#FCEBCF'])),
    drawAt(1080, 0, drawMandala('#D99A2B', 0.3), 0.8),
    svg`<path d="${getArchPath([44, 40, 460, 680])}" fill="${createRadialGradient(['#D13A45', '#8C1229'])}" stroke="#E5A93A" stroke-width="10"/>`,
    drawAt(274, 420, [drawMandala('#FFD66B', 0.35)], 0.72),
    drawAt(274, 182, drawTripleParasol(), 0.8),
    drawAt(262, 432, drawAhimsaHand(), 1.06),
    repeatShape(6, index =>
      drawAt(
        570 + index * 96,
        690,
        drawShikhara('#F3E2C4', '#D92D3F'),
        0.36 + ((index + 1) % 3) * 0.06,
      ),
    ),

    drawOrnateFloor(690, '#FBE9CB', '#A8600F'),
    JAIN_FLAG_COLORS.map(
      (color, index) =>
        svg`<rect y="${680 + index * 7}" width="1080" height="7" fill="${color}"/>`,
    ),
    drawAt(274, 690, drawLotus('#F78FB3'), 0.84),
    mirrorShape(drawAt(104, 684, drawLotus('#F7B8CC'), 0.5), 274),
    drawGreeting({
      box: [550, 70, 480, 450],
      font: 'serif',
      fill: '#8C1229',
      accentFill: '#9A5A0E',
      wishFill: '#4A2410',
    }),
  ],
});
