import { drawFirework } from '../../motifs/celebration.js';
import { drawFlame } from '../../motifs/lamps.js';
import {
  drawBackground,
  drawGlow,
  drawRays,
  drawStarField,
} from '../../motifs/light.js';
import { drawWaveBand } from '../../motifs/scenery.js';
import {
  BRASS,
  createLinearGradient,
  createRadialGradient,
  drawAt,
  GOLD,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const EFFIGY_COLOR = '#2B0A1E';
/** Five heads left of the central one and four right of it, outermost first. */
const SIDE_HEAD_OFFSETS = [-5, -4, 4, -3, 3, -2, 2, -1, 1];

function drawEffigyHead(faceColor: string): string {
  return svg`
    ${mirrorShape(svg`<path d="M26-30Q44 0 34 34H20Z" fill="${EFFIGY_COLOR}"/><circle cx="33" cy="16" r="7" fill="none" stroke="#FBD268" stroke-width="3"/>`)}
    <path d="M-29-34H29V10Q26 40 0 47Q-26 40-29 10Z" fill="${faceColor}"/><path d="M0-34H29V10Q26 40 0 47Z" fill="#00000018"/>
    <path d="M-32-32L-38-66L-24-58L-20-84L-10-78L0-120L10-78L20-84L24-58L38-66L32-32Z" fill="${BRASS}" stroke="#8A4B0A" stroke-width="1.5"/>
    <path d="M-32-38H32" stroke="#B3172F" stroke-width="8" stroke-linecap="butt"/><path d="M-27-38H30" stroke="#FFF3C4" stroke-width="4" stroke-dasharray="0 9"/>
    <path d="M0-78Q12-60 0-50Q-12-60 0-78Z" fill="#B3172F"/><path d="M-9-29H9M-9-25H9" stroke="#FFF3C4" stroke-width="2"/>
    ${mirrorShape(svg`
      <path d="M5-5Q16-16 25-10Q18 2 5-5Z" fill="#FFFFFF" stroke="${EFFIGY_COLOR}" stroke-width="1.5"/><circle cx="14" cy="-7" r="3.6" fill="${EFFIGY_COLOR}"/>
      <path d="M3-11L26-23L26-17L4-8ZM0 14C10 8 14 24 24 16Q29 12 26 6C38 18 20 34 0 21Z" fill="${EFFIGY_COLOR}"/>`)}
    <path d="M-5 10Q0 13 5 10" fill="none" stroke="${EFFIGY_COLOR}" stroke-width="1.6"/><path d="M-8 30Q0 26 8 30Q0 37-8 30Z" fill="#8C1229"/>`;
}

/** The bust of the ten-headed festival effigy, with the central head at the origin. */
function drawEffigy(): string {
  return svg`
    ${SIDE_HEAD_OFFSETS.map(offset => drawAt(offset * 88 + Math.sign(offset) * 30, 4, drawEffigyHead(offset % 2 === 0 ? '#E8823A' : '#F5A35C'), 1.52 - Math.abs(offset) * 0.06))}
    <path d="M-44 60H44V96L190 126Q250 150 256 260H-256Q-250 150-190 126L-44 96Z" fill="${EFFIGY_COLOR}"/>
    ${mirrorShape(svg`<path d="M130 112Q230 96 286 130Q250 150 256 196Q170 186 130 112Z" fill="${BRASS}"/><circle cx="212" cy="144" r="13" fill="#B3172F"/>`)}
    <path d="M-66 102Q0 190 66 102" fill="none" stroke="#E5A93A" stroke-width="20"/><path d="M-104 114Q0 250 104 114" fill="none" stroke="#FFF3C4" stroke-width="12" stroke-dasharray="0 17"/>
    ${drawAt(0, 0, drawEffigyHead('#F08F45'), 2.1)}`;
}

/** Rama's arrow, 300 long, whose tip is at the origin and points right. */
function drawFlamingArrow(): string {
  return svg`
    ${drawGlow(130, '#FFE28A', 0.9)}${drawAt(0, 0, drawFlame(), 1.5, -90)}
    <path d="M-290 0H-40" stroke="${EFFIGY_COLOR}" stroke-width="9"/><path d="M-290 0l-20-24h60l24 24l-24 24h-60Z" fill="#FFF3C4"/>
    <path d="M16 0Q-26-8-52-28Q-40 0-52 28Q-26 8 16 0Z" fill="${EFFIGY_COLOR}"/>`;
}

export const dussehra = defineFestival({
  id: 'dussehra',
  format: SQUARE,
  tags: ['vijayadashami', 'dasara', 'विजयादशमी', 'વિજયાદશમી'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Dussehra',
      wish: 'May good always triumph over evil',
    },
    hi: { name: 'शुभ दशहरा', wish: 'बुराई पर अच्छाई की सदा जीत हो' },
    gu: { name: 'શુભ દશેરા', wish: 'અસત્ય પર સત્યનો સદા વિજય થાઓ' },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createRadialGradient(
        ['#FFC53D', ['#E8401B', 0.34], ['#7A0F3C', 0.62], '#2B0733'],
        0.5,
        0.52,
        0.8,
      ),
    ),
    drawAt(540, 520, drawRays(1100, 22, '#FFE28A', 0.07)),
    drawAt(90, 110, drawFirework('#FFE28A'), 0.9),
    drawAt(996, 130, drawFirework('#FF9CCB'), 0.9),
    drawStarField([0, 0, 1080, 380], 50, '#FFE28A', [[170, 0, 740, 290]]),
    drawAt(580, 508, drawEffigy(), 0.94),
    repeatShape(11, index =>
      drawAt(
        346 + index * 46,
        724,
        drawFlame(),
        0.6 + ((index * 7) % 4) * 0.16,
        (index % 3) * 8 - 8,
      ),
    ),
    drawAt(330, 640, drawFlamingArrow(), 1, -5),
    drawWaveBand(
      704,
      6,
      760,
      createLinearGradient(['#3D0A2A', ['#22061C', 0.3]]),
    ),
    drawStarField([0, 740, 1080, 340], 50, '#A8401A'),
    drawGreeting({
      box: [230, 30, 620, 230],
      font: 'serif',
      fill: GOLD,
      accentFill: '#FFFFFF',
      wishFill: '#FFFFFF',
      shadow: { color: '#22061C', offset: 6 },
    }),
  ],
});
