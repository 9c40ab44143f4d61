import { drawGift } from '../../motifs/celebration.js';
import { drawStringLights } from '../../motifs/cords.js';
import { drawBackground, drawGlow, drawSparkle } from '../../motifs/light.js';
import { drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  createRadialGradient,
  darkenColor,
  drawAt,
  getCyclicItem,
  lightenColor,
  mirrorShape,
  repeatAround,
  repeatShape,
  scatterShapes,
  STATUS,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const BAUBLE_COLORS = ['#F43F5E', '#FBD268', '#7FD4FF'];

function drawBauble(color: string): string {
  return svg`
    <rect x="-7" y="-36" width="14" height="12" rx="2" fill="#E5A93A"/>
    <circle r="27" fill="${createRadialGradient([lightenColor(color, 0.5), color, darkenColor(color, 0.2)], 0.35, 0.3, 0.75)}"/>
    <path d="M-24 2Q0 12 26 2" fill="none" stroke="#FFFFFF" stroke-width="4" stroke-dasharray="0 9"/>`;
}

function drawStar(): string {
  return repeatAround(
    5,
    '<path d="M0 0V-70L-18-24Z" fill="#FFF0B3"/><path d="M0 0V-70L18-24Z" fill="#F2B53C"/><path d="M0 0L-18-24H0Z" fill="#FFF0B3"/>',
  );
}

/** A fir 640 high whose base is at the origin. */
function drawFir(color: string): string {
  return svg`
    <rect x="-26" y="-80" width="52" height="80" fill="#5B2E14"/>
    ${repeatShape(5, index =>
      drawAt(
        0,
        -60 - index * 116,
        svg`
      <path d="M0-250Q90-90 270-20Q220 14 170-8Q130 28 80 2Q40 34 0 8Q-40 34-80 2Q-130 28-170-8Q-220 14-270-20Q-90-90 0-250Z" fill="${lightenColor(color, index * 0.04)}"/>
      <path d="M0-250Q90-90 270-20Q220 14 170-8Q130 28 80 2Q40-110 0-250Z" fill="#00000022"/>`,
        1 - index * 0.15,
      ),
    )}`;
}

function drawSnowflake(): string {
  return svg`<g fill="none" stroke="#FFFFFF" stroke-opacity="0.6" stroke-width="2.5">${repeatAround(6, '<path d="M0 0V-24M-7-20L0-13L7-20"/>')}</g>`;
}

export const christmas = defineFestival({
  id: 'christmas',
  format: STATUS,
  tags: ['xmas', '25 december', 'बड़ा दिन', 'ક્રિસમસ'],
  copy: {
    en: { name: 'Merry\nChristmas', wish: 'Peace, love and joy to your home' },
    hi: {
      name: 'क्रिसमस',
      suffix: 'की शुभकामनाएँ',
      wish: 'आपके घर में शांति, प्रेम और उल्लास रहे',
    },
    gu: {
      name: 'નાતાલની',
      suffix: 'શુભેચ્છાઓ',
      wish: 'આપના ઘરમાં શાંતિ, પ્રેમ અને આનંદ રહે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createRadialGradient(['#D9283D', '#96102A', '#5E081C'], 0.5, 0.45, 0.6),
      1920,
    ),
    scatterShapes(
      { box: [0, 0, 1080, 1240], count: 90, exclude: [[130, 90, 820, 420]] },
      (index, random) =>
        index % 3
          ? svg`<circle r="${2 + random() * 4}" fill="#FFFFFFAA"/>`
          : drawAt(0, 0, drawSnowflake(), 0.6 + random() * 0.8),
    ),
    mirrorShape(
      [
        '<path d="M60 0V560M170 0V60" stroke="#E5A93A" stroke-width="2.5"/>',
        drawAt(60, 600, drawBauble('#FBD268'), 1.4),
        drawAt(170, 80, drawBauble('#19A37A')),
        drawAt(50, 1250, drawFir('#6E0C22'), 0.56),
      ],
      540,
    ),
    drawWaveBand(1230, 22, 900, '#CFE3F5', 250),
    drawWaveBand(1280, 16, 1100, createLinearGradient(['#FFFFFF', '#DCEBFA'])),
    scatterShapes({ box: [0, 1380, 1080, 540], count: 24 }, () =>
      drawSparkle(14, '#BBD5EE'),
    ),
    drawAt(540, 1300, drawFir('#0E7A4B')),
    [0, 1, 2, 3].map(index =>
      drawStringLights(
        [370 + index * 36, 1120 - index * 116],
        [740 - index * 40, 1160 - index * 118],
        30,
        ['#FFD66B'],
      ),
    ),
    [
      [380, 1216],
      [520, 1236],
      [680, 1222],
      [450, 1096],
      [620, 1120],
      [530, 996],
      [640, 1006],
      [440, 986],
      [570, 880],
      [500, 770],
    ].map(([x = 0, y = 0], index) =>
      drawAt(x, y, drawBauble(getCyclicItem(BAUBLE_COLORS, index)), 0.72),
    ),
    drawAt(540, 650, [drawGlow(210, '#FFE9A8', 0.8), drawStar()]),
    drawAt(230, 1318, drawGift('#1B6FC2', '#FFFFFF'), 1),
    drawAt(360, 1322, drawGift('#F2B53C', '#C7183A'), 0.62),
    drawAt(830, 1320, drawGift('#19A37A', '#FBD268'), 0.9),
    drawGreeting({
      box: [130, 120, 820, 410],
      font: 'festive',
      fill: '#FFFFFF',
      accentFill: '#FBD268',
      wishFill: '#FFF3C4',
      shadow: { color: '#4A0616', offset: 8 },
    }),
  ],
});
