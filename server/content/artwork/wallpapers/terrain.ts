import { drawGlow } from '../motifs/light.js';
import {
  type Box,
  createClipPath,
  createLinearGradient,
  createRandom,
  drawAt,
  type GradientStop,
  lightenColor,
  type Point,
  repeatShape,
  scatterShapes,
  svg,
} from '../pipeline/index.js';
import { WALLPAPER_HEIGHT, WALLPAPER_WIDTH } from './types.js';

/** Fills the band from `top` to `bottom` with a vertical gradient. */
export function drawBand(
  stops: readonly GradientStop[],
  top = 0,
  bottom = WALLPAPER_HEIGHT,
): string {
  return svg`<rect y="${top}" width="${WALLPAPER_WIDTH}" height="${bottom - top}" fill="${createLinearGradient(stops)}"/>`;
}

/** Subdivides a polyline `depth` times, displacing each midpoint by up to `roughness` of the segment's length. */
function roughenLine(
  points: Point[],
  roughness: number,
  random: () => number,
  depth = 5,
): Point[] {
  if (depth === 0) {
    return points;
  }
  const subdivided = points.flatMap((start, index): Point[] => {
    const end = points[index + 1];
    if (!end) {
      return [start];
    }
    const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
    const offset = (random() - 0.5) * 2 * roughness;
    return [
      start,
      [
        start[0] + deltaX / 2 - deltaY * offset,
        start[1] + deltaY / 2 + deltaX * offset,
      ],
    ];
  });
  return roughenLine(subdivided, roughness, random, depth - 1);
}

export function formatPoints(points: Point[]): string {
  return points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ');
}

function getRidgeLine(yPositions: number[], seed: number): Point[] {
  const spacing = (WALLPAPER_WIDTH + 80) / (yPositions.length - 1);
  return roughenLine(
    yPositions.map((y, index) => [index * spacing - 40, y]),
    0.1,
    createRandom(seed),
  );
}

/** Draws a rough ridge through evenly spaced `yPositions`, shaded from its crest down to `bottom`. */
export function drawRidge(
  yPositions: number[],
  bottom: number,
  stops: readonly GradientStop[],
  seed = 1,
): string {
  return svg`<path d="M${formatPoints(getRidgeLine(yPositions, seed))}V${bottom}H-40Z" fill="${createLinearGradient(stops)}"/>`;
}

/** Draws a peak whose left face is lit; `colors` are the lit face, the shaded face and the haze at the base. */
export function drawPeak(
  [x, y]: Point,
  height: number,
  [litColor, shadeColor, hazeColor]: readonly [string, string, string],
  seed: number,
): string {
  const random = createRandom(seed);
  const baseY = y + height;
  const getEdge = (slope: number, roughness: number): Point[] =>
    roughenLine(
      [
        [x, y],
        [x + slope * height * 0.42, y + height * 0.46],
        [x + slope * height * 1.1, baseY],
      ],
      roughness,
      random,
      4,
    );
  const outline = formatPoints([
    ...getEdge(-1, 0.09).reverse(),
    ...getEdge(1, 0.09),
  ]);
  const gullies = repeatShape(9, index => {
    const top: Point = [
      x - (index + 1) * height * 0.055,
      y + (index + 1) * height * 0.075 + random() * 40,
    ];
    const tip: Point = [
      top[0] + (random() - 0.6) * 110,
      top[1] + height * (0.16 + random() * 0.2),
    ];
    return svg`<path d="M${formatPoints(roughenLine([top, tip, [top[0] + 34, top[1] + 50], top], 0.14, random, 3))}Z"/>`;
  });
  return svg`
    <g clip-path="${createClipPath(svg`<path d="M${outline}Z"/>`)}">
      ${drawBand([litColor, litColor, hazeColor], y - 20, baseY)}<g fill="${shadeColor}" fill-opacity=".45">${gullies}</g>
      <path d="M${x} ${y - 20}L${formatPoints(getEdge(0.1, 0.24))}H1200V${y - 20}Z" fill="${createLinearGradient([shadeColor, shadeColor, hazeColor])}"/>
    </g>`;
}

/** Draws a deodar 100 high that stands on the origin. */
function drawDeodar(color: string): string {
  const tiers = repeatShape(8, index => {
    const halfWidth = 4 + index * 2.9;
    return svg`M0 ${-102 + index * 9}q${halfWidth * 0.4} 16 ${halfWidth} 21l${-halfWidth} -3l${-halfWidth} 3q${halfWidth * 0.6} -5 ${halfWidth} -21Z`;
  });
  return svg`<path d="${tiers}M-1.5-30h3V10h-3Z" fill="${color}"/>`;
}

/** Draws a forested slope from `leftY` to `rightY`, with the ground below it filled. */
export function drawForest(
  [leftY, rightY]: Point,
  treeHeight: number,
  stops: readonly [string, string],
): string {
  const random = createRandom(treeHeight);
  const treeCount = Math.ceil(6200 / treeHeight);
  return svg`
    <path d="M0 ${leftY - treeHeight * 0.2}L1080 ${rightY - treeHeight * 0.2}V1920H0Z" fill="${createLinearGradient([stops[0], [stops[0], 0.3], [stops[1], 0.7]])}"/>
    ${repeatShape(treeCount + 1, index => {
      const ratio = index / treeCount;
      return drawAt(
        ratio * 1080 + random() * 12,
        leftY + (rightY - leftY) * ratio,
        drawDeodar(stops[0]),
        (treeHeight / 100) * (0.55 + random() * 0.6),
      );
    })}`;
}

/** Draws `content` reflected in water whose surface is at `waterY`. */
export function drawReflection(
  content: string,
  waterY: number,
  opacity: number,
): string {
  return svg`<g transform="translate(0 ${2 * waterY}) scale(1 -1)" opacity="${opacity}">${content}</g>`;
}

/** Draws a column of glints on water that widens from (`x`, `top`) down to `bottom`. */
export function drawGlints(
  x: number,
  top: number,
  bottom: number,
  width: number,
  color: string,
): string {
  const random = createRandom(top);
  const count = Math.round((bottom - top) / 9);
  return repeatShape(count, index => {
    const ratio = index / count;
    return svg`<ellipse cx="${x + (random() - 0.5) * width * (0.4 + ratio)}" cy="${top + 4 + ratio ** 1.25 * (bottom - top)}" rx="${width * (0.08 + random() * 0.34)}" ry="${1.4 + ratio * 2.6}" fill="${color}" fill-opacity="${0.85 - ratio * 0.75}"/>`;
  });
}

/** Draws thin streaks of cloud inside `box`. */
export function drawCloudStreaks(
  box: Box,
  count: number,
  color: string,
): string {
  return scatterShapes({ box, count, seed: count }, (_, random) =>
    drawAt(
      0,
      0,
      svg`<path d="M-220 0Q-120-8-70-20Q-20-34 30-18Q110-14 220 0Q0 14-220 0ZM-60 26Q60 6 260 26Q90 34-60 26Z" fill="${color}"/>`,
      0.5 + random() * 0.8,
    ),
  );
}

export function drawSun(
  x: number,
  y: number,
  radius: number,
  color: string,
): string {
  return drawAt(
    x,
    y,
    svg`${drawGlow(radius * 4.4, color, 0.75)}<circle r="${radius}" fill="${lightenColor(color, 0.55)}"/>`,
  );
}

/** Draws a wooden boat 340 long with a standing boatman; the origin is on the waterline. */
export function drawBoat(color: string): string {
  return svg`
    <g fill="${color}"><path d="M-176-44Q-110-18 0-18T176-50Q140 6 70 6H-80Q-140 2-176-44Z"/><circle cx="78" cy="-128" r="11"/>
    <path d="M68-116H88L94-66L98-18H88L80-58L70-18H60L66-68Z"/><path d="M-80-18Q-80-74-30-74T20-18Z"/></g>
    <path d="M118-170L140 14M84-108L124-112M84-100L128-88" stroke="${color}" stroke-width="5"/>`;
}
