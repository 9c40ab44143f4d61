import { drawCityRow } from '../../motifs/buildings.js';
import { drawHeart, drawShield } from '../../motifs/emblems.js';
import { drawBackground } from '../../motifs/light.js';
import {
  createPattern,
  defineDesign,
  drawAt,
  svg,
} from '../../pipeline/index.js';
import { createProfileFormat, drawPhotoSilhouette } from './format.js';

const ARCS = [
  { radius: 330, width: 34, color: '#1554D1', dashes: '900 180 520 474' },
  { radius: 378, width: 22, color: '#21C4E8', dashes: '420 260 1100 595' },
  { radius: 416, width: 10, color: '#FFB627', dashes: '700 500 360 1054' },
];

export const blueArcs = defineDesign({
  id: 'profile-blue-arcs',
  category: 'dp',
  format: createProfileFormat(460, 292),
  tags: ['profile', 'dp', 'professional', 'corporate'],
  copy: {
    en: { title: 'Professional blue', tagline: 'Life · Health · Motor' },
    hi: { title: 'प्रोफ़ेशनल नीला', tagline: 'जीवन · स्वास्थ्य · वाहन' },
    gu: { title: 'પ્રોફેશનલ વાદળી', tagline: 'જીવન · આરોગ્ય · વાહન' },
  },
  draw: ({ copy, drawText }) => svg`
    ${drawBackground('#F2F7FF')}${drawBackground(createPattern(32, 32, '<circle cx="16" cy="16" r="3" fill="#D3E1FA"/>'))}
    ${drawAt(-20, 800, drawCityRow(1100, '#C9DBFA', '#F2F7FF'))}
    ${ARCS.map(({ radius, width, color, dashes }, index) => drawAt(540, 460, svg`<circle r="${radius}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`, 1, 130 + index * 14))}
    <circle cx="540" cy="460" r="304" fill="#FFFFFF"/>${drawPhotoSilhouette(460, 292, '#1554D1')}
    <path d="M0 690C300 830 760 800 1080 660V1080H0Z" fill="#21C4E8"/><path d="M0 740C300 810 760 810 1080 716V1080H0Z" fill="#0C2A6E"/>
    ${drawAt(880, 640, drawShield('#1554D1', '#FFFFFF', drawAt(0, 0, drawHeart('#FFFFFF'))), 0.66)}
    ${drawText(copy.tagline, { box: [340, 952, 400, 46], font: 'sansBold', size: 36, fill: '#7FE3F7' })}`,
});
