import {
  type Box,
  createRadialGradient,
  darkenColor,
  drawAt,
  getCyclicItem,
  lightenColor,
  repeatAround,
  repeatShape,
  scatterShapes,
  svg,
} from '../pipeline/index.js';
import { drawGlow } from './light.js';

export function drawConfetti(
  box: Box,
  count: number,
  colors: readonly string[],
  exclude: Box[] = [],
): string {
  return scatterShapes(
    { box, count, exclude, seed: count },
    (index, random) => {
      const color = getCyclicItem(colors, Math.floor(random() * colors.length));
      const shapes = [
        svg`<rect x="-9" y="-4" width="18" height="8" rx="2" fill="${color}"/>`,
        svg`<circle r="5.5" fill="${color}"/>`,
        svg`<path d="M-16 0q5-11 10 0t10 0t10 0" fill="none" stroke="${color}" stroke-width="4"/>`,
        svg`<path d="M0-8L8 6H-8Z" fill="${color}"/>`,
      ];
      return drawAt(
        0,
        0,
        getCyclicItem(shapes, index),
        0.7 + random() * 0.5,
        random() * 360,
      );
    },
  );
}

/** A balloon 130 wide whose centre is at the origin. */
export function drawBalloon(color: string, stringLength = 260): string {
  return svg`
    <path d="M0 86q-16 ${stringLength / 4} 0 ${stringLength / 2}t0 ${stringLength / 2}" fill="none" stroke="${lightenColor(color, 0.2)}" stroke-width="2.5"/>
    <path d="M0 74L-10 92H10Z" fill="${darkenColor(color, 0.2)}"/>
    <path d="M0 80C-36 74-65 32-65-10A65 68 0 0 1 65-10C65 32 36 74 0 80Z" fill="${createRadialGradient([lightenColor(color, 0.3), [color, 0.55], darkenColor(color, 0.18)], 0.35, 0.3, 0.8)}"/>
    <path d="M-45-18Q-43-44-22-56" fill="none" stroke="#FFFFFFA6" stroke-width="9"/>`;
}

/** A firework burst of radius 100 around the origin. */
export function drawFirework(color: string): string {
  return svg`
    ${drawGlow(120, color, 0.3)}
    <g fill="${color}">${repeatAround(18, '<path d="M0-26L-2.6-84Q0-90 2.6-84Z"/><circle cy="-99" r="2.8"/>')}</g>
    <g fill="${lightenColor(color, 0.65)}" transform="rotate(10)">${repeatAround(18, '<path d="M0-10L-1.8-54H1.8Z"/><circle cy="-68" r="2"/>')}</g>`;
}

/** A wrapped gift 140 wide and 170 high whose base is at the origin. */
export function drawGift(color: string, ribbonColor: string): string {
  return svg`
    <path d="M0-130C-30-190-78-150-40-132ZM0-130C30-190 78-150 40-132Z" fill="none" stroke="${ribbonColor}" stroke-width="12"/>
    <rect x="-62" y="-104" width="124" height="104" rx="5" fill="${color}"/>
    ${repeatShape(12, index => svg`<circle cx="${getCyclicItem([-48, -26, 26, 48], index)}" cy="${-74 + Math.floor(index / 4) * 26 + (index % 2) * 10}" r="4" fill="#FFFFFF66"/>`)}
    <rect x="-62" y="-104" width="124" height="14" fill="${darkenColor(color, 0.25)}"/>
    <rect x="-70" y="-130" width="140" height="32" rx="5" fill="${lightenColor(color, 0.15)}"/>
    <rect x="-12" y="-134" width="24" height="134" fill="${ribbonColor}"/>`;
}
