import {
  drawArcade,
  drawDome,
  drawOpening,
} from '../../motifs/architecture.js';
import { drawFirework } from '../../motifs/celebration.js';
import { drawBackground, drawGlow, drawStarField } from '../../motifs/light.js';
import { drawRipples, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  createRandom,
  drawAt,
  GOLD,
  repeatAround,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const CLOCK_TOWER_COLOR = '#2B2F86';

function drawClockTower(): string {
  return svg`
    ${drawAt(0, -420, drawDome(GOLD), 1.05)}
    <path d="M-76 0V-220H76V0Z" fill="${CLOCK_TOWER_COLOR}"/>
    <rect x="-104" y="-410" width="208" height="200" rx="8" fill="#3A3FA3"/>
    <path d="M-112-414H112M-112-208H112M-82-96H82" stroke="#F6C453" stroke-width="12"/>
    ${drawAt(0, -116, drawArcade(3, 42, 68, '#FFD66B'))}${drawAt(0, 0, drawOpening(64, 74, '#FFD66B'))}
    ${drawAt(
      0,
      -311,
      svg`
      ${drawGlow(104, '#FFD66B', 0.9)}<circle r="86" fill="#FFF8E1" stroke="#E5A93A" stroke-width="9"/>
      ${repeatAround(12, '<path d="M0-72V-59" stroke="#1B1E63" stroke-width="5"/>')}
      <path d="M0 8V-42" stroke="#1B1E63" stroke-width="10"/><path d="M1 12L-7-62" stroke="#E11D48" stroke-width="5"/><circle r="8" fill="#1B1E63"/>`,
    )}`;
}

function drawSkyline(
  baseY: number,
  color: string,
  windowColor: string,
  seed: number,
): string {
  const random = createRandom(seed);
  return repeatShape(14, index => {
    const height = 70 + random() * 110;
    return drawAt(
      index * 80 - seed * 6,
      baseY - height,
      svg`
      <rect width="76" height="${height}" fill="${color}"/><rect x="${14 + random() * 24}" y="-14" width="24" height="16" fill="${color}"/>
      ${repeatShape(3 * Math.floor(height / 26), cell => random() > 0.4 && svg`<rect x="${12 + (cell % 3) * 20}" y="${12 + Math.floor(cell / 3) * 24}" width="10" height="12" fill="${windowColor}"/>`)}`,
    );
  });
}

export const newYear = defineFestival({
  id: 'new-year',
  format: SQUARE,
  tags: ['1 january', 'fireworks', 'आतिशबाज़ी', 'ફટાકડા'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'New Year',
      wish: 'New hopes, new goals, new reasons to smile',
    },
    hi: {
      name: 'नव वर्ष',
      suffix: 'की शुभकामनाएँ',
      wish: 'नई उम्मीदें, नए लक्ष्य और ढेरों खुशियाँ',
    },
    gu: {
      name: 'નવા વર્ષની',
      suffix: 'શુભેચ્છાઓ',
      wish: 'નવી આશા, નવાં લક્ષ્ય અને અઢળક ખુશીઓ',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#080B33', ['#1B1E73', 0.35], ['#8A2F9C', 0.64]]),
    ),
    drawStarField([0, 0, 1080, 520], 90, '#FFF3C4', [[360, 150, 690, 340]]),
    drawAt(110, 100, drawFirework('#FF5CA8'), 1.35),
    drawAt(370, 70, drawFirework('#4DE0F0'), 0.85),
    drawAt(700, 30, drawFirework('#FF8A3D'), 0.8),
    drawAt(1000, 44, drawFirework('#FFD426'), 0.95),
    drawAt(30, 380, drawFirework('#FFD426'), 0.7),
    drawSkyline(670, '#43308F', '#9B7FE0', 7),
    drawSkyline(716, '#17185A', '#FFD66B', 2),
    drawAt(214, 712, drawClockTower(), 1.04),
    drawWaveBand(
      712,
      0,
      1080,
      createLinearGradient(['#23207A', ['#080B33', 0.3]]),
    ),
    drawRipples([0, 730, 1080, 340], 60, '#FFD66B', 0.2),
    drawGreeting({
      box: [370, 150, 670, 330],
      font: 'serif',
      fill: GOLD,
      accentFill: '#FFFFFF',
      wishFill: '#FFFFFF',
      shadow: { color: '#080B33', offset: 6 },
    }),
  ],
});
