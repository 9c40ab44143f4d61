import { drawConfetti } from '../../motifs/celebration.js';
import { drawDaisy } from '../../motifs/flowers.js';
import { drawBell } from '../../motifs/lamps.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import {
  drawDotRing,
  drawPetalRing,
  getArchPath,
} from '../../motifs/ornaments.js';
import { drawCloud } from '../../motifs/scenery.js';
import {
  BRASS,
  createClipPath,
  createLinearGradient,
  createRandom,
  drawAt,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

function drawChariotWheel(): string {
  return svg`
    <circle r="46" fill="#5B2410" stroke="#FFC21A" stroke-width="13"/>${drawDotRing(16, 46, 2.6, '#B3172F')}
    ${drawPetalRing(12, 6, 40, 6, '#FFF3C4')}<circle r="11" fill="#D92D3F"/>`;
}

/** A temple chariot 400 wide and 660 high whose base is at the origin. */
function drawChariot(stripeColor: string): string {
  const canopy =
    '<path d="M-170-250C-170-400-110-500-40-550H40C110-500 170-400 170-250Z"/>';
  return svg`
    <path d="M0-580V-660" stroke="#7A3F1A" stroke-width="5"/><path d="M0-660Q40-660 84-638Q40-636 0-616Z" fill="#FF6B1A"/>
    <g fill="#D91F2E">${canopy}</g>
    <g clip-path="${createClipPath(canopy)}" fill="none">
      ${mirrorShape(svg`<path d="M112-250Q108-440 24-560" stroke="${stripeColor}" stroke-width="34"/>`)}<path d="M0-250V-560" stroke="${stripeColor}" stroke-width="44"/>
      ${repeatShape(4, index => svg`<path d="M-180 ${-300 - index * 62}H180" stroke="#7A0F18" stroke-width="9"/><path d="M-180 ${-289 - index * 62}H180" stroke="#FFFFFF" stroke-width="9" stroke-dasharray="0 15"/>`)}
    </g>
    <g fill="${BRASS}"><ellipse cy="-554" rx="54" ry="14"/><circle cy="-580" r="18"/></g>
    <rect x="-160" y="-250" width="320" height="140" fill="#5B1410"/>
    ${[-104, 0, 104].map(x => svg`<path d="${getArchPath([x - 40, -224, 80, 110])}" fill="#FFD66B"/>${drawAt(x, -222, drawBell(2), 0.5)}`)}
    ${repeatShape(12, index => svg`<circle cx="${index * 32 - 176}" cy="-240" r="16" fill="${index % 2 ? stripeColor : '#FFFFFF'}"/>`)}
    <rect x="-196" y="-262" width="392" height="22" rx="6" fill="#0B7A4B"/>
    <rect x="-200" y="-122" width="400" height="70" rx="6" fill="#D91F2E"/>
    ${repeatShape(11, index => drawAt(index * 36 - 180, -102, drawDaisy('#FFF3C4', stripeColor, 6), 0.28))}
    ${[-150, -50, 50, 150].map(x => drawAt(x, -44, drawChariotWheel(), 0.88))}`;
}

/** A crowd of devotees in silhouette, with their heads at about `y`. */
function drawCrowd(y: number, color: string, seed: number): string {
  const random = createRandom(seed);
  return repeatShape(22, index =>
    drawAt(
      index * 52 - seed * 4,
      y + random() * 16,
      svg`
      <g fill="${color}"><circle r="15"/><rect x="-28" y="16" width="56" height="420" rx="22"/></g>
      ${random() > 0.6 && svg`<path d="M-20 28L-32-4L-26-34M20 28L32-4L26-34" fill="none" stroke="${color}" stroke-width="10"/>`}`,
    ),
  );
}

export const rathYatra = defineFestival({
  id: 'rath-yatra',
  format: SQUARE,
  tags: ['jagannath', 'ashadhi bij', 'जगन्नाथ', 'અષાઢી બીજ'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Rath Yatra',
      wish: 'May Lord Jagannath bless your journey',
    },
    hi: {
      prefix: 'जय जगन्नाथ',
      name: 'रथ यात्रा',
      wish: 'भगवान जगन्नाथ आपकी हर राह मंगलमय करें',
    },
    gu: {
      prefix: 'જય જગન્નાથ',
      name: 'રથયાત્રા',
      wish: 'ભગવાન જગન્નાથ આપનો દરેક માર્ગ મંગલમય કરે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(createLinearGradient(['#C9F0F2', ['#FFF6D8', 0.5]])),
    drawAt(810, 330, [
      drawRays(1100, 22, '#FFFFFF', 0.4),
      '<circle r="270" fill="#FFE28A"/>',
    ]),
    drawAt(1020, 130, drawCloud(), 0.8),
    drawAt(60, 480, drawCloud(), 0.9),
    drawAt(150, 676, drawChariot('#0B7A4B'), 0.44),
    drawAt(400, 676, drawChariot('#22223B'), 0.48),
    '<rect y="672" width="1080" height="408" fill="#E8A55A"/>',
    drawAt(810, 680, drawChariot('#FFC21A'), 1),
    '<rect y="716" width="1080" height="364" fill="#4A1240"/>',
    drawCrowd(690, '#8A2F5E', 2),
    drawCrowd(730, '#5E1A4D', 5),
    drawCrowd(830, '#4A1240', 3),
    drawConfetti(
      [660, 40, 420, 400],
      24,
      ['#FF8A00', '#F5197D'],
      [[660, 0, 300, 500]],
    ),
    drawGreeting({
      box: [50, 40, 550, 310],
      font: 'rounded',
      align: 'left',
      fill: '#C7182A',
      accentFill: '#0A6152',
      wishFill: '#3B1432',
      shadow: { color: '#FFFFFF', offset: 6 },
    }),
  ],
});
