import {
  type Box,
  createClipPath,
  createRadialGradient,
  drawAt,
  repeatShape,
  scatterShapes,
  svg,
} from '../pipeline/index.js';
import { drawGlow } from './light.js';
import { drawMandala } from './ornaments.js';

/** A flat-bottomed cloud 260 wide whose base is at the origin. */
export function drawCloud(color = '#FFFFFF', opacity = 1): string {
  return svg`<path d="M-108 0A24 24 0 0 1-104-48A38 38 0 0 1-50-70A52 52 0 0 1 48-66A32 32 0 0 1 96-42A21 21 0 1 1 108 0Z" fill="${color}" fill-opacity="${opacity}"/>`;
}

/** Five distant birds within 220 by 90 of the origin. */
export function drawBirds(color: string): string {
  const bird = svg`<path d="M-24-8Q-8-14 0 0Q10-16 26-12Q10-8 1 7Q-8-6-24-8Z" fill="${color}"/>`;
  return svg`${[drawAt(0, 0, bird), drawAt(62, -30, bird, 0.8, -10), drawAt(84, 24, bird, 0.66, 8), drawAt(140, -8, bird, 0.55), drawAt(-50, 36, bird, 0.6, -8)]}`;
}

/** Fills the canvas below a wave that oscillates around `y`. */
export function drawWaveBand(
  y: number,
  amplitude: number,
  wavelength: number,
  fill: string,
  phase = 0,
): string {
  const halfWave = wavelength / 2;
  return svg`<path d="M${-phase} ${y}q${halfWave / 2} ${-2 * amplitude} ${halfWave} 0${repeatShape(Math.ceil((1080 + phase) / halfWave), () => svg`t${halfWave} 0`)}V1920H${-phase}Z" fill="${fill}"/>`;
}

export function drawRipples(
  box: Box,
  count: number,
  color: string,
  opacity: number,
): string {
  return scatterShapes(
    { box, count, seed: count },
    (_, random) =>
      svg`<path d="M-24 0h${24 + random() * 60}" stroke="${color}" stroke-opacity="${opacity}" stroke-width="4"/>`,
  );
}

/** A full moon of radius 100 around the origin. */
export function drawFullMoon(): string {
  return svg`
    ${drawGlow(230, '#FFF3C4', 0.6)}
    <circle r="100" fill="${createRadialGradient(['#FFFDF0', '#FFEDB5'], 0.4, 0.4, 0.7)}"/>
    <g fill="#E9CF8A" fill-opacity="0.35"><circle cx="-36" cy="-30" r="20"/><circle cx="30" cy="-52" r="10"/><circle cx="42" cy="22" r="24"/><circle cx="-26" cy="48" r="12"/><circle cx="-66" cy="14" r="7"/></g>`;
}

/** A crescent of radius 100 around the origin that opens to the upper right. */
export function drawCrescent(fill: string): string {
  return svg`<path d="M-10-99.5A100 100 0 1 0 96 28A84 84 0 1 1-10-99.5Z" fill="${fill}"/>`;
}

/** Covers the canvas below `y` with a dark floor and a faint mandala in perspective. */
export function drawOrnateFloor(
  y: number,
  color: string,
  lineColor: string,
): string {
  const floor = svg`<rect y="${y}" width="1080" height="720" fill="${color}"/>`;
  return svg`
    ${floor}
    <g clip-path="${createClipPath(floor)}"><g transform="translate(540 ${y + 40}) scale(2.7 1.2)">${drawMandala(lineColor, 0.13)}</g></g>`;
}

export function drawGroundShadow(x: number, y: number, radius: number): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${Math.min(16, radius / 6)}" fill="#1B0A24" opacity=".18"/>`;
}
