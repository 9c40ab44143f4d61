import { fitText } from '../../components/capture/fitText';

/** A name's maximum height as a multiple of its preferred font size. */
export const NAME_HEIGHT_RATIO = 1.85;
/** Fractions of the preferred font size below which a name wraps, and below which a word breaks. */
const MIN_SINGLE_LINE_FRACTION = 0.7;
const MIN_WHOLE_WORD_FRACTION = 0.35;

/** Prefers one line, then several lines of whole words. */
export function fitNameFontSize(
  name: string,
  width: number,
  preferredFontSize: number,
): number {
  const bounds = {
    width,
    maxHeight: preferredFontSize * NAME_HEIGHT_RATIO,
    maxFontSize: preferredFontSize,
  };
  const fitLine = (text: string): number =>
    fitText(text, { ...bounds, maxLineCount: 1 }).fontSize;
  const singleLineSize = fitLine(name);
  if (singleLineSize >= preferredFontSize * MIN_SINGLE_LINE_FRACTION) {
    return singleLineSize;
  }
  const wholeWordSize = Math.min(...name.split(/\s+/).map(fitLine));
  const maxFontSize = Math.max(
    wholeWordSize,
    preferredFontSize * MIN_WHOLE_WORD_FRACTION,
  );
  return fitText(name, { ...bounds, maxFontSize }).fontSize;
}
