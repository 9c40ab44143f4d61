import {
  createLinearGradient,
  darkenColor,
  drawAt,
  getCyclicItem,
  lightenColor,
  mirrorShape,
  type Point,
  repeatAround,
  repeatShape,
  svg,
} from '../pipeline/index.js';
import { repeatAlongCord } from './cords.js';
import { drawDotRing, getPetalPath } from './ornaments.js';

const MARIGOLD_COLORS = ['#FF8A00', '#FFC21A'];

/** A leaf 100 long that points up from the origin. */
export function drawLeaf(color = '#2E8B3D'): string {
  return svg`
    <path d="M0 0C-30-22-24-66 0-100C24-66 30-22 0 0Z" fill="${color}"/>
    <path d="M0 0C30-22 24-66 0-100Z" fill="${darkenColor(color, 0.18)}"/>
    <path d="M0-2V-84M0-24L-12-38M0-24L12-38M0-46L-10-59M0-46L10-59" fill="none" stroke="${lightenColor(color, 0.4)}" stroke-width="1.6"/>`;
}

/** A stem with paired leaves, 300 long, that points up from the origin. */
export function drawSprig(color: string): string {
  return svg`
    <path d="M0 0V-240" stroke="${darkenColor(color, 0.2)}" stroke-width="4"/>
    ${repeatShape(5, index => mirrorShape(drawAt(0, -30 - index * 46, drawLeaf(color), 0.8 - index * 0.05, 56 - index * 4)))}
    ${drawAt(0, -236, drawLeaf(color), 0.64)}`;
}

/** A marigold of radius 24 around the origin. */
export function drawMarigold(color: string): string {
  return svg`
    ${drawDotRing(11, 17, 7, darkenColor(color, 0.14))}
    <circle r="17" fill="${color}"/>${drawDotRing(7, 10, 4.5, lightenColor(color, 0.28))}
    <circle r="4" fill="${darkenColor(color, 0.2)}"/>`;
}

/** A vertical string of marigolds that hangs from the origin and ends in a leaf. */
export function drawMarigoldString(
  flowerCount: number,
  colors: readonly string[] = MARIGOLD_COLORS,
): string {
  return svg`
    ${drawAt(0, flowerCount * 36 - 24, drawLeaf(), 0.7, 180)}
    ${repeatShape(flowerCount, index => drawAt(0, index * 36, drawMarigold(getCyclicItem(colors, Math.floor(index / 2))), 0.9))}`;
}

export function drawGarland(
  start: Point,
  end: Point,
  sag: number,
  colors: readonly string[] = MARIGOLD_COLORS,
): string {
  return repeatAlongCord(start, end, sag, 31, index =>
    drawMarigold(getCyclicItem(colors, Math.floor(index / 2))),
  );
}

/** A doorway garland of mango leaves and marigolds across the canvas at `y`. */
export function drawToran(y: number): string {
  return svg`
    ${repeatShape(21, index => drawAt(index * 54, y, drawLeaf(index % 2 ? '#4CA63C' : '#237A36'), index % 2 ? 0.78 : 1.02, 180))}
    ${drawGarland([-20, y], [1100, y], 0)}`;
}

/** A lotus in side view, 240 wide, whose base is at the origin. */
export function drawLotus(color = '#F0558C'): string {
  const drawPetal = (angle: number, scale: number, lightness: number): string =>
    drawAt(
      0,
      0,
      svg`
      <path d="${getPetalPath(0, 140, 34)}" fill="${createLinearGradient([lightenColor(color, lightness), lightenColor(color, 0.55 + lightness)])}" stroke="${darkenColor(color, 0.1)}" stroke-width="1.5"/>
      <path d="M0-20V-100" stroke="${color}" stroke-opacity="0.35" stroke-width="1.5"/>`,
      scale,
      angle,
    );
  return svg`
    ${mirrorShape([drawPetal(16, 1, 0), drawPetal(46, 0.98, 0), drawPetal(80, 0.9, 0.05), drawPetal(58, 0.86, 0.15), drawPetal(30, 0.92, 0.2)])}
    ${drawPetal(0, 0.98, 0.3)}`;
}

/** A floating lotus leaf 200 wide around the origin. */
export function drawLilyPad(color: string): string {
  return svg`
    <g transform="scale(1 0.28)">
      <path d="M0 0L80 60A100 100 0 1 1 98 20Z" fill="${color}"/>
      <g stroke="${lightenColor(color, 0.18)}" stroke-width="3">${repeatAround(9, '<path d="M0-10V-84"/>')}</g>
    </g>`;
}

/** A daisy of radius 50 around the origin. */
export function drawDaisy(
  color: string,
  centerColor = '#FFB020',
  petalCount = 12,
): string {
  return svg`
    <g fill="${color}" stroke="${darkenColor(color, 0.12)}" stroke-width="1">${repeatAround(petalCount, svg`<ellipse cy="-29" rx="${104 / petalCount}" ry="21"/>`)}</g>
    <circle r="14" fill="${centerColor}"/>${drawDotRing(7, 7.5, 1.7, darkenColor(centerColor, 0.3))}`;
}

/** A rose in top view, of radius 55, around the origin. */
export function drawRose(color: string): string {
  const drawWhorl = (scale: number, rotation: number, fill: string): string =>
    drawAt(
      0,
      0,
      svg`<g fill="${fill}" stroke="${darkenColor(color, 0.25)}" stroke-width="${1.4 / scale}">${repeatAround(5, '<path d="M-30-22C-38-52-8-58 2-54C24-60 42-40 30-18L0 0Z"/>')}</g>`,
      scale,
      rotation,
    );
  return svg`
    ${drawWhorl(1, 0, lightenColor(color, 0.2))}${drawWhorl(0.74, 36, lightenColor(color, 0.08))}${drawWhorl(0.5, 10, color)}
    <circle r="15" fill="${darkenColor(color, 0.14)}"/>
    <path d="M0 0q5-2 4 4q-4 7-10-1q-3-10 8-11q10 2 9 11" fill="none" stroke="${darkenColor(color, 0.45)}" stroke-width="2"/>`;
}

/** A banana leaf 420 long that points up from the origin. */
export function drawBananaLeaf(color = '#3C9A3F'): string {
  return svg`
    <path d="M0 0C-84-60-92-300 0-420C92-300 84-60 0 0Z" fill="${color}"/>
    <path d="M0 0C84-60 92-300 0-420Z" fill="${darkenColor(color, 0.18)}"/>
    <g fill="none" stroke="${lightenColor(color, 0.3)}" stroke-width="1.6">
      ${mirrorShape(repeatShape(12, index => svg`<path d="M0 ${-30 - index * 27}l${58 - (index - 4.5) ** 2 * 0.68} -30"/>`))}
      <path d="M0 60V-400" stroke-width="6"/>
    </g>`;
}
