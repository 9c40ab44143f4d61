import { drawLeaf, drawMarigold } from '../../motifs/flowers.js';
import { defineFestival } from '../../motifs/greeting.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground, drawGlow, drawStarField } from '../../motifs/light.js';
import { drawPot } from '../../motifs/ritual.js';
import {
  drawFullMoon,
  drawGrassTufts,
  drawWaveBand,
} from '../../motifs/scenery.js';
import {
  BRASS,
  createLinearGradient,
  drawAt,
  mirrorShape,
  repeatShape,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';

function drawBanyan(): string {
  return svg`
    <path d="M-110 0Q-40-40-46-220Q-50-330-190-420L-150-440Q-40-380 0-320Q30-400 170-450L196-420Q60-340 56-220Q54-40 130 0Z" fill="#3B1A2E"/>
    <path d="M-16-20Q-6-160-20-280M22-10Q14-140 28-260" fill="none" stroke="#5E2E42" stroke-width="6"/>
    ${[-230, -196, -150, 120, 164, 200].map((x, index) => svg`<path d="M${x} -440q12 100 0 ${170 + (index % 3) * 70}" fill="none" stroke="#3B1A2E" stroke-width="5"/>`)}
    ${['#12483F', '#1B6650', '#2F8A5C'].map((color, layer) =>
      scatterShapes(
        {
          box: [-270 + layer * 20, -690, 540, 270 - layer * 20],
          count: 18,
          seed: layer + 2,
        },
        (_, random) =>
          layer < 2
            ? svg`<circle r="${(64 - layer * 24) * (1 + random() * 0.3)}" fill="${color}"/>`
            : [0, 40].map(offset =>
                drawAt(
                  offset,
                  offset / 2,
                  drawLeaf(color),
                  0.44,
                  random() * 360,
                ),
              ),
      ),
    )}`;
}

/** An open scripture on a folding stand, whose base is at the origin. */
function drawScripture(): string {
  return svg`
    ${drawAt(0, -150, drawGlow(260, '#FFE9A8', 0.7))}
    ${mirrorShape('<path d="M-110 0L160-150L170-130L-66 0Z" fill="#9C4A1A"/>')}
    ${mirrorShape(svg`
      <path d="M0-72L168-150L160-164L0-90Z" fill="#B3172F"/>
      <path d="M0-84Q70-136 158-158L128-246Q50-232 0-176Z" fill="#FFF8E1" stroke="#E0C48A" stroke-width="2"/>
      ${repeatShape(5, index => svg`<path d="M18 ${-174 + index * 15}q44-38 ${98 + index * 5} ${-52}" fill="none" stroke="#B5541F" stroke-width="3" stroke-dasharray="16 7 9 7"/>`)}`)}
    <path d="M-5-176H5V-50L0-58L-5-50Z" fill="#E8541A"/>`;
}

export const guruPurnima = defineFestival({
  id: 'guru-purnima',
  format: SQUARE,
  tags: ['teacher', 'mentor', 'शिक्षक', 'શિક્ષક'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Guru\nPurnima',
      wish: 'With gratitude to those who show us the way',
    },
    hi: {
      name: 'गुरु\nपूर्णिमा',
      suffix: 'की शुभकामनाएँ',
      wish: 'राह दिखाने वाले\nहर गुरु को सादर नमन',
    },
    gu: {
      name: 'ગુરુ\nપૂર્ણિમાની',
      suffix: 'શુભકામનાઓ',
      wish: 'માર્ગ બતાવનાર\nદરેક ગુરુને સાદર વંદન',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#2E1A66', ['#6B3596', 0.36], ['#F08A6B', 0.62]]),
    ),
    drawStarField([0, 0, 1080, 480], 60, '#FFE9F5', [[40, 40, 480, 470]]),
    drawAt(690, 380, drawFullMoon(), 1.3),
    drawWaveBand(610, 24, 760, '#7A3A7A', 40),
    drawAt(900, 670, drawBanyan()),
    drawWaveBand(
      660,
      12,
      1300,
      createLinearGradient(['#3F1D52', ['#22102F', 0.3]]),
      600,
    ),
    drawGrassTufts([0, 720, 1080, 360], 36, '#52286B'),
    drawAt(690, 700, drawScripture(), 1.02),
    drawAt(930, 704, drawPot(BRASS, '#8A4B0A'), 0.56),
    drawAt(440, 664, drawDiya(), 0.62),
    [546, 820, 1030, 330].map((x, index) =>
      drawAt(x, 696, drawMarigold(index % 2 ? '#FFC21A' : '#FF8A00'), 0.85),
    ),
    drawGreeting({
      box: [54, 50, 470, 480],
      font: 'serif',
      align: 'left',
      fill: '#FFF3C4',
      accentFill: '#FFB86B',
      wishFill: '#FFFFFF',
      wishLineCount: 2,
    }),
  ],
});
