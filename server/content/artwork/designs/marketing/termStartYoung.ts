import { drawCoinStack, drawHeadline } from '../../motifs/business/index.js';
import { drawBackground } from '../../motifs/light.js';
import {
  AGENT,
  drawPerson,
  FATHER,
  YOUNG_MAN,
} from '../../motifs/people/index.js';
import {
  createClipPath,
  createPattern,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';

const AGE_GROUPS = [
  {
    age: '25',
    color: '#2EC4A0',
    coinCount: 2,
    person: drawPerson({
      ...YOUNG_MAN,
      topColor: '#FFFFFF',
      accentColor: '#2F4F8F',
      leftArm: 'hip',
      rightArm: 'present',
    }),
  },
  {
    age: '35',
    color: '#FFB627',
    coinCount: 5,
    person: drawPerson({
      ...FATHER,
      skinColor: YOUNG_MAN.skinColor,
      rightArm: 'present',
    }),
  },
  {
    age: '45',
    color: '#FF7A6B',
    coinCount: 9,
    person: drawPerson({
      ...AGENT,
      skinColor: YOUNG_MAN.skinColor,
      hairStyle: 'receding',
      hairColor: '#55505C',
      accessories: ['moustache', 'glasses'],
      expression: 'calm',
      rightArm: 'present',
    }),
  },
];

export const termStartYoung = defineDesign({
  id: 'term-start-young',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'insurance' },
  tags: ['term', 'premium', 'age', 'young', 'उम्र', 'ઉંમર'],
  copy: {
    en: {
      title: 'Term insurance costs less when you start young',
      lead: 'Term premiums rise with entry age.',
      accent: 'Start young.',
      premiumLabel: 'Premium at {age}',
    },
    hi: {
      title: 'कम उम्र में टर्म बीमा, कम प्रीमियम',
      lead: 'टर्म बीमा जितनी देर से, उतना महँगा',
      accent: 'जल्दी शुरू करें',
      premiumLabel: '{age} की उम्र में प्रीमियम',
    },
    gu: {
      title: 'નાની ઉંમરે ટર્મ વીમો, ઓછું પ્રીમિયમ',
      lead: 'ટર્મ વીમો જેટલો મોડો, એટલો મોંઘો',
      accent: 'વહેલી શરૂઆત કરો',
      premiumLabel: '{age} વર્ષે પ્રીમિયમ',
    },
  },
  draw: context => svg`
    ${drawBackground('#171A2E')}${drawBackground(createPattern(36, 36, '<circle cx="18" cy="18" r="2.4" fill="#2B3052"/>'))}
    ${AGE_GROUPS.map(({ age, color, coinCount, person }, index) => {
      const x = 48 + index * 336;
      const card = svg`<rect x="${x}" y="250" width="312" height="404" rx="28" fill="${color}"/>`;
      return svg`
        <g clip-path="${createClipPath(card)}">
          ${card}<circle cx="${x + 120}" cy="410" r="130" fill="#FFFFFF" opacity=".25"/>
          ${drawAt(x + 100, 770, person, 0.8)}${drawAt(x + 232, 452, drawCoinStack(coinCount), 0.74)}
          <rect x="${x}" y="584" width="312" height="70" fill="#FFFFFF"/>
        </g>
        ${context.drawText(context.copy.premiumLabel.replace('{age}', age), { box: [x + 20, 594, 272, 50], font: 'sansHeavy', size: 35, fill: '#171A2E' })}`;
    })}
    ${drawHeadline(context, { box: [80, 36, 920, 186], font: 'sansHeavy', colors: ['#FFFFFF', '#5BE3C0'], align: 'center' })}`,
});
