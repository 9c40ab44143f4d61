import { drawLeaf, drawLotus } from '../../motifs/flowers.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground, drawGlow, drawStarField } from '../../motifs/light.js';
import { drawMandala } from '../../motifs/ornaments.js';
import {
  drawCloud,
  drawCrescent,
  drawOrnateFloor,
} from '../../motifs/scenery.js';
import {
  BRASS,
  createLinearGradient,
  darkenColor,
  drawAt,
  mirrorShape,
  repeatAround,
  STATUS,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

function drawTrishul(): string {
  return svg`
    <path d="M0 0V620" stroke="#D99A2B" stroke-width="20"/>
    <g fill="${BRASS}">
      <path d="M0-300Q14-230 40-180Q14-130 14 0H-14Q-14-130-40-180Q-14-230 0-300Z"/>
      ${mirrorShape('<path d="M0 14C110 14 156-44 128-122Q108-180 160-236C92-208 68-160 86-108C104-56 70-26 0-26Z"/>')}
      <ellipse cy="24" rx="34" ry="14"/><ellipse cy="50" rx="24" ry="11"/>
    </g>
    <path d="M-46-104H46M-50-88H50M-46-72H46" stroke="#FFFFFF" stroke-width="9"/><circle cy="-88" r="12" fill="#E11D48"/>
    <path d="M4 70C80 40 130 130 230 84C190 150 110 120 4 96ZM4 84C60 130 110 200 190 190C110 230 50 170 4 104Z" fill="#FF6B1A"/>`;
}

function drawDamaru(): string {
  return svg`
    ${mirrorShape(svg`
      <path d="M0-16Q50-26 92-62V62Q50 26 0 16Z" fill="${createLinearGradient(['#C9642A', '#7A2A10'])}"/>
      <path d="M90-54L0-8L90-20L0 0L90 20L0 8L90 54" fill="none" stroke="#FFE9A8" stroke-width="3"/>
      <ellipse cx="94" rx="14" ry="64" fill="#FFF3D6" stroke="#E5A93A" stroke-width="5"/>
      <path d="M0 10Q14 90 62 100" fill="none" stroke="#FFE9A8" stroke-width="3"/><circle cx="66" cy="100" r="11" fill="#E11D48"/>`)}
    <rect x="-13" y="-24" width="26" height="48" rx="6" fill="#E11D48"/>`;
}

/** A snow-capped peak 700 wide and 420 high whose base is at the origin. */
function drawSnowPeak(color: string): string {
  return svg`
    <path d="M-350 0L-180-220L-140-200L0-420L110-270L150-286L350 0Z" fill="${color}"/>
    <path d="M0-420L110-270L150-286L350 0H60L90-120L10-230Z" fill="${darkenColor(color, 0.22)}"/>
    <path d="M0-420L-118-236L-66-262L-44-212L-6-268L10-230L20-300Z" fill="#F1F8FF"/>
    <path d="M0-420L110-270L150-286L196-220L130-236L96-196L60-256L10-230Z" fill="#B5D2F5"/>`;
}

export const mahaShivaratri = defineFestival({
  id: 'maha-shivaratri',
  format: STATUS,
  tags: ['shiva', 'mahadev', 'shivratri', 'महादेव', 'મહાદેવ'],
  copy: {
    en: {
      prefix: 'Blessed',
      name: 'Maha Shivaratri',
      wish: 'May Mahadev grant you strength and peace',
    },
    hi: {
      prefix: 'हर हर महादेव',
      name: 'महाशिवरात्रि',
      wish: 'भोलेनाथ की कृपा आप पर सदा बनी रहे',
    },
    gu: {
      prefix: 'હર હર મહાદેવ',
      name: 'મહાશિવરાત્રી',
      wish: 'ભોળાનાથની કૃપા આપ પર સદા વરસતી રહે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#050B2E', ['#0F2B73', 0.3], ['#2E86C9', 0.64]]),
      1920,
    ),
    drawStarField([0, 0, 1080, 1050], 130, '#DCEEFF', [
      [70, 130, 940, 380],
      [820, 500, 210, 210],
    ]),
    drawAt(
      540,
      830,
      [
        drawGlow(480, '#7FD4FF', 0.6),
        drawMandala('#CDEBFF', 0.5),
        repeatAround(
          44,
          '<circle cy="-322" r="17" fill="#8A3F1A"/><path d="M-6-336Q-12-322-6-308M6-336Q12-322 6-308" fill="none" stroke="#54210A" stroke-width="2.5"/>',
        ),
      ],
      0.94,
    ),
    drawAt(
      920,
      600,
      [drawGlow(220, '#FFFFFF', 0.3), drawCrescent('#FFF8E1')],
      0.66,
    ),
    drawAt(120, 1290, drawSnowPeak('#4C7FCB'), 1.05),
    drawAt(970, 1290, drawSnowPeak('#4C7FCB'), 1.12),
    drawAt(540, 1320, drawSnowPeak('#2B58A8'), 0.7),
    drawAt(300, 1320, drawCloud('#DCEEFF', 0.4), 1.4),
    drawAt(860, 1316, drawCloud('#DCEEFF', 0.4), 1.5),
    drawAt(540, 870, drawTrishul()),
    drawAt(540, 1040, drawDamaru(), 1.05, -14),
    drawOrnateFloor(1296, '#0A1A52', '#7FD4FF'),
    mirrorShape(
      [
        [-62, 0, 62].map(angle =>
          drawAt(430, 1300, drawLeaf('#3DAA5C'), 0.85, angle - 14),
        ),
        drawAt(200, 1270, drawDiya('#C2410C'), 0.72),
      ],
      540,
    ),
    drawAt(540, 1316, drawLotus('#E9A8F0'), 0.75),
    drawGreeting({
      box: [70, 110, 940, 390],
      font: 'serif',
      fill: createLinearGradient(['#FFFFFF', '#A8DCFF']),
      accentFill: '#FBD268',
      wishFill: '#FFFFFF',
    }),
  ],
});
