import { drawCheckMark, drawShield } from '../../motifs/emblems.js';
import { drawBackground, drawStarField } from '../../motifs/light.js';
import { drawCoinStack } from '../../motifs/money.js';
import { drawAlarmClock, drawCalendar } from '../../motifs/objects.js';
import { drawSapling } from '../../motifs/plants.js';
import {
  createPattern,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import {
  drawBody,
  drawHeadline,
  drawLabel,
} from '../../typography/headline.js';

export const renewalReminder = defineDesign({
  id: 'renewal-reminder',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'insurance' },
  tags: ['renewal', 'premium', 'due', 'reminder', 'प्रीमियम', 'પ્રીમિયમ'],
  copy: {
    en: {
      title: 'Renewal reminder',
      label: 'A GENTLE REMINDER',
      lead: 'Your policy is',
      accent: 'due for\nrenewal',
      body: 'Pay on time and keep\nyour cover unbroken.',
    },
    hi: {
      title: 'रिन्यूअल रिमाइंडर',
      label: 'याद रहे',
      lead: 'आपकी पॉलिसी के',
      accent: 'रिन्यूअल का\nसमय है',
      body: 'प्रीमियम समय पर भरें,\nसुरक्षा जारी रखें।',
    },
    gu: {
      title: 'રિન્યુઅલ રિમાઇન્ડર',
      label: 'યાદ રહે',
      lead: 'તમારી પોલિસીના',
      accent: 'રિન્યુઅલનો\nસમય છે',
      body: 'પ્રીમિયમ સમયસર ભરો,\nસુરક્ષા ચાલુ રાખો.',
    },
  },
  draw: context => svg`
    ${drawBackground('#4338CA')}
    ${[460, 370, 280].map(radius => svg`<circle cx="830" cy="350" r="${radius}" fill="#FFFFFF" opacity=".07"/>`)}
    ${drawStarField([540, 20, 520, 420], 24, '#FFD45C')}
    ${drawAt(1020, 640, drawSapling('#38D2A0', 7), 1.1, 6)}
    ${drawAt(800, 330, drawCalendar('#F2545B'), 1.16, 5)}
    <rect y="640" width="1080" height="440" fill="#EEF0FF"/><rect y="640" width="1080" height="22" fill="#C5C9F7"/>
    <rect y="662" width="1080" height="418" fill="${createPattern(40, 40, '<circle cx="20" cy="20" r="3" fill="#DADDFB"/>')}"/>
    ${drawAt(600, 540, drawAlarmClock('#FF9F1C'), 0.92)}
    
    ${drawAt(940, 548, drawShield('#12A06F', '#FFFFFF', drawCheckMark('#FFFFFF')), 0.78)}${drawAt(780, 636, drawCoinStack(3), 0.8)}
    ${drawLabel(context, [56, 62], ['#2B2391', '#FFFFFF'])}
    ${drawHeadline(context, { box: [56, 124, 490, 290], font: 'rounded', colors: ['#FFFFFF', '#FFD45C'] })}
    ${drawBody(context, [56, 470, 390, 104], '#FFFFFF', 'left', 35)}`,
});
