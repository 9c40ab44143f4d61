import { drawLeaf } from '../../motifs/flowers.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import { drawDivider, drawDotRing } from '../../motifs/ornaments.js';
import {
  BRASS,
  createLinearGradient,
  createRadialGradient,
  defineDesign,
  drawAt,
  getPolarPoint,
  GOLD,
  mirrorShape,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { createProfileFormat, drawPhotoSilhouette } from './format.js';

const LAUREL = repeatShape(12, index => {
  const angle = 222 + index * 8.6;
  const [x, y] = getPolarPoint(362, angle);
  return drawAt(
    x,
    y,
    [
      drawAt(0, 0, drawLeaf('#F6C453'), 0.82, -34),
      drawAt(0, 0, drawLeaf('#D99A2B'), 0.7, 28),
    ],
    1 - index * 0.02,
    angle + 90,
  );
});

export const goldLaurel = defineDesign({
  id: 'profile-gold-laurel',
  category: 'dp',
  format: createProfileFormat(470, 284),
  tags: ['profile', 'dp', 'gold', 'premium'],
  copy: {
    en: { title: 'Gold laurel', tagline: 'At your service' },
    hi: { title: 'सुनहरा सम्मान', tagline: 'आपकी सेवा में' },
    gu: { title: 'સોનેરી સન્માન', tagline: 'આપની સેવામાં' },
  },
  draw: ({ copy, drawText }) => svg`
    ${drawBackground(createRadialGradient(['#23389A', '#080F38'], 0.5, 0.44, 0.66))}${drawAt(540, 470, drawRays(900, 48, '#FFFFFF', 0.035))}
    <circle cx="540" cy="540" r="516" fill="none" stroke="${GOLD}" stroke-width="6"/>${drawAt(540, 540, drawDotRing(140, 500, 2.2, '#F6C453'))}
    ${drawAt(540, 470, mirrorShape(LAUREL))}<circle cx="540" cy="470" r="304" fill="${BRASS}"/>${drawPhotoSilhouette(470, 284, '#23389A')}
    ${mirrorShape('<path d="M230 816H130L166 868L130 920H230Z" fill="#C98A24"/>', 540)}
    <rect x="206" y="786" width="668" height="164" rx="16" fill="${createLinearGradient(['#FFF3C4', '#F8CF6A'])}"/>
    ${drawAt(540, 990, drawDivider('#F6C453'), 0.9)}
    ${drawText(copy.tagline, { box: [360, 84, 360, 62], font: 'serif', size: 56, fill: '#FFE9A8' })}`,
});
