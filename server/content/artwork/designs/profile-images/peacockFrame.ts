import { drawBackground } from '../../motifs/light.js';
import { createJaliPattern } from '../../motifs/ornaments.js';
import { drawPeacockFeather } from '../../motifs/ritual.js';
import {
  createRadialGradient,
  defineDesign,
  drawAt,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { createProfileFormat, drawPhotoSilhouette } from './format.js';

const FEATHER_COUNT = 13;
const FEATHER_SPACING_DEGREES = 21;

const FEATHER_FAN = repeatShape(FEATHER_COUNT, index =>
  drawAt(
    0,
    0,
    drawAt(0, -150, drawPeacockFeather(), 0.72),
    1,
    (index - (FEATHER_COUNT - 1) / 2) * FEATHER_SPACING_DEGREES,
  ),
);

export const peacockFrame = defineDesign({
  id: 'profile-peacock',
  category: 'dp',
  format: createProfileFormat(500, 264),
  tags: ['profile', 'dp', 'peacock', 'traditional'],
  copy: {
    en: { title: 'Peacock frame', tagline: 'Here for your family' },
    hi: { title: 'मोरपंख फ़्रेम', tagline: 'आपके परिवार के साथ' },
    gu: { title: 'મોરપીંછ ફ્રેમ', tagline: 'તમારા પરિવારની સાથે' },
  },
  draw: ({ copy, drawText }) => svg`
    ${drawBackground(createRadialGradient(['#FFFDF8', '#FFE1E4'], 0.5, 0.44, 0.7))}${drawBackground(createJaliPattern('#E88AA6', 0.14))}
    ${drawAt(540, 500, FEATHER_FAN)}
    <circle cx="540" cy="500" r="282" fill="#FFFFFF" stroke="#D9A441" stroke-width="6"/>${drawPhotoSilhouette(500, 264, '#0E7C78')}
    <rect x="220" y="794" width="640" height="148" rx="74" fill="#FFFFFF" stroke="#D9A441" stroke-width="4"/>
    ${drawText(copy.tagline, { box: [350, 962, 380, 52], font: 'serif', size: 44, fill: '#8E1550' })}`,
});
