import { drawVirus } from '../../motifs/emblems.js';
import { drawBackground } from '../../motifs/light.js';
import {
  drawCouple,
  drawPerson,
  FATHER,
  GIRL,
  MOTHER,
} from '../../motifs/people/index.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawChecklist, drawHeadline } from '../../typography/headline.js';

const VIRUS_POSITIONS = [
  [590, 80, 0.6],
  [1020, 70, 0.8],
  [560, 330, 0.4],
  [800, 40, 0.36],
] as const;

export const wearMask = defineDesign({
  id: 'health-wear-mask',
  category: 'coronavirus',
  format: SQUARE,
  tags: ['covid', 'corona', 'mask', 'flu', 'कोरोना', 'કોરોના'],
  copy: {
    en: {
      title: 'Cough or fever? Wear a mask',
      lead: 'Cough or fever?',
      accent: 'Mask up\nfor them.',
      points: ['Cover nose and mouth', 'Rest at home', 'Talk to a doctor'],
    },
    hi: {
      title: 'खाँसी-बुखार में मास्क पहनें',
      lead: 'खाँसी या बुखार?',
      accent: 'अपनों के लिए\nमास्क पहनें',
      points: ['नाक और मुँह ढकें', 'घर पर आराम करें', 'डॉक्टर से सलाह लें'],
    },
    gu: {
      title: 'ઉધરસ-તાવમાં માસ્ક પહેરો',
      lead: 'ઉધરસ કે તાવ?',
      accent: 'સ્વજનો માટે\nમાસ્ક પહેરો',
      points: ['નાક અને મોં ઢાંકો', 'ઘરે આરામ કરો', 'ડૉક્ટરની સલાહ લો'],
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#123A73', '#0B2450']))}
    ${scatterShapes({ box: [0, 0, 1080, 700], count: 14 }, (_, random) => svg`<g opacity=".1">${drawAt(0, 0, drawVirus('#8FD0F2'), 0.4 + random())}</g>`)}
    <circle cx="850" cy="470" r="336" fill="#8FE8E0" opacity=".25"/><circle cx="850" cy="470" r="310" fill="#D6F7F3"/><path d="M590 400A270 270 0 0 1 700 246" fill="none" stroke="#FFFFFF" stroke-width="14"/>
    ${VIRUS_POSITIONS.map(([x, y, scale]) => drawAt(x, y, drawVirus('#FF7A6B'), scale))}
    ${drawAt(850, 890, drawCouple({ ...FATHER, topColor: '#F6A623', accessories: ['mask'] }, { ...MOTHER, accessories: ['bindi', 'mask'] }), 1.12)}
    ${drawAt(850, 900, drawPerson({ ...GIRL, accessories: ['mask'], leftArm: 'wave' }), 1.16)}
    <path d="M0 680Q540 730 1080 690V1080H0Z" fill="#071736"/>
    ${drawHeadline(context, { box: [56, 80, 460, 340], font: 'rounded', colors: ['#FFFFFF', '#7FE8DA'] })}
    ${drawChecklist(context, [56, 462, 436, 180], ['#FFFFFF', '#F2664B'])}`,
});
