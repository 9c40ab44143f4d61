import {
  drawCoin,
  drawHeadline,
  drawShield,
} from '../../motifs/business/index.js';
import { drawHeart } from '../../motifs/celebration.js';
import { drawBackground } from '../../motifs/light.js';
import { AGENT, drawPerson } from '../../motifs/people/index.js';
import {
  createPattern,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';

export const unitLinked = defineDesign({
  id: 'plan-unit-linked',
  category: 'plan',
  format: SQUARE,
  regulation: { category: 'plan', notes: ['unit-linked'] },
  tags: ['ulip', 'unit linked', 'private insurer', 'यूलिप', 'યુલિપ'],
  copy: {
    en: {
      title: 'Unit-linked insurance plan',
      lead: 'Unit-linked insurance plan',
      accent: 'Two parts, one policy',
      left: 'Life cover',
      right: 'Market-linked funds',
      body: 'Five-year lock-in. Charges apply. Fund value can rise or fall.',
    },
    hi: {
      title: 'यूनिट-लिंक्ड बीमा प्लान',
      lead: 'यूनिट-लिंक्ड बीमा प्लान',
      accent: 'एक पॉलिसी, दो हिस्से',
      left: 'जीवन बीमा',
      right: 'बाज़ार से जुड़े फंड',
      body: 'पाँच साल का लॉक-इन। शुल्क लागू। फंड का मूल्य घट-बढ़ सकता है।',
    },
    gu: {
      title: 'યુનિટ-લિંક્ડ વીમા પ્લાન',
      lead: 'યુનિટ-લિંક્ડ વીમા પ્લાન',
      accent: 'એક પોલિસી, બે ભાગ',
      left: 'જીવન વીમો',
      right: 'બજાર આધારિત ફંડ',
      body: 'પાંચ વર્ષનું લોક-ઇન. ચાર્જ લાગુ. ફંડનું મૂલ્ય વધી કે ઘટી શકે છે.',
    },
  },
  draw: context => svg`
    ${drawBackground('#0B2239')}<path d="M540 0H1080V1080H540Z" fill="#0F2F4D"/>
    ${drawBackground(createPattern(60, 60, '<path d="M0 0H60M0 0V60" stroke="#FFFFFF" stroke-opacity=".05" stroke-width="3"/>'))}
    <circle cx="230" cy="360" r="144" fill="#17B8A6"/><circle cx="850" cy="360" r="144" fill="#FF9F43"/>
    ${drawAt(230, 364, drawShield('#0B5563', '#FFFFFF', drawAt(0, -2, drawHeart('#FF7A8A'), 1)), 0.86)}
    ${drawAt(
      850,
      360,
      `<rect x="-102" y="-80" width="204" height="160" rx="16" fill="#FFFFFF"/><path d="M-80-30H80M-80 10H80M-80 50H80" stroke="#E2E8F0" stroke-width="3"/>
      <path d="M-80 10L-52-30L-22 36L10-46L44 26L80-10" fill="none" stroke="#4338CA" stroke-width="9"/>${drawAt(84, 74, drawCoin(), 0.7)}`,
    )}
    ${drawAt(540, 770, drawPerson({ ...AGENT, topColor: '#3D7BE0', accessories: ['glasses'], leftArm: 'present', rightArm: 'present' }), 0.92)}
    <rect y="574" width="1080" height="506" fill="#071726"/><rect y="574" width="1080" height="58" fill="#FFF1D6"/>
    ${context.drawText(context.copy.left, { box: [50, 520, 360, 44], font: 'sansBold', size: 36, fill: '#FFFFFF' })}
    ${context.drawText(context.copy.right, { box: [670, 520, 360, 44], font: 'sansBold', size: 36, fill: '#FFFFFF' })}
    ${context.drawText(context.copy.body, { box: [40, 582, 1000, 42], font: 'sansBold', size: 30, fill: '#0B2239' })}
    ${drawHeadline(context, { box: [90, 24, 900, 160], font: 'sansHeavy', colors: ['#7FE8DA', '#FFFFFF'], align: 'center' })}`,
});
