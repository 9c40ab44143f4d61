import { repeatAlongCord } from '../../motifs/cords.js';
import { drawGarland, drawLeaf } from '../../motifs/flowers.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground, drawStarField } from '../../motifs/light.js';
import {
  drawFullMoon,
  drawOrnateFloor,
  drawWaveBand,
} from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  getCyclicItem,
  mirrorShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const SILHOUETTE_COLOR = '#24103D';

/** A sage in meditation, 400 high, seated on the origin. */
function drawSage(): string {
  return svg`
    <g fill="${SILHOUETTE_COLOR}">
      <ellipse cy="-384" rx="17" ry="15"/><ellipse cy="-360" rx="27" ry="19"/>
      ${mirrorShape('<path d="M-1-350C30-350 42-326 42-300C44-280 52-262 48-240C70-232 92-230 102-204L130-120L176-82C186-90 200-92 204-84C200-70 190-62 176-58C204-36 196 0 150 0H-1ZM70-176C62-150 58-120 68-92C96-88 120-80 146-70L104-104Z" fill-rule="evenodd"/>')}
    </g>
    <path d="M44-238L78-226C50-170 0-120-62-96L-60-132C-20-156 20-196 44-238Z" fill="#F2731A"/>
    <path d="M-150-22Q-60-70 0-40Q60-70 150-22" fill="none" stroke="#F2731A" stroke-width="5"/>
    <path d="M-34-240Q-34-160 0-150Q34-160 34-240M-24-346Q0-336 24-346" fill="none" stroke="#F6C453" stroke-width="8" stroke-dasharray="0 11"/>
    <path d="M-32-292Q-28-272-14-266Q0-258 14-266Q28-272 32-292C38-250 18-220 0-200C-18-220-38-250-32-292Z" fill="#E9DDF5"/>
    ${mirrorShape('<path d="M0-284Q16-286 26-268Q10-268 0-277Z" fill="#FFFFFF"/><path d="M8-250Q10-234 3-220" fill="none" stroke="#B9A3D9" stroke-width="2"/>')}
    <path d="M-22-304q7 6 14 0M8-304q7 6 14 0" fill="none" stroke="#E9DDF5" stroke-width="2.5"/><path d="M0-330V-316" stroke="#F2731A" stroke-width="5"/>`;
}

/** A pupil with joined palms, 210 high, who kneels on the origin and faces right. */
function drawPupil(): string {
  return svg`
    <g fill="${SILHOUETTE_COLOR}">
      <ellipse cx="22" cy="-184" rx="26" ry="29"/><circle cx="-4" cy="-208" r="11"/><path d="M44-190l10 18l-12 4Z"/>
      <path d="M4-162C-30-150-52-100-56-48C-60-30-50-22-44-18L-78-8V0H58C84-4 80-36 50-48L10-66C22-90 36-120 30-158Z"/>
    </g>
    <path d="M4-138L34-92L66-122" fill="none" stroke="${SILHOUETTE_COLOR}" stroke-width="19"/><path d="M58-122Q66-146 82-158Q84-134 72-114Z" fill="${SILHOUETTE_COLOR}"/>
    <path d="M-54-62Q-20-56 10-66L50-48C70-40 74-24 70-14H-40Q-60-30-54-62Z" fill="#F2731A"/>`;
}

/** A leafy bough that grows leftwards from the origin. */
function drawBough(): string {
  return svg`
    <path d="M20 0Q-200 70-480 10" fill="none" stroke="${SILHOUETTE_COLOR}" stroke-width="12"/>
    ${repeatAlongCord([20, 0], [-480, 10], 32, 30, index => drawAt(0, 0, drawLeaf(getCyclicItem(['#1B6650', '#2F8A5C', '#12483F'], index)), 0.7 + (index % 3) * 0.14, index % 2 === 0 ? 24 : 140))}`;
}

export const guruPurnima = defineFestival({
  id: 'guru-purnima',
  format: SQUARE,
  tags: ['teacher', 'mentor', 'शिक्षक', 'શિક્ષક'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Guru\nPurnima',
      wish: 'With gratitude to those who show us the way',
    },
    hi: {
      name: 'गुरु पूर्णिमा',
      suffix: 'की शुभकामनाएँ',
      wish: 'राह दिखाने वाले\nहर गुरु को सादर नमन',
    },
    gu: {
      name: 'ગુરુ પૂર્ણિમાની',
      suffix: 'શુભકામનાઓ',
      wish: 'માર્ગ બતાવનાર\nદરેક ગુરુને સાદર વંદન',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#2E1A66', ['#6B3596', 0.34], ['#FFA56B', 0.62]]),
    ),
    drawStarField([0, 0, 1080, 480], 60, '#FFE9F5', [[40, 40, 480, 470]]),
    drawAt(800, 370, drawFullMoon(), 2.5),
    drawWaveBand(640, 20, 760, '#D9707A', 40),
    drawAt(1080, 20, drawBough()),
    svg`<path d="M580 636H1020V662H1046V700H554V662H580Z" fill="#4A2266"/>`,
    drawAt(800, 640, drawSage(), 1.06),
    drawGarland([574, 640], [800, 640], 22),
    drawGarland([800, 640], [1026, 640], 22),
    drawAt(450, 700, drawPupil(), 0.9),
    drawAt(290, 700, drawPupil(), 0.76),
    drawOrnateFloor(698, SILHOUETTE_COLOR, '#C9A0F5'),
    drawAt(110, 662, drawDiya(), 0.56),
    drawGreeting({
      box: [54, 40, 460, 440],
      font: 'serif',
      align: 'left',
      fill: '#FFF3C4',
      accentFill: '#FFB86B',
      wishFill: '#FFFFFF',
      wishLineCount: 2,
    }),
  ],
});
