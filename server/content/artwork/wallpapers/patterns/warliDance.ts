import { drawDotRing } from '../../motifs/ornaments.js';
import { drawBirds, drawCrescent } from '../../motifs/scenery.js';
import {
  drawAt,
  mirrorShape,
  repeatAround,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const CHALK = '#FFF1DC';

const DANCER = svg`
  <circle cy="-96" r="10"/><circle cx="-12" cy="-102" r="4.5"/><path d="M-18-80H18L0-54L17-30H-17L0-54Z"/>
  <path d="M-18-80L-30-58L-42-66M18-80L30-58L42-66M-8-30L-18-14L-10 2h-8M8-30L20-16L12 2h9" fill="none" stroke="${CHALK}" stroke-width="3.2"/>`;

const TREE = svg`
  <path d="M0 0V-250" stroke="${CHALK}" stroke-width="6"/>
  ${mirrorShape(repeatShape(6, index => drawAt(0, -70 - index * 34, svg`<path d="M0 0V-130" stroke="${CHALK}" stroke-width="3"/>${repeatShape(6, leaf => mirrorShape(drawAt(0, -28 - leaf * 20, '<ellipse cy="-11" rx="4" ry="11"/>', 1, 44)))}`, 1 - index * 0.09, 74 - index * 11)))}`;

const HUT = svg`<path d="M-84-90L0-180L84-90Z"/><path d="M-62-90V0H62V-90M-18 0V-56H18V0" fill="none" stroke="${CHALK}" stroke-width="5"/><path d="M-56-104H56M-36-126H36M-16-148H16" stroke="#8A2F1A" stroke-width="6" stroke-dasharray="0 14"/>`;

function drawBorder(y: number): string {
  return svg`<path d="M0 ${y}H1080M0 ${y + 44}H1080" stroke="${CHALK}" stroke-width="4"/>${repeatShape(27, index => svg`<path d="M${index * 40} ${y + 38}l20-32l20 32Z"/>`)}`;
}

export const warliDance: Wallpaper = {
  id: 'warli-dance',
  category: 'patterns',
  titles: { en: 'Warli circle dance', hi: 'वारली नृत्य', gu: 'વારલી નૃત્ય' },
  draw: () => svg`
    ${drawBand(['#5E1C10', '#A33D1E', '#6E2212'])}
    <g fill="${CHALK}">
      ${drawAt(540, 980, [
        repeatAround(30, drawAt(0, -384, DANCER)),
        drawDotRing(110, 362, 3, CHALK),
        repeatAround(21, drawAt(0, -240, DANCER, 0.92)),
        drawDotRing(70, 218, 3, CHALK),
        repeatAround(12, drawAt(0, -112, DANCER, 0.82)),
        repeatAround(20, '<path d="M-8-58L0-90L8-58Z"/>'),
        drawDotRing(20, 46, 3, CHALK),
        '<circle r="32"/>',
      ])}
      ${mirrorShape([drawAt(150, 1800, TREE, 1.05), drawAt(370, 1798, DANCER, 0.9)], 540)}${drawAt(540, 1800, HUT, 1.15)}${drawBorder(1806)}${drawBorder(60)}
    </g>
    ${drawAt(190, 460, drawBirds(CHALK))}${drawAt(920, 440, drawCrescent(CHALK), 0.44)}`,
};
