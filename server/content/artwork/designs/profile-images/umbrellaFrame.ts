import { createProfileFormat, drawPhotoSilhouette } from './format.js';
import { drawHouse, drawUmbrella } from '../../motifs/business/index.js';
import { drawBackground } from '../../motifs/light.js';
import { drawFamily } from '../../motifs/people/index.js';
import {
  createLinearGradient,
  createPattern,
  defineDesign,
  drawAt,
  svg,
} from '../../pipeline/index.js';

export const umbrellaFrame = defineDesign({
  id: 'profile-umbrella',
  category: 'dp',
  format: createProfileFormat(528, 244),
  tags: ['profile', 'dp', 'insurance', 'protection'],
  copy: {
    en: { title: 'Under the umbrella', tagline: 'With you in every season' },
    hi: { title: 'सुरक्षा की छतरी', tagline: 'हर मौसम में आपके साथ' },
    gu: { title: 'સુરક્ષાની છત્રી', tagline: 'દરેક મોસમમાં તમારી સાથે' },
  },
  draw: ({ copy, drawText }) => svg`
    ${drawBackground(createLinearGradient(['#0B6E78', '#27B5AE']))}
    ${drawBackground(createPattern(60, 110, '<path d="M12 8v30M42 60v24" stroke="#FFFFFF" stroke-opacity=".35" stroke-width="4"/>', 12))}
    <path d="M190 290H890L960 800H120Z" fill="#FFF1C9"/>
    ${drawAt(540, 296, drawUmbrella('#E23450', '#FFFFFF', 40), 1.36)}
    ${drawAt(220, 790, drawHouse('#FFFFFF', '#D9532B', '#0F8B80'), 0.46)}${drawAt(860, 790, drawFamily(), 0.38)}
    <circle cx="540" cy="528" r="260" fill="#FFB627"/>${drawPhotoSilhouette(528, 244, '#0B6E78')}
    <path d="M0 770Q540 810 1080 770V1080H0Z" fill="#06363F"/>
    ${drawText(copy.tagline, { box: [330, 952, 420, 46], font: 'roundedMedium', size: 38, fill: '#FFD45C' })}`,
});
