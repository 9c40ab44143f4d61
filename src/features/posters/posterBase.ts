import type { Template } from '../../api/endpoints/templates';
import type { FilePath, PixelSize } from '../../platform/types';

export interface OwnPicture extends PixelSize {
  path: FilePath;
}

/** What a poster is drawn on: a template, or a picture from the agent's phone. */
export type PosterBase =
  | { template: Template; picture?: undefined }
  | { picture: OwnPicture; template?: undefined };

/** The geometry and rules of a poster, in image pixels. */
export type PosterCanvas = Pick<
  Template,
  | 'width'
  | 'height'
  | 'safeZone'
  | 'safeZoneTone'
  | 'photoZone'
  | 'regulatoryCategory'
  | 'category'
  | 'language'
>;

const PICTURE_SHORT_SIDE = 1080;
const PICTURE_MAX_LONG_SIDE = 2400;
const PICTURE_SAFE_ZONE = { w: 1008, h: 324, margin: 36 };

function getPictureCanvas(picture: PixelSize): PosterCanvas {
  const scale = PICTURE_SHORT_SIDE / Math.min(picture.width, picture.height);
  const width = Math.min(
    Math.round(picture.width * scale),
    PICTURE_MAX_LONG_SIDE,
  );
  const height = Math.min(
    Math.round(picture.height * scale),
    PICTURE_MAX_LONG_SIDE,
  );
  const { w, h, margin } = PICTURE_SAFE_ZONE;
  return {
    width,
    height,
    safeZone: { x: (width - w) / 2, y: height - h - margin, w, h },
    safeZoneTone: 'mixed',
    photoZone: null,
    regulatoryCategory: null,
    category: 'greeting',
    language: 'en',
  };
}

/** False for a profile image and a cover, whose layout is fixed. */
export function isPoster({ photoZone, category }: PosterCanvas): boolean {
  return photoZone === null && category !== 'cover';
}

export function isInsuranceMaterial({
  regulatoryCategory,
}: PosterCanvas): boolean {
  return regulatoryCategory === 'insurance' || regulatoryCategory === 'plan';
}

export function getCanvas(base: PosterBase): PosterCanvas {
  return base.picture ? getPictureCanvas(base.picture) : base.template;
}
