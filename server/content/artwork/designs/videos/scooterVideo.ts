import { drawRooftops } from '../../motifs/architecture.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import { YOUNG_WOMAN } from '../../motifs/people/index.js';
import { drawRoundTree } from '../../motifs/plants.js';
import { drawCloud } from '../../motifs/scenery.js';
import { drawScooter } from '../../motifs/vehicles.js';
import {
  createLinearGradient,
  drawAt,
  getOscillation,
  getProgress,
  type Markup,
  repeatAround,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

const SCOOTER = drawScooter('#0FA3A0', YOUNG_WOMAN);
const ROADSIDE_TREE = drawRoundTree('#3FA35A');

/** Repeats `content` every `spacing` pixels and moves it left by `cycleCount` spacings in one loop. */
function drawScrollingRow(
  content: string,
  y: number,
  spacing: number,
  cycleCount: number,
  phase: number,
): string {
  const shift = spacing * getProgress(phase, cycleCount);
  return repeatShape(Math.ceil(1080 / spacing) + 2, index =>
    drawAt(index * spacing - shift, y, content),
  );
}

function drawSpinningHubs(phase: number): Markup {
  const hub = svg`<circle r="32" fill="#E3E7F0"/>${repeatAround(4, '<circle cy="-18" r="6" fill="#5B6580"/>')}<circle r="5" fill="#5B6580"/>`;
  return [-150, 180].map(x => drawAt(x, -54, hub, 1, 360 * 5 * phase));
}

export const scooterVideo = defineGreeting({
  id: 'scooter-video',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'insurance' },
  tags: ['renewal', 'motor', 'two-wheeler', 'bike', 'वाहन बीमा', 'વાહન વીમો'],
  copy: {
    en: {
      title: 'Two-wheeler renewal',
      prefix: 'Helmet on.',
      name: 'Policy\nrenewed?',
      wish: 'Renew your two-wheeler cover before it expires',
    },
    hi: {
      title: 'दोपहिया बीमा रिन्यूअल',
      prefix: 'हेलमेट पहन लिया,',
      name: 'बीमा\nरिन्यू हुआ?',
      wish: 'दोपहिया वाहन का बीमा समय पर रिन्यू कराएँ',
    },
    gu: {
      title: 'ટુ-વ્હીલર વીમા રિન્યુઅલ',
      prefix: 'હેલ્મેટ પહેરી લીધી,',
      name: 'વીમો\nરિન્યુ થયો?',
      wish: 'ટુ-વ્હીલરનો વીમો સમયસર રિન્યુ કરાવો',
    },
  },
  animation: {
    drawBackdrop: () => [
      drawBackground(createLinearGradient(['#FFF6D6', ['#FFD98F', 0.55]])),
      drawAt(830, 330, [
        drawRays(1100, 18, '#FFFFFF', 0.3),
        '<circle r="230" fill="#FFC24D"/>',
      ]),
      drawAt(1000, 130, drawCloud(), 0.9),
      drawRooftops(516, ['#F7B87A', '#F2A868'], '#FFF3C4', 2),
      '<rect y="596" width="1080" height="484" fill="#33304D"/><rect y="580" width="1080" height="20" fill="#FFFFFF"/>',
    ],
    drawFrame: phase => [
      drawScrollingRow(drawAt(0, 0, ROADSIDE_TREE, 0.56), 582, 360, 2, phase),
      drawScrollingRow(
        '<rect width="70" height="20" fill="#22203A"/>',
        580,
        140,
        8,
        phase,
      ),
      drawScrollingRow(
        '<rect width="130" height="10" rx="5" fill="#FFD75E"/>',
        644,
        280,
        5,
        phase,
      ),
      drawScrollingRow(
        '<path d="M0 0H110M200 96H280M60 200H200" stroke="#454163" stroke-width="7"/>',
        730,
        420,
        5,
        phase,
      ),
      '<ellipse cx="810" cy="660" rx="240" ry="10" fill="#00000055"/>',
      drawAt(
        800,
        658 + 2.5 * getOscillation(phase, 10),
        [SCOOTER, drawSpinningHubs(phase)],
        0.98,
        0.6 * getOscillation(phase, 3),
      ),
    ],
  },
  draw: ({ drawGreeting }) =>
    drawGreeting({
      box: [50, 40, 450, 370],
      font: 'rounded',
      align: 'left',
      fill: '#C7281E',
      accentFill: '#0A5F68',
      wishFill: '#33204D',
      wishLineCount: 2,
    }),
});
