import type { Language } from '../../../src/schemas/common.js';
import type { Markup } from './svg.js';
import type { TextOptions } from './text.js';

export { type Language, LANGUAGES } from '../../../src/schemas/common.js';

export type Localized<Value> = Record<Language, Value>;

export interface Rectangle {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** A rectangle in canvas pixels, in the compact form that designs use. */
export type Box = readonly [x: number, y: number, w: number, h: number];
export type Point = readonly [x: number, y: number];

export interface Format {
  width: number;
  height: number;
  /** The area in which the app draws the heading, message and brand. */
  safeZone: Rectangle;
  /** Profile images only: the circle in which the app draws the photo. */
  photoZone?: Rectangle;
}

export type DesignCategory =
  | 'dp'
  | 'cover'
  | 'marketing'
  | 'greeting'
  | 'recruitment'
  | 'coronavirus'
  | 'plan';

export type RegulatoryNote = 'bonus' | 'tax' | 'unit-linked' | 'guarantee';

export interface Regulation {
  category: 'insurance' | 'plan' | 'fund';
  planUin?: string;
  notes?: RegulatoryNote[];
}

export interface DesignCopy {
  /** The template's name in the gallery. */
  title: string;
}

export interface DrawingContext<Copy> {
  copy: Copy;
  language: Language;
  width: number;
  height: number;
  /** The format's safe zone, moved up by the regulatory band if there is one. */
  safeZone: Rectangle;
  /** Fits `text` into `options.box` and records its bounds. Never transform the result. */
  drawText: (text: string, options: TextOptions) => string;
}

/** What the gallery needs to know about a poster or a video. */
export interface DesignMetadata {
  id: string;
  category: DesignCategory;
  format: Format;
  /** Search words in any script, and the tags that the app filters by. */
  tags: string[];
  occasionId?: string;
  regulation?: Regulation;
}

/** The moving scene of a video. It has no text, so the three languages share its render. */
export interface Animation {
  drawBackdrop: () => Markup;
  /** Draws the moving parts. `phase` runs from 0 to 1 in one loop, and both ends must look the same. */
  drawFrame: (phase: number) => Markup;
  /** Still parts in front of the moving ones. */
  drawForeground?: () => Markup;
}

export interface Design extends DesignMetadata {
  /** Makes the design a video. `draw` then draws only text, which enters line by line. */
  animation?: Animation;
  copy: Localized<DesignCopy>;
  draw: (context: Omit<DrawingContext<never>, 'copy'>) => string;
}
