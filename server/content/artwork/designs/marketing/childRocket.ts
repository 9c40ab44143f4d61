import { drawBackground, drawStarField } from '../../motifs/light.js';
import { drawBook } from '../../motifs/objects.js';
import { BOY, drawPerson } from '../../motifs/people/index.js';
import { drawCloud } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  mirrorShape,
  STATUS,
  svg,
} from '../../pipeline/index.js';
import {
  drawBody,
  drawHeadline,
  drawLabel,
} from '../../typography/headline.js';

function drawRocket(): string {
  return svg`
    <path d="M-36 130Q-50 220 0 320Q50 220 36 130Z" fill="#FF8A2B"/><path d="M-20 130Q-26 190 0 250Q26 190 20 130Z" fill="#FFE066"/>
    ${mirrorShape('<path d="M56 20Q134 70 122 176L48 120Z" fill="#F2545B"/>')}
    <path d="M0-220C90-140 90 20 52 134H-52C-90 20-90-140 0-220Z" fill="#FFFFFF"/><path d="M0-220C90-140 90 20 52 134H22C56 20 56-130 0-220Z" fill="#D9DDF5"/>
    <path d="M0-220Q42-182 58-126Q0-146-58-126Q-42-182 0-220Z" fill="#F2545B"/>
    <circle cy="-50" r="36" fill="#5BD1F5" stroke="#33206B" stroke-width="11"/><path d="M0 60V164" stroke="#C9353F" stroke-width="14"/>`;
}

export const childRocket = defineDesign({
  id: 'child-rocket',
  category: 'marketing',
  format: STATUS,
  regulation: { category: 'insurance' },
  tags: ['child', 'education', 'son', 'बच्चे', 'બાળક'],
  copy: {
    en: {
      title: 'Give their dreams a launch pad',
      label: 'CHILD PLAN',
      lead: 'Every big dream needs',
      accent: 'a launch pad.',
      body: 'Regular savings with\nlife cover, for the\nyears of study ahead.',
    },
    hi: {
      title: 'बच्चों के सपनों को उड़ान दें',
      label: 'चाइल्ड प्लान',
      lead: 'नन्हे सपनों को दीजिए',
      accent: 'ऊँची उड़ान',
      body: 'आगे की पढ़ाई के लिए\nनियमित बचत,\nजीवन बीमा के साथ।',
    },
    gu: {
      title: 'બાળકોનાં સપનાંને ઉડાન આપો',
      label: 'ચાઇલ્ડ પ્લાન',
      lead: 'નાનકડાં સપનાંને આપો',
      accent: 'ઊંચી ઉડાન',
      body: 'આગળના ભણતર માટે\nનિયમિત બચત,\nજીવન વીમા સાથે.',
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#1B0B45', '#5B21A8', '#E0559A']), 1300)}
    ${drawStarField([0, 0, 1080, 1100], 130, '#FFE9A8', [
      [60, 100, 940, 330],
      [60, 450, 480, 190],
    ])}
    ${drawAt(950, 130, '<circle r="56" fill="#FFB03A"/><path d="M-52-22H52M-54 12H54" stroke="#F2800C" stroke-width="9"/><path d="M-54-14C-150 16-60 40 10 26S140-30 52-24" fill="none" stroke="#FFE9A8" stroke-width="8"/>', 1, -16)}
    <path d="M716 900Q660 1120 520 1240H900Q760 1120 760 910Z" fill="#FFE3F0" opacity=".85"/>
    ${drawAt(800, 720, drawRocket(), 1.1, 16)}
    ${[
      [980, 1250, 2],
      [110, 1240, 1.8],
    ].map(([x = 0, y = 0, scale]) =>
      drawAt(x, y, drawCloud('#F79CC4'), scale),
    )}${drawAt(720, 1290, drawCloud('#FFE3F0'), 2.2)}
    <path d="M0 1250Q300 1220 560 1256T1080 1262V1920H0Z" fill="#1B0B45"/>
    ${drawAt(430, 1252, [drawBook('#0FA595', 220), drawAt(-8, -50, drawBook('#FFB03A', 190)), drawAt(6, -100, drawBook('#2F6FDE', 170))], 0.8)}
    ${drawAt(220, 1244, drawPerson({ ...BOY, gaze: 1, headTiltDegrees: -8, leftArm: 'hip', rightArm: { elbow: [70, -14], wrist: [140, -56], hand: 'pointing' } }), 1.45)}
    ${drawStarField([0, 1320, 1080, 600], 40, '#4A2B96')}
    ${drawLabel(context, [72, 120], ['#1B0B45', '#5BE3D0'])}
    ${drawHeadline(context, { box: [72, 190, 900, 240], font: 'rounded', colors: ['#FFFFFF', '#FFD45C'] })}
    ${drawBody(context, [72, 462, 480, 170], '#FFFFFF', 'left', 42)}`,
});
