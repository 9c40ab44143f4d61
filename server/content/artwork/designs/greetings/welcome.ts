import {
  drawGarland,
  drawLotus,
  drawMarigoldString,
} from '../../motifs/flowers.js';
import { drawBell } from '../../motifs/lamps.js';
import { drawBackground } from '../../motifs/light.js';
import {
  createJaliPattern,
  drawMandala,
  drawRangoli,
  getArchPath,
} from '../../motifs/ornaments.js';
import {
  createLinearGradient,
  createPattern,
  drawAt,
  mirrorShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

/** A caparisoned elephant 400 long that faces right with its trunk raised; its feet are at the origin. */
function drawElephant(): string {
  const drawLeg = (x: number, color: string): string =>
    svg`<rect x="${x}" y="-120" width="50" height="120" rx="10" fill="${color}"/><path d="M${x} -32h50" stroke="#F2B53C" stroke-width="11" stroke-linecap="butt"/><path d="M${x + 14} -6h30" stroke="#FFFFFF" stroke-width="10" stroke-dasharray="0 13"/>`;
  return svg`
    <path d="M-150-190Q-184-150-176-96" fill="none" stroke="#8C86B0" stroke-width="8"/>
    ${drawLeg(-100, '#8C86B0')}${drawLeg(0, '#8C86B0')}
    <g fill="#B0ABD1">
      <rect x="-156" y="-262" width="260" height="190" rx="92"/><circle cx="108" cy="-216" r="76"/>
      <path d="M130-150C220-130 250-200 236-270Q230-310 256-326L242-346C200-326 200-280 202-250Q204-210 170-230Z"/>
    </g>
    ${drawLeg(-148, '#B0ABD1')}${drawLeg(44, '#B0ABD1')}
    <path d="M-112-256Q-40-276 34-260V-130Q-40-100-112-130Z" fill="#D91F3D" stroke="#FBD268" stroke-width="12"/>
    ${drawAt(-39, -192, drawRangoli(['#FBD268', '#0E8F8A', '#8C0F35', '#FFFFFF']), 0.18)}
    <path d="M-110-114Q-40-84 38-116" fill="none" stroke="#0E8F8A" stroke-width="13" stroke-dasharray="0 18"/>
    <path d="M86-268C20-296 6-214 36-172Q70-132 92-186Z" fill="#9A94C0"/><path d="M76-252C38-266 30-214 48-188Q68-166 78-194Z" fill="#F2B8CC"/>
    <path d="M92-292Q160-302 184-232Q130-240 92-292Z" fill="#D91F3D" stroke="#FBD268" stroke-width="7"/>
    <path d="M146-166Q180-136 218-146Q186-116 136-146Z" fill="#FFFFFF"/>
    <path d="M124-216q11-12 22 0" fill="none" stroke="#2B1640" stroke-width="5"/>
    <path d="M190-190Q222-200 220-260" fill="none" stroke="#F5197D" stroke-width="7" stroke-dasharray="0 15"/>`;
}

export const welcome = defineGreeting({
  id: 'welcome',
  format: SQUARE,
  tags: ['welcome', 'new client', 'swagat', 'नया ग्राहक', 'પધારો'],
  copy: {
    en: { name: 'Welcome', wish: 'Delighted to have you with us' },
    hi: { name: 'हार्दिक स्वागत', wish: 'हमसे जुड़ने के लिए आपका धन्यवाद' },
    gu: { name: 'હાર્દિક સ્વાગત', wish: 'અમારી સાથે જોડાવા બદલ આપનો આભાર' },
  },
  draw: ({ drawGreeting }) => [
    drawBackground('#E8557F'),
    drawBackground(createJaliPattern('#FFFFFF', 0.28)),
    svg`<path d="${getArchPath([130, 14, 820, 720])}" fill="${createLinearGradient(['#FFFBF0', '#FFE3B8'])}" stroke="#8C0F45" stroke-width="10"/>`,
    mirrorShape(
      [
        drawAt(36, 0, drawMarigoldString(9)),
        drawAt(86, 0, drawMarigoldString(6)),
        drawAt(190, 30, drawBell(), 0.6),
      ],
      540,
    ),
    drawAt(540, 700, drawMandala('#E5A93A', 0.35), 0.8),
    svg`<rect y="690" width="1080" height="390" fill="#0A4F57"/><rect y="690" width="1080" height="390" fill="${createPattern(120, 60, '<path d="M60 0L120 30L60 60L0 30Z" fill="#0D616B"/>')}"/><path d="M0 690H1080" stroke="#FBD268" stroke-width="8"/>`,
    mirrorShape(drawAt(194, 708, drawElephant(), 0.92), 540),
    drawGarland([424, 404], [656, 404], 104),
    drawAt(540, 704, drawLotus(), 0.84),
    drawGreeting({
      box: [240, 160, 600, 220],
      font: 'serif',
      fill: '#A80F4A',
      accentFill: '#0A5F68',
      wishFill: '#4A1228',
    }),
  ],
});
