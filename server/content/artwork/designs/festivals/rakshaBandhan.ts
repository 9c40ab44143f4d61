import { drawDaisy } from '../../motifs/flowers.js';
import {
  drawBackground,
  drawGlow,
  drawSparkle,
  drawStarField,
} from '../../motifs/light.js';
import {
  createJaliPattern,
  drawDotRing,
  drawMandala,
  drawPetalRing,
} from '../../motifs/ornaments.js';
import {
  BRASS,
  createRadialGradient,
  drawAt,
  GOLD,
  mirrorShape,
  repeatAround,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

function drawRakhiThread(): string {
  const thread = 'M150 0C260-10 300 70 400 60S540-10 640 20';
  return svg`
    <g fill="none" stroke-width="18">
      <path d="${thread}" stroke="#D91F3D"/><path d="${thread}" stroke="#FFC21A" stroke-dasharray="7 15" stroke-linecap="butt"/>
    </g>
    ${[
      [206, 3, 30],
      [258, 20, 21],
      [296, 38, 17],
      [328, 51, 14],
    ].map(
      ([x = 0, y = 0, radius = 0], index) =>
        svg`<circle cx="${x}" cy="${y}" r="${radius}" fill="${index % 2 ? createRadialGradient(['#FFFFFF', '#E8D9C9'], 0.35, 0.3) : BRASS}"/>`,
    )}
    ${drawAt(206, 3, drawDaisy('#B3172F', '#FFFFFF', 6), 0.42)}`;
}

function drawRakhiMedallion(): string {
  return svg`
    ${repeatAround(72, index => svg`<path d="M0-120V${index % 2 ? -186 : -176}" stroke="${index % 2 ? '#F5197D' : '#FF6B1A'}" stroke-width="11"/>`)}
    <circle r="152" fill="${GOLD}"/>${drawDotRing(34, 141, 10, '#FFFFFF')}
    <circle r="126" fill="#8C0F35"/>
    <g stroke="#FBD268" stroke-width="5">
      ${drawAt(0, 0, drawPetalRing(10, 50, 122, 22, '#0FA38A'), 1, 18)}${drawPetalRing(10, 40, 122, 24, '#F0356E')}
    </g>
    <circle r="58" fill="${BRASS}"/>${drawDotRing(16, 48, 6, '#FFFFFF')}
    <circle r="35" fill="${createRadialGradient(['#FF6B8B', '#B3102F'], 0.35, 0.3, 0.7)}"/>
    ${drawAt(-12, -12, drawSparkle(18, '#FFFFFF'))}`;
}

export const rakshaBandhan = defineFestival({
  id: 'raksha-bandhan',
  format: SQUARE,
  tags: ['rakhi', 'brother', 'sister', 'राखी', 'રાખડી', 'બળેવ'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Raksha Bandhan',
      wish: 'One thread, a lifelong promise to protect',
    },
    hi: {
      name: 'शुभ रक्षाबंधन',
      wish: 'एक धागा, उम्र भर रक्षा का वादा',
    },
    gu: {
      name: 'શુભ રક્ષાબંધન',
      wish: 'એક તાંતણો, જીવનભર રક્ષાનું વચન',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground('#FFF1E6'),
    drawAt(540, 1180, drawMandala('#E8467C', 0.2), 1.55),
    mirrorShape(drawAt(-30, 640, drawMandala('#E8467C', 0.4), 0.56), 540),
    svg`<ellipse cx="540" cy="-60" rx="860" ry="430" fill="${createRadialGradient(['#0FA3A0', '#075A66'], 0.5, 0.85, 0.45)}"/>`,
    svg`<ellipse cx="540" cy="-60" rx="860" ry="430" fill="${createJaliPattern('#FFFFFF', 0.14)}" stroke="#E5A93A" stroke-width="10"/>`,
    '<ellipse cx="540" cy="-60" rx="880" ry="450" fill="none" stroke="#E8467C" stroke-width="10" stroke-dasharray="0 24"/>',
    drawStarField([0, 0, 1080, 200], 24, '#FFE9A8'),
    drawAt(
      540,
      216,
      [
        drawGlow(300, '#FFE9A8', 0.5),
        mirrorShape(drawAt(0, 0, drawRakhiThread(), 1, -16)),
        drawRakhiMedallion(),
      ],
      1.02,
    ),
    drawGreeting({
      box: [150, 436, 780, 270],
      font: 'serif',
      fill: '#B3103F',
      accentFill: '#075A66',
      wishFill: '#4A1228',
    }),
  ],
});
