import type { Format } from './types.js';

export const SQUARE: Format = {
  width: 1080,
  height: 1080,
  safeZone: { x: 36, y: 720, w: 1008, h: 324 },
};

/** 9:16, for a messenger's status or a story. */
export const STATUS: Format = {
  width: 1080,
  height: 1920,
  safeZone: { x: 48, y: 1330, w: 984, h: 440 },
};

/** The app draws the distributor's name, ARN and tagline above this y on fund designs. */
export const FUND_HEADER_HEIGHT = 90;
