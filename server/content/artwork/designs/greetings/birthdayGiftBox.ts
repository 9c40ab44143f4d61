import {
  drawBalloon,
  drawConfetti,
  drawGift,
} from '../../motifs/celebration.js';
import { drawStringLights } from '../../motifs/cords.js';
import { drawBackground, drawStarField } from '../../motifs/light.js';
import { createJaliPattern, drawDivider } from '../../motifs/ornaments.js';
import {
  BRASS,
  createLinearGradient,
  createPattern,
  createRadialGradient,
  drawAt,
  getCyclicItem,
  GOLD,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

const METALLIC_COLORS = ['#E5A93A', '#F5EBDD', '#2E4A9E', '#E8927C'];

function drawOpenGiftBox(): string {
  return svg`
    <path d="M-120-170L-330-700H330L120-170Z" fill="${createLinearGradient(['#FFD66B00', '#FFD66B77'])}"/>
    <rect x="-130" y="-176" width="260" height="176" rx="6" fill="#1F3A8F"/>
    <rect x="-130" y="-176" width="260" height="176" fill="${createJaliPattern('#FBD268', 0.5)}"/>
    <rect x="-22" y="-176" width="44" height="176" fill="${BRASS}"/>
    ${drawAt(
      196,
      -116,
      svg`
      <path d="M0-26C-50-130-130-60-60-28ZM0-26C50-130 130-60 60-28Z" fill="none" stroke="#F2B53C" stroke-width="17"/>
      <rect x="-130" y="-26" width="260" height="50" rx="6" fill="#2E4FB8"/><rect x="-22" y="-30" width="44" height="54" fill="${BRASS}"/>`,
      0.9,
      66,
    )}`;
}

export const birthdayGiftBox = defineGreeting({
  id: 'birthday-gift-box',
  format: SQUARE,
  tags: ['birthday', 'gift', 'balloons', 'उपहार', 'ભેટ'],
  copy: {
    en: {
      title: 'Birthday wishes',
      prefix: 'Warmest',
      name: 'Birthday\nWishes',
      wish: 'May the year ahead be your best one yet',
    },
    hi: { name: 'जन्मदिन\nमुबारक', wish: 'आने वाला साल आपका सबसे शानदार साल हो' },
    gu: { name: 'જન્મદિન\nમુબારક', wish: 'આવનારું વર્ષ તમારું સૌથી યાદગાર વર્ષ બને' },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createRadialGradient(['#1B2A66', '#0A1030'], 0.25, 0.4, 0.7),
    ),
    drawStarField([0, 0, 1080, 700], 80, '#FBD268', [[540, 80, 520, 460]]),
    drawStringLights([480, -10], [1100, 30], 44, ['#FFD66B']),
    svg`<rect y="690" width="1080" height="390" fill="#070B22"/><rect y="690" width="1080" height="390" fill="${createPattern(80, 40, '<path d="M0 40A40 40 0 0 1 80 40M14 40A26 26 0 0 1 66 40M28 40A12 12 0 0 1 52 40" fill="none" stroke="#E5A93A" stroke-opacity="0.2" stroke-width="2"/>')}"/>`,
    [
      [150, 150, 1, -14],
      [380, 140, 0.95, 12],
      [270, 110, 1.05, 0],
      [90, 300, 0.85, -24],
      [440, 290, 0.85, 22],
      [200, 290, 1.05, -8],
      [330, 310, 1, 8],
    ].map(([x = 0, y = 0, scale = 1, angle], index) =>
      drawAt(
        x,
        y,
        drawBalloon(
          getCyclicItem(METALLIC_COLORS, index + 3),
          (560 - y) / scale - 60,
        ),
        scale,
        angle,
      ),
    ),
    drawAt(264, 706, drawOpenGiftBox()),
    drawConfetti([60, 380, 420, 150], 26, METALLIC_COLORS),
    drawAt(70, 706, drawGift('#E8927C', '#F5EBDD'), 0.66),
    drawAt(800, 610, drawDivider('#E5A93A')),
    drawGreeting({
      box: [560, 110, 480, 460],
      font: 'serif',
      fill: GOLD,
      accentFill: '#F5EBDD',
      wishFill: '#FFFFFF',
      wishLineCount: 2,
    }),
  ],
});
