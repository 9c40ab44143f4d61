import { drawCollege, drawHouse } from '../../motifs/buildings.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import { createJaliPattern } from '../../motifs/ornaments.js';
import { FATHER, MOTHER } from '../../motifs/people/index.js';
import { drawTree } from '../../motifs/plants.js';
import { drawCar } from '../../motifs/vehicles.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  GOLD,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawBody } from '../../typography/headline.js';
import { drawPlanFact, drawPlanTitle } from './planText.js';

export const jeevanLabh = defineDesign({
  id: 'plan-jeevan-labh',
  category: 'plan',
  format: SQUARE,
  regulation: { category: 'plan', planUin: '512N304V03', notes: ['bonus'] },
  tags: ['lic', '736', 'endowment', 'limited premium'],
  copy: {
    en: {
      title: 'LIC’s Jeevan Labh (736)',
      name: 'Jeevan Labh',
      subtitle: 'Plan 736 · Limited-premium endowment',
      body: 'Entry age 8–59, by term\nSum assured from ₹2 lakh',
      facts: [
        { label: 'Pay for 10 years', value: '16-year term' },
        { label: 'Pay for 15 years', value: '21-year term' },
        { label: 'Pay for 16 years', value: '25-year term' },
      ],
    },
    hi: {
      title: 'LIC जीवन लाभ (736)',
      name: 'जीवन लाभ',
      subtitle: 'प्लान 736 · सीमित प्रीमियम वाला एंडोमेंट',
      body: 'प्रवेश आयु 8–59, अवधि के अनुसार\nबीमा राशि ₹2 लाख से',
      facts: [
        { label: 'प्रीमियम 10 वर्ष', value: 'अवधि 16 वर्ष' },
        { label: 'प्रीमियम 15 वर्ष', value: 'अवधि 21 वर्ष' },
        { label: 'प्रीमियम 16 वर्ष', value: 'अवधि 25 वर्ष' },
      ],
    },
    gu: {
      title: 'LIC જીવન લાભ (736)',
      name: 'જીવન લાભ',
      subtitle: 'પ્લાન 736 · લિમિટેડ પ્રીમિયમ એન્ડોમેન્ટ',
      body: 'પ્રવેશ ઉંમર 8–59, મુદત મુજબ\nવીમા રકમ ₹2 લાખથી',
      facts: [
        { label: 'પ્રીમિયમ 10 વર્ષ', value: 'મુદત 16 વર્ષ' },
        { label: 'પ્રીમિયમ 15 વર્ષ', value: 'મુદત 21 વર્ષ' },
        { label: 'પ્રીમિયમ 16 વર્ષ', value: 'મુદત 25 વર્ષ' },
      ],
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#053B2E', '#0E7A5A']), 640)}${drawAt(880, 300, drawRays(1000, 22, '#FFFFFF', 0.05))}
    <circle cx="880" cy="250" r="190" fill="#FFD45C"/>${drawAt(980, 396, drawTree('#2FA56C'), 0.5)}${drawAt(850, 396, drawHouse('#FFFDF6', '#C8401E', '#0F7C78'), 0.58)}
    ${drawAt(540, 448, drawCollege('#FFD9B0', '#FFF4E0'), 0.42)}
    ${drawAt(200, 498, drawCar('#F2600C', FATHER, MOTHER), 0.4)}
    <rect y="620" width="1080" height="460" fill="#04291F"/><rect y="640" width="1080" height="440" fill="${createJaliPattern('#3DB57F', 0.16)}"/>
    ${['#FFF6DC', '#FFE9A8', '#FFD978'].map((color, index) => {
      const x = 36 + index * 336;
      const y = 498 - index * 51;
      return svg`
        <path d="M${x} ${y}h336V626h-336Z" fill="${color}"/><path d="M${x} ${y}h336v12h-336Z" fill="#E09A1F"/>
        ${drawPlanFact(context, index, [x + 20, 526 - index * 25, 296, 92], { colors: ['#053B2E', '#3F4A2A'] })}`;
    })}
    ${drawPlanTitle(context, [48, 30, 610, 224], { font: 'serif', colors: [GOLD, '#FFFFFF'] })}
    ${drawBody(context, [48, 274, 400, 80], '#C9F2DE', 'left', 28)}`,
});
