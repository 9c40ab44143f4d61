import { drawStarField } from '../../motifs/light.js';
import { createLinearGradient, drawAt, svg } from '../../pipeline/index.js';
import { drawBand, drawSun } from '../terrain.js';
import type { Wallpaper } from '../types.js';

function drawCamel(color: string): string {
  return svg`
    <path d="M-66-112Q-62-140-34-146Q-10-190 20-150Q40-138 52-132Q78-124 80-160Q80-190 100-190L124-182Q130-172 120-170L102-170Q106-110 60-96L44-90Q0-76-40-90Q-66-92-66-112Z" fill="${color}"/>
    <path d="M-54-104L-64-52L-72 0M-40-98L-40-52L-26 0M32-98L26-50L14 0M44-100L56-54L62 0" fill="none" stroke="${color}" stroke-width="8"/><path d="M-64-120q-12 14-12 44" fill="none" stroke="${color}" stroke-width="4"/>
    <path d="M-30-148Q-10-184 14-156L12-112H-30Z" fill="#D92662"/><path d="M-30-112H12" stroke="#FFD45C" stroke-width="6" stroke-dasharray="0 8"/>`;
}

/** Each dune is a lit face and the shaded face to the right of its crest. */
const DUNES = [
  {
    lit: 'M0 1130Q200 1060 420 1120T800 1050Q960 1110 1080 1120V1400H0Z',
    shade: 'M800 1050Q960 1110 1080 1120V1300H640Q860 1170 800 1050Z',
    colors: ['#FFB877', '#F08A5D', '#D0645F'],
  },
  {
    lit: 'M0 1290Q160 1270 300 1250Q640 1250 1080 1290V1700H0Z',
    shade: 'M0 1290Q160 1270 300 1250Q200 1340 420 1420T300 1640H0Z',
    colors: ['#FF9F5A', '#D9603F', '#A53E55'],
  },
  {
    lit: 'M0 1620Q400 1600 760 1420Q920 1500 1080 1520V1920H0Z',
    shade: 'M760 1420Q920 1500 1080 1520V1920H420C900 1760 640 1600 760 1420Z',
    colors: ['#F58546', '#A83A3F', '#6B2350'],
  },
  {
    lit: 'M0 1730Q120 1700 200 1690Q600 1860 1080 1850V1920H0Z',
    shade: 'M0 1730Q120 1700 200 1690Q130 1800 320 1920H0Z',
    colors: ['#C9523F', '#7A2848', '#40153F'],
  },
] as const;

export const tharDunes: Wallpaper = {
  id: 'thar-dunes',
  category: 'nature',
  titles: { en: 'Thar dunes', hi: 'थार के टीले', gu: 'થરના ઢૂવા' },
  draw: () => svg`
    ${drawBand(['#12204F', '#4D3F85', '#D9707F', '#FFC98A'], 0, 1200)}${drawStarField([0, 0, 1080, 620], 70, '#FFE9C9')}${drawSun(520, 1060, 190, '#FFD98A')}
    ${DUNES.map(({ lit, shade, colors }) => svg`<path d="${lit}" fill="${createLinearGradient([colors[0], colors[1]])}"/><path d="${shade}" fill="${colors[2]}"/>`)}
    ${[
      [380, 1254, 0.82],
      [570, 1260, 0.9],
      [770, 1270, 0.86],
    ].map(([x = 0, y = 0, scale]) => drawAt(x, y, drawCamel('#3A1438'), scale))}
    <path d="M478 1112Q490 1170 512 1160M680 1104Q690 1180 714 1172M874 1122Q900 1210 930 1216" fill="none" stroke="#3A1438" stroke-width="2"/>
    ${drawAt(940, 1280, '<path d="M-12-84H10L18-34H12L20 0H12L0-34L-10 0H-18L-12-34H-18Z" fill="#3A1438"/><circle cy="-93" r="9" fill="#3A1438"/><ellipse cy="-102" rx="13" ry="8" fill="#D92662"/>')}`,
};
