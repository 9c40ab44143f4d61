import { drawBackground } from '../../motifs/light.js';
import { createJaliPattern, drawMandala } from '../../motifs/ornaments.js';
import {
  BOY,
  drawCouple,
  drawPerson,
  FATHER,
  GRANDFATHER,
  GRANDMOTHER,
  MOTHER,
} from '../../motifs/people/index.js';
import {
  defineDesign,
  drawAt,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { createPlanFacts, drawPlanFact, drawPlanTitle } from './planText.js';

export const jeevanAnand = defineDesign({
  id: 'plan-new-jeevan-anand',
  category: 'plan',
  format: SQUARE,
  regulation: { category: 'plan', planUin: '512N279V03', notes: ['bonus'] },
  tags: ['lic', '715', 'endowment'],
  copy: {
    en: {
      title: 'LIC’s New Jeevan Anand (715)',
      name: 'New Jeevan\nAnand',
      subtitle: 'Plan 715 · Savings with life cover',
      facts: createPlanFacts('en', '18–50 years', '15–35 years', '₹2 lakh'),
    },
    hi: {
      title: 'LIC न्यू जीवन आनंद (715)',
      name: 'न्यू जीवन\nआनंद',
      subtitle: 'प्लान 715 · बचत के साथ जीवन बीमा',
      facts: createPlanFacts('hi', '18–50 वर्ष', '15–35 वर्ष', '₹2 लाख'),
    },
    gu: {
      title: 'LIC ન્યૂ જીવન આનંદ (715)',
      name: 'ન્યૂ જીવન\nઆનંદ',
      subtitle: 'પ્લાન 715 · બચત સાથે જીવન વીમો',
      facts: createPlanFacts('gu', '18–50 વર્ષ', '15–35 વર્ષ', '₹2 લાખ'),
    },
  },
  draw: context => svg`
    ${drawBackground('#12358F')}${drawAt(0, 80, drawMandala('#FFFFFF', 0.08), 1.4)}
    <circle cx="900" cy="300" r="330" fill="#2551BD"/><circle cx="900" cy="300" r="300" fill="#FFD45C"/>${drawAt(900, 300, drawMandala('#F2A413', 0.6), 0.96)}
    ${drawAt(1010, 590, drawPerson({ ...GRANDMOTHER, gaze: -1, expression: 'laugh', headTiltDegrees: -5 }), 0.74)}
    ${drawAt(680, 590, drawPerson({ ...GRANDFATHER, gaze: 1, headTiltDegrees: 5 }), 0.76)}
    ${drawAt(846, 660, drawCouple({ ...FATHER, topColor: '#FFFFFF' }, MOTHER), 0.94)}
    ${drawAt(842, 700, drawPerson({ ...BOY, topColor: '#2F8FE0', leftArm: 'wave' }), 1.02)}
    <path d="M0 540H1080V1080H0Z" fill="#0A1F5C"/><rect y="540" width="1080" height="540" fill="${createJaliPattern('#6E93F5', 0.16)}"/>
    <rect x="36" y="494" width="1008" height="122" rx="24" fill="#FFFFFF"/><path d="M372 520v70M708 520v70" stroke="#CBD5EE" stroke-width="3"/>
    ${repeatShape(3, index => drawPlanFact(context, index, [56 + index * 336, 510, 296, 92], { colors: ['#12358F', '#475569'] }))}
    ${drawPlanTitle(context, [52, 60, 510, 380], { font: 'serif', colors: ['#FFD45C', '#FFFFFF'] })}`,
});
