import { drawBackground, drawSparkle } from '../../motifs/light.js';
import {
  drawDotRing,
  drawMandala,
  drawPetalRing,
} from '../../motifs/ornaments.js';
import {
  defineDesign,
  drawAt,
  mirrorShape,
  svg,
} from '../../pipeline/index.js';
import { createProfileFormat, drawPhotoSilhouette } from './format.js';

export const rangoliFrame = defineDesign({
  id: 'profile-rangoli',
  category: 'dp',
  format: createProfileFormat(470, 280),
  tags: ['profile', 'dp', 'festive', 'traditional'],
  copy: {
    en: { title: 'Rangoli frame', tagline: 'Namaste' },
    hi: { title: 'रंगोली फ़्रेम', tagline: 'नमस्ते' },
    gu: { title: 'રંગોળી ફ્રેમ', tagline: 'નમસ્તે' },
  },
  draw: ({ copy, drawText }) => svg`
    ${drawBackground('#5E0A33')}${drawAt(540, 470, drawMandala('#FFB627', 0.3), 2.5)}
    ${drawAt(
      540,
      470,
      svg`
      <g stroke="#FFF3C4" stroke-width="3">
        ${drawAt(0, 0, drawPetalRing(24, 290, 452, 50, '#0E8F8A'), 1, 7.5)}${drawPetalRing(24, 270, 420, 48, '#F0457D')}${drawPetalRing(24, 310, 388, 20, '#FFC533')}
        <circle r="330" fill="#F2600C"/>
      </g>
      ${drawDotRing(24, 448, 9, '#FFC533')}${drawDotRing(64, 312, 6, '#FFF3C4')}<circle r="294" fill="#FFF3C4"/>`,
    )}
    ${drawPhotoSilhouette(470, 280, '#B8124A')}
    <path d="M0 830Q540 720 1080 830V1080H0Z" fill="#450724"/><path d="M0 830Q540 720 1080 830" fill="none" stroke="#FFC533" stroke-width="8"/>
    ${mirrorShape(drawAt(376, 986, drawSparkle(18, '#FFC533')), 540)}
    ${drawText(copy.tagline, { box: [410, 956, 260, 62], font: 'rounded', size: 54, fill: '#FFC533' })}`,
});
