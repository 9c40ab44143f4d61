import {
  drawRegulatoryBand,
  getRegulatoryBandHeight,
} from './regulatoryBand.js';
import { createSvgDocument, type Markup, svg } from './svg.js';
import { layoutText, type TextBlock } from './text.js';
import type {
  Design,
  DesignCopy,
  DesignMetadata,
  DrawingContext,
  Language,
  Localized,
  Rectangle,
} from './types.js';

interface DesignDefinition<Copy> extends DesignMetadata {
  copy: Localized<Copy>;
  /** Returns the layers from back to front. */
  draw: (context: DrawingContext<Copy>) => Markup;
}

export interface Composition {
  document: string;
  safeZone: Rectangle;
  textBlocks: TextBlock[];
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

/** Creates a context whose `drawText` appends to the returned `textBlocks`. */
export function createDrawingContext(
  { format, regulation }: DesignMetadata,
  language: Language,
): Omit<DrawingContext<never>, 'copy'> & { textBlocks: TextBlock[] } {
  const textBlocks: TextBlock[] = [];
  return {
    language,
    width: format.width,
    height: format.height,
    safeZone: {
      ...format.safeZone,
      y: format.safeZone.y - getRegulatoryBandHeight(regulation),
    },
    textBlocks,
    drawText: (text, options) => {
      const block = layoutText(text, language, options);
      textBlocks.push(block);
      return block.markup;
    },
  };
}

export function composeDesign(design: Design, language: Language): Composition {
  const context = createDrawingContext(design, language);
  const artwork = design.draw(context);
  const band = design.regulation
    ? drawRegulatoryBand(design.regulation, context)
    : '';
  return {
    document: createSvgDocument(context.width, context.height, artwork + band),
    safeZone: context.safeZone,
    textBlocks: context.textBlocks,
  };
}
