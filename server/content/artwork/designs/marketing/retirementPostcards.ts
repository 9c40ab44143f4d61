import { drawHeart } from '../../motifs/emblems.js';
import { drawBackground } from '../../motifs/light.js';
import { drawElderCouple } from '../../motifs/people/index.js';
import { drawCoconutPalm } from '../../motifs/plants.js';
import {
  createClipPath,
  createLinearGradient,
  createPattern,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline } from '../../typography/headline.js';

function drawSnapshot(scene: string): string {
  return svg`
    <rect x="-182" y="-184" width="380" height="420" rx="6" fill="#06283D" opacity=".25"/><rect x="-190" y="-194" width="380" height="420" rx="6" fill="#FFFFFF"/>
    <g clip-path="${createClipPath('<rect x="-170" y="-174" width="340" height="340"/>')}">${scene}</g>
    <path d="M-50-214H50V-176H-50Z" fill="#FFC533" opacity=".9"/>${drawAt(0, 197, drawHeart('#F2545B'), 0.3)}`;
}

const BEACH_SCENE = svg`
  <path d="M-170-174H170V170H-170Z" fill="${createLinearGradient(['#FFB869', '#FFF1C9'])}"/><circle cx="110" cy="0" r="46" fill="#FF7A4B"/>
  <path d="M-170 20H170V170H-170Z" fill="#1BA7B8"/><path d="M-170 100Q0 60 170 110V170H-170Z" fill="#FCE3B0"/>
  ${drawAt(-160, 130, drawCoconutPalm('#157A52', '#7A4A2E'), 0.6)}
  ${drawAt(14, 330, drawElderCouple({ outfit: 'shirt', topColor: '#F2545B' }, { rightArm: 'wave', topColor: '#7C3AED', accentColor: '#FFB627' }), 0.7)}`;

const MOUNTAIN_SCENE = svg`
  <path d="M-170-174H170V170H-170Z" fill="#8FD6F7"/><path d="M-220 110L-80-130L10-20L80-90L230 110V170H-220Z" fill="#5C7FC0"/>
  <path d="M-80-130L-30-68L-62-76L-82-48L-98-78L-118-66ZM80-90L116-42L88-50L72-30L56-66Z" fill="#FFFFFF"/><path d="M-170 90Q0 50 170 90V170H-170Z" fill="#3D9E63"/>
  ${drawAt(-10, 320, drawElderCouple({ leftArm: 'cheer' }, { outfit: 'kurta', topColor: '#E23464', accentColor: '#FFF1D6' }), 0.56)}`;

export const retirementPostcards = defineDesign({
  id: 'retirement-postcards',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'insurance' },
  tags: ['retirement', 'pension', 'travel', 'पेंशन', 'પેન્શન'],
  copy: {
    en: {
      title: 'Retirement, the longest holiday',
      lead: 'Retirement is your longest holiday.',
      accent: 'Start saving for it.',
    },
    hi: {
      title: 'रिटायरमेंट: सबसे लंबी छुट्टी',
      lead: 'रिटायरमेंट यानी सबसे लंबी छुट्टी',
      accent: 'तैयारी आज से करें',
    },
    gu: {
      title: 'નિવૃત્તિ: સૌથી લાંબું વેકેશન',
      lead: 'નિવૃત્તિ એટલે સૌથી લાંબું વેકેશન',
      accent: 'તૈયારી આજથી કરો',
    },
  },
  draw: context => svg`
    ${drawBackground('#D6F1F0')}
    <rect width="1080" height="1080" fill="${createPattern(120, 50, '<path d="M0 25q30-22 60 0t60 0" fill="none" stroke="#C0E7E7" stroke-width="4"/>')}"/>
    <rect width="1080" height="20" fill="${createPattern(100, 100, '<path d="M0 0h100v100H0Z" fill="#FFFFFF"/><path d="M0 0h30v100H0Z" fill="#E5323E"/><path d="M50 0h30v100H50Z" fill="#1F5FB5"/>', 35)}"/>
    <path d="M-10 600C140 560 20 420 110 380M900 520C1060 520 940 380 1010 310" fill="none" stroke="#0B5563" stroke-width="5" stroke-dasharray="4 16"/>
    ${drawAt(1020, 280, '<path d="M0-50Q9-46 9-14L54 14V26L9 12V36L22 48V54L0 48L-22 54V48L-9 36V12L-54 26V14L-9-14Q-9-46 0-50Z" fill="#0B5563"/>', 0.9, 24)}
    ${drawAt(90, 320, '<path d="M0 50C-60-10-36-50 0-50S60-10 0 50Z" fill="#E5323E"/><circle cy="-16" r="13" fill="#FFFFFF"/>', 0.9)}
    ${drawAt(730, 440, drawSnapshot(MOUNTAIN_SCENE), 0.92, 7)}${drawAt(370, 436, drawSnapshot(BEACH_SCENE), 0.95, -6)}
    ${drawHeadline(context, { box: [70, 40, 940, 166], font: 'festive', colors: ['#0B5563', '#C4162A'], align: 'center' })}`,
});
