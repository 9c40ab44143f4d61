import { drawFirework } from '../../motifs/celebration.js';
import { drawDaisy } from '../../motifs/flowers.js';
import { defineFestival } from '../../motifs/greeting.js';
import { drawFlame } from '../../motifs/lamps.js';
import {
  drawBackground,
  drawGlow,
  drawRays,
  drawSparkle,
  drawStarField,
} from '../../motifs/light.js';
import { drawDotRing } from '../../motifs/ornaments.js';
import { drawBowAndArrow } from '../../motifs/ritual.js';
import { drawWaveBand } from '../../motifs/scenery.js';
import {
  BRASS,
  createLinearGradient,
  createRadialGradient,
  drawAt,
  getCyclicItem,
  GOLD,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';

const EFFIGY_COLOR = '#2B0A1E';

function drawEffigyHead(): string {
  return svg`
    <path d="M-30-34Q-36-70-14-84L0-122L14-84Q36-70 30-34Z" fill="${BRASS}" stroke="${EFFIGY_COLOR}" stroke-width="2"/>
    <path d="M-30-46H30" stroke="#B3172F" stroke-width="7" stroke-linecap="butt"/><circle cy="-68" r="6" fill="#B3172F"/>
    <path d="M-30-34H30V14Q26 42 0 46Q-26 42-30 14Z" fill="#E8823A" stroke="${EFFIGY_COLOR}" stroke-width="3"/>
    ${mirrorShape(svg`
      <path d="M5-6Q16-18 25-10Q16 0 5-6Z" fill="#FFFFFF"/><circle cx="15" cy="-9" r="3.5" fill="${EFFIGY_COLOR}"/>
      <path d="M3-14L26-24" stroke="${EFFIGY_COLOR}" stroke-width="4"/><path d="M0 10Q14 22 30 4Q26 32 0 20Z" fill="${EFFIGY_COLOR}"/>`)}`;
}

/** A curved sword that points up from the fist at the origin. */
function drawSword(): string {
  return svg`
    <path d="M-10-24Q-6-100-34-168Q22-120 12-24Z" fill="#FFF3C4" stroke="${EFFIGY_COLOR}" stroke-width="3"/>
    <path d="M-24-24H26M0-24V26" stroke="#E5A93A" stroke-width="10"/>
    <circle r="19" fill="#E8823A" stroke="${EFFIGY_COLOR}" stroke-width="3"/>`;
}

/** The ten-headed festival effigy, 540 high, whose base is at the origin. */
function drawEffigy(): string {
  return svg`
    ${[-5, 4, -4, 3, -3, 2, -2, 1, -1].map(index => drawAt(index * 48 + Math.sign(index) * 12, -400, drawEffigyHead(), 0.92 - Math.abs(index) * 0.05))}
    <path d="M-96-310L-140-260L-164-222M96-310L160-240L130-190" fill="none" stroke="${EFFIGY_COLOR}" stroke-width="38"/>
    ${drawAt(-172, -212, drawSword(), 1, -48)}
    <path d="M-40-346H40L112-326L70-190L150-30H60V0H-60V-30H-150L-70-190L-112-326Z" fill="${EFFIGY_COLOR}"/>
    ${repeatShape(3, row => repeatShape(7, column => drawAt((column - 3) * (22 + row * 7), -166 + row * 44, svg`<path d="M-12 0H12L0 34Z" fill="${getCyclicItem(['#E11D48', '#FFC21A', '#12A5A0'], column + row)}"/>`)))}
    <path d="M-74-190H74M-146-34H146M-50-336Q0-270 50-336" fill="none" stroke="#E5A93A" stroke-width="12"/>
    ${mirrorShape('<path d="M66-338Q120-356 136-304Q96-296 66-338Z" fill="#E5A93A"/>')}
    ${drawAt(0, -250, drawDaisy('#E5A93A', '#B3172F'), 0.6)}
    ${drawAt(150, -200, svg`<circle r="54" fill="#8C1229" stroke="#E5A93A" stroke-width="7"/>${drawDotRing(6, 30, 7, '#E5A93A')}<circle r="11" fill="#E5A93A"/>`)}
    ${drawAt(0, -398, drawEffigyHead(), 1.2)}`;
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
        ['#FFD24D', ['#F2541B', 0.36], ['#8C1240', 0.66], '#35093A'],
        0.76,
        0.46,
        0.85,
      ),
    ),
    drawAt(820, 470, drawRays(1100, 22, '#FFE28A', 0.07)),
    drawAt(1000, 70, drawFirework('#FFE28A'), 0.8),
    drawAt(730, 50, drawFirework('#FF9CCB'), 0.55),
    drawStarField([540, 0, 540, 620], 44, '#FFE28A'),
    drawAt(836, 700, drawEffigy(), 0.94),
    repeatShape(9, index =>
      drawAt(
        630 + index * 52,
        716,
        drawFlame(),
        0.7 + ((index * 7) % 4) * 0.2,
        (index % 3) * 8 - 8,
      ),
    ),
    drawWaveBand(
      700,
      8,
      760,
      createLinearGradient(['#3D0A2A', ['#22061C', 0.3]]),
    ),
    drawStarField([0, 740, 1080, 340], 50, '#A8401A'),
    drawAt(
      220,
      520,
      [
        drawGlow(300, '#FF9F2E', 0.35),
        drawBowAndArrow(GOLD, '#FFE9A8'),
        drawAt(226, 0, [
          drawGlow(110, '#FFE28A', 0.9),
          drawSparkle(40, '#FFFFFF'),
        ]),
      ],
      0.7,
      -8,
    ),
    drawGreeting({
      box: [50, 34, 490, 280],
      font: 'serif',
      align: 'left',
      fill: GOLD,
      accentFill: '#FFFFFF',
      wishFill: '#FFFFFF',
      shadow: { color: '#22061C', offset: 6 },
    }),
  ],
});
