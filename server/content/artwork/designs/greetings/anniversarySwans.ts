import { drawHeart } from '../../motifs/emblems.js';
import {
  drawDaisy,
  drawLeaf,
  drawLilyPad,
  drawLotus,
} from '../../motifs/flowers.js';
import { drawBackground, drawGlow, drawStarField } from '../../motifs/light.js';
import { getPetalPath } from '../../motifs/ornaments.js';
import { drawRipples, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

/** A swan 330 long that faces right, with its waterline at the origin. */
function drawSwan(): string {
  return svg`
    <path d="M-10-70C-70-130-72-250 10-262C56-268 84-236 86-198L70-186C56-204 46-232 14-230C-38-224-30-150 22-104C80-56 62 0 0 0H-150C-210-4-240-60-256-110Q-200-70-10-70Z" fill="#FFFFFF"/>
    <path d="M86-202Q96-176 98-152Q80-168 68-188Z" fill="#FF8A3D"/><path d="M68-188L66-212L87-201Z" fill="#3B1432"/><circle cx="62" cy="-219" r="3.6" fill="#3B1432"/>
    ${repeatShape(5, index => drawAt(-22 - index * 5, -38, svg`<path d="${getPetalPath(0, 220 - Math.abs(index - 1.5) * 12, 30)}" fill="${index % 2 ? '#FFF1F4' : '#FFFFFF'}" stroke="#F1BFD0" stroke-width="2"/>`, 1, -44 - index * 11))}`;
}

function drawBlossomBranch(): string {
  return svg`
    <path d="M-10 40Q110 60 250 10M60 50Q110 110 120 190M-10 150Q40 200 40 290" fill="none" stroke="#4A1238" stroke-width="8"/>
    ${[
      [30, 40],
      [96, 66],
      [160, 36],
      [226, 20],
      [104, 126],
      [122, 188],
      [14, 170],
      [44, 232],
      [38, 294],
      [50, 104],
      [120, 6],
    ].map(([x = 0, y = 0], index) => [
      drawAt(x, y, drawLeaf('#B4477A'), 0.56, 80 + index * 50),
      drawAt(
        x,
        y,
        drawDaisy(index % 2 ? '#FFC2D4' : '#FFF1F4', '#E8467C', 5),
        0.46 + (index % 3) * 0.1,
        index * 20,
      ),
    ])}`;
}

export const anniversarySwans = defineGreeting({
  id: 'anniversary-swans',
  format: SQUARE,
  tags: ['anniversary', 'wedding', 'marriage', 'शादी', 'લગ્ન'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Anniversary',
      wish: 'To many more years side by side',
    },
    hi: {
      name: 'सालगिरह',
      suffix: 'मुबारक',
      wish: 'आप दोनों का साथ यूँ ही बना रहे',
    },
    gu: {
      name: 'લગ્નતિથિની',
      suffix: 'શુભેચ્છાઓ',
      wish: 'તમારો સાથ સદાય આવો જ મધુર રહે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient([
        '#5B1656',
        ['#A82A6B', 0.3],
        ['#F2727F', 0.48],
        ['#FFC08A', 0.6],
      ]),
    ),
    drawStarField([0, 0, 1080, 420], 50, '#FFE3EC', [[220, 40, 640, 330]]),
    drawAt(540, 570, [
      drawGlow(330, '#FFD98A', 0.7),
      '<circle r="170" fill="#FFB873"/>',
    ]),
    drawWaveBand(596, 20, 700, '#C2487A', 180),
    drawWaveBand(
      630,
      0,
      1080,
      createLinearGradient(['#A8326F', ['#5B1656', 0.12], ['#38103F', 0.35]]),
    ),
    drawRipples([0, 650, 1080, 420], 46, '#FFB0C4', 0.16),
    mirrorShape(
      [
        drawBlossomBranch(),
        '<ellipse cx="370" cy="694" rx="190" ry="12" fill="#FFFFFF30"/>',
        drawAt(434, 692, drawSwan(), 1.06),
        drawAt(80, 708, drawLilyPad('#1F6B5C'), 0.9),
        drawAt(84, 704, drawLotus(), 0.6),
      ],
      540,
    ),
    drawAt(540, 408, drawHeart('#FFF1F4'), 0.36),
    drawGreeting({
      box: [200, 60, 680, 310],
      font: 'serif',
      fill: '#FFFFFF',
      accentFill: '#FFD98A',
      wishFill: '#FFFFFF',
      shadow: { color: '#4A1238', offset: 5 },
    }),
  ],
});
