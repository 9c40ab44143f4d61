import { drawBackground } from '../../motifs/light.js';
import {
  createBandhaniPattern,
  drawDotRing,
  drawPetalRing,
  drawTextileBorder,
} from '../../motifs/ornaments.js';
import { drawPerson, MOTHER, YOUNG_WOMAN } from '../../motifs/people/index.js';
import {
  defineDesign,
  drawAt,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { createPlanFacts, drawPlanFact, drawPlanTitle } from './planText.js';

export const bimaLakshmi = defineDesign({
  id: 'plan-bima-lakshmi',
  category: 'plan',
  format: SQUARE,
  regulation: { category: 'plan', planUin: '512N389V01', notes: ['guarantee'] },
  tags: ['lic', '881', 'women', 'endowment', 'महिला', 'મહિલા'],
  copy: {
    en: {
      title: 'LIC’s Bima Lakshmi (881)',
      name: 'Bima Lakshmi',
      subtitle: 'Plan 881 · Savings and cover for women',
      facts: createPlanFacts('en', '18–50 years', '25 years', '₹2 lakh'),
    },
    hi: {
      title: 'LIC बीमा लक्ष्मी (881)',
      name: 'बीमा लक्ष्मी',
      subtitle: 'प्लान 881 · महिलाओं के लिए बचत और बीमा',
      facts: createPlanFacts('hi', '18–50 वर्ष', '25 वर्ष', '₹2 लाख'),
    },
    gu: {
      title: 'LIC બીમા લક્ષ્મી (881)',
      name: 'બીમા લક્ષ્મી',
      subtitle: 'પ્લાન 881 · મહિલાઓ માટે બચત અને વીમો',
      facts: createPlanFacts('gu', '18–50 વર્ષ', '25 વર્ષ', '₹2 લાખ'),
    },
  },
  draw: context => svg`
    ${drawBackground('#FFEFF1')}${drawBackground(createBandhaniPattern('#E88AA6', 0.2))}
    ${drawAt(200, 380, [drawPetalRing(14, 80, 290, 76, '#FBC4D2'), drawAt(0, 0, drawPetalRing(14, 60, 246, 60, '#F27BA0'), 1, 13), '<circle r="160" fill="#FFD98A"/>', drawDotRing(36, 146, 4, '#E09A1F')])}
    ${drawAt(330, 800, drawPerson({ ...YOUNG_WOMAN, topColor: '#0F8B80', accentColor: '#FFB627', gaze: -0.5, headTiltDegrees: -5, rightArm: 'hip' }), 0.98)}
    ${drawAt(170, 860, drawPerson({ ...MOTHER, topColor: '#8E1550', accentColor: '#F2600C', gaze: 0.4, headTiltDegrees: 3, leftArm: 'hip', rightArm: 'chest' }), 1.18)}
    <rect y="620" width="1080" height="460" fill="#6B0F3C"/><rect y="620" width="1080" height="460" fill="${createBandhaniPattern('#FFB3CB', 0.16)}"/>
    ${drawTextileBorder(574, '#A81A5A', '#FFD45C')}
    ${repeatShape(3, index => {
      const y = 278 + index * 96;
      return svg`
        ${drawAt(566, y + 40, [drawPetalRing(8, 6, 34, 11, '#D6336C'), '<circle r="9" fill="#FFD45C"/>'])}
        ${drawPlanFact(context, index, [622, y, 400, 82], { colors: ['#6B0F3C', '#7A4458'], align: 'left' })}`;
    })}
    ${drawPlanTitle(context, [490, 34, 556, 222], { font: 'serif', colors: ['#B8124A', '#4A1029'] })}`,
});
