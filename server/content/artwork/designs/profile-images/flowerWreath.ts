import { createProfileFormat, drawPhotoSilhouette } from './format.js';
import { drawSapling } from '../../motifs/business/index.js';
import {
  drawLeaf,
  drawLotus,
  drawMarigold,
  drawRose,
} from '../../motifs/flowers.js';
import { drawBackground } from '../../motifs/light.js';
import { createJaliPattern } from '../../motifs/ornaments.js';
import {
  createRadialGradient,
  defineDesign,
  drawAt,
  getPolarPoint,
  mirrorShape,
  repeatShape,
  svg,
} from '../../pipeline/index.js';

const WREATH = repeatShape(10, index => {
  const angle = 214 + index * 10.6;
  const [x, y] = getPolarPoint(346, angle);
  const flower =
    index % 3 === 0
      ? drawAt(0, 0, drawRose('#F0558C'), 0.9)
      : drawAt(
          0,
          0,
          drawMarigold(index % 3 === 1 ? '#FF9F1C' : '#FFC533'),
          1.3,
        );
  return drawAt(
    x,
    y,
    [
      drawAt(0, 0, drawLeaf('#3E9B6A'), 1.1, -64),
      drawAt(0, 0, drawLeaf('#86C79A'), 0.95, -24),
      flower,
    ],
    1 - index * 0.025,
    angle + 90,
  );
});

export const flowerWreath = defineDesign({
  id: 'profile-flower-wreath',
  category: 'dp',
  format: createProfileFormat(466, 280),
  tags: ['profile', 'dp', 'floral', 'lotus'],
  copy: {
    en: { title: 'Flower wreath', tagline: 'Here for your family' },
    hi: { title: 'फूलों का फ़्रेम', tagline: 'आपके परिवार के साथ' },
    gu: { title: 'ફૂલોની ફ્રેમ', tagline: 'તમારા પરિવારની સાથે' },
  },
  draw: ({ copy, drawText }) => svg`
    ${drawBackground(createRadialGradient(['#FFFDF8', '#FFE1E4'], 0.5, 0.44, 0.7))}${drawBackground(createJaliPattern('#E88AA6', 0.14))}
    <circle cx="540" cy="466" r="298" fill="#FFFFFF" stroke="#D9A441" stroke-width="5"/>${drawPhotoSilhouette(466, 280, '#C4164E')}
    ${drawAt(540, 466, mirrorShape(WREATH))}
    <rect x="220" y="794" width="640" height="148" rx="74" fill="#FFFFFF" stroke="#D9A441" stroke-width="4"/>
    ${drawAt(540, 1050, drawLotus(), 0.62)}${mirrorShape(drawAt(460, 1024, drawSapling('#3E9B6A', 3), 0.6, -78), 540)}
    ${drawText(copy.tagline, { box: [350, 84, 380, 58], font: 'serif', size: 48, fill: '#8E1550' })}`,
});
