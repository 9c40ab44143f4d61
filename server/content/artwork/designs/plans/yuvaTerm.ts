import { drawCityRow } from '../../motifs/buildings.js';
import { drawBackground } from '../../motifs/light.js';
import { YOUNG_WOMAN } from '../../motifs/people/index.js';
import { drawScooter } from '../../motifs/vehicles.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { createPlanFacts, drawPlanFact, drawPlanTitle } from './planText.js';

export const yuvaTerm = defineDesign({
  id: 'plan-yuva-term',
  category: 'plan',
  format: SQUARE,
  regulation: { category: 'plan', planUin: '512N355V02' },
  tags: ['lic', '875', 'term', 'young'],
  copy: {
    en: {
      title: 'LIC’s Yuva Term (875)',
      name: 'Yuva Term',
      subtitle: 'Plan 875 · Pure life cover, no maturity benefit',
      facts: createPlanFacts('en', '18–45 years', 'From 15 years', '₹50 lakh'),
    },
    hi: {
      title: 'LIC युवा टर्म (875)',
      name: 'युवा टर्म',
      subtitle: 'प्लान 875 · केवल जीवन बीमा, मैच्योरिटी लाभ नहीं',
      facts: createPlanFacts('hi', '18–45 वर्ष', '15 वर्ष से', '₹50 लाख'),
    },
    gu: {
      title: 'LIC યુવા ટર્મ (875)',
      name: 'યુવા ટર્મ',
      subtitle: 'પ્લાન 875 · ફક્ત જીવન વીમો, પાકતી મુદતે લાભ નહીં',
      facts: createPlanFacts('gu', '18–45 વર્ષ', '15 વર્ષથી', '₹50 લાખ'),
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#FFE27A', '#FF9A56']), 620)}<circle cx="330" cy="480" r="220" fill="#FFF3C4" opacity=".7"/>
    ${drawAt(-40, 600, drawCityRow(1200, '#F2854E', '#FFB072'), 1)}${drawAt(-90, 600, drawCityRow(2000, '#C9573F', '#E8794A'), 0.6)}
    <rect y="590" width="1080" height="490" fill="#24204A"/><path d="M0 594H1080" stroke="#4A4385" stroke-width="12"/>
    <path d="M0 690H1080" stroke="#38326B" stroke-width="10" stroke-linecap="butt" stroke-dasharray="90 60"/>
    <path d="M866 120V600" stroke="#24204A" stroke-width="20"/>
    ${['#0B6E6E', '#4338CA', '#B8124A'].map((color, index) => {
      const y = 150 + index * 134;
      return svg`
        <path d="M700 ${y}H1006L1056 ${y + 58}L1006 ${y + 116}H700Z" fill="${color}" stroke="#FFFFFF" stroke-width="6"/>
        ${drawPlanFact(context, index, [724, y + 14, 286, 90], { colors: ['#FFFFFF', '#FFFFFF'] })}`;
    })}
    <path d="M40 520h110M10 556h120M60 610h90" stroke="#FFFFFF" stroke-width="7" opacity=".7"/>
    ${drawAt(400, 640, drawScooter('#12B5A5', { ...YOUNG_WOMAN, topColor: '#4338CA', accentColor: '#FFFFFF' }), 0.68)}
    ${drawPlanTitle(context, [48, 30, 620, 224], { font: 'sansHeavy', colors: ['#24204A', '#3A2218'] })}`,
});
