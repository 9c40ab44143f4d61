import { layoutRegulatoryBand, type RegulatoryBand } from './regulatoryBand.js';
import { createSvgDocument, type Markup, svg } from './svg.js';
import { layoutText, type TextBlock, type TextOptions } from './text.js';
import type {
  Design,
  DesignCopy,
  DrawingContext,
  Language,
  Localized,
  Rectangle,
} from './types.js';

interface DesignDefinition<Copy> extends Omit<Design, 'copy' | 'draw'> {
  copy: Localized<Copy>;
  /** Returns the layers from back to front. */
  draw: (context: DrawingContext<Copy>) => Markup;
}

export interface Composition {
  document: string;
  safeZone: Rectangle;
  textBlocks: TextBlock[];
  regulatoryBand: RegulatoryBand | null;
}

/** Binds a design's copy to its `draw` function, so that designs with different copy share one type. */
export function defineDesign<Copy extends DesignCopy>(
  definition: DesignDefinition<Copy>,
): Design {
  return {
    ...definition,
    draw: context =>
      svg`${definition.draw({ ...context, copy: definition.copy[context.language] })}`,
  };
}

/** Draws `design` in `language`. The document of a video is its first frame with all of its text. */
export function composeDesign(design: Design, language: Language): Composition {
  const { format, regulation, animation } = design;
  const { width, height } = format;
  const regulatoryBand = regulation
    ? layoutRegulatoryBand(regulation, language, format)
    : null;
  const safeZone = {
    ...format.safeZone,
    y: format.safeZone.y - (regulatoryBand?.bounds.h ?? 0),
  };
  const textBlocks: TextBlock[] = [];
  const drawText = (text: string, options: TextOptions): string => {
    const block = layoutText(text, language, options);
    textBlocks.push(block);
    return block.markup;
  };
  const layers = [
    animation
      ? [
          animation.drawBackdrop(),
          animation.drawFrame(0),
          animation.drawForeground?.() ?? '',
        ]
      : '',
    design.draw({ language, width, height, safeZone, drawText }),
    regulatoryBand?.markup ?? '',
  ];
  return {
    document: createSvgDocument(width, height, svg`${layers}`),
    safeZone,
    textBlocks,
    regulatoryBand,
  };
}
