import { drawCityRow } from '../../motifs/buildings.js';
import { drawDaisy } from '../../motifs/flowers.js';
import { drawBackground, drawGlow } from '../../motifs/light.js';
import { drawCoin } from '../../motifs/money.js';
import { createJaliPattern, drawDotRing } from '../../motifs/ornaments.js';
import { drawPerson, YOUNG_WOMAN } from '../../motifs/people/index.js';
import { drawSapling } from '../../motifs/plants.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  getCyclicItem,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline } from '../../typography/headline.js';

const MONTH_X_POSITIONS = [470, 640, 810, 980];
const FLOWER_COLORS = ['#FF6B9D', '#FFC21A', '#FFFFFF', '#FF8A3D'];

const WATERING_CAN = drawAt(
  4,
  52,
  `
  <path d="M-34-26C-60-70 20-80 20-34" fill="none" stroke="#1F6FB5" stroke-width="9"/>
  <path d="M-40-36H34L42 40H-48Z" fill="#2F8FE0"/><path d="M36 20L100-30" stroke="#2F8FE0" stroke-width="14"/><path d="M92-48L116-18" stroke="#1F6FB5" stroke-width="12"/>`,
  1,
  28,
);

/** Every month's plant has the same size, so that the picture implies no return. */
function drawPottedFlower(color: string): string {
  return svg`
    ${drawAt(0, -96, drawSapling('#3DBE6B', 2), 0.96)}${drawAt(0, -218, drawDaisy(color, '#8A4B0A'), 1.1)}
    ${drawAt(0, -218, drawCoin(), 0.5)}
    <path d="M-62-90H62L48 0H-48Z" fill="#C9501F"/><rect x="-70" y="-108" width="140" height="26" rx="7" fill="#F08445"/>`;
}

export const sipGarden = defineDesign({
  id: 'sip-garden',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'fund' },
  tags: ['sip', 'mutual fund', 'monthly', 'निवेश', 'રોકાણ'],
  copy: {
    en: {
      title: 'SIP, a monthly habit',
      lead: 'A little care, every month.',
      accent: 'That’s a SIP.',
      months: ['JAN', 'FEB', 'MAR', 'APR'],
    },
    hi: {
      title: 'SIP: हर महीने की आदत',
      lead: 'हर महीने थोड़ा-थोड़ा सींचिए,',
      accent: 'यही है SIP',
      months: ['जनवरी', 'फ़रवरी', 'मार्च', 'अप्रैल'],
    },
    gu: {
      title: 'SIP: દર મહિનાની ટેવ',
      lead: 'દર મહિને થોડું થોડું સીંચો,',
      accent: 'એ જ છે SIP',
      months: ['જાન્યુ.', 'ફેબ્રુ.', 'માર્ચ', 'એપ્રિલ'],
    },
  },
  draw: context => [
    drawBackground(createLinearGradient(['#063F3F', '#12917A']), 640),
    drawAt(180, 380, [
      drawGlow(380, '#FFE28A', 0.4),
      '<circle r="220" fill="#FFD45C"/>',
      drawDotRing(48, 238, 4, '#FFD45C'),
    ]),
    drawAt(380, 630, drawCityRow(900, '#0B7565', '#2FA58C'), 0.9),
    MONTH_X_POSITIONS.map((x, index) => [
      drawAt(x, 626, drawPottedFlower(getCyclicItem(FLOWER_COLORS, index))),
      context.drawText(getCyclicItem(context.copy.months, index), {
        box: [x - 48, 560, 96, 48],
        font: 'sansBold',
        size: 30,
        fill: '#FFFFFF',
      }),
    ]),
    '<path d="M392 470q30 6 44 44M384 482q16 16 20 44M398 458q50-4 74 20" fill="none" stroke="#A8E4FF" stroke-width="6" stroke-dasharray="6 13"/>',
    drawAt(
      130,
      840,
      drawPerson({
        ...YOUNG_WOMAN,
        hairStyle: 'braid',
        topColor: '#D6336C',
        bottomColor: '#FFFFFF',
        accentColor: '#5B2FB0',
        gaze: 1,
        headTiltDegrees: 6,
        leftArm: 'hip',
        rightArm: { elbow: [30, 76], wrist: [62, 20], hand: 'fist' },
        rightItem: WATERING_CAN,
      }),
      1.08,
    ),
    svg`<rect y="624" width="1080" height="456" fill="#FFF1D6"/><rect y="640" width="1080" height="440" fill="${createJaliPattern('#D9A55E', 0.3)}"/>`,
    '<path d="M0 632H1080" stroke="#E2B56E" stroke-width="18"/>',
    drawHeadline(context, {
      box: [410, 126, 630, 190],
      font: 'serif',
      colors: ['#FFFFFF', '#FFD45C'],
      align: 'right',
    }),
  ],
});
