import { drawGarland } from '../../motifs/flowers.js';
import {
  CHAKRA_BLUE,
  drawChakra,
  INDIA_GREEN,
  SAFFRON,
} from '../../motifs/india.js';
import { drawFlame } from '../../motifs/lamps.js';
import { drawBackground } from '../../motifs/light.js';
import { drawGrassTufts, drawRoundTree } from '../../motifs/plants.js';
import { drawCloud, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

/** India Gate, 360 wide and 470 high, with its base at the origin. */
function drawIndiaGate(): string {
  const stone = createLinearGradient(['#F0B070', '#D9843F'], 'right');
  return svg`
    <path d="M-50-452Q0-484 50-452Z" fill="#B8662E"/>
    <path d="M-84-454H84V-430H116V-402H146V-346H-146V-402H-116V-430H-84Z" fill="${stone}"/>
    <path d="M-164 0V-340H164V0H66V-196A66 66 0 0 0-66-196V0Z" fill="${stone}"/>
    <path d="M-76 0V-196A76 76 0 0 1 76-196V0" fill="none" stroke="#B8662E" stroke-width="14" stroke-linecap="butt"/>
    <path d="M-184-352H184L172-330H-172ZM-170-300H170V-290H-170ZM-120-406H120V-400H-120Z" fill="#A85A28"/>
    <path d="M-156-320H160" stroke="#B8662E" stroke-width="10" stroke-dasharray="8 9" stroke-linecap="butt"/>
    <rect x="-70" y="-390" width="140" height="26" rx="3" fill="#C9773A"/>
    ${mirrorShape(svg`
      <circle cx="122" cy="-252" r="18" fill="none" stroke="#B8662E" stroke-width="6"/>
      <path d="M84-206H170V-194H84ZM68-40H178V0H68Z" fill="#B8662E"/>
      <rect x="102" y="-174" width="44" height="112" fill="#C9773A" stroke="#F6C48E" stroke-width="3"/>`)}`;
}

function drawJetWithTrail(color: string): string {
  return svg`
    <path d="M0 0Q-280 30-640 330L-590 372Q-270 50 0 4Z" fill="${createLinearGradient([`${color}00`, [color, 0.35], color], 'right')}"/>
    ${drawAt(30, -3, '<path d="M44 0L14-6L-10-30H-20L-12-6L-26-5L-34-15H-40L-36 0L-40 15H-34L-26 5L-12 6L-20 30H-10L14 6Z" fill="#1B2A5C"/>', 0.85, -8)}`;
}

export const republicDay = defineFestival({
  id: 'republic-day',
  format: SQUARE,
  tags: ['26 january', 'india', 'national', 'tiranga', 'तिरंगा', 'ગણતંત્ર'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Republic\nDay',
      wish: 'Justice, liberty, equality and fraternity for all',
    },
    hi: {
      name: 'गणतंत्र\nदिवस',
      suffix: 'की शुभकामनाएँ',
      wish: 'हमारा संविधान, हमारा स्वाभिमान',
    },
    gu: {
      name: 'પ્રજાસત્તાક\nદિનની',
      suffix: 'શુભેચ્છાઓ',
      wish: 'આપણું બંધારણ, આપણું ગૌરવ',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#BFE3FA', ['#EAF6FD', 0.35], ['#FFE9C7', 0.62]]),
    ),
    drawAt(270, 420, drawChakra('#0B1F7A14'), 3),
    [SAFFRON, '#FFFFFF', INDIA_GREEN].map((color, index) =>
      drawAt(
        400 + index * 24,
        44 + index * 46,
        drawJetWithTrail(color),
        0.9,
        -4,
      ),
    ),
    drawAt(90, 500, drawCloud(), 0.8),
    drawAt(1000, 620, drawCloud(), 1.1),
    repeatShape(13, index =>
      drawAt(
        index * 92 - 10,
        706,
        drawRoundTree(index % 2 ? '#4FA85A' : '#2F8A4A'),
        0.5 + (index % 3) * 0.09,
      ),
    ),
    drawWaveBand(
      690,
      0,
      1080,
      createLinearGradient(['#14702F', ['#08401C', 0.3]]),
    ),
    '<path d="M210 690H350L560 1080H-60Z" fill="#8A3B1C"/>',
    drawGrassTufts([520, 740, 560, 320], 22, '#1B7A36'),
    drawAt(280, 700, drawIndiaGate(), 1.02),
    drawAt(280, 694, drawFlame(), 0.5),
    drawGarland([-20, 696], [1100, 696], 0, [SAFFRON, '#FFF8EC', '#35A23B']),
    drawGreeting({
      box: [540, 70, 494, 480],
      font: 'serif',
      align: 'right',
      fill: CHAKRA_BLUE,
      accentFill: '#D9540B',
      wishFill: '#12602B',
      wishLineCount: 2,
    }),
  ],
});
