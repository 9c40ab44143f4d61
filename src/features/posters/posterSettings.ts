import type { Creation } from '../../database/records';

/** How the brand is drawn. The last choice is remembered. */
export type PosterStyle = Pick<
  Creation,
  'layout' | 'style' | 'brandColor' | 'hiddenFields'
>;

export type PosterText = Pick<Creation, 'heading' | 'message'>;

export type PosterSettings = PosterStyle & PosterText;

/** Drops the other fields of a Creation, and orders the rest so that equal settings serialise equally. */
export function pickSettings({
  heading,
  message,
  layout,
  style,
  brandColor,
  hiddenFields,
}: PosterSettings): PosterSettings {
  return {
    heading: heading?.trim() || null,
    message: message?.trim() || null,
    layout,
    style,
    brandColor,
    hiddenFields: [...hiddenFields].sort(),
  };
}
