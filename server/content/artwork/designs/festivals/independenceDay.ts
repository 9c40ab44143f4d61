import {
  drawArcade,
  drawChhatri,
  drawDome,
  drawOpening,
} from '../../motifs/architecture.js';
import { drawBalloon } from '../../motifs/celebration.js';
import {
  CHAKRA_BLUE,
  drawNationalFlag,
  INDIA_GREEN,
  SAFFRON,
} from '../../motifs/india.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import { getArchPath } from '../../motifs/ornaments.js';
import { drawGrassTufts, drawRoundTree } from '../../motifs/plants.js';
import { drawBirds, drawCloud, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  getCyclicItem,
  mirrorShape,
  repeatShape,
  STATUS,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

/** The Lahori Gate of the Red Fort, 1080 wide, with its base at the origin. */
function drawRedFort(): string {
  const drawBattlements = (x: number, y: number, count: number): string =>
    drawAt(x, y, drawArcade(count, 24, 24, '#A8341F'));
  return svg`
    ${mirrorShape([
      drawBattlements(400, -148, 13),
      svg`<rect x="240" y="-150" width="300" height="150" fill="#B83D25"/><path d="M240-126H540" stroke="#8C2615" stroke-width="6"/>`,
      drawAt(380, -30, drawArcade(4, 56, 74, '#8C2615')),
      drawAt(490, -166, drawChhatri('#A8341F', '#FFF8EE'), 0.62),
      drawAt(210, -300, drawChhatri('#A8341F', '#FFF8EE'), 0.92),
      svg`<rect x="160" y="-300" width="100" height="300" fill="${createLinearGradient(['#DB5A38', '#A8341F'], 'right')}"/>`,
      [-206, -116, -26].map(y =>
        drawAt(
          210,
          y,
          svg`${drawArcade(3, 30, 56, '#8C2615')}<path d="M-52-76H52" stroke="#F2B08F" stroke-width="6"/>`,
        ),
      ),
    ])}
    <rect x="-160" y="-250" width="320" height="250" fill="#CC4A2C"/>
    ${repeatShape(7, index => drawAt((index - 3) * 40, -290, drawDome('#FFF8EE'), 0.33))}
    <rect x="-144" y="-292" width="288" height="44" fill="#A8341F"/>${drawAt(0, -252, drawArcade(7, 40, 32, '#FFE9C7'))}
    <rect x="-104" y="-222" width="208" height="222" fill="none" stroke="#F2B08F" stroke-width="5"/>
    <path d="${getArchPath([-82, -200, 164, 200])}" fill="#8C2615"/>${drawOpening(90, 124, '#4A1008')}`;
}

export const independenceDay = defineFestival({
  id: 'independence-day',
  format: STATUS,
  tags: ['15 august', 'india', 'national', 'tiranga', 'आज़ादी', 'આઝાદી'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Independence\nDay',
      wish: 'Proud of our freedom, together for our future',
    },
    hi: {
      name: 'स्वतंत्रता दिवस',
      suffix: 'की शुभकामनाएँ',
      wish: 'आज़ादी पर गर्व, भविष्य पर विश्वास। जय हिंद!',
    },
    gu: {
      name: 'સ્વાતંત્ર્ય દિનની',
      suffix: 'શુભેચ્છાઓ',
      wish: 'આઝાદીનું ગૌરવ, ભવિષ્યમાં વિશ્વાસ. જય હિંદ!',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient([
        '#FF9F3D',
        ['#FFE3BD', 0.12],
        ['#FFFFFF', 0.26],
        ['#A8DCF7', 0.62],
      ]),
      1920,
    ),
    drawAt(540, 1000, drawRays(1300, 24, '#FFFFFF', 0.2)),
    drawAt(130, 980, drawCloud(), 1.3),
    drawAt(960, 1020, drawCloud(), 1.4),
    drawAt(190, 640, drawBirds('#0B1F7A99')),
    [
      [110, 790, 0],
      [210, 850, 1],
      [300, 780, 2],
      [990, 890, 2],
    ].map(([x = 0, y = 0, colorIndex = 0]) =>
      drawAt(
        x,
        y,
        drawBalloon(
          getCyclicItem([SAFFRON, '#F1F5F9', INDIA_GREEN], colorIndex),
          150,
        ),
        0.56,
        -6,
      ),
    ),
    '<path d="M540 1010V580" stroke="#6B7280" stroke-width="10"/><circle cx="540" cy="574" r="12" fill="#E5A93A"/>',
    drawAt(545, 590, drawNationalFlag(), 1.04),
    drawAt(540, 1300, drawRedFort()),
    drawWaveBand(1298, 0, 1080, createLinearGradient(['#14702F', '#063A18'])),
    drawGrassTufts([0, 1370, 1080, 540], 48, '#1B7A36'),
    repeatShape(16, index =>
      drawAt(
        index * 72,
        1322,
        drawRoundTree(index % 2 ? '#2F8A4A' : '#237A36'),
        0.34,
      ),
    ),
    drawGreeting({
      box: [70, 110, 940, 420],
      font: 'rounded',
      fill: CHAKRA_BLUE,
      accentFill: '#B8400A',
      wishFill: '#12602B',
    }),
  ],
});
