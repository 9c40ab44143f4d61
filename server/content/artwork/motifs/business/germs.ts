import { darkenColor, repeatAround, svg } from '../../pipeline/index.js';

/** Draws a spiked virus of radius 66 around the origin. */
export function drawVirus(color: string): string {
  return svg`
    ${repeatAround(10, svg`<path d="M0-40V-58" stroke="${color}" stroke-width="7"/><circle cy="-60" r="8" fill="${color}"/>`)}<circle r="44" fill="${color}"/>
    <g fill="${darkenColor(color, 0.2)}"><circle cx="-14" cy="-14" r="9"/><circle cx="18" cy="-4" r="6"/><circle cx="-2" cy="20" r="8"/></g>`;
}
