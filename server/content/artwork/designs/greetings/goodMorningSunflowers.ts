import { drawLeaf } from '../../motifs/flowers.js';
import { drawBackground, drawGlow, drawRays } from '../../motifs/light.js';
import { drawPetalRing } from '../../motifs/ornaments.js';
import { drawCloud, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  getPolarPoint,
  mirrorShape,
  repeatShape,
  scatterShapes,
  STATUS,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

function drawSunflower(stemLength: number): string {
  return svg`
    <path d="M0 0Q-20 ${stemLength / 2} 0 ${stemLength}" fill="none" stroke="#2F7A2E" stroke-width="16"/>
    ${drawAt(-8, 270, drawLeaf('#3C9A3F'), 1.7, 58)}${drawAt(-10, 330, drawLeaf('#2E8B3D'), 1.6, -62)}
    ${drawAt(0, 0, drawPetalRing(18, 40, 156, 22, '#F59E0B'), 1, 10)}
    <g stroke="#E8940A" stroke-width="1.5">${drawPetalRing(18, 40, 148, 21, '#FFD426')}</g>
    <circle r="66" fill="#5B2E14"/>
    ${repeatShape(110, index => {
      const [x, y] = getPolarPoint(5.7 * Math.sqrt(index), index * 137.5);
      return svg`<circle cx="${x}" cy="${y}" r="3" fill="${index > 60 ? '#C9862A' : '#8A4A22'}"/>`;
    })}`;
}

function drawButterfly(color: string): string {
  return svg`
    ${mirrorShape(svg`
      <path d="M2 0C10-50 66-60 58-16Q52 2 22 4C56 14 40 56 14 38Q4 28 2 0Z" fill="${color}" stroke="#2B1640" stroke-width="3"/>
      <circle cx="38" cy="-22" r="8" fill="#FFFFFF"/><circle cx="24" cy="24" r="5" fill="#FFFFFF"/><path d="M0-18Q4-38 14-42" fill="none" stroke="#2B1640" stroke-width="2"/>`)}
    <path d="M0-18V26" stroke="#2B1640" stroke-width="7"/>`;
}

export const goodMorningSunflowers = defineGreeting({
  id: 'good-morning-sunflowers',
  format: STATUS,
  tags: ['good-morning', 'flowers', 'suprabhat', 'सुप्रभात', 'સુપ્રભાત'],
  copy: {
    en: {
      title: 'A sunny good morning',
      name: 'Good\nMorning',
      wish: 'Turn towards the light and have a lovely day',
    },
    hi: { name: 'शुभ\nप्रभात', wish: 'आपका दिन सूरजमुखी-सा खिला रहे' },
    gu: { name: 'શુભ\nસવાર', wish: 'તમારો દિવસ સૂરજમુખીની જેમ ખીલેલો રહે' },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#8FDCEB', ['#E3F8F0', 0.26], ['#FFF0B3', 0.5]]),
      1920,
    ),
    drawAt(780, 860, [
      drawRays(1400, 20, '#FFFFFF', 0.3),
      drawGlow(380, '#FFC533', 0.7),
      '<circle r="150" fill="#FFFBE0"/>',
    ]),
    drawAt(60, 260, drawCloud(), 1.1),
    drawAt(1040, 430, drawCloud(), 1),
    drawWaveBand(960, 30, 1000, '#B5DB7A', 100),
    drawWaveBand(1060, 26, 800, '#7DBB4F', 420),
    repeatShape(14, index =>
      drawAt(index * 82, 1070 + (index % 3) * 40, drawSunflower(500), 0.2),
    ),
    drawAt(860, 1040, drawSunflower(500), 0.9, 8),
    drawAt(310, 870, drawSunflower(500), 1.4, -6),
    drawAt(600, 1160, drawSunflower(400), 0.7, 4),
    drawAt(70, 1190, drawSunflower(400), 0.6, -10),
    drawAt(640, 740, drawButterfly('#F5197D'), 1, 24),
    drawAt(950, 680, drawButterfly('#2E86E6'), 0.75, -20),
    drawWaveBand(1310, 12, 360, createLinearGradient(['#1B6630', '#0B3D1E'])),
    scatterShapes({ box: [0, 1430, 1080, 520], count: 30 }, (_, random) =>
      drawAt(0, 0, drawLeaf('#14582A'), 1.1, random() * 100 - 50),
    ),
    drawGreeting({
      box: [130, 100, 820, 520],
      font: 'serif',
      fill: '#14532D',
      accentFill: '#14532D',
      wishFill: '#7A3410',
      shadow: { color: '#FFFFFF', offset: 6 },
    }),
  ],
});
