import {
  drawArcade,
  drawChhatri,
  drawOpening,
} from '../../motifs/architecture.js';
import {
  CHAKRA_BLUE,
  drawChakra,
  INDIA_GREEN,
  SAFFRON,
} from '../../motifs/india.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import { drawBirds } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  darkenColor,
  defineDesign,
  drawAt,
  mirrorShape,
  repeatAround,
  svg,
} from '../../pipeline/index.js';
import { createProfileFormat, drawPhotoSilhouette } from './format.js';

const PHOTO_CENTER_Y = 440;
const PHOTO_RADIUS = 270;
const FLAG_COLORS = [SAFFRON, '#FFFFFF', INDIA_GREEN];

/** A pleated rosette around the origin, with the saffron ring outermost. */
const ROSETTE = FLAG_COLORS.map((color, index) => {
  const radius = 392 - index * 38;
  return svg`
    <circle cy="4" r="${radius + 3}" fill="#00000024"/><circle r="${radius}" fill="${color}"/>
    ${repeatAround(60, svg`<path d="M0 ${-radius}h${radius / 20}l-2 40H0Z" fill="${darkenColor(color, 0.12)}"/>`)}`;
});

/** Half of a fort that stands on y = 0, left of the photo. */
function drawFort(color: string): string {
  return svg`
    ${drawAt(64, -150, drawChhatri(color, color), 0.9)}<path d="M26-150H102L112 0H16Z" fill="${color}"/>${drawAt(64, -88, drawOpening(30, 46, '#FFF4E2'))}
    ${drawAt(164, -70, drawChhatri(color, color), 0.6)}
    <rect y="-72" width="300" height="120" fill="${color}"/>
    ${drawAt(140, -6, drawArcade(7, 40, 48, '#FFF4E2'))}`;
}

function drawRibbonStripe(color: string, index: number): string {
  return svg`<path d="M-20 ${690 + index * 22}Q540 ${776 + index * 22} 1100 ${690 + index * 22}" fill="none" stroke="${color}" stroke-width="23"/>`;
}

export const tricolourFrame = defineDesign({
  id: 'profile-tricolour',
  category: 'dp',
  format: createProfileFormat(PHOTO_CENTER_Y, PHOTO_RADIUS),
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
  draw: ({ copy, drawText }) => [
    drawBackground(
      createLinearGradient(['#4FB0F0', ['#BFE6FF', 0.4], ['#FFF4E2', 0.66]]),
    ),
    drawAt(540, PHOTO_CENTER_Y, drawRays(900, 24, '#FFFFFF', 0.2)),
    mirrorShape(
      [
        drawAt(0, 700, drawFort('#D9663A')),
        drawAt(70, 110, drawBirds('#FFFFFF'), 0.9, -14),
      ],
      540,
    ),
    drawAt(540, PHOTO_CENTER_Y, [
      ROSETTE,
      svg`<circle r="${PHOTO_RADIUS + 10}" fill="#FFFFFF"/>`,
    ]),
    drawPhotoSilhouette(PHOTO_CENTER_Y, PHOTO_RADIUS, CHAKRA_BLUE),
    svg`<path d="M0 730Q540 816 1080 730V1080H0Z" fill="${CHAKRA_BLUE}"/>`,
    mirrorShape(drawAt(70, 980, drawChakra('#1C3299'), 1.6), 540),
    FLAG_COLORS.map(drawRibbonStripe),
    drawText(copy.tagline, {
      box: [340, 950, 400, 50],
      font: 'rounded',
      size: 44,
      fill: '#FFC680',
    }),
  ],
});
