import { drawArch, drawChhatri } from '../../motifs/architecture.js';
import { drawGlow } from '../../motifs/light.js';
import { drawBirds, drawRipples } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  mirrorShape,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import {
  drawBand,
  drawCloudStreaks,
  drawReflection,
  drawRidge,
} from '../terrain.js';
import type { Wallpaper } from '../types.js';

const MARBLE = createLinearGradient(['#FFFAF2', '#FBE3DC', '#DDB4C4'], 'right');
const RECESS = 'fill="#B98AAB" stroke="#FFF6EE" stroke-width="4"';
const WATER_Y = 1300;

const MINARET = svg`
  <path d="M-22 0L-13-380H13L22 0Z" fill="${MARBLE}"/><path d="M-25-126H25M-22-252H22M-20-378H20" stroke="#CFA0B8" stroke-width="8"/>${drawAt(0, -380, drawChhatri('#FBE9E2', MARBLE), 0.36)}`;

const MONUMENT = drawAt(
  540,
  WATER_Y - 50,
  svg`
  <path d="M0-640V-720" stroke="#E0A84A" stroke-width="5"/><circle cy="-676" r="9" fill="#E0A84A"/>
  <path d="M-112-300V-390C-190-500-90-590-30-622Q-6-634 0-654Q6-634 30-622C90-590 190-500 112-390V-300Z" fill="${MARBLE}"/><path d="M-112-388H112" stroke="#D9AEC0" stroke-width="10" stroke-dasharray="0 14"/>
  ${mirrorShape(svg`
    ${drawAt(176, -270, drawChhatri('#FBE9E2', MARBLE), 0.8)}${drawAt(430, 0, MINARET, 1.08)}
    <path d="M0 0V-274H210L272-262V0Z" fill="#F7DFDA"/><path d="M210 0V-274L272-262V0Z" fill="#E8C4CB"/><path d="M210 0V-312M272 0V-296" stroke="#FFF6EE" stroke-width="6"/>
    ${[-12, -142].map(y => drawArch(158, y, 66, 108, RECESS) + drawArch(241, y, 36, 102, RECESS))}`)}
  <path d="M-106 0V-334H106V0Z" fill="#FFF6EE"/><path d="M-88 0V-312H88V0M-106 0V-366M106 0V-366" fill="none" stroke="#E3BFC8" stroke-width="5"/>
  ${drawArch(0, 0, 140, 274, RECESS)}${drawArch(0, 0, 56, 104, 'fill="#7A527F"')}${drawArch(0, -128, 48, 78, 'fill="#96688F"')}
  <path d="M-470 0H470V50H-470Z" fill="#F2D5D5"/>${repeatShape(21, index => drawArch(index * 44 - 440, 44, 24, 34, 'fill="#DDB4C4"'))}`,
);

export const tajMahal: Wallpaper = {
  id: 'taj-mahal',
  category: 'heritage',
  titles: {
    en: 'Taj at sunrise',
    hi: 'सूर्योदय में ताजमहल',
    gu: 'સૂર્યોદયે તાજમહાલ',
  },
  draw: () => svg`
    ${drawBand(['#4A4A9E', '#B87FB5', '#FFB09E', '#FFE2B0'], 0, WATER_Y)}${drawAt(540, 860, drawGlow(900, '#FFD0A0', 0.6))}<circle cx="540" cy="860" r="340" fill="${createLinearGradient(['#F2707A', '#FFB070'])}"/>${drawCloudStreaks([0, 380, 1080, 400], 5, '#FFE2D055')}${drawAt(850, 560, drawBirds('#5A3F7F'))}
    ${drawRidge([1190, 1220, 1230, 1220, 1190], WATER_Y, ['#B87A9E', '#9E6A96'])}${MONUMENT}
    ${drawBand(['#F5B5A8', '#8A6AB0', '#33306E'], WATER_Y)}${drawReflection(MONUMENT, WATER_Y, 0.4)}${drawRipples([200, WATER_Y, 680, 620], 40, '#FFFFFF', 0.25)}
    ${mirrorShape(
      svg`
      <path d="M0 ${WATER_Y}H410L70 1920H0Z" fill="${createLinearGradient(['#4F6A72', '#16303F'])}"/><path d="M400 ${WATER_Y}H420L110 1920H40Z" fill="#D99A94"/>
      ${[
        [350, 1340, 0.3],
        [290, 1420, 0.5],
        [190, 1560, 0.8],
        [40, 1790, 1.3],
      ].map(([x = 0, y = 0, scale]) =>
        drawAt(
          x,
          y,
          '<path d="M0 0C-70-10-40-190 0-290C40-190 70-10 0 0Z" fill="#1C4048"/><path d="M0 0V-290C40-190 70-10 0 0Z" fill="#12303C"/>',
          scale,
        ),
      )}`,
      540,
    )}`,
};
