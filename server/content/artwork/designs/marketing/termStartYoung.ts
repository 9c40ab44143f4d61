import { drawBackground, drawRays } from '../../motifs/light.js';
import { drawCoinStack } from '../../motifs/money.js';
import { createBandhaniPattern } from '../../motifs/ornaments.js';
import {
  AGENT,
  drawPerson,
  FATHER,
  YOUNG_MAN,
} from '../../motifs/people/index.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline } from '../../typography/headline.js';

const GROUND_Y = 612;

const AGE_GROUPS = [
  {
    age: '25',
    color: '#0B7A66',
    backdropColor: '#9DEBD6',
    coinCount: 3,
    person: drawPerson({
      ...YOUNG_MAN,
      topColor: '#F2664B',
      expression: 'laugh',
      leftArm: 'cheer',
      rightArm: 'present',
    }),
  },
  {
    age: '35',
    color: '#B4590B',
    backdropColor: '#FFB98A',
    coinCount: 7,
    person: drawPerson({
      ...FATHER,
      skinColor: YOUNG_MAN.skinColor,
      rightArm: 'present',
    }),
  },
  {
    age: '45',
    color: '#B91C3C',
    backdropColor: '#FF9FAE',
    coinCount: 15,
    person: drawPerson({
      ...AGENT,
      skinColor: YOUNG_MAN.skinColor,
      hairStyle: 'receding',
      hairColor: '#55505C',
      accessories: ['moustache', 'glasses'],
      gaze: 1,
      leftArm: 'hip',
      rightArm: 'chest',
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
  draw: context => [
    drawBackground(createLinearGradient(['#FFFAEB', '#FFE3A8']), GROUND_Y),
    drawAt(540, GROUND_Y, drawRays(900, 22, '#FFFFFF', 0.5)),
    svg`<rect y="${GROUND_Y}" width="1080" height="468" fill="#14304F"/>`,
    svg`<rect y="${GROUND_Y}" width="1080" height="468" fill="${createBandhaniPattern('#4F8FE8', 0.18)}"/>`,
    AGE_GROUPS.map(
      ({ age, color, backdropColor, coinCount, person }, index) => {
        const x = 36 + index * 344;
        return [
          svg`<path d="M${x} ${GROUND_Y}V400a160 160 0 0 1 320 0V${GROUND_Y}Z" fill="${backdropColor}"/>`,
          drawAt(x + 100, GROUND_Y - 14, person, 0.56),
          drawAt(x + 236, GROUND_Y - 24, drawCoinStack(coinCount), 0.84),
          svg`<rect x="${x}" y="${GROUND_Y - 16}" width="320" height="66" rx="14" fill="${color}"/>`,
          context.drawText(context.copy.premiumLabel.replace('{age}', age), {
            box: [x + 20, GROUND_Y - 7, 280, 48],
            font: 'sansHeavy',
            size: 35,
            fill: '#FFFFFF',
          }),
        ];
      },
    ),
    drawHeadline(context, {
      box: [80, 28, 920, 186],
      align: 'center',
      font: 'sansHeavy',
      colors: ['#14304F', '#0B7A66'],
    }),
  ],
});
