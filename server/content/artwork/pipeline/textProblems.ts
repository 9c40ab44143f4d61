import type { Composition } from './design.js';
import { FUND_HEADER_HEIGHT } from './formats.js';
import type { DesignMetadata, Rectangle } from './types.js';

const MIN_FONT_SIZE = 16;

function hasIntersection(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

/** Returns one message for each violation of the rules for template text. */
export function findTextProblems(
  { format, regulation }: DesignMetadata,
  { safeZone, textBlocks: artworkBlocks, regulatoryBand }: Composition,
): string[] {
  const textBlocks = [
    ...artworkBlocks,
    ...(regulatoryBand ? [regulatoryBand.textBlock] : []),
  ];
  return textBlocks.flatMap(
    ({ text, bounds, fontSize, hasMissingGlyph }, index) => {
      const isOutsideCanvas =
        bounds.x < 0 ||
        bounds.y < 0 ||
        bounds.x + bounds.w > format.width ||
        bounds.y + bounds.h > format.height;
      const overlappedBlock = textBlocks
        .slice(0, index)
        .find(other => hasIntersection(bounds, other.bounds));
      const problems = [
        hasMissingGlyph && 'has a missing glyph',
        fontSize < MIN_FONT_SIZE &&
          `has font size ${fontSize}, below ${MIN_FONT_SIZE}`,
        isOutsideCanvas && 'leaves the canvas',
        hasIntersection(bounds, safeZone) && 'enters the safe zone',
        format.photoZone &&
          hasIntersection(bounds, format.photoZone) &&
          'enters the photo zone',
        regulation?.category === 'fund' &&
          bounds.y < FUND_HEADER_HEIGHT &&
          'enters the fund header',
        overlappedBlock && `overlaps "${overlappedBlock.text}"`,
      ];
      return problems.flatMap(problem =>
        problem ? [`"${text}" ${problem}`] : [],
      );
    },
  );
}
