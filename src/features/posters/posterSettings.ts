import { RECORD_LIMITS } from '../../database/recordLimits';
import type { Creation } from '../../database/records';
import { countGraphemes } from '../../utils/text';

/** How the brand is drawn. The last choice is remembered. */
export type PosterStyle = Pick<
  Creation,
  'layout' | 'style' | 'brandColor' | 'hiddenFields'
>;

export type PosterText = Pick<Creation, 'heading' | 'message'>;

export type PosterSettings = PosterStyle & PosterText;

export function pickStyle({
  layout,
  style,
  brandColor,
  hiddenFields,
}: PosterStyle): PosterStyle {
  return { layout, style, brandColor, hiddenFields: [...hiddenFields].sort() };
}

export function trimText({ heading, message }: PosterText): PosterText {
  return { heading: heading?.trim() || null, message: message?.trim() || null };
}

/** Drops the other fields of a Creation, and orders the rest so that equal settings serialise equally. */
export function pickSettings(settings: PosterSettings): PosterSettings {
  return { ...trimText(settings), ...pickStyle(settings) };
}

export function isTextTooLong(
  text: PosterText,
  field: keyof PosterText,
): boolean {
  return (
    countGraphemes(text[field]?.trim() ?? '') > RECORD_LIMITS.creation[field]
  );
}
