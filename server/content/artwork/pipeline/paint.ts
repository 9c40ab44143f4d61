import { registerDefinition, svg } from './svg.js';

/** A colour (evenly spaced), or a colour and its offset from 0 to 1. `#RRGGBBAA` is allowed. */
export type GradientStop = string | readonly [color: string, offset: number];

const GRADIENT_VECTORS = {
  down: 'x2="0" y2="1"',
  right: 'x2="1" y2="0"',
  diagonal: 'x2="1" y2="1"',
};

function serializeStops(stops: readonly GradientStop[]): string {
  return svg`${stops.map((stop, index) => {
    const [color, offset] =
      typeof stop === 'string' ? [stop, index / (stops.length - 1)] : stop;
    return svg`<stop offset="${offset}" stop-color="${color}"/>`;
  })}`;
}

/** Returns a `fill` or `stroke` value that spans the painted shape's bounding box. */
export function createLinearGradient(
  stops: readonly GradientStop[],
  direction: keyof typeof GRADIENT_VECTORS = 'down',
): string {
  return registerDefinition(
    'linearGradient',
    GRADIENT_VECTORS[direction],
    serializeStops(stops),
  );
}

/** `centerX`, `centerY` and `radius` are fractions of the painted shape's bounding box. */
export function createRadialGradient(
  stops: readonly GradientStop[],
  centerX = 0.5,
  centerY = 0.5,
  radius = 0.5,
): string {
  return registerDefinition(
    'radialGradient',
    `cx="${centerX}" cy="${centerY}" r="${radius}"`,
    serializeStops(stops),
  );
}

/** Returns a `fill` value that repeats `tile` every `width` by `height` units. */
export function createPattern(
  width: number,
  height: number,
  tile: string,
  rotation = 0,
): string {
  return registerDefinition(
    'pattern',
    `width="${width}" height="${height}" patternUnits="userSpaceOnUse" patternTransform="rotate(${rotation})"`,
    tile,
  );
}

/** Returns a `clip-path` value. */
export function createClipPath(shape: string): string {
  return registerDefinition('clipPath', '', shape);
}

/** Interpolates two `#RRGGBB` colours; `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, '#FFFFFF', ratio);
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, '#1A0510', ratio);
}

export const GOLD = createLinearGradient(['#FFF3C4', '#FBD268', '#EDA92F']);
export const BRASS = createLinearGradient(
  ['#B9741A', ['#FFE08A', 0.35], ['#F2B53C', 0.6], '#A8600F'],
  'right',
);
