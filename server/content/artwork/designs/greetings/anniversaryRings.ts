import {
  drawDaisy,
  drawLeaf,
  drawRose,
  drawSprig,
} from '../../motifs/flowers.js';
import {
  drawBackground,
  drawGlow,
  drawSparkle,
  drawStarField,
} from '../../motifs/light.js';
import {
  createJaliPattern,
  drawDivider,
  drawDotRing,
} from '../../motifs/ornaments.js';
import {
  BRASS,
  createClipPath,
  createRadialGradient,
  drawAt,
  GOLD,
  repeatAround,
  STATUS,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

function drawRings(): string {
  const drawBand = (x: number): string =>
    svg`<circle cx="${x}" r="116" fill="none" stroke="${BRASS}" stroke-width="30"/><circle cx="${x}" r="110" fill="none" stroke="#FFF3C4" stroke-opacity="0.7" stroke-width="3"/>`;
  return svg`
    ${drawBand(-72)}${drawBand(72)}
    <g clip-path="${createClipPath('<rect x="-60" width="120" height="140"/>')}">${drawBand(-72)}</g>
    ${drawAt(
      104,
      -124,
      svg`
      <path d="M-26 6L-34-22H34L26 6Z" fill="${BRASS}"/>
      <path d="M0 0L-54-50L-32-80H32L54-50Z" fill="#D6F1FF"/><path d="M0 0L-20-50L0-80L20-50Z" fill="#FFFFFF"/>
      <path d="M-54-50H54M-32-80L-20-50M32-80L20-50" fill="none" stroke="#8FC9E8" stroke-width="2.5"/>
      ${drawAt(46, -84, drawSparkle(30, '#FFFFFF'))}`,
      1,
      15,
    )}`;
}

function drawRoseCluster(): string {
  return svg`
    ${[-100, -62, 58, 96].map((angle, index) => drawAt(0, 0, drawSprig(index % 2 ? '#7FB89A' : '#D9B25A'), 0.72, angle))}
    ${[-130, -20, 30, 150].map(angle => drawAt(0, 0, drawLeaf('#3F9470'), 1.3, angle))}
    ${drawAt(-96, 10, drawRose('#FBD9D0'), 0.95)}${drawAt(98, 6, drawRose('#F78FA8'), 1)}${drawAt(0, 0, drawRose('#DB2F55'), 1.4)}
    ${drawAt(-54, 70, drawDaisy('#FFFFFF', '#E5A93A', 5), 0.46)}${drawAt(60, -66, drawDaisy('#FFFFFF', '#E5A93A', 5), 0.42)}`;
}

export const anniversaryRings = defineGreeting({
  id: 'anniversary-rings',
  format: STATUS,
  tags: ['anniversary', 'wedding', 'rings', 'सालगिरह', 'લગ્નતિથિ'],
  copy: {
    en: {
      title: 'Wedding anniversary',
      prefix: 'Happy Wedding',
      name: 'Anniversary',
      wish: 'May your love grow with every year',
    },
    hi: {
      name: 'विवाह वर्षगाँठ',
      suffix: 'की हार्दिक बधाई',
      wish: 'हर साल आपका प्रेम और गहरा हो',
    },
    gu: {
      name: 'લગ્ન વર્ષગાંઠનાં',
      suffix: 'હાર્દિક અભિનંદન',
      wish: 'દર વર્ષે તમારો પ્રેમ વધુ ગાઢ બને',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createRadialGradient(['#14705C', '#0A4438', '#052921'], 0.5, 0.3, 0.7),
      1920,
    ),
    drawBackground(createJaliPattern('#D9B25A', 0.1), 1920),
    '<g fill="none" stroke="#D9B25A"><rect x="22" y="22" width="1036" height="1876" rx="16" stroke-width="4"/><rect x="32" y="32" width="1016" height="1856" rx="10" stroke-width="1.5"/></g>',
    drawAt(
      540,
      500,
      svg`
      ${drawGlow(400, '#FFE9A8', 0.25)}
      ${repeatAround(36, index => drawAt(0, -330, drawLeaf(index % 2 ? '#D9B25A' : '#5FA886'), 0.66, index % 2 ? 56 : 118))}
      <circle r="330" fill="none" stroke="#E5C06B" stroke-width="4"/>${drawDotRing(72, 282, 3, '#E5C06B')}`,
    ),
    drawStarField([60, 60, 960, 820], 50, '#FFE9A8'),
    drawAt(540, 530, drawRings(), 1.08),
    drawAt(310, 740, drawRoseCluster(), 1.05, 40),
    drawAt(780, 270, drawRoseCluster(), 0.9, 46),
    drawAt(540, 1296, drawDivider('#E5C06B'), 1.3),
    drawGreeting({
      box: [90, 920, 900, 340],
      font: 'serif',
      fill: GOLD,
      accentFill: '#FBD9D0',
      wishFill: '#FFFFFF',
    }),
  ],
});
