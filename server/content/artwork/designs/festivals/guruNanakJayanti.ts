import {
  drawArcade,
  drawChhatri,
  drawDome,
} from '../../motifs/architecture.js';
import { drawStringLights } from '../../motifs/cords.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground, drawGlow, drawStarField } from '../../motifs/light.js';
import { drawRipples, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  GOLD,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

/** A gurdwara with gilded upper storeys, 520 wide and 380 high, whose base is at the origin. */
function drawGurdwara(): string {
  return svg`
    ${drawAt(0, -226, drawDome(GOLD, '#A8600F66'), 1.25)}
    <rect x="-70" y="-228" width="140" height="50" fill="#E5A93A"/>${drawAt(0, -186, drawArcade(5, 26, 32, '#8A4B0A'))}
    ${mirrorShape(drawAt(156, -180, drawChhatri('#E5A93A', GOLD), 0.68))}
    ${repeatShape(9, index => drawAt((index - 4) * 26, -180, drawDome(GOLD), 0.17))}
    <rect x="-190" y="-180" width="380" height="96" fill="${createLinearGradient(['#FFDD7A', '#E5A02E'])}"/>
    <rect x="-190" y="-86" width="380" height="76" fill="#FFF8EC"/>
    ${drawAt(0, -98, drawArcade(7, 52, 60, '#9A5A0E'))}${drawAt(0, -10, drawArcade(7, 52, 60, '#E5B96B'))}
    <path d="M-204-176H204M-198-86H198" stroke="#C9861C" stroke-width="9"/>
    <path d="M-560-12H560V4H-560Z" fill="#FFF8EC"/>`;
}

/** The Sikh emblem, 62 high, around the origin: a double-edged sword, a chakkar and two kirpans. */
function drawKhanda(color: string): string {
  return svg`
    <circle cy="-7" r="11.5" fill="none" stroke="${color}" stroke-width="4"/>
    <g fill="${color}">
      <path d="M0-33L5-27Q2-8 4.5 11H1.5V27H-1.5V11H-4.5Q-2-8-5-27Z"/><circle cy="28" r="2.6"/>
      ${mirrorShape('<path d="M13-25C31-14 29 9 9 18L-9 27L-11 24L5 14C20 5 23-11 13-25Z"/><circle cx="-11" cy="26" r="2.6"/>')}
    </g>`;
}

function drawNishanSahib(): string {
  return svg`
    <path d="M0 0V-340" stroke="#FF9F1C" stroke-width="8"/><path d="M0-366L8-344L0-334L-8-344Z" fill="#E8EEF7"/>
    <path d="M4-336Q80-300 160-228Q80-220 4-222Z" fill="#FF9F1C"/>${drawAt(42, -264, drawKhanda('#101C5C'), 1.05)}`;
}

export const guruNanakJayanti = defineFestival({
  id: 'guru-nanak-jayanti',
  format: SQUARE,
  tags: ['gurpurab', 'prakash parv', 'sikh', 'प्रकाश पर्व'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Gurpurab',
      wish: 'May Guru Nanak Dev Ji’s teachings guide us all',
    },
    hi: { name: 'गुरुपर्व की बधाई', wish: 'गुरु नानक देव जी की सीख हमें राह दिखाए' },
    gu: { name: 'ગુરુપર્વની વધામણી', wish: 'ગુરુ નાનક દેવજીની શીખ સૌને માર્ગ બતાવે' },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient([
        '#101C5C',
        ['#3A3596', 0.26],
        ['#C9668F', 0.48],
        ['#FFB06B', 0.6],
      ]),
    ),
    drawStarField([0, 0, 1080, 380], 60, '#FFF3C4', [[160, 30, 760, 270]]),
    drawAt(540, 540, drawGlow(400, '#FFD66B', 0.6)),
    mirrorShape(
      [
        drawAt(150, 570, drawChhatri('#F3DCD4', '#FFF8EC'), 0.7),
        '<rect y="570" width="360" height="76" fill="#F3DCD4"/>',
        drawAt(170, 640, drawArcade(9, 40, 50, '#B5708F')),
        drawStringLights([-10, 560], [350, 560], 10, ['#FFC533']),
        [
          [60, 130, 0.8],
          [130, 300, 0.6],
          [40, 400, 0.46],
        ].map(([x = 0, y = 0, scale]) =>
          drawAt(
            x,
            y,
            svg`${drawGlow(90, '#FFB938', 0.6)}<path d="M-20 34L-32-22Q0-50 32-22L20 34Z" fill="${createLinearGradient(['#FF8A3D', '#FFF3C4'])}"/>`,
            scale,
          ),
        ),
      ],
      540,
    ),
    drawAt(780, 640, drawNishanSahib(), 0.92),
    drawAt(540, 646, drawGurdwara(), 0.9),
    drawWaveBand(
      650,
      0,
      1080,
      createLinearGradient(['#3A3596', ['#101C5C', 0.2]]),
    ),
    repeatShape(
      12,
      index =>
        svg`<path d="M${380 + index * 9 + (index % 2) * 24} ${662 + index * 17}h${300 - index * 20}" stroke="#FFC533" stroke-width="7" stroke-opacity="${index < 4 ? 0.7 - index * 0.13 : 0.18}" stroke-dasharray="70 14 30 12"/>`,
    ),
    drawRipples([0, 670, 1080, 400], 40, '#9B9BF0', 0.18),
    mirrorShape(
      [drawAt(110, 690, drawDiya(), 0.4), drawAt(260, 680, drawDiya(), 0.3)],
      540,
    ),
    drawGreeting({
      box: [170, 38, 740, 236],
      font: 'rounded',
      fill: GOLD,
      accentFill: '#FFFFFF',
      wishFill: '#FFFFFF',
    }),
  ],
});
