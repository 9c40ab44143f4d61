import { drawUmbrella } from '../../motifs/emblems.js';
import { drawBackground } from '../../motifs/light.js';
import { createJaliPattern } from '../../motifs/ornaments.js';
import { BOY, drawPerson, GIRL } from '../../motifs/people/index.js';
import { drawShrub } from '../../motifs/plants.js';
import { drawCloud, drawRipples } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  createPattern,
  defineDesign,
  drawAt,
  mirrorShape,
  svg,
} from '../../pipeline/index.js';
import { createProfileFormat, drawPhotoSilhouette } from './format.js';

const PHOTO_CENTER_Y = 528;
const PHOTO_RADIUS = 244;

const RAIN = createPattern(
  60,
  110,
  '<path d="M12 8v30M42 60v24" stroke="#FFFFFF" stroke-opacity=".3" stroke-width="4"/>',
  12,
);

export const umbrellaFrame = defineDesign({
  id: 'profile-umbrella',
  category: 'dp',
  format: createProfileFormat(PHOTO_CENTER_Y, PHOTO_RADIUS),
  tags: ['profile', 'dp', 'insurance', 'protection'],
  copy: {
    en: { title: 'Under the umbrella', tagline: 'With you in every season' },
    hi: { title: 'सुरक्षा की छतरी', tagline: 'हर मौसम में आपके साथ' },
    gu: { title: 'સુરક્ષાની છત્રી', tagline: 'દરેક મોસમમાં તમારી સાથે' },
  },
  draw: ({ copy, drawText }) => [
    drawBackground(createLinearGradient(['#073F55', '#12929B']), 800),
    drawBackground(RAIN, 800),
    mirrorShape(
      [
        drawAt(60, 130, drawCloud('#0B5870'), 1.7),
        drawAt(230, 70, drawCloud('#12708A'), 1.1),
      ],
      540,
    ),
    svg`<path d="M130 330H950Q1040 560 1030 800H50Q40 560 130 330Z" fill="${createLinearGradient(['#FFC85C', '#FFF1C9'])}"/>`,
    svg`<path d="M130 330H950Q1040 560 1030 800H50Q40 560 130 330Z" fill="${createJaliPattern('#E08A1E', 0.2)}"/>`,
    drawAt(540, 340, drawUmbrella('#E23450', '#FF8A5C', 40), 1.6),
    mirrorShape(
      [
        drawAt(300, 800, drawShrub('#2FA56C'), 0.8),
        drawAt(40, 790, drawShrub('#0F7A66'), 0.9),
      ],
      540,
    ),
    svg`<circle cx="540" cy="${PHOTO_CENTER_Y}" r="${PHOTO_RADIUS + 18}" fill="#FFFFFF" stroke="#E23450" stroke-width="14"/>`,
    drawPhotoSilhouette(PHOTO_CENTER_Y, PHOTO_RADIUS, '#0B6E78'),
    drawAt(
      172,
      780,
      drawPerson({
        ...BOY,
        topColor: '#2F6FDE',
        accentColor: '#FFFFFF',
        gaze: 1,
        leftArm: 'hip',
        rightArm: 'present',
        headTiltDegrees: 6,
      }),
      1.04,
    ),
    drawAt(
      908,
      780,
      drawPerson({
        ...GIRL,
        gaze: -1,
        expression: 'laugh',
        leftArm: 'present',
        rightArm: 'hip',
        headTiltDegrees: -6,
      }),
      1.04,
    ),
    '<path d="M0 770Q540 810 1080 770V1080H0Z" fill="#06363F"/>',
    drawRipples([0, 810, 1080, 270], 24, '#27B5AE', 0.2),
    drawText(copy.tagline, {
      box: [330, 952, 420, 46],
      font: 'roundedMedium',
      size: 40,
      fill: '#FFD45C',
    }),
  ],
});
