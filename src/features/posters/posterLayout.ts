import type { Schemas } from '../../api/types';
import { fitText, type TextLayout } from '../../components/capture/fitText';
import type { PosterCanvas } from './posterBase';
import type { PosterSettings } from './posterSettings';

type Zone = Schemas['Zone'];

export interface TextBlock {
  zone: Zone;
  /** Space between the zone's sides and the text. */
  inset: number;
  heading: TextLayout | null;
  message: TextLayout | null;
}

/** Where the brand strip and the user's text go. Every zone is inside the safe zone. */
interface PosterLayout {
  stripZone: Zone;
  textBlock: TextBlock | null;
}

/** The sizes below are for a safe zone of this width, and scale with it. */
const REFERENCE_WIDTH = 1008;
const STRIP_HEIGHT = 168;
const STRIP_HEIGHT_WITH_MESSAGE = 136;
const CORNER_BADGE_WIDTH = 700;
const TEXT_GAP = 10;
const TEXT_INSET = 24;
const PANEL_PADDING = 6;
const MAX_HEADING_SIZE = 62;
const MAX_MESSAGE_SIZE = 36;

function getStripZone(
  { safeZone, category }: PosterCanvas,
  { heading, message, layout }: PosterSettings,
): Zone {
  const unit = safeZone.w / REFERENCE_WIDTH;
  const hasText = Boolean(heading || message);
  const isCover = category === 'cover';
  const w =
    layout === 'corner' && !isCover ? CORNER_BADGE_WIDTH * unit : safeZone.w;
  const preferredHeight = isCover
    ? safeZone.w / 3.2
    : (message ? STRIP_HEIGHT_WITH_MESSAGE : STRIP_HEIGHT) * unit;
  const h = Math.min(preferredHeight, safeZone.h * (hasText ? 0.55 : 1));
  const bottomGap = isCover && !hasText ? (safeZone.h - h) / 2 : 0;
  return {
    x: safeZone.x + safeZone.w - w,
    y: safeZone.y + safeZone.h - h - bottomGap,
    w,
    h,
  };
}

function getTextBlock(
  safeZone: Zone,
  stripZone: Zone,
  { heading, message }: PosterSettings,
): TextBlock | null {
  if (!heading && !message) {
    return null;
  }
  const unit = safeZone.w / REFERENCE_WIDTH;
  const inset = TEXT_INSET * unit;
  const width = safeZone.w - 2 * inset;
  const bottom = stripZone.y - TEXT_GAP * unit;
  const padding = 2 * PANEL_PADDING * unit;
  const maxHeight = bottom - safeZone.y - padding;
  const headingLayout = heading
    ? fitText(heading, {
        width,
        maxHeight: message ? maxHeight * 0.33 : maxHeight,
        maxFontSize: MAX_HEADING_SIZE * unit,
      })
    : null;
  const headingHeight = headingLayout?.height ?? 0;
  const messageLayout = message
    ? fitText(message, {
        width,
        maxHeight: maxHeight - headingHeight,
        maxFontSize: MAX_MESSAGE_SIZE * unit,
      })
    : null;
  const w = Math.min(
    safeZone.w,
    Math.max(headingLayout?.width ?? 0, messageLayout?.width ?? 0) +
      2 * inset +
      2,
  );
  const h = headingHeight + (messageLayout?.height ?? 0) + padding;
  return {
    zone: { x: safeZone.x + (safeZone.w - w) / 2, y: bottom - h, w, h },
    inset,
    heading: headingLayout,
    message: messageLayout,
  };
}

export function getPosterLayout(
  canvas: PosterCanvas,
  settings: PosterSettings,
): PosterLayout {
  const stripZone = getStripZone(canvas, settings);
  return {
    stripZone,
    textBlock: getTextBlock(canvas.safeZone, stripZone, settings),
  };
}
