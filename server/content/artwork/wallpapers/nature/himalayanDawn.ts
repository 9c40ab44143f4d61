import { drawStarField } from '../../motifs/light.js';
import { drawBirds } from '../../motifs/scenery.js';
import { drawAt, svg } from '../../pipeline/index.js';
import {
  drawBand,
  drawCloudStreaks,
  drawForest,
  drawPeak,
  drawRidge,
} from '../terrain.js';
import type { Wallpaper } from '../types.js';

export const himalayanDawn: Wallpaper = {
  id: 'himalayan-dawn',
  category: 'nature',
  titles: { en: 'Himalayan dawn', hi: 'हिमालय की भोर', gu: 'હિમાલયનું પરોઢ' },
  draw: () => svg`
    ${drawBand(['#1E2260', '#6A55A3', '#F09AA0', '#FFD9A8'], 0, 1250)}
    ${drawStarField([0, 0, 1080, 460], 50, '#E8E3FF')}${drawCloudStreaks([0, 560, 1080, 300], 5, '#FFD0C255')}
    ${drawPeak([130, 850], 520, ['#FFD3BD', '#9483C4', '#D9A3BE'], 3)}${drawPeak([980, 820], 560, ['#FFD3BD', '#9483C4', '#D9A3BE'], 8)}
    ${drawPeak([560, 640], 760, ['#FFE9D2', '#6E67B3', '#C996BE'], 5)}
    ${drawRidge([1170, 1250, 1290, 1220, 1140], 1500, ['#7A62AB', '#D5A0C0'], 2)}${drawRidge([1380, 1300, 1390, 1420, 1330], 1700, ['#524A94', '#B087B8'], 6)}
    ${drawAt(280, 1200, drawBirds('#3A3170'), 0.8)}
    ${drawForest([1500, 1580], 70, ['#3A3A7C', '#7C69A8'])}${drawForest([1760, 1640], 150, ['#23275C', '#3A3A7C'])}${drawForest([1860, 1990], 330, ['#0E1233', '#0E1233'])}`,
};
