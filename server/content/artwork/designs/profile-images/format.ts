import {
  drawAt,
  type Format,
  lightenColor,
  svg,
} from '../../pipeline/index.js';

/** A centred photo above the name; both zones lie inside the circle that networks crop to. */
export function createProfileFormat(
  photoCenterY: number,
  photoRadius: number,
): Format {
  return {
    width: 1080,
    height: 1080,
    photoZone: {
      x: 540 - photoRadius,
      y: photoCenterY - photoRadius,
      w: 2 * photoRadius,
      h: 2 * photoRadius,
    },
    safeZone: { x: 240, y: 800, w: 600, h: 136 },
  };
}

/** Draws a bust that fills the photo circle until the app covers it with the agent's photo. */
export function drawPhotoSilhouette(
  centerY: number,
  radius: number,
  color: string,
): string {
  return drawAt(
    540,
    centerY,
    svg`
    <circle r="100" fill="${lightenColor(color, 0.88)}"/>
    <g fill="${lightenColor(color, 0.55)}"><circle cy="-18" r="34"/><path d="M-66 75C-58 40-30 26 0 26S58 40 66 75A100 100 0 0 1-66 75Z"/></g>`,
    radius / 100,
  );
}
