import { detectScript, listGraphemes, type Script } from '../../utils/text';
import { measureText } from './measureText';

export interface TextBounds {
  width: number;
  maxHeight: number;
  maxFontSize: number;
  maxLineCount?: number;
}

/** Sizes are in the unit of the bounds. */
export interface TextLayout {
  lines: string[];
  fontSize: number;
  lineHeight: number;
  /** Upper estimate of the longest line's width. */
  width: number;
  height: number;
}

/** Typed line breaks become spaces when keeping them needs a smaller font than this. */
const MIN_FONT_SIZE_WITH_LINE_BREAKS = 22;

function splitLongWord(
  word: string,
  script: Script,
  maxWidthEm: number,
): string[] {
  if (measureText(word, script) <= maxWidthEm) {
    return [word];
  }
  return fillLines(listGraphemes(word), '', script, maxWidthEm);
}

function fillLines(
  pieces: string[],
  separator: string,
  script: Script,
  maxWidthEm: number,
): string[] {
  const separatorWidth = measureText(separator, script);
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const piece of pieces) {
    const pieceWidth = measureText(piece, script);
    if (lineWidth + separatorWidth + pieceWidth <= maxWidthEm) {
      lines[lines.length - 1] += separator + piece;
      lineWidth += separatorWidth + pieceWidth;
    } else {
      lines.push(piece);
      lineWidth = pieceWidth;
    }
  }
  return lines;
}

function layOutParagraphs(
  paragraphs: string[],
  script: Script,
  width: number,
  fontSize: number,
): TextLayout {
  const maxWidthEm = width / fontSize;
  const lines = paragraphs.flatMap(paragraph => {
    const words = paragraph
      .split(' ')
      .flatMap(word => splitLongWord(word, script, maxWidthEm));
    return fillLines(words, ' ', script, maxWidthEm);
  });
  const lineHeight = Math.ceil(fontSize * (script === 'latin' ? 1.25 : 1.45));
  return {
    lines,
    fontSize,
    lineHeight,
    width:
      fontSize * Math.max(0, ...lines.map(line => measureText(line, script))),
    height: lineHeight * lines.length,
  };
}

/** Binary search for the largest whole font size whose layout is within `bounds`. */
function fitParagraphs(
  paragraphs: string[],
  script: Script,
  bounds: TextBounds,
): TextLayout {
  const { width, maxHeight, maxFontSize, maxLineCount = Infinity } = bounds;
  let lowSize = 1;
  let highSize = Math.floor(maxFontSize);
  while (lowSize < highSize) {
    const fontSize = Math.ceil((lowSize + highSize) / 2);
    const layout = layOutParagraphs(paragraphs, script, width, fontSize);
    if (
      layout.height <= maxHeight &&
      layout.width <= width &&
      layout.lines.length <= maxLineCount
    ) {
      lowSize = fontSize;
    } else {
      highSize = fontSize - 1;
    }
  }
  return layOutParagraphs(paragraphs, script, width, lowSize);
}

/**
 * Breaks `text` into lines at the largest font size that fits `bounds`. It uses font metrics
 * rather than the platform's layout, so a thumbnail, the editor and the export agree.
 */
export function fitText(text: string, bounds: TextBounds): TextLayout {
  const script = detectScript(text);
  const paragraphs = text
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  const layout = fitParagraphs(paragraphs, script, bounds);
  return paragraphs.length > 1 &&
    layout.fontSize < MIN_FONT_SIZE_WITH_LINE_BREAKS
    ? fitParagraphs([paragraphs.join(' ')], script, bounds)
    : layout;
}
