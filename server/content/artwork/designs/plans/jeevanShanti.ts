import { drawBackground } from '../../motifs/light.js';
import { drawTeaCup } from '../../motifs/objects.js';
import { drawPetalRing, getArchPath } from '../../motifs/ornaments.js';
import { drawElderCouple } from '../../motifs/people/index.js';
import { drawFlowerPot, drawSapling, drawTree } from '../../motifs/plants.js';
import {
  createPattern,
  defineDesign,
  drawAt,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawPlanFact, drawPlanTitle, FACT_LABELS } from './planText.js';

export const jeevanShanti = defineDesign({
  id: 'plan-new-jeevan-shanti',
  category: 'plan',
  format: SQUARE,
  regulation: { category: 'plan', planUin: '512N338V08', notes: ['guarantee'] },
  tags: ['lic', '758', 'pension', 'annuity', 'retirement', 'पेंशन', 'પેન્શન'],
  copy: {
    en: {
      title: 'LIC’s New Jeevan Shanti (758)',
      name: 'New Jeevan Shanti',
      subtitle: 'Plan 758 · Deferred annuity',
      facts: [
        { label: FACT_LABELS.en.entryAge, value: '30–79 years' },
        { label: 'Annuity', value: 'For life' },
        { label: 'Min. purchase price', value: '₹1.5 lakh' },
      ],
    },
    hi: {
      title: 'LIC न्यू जीवन शांति (758)',
      name: 'न्यू जीवन शांति',
      subtitle: 'प्लान 758 · डेफ़र्ड एन्युटी',
      facts: [
        { label: FACT_LABELS.hi.entryAge, value: '30–79 वर्ष' },
        { label: 'पेंशन', value: 'आजीवन' },
        { label: 'न्यूनतम खरीद मूल्य', value: '₹1.5 लाख' },
      ],
    },
    gu: {
      title: 'LIC ન્યૂ જીવન શાંતિ (758)',
      name: 'ન્યૂ જીવન શાંતિ',
      subtitle: 'પ્લાન 758 · ડિફર્ડ એન્યુઇટી',
      facts: [
        { label: FACT_LABELS.gu.entryAge, value: '30–79 વર્ષ' },
        { label: 'પેન્શન', value: 'આજીવન' },
        { label: 'લઘુતમ ખરીદ કિંમત', value: '₹1.5 લાખ' },
      ],
    },
  },
  draw: context => svg`
    ${drawBackground('#F7EBD7')}
    <path d="${getArchPath([560, 60, 480, 560])}" fill="#BFE3DC" stroke="#D9B98A" stroke-width="14"/>${drawAt(800, 600, drawTree('#8CC9B0', '#8CB8A5'), 0.96)}
    <rect y="600" width="1080" height="480" fill="#1F4A56"/><rect y="600" width="1080" height="480" fill="${createPattern(90, 90, drawAt(45, 45, drawPetalRing(4, 4, 42, 17, '#2A5C69')))}"/>
    ${mirrorShape('<path d="M596 0V500" stroke="#B9741A" stroke-width="10" stroke-dasharray="10 14"/>', 800)}
    <rect x="600" y="390" width="400" height="110" rx="26" fill="#C9353F"/><rect x="574" y="494" width="452" height="34" rx="10" fill="#7A3B26"/>
    ${drawAt(800, 626, drawElderCouple({ stance: 'seated', leftArm: 'grip', leftItem: drawTeaCup(), topColor: '#C97A1F' }, { stance: 'seated', rightArm: 'lap', topColor: '#7A3FA8', accentColor: '#F2A413' }), 0.82)}
    ${repeatShape(3, index => {
      const y = 274 + index * 106;
      return svg`
        <rect x="48" y="${y}" width="370" height="96" rx="14" fill="#FFFFFF"/><rect x="48" y="${y}" width="14" height="96" rx="7" fill="#C97A1F"/>
        ${drawPlanFact(context, index, [84, y + 8, 316, 82], { colors: ['#1F4A56', '#5B5346'], align: 'left' })}`;
    })}
    ${drawAt(488, 612, drawFlowerPot('#C9501F', drawSapling('#2A8F63', 4)), 0.8)}
    ${drawPlanTitle(context, [48, 36, 505, 212], { font: 'serif', colors: ['#8A2B1E', '#1F3A42'] })}`,
});
