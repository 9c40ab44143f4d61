import { drawStringLights } from '../../motifs/cords.js';
import { drawDaisy } from '../../motifs/flowers.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground, drawStarField } from '../../motifs/light.js';
import { drawLaddoo, drawPlate, drawPot } from '../../motifs/ritual.js';
import {
  drawCloud,
  drawFullMoon,
  drawOrnateFloor,
} from '../../motifs/scenery.js';
import {
  BRASS,
  createLinearGradient,
  createPattern,
  createRadialGradient,
  drawAt,
  getPolarPoint,
  repeatAround,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

/** A decorated sieve of radius 190. */
function drawSieve(): string {
  const mesh = createPattern(
    13,
    13,
    '<path d="M0 1H13M1 0V13" stroke="#B9741A" stroke-opacity="0.5" stroke-width="1.5"/>',
    45,
  );
  return svg`
    ${repeatShape(9, index => {
      const [x, y] = getPolarPoint(196, 124 + index * 14);
      return drawAt(
        x,
        y,
        '<path d="M0 0V34" stroke="#FFFFFF" stroke-width="7" stroke-dasharray="0 10"/><path d="M0 36Q14 58 0 64Q-14 58 0 36Z" fill="#FBD268"/>',
      );
    })}
    <circle r="176" fill="${mesh}" stroke="#C7183A" stroke-width="38"/>
    <circle r="196" fill="none" stroke="#F2B53C" stroke-width="7"/><circle r="157" fill="none" stroke="#F2B53C" stroke-width="6"/>
    ${repeatAround(24, index => (index % 2 ? '<circle cy="-176" r="6" fill="#FFFFFF"/>' : drawAt(0, -176, drawDaisy('#FBD268', '#0E8F8A', 6), 0.28)))}
    ${drawAt(0, 124, drawDiya(), 0.46)}`;
}

function drawKarwa(): string {
  return svg`
    <path d="M80-90Q130-100 150-176L176-166Q160-60 90-40Z" fill="${BRASS}"/>
    ${drawPot(createRadialGradient(['#F0356E', '#9C0F35'], 0.35, 0.4, 0.7), '#FBD268')}
    <path d="M-60-202Q0-250 60-202Z" fill="${BRASS}"/><circle cy="-232" r="11" fill="#FBD268"/>`;
}

export const karwaChauth = defineFestival({
  id: 'karwa-chauth',
  format: SQUARE,
  tags: ['karva', 'moon', 'चाँद', 'ચાંદ'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Karwa\nChauth',
      wish: 'May your bond shine like the moon',
    },
    hi: {
      name: 'करवा\nचौथ',
      suffix: 'की शुभकामनाएँ',
      wish: 'आपका साथ चाँद-सा उजला और अटूट रहे',
    },
    gu: {
      name: 'કરવા\nચોથની',
      suffix: 'શુભકામનાઓ',
      wish: 'આપનો સાથ ચાંદ જેવો ઊજળો અને અખંડ રહે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#140A38', ['#3A1466', 0.36], ['#8C2A6B', 0.62]]),
    ),
    drawStarField([0, 0, 1080, 560], 80, '#FFE9F5', [[570, 50, 480, 450]]),
    drawAt(280, 250, drawFullMoon(), 1.32),
    drawAt(70, 400, drawCloud('#B57AD1', 0.3), 1.1),
    drawAt(500, 130, drawCloud('#B57AD1', 0.3), 0.6),
    drawAt(280, 260, drawSieve(), 1.08),
    '<rect y="590" width="1080" height="14" fill="#5E1440"/>',
    repeatShape(24, index =>
      drawAt(
        index * 47,
        690,
        '<path d="M-10 0Q-4-14-13-30Q-16-50-5-66L-10-88H10L5-66Q16-50 13-30Q4-14 10 0Z" fill="#5E1440"/>',
      ),
    ),
    drawStringLights([-10, 590], [1090, 590], 0, ['#FFC533']),
    drawOrnateFloor(684, '#4D0A28', '#FBD268'),
    drawAt(760, 678, [
      drawAt(-30, 0, drawKarwa(), 0.66),
      drawAt(-140, -24, drawLaddoo('#FFA61F', '#FFE28A'), 0.7),
      drawAt(124, -32, drawDiya('#0E8F8A'), 0.46),
      drawPlate(380),
    ]),
    [90, 250, 410].map(x => drawAt(x, 676, drawDiya('#C7183A'), 0.5)),
    drawGreeting({
      box: [570, 40, 470, 456],
      font: 'serif',
      fill: '#FFF3C4',
      accentFill: '#FF9CCB',
      wishFill: '#FFFFFF',
      wishLineCount: 2,
    }),
  ],
});
