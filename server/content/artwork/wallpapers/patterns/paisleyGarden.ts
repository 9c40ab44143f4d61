import { drawLeaf } from '../../motifs/flowers.js';
import { drawBackground } from '../../motifs/light.js';
import { drawPetalRing } from '../../motifs/ornaments.js';
import { drawSapling } from '../../motifs/plants.js';
import {
  drawAt,
  flipShape,
  repeatAround,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawBand } from '../terrain.js';
import type { Wallpaper } from '../types.js';

const PAISLEY_PATH =
  'M0 130C-100 130-124 20-70-44C-36-84 10-96 10-140C10-160-6-170-22-166C10-200 70-170 88-100C112-10 110 130 0 130Z';

function drawPaisley(color: string, innerColor: string): string {
  return svg`
    <path d="${PAISLEY_PATH}" fill="none" stroke="#F2C46B" stroke-width="24" stroke-dasharray="0 22"/><path d="${PAISLEY_PATH}" fill="${color}" stroke="#FFF0D0" stroke-width="5"/>
    ${drawAt(2, 8, svg`<path d="${PAISLEY_PATH}" fill="none" stroke="#FFF0D0" stroke-width="7" stroke-dasharray="0 16"/>`, 0.84)}
    ${drawAt(3, 16, svg`<path d="${PAISLEY_PATH}" fill="${innerColor}" stroke="#F2C46B" stroke-width="5"/>`, 0.68)}
    ${drawAt(0, 46, [drawPetalRing(10, 8, 50, 10, '#FFF0D0'), drawPetalRing(10, 6, 32, 6, color), '<circle r="9" fill="#F2C46B"/>'])}${drawAt(22, -4, drawSapling('#F2C46B', 3), 0.36, 22)}`;
}

const BLOSSOM = svg`${repeatAround(4, drawAt(0, -18, drawLeaf('#2F8A72'), 0.5))}${drawPetalRing(8, 4, 34, 9, '#F2A0A8')}<circle r="8" fill="#F2C46B"/>`;

export const paisleyGarden: Wallpaper = {
  id: 'paisley-garden',
  category: 'patterns',
  titles: { en: 'Paisley garden', hi: 'कैरी बूटा', gu: 'કેરી બુટ્ટા' },
  draw: () => svg`
    ${drawBackground('#4A0C28', 1920)}
    ${repeatShape(7, row =>
      repeatShape(4, column => {
        const x = column * 360 + (row % 2) * 180;
        const y = row * 320 + 20;
        const paisley =
          row % 2 === 0
            ? drawPaisley('#0F6E72', '#8A1538')
            : flipShape(drawPaisley('#D9622B', '#1F2A5C'));
        return [
          drawAt(x, y, paisley, 0.94, row % 2 === 0 ? 16 : -16),
          drawAt(x + 180, y + 10, BLOSSOM, 0.8, 45),
        ];
      }),
    )}
    ${drawBand(['#2B0618F2', '#2B061800'], 0, 900)}`,
};
