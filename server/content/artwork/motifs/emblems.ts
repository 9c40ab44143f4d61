import {
  darkenColor,
  lightenColor,
  repeatAround,
  svg,
} from '../pipeline/index.js';

/** Draws a shield 200 wide and 240 high around the origin, with `emblem` on it. */
export function drawShield(
  color: string,
  rimColor: string,
  emblem: string,
): string {
  const outline =
    'M0-120C30-98 66-90 100-90V-6C100 56 56 98 0 122C-56 98-100 56-100-6V-90C-66-90-30-98 0-120Z';
  return `<path d="${outline}" fill="${rimColor}"/><g transform="scale(.87)"><path d="${outline}" fill="${color}"/>
    <path d="M0-120C30-98 66-90 100-90V-6C100 56 56 98 0 122Z" fill="${darkenColor(color, 0.12)}"/></g>${emblem}`;
}

export function drawCheckMark(color: string): string {
  return `<path d="M-38 0L-11 28L40-30" fill="none" stroke="${color}" stroke-width="20"/>`;
}

export function drawMedicalCross(color: string): string {
  return `<path d="M-14-42H14V-14H42V14H14V42H-14V14H-42V-14H-14Z" fill="${color}" stroke="${color}" stroke-width="6"/>`;
}

/** Draws an umbrella 520 wide; the origin is on the shaft, level with the canopy's rim. */
export function drawUmbrella(
  color: string,
  stripeColor: string,
  shaftLength: number,
): string {
  return `<path d="M0-204V${shaftLength}a20 20 0 0 1-40 0" fill="none" stroke="#F6E7C8" stroke-width="9"/>
    <path d="M-260 0L-220-44H220L260 0Q0 44-260 0Z" fill="${darkenColor(color, 0.42)}"/><path d="M0-30V30" stroke="#F6E7C8" stroke-linecap="butt" stroke-width="9"/>
    <path d="M-260 0C-240-120-120-184 0-184C120-184 240-120 260 0Q214-34 166-4Q112-46 58-8Q0-50-58-8Q-112-46-166-4Q-214-34-260 0Z" fill="${color}"/>
    <path d="M0-184C-90-166-156-100-166-4Q-112-46-58-8C-56-90-34-150 0-184C34-150 56-90 58-8Q112-46 166-4C156-100 90-166 0-184Z" fill="${stripeColor}"/>
    <path d="M-226-48Q0-100 226-48" fill="none" stroke="${lightenColor(stripeColor, 0.8)}" stroke-width="8" stroke-dasharray="0 22"/>`;
}

/** A heart 100 wide around the origin. */
export function drawHeart(fill: string): string {
  return svg`<path d="M0 44C-20 28-50 8-50-18C-50-48-12-54 0-26C12-54 50-48 50-18C50 8 20 28 0 44Z" fill="${fill}"/>`;
}

/** Draws a spiked virus of radius 66 around the origin. */
export function drawVirus(color: string): string {
  return svg`
    ${repeatAround(10, svg`<path d="M0-40V-58" stroke="${color}" stroke-width="7"/><circle cy="-60" r="8" fill="${color}"/>`)}<circle r="44" fill="${color}"/>
    <g fill="${darkenColor(color, 0.2)}"><circle cx="-14" cy="-14" r="9"/><circle cx="18" cy="-4" r="6"/><circle cx="-2" cy="20" r="8"/></g>`;
}
