import { formatPhoneNumber } from '../../utils/phoneNumber';
import { joinDetails } from '../../utils/text';
import { DEFAULT_HIDDEN_FIELDS, type Brand, type BrandField } from './brand';

/** Sizes are in image pixels. A hidden or missing part has a size of 0 or an empty text. */
interface StripLayout {
  /** The size that fonts and gaps are fractions of. */
  unit: number;
  padding: number;
  gap: number;
  photoSize: number;
  logoWidth: number;
  textWidth: number;
  name: string;
  details: string;
  contact: string;
  hasPhone: boolean;
}

/** A strip that is taller than this ratio allows keeps its content at the ratio's size. */
const MIN_CONTENT_ASPECT_RATIO = 3.4;
const WIDE_ASPECT_RATIO = 5.5;

export interface StripContent {
  brand: Brand;
  /** In image pixels. */
  width: number;
  height: number;
  hiddenFields?: readonly string[];
  /** A regulatory detail that cannot be hidden, such as the agent code. */
  registration?: string;
}

export function getStripLayout({
  brand,
  width,
  height,
  hiddenFields = DEFAULT_HIDDEN_FIELDS,
  registration,
}: StripContent): StripLayout {
  const isShown = (field: BrandField): boolean => !hiddenFields.includes(field);
  const unit = Math.min(height, width / MIN_CONTENT_ASPECT_RATIO);
  const padding = unit * 0.15;
  const gap = unit * 0.13;
  const photoSize = isShown('photo') ? unit * 0.76 : 0;
  const logoAspectRatio = width / unit >= WIDE_ASPECT_RATIO ? 1.6 : 0.9;
  const logoWidth =
    isShown('logo') && brand.logoUri ? unit * 0.7 * logoAspectRatio : 0;
  const hasPhone = isShown('phone') && brand.phone !== '';
  return {
    unit,
    padding,
    gap,
    photoSize,
    logoWidth,
    textWidth:
      width -
      2 * padding -
      (photoSize && photoSize + gap) -
      (logoWidth && logoWidth + gap),
    name: isShown('name') ? brand.name : '',
    details: joinDetails([
      isShown('designation') && joinDetails([brand.designation, brand.city]),
      registration,
    ]),
    contact: joinDetails([
      hasPhone && formatPhoneNumber(brand.phone),
      isShown('email') && brand.email,
    ]),
    hasPhone,
  };
}
