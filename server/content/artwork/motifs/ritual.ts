import {
  BRASS,
  createLinearGradient,
  createRadialGradient,
  darkenColor,
  drawAt,
  getCyclicItem,
  GOLD,
  lightenColor,
  mirrorShape,
  repeatShape,
  scatterShapes,
  svg,
} from '../pipeline/index.js';
import { drawLeaf } from './flowers.js';

/** A round pot 220 wide and 200 high whose base is at the origin. */
export function drawPot(fill: string, patternColor: string): string {
  return svg`
    <path d="M-48 0C-128-30-130-136-46-166Q-40-180-58-192H58Q40-180 46-166C130-136 128-30 48 0Z" fill="${fill}"/>
    <rect x="-66" y="-202" width="132" height="16" rx="8" fill="${fill}"/>
    <g fill="none" stroke="${patternColor}" stroke-width="4">
      <path d="M-46-164Q0-154 46-164M-96-122Q0-98 96-122M-102-62Q0-36 102-62"/>
      <path d="M-70-141Q0-124 74-142M-80-36Q0-14 84-37" stroke-width="7" stroke-dasharray="0 16"/>
    </g>
    ${repeatShape(7, index => drawAt((index - 3) * 28, -80 - (index - 3) ** 2 * 1.1, svg`<path d="M0-19L11 0L0 19L-11 0Z" fill="${patternColor}"/>`))}`;
}

/** A brass pot with mango leaves and a coconut, 330 high, whose base is at the origin. */
export function drawKalash(): string {
  return svg`
    ${mirrorShape([drawAt(14, -192, drawLeaf('#237A36'), 1.35, 34)])}
    <path d="M0-330C16-300 52-284 52-234A52 50 0 0 1-52-234C-52-284-16-300 0-330Z" fill="${createLinearGradient(['#B5703A', '#7A3F1A'], 'right')}"/>
    <path d="M0-316Q-30-260-22-200M0-316Q30-260 22-200M0-316V-200" fill="none" stroke="#5E2E12" stroke-width="2"/>
    ${mirrorShape([drawAt(24, -196, drawLeaf('#2E8B3D'), 1.2, 82), drawAt(14, -192, drawLeaf('#4CA63C'), 1.2, 56)])}
    ${drawPot(BRASS, '#B3172F')}`;
}

/** A peacock feather 420 long that points up from the origin. */
export function drawPeacockFeather(): string {
  return svg`
    ${mirrorShape(
      repeatShape(30, index => {
        const length = 22 + 72 * Math.sin(((index + 1) / 35) * Math.PI);
        return svg`<path d="M0 ${-70 - index * 9}q${length * 0.8} -20 ${length} ${-50 - index * 1.5}" fill="none" stroke="${getCyclicItem(['#17A673', '#7BC943', '#0E8F8A'], index)}" stroke-width="4"/>`;
      }),
    )}
    <path d="M0 0V-250" stroke="#F3E7B3" stroke-width="5"/>
    <path d="M0-410C44-370 66-330 60-290A61 58 0 0 1-60-290C-66-330-44-370 0-410Z" fill="#7BC943"/>
    <path d="M0-388C34-356 52-326 47-292A48 46 0 0 1-47-292C-52-326-34-356 0-388Z" fill="#E5A93A"/>
    <ellipse cy="-298" rx="35" ry="40" fill="#19C3D6"/>
    <path d="M0-276C-30-264-32-320 0-322C32-320 30-264 0-276Z" fill="#15247A"/>`;
}

/** A brass plate seen from the side, `width` wide, whose surface is at the origin. */
export function drawPlate(width: number): string {
  const half = width / 2;
  return svg`
    <path d="M${-half} 0Q${-half * 0.86} 34 ${-half * 0.6} 36H${half * 0.6}Q${half * 0.86} 34 ${half} 0Z" fill="${BRASS}"/>
    <path d="M${-half * 0.76} 23H${half * 0.78}" stroke="#8A4B0A" stroke-width="6" stroke-dasharray="0 16"/>
    <rect x="${-half - 6}" y="-4" width="${width + 12}" height="14" rx="7" fill="${GOLD}"/>`;
}

/** Stacks `item` in a triangle with `rowCount` rows, whose bottom centre is at the origin. */
export function drawPyramid(
  rowCount: number,
  spacingX: number,
  spacingY: number,
  item: string,
): string {
  return repeatShape(rowCount, row =>
    repeatShape(row + 1, column =>
      drawAt(
        (column - row / 2) * spacingX,
        (row + 1 - rowCount) * spacingY,
        item,
      ),
    ),
  );
}

/** A round sweet of radius 34 around the origin. */
export function drawLaddoo(color: string, grainColor: string): string {
  return svg`
    <circle r="34" fill="${createRadialGradient([lightenColor(color, 0.25), color, darkenColor(color, 0.22)], 0.38, 0.32, 0.75)}"/>
    ${scatterShapes({ box: [-23, -23, 46, 46], count: 16 }, (_, random) => svg`<ellipse rx="3.4" ry="1.8" transform="rotate(${random() * 180})" fill="${grainColor}"/>`)}`;
}

/** A drawn bow 520 high whose grip is near the origin, with its arrow pointing right. */
export function drawBowAndArrow(fill: string, stringColor: string): string {
  const limb = svg`
    <path d="M66 0C62-30 84-50 82-92C78-170-10-190-22-236Q-26-256-6-266Q-44-264-40-230C-32-170 52-152 54-90C54-56 38-36 42 0Z" fill="${fill}"/>
    <path d="M-32-236L-170 0" stroke="${stringColor}" stroke-width="3"/>
    <path d="M54-92H82M38-150L58-168" stroke="#B3172F" stroke-width="9" stroke-linecap="butt"/>
    <path d="M-170 0l-26-26h56l26 26Z" fill="#D92D3F"/>
    <path d="M250 0Q204-10 178-34Q186-12 172 0Z" fill="${fill}"/>`;
  return svg`
    ${limb}<g transform="scale(1 -1)">${limb}</g>
    <rect x="38" y="-30" width="32" height="60" rx="8" fill="#B3172F"/>
    <path d="M-172 0H190" stroke="#FBD268" stroke-width="8"/>`;
}
