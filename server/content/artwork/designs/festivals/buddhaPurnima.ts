import { drawLilyPad, drawLotus } from '../../motifs/flowers.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground, drawStarField } from '../../motifs/light.js';
import { drawRoundTree } from '../../motifs/plants.js';
import {
  drawFullMoon,
  drawRipples,
  drawWaveBand,
} from '../../motifs/scenery.js';
import {
  BRASS,
  createLinearGradient,
  drawAt,
  getCyclicItem,
  GOLD,
  lightenColor,
  mirrorShape,
  repeatAround,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

function drawBodhiLeaf(color: string): string {
  return svg`
    <path d="M0 0V20" stroke="${color}" stroke-width="3"/>
    <path d="M0 24C-50 0-66 66-26 94Q-4 110 0 146Q4 110 26 94C66 66 50 0 0 24Z" fill="${color}"/>
    ${mirrorShape(svg`<path d="M0 24V120M0 44L32 34M0 62L36 56M0 80L26 80" fill="none" stroke="${lightenColor(color, 0.45)}" stroke-width="1.5"/>`)}`;
}

function drawBodhiBough(): string {
  const leaves = [
    [20, 30, 14],
    [90, 40, -8],
    [160, 30, 10],
    [230, 16, -16],
    [300, -4, -30],
    [40, 130, 6],
    [110, 120, -22],
    [14, 230, -10],
    [370, -50, -20],
  ];
  return svg`
    <path d="M-10 30Q150 60 330-10M-10 110Q60 140 120 116" fill="none" stroke="#0B2038" stroke-width="9"/>
    ${leaves.map(([x = 0, y = 0, angle], index) => drawAt(x, y, drawBodhiLeaf(getCyclicItem(['#1F9C7A', '#E5B94A', '#157A68'], index)), 0.74, angle))}`;
}

function drawStupa(): string {
  const stone = createLinearGradient(['#FFFFFF', '#B9CDE8'], 'right');
  return svg`
    <path d="M-150-50A150 140 0 0 1 150-50Z" fill="${stone}"/>
    <rect x="-32" y="-218" width="64" height="34" fill="${BRASS}"/>
    ${repeatShape(6, index => svg`<rect x="${-28 + index * 4}" y="${-232 - index * 13}" width="${56 - index * 8}" height="11" rx="5" fill="#C9861C"/>`)}<circle cy="-306" r="7" fill="#C9861C"/>
    <path d="M-138-96Q0-76 140-96" fill="none" stroke="#E5A93A" stroke-width="8" stroke-dasharray="0 17"/>
    <path d="M-176-54H176V-26H206V0H-206V-26H-176Z" fill="${stone}"/><path d="M-176-26H176" stroke="#8FA8CC" stroke-width="3"/>
    ${drawAt(0, -128, svg`<circle r="24" fill="none" stroke="#C9861C" stroke-width="5"/>${repeatAround(8, '<path d="M0 0V-30" stroke="#C9861C" stroke-width="4"/>')}`)}`;
}

export const buddhaPurnima = defineFestival({
  id: 'buddha-purnima',
  format: SQUARE,
  tags: ['vesak', 'buddha jayanti', 'peace', 'शांति', 'શાંતિ'],
  copy: {
    en: {
      prefix: 'Blessed',
      name: 'Buddha Purnima',
      wish: 'May peace and compassion be with you',
    },
    hi: {
      name: 'शुभ बुद्ध पूर्णिमा',
      wish: 'मन में शांति और करुणा का प्रकाश रहे',
    },
    gu: {
      name: 'શુભ બુદ્ધ પૂર્ણિમા',
      wish: 'મનમાં શાંતિ અને કરુણાનો પ્રકાશ રહે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#0A1F45', ['#175C85', 0.45], '#175C85']),
    ),
    drawStarField([0, 0, 1080, 400], 60, '#DCEEFF'),
    drawAt(540, 206, drawFullMoon(), 1.7),
    drawWaveBand(372, 22, 620, '#134A70', 150),
    mirrorShape(
      [drawAt(70, 430, drawRoundTree('#0E4558'), 0.6), drawBodhiBough()],
      540,
    ),
    drawWaveBand(
      420,
      0,
      1080,
      createLinearGradient(['#0C3558', ['#061733', 0.4]]),
    ),
    drawAt(540, 424, drawStupa(), 1.08),
    drawRipples([0, 720, 1080, 350], 40, '#7FD4FF', 0.16),
    mirrorShape(
      [
        drawAt(96, 690, drawLilyPad('#157A68')),
        drawAt(90, 684, drawLotus(), 0.66),
        drawAt(50, 540, drawLilyPad('#157A68'), 0.6),
        drawAt(56, 536, drawLotus('#F7B8CC'), 0.36),
        drawAt(240, 408, drawDiya('#C9861C'), 0.36),
      ],
      540,
    ),
    drawGreeting({
      box: [180, 446, 720, 262],
      font: 'serif',
      fill: GOLD,
      accentFill: '#FFFFFF',
      wishFill: '#DCEEFF',
    }),
  ],
});
