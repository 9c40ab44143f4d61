import {
  FONT_FACES,
  type FontFace,
  type FontRole,
  measureLine,
} from './fonts.js';
import { escapeXml, svg } from './svg.js';
import type { Box, Language, Rectangle } from './types.js';

export interface TextOptions {
  /** The glyph outlines stay inside this box. */
  box: Box;
  font: FontRole;
  fill: string;
  /** The maximum font size. Without it, the text fills the box. */
  size?: number;
  align?: 'left' | 'center' | 'right';
  verticalAlign?: 'top' | 'middle' | 'bottom';
  /** Wraps at spaces into at most this many lines. Text with `\n` breaks only there. */
  maxLines?: number;
  /** The baseline distance as a multiple of the font size; the default depends on the script. */
  lineHeight?: number;
  outline?: { color: string; width: number };
  /** A hard-edged copy below the text. */
  shadow?: { color: string; offset: number };
  /** A rounded label that follows the text's size and extends past `box` by its padding. */
  pill?: { fill: string; paddingX: number; paddingY: number };
}

export interface TextBlock {
  text: string;
  bounds: Rectangle;
  fontSize: number;
  hasMissingGlyph: boolean;
  markup: string;
}

interface FittedLines {
  lines: string[];
  fontSize: number;
}

const LINE_HEIGHTS = { en: 1.18, hi: 1.38, gu: 1.38 };
const ALIGNMENT_RATIOS = {
  left: 0,
  top: 0,
  center: 0.5,
  middle: 0.5,
  right: 1,
  bottom: 1,
};

/** Splits `text` into `lineCount` lines of about equal character count. */
function balanceLines(text: string, lineCount: number): string[] {
  const spaceIndexes = [...text.matchAll(/ /g)].map(match => match.index);
  if (lineCount === 1 || spaceIndexes.length === 0) {
    return [text];
  }
  const idealIndex = text.length / lineCount;
  const breakIndex = spaceIndexes.reduce((best, index) =>
    Math.abs(index - idealIndex) < Math.abs(best - idealIndex) ? index : best,
  );
  return [
    text.slice(0, breakIndex),
    ...balanceLines(text.slice(breakIndex + 1), lineCount - 1),
  ];
}

/** The size of a block of lines at font size 1. `ascent` is the first baseline's offset. */
function measureBlock(
  lines: string[],
  face: FontFace,
  lineHeight: number,
): { width: number; height: number; ascent: number } {
  const metrics = lines.map(line => measureLine(line, face));
  const ascent = metrics[0]?.ascent ?? 0;
  return {
    width: Math.max(...metrics.map(line => line.width)),
    height:
      ascent + (lines.length - 1) * lineHeight + (metrics.at(-1)?.descent ?? 0),
    ascent,
  };
}

/** Chooses the wrapping with the largest font size, and the fewest lines among equals. */
function fitLines(
  text: string,
  face: FontFace,
  lineHeight: number,
  options: TextOptions,
): FittedLines {
  const { box, size = Infinity, maxLines = 1 } = options;
  let best: FittedLines = { lines: [], fontSize: 0 };
  for (
    let lineCount = 1;
    lineCount <= maxLines && best.fontSize < size;
    lineCount++
  ) {
    const lines = text.includes('\n')
      ? text.split('\n')
      : balanceLines(text, lineCount);
    const { width, height } = measureBlock(lines, face, lineHeight);
    const fontSize = Math.floor(
      Math.min(size, box[2] / width, box[3] / height),
    );
    if (fontSize > best.fontSize) {
      best = { lines, fontSize };
    }
  }
  return best;
}

/** Pango lowers a Latin run inside an Indic one to a shared hanging baseline, unless it is a span of its own. */
function serializeLine(line: string, language: Language): string {
  if (language === 'en') {
    return escapeXml(line);
  }
  return line
    .split(/([A-Za-z][A-Za-z\d ,.:]*)/)
    .map((run, index) =>
      index % 2 === 1 ? `<tspan>${run}</tspan>` : escapeXml(run),
    )
    .join('');
}

function paintText(
  elements: string,
  bounds: Rectangle,
  { fill, outline, shadow, pill }: TextOptions,
): string {
  const strokeWidth = 2 * (outline?.width ?? 0);
  return svg`${[
    pill !== undefined &&
      svg`<rect x="${bounds.x - pill.paddingX}" y="${bounds.y - pill.paddingY}" width="${bounds.w + 2 * pill.paddingX}" height="${bounds.h + 2 * pill.paddingY}" rx="${bounds.h / 2 + pill.paddingY}" fill="${pill.fill}"/>`,
    shadow !== undefined &&
      svg`<g transform="translate(0 ${shadow.offset})" fill="${shadow.color}" stroke="${shadow.color}" stroke-width="${strokeWidth}">${elements}</g>`,
    outline !== undefined &&
      svg`<g fill="${outline.color}" stroke="${outline.color}" stroke-width="${strokeWidth}">${elements}</g>`,
    svg`<g fill="${fill}">${elements}</g>`,
  ]}`;
}

/** Fits `text` into `options.box` with the face that `options.font` has for `language`. */
export function layoutText(
  text: string,
  language: Language,
  options: TextOptions,
): TextBlock {
  const {
    box,
    align = 'center',
    verticalAlign = 'middle',
    lineHeight = LINE_HEIGHTS[language],
  } = options;
  const face = FONT_FACES[options.font][language];
  const { lines, fontSize } = fitLines(text, face, lineHeight, options);
  const block = measureBlock(lines, face, lineHeight);
  const getLeftEdge = (width: number): number =>
    box[0] + (box[2] - width * fontSize) * ALIGNMENT_RATIOS[align];
  const bounds = {
    x: getLeftEdge(block.width),
    y:
      box[1] +
      (box[3] - block.height * fontSize) * ALIGNMENT_RATIOS[verticalAlign],
    w: block.width * fontSize,
    h: block.height * fontSize,
  };
  const elements = lines.map((line, index) => {
    const { left, width } = measureLine(line, face);
    const x = getLeftEdge(width) - left * fontSize;
    const y = bounds.y + (block.ascent + index * lineHeight) * fontSize;
    // An unquoted family name that ends in a digit is invalid CSS and falls back silently.
    // Without xml:space, the renderer drops a space at the end of a tspan.
    return svg`<text x="${x}" y="${y}" font-family="'${face.family}'" font-weight="${face.weight}" font-size="${fontSize}" xml:space="preserve">${serializeLine(line, language)}</text>`;
  });
  return {
    text,
    bounds,
    fontSize,
    hasMissingGlyph: lines.some(
      line => measureLine(line, face).hasMissingGlyph,
    ),
    markup: paintText(elements.join(''), bounds, options),
  };
}
