import {
  drawCityRow,
  drawHeadline,
  drawRupeeSign,
  drawSapling,
} from '../../motifs/business/index.js';
import { drawBackground } from '../../motifs/light.js';
import { createJaliPattern } from '../../motifs/ornaments.js';
import { drawPerson, YOUNG_WOMAN } from '../../motifs/people/index.js';
import {
  createLinearGradient,
  createPattern,
  defineDesign,
  drawAt,
  getCyclicItem,
  SQUARE,
  svg,
} from '../../pipeline/index.js';

const MONTH_X_POSITIONS = [420, 590, 760, 930];

const WATER_DROP = svg`<path d="M0-64C20-30 42-12 42 12A42 42 0 0 1-42 12C-42-12-20-30 0-64Z" fill="#2F8FE0"/>${drawAt(0, 10, drawRupeeSign('#FFFFFF'), 0.5)}`;

const WATERING_CAN = drawAt(
  40,
  40,
  `
  <path d="M-34-26C-60-70 20-80 20-34" fill="none" stroke="#1F6FB5" stroke-width="9"/>
  <path d="M-40-36H34L42 40H-48Z" fill="#2F8FE0"/><path d="M36 20L100-30" stroke="#2F8FE0" stroke-width="14"/><path d="M92-48L116-18" stroke="#1F6FB5" stroke-width="12"/>`,
  1,
  28,
);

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
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#F6FBE4', '#D5F0C4']), 640)}
    <circle cx="170" cy="330" r="200" fill="#FFEBA0"/>${drawAt(0, 560, drawCityRow(1600, '#C3E4B4', '#DDF2CF'), 0.7)}
    <rect y="500" width="1080" height="140" fill="#F7E9CE"/><rect y="510" width="1080" height="130" fill="${createJaliPattern('#C99B5E', 0.5)}"/><path d="M0 500H1080" stroke="#E2C596" stroke-width="16"/>
    <rect y="624" width="1080" height="456" fill="#6E2A1A"/><rect y="624" width="1080" height="456" fill="${createPattern(120, 120, '<path d="M0 0H120M0 0V120" stroke="#80351F" stroke-width="8"/>', 45)}"/>
    ${MONTH_X_POSITIONS.map(
      (x, index) => svg`
      ${drawAt(x, 540, drawSapling(getCyclicItem(['#3DAE5B', '#1F8F63'], index), 3), 0.84)}
      ${index > 0 && drawAt(x, 344, WATER_DROP, 0.62)}
      <path d="M${x - 62} 548h124l-14 90h-96Z" fill="#C9501F"/><rect x="${x - 70}" y="530" width="140" height="26" rx="7" fill="#E8743B"/>
      ${context.drawText(getCyclicItem(context.copy.months, index), { box: [x - 48, 570, 96, 48], font: 'sansBold', size: 30, fill: '#FFFFFF' })}`,
    )}
    <path d="M356 376q30 10 44 50M350 386q16 20 22 60M362 366q50 0 66 30" fill="none" stroke="#2F8FE0" stroke-width="5" stroke-dasharray="6 13"/>
    ${drawAt(140, 640, drawPerson({ ...YOUNG_WOMAN, hairStyle: 'braid', topColor: '#7C3AED', bottomColor: '#FFB627', accentColor: '#FFB627', gaze: 1, headTiltDegrees: 6, leftArm: 'hip', rightArm: { elbow: [36, 76], wrist: [92, 50], hand: 'fist' }, rightItem: WATERING_CAN }), 0.8)}
    ${drawHeadline(context, { box: [380, 100, 650, 172], font: 'serif', colors: ['#3D2A1A', '#11643F'], align: 'center' })}`,
});
