import { createProfileFormat, drawPhotoSilhouette } from './format.js';
import { CHAKRA_BLUE, INDIA_GREEN, SAFFRON } from '../../motifs/india.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import { drawDotRing } from '../../motifs/ornaments.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  lightenColor,
  svg,
} from '../../pipeline/index.js';

function drawSweep(color: string): string {
  return svg`
    <path d="M-430 130C-500-220-200-470 130-430C280-410 390-320 440-210C330-350 120-390-40-340C-260-280-400-110-430 130Z" fill="${lightenColor(color, 0.55)}"/>
    <path d="M-350 110C-420-170-200-400 70-380C230-366 340-260 372-110C290-270 130-310 0-290C-180-270-320-110-350 110Z" fill="${color}"/>`;
}

export const tricolourFrame = defineDesign({
  id: 'profile-tricolour',
  category: 'dp',
  format: createProfileFormat(466, 270),
  tags: [
    'profile',
    'dp',
    'india',
    'tiranga',
    'independence day',
    'republic day',
  ],
  copy: {
    en: { title: 'Tricolour frame', tagline: 'Proud to serve India' },
    hi: { title: 'तिरंगा फ़्रेम', tagline: 'देश की सेवा में' },
    gu: { title: 'તિરંગા ફ્રેમ', tagline: 'દેશની સેવામાં' },
  },
  draw: ({ copy, drawText }) => svg`
    ${drawBackground(createLinearGradient(['#FFEBD6', '#FFFFFF', '#DFF3DC']))}${drawAt(540, 466, drawRays(900, 24, CHAKRA_BLUE, 0.04))}
    ${drawAt(540, 466, drawSweep(SAFFRON))}${drawAt(540, 466, drawSweep(INDIA_GREEN), 1, 180)}
    <circle cx="540" cy="466" r="286" fill="#FFFFFF"/>${drawAt(540, 466, drawDotRing(72, 278, 3, CHAKRA_BLUE))}${drawPhotoSilhouette(466, 270, CHAKRA_BLUE)}
    <rect x="206" y="790" width="668" height="156" rx="30" fill="${CHAKRA_BLUE}" stroke="#FFFFFF" stroke-width="8"/>
    ${drawText(copy.tagline, { box: [350, 964, 380, 48], font: 'rounded', size: 42, fill: CHAKRA_BLUE })}`,
});
