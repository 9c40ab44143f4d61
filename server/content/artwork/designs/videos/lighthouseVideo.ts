import { drawOpening } from '../../motifs/architecture.js';
import { drawBackground, drawGlow } from '../../motifs/light.js';
import { drawFamily } from '../../motifs/people/index.js';
import { drawCloud, drawWaveBand } from '../../motifs/scenery.js';
import {
  createClipPath,
  createLinearGradient,
  drawAt,
  getFadeOpacity,
  getOscillation,
  getProgress,
  repeatShape,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

const LAMP_X = 930;
const LAMP_Y = 190;

const FAMILY_BOAT = svg`
  ${drawAt(0, 70, drawFamily(), 0.5)}
  
  <path d="M-230-50Q0 0 240-60Q200 80 110 84H-130Q-210 60-230-50Z" fill="#F2A32E"/>
  <path d="M-230-50Q0 0 240-60" fill="none" stroke="#FFF3D6" stroke-width="14"/><path d="M-208 14Q0 54 210 8" fill="none" stroke="#B5541F" stroke-width="6"/>
  <circle cx="120" cy="14" r="24" fill="none" stroke="#FFFFFF" stroke-width="15"/><circle cx="120" cy="14" r="24" fill="none" stroke="#E11D48" stroke-width="15" stroke-dasharray="18.8" stroke-linecap="butt"/>`;

/** The centre of the lamp is at the origin. */
function drawLighthouse(): string {
  const tower = '<path d="M-44 50H44L72 400H-72Z"/>';
  return svg`
    <g fill="#FFFFFF">${tower}</g>
    <g clip-path="${createClipPath(tower)}">
      ${repeatShape(3, index => svg`<path d="M-80 ${120 + index * 110}l160-30v54l-160 30Z" fill="#E11D48"/>`)}
      <rect x="20" width="60" height="400" fill="#0B204026"/>
    </g>
    ${drawAt(0, 400, drawOpening(40, 60, '#0B2040'))}
    <rect x="-34" y="-36" width="68" height="76" fill="#FFE9A8" stroke="#0B2040" stroke-width="7"/><circle r="17" fill="#FFFFFF"/>
    <path d="M-50-36L0-84L50-36Z" fill="#E11D48"/><circle cy="-88" r="8" fill="#FFFFFF"/>
    <path d="M-62 50H62M-60 22H60M-60 22V50M-30 22V50M0 22V50M30 22V50M60 22V50" stroke="#0B2040" stroke-width="6"/>
    <path d="M-190 480L-150 420L-100 410L-80 390H90L160 430V480Z" fill="#24385E"/><path d="M-80 390L-40 480H60L90 390Z" fill="#33497A"/>`;
}

function drawRain(phase: number): string {
  return scatterShapes(
    { box: [40, -120, 1140, 640], count: 60 },
    (_, random) => {
      const progress = getProgress(phase, 6, random());
      return svg`<path d="M${-60 * progress} ${240 * progress}l-8 32" stroke="#A8D4FF" stroke-width="2.5" stroke-opacity="${0.4 * getFadeOpacity(progress)}"/>`;
    },
  );
}

export const lighthouseVideo = defineGreeting({
  id: 'lighthouse-video',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'insurance' },
  tags: ['life insurance', 'term', 'family', 'जीवन बीमा', 'જીવન વીમો'],
  copy: {
    en: {
      title: 'A light in any storm',
      prefix: 'Life insurance',
      name: 'A light in any storm',
      wish: 'Is your family covered? Let’s talk.',
    },
    hi: {
      title: 'तूफ़ान में भी रोशनी',
      prefix: 'जीवन बीमा',
      name: 'तूफ़ान में भी रोशनी',
      wish: 'क्या आपके परिवार का बीमा है?',
    },
    gu: {
      title: 'તોફાનમાં દીવાદાંડી',
      prefix: 'જીવન વીમો',
      name: 'તોફાનમાં દીવાદાંડી',
      wish: 'તમારા પરિવાર પાસે વીમાકવચ છે?',
    },
  },
  animation: {
    drawBackdrop: () => [
      drawBackground(
        createLinearGradient(['#08163A', ['#17407A', 0.36], ['#3D84B8', 0.54]]),
      ),
      drawAt(90, 440, drawCloud('#0F2B5C', 0.7), 1.5),
      drawAt(720, 470, drawCloud('#0F2B5C', 0.5), 1.1),
      drawAt(1030, 80, drawCloud('#1F4080', 0.7), 1.4),
      drawWaveBand(560, 0, 1080, '#1B5E9E'),
      drawAt(LAMP_X, LAMP_Y, [drawGlow(190, '#FFE9A8', 0.8), drawLighthouse()]),
    ],
    drawFrame: phase => [
      drawAt(
        LAMP_X,
        LAMP_Y,
        svg`<path d="M-30-10L-900-130V130L-30 10Z" fill="${createLinearGradient(['#FFE9A800', '#FFE9A8B3'], 'right')}"/>`,
        1,
        -25 + 7 * getOscillation(phase),
      ),
      drawRain(phase),
      drawWaveBand(590, 13, 270, '#2478BF', 270 * phase),
      drawAt(
        370,
        566 + 8 * getOscillation(phase, 2),
        FAMILY_BOAT,
        1,
        3.5 * getOscillation(phase, 1, 0.2),
      ),
      drawWaveBand(632, 12, 360, '#17569C', 360 * (1 - phase)),
      drawWaveBand(690, 14, 300, '#0F3D7A', 300 * phase),
      drawWaveBand(810, 16, 420, '#0A2A5C', 420 * (1 - phase)),
    ],
  },
  draw: ({ drawGreeting }) =>
    drawGreeting({
      box: [50, 40, 760, 240],
      font: 'sansHeavy',
      align: 'left',
      fill: '#FFFFFF',
      accentFill: '#FFD75E',
      wishFill: '#DCEEFF',
    }),
});
