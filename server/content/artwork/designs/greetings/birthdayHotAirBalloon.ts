import { drawConfetti, drawGift } from '../../motifs/celebration.js';
import { drawBunting } from '../../motifs/cords.js';
import { drawBackground } from '../../motifs/light.js';
import { drawCloud, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  createRadialGradient,
  drawAt,
  getCyclicItem,
  mirrorShape,
  STATUS,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

/** A hot-air balloon 400 wide; the centre of its envelope is at the origin. */
function drawHotAirBalloon(colors: readonly string[]): string {
  const getEnvelopePath = (ratio: number): string =>
    svg`M0-210C${270 * ratio} -210 ${250 * ratio} 70 ${54 * ratio} 220H${-54 * ratio}C${-250 * ratio} 70 ${-270 * ratio} -210 0-210Z`;
  return svg`
    <path d="M-50 220L-44 310M50 220L44 310M-18 220L-16 310M18 220L16 310" stroke="#7A4E18" stroke-width="3"/>
    ${[1, 0.76, 0.48, 0.17].map((ratio, index) => svg`<path d="${getEnvelopePath(ratio)}" fill="${getCyclicItem(colors, index)}"/>`)}
    <path d="${getEnvelopePath(1)}" fill="${createRadialGradient(['#FFFFFF44', '#FFFFFF00', '#3B143233'], 0.35, 0.3, 0.8)}"/>
    ${drawAt(0, 0, drawBunting([-290, 0], [290, 0], 70, ['#6D28D9', '#FFFFFF', '#0E9F8E']), 0.66)}
    <rect x="-58" y="212" width="116" height="20" rx="8" fill="#6D28D9"/>
    ${drawAt(-22, 316, drawGift('#14B8A6', '#FFFFFF'), 0.4, -10)}${drawAt(26, 316, drawGift('#F43F5E', '#FFD66B'), 0.34, 12)}
    <path d="M-54 308H54L44 376H-44Z" fill="#C9862A"/>
    <path d="M-50 328H50M-48 346H48M-46 362H46M-26 310V374M0 310V374M26 310V374" stroke="#9A5A0E" stroke-width="3"/>
    <path d="M-56 308H56" stroke="#7A4E18" stroke-width="11"/>`;
}

export const birthdayHotAirBalloon = defineGreeting({
  id: 'birthday-hot-air-balloon',
  format: STATUS,
  tags: ['birthday', 'balloon', 'गुब्बारा', 'ફુગ્ગો'],
  copy: {
    en: {
      title: 'Birthday hot-air balloon',
      name: 'Happy\nBirthday',
      wish: 'May you reach new heights this year',
    },
    hi: {
      name: 'जन्मदिन',
      suffix: 'की ढेरों बधाई',
      wish: 'इस साल आप नई ऊँचाइयाँ छुएँ',
    },
    gu: {
      name: 'જન્મદિવસનાં',
      suffix: 'અભિનંદન',
      wish: 'આ વર્ષે તમે નવી ઊંચાઈઓ સર કરો',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#1F6FD9', ['#4DB5F5', 0.34], ['#FFD9E6', 0.66]]),
      1920,
    ),
    drawAt(
      540,
      1260,
      ['#FF8FA8', '#FFC27A', '#FFF09A', '#9CEBC4', '#A8C4FF'].map(
        (color, index) =>
          svg`<circle r="${520 - index * 34}" fill="none" stroke="${color}" stroke-width="35" stroke-opacity="0.8"/>`,
      ),
    ),
    drawConfetti(
      [0, 0, 1080, 1150],
      70,
      ['#FFFFFF', '#FFE066', '#FF8FC2'],
      [[100, 100, 880, 440]],
    ),
    drawAt(90, 620, drawCloud('#FFFFFF', 0.7), 1.1),
    drawAt(1010, 900, drawCloud('#FFFFFF', 0.8), 1.2),
    drawAt(140, 850, drawHotAirBalloon(['#8B5CF6', '#FFFFFF']), 0.42, -5),
    drawAt(940, 660, drawHotAirBalloon(['#14B8A6', '#FFE066']), 0.36, 5),
    drawAt(
      540,
      820,
      drawHotAirBalloon(['#F43F5E', '#FFF6E5', '#FFB020', '#F43F5E']),
      1.14,
    ),
    mirrorShape(
      [
        drawAt(60, 1330, drawCloud('#F3E8FF'), 2.2),
        drawAt(300, 1400, drawCloud('#FFFFFF'), 1.9),
      ],
      540,
    ),
    drawWaveBand(1318, 10, 270, '#FFFFFF'),
    drawWaveBand(1560, 22, 360, '#F5EEFF', 90),
    drawWaveBand(1780, 22, 360, '#E9DDFF', 250),
    drawGreeting({
      box: [110, 110, 860, 420],
      font: 'rounded',
      fill: '#FFFFFF',
      accentFill: '#FFE45E',
      wishFill: '#08265C',
      shadow: { color: '#1747A6', offset: 9 },
    }),
  ],
});
