import {
  defineDesign,
  type Design,
  type DesignCategory,
  type DesignCopy,
  type DrawingContext,
  type Language,
  type Localized,
  type Markup,
  type Point,
  svg,
  type TextOptions,
} from '../pipeline/index.js';
import { layoutText } from '../pipeline/text.js';

/** English puts the short line before the name ("Happy Holi"); Hindi and Gujarati often put it after. */
export interface GreetingCopy {
  prefix?: string;
  name: string;
  suffix?: string;
  wish: string;
  /** Defaults to the prefix, name and suffix. */
  title?: string;
}

export interface GreetingStyle extends Pick<
  TextOptions,
  'box' | 'font' | 'fill' | 'align' | 'outline' | 'shadow'
> {
  /** The fill of the prefix or suffix. */
  accentFill: string;
  wishFill: string;
  wishLineCount?: number;
}

export interface GreetingContext extends DrawingContext<GreetingCopy> {
  /** Stacks the copy's lines in the middle of `style.box`. */
  drawGreeting: (style: GreetingStyle) => string;
}

interface GreetingDefinition extends Omit<
  Design,
  'category' | 'copy' | 'draw'
> {
  /** Defaults to `greeting`. */
  category?: DesignCategory;
  copy: Localized<GreetingCopy>;
  draw: (context: GreetingContext) => Markup;
}

type LineStyle = Omit<TextOptions, 'box'>;

interface FittedLine {
  text: string;
  style: LineStyle;
  fontSize: number;
  height: number;
  marginTop: number;
}

const LINE_GAP = 16;
const WISH_GAP_RATIO = 0.82;
const MIN_WISH_SIZE = 37;
const MAX_WISH_SIZE = 48;
const ACCENT_SIZE_RATIO = 0.54;

function getGreetingTitle({
  prefix,
  name,
  suffix,
  title,
}: GreetingCopy): string {
  return (
    title ??
    [prefix, name, suffix].filter(Boolean).join(' ').replaceAll('\n', ' ')
  );
}

function fitLine(
  text: string,
  language: Language,
  maxSize: Point,
  style: LineStyle,
  marginTop = LINE_GAP,
): FittedLine {
  const { fontSize, bounds } = layoutText(text, language, {
    ...style,
    box: [0, 0, ...maxSize],
  });
  return {
    text,
    style: { ...style, size: fontSize },
    fontSize,
    height: Math.ceil(bounds.h) + 1,
    marginTop,
  };
}

function getTotalHeight(lines: FittedLine[]): number {
  return lines.reduce((sum, line) => sum + line.marginTop + line.height, 0);
}

/** Sizes the lines to fill the box. They are spaced by their glyph outlines, which keeps every script tight. */
function fitGreetingLines(
  copy: GreetingCopy,
  language: Language,
  {
    box: [, , width, height],
    accentFill,
    wishFill,
    wishLineCount = 1,
    ...nameStyle
  }: GreetingStyle,
): FittedLine[] {
  const { align } = nameStyle;
  // The Gujarati conjuncts of the festive face fill in at the size of a prefix or suffix.
  const font =
    language === 'gu' && nameStyle.font === 'festive'
      ? 'rounded'
      : nameStyle.font;
  const maxSize: Point = [width, height];
  const wishSize = Math.min(MAX_WISH_SIZE, Math.max(MIN_WISH_SIZE, width / 19));
  const wish = fitLine(
    copy.wish,
    language,
    maxSize,
    {
      font: 'roundedMedium',
      fill: wishFill,
      align,
      size: wishSize,
      maxLines: wishLineCount,
    },
    wishSize * WISH_GAP_RATIO,
  );
  const fitLines = (size: number): FittedLine[] => {
    const fitAccent = (text: string | undefined): FittedLine[] =>
      text
        ? [
            fitLine(text, language, maxSize, {
              font,
              align,
              fill: accentFill,
              size: size * ACCENT_SIZE_RATIO,
            }),
          ]
        : [];
    const nameLines = copy.name
      .split('\n')
      .map(text => fitLine(text, language, maxSize, { ...nameStyle, size }));
    return [
      ...fitAccent(copy.prefix),
      ...nameLines,
      ...fitAccent(copy.suffix),
      wish,
    ];
  };
  let size = Math.min(
    ...copy.name
      .split('\n')
      .map(text => fitLine(text, language, maxSize, nameStyle).fontSize),
  );
  while (
    size > wishSize &&
    getTotalHeight(fitLines(size)) - LINE_GAP > height
  ) {
    size *= 0.96;
  }
  return fitLines(size);
}

function drawGreetingLines(
  { copy, language, drawText }: DrawingContext<GreetingCopy>,
  style: GreetingStyle,
): string {
  const [x, y, width, height] = style.box;
  const lines = fitGreetingLines(copy, language, style);
  const top = y + (height - getTotalHeight(lines) - LINE_GAP) / 2;
  return svg`${lines.map((line, index) => {
    const lineTop =
      top + getTotalHeight(lines.slice(0, index)) + line.marginTop;
    return drawText(line.text, {
      ...line.style,
      box: [x, lineTop, width, line.height],
    });
  })}`;
}

export function defineGreeting({
  copy,
  draw,
  ...metadata
}: GreetingDefinition): Design {
  const addTitle = (lines: GreetingCopy): GreetingCopy & DesignCopy => ({
    ...lines,
    title: getGreetingTitle(lines),
  });
  return defineDesign({
    category: 'greeting',
    ...metadata,
    copy: {
      en: addTitle(copy.en),
      hi: addTitle(copy.hi),
      gu: addTitle(copy.gu),
    },
    draw: context =>
      draw({
        ...context,
        drawGreeting: style => drawGreetingLines(context, style),
      }),
  });
}

/** A greeting for the occasion that has the same id. */
export function defineFestival(definition: GreetingDefinition): Design {
  return defineGreeting({
    ...definition,
    occasionId: definition.id,
    tags: ['festival', ...definition.tags],
  });
}
