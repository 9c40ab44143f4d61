import { layoutText } from '../pipeline/text.js';
import {
  defineDesign,
  type Design,
  type DesignCopy,
  type DesignMetadata,
  type DrawingContext,
  type Localized,
  type Markup,
  svg,
  type TextOptions,
} from '../pipeline/index.js';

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

interface GreetingDefinition extends Omit<DesignMetadata, 'category'> {
  copy: Localized<GreetingCopy>;
  draw: (context: GreetingContext) => Markup;
}

const LINE_GAP = 16;
const WISH_MARGIN = 10;

export function getGreetingTitle({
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

export function drawGreetingLines(
  { copy, language, drawText }: DrawingContext<GreetingCopy>,
  {
    box: [x, y, width, height],
    accentFill,
    wishFill,
    wishLineCount = 1,
    ...nameStyle
  }: GreetingStyle,
): string {
  const { font, align } = nameStyle;
  const wishSize = Math.min(46, Math.max(34, height / 9.5));
  const fitLine = (
    text: string,
    maxHeight: number,
    style: Omit<TextOptions, 'box'>,
    marginTop = 0,
  ): FittedLine => {
    const { fontSize, bounds } = layoutText(text, language, {
      ...style,
      box: [x, y, width, maxHeight],
    });
    return {
      text,
      style: { ...style, size: fontSize },
      height: Math.ceil(bounds.h) + 1,
      marginTop,
    };
  };
  const wish = fitLine(
    copy.wish,
    height,
    {
      font: 'roundedMedium',
      fill: wishFill,
      align,
      size: wishSize,
      maxLines: wishLineCount,
    },
    WISH_MARGIN,
  );
  const headlineHeight = height - wish.height - WISH_MARGIN - 2 * LINE_GAP;
  const fitAccent = (text: string | undefined): FittedLine[] =>
    text
      ? [
          fitLine(text, Math.min(headlineHeight * 0.31, width * 0.17), {
            font,
            align,
            fill: accentFill,
          }),
        ]
      : [];
  const prefix = fitAccent(copy.prefix);
  const suffix = fitAccent(copy.suffix);
  const nameHeight = headlineHeight - getTotalHeight([...prefix, ...suffix]);
  const name = fitLine(copy.name, nameHeight, {
    ...nameStyle,
    lineHeight: language === 'en' ? 1 : 1.18,
  });
  const lines = [...prefix, name, ...suffix, wish];
  const top =
    y + (height - getTotalHeight(lines) - (lines.length - 1) * LINE_GAP) / 2;
  return svg`${lines.map((line, index) => {
    const lineTop =
      top +
      getTotalHeight(lines.slice(0, index)) +
      index * LINE_GAP +
      line.marginTop;
    return drawText(line.text, {
      ...line.style,
      box: [x, lineTop, width, line.height],
    });
  })}`;
}

interface FittedLine {
  text: string;
  style: Omit<TextOptions, 'box'>;
  height: number;
  marginTop: number;
}

function getTotalHeight(lines: FittedLine[]): number {
  return lines.reduce((sum, line) => sum + line.height + line.marginTop, 0);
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
    ...metadata,
    category: 'greeting',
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
