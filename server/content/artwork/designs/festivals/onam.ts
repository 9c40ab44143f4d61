import { drawDaisy, drawMarigold } from '../../motifs/flowers.js';
import { drawBackground } from '../../motifs/light.js';
import { drawPetalRing } from '../../motifs/ornaments.js';
import { drawCoconutPalm } from '../../motifs/plants.js';
import { drawRipples, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  repeatAround,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

/** A flower carpet of radius 300. */
function drawPookalam(): string {
  const drawFlowerRing = (
    count: number,
    radius: number,
    getColor: (index: number) => string,
  ): string =>
    repeatAround(count, index =>
      drawAt(0, -radius, drawMarigold(getColor(index)), 0.8),
    );
  return svg`
    ${drawPetalRing(28, 250, 330, 22, '#1F7A36')}<circle r="290" fill="#B3300F"/>
    ${drawFlowerRing(48, 276, () => '#FF7A00')}
    ${drawFlowerRing(42, 242, index => (index % 6 < 3 ? '#FFF8E6' : '#FFD21F'))}
    <circle r="222" fill="#5B1A7A"/>
    <g stroke="#FFF8E6" stroke-width="7" stroke-dasharray="0 8">
      ${drawAt(0, 0, drawPetalRing(8, 80, 216, 54, '#2E9B3D'), 1, 22.5)}${drawPetalRing(8, 60, 220, 62, '#E11D48')}${drawPetalRing(8, 100, 186, 28, '#FFC21A')}
    </g>
    <circle r="106" fill="#B3300F"/>${drawFlowerRing(17, 90, () => '#FFD21F')}${drawFlowerRing(10, 56, () => '#FF7A00')}${drawDaisy('#FFFFFF')}`;
}

function drawSnakeBoat(): string {
  const rower =
    '<circle cy="-62" r="10" fill="#6B3A1A"/><path d="M-9-68h18" stroke="#FFFFFF" stroke-width="5"/><path d="M2-46L-4-16" stroke="#8A4A22" stroke-width="16"/>';
  return svg`
    ${repeatShape(11, index => drawAt(index * 38 - 190, 0, rower))}
    ${drawAt(20, -130, svg`<path d="M0 0V110" stroke="#6B3A1A" stroke-width="4"/><path d="M-50 0Q0-54 50 0Z" fill="#E11D48"/><path d="M-48 4H50" stroke="#E5A93A" stroke-width="9" stroke-dasharray="3 9"/>`)}
    <path d="M-310-170Q-262-190-266-130Q-270-30-190-24H230L350-44Q280 14 190 14H-190C-300 14-310-80-294-146Z" fill="#2B1608"/>
    <path d="M-282-146C-290-50-262-8-190-8H230L320-30" fill="none" stroke="#F2B53C" stroke-width="7" stroke-dasharray="14 10"/>
    ${repeatShape(11, index => drawAt(index * 38 - 190, 0, '<path d="M8-40L-14 18" stroke="#E8A55A" stroke-width="4"/><path d="M-13 16L-19 32" stroke="#E8A55A" stroke-width="10"/>'))}`;
}

export const onam = defineFestival({
  id: 'onam',
  format: SQUARE,
  tags: ['kerala', 'pookalam', 'harvest', 'केरल', 'કેરળ'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Onam',
      wish: 'Wishing you a season of\nflowers, feasts and plenty',
    },
    hi: {
      name: 'ओणम',
      suffix: 'की शुभकामनाएँ',
      wish: 'घर-आँगन फूलों और खुशहाली से महके',
    },
    gu: { name: 'ઓણમની', suffix: 'શુભેચ્છાઓ', wish: 'ઘર-આંગણું ફૂલો અને સમૃદ્ધિથી મહેકે' },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(createLinearGradient(['#FFFBEA', ['#F4F7CF', 0.55]])),
    drawWaveBand(570, 12, 500, '#BFDD8A'),
    [470, 790].map((x, index) =>
      drawAt(
        x,
        610,
        drawCoconutPalm('#7DB85A', '#8FA85A'),
        0.28 + index * 0.06,
      ),
    ),
    drawAt(980, 620, drawCoconutPalm('#1F7A36', '#7A4E18'), 0.38, -8),
    drawWaveBand(606, 0, 1080, '#3DC1C4'),
    drawAt(140, 150, drawPookalam(), 0.96),
    drawAt(620, 654, drawSnakeBoat(), 1.08),
    drawWaveBand(684, 7, 120, '#149AA6', 30),
    drawWaveBand(
      706,
      7,
      120,
      createLinearGradient(['#0B6B80', ['#07455C', 0.3]]),
      90,
    ),
    drawRipples([0, 740, 1080, 330], 44, '#7FE6E0', 0.14),

    drawGreeting({
      box: [510, 30, 530, 370],
      font: 'festive',
      fill: '#C7381A',
      accentFill: '#14602B',
      wishFill: '#2B3A10',
      wishLineCount: 2,
      shadow: { color: '#FFD21F', offset: 6 },
    }),
  ],
});
