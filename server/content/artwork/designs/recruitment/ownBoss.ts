import { drawCityRow } from '../../motifs/buildings.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import { drawDotRing } from '../../motifs/ornaments.js';
import { AGENT, drawPerson } from '../../motifs/people/index.js';
import {
  createPattern,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import {
  drawChecklist,
  drawHeadline,
  drawLabel,
} from '../../typography/headline.js';
import { drawAgencyTerms } from './terms.js';

export const ownBoss = defineDesign({
  id: 'recruitment-own-boss',
  category: 'recruitment',
  format: SQUARE,
  tags: ['agent', 'career', 'join', 'एजेंट', 'એજન્ટ'],
  copy: {
    en: {
      title: 'Be your own boss',
      label: 'BECOME AN INSURANCE AGENT',
      lead: 'It’s time to be',
      accent: 'your own\nboss.',
      points: ['Choose your hours', 'Training and guidance'],
    },
    hi: {
      title: 'अपने बॉस खुद बनें',
      label: 'बीमा एजेंट बनें',
      lead: 'अब बनिए',
      accent: 'खुद अपने\nबॉस',
      points: ['अपने समय पर काम', 'ट्रेनिंग और मार्गदर्शन'],
    },
    gu: {
      title: 'પોતાના બોસ જાતે બનો',
      label: 'વીમા એજન્ટ બનો',
      lead: 'હવે બનો',
      accent: 'પોતાના જ\nબોસ',
      points: ['તમારા સમયે કામ', 'તાલીમ અને માર્ગદર્શન'],
    },
  },
  draw: context => svg`
    ${drawBackground('#C81E2E')}${drawAt(810, 330, drawRays(1300, 18, '#FF6B4A', 0.2))}
    <circle cx="810" cy="350" r="236" fill="#FFC533"/>${drawAt(810, 350, drawDotRing(48, 256, 5, '#FFC533'))}
    ${drawAt(560, 710, drawCityRow(600, '#7A1024', '#A8182C'), 0.9)}
    
    ${drawAt(810, 910, drawPerson({ ...AGENT, topColor: '#1F2A52', gaze: -0.5, leftArm: 'hip', rightArm: 'hip' }), 1.3)}
    <path d="M0 706H1080V1080H0Z" fill="#1B1533"/><rect y="706" width="1080" height="374" fill="${createPattern(30, 30, '<path d="M0 0V30" stroke="#292147" stroke-width="14"/>', 45)}"/>
    ${drawLabel(context, [56, 52], ['#1B1533', '#FFFFFF'])}
    ${drawHeadline(context, { box: [56, 130, 490, 350], font: 'sansHeavy', colors: ['#FFFFFF', '#FFD45C'] })}
    ${drawChecklist(context, [56, 526, 460, 116], ['#FFFFFF', '#1B1533'])}
    ${drawAgencyTerms(context, [56, 656, 490, 34], '#FFFFFF')}`,
});
