/** Bars are drawn on a plot of this width, which stretches to the width of the chart. */
export const PLOT_WIDTH = 330;

const MAX_BAR_WIDTH = 56;
const MAX_BAR_GAP = 12;
/** The share of a bar's slot that is left empty, unless that exceeds MAX_BAR_GAP. */
const GAP_FRACTION = 0.26;
const MAX_CORNER_RADIUS = 4;

export interface BarSegment {
  /** Distances from the baseline. */
  start: number;
  end: number;
  /** The height of the whole bar, whose top is rounded. */
  barHeight: number;
}

/** One segment per bar for each series, stacked so that the tallest bar is `plotHeight` high. */
export function stackSegments(
  seriesValues: number[][],
  plotHeight: number,
): BarSegment[][] {
  const sumValues = (seriesCount: number, barIndex: number): number =>
    seriesValues
      .slice(0, seriesCount)
      .reduce((sum, values) => sum + Math.max(0, values[barIndex] ?? 0), 0);
  const totals = (seriesValues[0] ?? []).map((_, barIndex) =>
    sumValues(seriesValues.length, barIndex),
  );
  const scale = plotHeight / (Math.max(0, ...totals) || 1);
  return seriesValues.map((_, seriesIndex) =>
    totals.map((total, barIndex) => ({
      start: sumValues(seriesIndex, barIndex) * scale,
      end: sumValues(seriesIndex + 1, barIndex) * scale,
      barHeight: total * scale,
    })),
  );
}

/** The SVG path of one segment per bar, in a plot whose baseline is at y = 0. */
export function buildBarPath(segments: BarSegment[]): string {
  const slotWidth = PLOT_WIDTH / segments.length;
  const gap = Math.min(MAX_BAR_GAP, slotWidth * GAP_FRACTION);
  const width = Math.min(MAX_BAR_WIDTH, slotWidth - gap);
  const cornerRadius = Math.min(MAX_CORNER_RADIUS, width / 2);
  return segments
    .map(({ start, end, barHeight }, index) => {
      if (end <= start) {
        return '';
      }
      const left = index * slotWidth + (slotWidth - width) / 2;
      const right = left + width;
      // A segment that ends just below the top of its bar takes the rest of the corner.
      const radius = Math.max(
        0,
        Math.min(cornerRadius - (barHeight - end), end),
      );
      // The lower segment is drawn later and covers this overlap, which leaves no seam.
      const bottom = Math.max(0, start - cornerRadius);
      return (
        `M${left} ${-bottom}V${radius - end}Q${left} ${-end} ${left + radius} ${-end}` +
        `H${right - radius}Q${right} ${-end} ${right} ${radius - end}V${-bottom}Z`
      );
    })
    .join('');
}
