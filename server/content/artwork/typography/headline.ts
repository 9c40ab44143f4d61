import { drawCheckMark } from '../motifs/emblems.js';
import {
  type Box,
  drawAt,
  type DrawingContext,
  type Language,
  type Point,
  svg,
  type TextOptions,
} from '../pipeline/index.js';
import { layoutText } from '../pipeline/text.js';

type TextContext<Copy> = Pick<
  DrawingContext<Copy>,
  'copy' | 'drawText' | 'language'
>;
type Alignment = NonNullable<TextOptions['align']>;
type ColorPair = readonly [string, string];

/** Draws `copy.label` on a pill whose left edge, centre or right edge is at `x`. */
export function drawLabel(
  { copy, drawText }: TextContext<{ label: string }>,
  [x, y]: Point,
  [fill, pillColor]: ColorPair,
  align: Alignment = 'left',
): string {
  const width = 560;
  const paddingX = 24;
  const left = {
    left: x + paddingX,
    center: x - width / 2,
    right: x - width - paddingX,
  }[align];
  return drawText(copy.label, {
    box: [left, y, width, 40],
    font: 'sansBold',
    size: 28,
    fill,
    align,
    pill: { fill: pillColor, paddingX, paddingY: 12 },
  });
}

/** Large type sets tighter than the default; the serif faces have short vowel signs. */
export function getDisplayLineHeight(
  font: TextOptions['font'],
  language: Language,
): number {
  return language === 'en' || font === 'serif' ? 1.04 : 1.2;
}

/** Capitals, digits, tall Latin letters, and Indic signs that are written above the line. */
const ASCENDER_PATTERN =
  /[A-Z\dbdfhijklt]|[\u0901\u0902\u093F\u0940\u0945-\u094C\u0A82\u0ABF\u0AC0\u0AC5-\u0ACC]/;

/** Text is placed by its outlines, so a first line without an ascender needs a wider gap above it. */
function hasAscender(text: string): boolean {
  return ASCENDER_PATTERN.test(text.split('\n')[0] ?? '');
}

interface HeadlineOptions {
  box: Box;
  font: TextOptions['font'];
  /** The colours of `copy.lead` and `copy.accent`. */
  colors: ColorPair;
  align?: Alignment;
}

/** Draws `copy.lead` on one line, above a larger `copy.accent`. */
export function drawHeadline(
  { copy, drawText, language }: TextContext<{ lead: string; accent: string }>,
  {
    box: [x, y, width, height],
    font: preferredFont,
    colors,
    align = 'left',
  }: HeadlineOptions,
): string {
  // The festive Hindi and Gujarati faces are hard to read in whole sentences.
  const font =
    preferredFont === 'festive' && language !== 'en'
      ? 'rounded'
      : preferredFont;
  const leadHeight = height * (copy.accent.includes('\n') ? 0.24 : 0.36);
  const gap = height * (hasAscender(copy.accent) ? 0.08 : 0.14);
  return (
    drawText(copy.lead, {
      box: [x, y, width, leadHeight],
      font,
      size: leadHeight * 0.95,
      fill: colors[0],
      align,
      verticalAlign: 'bottom',
    }) +
    drawText(copy.accent, {
      box: [x, y + leadHeight + gap, width, height - leadHeight - gap],
      font,
      fill: colors[1],
      align,
      verticalAlign: 'top',
      lineHeight: getDisplayLineHeight(font, language),
    })
  );
}

/** Draws `copy.points` as ticked rows that share the height of `box` and one font size. */
export function drawChecklist(
  { copy, drawText, language }: TextContext<{ points: string[] }>,
  [x, y, width, height]: Box,
  [fill, tickColor]: ColorPair,
): string {
  const rowHeight = height / copy.points.length;
  const radius = rowHeight * 0.32;
  const indent = radius * 2 + 16;
  const getRowOptions = (top: number, size: number): TextOptions => ({
    box: [x + indent, top + 3, width - indent, rowHeight - 6],
    font: 'sansBold',
    size,
    fill,
    align: 'left',
  });
  const sharedSize = Math.min(
    ...copy.points.map(
      point =>
        layoutText(point, language, getRowOptions(y, rowHeight * 0.54))
          .fontSize,
    ),
  );
  return svg`${copy.points.map((point, index) => {
    const top = y + index * rowHeight;
    return svg`
      ${drawAt(x + radius, top + rowHeight / 2, svg`<circle r="${radius}" fill="${tickColor}"/>${drawAt(0, 0, drawCheckMark('#FFFFFF'), radius / 80)}`)}
      ${drawText(point, getRowOptions(top, sharedSize))}`;
  })}`;
}

/** Draws `copy.body` in the reading typeface. */
export function drawBody(
  { copy, drawText }: TextContext<{ body: string }>,
  box: Box,
  fill: string,
  align: Alignment = 'left',
  size = 32,
): string {
  return drawText(copy.body, {
    box,
    font: 'sans',
    size,
    fill,
    align,
    verticalAlign: 'top',
  });
}
