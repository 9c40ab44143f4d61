import { drawDaisy, drawLotus } from '../../motifs/flowers.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import {
  drawPetalRing,
  drawRangoli,
  drawTextileBorder,
} from '../../motifs/ornaments.js';
import { drawKalash } from '../../motifs/ritual.js';
import { drawOrnateFloor } from '../../motifs/scenery.js';
import {
  BRASS,
  createRadialGradient,
  drawAt,
  getCyclicItem,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const EMBROIDERY_COLORS = ['#D91F3D', '#0B7A4B', '#F29E0C', '#1B3FA0'];

/** One pendant of an embroidered door hanging, with its top at the origin. */
function drawEmbroideredPendant(color: string): string {
  return svg`
    <path d="M-42 0H42V62L0 104L-42 62Z" fill="${color}" stroke="#FFD66B" stroke-width="5"/>
    ${drawAt(0, 44, drawDaisy('#FFF8E6', '#B9E6F5', 8), 0.54)}<circle cy="112" r="9" fill="#F5197D"/>`;
}

function drawCarvedDoor(): string {
  return svg`
    <path d="M0 0H190V720H0Z" fill="#0B6470"/><path d="M172 0H196V720H172Z" fill="#7A3414"/>
    <path d="M184 0V720" stroke="#FBD268" stroke-width="9" stroke-dasharray="0 22"/>
    ${repeatShape(3, index =>
      drawAt(
        84,
        244 + index * 168,
        svg`
      <rect x="-64" y="-70" width="128" height="140" rx="8" fill="#084C57" stroke="#E5A93A" stroke-width="4"/>
      ${drawPetalRing(8, 8, 52, 14, '#19A3A6')}<circle r="14" fill="${BRASS}"/>`,
      ),
    )}`;
}

export const gujaratiNewYear = defineFestival({
  id: 'gujarati-new-year',
  format: SQUARE,
  tags: ['bestu varas', 'saal mubarak', 'nutan varsh', 'સાલ મુબારક'],
  copy: {
    en: {
      title: 'Saal Mubarak',
      prefix: 'Happy New Year',
      name: 'Saal Mubarak',
      wish: 'A prosperous new year to you and your family',
    },
    hi: {
      name: 'साल मुबारक',
      wish: 'नूतन वर्ष सुख, शांति और समृद्धि लाए',
    },
    gu: {
      name: 'સાલ મુબારક',
      wish: 'આપને અને પરિવારને નૂતન વર્ષાભિનંદન',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createRadialGradient(['#FFD75E', '#FFF3D1', '#FFFBF0'], 0.5, 0.58, 0.5),
    ),
    drawAt(540, 640, drawRays(800, 22, '#FFB400', 0.12)),
    mirrorShape(drawCarvedDoor(), 540),
    repeatShape(11, index =>
      drawAt(
        index * 98 + 50,
        46,
        drawEmbroideredPendant(
          getCyclicItem(EMBROIDERY_COLORS, Math.abs(index - 5)),
        ),
      ),
    ),
    drawTextileBorder(0, '#A8122F', '#FFD66B'),
    drawOrnateFloor(650, '#7A1A1E', '#FFD66B'),
    svg`<g transform="translate(540 680) scale(1.15 0.125)">${drawRangoli(EMBROIDERY_COLORS)}</g>`,
    mirrorShape(
      [
        drawAt(110, 672, drawDiya('#F29E0C'), 0.6),
        drawAt(310, 668, drawLotus(), 0.7),
      ],
      540,
    ),
    drawAt(540, 690, drawKalash(), 0.82),
    drawGreeting({
      box: [222, 180, 636, 230],
      font: 'festive',
      fill: '#B3122F',
      accentFill: '#0B6470',
      wishFill: '#4A2410',
    }),
  ],
});
