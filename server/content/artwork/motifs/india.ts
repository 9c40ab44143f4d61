import {
  createLinearGradient,
  drawAt,
  repeatAround,
  svg,
} from '../pipeline/index.js';

export const SAFFRON = '#FF8C1F';
export const INDIA_GREEN = '#138808';
export const CHAKRA_BLUE = '#0B1F7A';

/** The 24-spoked Ashoka Chakra, of radius 100, around the origin. */
export function drawChakra(color = CHAKRA_BLUE): string {
  return svg`
    <circle r="94" fill="none" stroke="${color}" stroke-width="11"/><circle r="17" fill="${color}"/>
    <g fill="${color}">${repeatAround(24, '<path d="M0-10L-3.4-38L0-90L3.4-38Z"/><circle cx="11.5" cy="-87" r="4"/>')}</g>`;
}

/** The national flag, 3:2 and 300 wide, with the top of its hoist at the origin. */
export function drawNationalFlag(): string {
  const drawStripe = (y: number, height: number, fill: string): string =>
    svg`<path d="M0 ${y}q75-30 150 0t150 0v${height}q-75 30-150 0t-150 0Z" fill="${fill}"/>`;
  return svg`
    ${[SAFFRON, '#FFFFFF', INDIA_GREEN].map((color, index) => drawStripe(index * 66.5, 67, color))}
    ${drawAt(150, 100, drawChakra(), 0.28)}
    ${drawStripe(0, 200, createLinearGradient(['#0000001A', '#00000000', '#00000000', '#0000001F', '#00000000'], 'right'))}`;
}
