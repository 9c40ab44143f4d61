import { drawArch } from '../../motifs/architecture.js';
import { drawGlow, drawStarField } from '../../motifs/light.js';
import { drawPetalRing } from '../../motifs/ornaments.js';
import { drawCoconutPalm } from '../../motifs/plants.js';
import { drawBirds } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  darkenColor,
  drawAt,
  getCyclicItem,
  lightenColor,
  mirrorShape,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand, drawSun } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const TIER_COUNT = 8;
const TIER_COLORS = ['#E8834A', '#2F9E9A', '#E0587A', '#F2B04A'];

function drawTier(index: number): string {
  const y = 1480 - index * 98;
  const halfWidth = 330 - index * 26;
  const color = getCyclicItem(TIER_COLORS, index);
  const nicheCount = Math.floor((halfWidth - 50) / 44);
  const nicheSpacing = (halfWidth - 56) / nicheCount;
  return drawAt(
    540,
    y,
    svg`
    <path d="M${-halfWidth} 0l10-98H${halfWidth - 10}l10 98Z" fill="${darkenColor(color, 0.45)}"/>
    ${mirrorShape(
      repeatShape(nicheCount, niche =>
        drawAt(
          56 + (niche + 0.5) * nicheSpacing,
          -8,
          svg`
      <path d="M-18 0V-48H18V0Z" fill="${color}"/>${drawArch(0, -4, 18, 36, `fill="${darkenColor(color, 0.6)}"`)}<path d="M-21-48C-24-74-6-72 0-86C6-72 24-74 21-48Z" fill="${getCyclicItem(TIER_COLORS, index + niche + 1)}"/>`,
        ),
      ),
    )}
    <path d="M-48 0V-70Q0-116 48-70V0Z" fill="${lightenColor(color, 0.25)}"/>${drawArch(0, -8, 40, 62, 'fill="#FFE9A8"')}
    <path d="M${-halfWidth - 8} -2H${halfWidth + 8}" stroke="#FFDDA0" stroke-width="12"/><path d="M${-halfWidth} 8H${halfWidth}" stroke="#FFDDA0" stroke-width="9" stroke-dasharray="0 15"/>`,
  );
}

export const templeTower: Wallpaper = {
  id: 'temple-tower',
  category: 'heritage',
  titles: { en: 'Temple tower at dusk', hi: 'साँझ में गोपुरम', gu: 'સંધ્યાએ ગોપુરમ' },
  draw: () => svg`
    ${drawBand(['#1A1450', '#7A2F7F', '#F2705A', '#FFC870'], 0, 1720)}${drawStarField([0, 0, 1080, 520], 50, '#FFE9C9')}${drawSun(540, 1000, 400, '#FF9F5A')}${drawAt(850, 620, drawBirds('#33144A'))}
    ${drawAt(
      540,
      696,
      svg`
      ${repeatShape(7, index => drawAt(index * 34 - 102, -84, '<path d="M0-50L5-26Q18-14 6 0H-6Q-18-14-5-26Z" fill="#FFD45C"/>'))}
      <path d="M-134 0Q-170-60-156-118Q-136-86-110-86H110Q136-86 156-118Q170-60 134 0Z" fill="#C9455A"/>${drawAt(0, -36, [drawPetalRing(12, 10, 44, 9, '#FFD45C'), '<circle r="16" fill="#2F9E9A"/>'])}`,
    )}
    ${repeatShape(TIER_COUNT, index => drawTier(TIER_COUNT - 1 - index))}
    <path d="M0 1600H1080V1740H0Z" fill="#4A1C45"/><path d="M196 1490H884V1740H196Z" fill="#7A3548"/><path d="M226 1620H470M640 1620H880" stroke="#A8554F" stroke-width="200" stroke-linecap="butt" stroke-dasharray="22 42"/>
    ${drawAt(540, 1650, drawGlow(280, '#FFC86B', 0.7))}${drawArch(540, 1740, 130, 220, 'fill="#FFE09A" stroke="#4A1C45" stroke-width="12"')}
    ${drawBand(['#33143A', '#14081F'], 1738)}<path d="M480 1738H600L720 1920H360Z" fill="${createLinearGradient(['#FFC86BAA', '#FFC86B00'])}"/>
    ${mirrorShape(drawAt(50, 1800, drawCoconutPalm('#1F0C2B', '#1F0C2B'), 0.9, -6), 540)}`,
};
