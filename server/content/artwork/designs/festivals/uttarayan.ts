import { drawRooftops } from '../../motifs/architecture.js';
import { drawKite, drawSpool } from '../../motifs/kites.js';
import { drawBackground, drawGlow, drawRays } from '../../motifs/light.js';
import { createJaliPattern } from '../../motifs/ornaments.js';
import { drawCloud } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  getCyclicItem,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const KITE_STRINGS =
  'M880 210Q800 520 560 660M690 450Q640 580 560 660M990 470Q960 560 880 640M420 470Q380 560 300 630';

export const uttarayan = defineFestival({
  id: 'uttarayan',
  format: SQUARE,
  tags: ['kite', 'patang', 'sankranti', 'पतंग', 'પતંગ'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Uttarayan',
      wish: 'May your dreams fly as high as the kites',
    },
    hi: {
      name: 'उत्तरायण',
      suffix: 'की शुभकामनाएँ',
      wish: 'आपके सपने पतंग की तरह ऊँची उड़ान भरें',
    },
    gu: {
      name: 'ઉત્તરાયણની',
      suffix: 'શુભકામનાઓ',
      wish: 'તમારાં સપનાં પતંગની જેમ ઊંચે ઊડે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient([
        '#0758B0',
        ['#1690E0', 0.32],
        ['#8FD8F5', 0.48],
        ['#FFE3A1', 0.6],
      ]),
    ),
    drawAt(170, 570, [
      drawRays(900, 22, '#FFFFFF', 0.06),
      drawGlow(300, '#FFE066', 0.9),
      '<circle r="104" fill="#FFF6CF"/>',
    ]),
    drawAt(560, 500, drawCloud('#FFFFFF', 0.55), 0.9),
    drawAt(1010, 400, drawCloud('#FFFFFF', 0.35), 1.1),
    scatterShapes(
      {
        box: [40, 400, 1000, 130],
        count: 12,
        seed: 4,
        exclude: [
          [350, 390, 140, 150],
          [600, 390, 190, 150],
          [910, 390, 150, 150],
        ],
      },
      (index, random) =>
        drawAt(
          0,
          0,
          drawKite(
            getCyclicItem(['#F43F5E', '#7C3AED', '#FF8A00', '#0E9F6E'], index),
            '#FFFFFF',
            'stripes',
          ),
          0.11 + random() * 0.08,
          random() * 70 - 30,
        ),
    ),
    svg`<path d="${KITE_STRINGS}" fill="none" stroke="#FFFFFF" stroke-opacity="0.85" stroke-width="2"/>`,
    drawAt(
      -50,
      0,
      drawRooftops(570, ['#F3B58B', '#EDA57F'], '#D98C69', 5),
      1.04,
    ),
    drawRooftops(
      618,
      ['#E2593A', '#F29E2E', '#1B9A96', '#D6456F', '#F0B93B'],
      '#FFF3C4',
      3,
    ),
    drawAt(880, 200, drawKite('#FFD426', '#E11D48', 'quarters'), 1.62, 20),
    drawAt(690, 450, drawKite('#7C3AED', '#FF8FC2', 'chevron'), 0.76, 26),
    drawAt(990, 470, drawKite('#0E9F6E', '#FFD426', 'moon'), 0.56, 14),
    drawAt(420, 462, drawKite('#FF6B1A', '#FFFFFF', 'stripes'), 0.48, 30),
    svg`<rect y="716" width="1080" height="364" fill="#7A2718"/><rect y="706" width="1080" height="24" fill="#9C3A20"/>`,
    svg`<rect y="744" width="1080" height="336" fill="${createJaliPattern('#F29E2E', 0.2)}"/>`,
    drawAt(560, 650, drawSpool('#FF3D8B', '#2436A8'), 0.86, -14),
    drawGreeting({
      box: [54, 46, 630, 320],
      font: 'rounded',
      align: 'left',
      fill: '#FFFFFF',
      accentFill: '#FFE45E',
      wishFill: '#FFFFFF',
      shadow: { color: '#06408A', offset: 7 },
    }),
  ],
});
