import { drawBackground } from '../../motifs/light.js';
import { drawDotRing } from '../../motifs/ornaments.js';
import { BOY, drawPerson, GIRL } from '../../motifs/people/index.js';
import { drawCloud } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  darkenColor,
  defineDesign,
  drawAt,
  mirrorShape,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawPlanFact, drawPlanTitle, FACT_LABELS } from './planText.js';

const BALLOONS = [
  { x: 196, y: 396, color: '#D92662' },
  { x: 884, y: 396, color: '#6D35D6' },
];

export const amritbaal = defineDesign({
  id: 'plan-amritbaal',
  category: 'plan',
  format: SQUARE,
  regulation: { category: 'plan', planUin: '512N365V02', notes: ['guarantee'] },
  tags: ['lic', '774', 'child', 'endowment', 'बच्चे', 'બાળક'],
  copy: {
    en: {
      title: 'LIC’s Amritbaal (774)',
      name: 'Amritbaal',
      subtitle: 'Plan 774 · Savings with life cover for children',
      facts: [
        { label: FACT_LABELS.en.entryAge, value: '30 days–13 years' },
        { label: FACT_LABELS.en.minimumCover, value: '₹2 lakh' },
      ],
    },
    hi: {
      title: 'LIC अमृतबाल (774)',
      name: 'अमृतबाल',
      subtitle: 'प्लान 774 · बच्चों के लिए बचत और जीवन बीमा',
      facts: [
        { label: FACT_LABELS.hi.entryAge, value: '30 दिन–13 वर्ष' },
        { label: FACT_LABELS.hi.minimumCover, value: '₹2 लाख' },
      ],
    },
    gu: {
      title: 'LIC અમૃતબાલ (774)',
      name: 'અમૃતબાલ',
      subtitle: 'પ્લાન 774 · બાળકો માટે બચત અને જીવન વીમો',
      facts: [
        { label: FACT_LABELS.gu.entryAge, value: '30 દિવસ–13 વર્ષ' },
        { label: FACT_LABELS.gu.minimumCover, value: '₹2 લાખ' },
      ],
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#BFEBFF', '#F2FBFF']), 660)}
    ${['#FF8FA3', '#FFC86B', '#FFF08A', '#9BE8B5'].map((color, index) => svg`<circle cx="540" cy="660" r="${360 - index * 28}" fill="none" stroke="${color}" stroke-width="29"/>`)}
    ${drawAt(50, 130, drawCloud('#FFFFFF'), 0.8)}${drawAt(1030, 160, drawCloud('#FFFFFF'), 0.8)}${mirrorShape(drawAt(210, 640, drawCloud('#FFFFFF'), 1.1), 540)}
    <path d="M0 600Q260 640 540 616T1080 610V1080H0Z" fill="#8BDB8A"/><path d="M0 760Q400 690 1080 770V1080H0Z" fill="#A9E89B"/>
    ${scatterShapes({ box: [0, 660, 1080, 340], count: 24 }, () => [drawDotRing(5, 7, 5, '#FFFFFF'), '<circle r="4" fill="#FFD45C"/>'])}
    ${mirrorShape('<path d="M196 534Q270 620 398 420" fill="none" stroke="#5B6B8C" stroke-width="3"/>', 540)}
    ${BALLOONS.map(
      ({ x, y, color }, index) => svg`
      <path d="M${x} ${y + 116}l-14 26h28Z" fill="${darkenColor(color, 0.2)}"/><ellipse cx="${x}" cy="${y}" rx="158" ry="126" fill="${color}"/>
      <path d="M${x - 120} ${y - 48}q24-44 76-56" fill="none" stroke="#FFFFFF" stroke-width="10" opacity=".45"/>
      ${drawPlanFact(context, index, [x - 136, y - 44, 272, 92], { colors: ['#FFFFFF', '#FFFFFF'] })}`,
    )}
    ${drawAt(456, 636, drawPerson({ ...GIRL, topColor: '#F2600C', expression: 'laugh', leftArm: 'grip', rightArm: 'reach', headTiltDegrees: 6 }), 0.9)}
    ${drawAt(618, 636, drawPerson({ ...BOY, topColor: '#2F8FE0', accentColor: '#FFFFFF', stance: 'striding', leftArm: 'reach', rightArm: 'grip', headTiltDegrees: -5 }), 0.92)}
    ${drawPlanTitle(context, [190, 26, 700, 232], { font: 'rounded', colors: ['#12499E', '#1E293B'], align: 'center' })}`,
});
