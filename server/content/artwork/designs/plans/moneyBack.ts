import {
  drawBody,
  drawCoin,
  drawHeadline,
  drawHouse,
  drawShrub,
  drawTree,
} from '../../motifs/business/index.js';
import { drawBackground } from '../../motifs/light.js';
import {
  drawCouple,
  YOUNG_MAN,
  YOUNG_WOMAN,
} from '../../motifs/people/index.js';
import { drawBirds, drawGrassTufts } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  type Point,
  SQUARE,
  svg,
} from '../../pipeline/index.js';

const MILESTONES: Point[] = [
  [150, 520],
  [400, 470],
  [660, 420],
];

export const moneyBack = defineDesign({
  id: 'plan-money-back',
  category: 'plan',
  format: SQUARE,
  regulation: { category: 'plan', notes: ['bonus', 'guarantee'] },
  tags: ['money back', 'savings', 'private insurer'],
  copy: {
    en: {
      title: 'Money-back plan',
      lead: 'Money-back plan',
      accent: 'Payouts along the way',
      body: 'Part of the sum assured at set\nintervals, with life cover all along.',
    },
    hi: {
      title: 'मनी बैक प्लान',
      lead: 'मनी बैक प्लान',
      accent: 'हर पड़ाव पर साथ',
      body: 'तय अंतराल पर बीमा राशि का हिस्सा,\nऔर पूरी अवधि जीवन बीमा।',
    },
    gu: {
      title: 'મની બેક પ્લાન',
      lead: 'મની બેક પ્લાન',
      accent: 'દરેક પડાવે સાથ',
      body: 'નક્કી સમયે વીમા રકમનો હિસ્સો,\nઅને આખી મુદત જીવન વીમો.',
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#EFE6FF', '#FFE0EC']), 600)}<circle cx="930" cy="250" r="170" fill="#FFD98A"/>${drawAt(940, 70, drawBirds('#5B3FB0'), 0.6)}
    <path d="M0 500Q300 440 560 420T1080 330V700H0Z" fill="#B8A2F0"/>
    ${drawAt(1040, 370, drawTree('#7C5CD6'), 0.4)}${drawAt(920, 380, drawHouse('#FFFFFF', '#E23464', '#5B3FB0'), 0.46)}
    <path d="M0 540Q300 490 600 440T1080 376V800H0Z" fill="#7C5CD6"/>
    <path d="M-20 566C300 540 300 500 560 474S820 400 920 382C900 430 800 500 600 540S300 630-20 680Z" fill="#FFF1D6"/>
    <path d="M0 612C300 580 340 540 580 506S820 430 900 396" fill="none" stroke="#F2A413" stroke-width="6" stroke-dasharray="20 22"/>
    ${MILESTONES.map(([x, y]) => drawAt(x, y + 40, ['<path d="M0 0C-96-90-64-170 0-170S96-90 0 0Z" fill="#E23464"/>', drawAt(-2, -108, drawCoin(), 0.86)], 0.86))}
    ${drawAt(860, 660, drawCouple({ ...YOUNG_MAN, topColor: '#FFC533', leftArm: 'point', gaze: -1 }, { ...YOUNG_WOMAN, topColor: '#12B5A5', accentColor: '#FFFFFF', rightArm: 'hip' }), 0.48)}
    <path d="M0 630Q400 610 700 600T1080 570V1080H0Z" fill="#33206B"/>${drawAt(1030, 610, drawShrub('#4A3194'), 0.7)}${drawAt(660, 622, drawShrub('#4A3194'), 0.4)}
    ${drawGrassTufts([0, 680, 1080, 330], 18, '#4A3194')}
    ${drawHeadline(context, { box: [52, 30, 700, 180], font: 'rounded', colors: ['#C4164E', '#33206B'] })}
    ${drawBody(context, [52, 226, 540, 92], '#33206B')}`,
});
