import {
  drawArcade,
  drawChhatri,
  drawShikhara,
} from '../../motifs/architecture.js';
import { drawFirework } from '../../motifs/celebration.js';
import { drawDiya, drawFlame } from '../../motifs/lamps.js';
import { drawBackground, drawGlow, drawStarField } from '../../motifs/light.js';
import { drawRipples, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  getOscillation,
  getProgress,
  GOLD,
  type Markup,
  mirrorShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

const FIREWORKS = [
  { x: 120, y: 130, scale: 1.3, shape: drawFirework('#FF5CA8') },
  { x: 960, y: 120, scale: 1.35, shape: drawFirework('#FFD426') },
  { x: 100, y: 340, scale: 0.8, shape: drawFirework('#4DE0F0') },
  { x: 980, y: 330, scale: 0.85, shape: drawFirework('#8CF07A') },
];
const FLOATING_LAMPS = [
  { x: 110, y: 640, scale: 0.56, shape: drawDiya('#B3172F', false) },
  { x: 970, y: 640, scale: 0.56, shape: drawDiya('#B3172F', false) },
  { x: 300, y: 636, scale: 0.8, shape: drawDiya('#0E8F8A', false) },
  { x: 780, y: 636, scale: 0.8, shape: drawDiya('#6D28A8', false) },
  { x: 540, y: 614, scale: 1.2, shape: drawDiya('#D9480F', false) },
];

function drawBursts(phase: number): Markup {
  return FIREWORKS.map(({ x, y, scale, shape }, index) => {
    const progress = getProgress(phase, 2, 0.3 + index * 0.27);
    const expansion = 1 - (1 - progress) ** 3;
    return svg`<g opacity="${Math.min(1, 2.5 * (1 - progress))}">${drawAt(x, y + 24 * progress ** 2, shape, scale * expansion)}</g>`;
  });
}

function drawFloatingLamps(phase: number): Markup {
  return FLOATING_LAMPS.map(({ x, y, scale, shape }, index) => {
    const offset = index * 0.31;
    const flicker =
      getOscillation(phase, 11, offset) * 0.6 +
      getOscillation(phase, 17, offset * 2) * 0.4;
    const ripple = getProgress(phase, 2, offset);
    return drawAt(
      x,
      y + 5 * getOscillation(phase, 2, offset),
      [
        svg`<ellipse cy="62" rx="${70 + 80 * ripple}" ry="${8 + 10 * ripple}" fill="none" stroke="#FFC533" stroke-width="3" stroke-opacity="${0.6 * (1 - ripple)}"/>`,
        drawAt(0, -50, drawGlow(130, '#FFB938', 0.6 + 0.08 * flicker)),
        shape,
        drawAt(
          0,
          -8,
          drawFlame(),
          1 + 0.08 * flicker,
          6 * getOscillation(phase, 5, offset),
        ),
      ],
      scale,
      2 * getOscillation(phase, 1, offset),
    );
  });
}

export const lampsVideo = defineGreeting({
  id: 'lamps-video',
  format: SQUARE,
  occasionId: 'diwali',
  tags: ['festival', 'diya', 'दिवाली', 'દીપાવલી'],
  copy: {
    en: {
      title: 'A sparkling Diwali',
      prefix: 'A sparkling',
      name: 'Diwali',
      wish: 'Wishing your family light, luck and laughter',
    },
    hi: {
      name: 'दीपावली',
      suffix: 'की शुभकामनाएँ',
      wish: 'आपका जीवन दीपों-सा जगमगाए',
    },
    gu: {
      name: 'દિવાળીની',
      suffix: 'શુભેચ્છાઓ',
      wish: 'તમારું જીવન દીવડાની જેમ ઝગમગે',
    },
  },
  animation: {
    drawBackdrop: () => [
      drawBackground(
        createLinearGradient(['#070B33', ['#1F1A73', 0.3], ['#8C2F7F', 0.54]]),
      ),
      drawStarField([0, 0, 1080, 460], 70, '#FFF3C4', [[210, 40, 660, 340]]),
      mirrorShape(
        [
          drawAt(60, 560, drawShikhara('#3D1F6B'), 0.5),
          drawAt(170, 560, drawChhatri('#3D1F6B', '#4D2A80'), 0.66),
          drawAt(290, 560, drawShikhara('#3D1F6B'), 0.44),
          drawAt(410, 560, drawChhatri('#3D1F6B', '#4D2A80'), 0.5),
        ],
        540,
      ),
      '<rect y="552" width="1080" height="44" fill="#2B1557"/>',
      drawAt(540, 584, drawArcade(37, 30, 22, '#FFC533')),
      drawWaveBand(
        596,
        0,
        1080,
        createLinearGradient(['#2E2380', ['#0A0D3D', 0.25]]),
      ),
      drawRipples([0, 610, 1080, 460], 64, '#FFC533', 0.18),
    ],
    drawFrame: phase => [drawBursts(phase), drawFloatingLamps(phase)],
  },
  draw: ({ drawGreeting }) =>
    drawGreeting({
      box: [230, 50, 620, 340],
      font: 'festive',
      fill: GOLD,
      accentFill: '#FFFFFF',
      wishFill: '#FFFFFF',
      shadow: { color: '#070B33', offset: 7 },
    }),
});
