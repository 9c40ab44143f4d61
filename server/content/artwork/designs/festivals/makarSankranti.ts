import { drawKite } from '../../motifs/kites.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import {
  createBandhaniPattern,
  drawDotRing,
  drawPetalRing,
  drawTextileBorder,
} from '../../motifs/ornaments.js';
import {
  drawLaddoo,
  drawPlate,
  drawPot,
  drawPyramid,
} from '../../motifs/ritual.js';
import {
  createLinearGradient,
  createRadialGradient,
  drawAt,
  getCyclicItem,
  repeatAround,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

/** A sun in the Madhubani manner, of radius 300. */
function drawFolkSun(): string {
  return svg`
    <g stroke="#7A1F0E" stroke-width="3">
      ${drawAt(0, 0, drawPetalRing(20, 150, 276, 34, '#FFB400'), 1, 9)}
      ${drawPetalRing(20, 150, 304, 32, '#E4411B')}${drawPetalRing(20, 196, 270, 12, '#FFE28A')}
      <circle r="196" fill="#0E7C6B"/>${drawDotRing(44, 182, 6, '#FFF3C4')}
      <circle r="168" fill="#FFF3C4"/>
      ${repeatAround(36, '<path d="M-12-138L0-166L12-138Z" fill="#E4411B" stroke-width="2"/>')}
      <circle r="138" fill="${createRadialGradient(['#FFE45E', '#FF9F1C'])}"/>
      ${drawPetalRing(12, 30, 126, 22, '#FFF3C4')}${drawPetalRing(12, 56, 106, 8, '#E4411B')}
      <circle r="42" fill="#E4411B"/><circle r="22" fill="#FFD426"/>
    </g>`;
}

function drawSugarcane(): string {
  return svg`
    ${[-46, -20, 8, 34].map((angle, index) => drawAt(0, -380, svg`<path d="M0 0Q-6-130 ${index < 2 ? -70 : 70} -190Q${index < 2 ? 20 : 24} -130 8 0Z" fill="${index % 2 ? '#4CA63C' : '#237A36'}"/>`, 0.9, angle))}
    ${repeatShape(7, index => svg`<rect x="-12" y="${-56 - index * 56}" width="24" height="54" rx="7" fill="${createLinearGradient(['#93386B', '#571A44'], 'right')}"/><path d="M-11 ${-57 - index * 56}H11" stroke="#E9C58A" stroke-width="5"/>`)}`;
}

export const makarSankranti = defineFestival({
  id: 'makar-sankranti',
  format: SQUARE,
  tags: ['til', 'sun', 'harvest', 'pongal', 'तिल', 'તલ'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Makar\nSankranti',
      wish: 'Warm as the sun, sweet as til and gur',
    },
    hi: {
      name: 'मकर\nसंक्रांति',
      suffix: 'की शुभकामनाएँ',
      wish: 'तिल-गुड़ की मिठास हर रिश्ते में घुले',
    },
    gu: {
      name: 'મકર\nસંક્રાંતિની',
      suffix: 'શુભેચ્છાઓ',
      wish: 'તલ-ગોળની મીઠાશ દરેક સંબંધમાં ભળે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createRadialGradient(['#FFE28A', '#FFF4D6'], 0.75, 0.3, 0.6),
    ),
    drawAt(
      810,
      330,
      [drawRays(1100, 20, '#FF9F1C', 0.09), drawFolkSun()],
      0.88,
    ),
    drawAt(1010, 700, drawSugarcane(), 0.9, 3),
    drawAt(1046, 700, drawSugarcane(), 0.72, 7),
    svg`<rect y="690" width="1080" height="390" fill="#8C1D14"/><rect y="690" width="1080" height="390" fill="${createBandhaniPattern('#FFB400', 0.22)}"/>`,
    drawTextileBorder(670, '#0A6152', '#FFC533'),
    drawAt(530, 606, drawKite('#0E7C6B', '#FFB400', 'moon'), 0.44, -18),
    drawAt(750, 636, [
      drawAt(0, -30, drawPyramid(3, 68, 56, drawLaddoo('#B9742A', '#FFF3C4'))),
      drawPlate(290),
    ]),
    drawAt(
      946,
      672,
      drawPot(createLinearGradient(['#D9622B', '#9C3A16'], 'right'), '#FFF3C4'),
      0.56,
    ),
    repeatShape(4, index =>
      drawAt(
        80 + index * 104,
        626,
        drawKite(
          getCyclicItem(['#E4411B', '#FFB400', '#7C3AED'], index),
          '#FFF8EE',
          index % 2 ? 'stripes' : 'quarters',
        ),
        0.28,
        index % 2 ? 14 : -14,
      ),
    ),
    drawGreeting({
      box: [50, 50, 470, 480],
      font: 'rounded',
      align: 'left',
      fill: '#A31D12',
      accentFill: '#0A6152',
      wishFill: '#5B2410',
      wishLineCount: 2,
    }),
  ],
});
