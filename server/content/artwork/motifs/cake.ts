import {
  BRASS,
  createLinearGradient,
  darkenColor,
  drawAt,
  getCyclicItem,
  lightenColor,
  mirrorShape,
  type Point,
  repeatShape,
  svg,
} from '../pipeline/index.js';
import { drawConfetti } from './celebration.js';
import { drawFlame } from './lamps.js';
import { drawGlow } from './light.js';

/** A striped candle 90 high whose base is at the origin. */
function drawCandle(color: string, isLit = true): string {
  return svg`
    <rect x="-7" y="-58" width="14" height="58" rx="3" fill="${color}"/>
    <path d="M-6-42L6-50M-6-24L6-32M-6-6L6-14" stroke="#FFFFFFCC" stroke-width="4" stroke-linecap="butt"/>
    ${isLit && [drawAt(0, -80, drawGlow(48, '#FFC533')), drawAt(0, -60, drawFlame(), 0.42)]}`;
}

function drawStrawberry(): string {
  return svg`
    <path d="M0-38C14-34 22-10 16-2Q0 6-16-2C-22-10-14-34 0-38Z" fill="#E11D48"/>
    <path d="M-6-24v2M6-22v2M0-13v2M-10-10v2M10-9v2" stroke="#FFE9A8" stroke-width="2.4"/>`;
}

/** One iced tier whose bottom centre is at the origin. */
function drawTier(
  width: number,
  height: number,
  color: string,
  icingColor: string,
): string {
  const half = width / 2;
  const dripCount = Math.round(width / 34);
  const dripWidth = width / dripCount;
  return svg`
    <rect x="${-half}" y="${-height}" width="${width}" height="${height}" rx="14" fill="${createLinearGradient([lightenColor(color, 0.2), color, darkenColor(color, 0.1)], 'right')}"/>
    ${drawConfetti([-half + 16, -height * 0.42, width - 32, height * 0.26], dripCount, ['#FFFFFF', '#FFE066'])}
    <g fill="${icingColor}">
      <rect x="${-half - 3}" y="${-height - 4}" width="${width + 6}" height="28" rx="14"/>
      ${repeatShape(dripCount, index => svg`<rect x="${-half + index * dripWidth}" y="${-height + 4}" width="${dripWidth + 0.5}" height="${getCyclicItem([46, 32, 56, 36, 50], index)}" rx="${dripWidth / 2}"/>`)}
    </g>
    ${repeatShape(dripCount * 2, index => svg`<circle cx="${-half + ((index + 0.5) * dripWidth) / 2}" cy="-5" r="9" fill="#FFFFFF"/>`)}`;
}

export const CAKE_CANDLE_POSITIONS: Point[] = [
  [-48, -388],
  [0, -388],
  [48, -388],
];

/** A three-tier cake on a stand, 440 wide and 490 high, whose base is at the origin. */
export function drawCake(isLit = true): string {
  return svg`
    <path d="M-90 0Q-30-10-26-46H26Q30-10 90 0Z" fill="${BRASS}"/>
    ${drawAt(0, -56, drawTier(370, 122, '#FF7BA5', '#FFE2B0'))}
    ${drawAt(0, -180, drawTier(276, 108, '#FFC94D', '#7A3418'))}
    ${drawAt(0, -290, drawTier(180, 96, '#43C6BD', '#FF9DBD'))}
    ${mirrorShape([drawAt(162, -180, drawStrawberry()), drawAt(114, -290, drawStrawberry())])}
    <rect x="-220" y="-58" width="440" height="16" rx="8" fill="${BRASS}"/>
    ${CAKE_CANDLE_POSITIONS.map(([x, y], index) => drawAt(x, y, drawCandle(getCyclicItem(['#8B5CF6', '#F43F5E'], index), isLit)))}`;
}
