import {
  drawAt,
  type Format,
  type Rectangle,
  svg,
} from '../content/artwork/pipeline/index.js';
import {
  layoutText,
  type TextOptions,
} from '../content/artwork/pipeline/text.js';
import type { SafeZoneTone } from '../src/modules/templates/media/safeZoneTone.js';

const STRIP_HEIGHT = 170;

function drawLabel(text: string, options: TextOptions): string {
  return layoutText(text, 'en', options).markup;
}

function drawStrip(width: number): string {
  return svg`
    <rect width="${width}" height="${STRIP_HEIGHT}" rx="26" fill="#FFFFFF" stroke="#0F172A22" stroke-width="2"/>
    <circle cx="92" cy="85" r="62" fill="#047857" stroke="#FCD34D" stroke-width="5"/>
    ${drawLabel('MS', { box: [54, 60, 76, 50], font: 'sansBold', fill: '#FFFFFF' })}
    ${drawLabel('Meera Shah', { box: [180, 28, width - 200, 36], font: 'sansHeavy', fill: '#1E293B', align: 'left' })}
    ${drawLabel('Insurance Advisor · Surat', { box: [180, 78, width - 200, 23], font: 'sans', fill: '#475569', align: 'left' })}
    ${drawLabel('98765 43210', { box: [180, 116, width - 200, 26], font: 'sansBold', fill: '#047857', align: 'left' })}`;
}

/** Approximates what the app draws over a template, for reviewing artwork. */
export function drawMockBrand(
  { photoZone }: Format,
  { x, y, w, h }: Rectangle,
  tone: SafeZoneTone,
): string {
  const fill = tone === 'dark' ? '#FFFFFF' : '#1E293B';
  const drawHeading = (text: string, top: number): string =>
    drawLabel(text, {
      box: [x + 40, top, w - 80, 44],
      font: 'sansBold',
      fill,
      ...(tone === 'mixed' && {
        pill: { fill: '#FFFFFFE6', paddingX: 28, paddingY: 14 },
      }),
    });
  if (photoZone) {
    return svg`
      <rect x="${photoZone.x}" y="${photoZone.y}" width="${photoZone.w}" height="${photoZone.h}" rx="${photoZone.w / 2}" fill="#CBD5E1"/>
      ${drawHeading('Meera Shah', y + h / 2 - 22)}`;
  }
  const stripTop = y + h - STRIP_HEIGHT;
  return svg`${h >= STRIP_HEIGHT + 90 && drawHeading('Dear Asha', stripTop - 78)}${drawAt(x, stripTop, drawStrip(w))}`;
}
