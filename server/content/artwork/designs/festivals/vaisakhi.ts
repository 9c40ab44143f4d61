import { drawBackground, drawRays } from '../../motifs/light.js';
import { getPetalPath } from '../../motifs/ornaments.js';
import { drawPerson, SIKH_MAN } from '../../motifs/people/index.js';
import { drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  createPattern,
  darkenColor,
  drawAt,
  getCyclicItem,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

function drawDhol(): string {
  return svg`
    <path d="M-170-112Q0-176 170-112V112Q0 176-170 112Q-214 0-170-112Z" fill="${createLinearGradient(['#F2703A', '#C7281E', '#7A1410'])}"/>
    <path d="M-20-143Q-50 0-20 143H30Q0 0 30-143Z" fill="#FFC21A"/>
    <path d="M-166-106L164-84L-178-56L150-28L-184 0L150 28L-178 56L164 84L-166 106" fill="none" stroke="#FFF3D6" stroke-width="5"/>
    ${[-70, -14, 42, 96].map(y => svg`<circle cx="${y > 0 ? -80 : 70}" cy="${y}" r="10" fill="none" stroke="#FFD66B" stroke-width="5"/>`)}
    <path d="M-166-114Q-212 0-166 114" fill="none" stroke="#1B3FA0" stroke-width="20"/>
    <ellipse cx="172" rx="48" ry="116" fill="#FFF3D6" stroke="#1B3FA0" stroke-width="16"/><ellipse cx="174" rx="17" ry="42" fill="#5B3418"/>
    ${repeatShape(7, index => drawAt(index * 46 - 140, 140 - (index - 3) ** 2 * 2.6, svg`<path d="M0 0V22" stroke="#FFF3D6" stroke-width="3"/><path d="M0 20L-13 56H13Z" fill="${getCyclicItem(['#F5197D', '#12B5C9', '#FFFFFF'], index)}"/><circle cy="22" r="8" fill="#1B3FA0"/>`))}
    <path d="M330-130L226-30Q206-14 196-30M-316-120L-222-10" fill="none" stroke="#6B3A1A" stroke-width="11"/>`;
}

function drawWheat(color: string): string {
  return svg`
    <path d="M0 0V-250" stroke="${darkenColor(color, 0.15)}" stroke-width="4"/>
    ${repeatShape(7, index => mirrorShape(drawAt(1, -170 - index * 17, svg`<path d="${getPetalPath(0, 36, 9)}" fill="${color}" stroke="${darkenColor(color, 0.25)}"/><path d="M0-34L-8-70" stroke="${color}" stroke-width="1.5"/>`, 1, 34 - index * 3)))}`;
}

const BHANGRA_DANCER = drawPerson({
  ...SIKH_MAN,
  outfit: 'nehruJacket',
  topColor: '#D9126B',
  accentColor: '#FFFFFF',
  bottomColor: '#1B3FA0',
  stance: 'jumping',
  expression: 'laugh',
  headTiltDegrees: 8,
  leftArm: { elbow: [70, -24], wrist: [84, -108], hand: 'open' },
  rightArm: { elbow: [70, -24], wrist: [84, -108], hand: 'open' },
});

export const vaisakhi = defineFestival({
  id: 'vaisakhi',
  format: SQUARE,
  tags: ['baisakhi', 'harvest', 'dhol', 'punjab', 'वैसाखी', 'બૈસાખી'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Vaisakhi',
      wish: 'May your hard work bring a golden harvest',
    },
    hi: {
      name: 'बैसाखी',
      suffix: 'की लख-लख बधाई',
      wish: 'आपकी मेहनत सुनहरी फ़सल बनकर लहराए',
    },
    gu: {
      name: 'વૈશાખીની',
      suffix: 'વધામણી',
      wish: 'તમારી મહેનત સોનેરી પાક બનીને લહેરાય',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#04527A', ['#0A7FA8', 0.3], ['#D5F5F0', 0.54]]),
    ),
    drawAt(540, 560, drawRays(900, 20, '#FFFFFF', 0.1)),
    drawWaveBand(540, 14, 900, '#8FC24A'),
    drawWaveBand(580, 16, 700, '#F7C531', 260),
    repeatShape(36, index =>
      drawAt(
        index * 31,
        720,
        drawWheat('#E8A317'),
        0.5 + (index % 3) * 0.06,
        (index % 5) * 3 - 6,
      ),
    ),
    mirrorShape(
      repeatShape(6, index =>
        drawAt(
          10 + index * 26,
          760,
          drawWheat('#FFD75E'),
          0.9 - index * 0.06,
          index * 5 - 4,
        ),
      ),
      540,
    ),
    svg`<rect y="704" width="1080" height="376" fill="#8F1248"/>`,
    svg`<rect y="704" width="1080" height="376" fill="${createPattern(72, 72, '<path d="M36 4L68 36L36 68L4 36Z" fill="#B01E4A"/><path d="M36 20L52 36L36 52L20 36Z" fill="#B5471A"/>')}"/>`,
    repeatShape(
      27,
      index =>
        svg`<path d="M${index * 40} 704l20-22l20 22l-20 14Z" fill="${getCyclicItem(['#F5197D', '#FFC21A', '#12B5C9'], index)}"/>`,
    ),
    mirrorShape(drawAt(140, 716, BHANGRA_DANCER, 0.6, 4), 540),
    drawAt(540, 550, drawDhol(), 0.84, -7),
    drawGreeting({
      box: [150, 30, 780, 286],
      font: 'festive',
      fill: '#FFE45E',
      accentFill: '#FFFFFF',
      wishFill: '#FFFFFF',
      shadow: { color: '#8F1248', offset: 7 },
    }),
  ],
});
