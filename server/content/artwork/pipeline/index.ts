/** The drawing API for designs and motifs. */
export { defineDesign } from './design.js';
export * from './formats.js';
export * from './layout.js';
export * from './motion.js';
export * from './paint.js';
export { createSvgDocument, type Markup, svg } from './svg.js';
export type { TextOptions } from './text.js';
export * from './types.js';
