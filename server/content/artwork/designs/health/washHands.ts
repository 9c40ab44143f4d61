import { drawVirus } from '../../motifs/emblems.js';
import { drawBackground } from '../../motifs/light.js';
import { createJaliPattern, getArchPath } from '../../motifs/ornaments.js';
import { type ArmPose, drawPerson, GIRL } from '../../motifs/people/index.js';
import { drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawChecklist, drawHeadline } from '../../typography/headline.js';

const WASHING_ARM: ArmPose = {
  elbow: [40, 92],
  wrist: [-14, 70],
  hand: 'open',
};

const BASIN = svg`
  <path d="M-214 0H214C206 90 120 118 60 122L76 240H-76L-60 122C-120 118-206 90-214 0Z" fill="${createLinearGradient(['#FFFFFF', '#C9DDF0'], 'diagonal')}"/>
  <rect x="-230" y="-14" width="460" height="30" rx="15" fill="#FFFFFF"/>
  <rect x="140" y="-44" width="74" height="32" rx="14" fill="#FF7BAE"/><path d="M156-34H190" stroke="#FFFFFF" stroke-width="5"/>`;

const TAP = svg`
  <path d="M108-108V-20" stroke="#8AD8F5" stroke-width="18"/>
  <path d="M0 0V-110a54 54 0 0 1 108 0" fill="none" stroke="#7C8FB0" stroke-width="24" stroke-linecap="butt"/>
  <path d="M-4-20V-110a58 58 0 0 1 40-54" fill="none" stroke="#DCE6F5" stroke-width="5"/><path d="M0-50H-40M-40-66V-34" stroke="#7C8FB0" stroke-width="14"/>`;

function drawBubble(radius: number): string {
  return drawAt(
    0,
    0,
    '<circle r="20" fill="#FFFFFF" fill-opacity=".45" stroke="#FFFFFF" stroke-width="1.6"/><path d="M-13-4A14 14 0 0 1-3-13" fill="none" stroke="#FFFFFF" stroke-width="3"/>',
    radius / 20,
  );
}

export const washHands = defineDesign({
  id: 'health-wash-hands',
  category: 'coronavirus',
  format: SQUARE,
  tags: ['covid', 'corona', 'hygiene', 'soap', 'कोरोना', 'કોરોના'],
  copy: {
    en: {
      title: 'Wash your hands for 20 seconds',
      lead: 'Wash with soap for',
      accent: 'a full\n20 seconds',
      points: [
        'Before you eat',
        'When you get home',
        'After a cough or sneeze',
      ],
    },
    hi: {
      title: '20 सेकंड हाथ धोएँ',
      lead: 'साबुन से हाथ धोएँ',
      accent: 'पूरे\n20 सेकंड',
      points: ['खाने से पहले', 'घर लौटने पर', 'खाँसने या छींकने के बाद'],
    },
    gu: {
      title: '20 સેકન્ડ હાથ ધુઓ',
      lead: 'સાબુથી હાથ ધુઓ',
      accent: 'પૂરી\n20 સેકન્ડ',
      points: ['જમતાં પહેલાં', 'ઘરે આવ્યા પછી', 'ઉધરસ કે છીંક પછી'],
    },
  },
  draw: context => [
    drawBackground('#E6F8FF'),
    svg`<path d="${getArchPath([30, 30, 540, 720])}" fill="#3DB4EA"/>`,
    svg`<path d="${getArchPath([30, 30, 540, 720])}" fill="${createJaliPattern('#FFFFFF', 0.3)}" stroke="#FFFFFF" stroke-width="12"/>`,
    drawAt(
      310,
      860,
      drawPerson({
        ...GIRL,
        topColor: '#FF8A1F',
        accentColor: '#FFFFFF',
        expression: 'laugh',
        headTiltDegrees: -6,
        leftArm: WASHING_ARM,
        rightArm: WASHING_ARM,
      }),
      1.96,
    ),
    scatterShapes(
      { box: [262, 448, 96, 30], count: 8 },
      (_, random) =>
        svg`<circle r="${10 + random() * 10}" fill="#FFFFFF" stroke="#CDEBFA" stroke-width="2"/>`,
    ),
    drawAt(130, 610, TAP, 0.86),
    drawAt(300, 614, BASIN),
    scatterShapes(
      {
        box: [70, 200, 460, 380],
        count: 30,
        seed: 4,
        exclude: [
          [150, 120, 320, 500],
          [60, 420, 120, 200],
        ],
      },
      (_, random) => drawBubble(12 + random() * 24),
    ),
    drawAt(506, 470, drawVirus('#6D28D9'), 0.6),
    drawAt(96, 350, drawVirus('#0B7A46'), 0.52),
    drawWaveBand(696, 12, 270, '#0A5A94'),
    drawWaveBand(800, 20, 360, '#084B7E'),
    drawHeadline(context, {
      box: [612, 80, 430, 290],
      font: 'rounded',
      colors: ['#0A3A63', '#E0520A'],
    }),
    drawChecklist(context, [612, 420, 440, 200], ['#0A3A63', '#0A82C4']),
  ],
});
