import { SCREEN_GUTTER, spacing } from '../../../theme/metrics';

export const ROW_PADDING = 14;
export const COLUMN_GAP = spacing.xs;

/** The mean width of a digit or separator of an amount, at 13 dp. */
const CHARACTER_WIDTH = 7.4;
const MAX_FONT_SCALE = 2;
const MIN_COLUMN_LENGTH = 7;
/** Holds a year number, or its heading. */
const MIN_FIRST_COLUMN_LENGTH = 5;
/** Longer text in the first column wraps. */
const MAX_FIRST_COLUMN_LENGTH = 12;

/** Each column fits its longest value. */
export function getColumnWidths(rows: string[][], fontScale: number): number[] {
  return (rows[0] ?? []).map((_, index) => {
    const length = Math.max(
      index === 0 ? MIN_FIRST_COLUMN_LENGTH : MIN_COLUMN_LENGTH,
      ...rows.map(cells => cells[index]?.length ?? 0),
    );
    const shownLength =
      index === 0 ? Math.min(length, MAX_FIRST_COLUMN_LENGTH) : length;
    return shownLength * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  });
}

/** True when at least half of the last column is on the screen, which shows that the table scrolls sideways. */
export function isLastColumnVisible(
  columnWidths: number[],
  windowWidth: number,
): boolean {
  const lastWidth = columnWidths[columnWidths.length - 1] ?? 0;
  const lastColumnStart = columnWidths
    .slice(0, -1)
    .reduce((start, width) => start + width + COLUMN_GAP, ROW_PADDING);
  return lastColumnStart + lastWidth / 2 <= windowWidth - 2 * SCREEN_GUTTER;
}
