import {
  drawBananaLeaf,
  drawMarigoldString,
  drawToran,
} from '../../motifs/flowers.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground } from '../../motifs/light.js';
import { drawDotRing, drawPetalRing } from '../../motifs/ornaments.js';
import { drawPlate, drawPyramid } from '../../motifs/ritual.js';
import { drawOrnateFloor } from '../../motifs/scenery.js';
import {
  createRadialGradient,
  drawAt,
  GOLD,
  mirrorShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

/** A calligraphic emblem of crown, ears and trunk, about 440 wide and 520 high. */
function drawGaneshaEmblem(): string {
  return svg`
    <g fill="${GOLD}">
      ${mirrorShape(`
        <path d="M76-84C130-160 236-140 220-50C212 10 160 30 140 76Q112 100 88 50Q116 76 126 50C146 4 190-10 194-60C196-122 130-124 76-84Z"/>
        <path d="M104-62Q150-100 170-62Q174-24 122 8Q160-34 152-58Q138-76 104-62Z"/>`)}
      <path d="M-78-70C-92-10-46 20-42 84C-42 170-10 236 64 232C130 226 138 150 92 138Q62 134 62 164Q84 148 98 168C104 200 40 214 22 164C6 110 36 60 56 16C10 60-10 120-2 168C-26 110 0 50-40 4Q-70-30-78-70Z"/>
      <path d="M78-70Q88-20 56 16Q72-26 78-70Z"/>
      <path d="M-84-98Q0-136 84-98L76-124Q0-160-76-124ZM-68-138Q0-170 68-138Q62-196 20-216L0-262L-20-216Q-62-196-68-138Z"/>
    </g>
    <path d="M-54 44Q-66 84-100 104Q-52 100-46 66Z M52 50L74 76L58 84L44 66Z" fill="#FFFFFF"/>
    <path d="M-26-88Q0-78 26-88M-22-72Q0-62 22-72" fill="none" stroke="#FFFFFF" stroke-width="6"/>
    <path d="M0-58Q14-36 0-26Q-14-36 0-58Z" fill="#FFC21A"/>
    <path d="M0-208Q20-180 0-166Q-20-180 0-208Z" fill="#B3172F"/><path d="M-44-156Q0-168 48-156" fill="none" stroke="#B3172F" stroke-width="7" stroke-dasharray="0 88"/>`;
}

function drawModak(): string {
  return svg`
    <path d="M0-60C10-44 36-26 35 0Q34 10 0 10T-35 0C-36-26-10-44 0-60Z" fill="${createRadialGradient(['#FFD45C', '#F28A0C'], 0.4, 0.45, 0.7)}"/>
    ${mirrorShape('<path d="M0-54Q26-16 22 7M0-54Q9-16 8 9" fill="none" stroke="#C9620A" stroke-width="2"/>')}`;
}

function drawMouse(): string {
  return svg`
    <path d="M40-8C110 0 60-70 104-76" fill="none" stroke="#C98A94" stroke-width="5"/>
    <path d="M-30 0C-44-40-24-80 4-76C50-66 66-20 48 0Z" fill="#8A7F94"/>
    <path d="M-62-82Q-20-122 6-96Q14-64-20-66Z" fill="#9C92A6"/>
    <circle cx="2" cy="-112" r="20" fill="#8A7F94"/><circle cx="1" cy="-111" r="12" fill="#F2B0BC"/>
    <circle cx="-30" cy="-90" r="3.4" fill="#22102F"/><circle cx="-62" cy="-82" r="5" fill="#E8467C"/>
    ${drawAt(-50, -34, drawModak(), 0.5)}<path d="M-6-46L-40-30" stroke="#9C92A6" stroke-width="10"/>`;
}

export const ganeshChaturthi = defineFestival({
  id: 'ganesh-chaturthi',
  format: SQUARE,
  tags: ['ganpati', 'ganesha', 'modak', 'गणपति', 'ગણપતિ'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Ganesh\nChaturthi',
      wish: 'May Bappa clear every obstacle from your path',
    },
    hi: {
      prefix: 'शुभ',
      name: 'गणेश\nचतुर्थी',
      wish: 'विघ्नहर्ता आपके सारे विघ्न दूर करें',
    },
    gu: {
      prefix: 'શુભ',
      name: 'ગણેશ\nચતુર્થી',
      wish: 'વિઘ્નહર્તા આપનાં સઘળાં વિઘ્નો દૂર કરે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createRadialGradient(['#FFE9A8', '#FFF6E0'], 0.28, 0.35, 0.6),
    ),
    drawAt(70, 720, drawBananaLeaf(), 1.15, -8),
    drawAt(470, 720, drawBananaLeaf(), 0.56, 24),
    drawAt(
      290,
      376,
      svg`
      ${drawPetalRing(28, 200, 296, 28, '#FF8A00')}${drawDotRing(50, 246, 15, '#FFC21A')}
      <circle r="238" fill="${createRadialGradient(['#D92D3F', '#8C0F24'])}"/><circle r="226" fill="none" stroke="#FBD268" stroke-width="5" stroke-dasharray="0 14"/>
      ${drawAt(0, 10, drawGaneshaEmblem(), 0.84)}`,
      0.94,
    ),
    drawOrnateFloor(696, '#0B4F3A', '#FBD268'),
    '<path d="M0 698H1080" stroke="#E5A93A" stroke-width="8"/>',
    drawToran(8),
    drawAt(1046, 40, drawMarigoldString(5)),
    drawAt(730, 672, [
      drawAt(0, -12, drawPyramid(2, 68, 44, drawModak())),
      mirrorShape(drawAt(98, -12, drawModak(), 0.85)),
      drawPlate(280),
    ]),
    drawAt(964, 706, drawMouse(), 1),
    drawAt(290, 672, drawDiya(), 0.6),
    drawGreeting({
      box: [594, 120, 424, 424],
      font: 'rounded',
      fill: '#B3172F',
      accentFill: '#0B6B4B',
      wishFill: '#4A2410',
      wishLineCount: 2,
    }),
  ],
});
