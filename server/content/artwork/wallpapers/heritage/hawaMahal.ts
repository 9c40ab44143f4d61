import { drawArch } from '../../motifs/architecture.js';
import { drawBirds } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  darkenColor,
  drawAt,
  getCyclicItem,
  lightenColor,
  mirrorShape,
  mixColors,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand, drawCloudStreaks, drawSun } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const BAY_WIDTH = 132;
const STOREY_HEIGHT = 210;
const BAY_COUNTS = [1, 3, 5, 7, 9, 9];

function drawBay(color: string, glassColor: string): string {
  return svg`
    <path d="M-66 0V-150H66V0Z" fill="${darkenColor(color, 0.2)}"/><path d="M-58 0V-140H58V0Z" fill="${darkenColor(color, 0.07)}"/><path d="M-28 0V-140H28V0Z" fill="${lightenColor(color, 0.1)}"/>
    <path d="M0-206v-28" stroke="#FFD45C" stroke-width="4"/><circle cy="-218" r="6" fill="#FFD45C"/>
    <g stroke="#FFF0E0" stroke-width="2.5">
      <path d="M-60-140C-60-186-20-196 0-210C20-196 60-186 60-140Z" fill="${createLinearGradient([lightenColor(color, 0.25), darkenColor(color, 0.12)], 'right')}"/><path d="M-28-146Q-28-184 0-208Q28-184 28-146" fill="none"/>
      <path d="M-68-124Q-50-146-30-136Q0-166 30-136Q50-146 68-124Q50-134 30-126Q0-150-30-126Q-50-134-68-124Z" fill="#FFF0E0"/>
      ${drawArch(0, -48, 36, 72, `fill="${glassColor}"`)}${mirrorShape(drawArch(43, -48, 17, 62, `fill="${darkenColor(color, 0.5)}"`))}
      <path d="M-58-36H58M-58-6H58M0-48V-116M-18-78H18" fill="none"/>
    </g>
    <path d="M-48-21H52" stroke="#FFF0E0" stroke-width="7" stroke-dasharray="0 16"/>`;
}

export const hawaMahal: Wallpaper = {
  id: 'hawa-mahal',
  category: 'heritage',
  titles: { en: 'Hawa Mahal', hi: 'हवा महल', gu: 'હવા મહેલ' },
  draw: () => svg`
    ${drawBand(['#0B4F6E', '#2FA3B0', '#FFE2B8'], 0, 1600)}${drawSun(820, 760, 84, '#FFF0C9')}${drawCloudStreaks([0, 460, 1080, 500], 5, '#FFFFFF44')}${drawAt(250, 640, drawBirds('#0B3A52'), 1.2)}
    ${BAY_COUNTS.map((bayCount, storey) => {
      const y = 900 + storey * STOREY_HEIGHT;
      const color = mixColors('#F79A7E', '#B8405A', storey / 6);
      return svg`
        <rect x="${540 - (bayCount * BAY_WIDTH) / 2}" y="${y - 2}" width="${bayCount * BAY_WIDTH}" height="${STOREY_HEIGHT}" fill="${darkenColor(color, 0.32)}"/>
        ${repeatShape(bayCount, index => drawAt(540 + (index - (bayCount - 1) / 2) * BAY_WIDTH, y, drawBay(color, getCyclicItem(['#0F7C78', '#FFD45C', '#1F5F9E', '#FFB04A'], Math.abs(index - (bayCount - 1) / 2) + storey))))}`;
    })}`,
};
