import {
  type Box,
  createRadialGradient,
  drawAt,
  getPolarPoint,
  repeatAround,
  scatterShapes,
  svg,
} from '../pipeline/index.js';

/** Covers a canvas of any format. `fill` spans `width` by `height`. */
export function drawBackground(
  fill: string,
  height = 1080,
  width = 1080,
): string {
  return svg`<rect width="${width}" height="${height}" fill="${fill}"/>`;
}

/** A soft halo around the origin. `color` is `#RRGGBB`. */
export function drawGlow(radius: number, color: string, opacity = 0.6): string {
  const fill = createRadialGradient([
    color,
    [`${color}59`, 0.45],
    `${color}00`,
  ]);
  return svg`<circle r="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

/** Wedges that radiate from the origin. */
export function drawRays(
  radius: number,
  count: number,
  color: string,
  opacity: number,
): string {
  const [x, y] = getPolarPoint(radius, 90 / count);
  return svg`<g fill="${color}" fill-opacity="${opacity}">${repeatAround(count, svg`<path d="M0 0L${-x} ${y}H${x}Z"/>`)}</g>`;
}

/** A four-pointed star around the origin. */
export function drawSparkle(radius: number, color: string): string {
  return drawAt(
    0,
    0,
    svg`<path d="M0-10Q1-1 10 0Q1 1 0 10Q-1 1-10 0Q-1-1 0-10Z" fill="${color}"/>`,
    radius / 10,
  );
}

/** Small dots with an occasional sparkle. */
export function drawStarField(
  box: Box,
  count: number,
  color: string,
  exclude: Box[] = [],
): string {
  return scatterShapes({ box, count, exclude, seed: count }, (index, random) =>
    index % 5 === 0
      ? drawSparkle(7 + random() * 9, color)
      : svg`<circle r="${1.2 + random() * 2.2}" fill="${color}" fill-opacity="${0.35 + random() * 0.55}"/>`,
  );
}
