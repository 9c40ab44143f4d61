import { drawRooftops } from '../../motifs/architecture.js';
import { drawCord } from '../../motifs/cords.js';
import { drawKite, drawSpool } from '../../motifs/kites.js';
import { drawBackground, drawGlow, drawRays } from '../../motifs/light.js';
import { createJaliPattern } from '../../motifs/ornaments.js';
import {
  BOY,
  drawPerson,
  FATHER,
  GIRL,
  MOTHER,
} from '../../motifs/people/index.js';
import { drawCloud } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  getOscillation,
  type Markup,
  type Point,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

const HAND_POSITION: Point = [330, 400];
const FLYING_KITES = [
  {
    x: 880,
    y: 190,
    scale: 1.4,
    kite: drawKite('#19C3D6', '#FFFFFF', 'chevron'),
  },
  { x: 690, y: 440, scale: 0.72, kite: drawKite('#FFD426', '#E11D48', 'moon') },
  {
    x: 960,
    y: 480,
    scale: 0.56,
    kite: drawKite('#3DBE3A', '#FFF8EE', 'quarters'),
  },
];
const DISTANT_KITE = drawKite('#FFF3C4', '#7C3AED', 'quarters');

function drawFlyingKites(phase: number): Markup {
  return FLYING_KITES.map(({ x, y, scale, kite }, index) => {
    const offset = index * 0.37;
    const kiteX = x + 36 * getOscillation(phase, 1, offset);
    const kiteY = y + 20 * getOscillation(phase, 2, offset);
    const lineStart: Point = index === 0 ? HAND_POSITION : [x - 170, 700];
    return [
      drawCord(lineStart, [kiteX, kiteY], 34, '#FFFFFFD9', 2),
      drawAt(
        kiteX,
        kiteY,
        kite,
        scale,
        20 + 13 * getOscillation(phase, 1, offset + 0.25),
      ),
    ];
  });
}

export const kitesVideo = defineGreeting({
  id: 'kites-video',
  format: SQUARE,
  occasionId: 'uttarayan',
  tags: ['festival', 'kite', 'sankranti', 'पतंग', 'પતંગ'],
  copy: {
    en: {
      prefix: 'Kai po che!',
      name: 'Happy Uttarayan',
      wish: 'Wishing you clear skies and high spirits',
    },
    hi: {
      prefix: 'काई पो छे!',
      name: 'शुभ उत्तरायण',
      wish: 'खुशियों की पतंग यूँ ही उड़ती रहे',
    },
    gu: {
      prefix: 'કાઈપો છે!',
      name: 'શુભ ઉત્તરાયણ',
      wish: 'ખુશીઓનો પતંગ આમ જ ચગતો રહે',
    },
  },
  animation: {
    drawBackdrop: () => [
      drawBackground(
        createLinearGradient([
          '#3A1C8C',
          ['#B8307F', 0.3],
          ['#FF7A4D', 0.5],
          ['#FFD27A', 0.62],
        ]),
      ),
      drawAt(600, 610, [
        drawRays(900, 22, '#FFFFFF', 0.05),
        drawGlow(340, '#FFE066', 0.8),
        '<circle r="120" fill="#FFF3C4"/>',
      ]),
      drawAt(1000, 370, drawCloud('#FFB0A0', 0.4), 1.2),
    ],
    drawFrame: phase => [
      scatterShapes(
        { box: [420, 330, 640, 220], count: 8, seed: 3 },
        (_, random) =>
          drawAt(
            14 * getOscillation(phase, 1, random()),
            8 * getOscillation(phase, 2, random()),
            DISTANT_KITE,
            0.13,
            24 * getOscillation(phase, 2, random()),
          ),
      ),
      drawFlyingKites(phase),
    ],
    drawForeground: () => [
      drawRooftops(620, ['#8C2A6B', '#A3386F', '#7A2266'], '#FFD66B', 4),
      drawAt(96, 820, drawPerson({ ...MOTHER, leftArm: 'chest' }), 0.74),
      drawAt(232, 820, drawPerson({ ...FATHER, rightArm: 'cheer' }), 0.76),
      drawAt(
        372,
        810,
        drawPerson({ ...BOY, leftArm: 'cheer', rightArm: 'point' }),
        0.8,
      ),
      drawAt(
        490,
        810,
        drawPerson({ ...GIRL, leftArm: 'raised', rightArm: 'raised' }),
        0.76,
      ),
      svg`<rect y="704" width="1080" height="376" fill="#3D1248"/><rect y="730" width="1080" height="350" fill="${createJaliPattern('#FF9F6B', 0.18)}"/><rect y="696" width="1080" height="22" fill="#5E1F63"/>`,
      drawAt(850, 644, drawSpool('#FFD426', '#0E8F8A'), 0.76, -8),
    ],
  },
  draw: ({ drawGreeting }) =>
    drawGreeting({
      box: [50, 44, 620, 260],
      font: 'rounded',
      align: 'left',
      fill: '#FFFFFF',
      accentFill: '#FFE45E',
      wishFill: '#FFFFFF',
      shadow: { color: '#2A1066', offset: 6 },
    }),
});
