import {
  type Box,
  darkenColor,
  drawAt,
  lightenColor,
  scatterShapes,
  svg,
} from '../pipeline/index.js';
import { drawLeaf } from './flowers.js';

/** Draws a leafy stem that grows from the origin; each pair of leaves adds 46. */
export function drawSapling(color: string, pairCount: number): string {
  const height = pairCount * 46;
  const pairs = Array.from({ length: pairCount }, (_, index) =>
    [-58, 58]
      .map(
        angle =>
          `<g transform="translate(0 ${-index * 46 - 24}) rotate(${angle}) scale(${0.8 - index * 0.05})">${drawLeaf(color)}</g>`,
      )
      .join(''),
  );
  return `<path d="M0 0V${-height}" stroke="${darkenColor(color, 0.25)}" stroke-width="6"/>${pairs.join('')}
    <g transform="translate(0 ${4 - height}) scale(.62)">${drawLeaf(color)}</g>`;
}

/** Draws a fan of long leaves, 300 wide and 200 high, growing from the origin. */
export function drawShrub(color: string): string {
  return [-66, 66, -44, 44, -20, 20, 0]
    .map(
      (angle, index) =>
        `<g transform="rotate(${angle}) scale(1 ${2 - Math.abs(angle) / 110})">${drawLeaf(lightenColor(color, index * 0.03))}</g>`,
    )
    .join('');
}

/** Draws a flower pot 80 high on the origin, with `plant` growing from its rim. */
export function drawFlowerPot(color: string, plant: string): string {
  return `<g transform="translate(0 -76)">${plant}</g><path d="M-46-66H46L34 0H-34Z" fill="${color}"/><rect x="-54" y="-82" width="108" height="22" rx="6" fill="${darkenColor(color, 0.16)}"/>
    <path d="M-32-30l11-12l11 12l10-12l10 12l11-12l11 12" fill="none" stroke="#FFF4DD" stroke-width="4"/>`;
}

/** Draws a broad tree, 400 wide and 460 high, standing on the origin. */
export function drawTree(leafColor: string, trunkColor = '#6B3A2A'): string {
  const drawCrown = (color: string, circles: number[][]): string =>
    circles
      .map(
        ([x, y, radius]) =>
          `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`,
      )
      .join('');
  const leaves = Array.from({ length: 34 }, (_, index) => {
    const radius = Math.sqrt((index + 1) / 34);
    const angle = index * 2.4;
    return `<ellipse transform="translate(${Math.cos(angle) * radius * 165} ${Math.sin(angle) * radius * 105 - 320}) rotate(${index * 47})" rx="11" ry="5"/>`;
  });
  return `${drawCrown(darkenColor(leafColor, 0.2), [
    [-126, -256, 76],
    [126, -256, 76],
    [0, -280, 100],
  ])}
    <path d="M-34 0C-14-40-14-110-20-150L-96-250L-80-258L-8-190L-6-280H12L14-186L88-262L100-250L24-146C18-100 18-40 38 0Z" fill="${trunkColor}"/>
    ${drawCrown(leafColor, [
      [-120, -310, 76],
      [120, -310, 76],
      [-54, -370, 82],
      [50, -376, 86],
      [0, -320, 76],
    ])}
    ${drawCrown(lightenColor(leafColor, 0.12), [
      [-60, -388, 54],
      [-130, -330, 46],
      [36, -408, 46],
    ])}<g fill="${lightenColor(leafColor, 0.34)}">${leaves.join('')}</g>`;
}

/** Draws a coconut palm 520 high that leans right from the origin. */
export function drawCoconutPalm(leafColor: string, trunkColor: string): string {
  const leaflets = Array.from({ length: 17 }, (_, index) => {
    const x = 12 + index * 11;
    const y = ((x - 70) ** 2 - 4900) / 210;
    const length = 26 + Math.sin((index / 17) * Math.PI) * 34;
    return `M${x - 6} ${y}l${length * 0.45} ${length}L${x + 8} ${y}l${length * 0.45} ${-length * 0.26}Z`;
  }).join('');
  const fronds = [-1, 1].flatMap(side =>
    [-62, -26, 8, 42].map(
      angle =>
        `<g transform="scale(${side} 1) rotate(${angle + side * 6})"><path d="${leaflets}"/><path d="M0 0Q72-50 196 52" fill="none" stroke="${leafColor}" stroke-width="5"/></g>`,
    ),
  );
  return `<path d="M-17 0Q-6-250 54-420H68Q16-240 19 0Z" fill="${trunkColor}"/><g transform="translate(61 -420)" fill="${leafColor}">${fronds.join('')}
    <circle cx="-13" cy="16" r="13" fill="${trunkColor}"/><circle cx="12" cy="18" r="13" fill="${trunkColor}"/></g>`;
}

/** A tree for the far distance, 200 high, whose base is at the origin. */
export function drawRoundTree(color: string): string {
  return svg`
    <path d="M-7 0L-4-90H4L7 0Z" fill="${darkenColor(color, 0.5)}"/>
    <g fill="${color}"><circle cx="-46" cy="-92" r="42"/><circle cx="46" cy="-94" r="44"/><circle cy="-138" r="58"/><circle cy="-90" r="40"/></g>
    <g fill="${lightenColor(color, 0.14)}"><circle cx="-14" cy="-156" r="30"/><circle cx="-54" cy="-104" r="22"/><circle cx="40" cy="-108" r="20"/></g>`;
}

export function drawGrassTufts(box: Box, count: number, color: string): string {
  return scatterShapes({ box, count, seed: count }, (_, random) =>
    drawAt(
      0,
      0,
      svg`<path d="M-8 0L-18-22L-3-6L0-32L5-6L19-24L9 0Z" fill="${color}"/>`,
      0.7 + random() * 0.6,
    ),
  );
}
