import type { Localized } from '../pipeline/index.js';

/** The coordinate system of every wallpaper. The top quarter stays calm, behind the clock. */
export const WALLPAPER_WIDTH = 1080;
export const WALLPAPER_HEIGHT = 1920;

export interface Wallpaper {
  id: string;
  category: 'nature' | 'heritage' | 'festive' | 'patterns' | 'abstract';
  titles: Localized<string>;
  draw: () => string;
}
