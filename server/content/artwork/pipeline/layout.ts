import { type Markup, svg } from './svg.js';
import type { Box, Point } from './types.js';

/** Draws `content`, which is designed around the origin, at (`x`, `y`). `rotation` is in degrees. */
export function drawAt(
  x: number,
  y: number,
  content: Markup,
  scale = 1,
  rotation = 0,
): string {
  return svg`<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})">${content}</g>`;
}

/** Reflects `content` across the vertical line at `axisX`. */
export function flipShape(content: Markup, axisX = 0): string {
  return svg`<g transform="translate(${2 * axisX} 0) scale(-1 1)">${content}</g>`;
}

/** Draws `content` and its reflection across the vertical line at `axisX`. */
export function mirrorShape(content: Markup, axisX = 0): string {
  return svg`${content}${flipShape(content, axisX)}`;
}

export function repeatShape(
  count: number,
  drawItem: (index: number) => Markup,
): string {
  return svg`${Array.from({ length: count }, (_, index) => drawItem(index))}`;
}

/** Draws `count` evenly rotated copies of `content` around the origin. */
export function repeatAround(
  count: number,
  content: string | ((index: number) => Markup),
): string {
  return repeatShape(
    count,
    index =>
      svg`<g transform="rotate(${(360 * index) / count})">${typeof content === 'string' ? content : content(index)}</g>`,
  );
}

/** Returns the item at `index`, wrapping past the end of `items`. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} of ${items.length} items`);
  }
  return item;
}

/** `angle` is in degrees, clockwise from the top. */
export function getPolarPoint(radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

/** The point at `ratio` (0 to 1) of a parabola from `start` to `end` whose middle drops by `sag`. */
export function getSagPoint(
  start: Point,
  end: Point,
  sag: number,
  ratio: number,
): Point {
  return [
    start[0] + (end[0] - start[0]) * ratio,
    start[1] + (end[1] - start[1]) * ratio + 4 * sag * ratio * (1 - ratio),
  ];
}

/** A deterministic generator of numbers in [0, 1), so that content hashes are stable. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 104729) % modulus;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

export interface ScatterOptions {
  box: Box;
  count: number;
  seed?: number;
  /** Positions inside these boxes are skipped, typically to keep text clear. */
  exclude?: Box[];
}

/** Draws up to `count` shapes, each designed around the origin, spread evenly over `box`. */
export function scatterShapes(
  {
    box: [left, top, width, height],
    count,
    seed = 1,
    exclude = [],
  }: ScatterOptions,
  drawItem: (index: number, random: () => number) => Markup,
): string {
  const random = createRandom(seed);
  const columnCount = Math.max(
    1,
    Math.round(Math.sqrt((count * width) / height)),
  );
  const rowCount = Math.ceil(count / columnCount);
  return repeatShape(count, index => {
    const x = left + (((index % columnCount) + random()) * width) / columnCount;
    const y =
      top + ((Math.floor(index / columnCount) + random()) * height) / rowCount;
    const isExcluded = exclude.some(
      ([boxX, boxY, w, h]) =>
        x > boxX && x < boxX + w && y > boxY && y < boxY + h,
    );
    return !isExcluded && drawAt(x, y, drawItem(index, random));
  });
}
