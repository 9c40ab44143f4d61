import {
  darkenColor,
  drawAt,
  getCyclicItem,
  getSagPoint,
  lightenColor,
  type Point,
  repeatShape,
  svg,
} from '../pipeline/index.js';
import { drawGlow } from './light.js';

export function drawCord(
  start: Point,
  end: Point,
  sag: number,
  color: string,
  width = 3,
): string {
  const [controlX, controlY] = getSagPoint(start, end, 2 * sag, 0.5);
  return svg`<path d="M${start[0]} ${start[1]}Q${controlX} ${controlY} ${end[0]} ${end[1]}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** Draws items at about `spacing` intervals along a hanging curve, each rotated to its slope. */
export function repeatAlongCord(
  start: Point,
  end: Point,
  sag: number,
  spacing: number,
  drawItem: (index: number) => string,
): string {
  const count = Math.round(
    Math.hypot(end[0] - start[0], end[1] - start[1], 2 * sag) / spacing,
  );
  return repeatShape(count, index => {
    const ratio = (index + 0.5) / count;
    const [x, y] = getSagPoint(start, end, sag, ratio);
    const [nextX, nextY] = getSagPoint(start, end, sag, ratio + 0.01);
    return drawAt(
      x,
      y,
      drawItem(index),
      1,
      (Math.atan2(nextY - y, nextX - x) * 180) / Math.PI,
    );
  });
}

export function drawBunting(
  start: Point,
  end: Point,
  sag: number,
  colors: readonly string[],
): string {
  return (
    repeatAlongCord(
      start,
      end,
      sag,
      62,
      index => svg`
      <path d="M-27 0H27L0 60Z" fill="${getCyclicItem(colors, index)}"/>
      <path d="M0 0H27L0 60Z" fill="#00000014"/><circle cy="19" r="6" fill="#FFFFFF99"/>`,
    ) + drawCord(start, end, sag, darkenColor(getCyclicItem(colors, 0), 0.2))
  );
}

export function drawStringLights(
  start: Point,
  end: Point,
  sag: number,
  colors: readonly string[],
): string {
  return (
    drawCord(start, end, sag, '#FFE9A866', 2) +
    repeatAlongCord(start, end, sag, 46, index => {
      const color = getCyclicItem(colors, index);
      return drawAt(
        0,
        10,
        svg`${drawGlow(28, color, 0.8)}<ellipse rx="6" ry="8" fill="${lightenColor(color, 0.45)}"/>`,
      );
    })
  );
}
