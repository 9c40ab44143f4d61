import { BT709_FILTER } from '../../../src/utils/ffmpeg.js';
import type { Composition } from './design.js';
import { FRAME_RATE } from './renderScene.js';
import { createSvgDocument, svg } from './svg.js';
import type { Rectangle } from './types.js';

/** A video's text enters within this time. */
export const INTRO_SECONDS = 2;
const ENTRANCE_SECONDS = 0.6;
const ENTRANCE_DISTANCE = 48;
/** Room around a text block's bounds for its shadow, outline or pill. */
const TEXT_MARGIN = 40;

export interface Overlay {
  document: string;
  x: number;
  y: number;
  /** null for an overlay that is visible from the first frame. */
  startSeconds: number | null;
}

function createOverlay(
  markup: string,
  bounds: Rectangle,
  startSeconds: number | null,
): Overlay {
  // yuv420p has one chroma sample for two pixels, so ffmpeg positions overlays at even coordinates.
  const roundToEven = (value: number): number => 2 * Math.round(value / 2);
  const x = roundToEven(bounds.x - TEXT_MARGIN);
  const y = roundToEven(bounds.y - TEXT_MARGIN);
  const document = createSvgDocument(
    roundToEven(bounds.w + 2 * TEXT_MARGIN),
    roundToEven(bounds.h + 2 * TEXT_MARGIN),
    svg`<g transform="translate(${-x} ${-y})">${markup}</g>`,
  );
  return { document, x, y, startSeconds };
}

export function createOverlays({
  textBlocks,
  regulatoryBand,
}: Composition): Overlay[] {
  const delaySeconds = (INTRO_SECONDS - ENTRANCE_SECONDS) / textBlocks.length;
  return [
    ...textBlocks.map(({ markup, bounds }, index) =>
      createOverlay(markup, bounds, index * delaySeconds),
    ),
    ...(regulatoryBand
      ? [createOverlay(regulatoryBand.markup, regulatoryBand.bounds, null)]
      : []),
  ];
}

/** Input 0 is the scene and input n is overlay n - 1, which fades in while it rises into position. */
export function buildFilterGraph(overlays: Overlay[]): string {
  const overlayFilters = overlays.map(({ x, y, startSeconds }, index) => {
    const convert = BT709_FILTER.replace('yuv420p', 'yuva420p');
    const fade =
      startSeconds === null
        ? ''
        : `,loop=${INTRO_SECONDS * FRAME_RATE}:1,fade=in:st=${startSeconds}:d=${ENTRANCE_SECONDS}:alpha=1`;
    const rise =
      startSeconds === null
        ? ''
        : `+${ENTRANCE_DISTANCE}*pow(1-clip((t-${startSeconds})/${ENTRANCE_SECONDS},0,1),3)`;
    return `[${index + 1}]${convert}${fade}[text${index}];[layer${index}][text${index}]overlay=${x}:'${y}${rise}'[layer${index + 1}]`;
  });
  return ['[0]null[layer0]', ...overlayFilters].join(';');
}
