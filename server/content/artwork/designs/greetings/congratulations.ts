import { drawConfetti } from '../../motifs/celebration.js';
import { drawLeaf } from '../../motifs/flowers.js';
import {
  drawBackground,
  drawGlow,
  drawRays,
  drawStarField,
} from '../../motifs/light.js';
import {
  BRASS,
  createLinearGradient,
  createRadialGradient,
  drawAt,
  getPolarPoint,
  GOLD,
  mirrorShape,
  repeatAround,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

const CONFETTI_COLORS = ['#FFD426', '#FF6B9D', '#5CF0D8', '#FFFFFF'];

/** A trophy 340 high whose base is at the origin. */
function drawTrophy(): string {
  return svg`
    ${mirrorShape('<path d="M94-304C186-326 176-204 66-186" fill="none" stroke="#E5A93A" stroke-width="18"/>')}
    <path d="M-104-334H104C104-210 70-160 18-142Q8-90 56-66H-56Q-8-90-18-142C-70-160-104-210-104-334Z" fill="${BRASS}"/>
    <rect x="-116" y="-346" width="232" height="22" rx="11" fill="${GOLD}"/><ellipse cy="-132" rx="32" ry="10" fill="${GOLD}"/>
    ${drawAt(0, -250, ['<circle r="52" fill="#B9741A"/>', repeatAround(5, '<path d="M0-42L14-6L0 4L-14-6Z" fill="#FFF8E1"/>')])}
    <rect x="-84" y="-68" width="168" height="68" rx="8" fill="#2B1640"/><rect x="-50" y="-48" width="100" height="28" rx="4" fill="${GOLD}"/>`;
}

function drawPartyPopper(): string {
  return svg`
    <g fill="none" stroke-width="7">
      <path d="M0-150c-40-50 30-70-6-130" stroke="#5CF0D8"/><path d="M22-150c50-30 0-80 56-110" stroke="#FFD426"/><path d="M-24-150c-40-14-20-60-66-84" stroke="#FF6B9D"/>
    </g>
    <path d="M0 0L-52-140H52Z" fill="#FFD426"/><path d="M-18-48L26-70L34-92L-26-70ZM-36-98L44-120L50-136L-44-118Z" fill="#F5197D"/>
    <ellipse cy="-140" rx="52" ry="14" fill="#B9741A"/>`;
}

export const congratulations = defineGreeting({
  id: 'congratulations',
  format: SQUARE,
  tags: ['congrats', 'success', 'achievement', 'सफलता', 'સફળતા'],
  copy: {
    en: {
      name: 'Congratulations',
      wish: 'You have earned it. Here’s to many more wins!',
    },
    hi: { name: 'हार्दिक बधाई', wish: 'आपकी मेहनत रंग लाई। सफलता यूँ ही मिलती रहे!' },
    gu: {
      name: 'ખૂબ ખૂબ અભિનંદન',
      wish: 'તમારી મહેનત રંગ લાવી. સફળતા આમ જ મળતી રહે!',
    },
  },
  draw: ({ copy, drawText }) => [
    drawBackground(
      createRadialGradient(['#8B4DF5', '#4C1DB5', '#240B66'], 0.5, 0.24, 0.7),
    ),
    drawAt(540, 250, [
      drawRays(1100, 20, '#FFFFFF', 0.06),
      drawGlow(330, '#FFD66B', 0.6),
    ]),
    drawConfetti([0, 0, 1080, 460], 80, CONFETTI_COLORS, [[340, 40, 400, 420]]),
    drawStarField([0, 720, 1080, 360], 40, '#7C52DB'),
    mirrorShape(
      [
        drawAt(110, 430, drawPartyPopper(), 1, 24),
        repeatShape(8, index => {
          const angle = 214 + index * 14;
          const [x, y] = getPolarPoint(226, angle);
          return [56, 122].map(offset =>
            drawAt(
              540 + x,
              240 + y,
              drawLeaf('#F2C14E'),
              0.66 - index * 0.02,
              angle + offset,
            ),
          );
        }),
        '<path d="M20 490H150V610H20L60 550Z" fill="#B3124F"/><path d="M96 584H150V610Z" fill="#6E0A30"/>',
      ],
      540,
    ),
    drawAt(540, 456, drawTrophy(), 1.14),
    svg`<rect x="96" y="452" width="888" height="132" rx="6" fill="${createLinearGradient(['#F53D7F', '#D91A60'])}"/><path d="M110 462H970M110 574H970" stroke="#FFD66B" stroke-width="2.5" stroke-dasharray="9 9"/>`,
    drawText(copy.name, {
      box: [136, 468, 808, 100],
      font: 'rounded',
      fill: '#FFFFFF',
      shadow: { color: '#8C0F3D', offset: 4 },
    }),
    drawText(copy.wish, {
      box: [110, 630, 860, 60],
      font: 'roundedMedium',
      size: 42,
      fill: '#FFFFFF',
    }),
  ],
});
