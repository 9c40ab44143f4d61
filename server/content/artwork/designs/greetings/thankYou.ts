import { drawHeart } from '../../motifs/emblems.js';
import { drawDaisy, drawRose, drawSprig } from '../../motifs/flowers.js';
import { drawBackground } from '../../motifs/light.js';
import { drawDotRing } from '../../motifs/ornaments.js';
import {
  createLinearGradient,
  createPattern,
  darkenColor,
  drawAt,
  mirrorShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

function drawTulip(color: string): string {
  return svg`
    <path d="M0 0V-280" stroke="#3F9470" stroke-width="7"/>
    <ellipse cy="-318" rx="22" ry="44" fill="${darkenColor(color, 0.15)}"/>
    ${mirrorShape(svg`<path d="M-8-270C-50-272-46-330-36-354C-4-340 22-300 8-272Z" fill="${color}" stroke="${darkenColor(color, 0.15)}" stroke-width="1.5"/>`)}`;
}

/** An open envelope full of flowers, 420 wide, whose base is at the origin. */
function drawFlowerEnvelope(): string {
  return svg`
    <path d="M-210-240L0-390L210-240V0H-210Z" fill="#E8B98A"/>
    ${[-38, -18, 4, 22, 40].map((angle, index) => drawAt(angle * 1.5, -200, drawSprig(index % 2 ? '#3F9470' : '#7FB89A'), 1.16 - Math.abs(angle) / 150, angle))}
    ${[-26, -8, 12, 28].map((angle, index) => drawAt(angle, -150, drawTulip(index % 2 ? '#FFB020' : '#F43F7E'), 1.06 - (index % 2) * 0.08, angle))}
    ${drawAt(-140, -266, drawDaisy('#FFFFFF'), 1.1)}${drawAt(146, -262, drawDaisy('#B794F6'), 1.05)}${drawAt(10, -366, drawDaisy('#FFFFFF'), 0.95)}
    ${drawAt(-64, -310, drawRose('#FF8A5C'), 1.1)}${drawAt(72, -304, drawRose('#F78FB3'), 1.15)}
    ${drawAt(-84, -196, drawRose('#F78FB3'))}${drawAt(90, -196, drawDaisy('#FFD426', '#B5541F'))}${drawAt(0, -210, drawRose('#DB2F55'), 1.45)}
    ${mirrorShape('<path d="M-210-240L0-104L-210 0Z" fill="#FFE9CF"/>')}
    <path d="M-210 0L0-140L210 0Z" fill="#FFF6E9" stroke="#EDCBA3" stroke-width="2"/>
    ${drawAt(0, -104, svg`${drawDotRing(12, 30, 10, '#B3123F')}<circle r="31" fill="#D12552"/>${drawAt(0, 2, drawHeart('#FFE3EC'), 0.36)}`)}`;
}

export const thankYou = defineGreeting({
  id: 'thank-you',
  format: SQUARE,
  tags: ['thank-you', 'thanks', 'शुक्रिया', 'ધન્યવાદ'],
  copy: {
    en: { name: 'Thank\nYou', wish: 'Your trust means a great deal to me' },
    hi: {
      prefix: 'दिल से',
      name: 'धन्यवाद',
      wish: 'आपका भरोसा ही मेरी सबसे बड़ी पूँजी है',
    },
    gu: {
      prefix: 'દિલથી',
      name: 'આભાર',
      wish: 'તમારો વિશ્વાસ જ મારી સૌથી મોટી મૂડી છે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(createLinearGradient(['#F1E9FF', '#DCCBFA'], 'diagonal')),
    drawBackground(
      createPattern(
        60,
        60,
        '<circle cx="30" cy="30" r="4" fill="#FFFFFFAA"/>',
        45,
      ),
    ),
    drawAt(790, 380, [
      drawDotRing(30, 280, 32, '#C9B0F5'),
      '<circle r="282" fill="#C9B0F5"/><circle r="266" fill="none" stroke="#FFFFFF" stroke-width="3" stroke-dasharray="10 12"/>',
    ]),
    drawAt(-10, 1090, drawSprig('#C4ABF0'), 1.3, 26),
    drawAt(1090, 1090, drawSprig('#C4ABF0'), 1.2, -24),
    '<path d="M60 640C160 700 300 660 280 600S160 600 250 650S480 660 560 600" fill="none" stroke="#7C3AED" stroke-width="4" stroke-dasharray="2 13"/>',
    [
      [56, 630, 0.4],
      [450, 590, 0.3],
      [520, 80, 0.36],
      [1030, 60, 0.3],
    ].map(([x = 0, y = 0, scale], index) =>
      drawAt(x, y, drawHeart('#F43F7E'), scale, index % 2 ? 16 : -16),
    ),
    drawAt(770, 686, drawFlowerEnvelope(), 1.04, 5),
    drawGreeting({
      box: [54, 70, 410, 470],
      font: 'festive',
      align: 'left',
      fill: '#5B1FB0',
      accentFill: '#C71F5E',
      wishFill: '#2E1065',
      wishLineCount: 2,
      shadow: { color: '#FFFFFF', offset: 7 },
    }),
  ],
});
