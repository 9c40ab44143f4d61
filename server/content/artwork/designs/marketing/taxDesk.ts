import { drawBackground } from '../../motifs/light.js';
import { drawCoin } from '../../motifs/money.js';
import { drawCalculator, drawClipboard } from '../../motifs/objects.js';
import { drawShrub } from '../../motifs/plants.js';
import {
  createPattern,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawBody, drawHeadline } from '../../typography/headline.js';

export const taxDesk = defineDesign({
  id: 'tax-desk',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'insurance', notes: ['tax'] },
  tags: ['tax', 'march', 'deduction', 'आयकर', 'આવકવેરો'],
  copy: {
    en: {
      title: 'Tax saving before 31 March',
      lead: 'Saving tax?',
      accent: 'Don’t wait\nfor March.',
      body: 'Life and health premiums may be\ndeductible under the old tax regime.',
      month: 'MARCH',
    },
    hi: {
      title: '31 मार्च से पहले टैक्स बचत',
      lead: 'टैक्स बचाना है?',
      accent: 'मार्च का इंतज़ार\nक्यों करें?',
      body: 'पुरानी कर व्यवस्था में जीवन और स्वास्थ्य\nबीमा के प्रीमियम पर छूट मिल सकती है।',
      month: 'मार्च',
    },
    gu: {
      title: '31 માર્ચ પહેલાં ટેક્સ બચત',
      lead: 'ટેક્સ બચાવવો છે?',
      accent: 'માર્ચની રાહ\nશા માટે?',
      body: 'જૂની કર પદ્ધતિમાં જીવન અને આરોગ્ય\nવીમાના પ્રીમિયમ પર કપાત મળી શકે છે.',
      month: 'માર્ચ',
    },
  },
  draw: context => svg`
    ${drawBackground('#14543F')}
    ${drawBackground(createPattern(45, 45, '<path d="M0 0H45M0 0V45" stroke="#1C654D" stroke-width="3"/>'))}
    ${drawAt(1070, 300, drawShrub('#3DB57F'), 1.2, -70)}
    ${drawAt(960, 470, drawClipboard('#E9A019'), 1, 12)}
    <rect x="54" y="58" width="590" height="560" rx="14" fill="#0A3526" transform="rotate(2 340 330)"/>
    <rect x="40" y="44" width="590" height="560" rx="14" fill="#FFFBEF"/><path d="M100 46V602" stroke="#F4A9A0" stroke-width="3"/>
    <path d="M68 84V590" stroke="#14543F" stroke-width="18" stroke-dasharray="0 48"/><path d="M124 428H596" stroke="#FFC533" stroke-width="10"/>
    <path d="M270 26l150 6l-3 44l-150-6Z" fill="#FFC533" opacity=".85"/>
    <rect x="692" y="62" width="250" height="260" rx="18" fill="#0A3526"/><rect x="682" y="52" width="250" height="260" rx="18" fill="#FFFFFF"/><path d="M682 128V70q0-18 18-18H914q18 0 18 18V128Z" fill="#D92D3A"/>
    ${context.drawText(context.copy.month, { box: [702, 66, 210, 48], font: 'sansHeavy', size: 42, fill: '#FFFFFF' })}
    ${context.drawText('31', { box: [712, 154, 190, 130], font: 'sansHeavy', fill: '#1E293B' })}
    ${drawAt(752, 484, drawCalculator('#27305C'), 1.16, -12)}
    ${drawAt(1000, 70, drawCoin(), 0.7, 20)}${drawAt(860, 604, drawCoin(), 0.56, -20)}
    ${drawAt(520, 590, '<path d="M-130-9H100V9H-130Z" fill="#F2600C"/><path d="M100-9L134 0L100 9Z" fill="#F3D3A5"/><path d="M122-3L134 0L122 3Z" fill="#1E293B"/><path d="M-148-9h20V9h-20Z" fill="#F48FB1"/>', 1, -9)}
    ${drawHeadline(context, { box: [124, 92, 476, 310], font: 'serif', colors: ['#1E293B', '#14543F'] })}
    ${drawBody(context, [124, 458, 480, 88], '#1E293B')}`,
});
