import { drawDaisy } from '../../motifs/flowers.js';
import { drawBackground, drawGlow } from '../../motifs/light.js';
import { createBandhaniPattern } from '../../motifs/ornaments.js';
import { drawWaveBand } from '../../motifs/scenery.js';
import {
  BRASS,
  createLinearGradient,
  createRandom,
  darkenColor,
  drawAt,
  getCyclicItem,
  GOLD,
  repeatAround,
  repeatShape,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const GULAL_COLORS = [
  '#F5197D',
  '#FFB400',
  '#12B5C9',
  '#7C3AED',
  '#3DBE3A',
  '#FF6B1A',
];

/** A cloud of thrown powder of about radius 150 around the origin. */
function drawGulalCloud(color: string, seed: number): string {
  const random = createRandom(seed);
  const puffs = repeatAround(18, () =>
    drawAt(0, -random() * 92, drawGlow(44 + random() * 46, color, 0.95)),
  );
  const grains = repeatAround(
    320,
    () =>
      svg`<circle cy="${-30 - (random() + random()) * 68}" r="${0.5 + random() ** 3 * 2.6}"/>`,
  );
  return svg`${drawGlow(130, color, 1)}${puffs}<g fill="${color}">${grains}</g>`;
}

function drawGulalBowl(color: string): string {
  return svg`
    <path d="M-92 0Q-40-50-14-92Q0-108 14-92Q40-50 92 0Z" fill="${color}"/>
    <path d="M4-99Q40-50 92 0H24Q30-50 4-99Z" fill="${darkenColor(color, 0.14)}"/>
    ${scatterShapes({ box: [-34, -54, 64, 48], count: 14 }, () => '<circle r="2" fill="#FFFFFF88"/>')}
    <path d="M-100 0Q-90 62-36 68L-44 80H44L36 68Q90 62 100 0Z" fill="${BRASS}"/>
    <path d="M-72 28Q0 44 76 28" fill="none" stroke="#8A4B0A" stroke-width="8" stroke-dasharray="0 18"/>
    <rect x="-105" y="-5" width="210" height="13" rx="6" fill="${GOLD}"/>`;
}

function drawPichkari(color: string): string {
  return svg`
    <path d="M0 100V190M-34 192H34" stroke="#C9862A" stroke-width="15"/>
    <path d="M-28-110L-6-176H6L28-110V110H-28Z" fill="${BRASS}"/>
    <rect x="-28" y="-84" width="56" height="168" fill="${color}"/>
    ${repeatShape(4, index => drawAt(0, index * 40 - 60, drawDaisy('#FFFFFF', '#FFD426', 6), 0.32))}
    <path d="M-30-104H30M-30 104H30" stroke="#FFE08A" stroke-width="12"/>`;
}

export const holi = defineFestival({
  id: 'holi',
  format: SQUARE,
  tags: ['dhuleti', 'colours', 'gulal', 'रंग', 'ધુળેટી'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Holi',
      wish: 'Wishing you a year full of colour',
    },
    hi: {
      name: 'होली',
      suffix: 'की शुभकामनाएँ',
      wish: 'जीवन खुशियों के रंगों से भरा रहे',
    },
    gu: {
      name: 'હોળીની',
      suffix: 'શુભકામનાઓ',
      wish: 'જીવન ખુશીઓના રંગોથી છલકાતું રહે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground('#FFF8EE'),
    scatterShapes(
      { box: [0, 0, 1080, 700], count: 240, exclude: [[250, 50, 580, 440]] },
      (index, random) =>
        svg`<circle r="${1.5 + random() * 5}" fill="${getCyclicItem(GULAL_COLORS, index)}"/>`,
    ),
    drawAt(190, 10, drawGulalCloud('#FFB400', 2), 1.1),
    drawAt(30, 130, drawGulalCloud('#F5197D', 1), 1.6),
    drawAt(1060, 240, drawGulalCloud('#3DBE3A', 5), 1.2),
    drawAt(980, 50, drawGulalCloud('#12B5C9', 3), 1.6),
    drawAt(10, 450, drawGulalCloud('#7C3AED', 7), 1.05),
    drawAt(1070, 520, drawGulalCloud('#FF6B1A', 8), 1.1),
    drawWaveBand(650, 16, 520, '#F5197D', 120),
    drawWaveBand(676, 12, 620, '#4A1486'),
    svg`<rect y="720" width="1080" height="360" fill="${createBandhaniPattern('#FF8FC2', 0.22)}"/>`,
    drawAt(128, 520, drawPichkari('#12B5C9'), 0.98, 16),
    drawAt(952, 520, drawPichkari('#F5197D'), 0.98, -16),
    drawAt(290, 640, drawGulalBowl('#3DBE3A'), 0.8),
    drawAt(790, 640, drawGulalBowl('#12B5C9'), 0.8),
    drawAt(414, 606, drawGulalBowl('#FFB400'), 0.72),
    drawAt(666, 606, drawGulalBowl('#FF6B1A'), 0.72),
    drawAt(540, 630, drawGulalBowl('#F5197D'), 1.08),
    drawGreeting({
      box: [250, 60, 580, 430],
      font: 'festive',
      fill: createLinearGradient(
        ['#F5197D', '#FF6B1A', '#F5197D', '#7C3AED'],
        'right',
      ),
      accentFill: '#0B8799',
      wishFill: '#4A1486',
      shadow: { color: '#FFD426', offset: 9 },
    }),
  ],
});
