import { drawConfetti } from '../../motifs/celebration.js';
import {
  drawBackground,
  drawGlow,
  drawRays,
  drawSparkle,
} from '../../motifs/light.js';
import {
  AGENT,
  drawPerson,
  MOTHER,
  type PersonOptions,
  SIKH_MAN,
  YOUNG_WOMAN,
} from '../../motifs/people/index.js';
import {
  createPattern,
  createRadialGradient,
  defineDesign,
  drawAt,
  GOLD,
  mirrorShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline } from '../../typography/headline.js';
import { drawAgencyTerms } from './terms.js';

const TABLE_Y = 610;

const VACANT_CHAIR = svg`
  <rect x="-104" y="-280" width="208" height="300" rx="56" fill="#E8540A"/><rect x="-80" y="-256" width="160" height="260" rx="40" fill="#FF8A3D"/>
  <path d="M-60-80H60M-60-40H60" stroke="#E8540A" stroke-width="5"/>
  ${mirrorShape('<path d="M108 0H132V-70H110" fill="none" stroke="#E3E7F0" stroke-width="16"/>')}
  ${drawAt(0, -170, drawSparkle(56, '#FFF3C4'))}`;

const COLLEAGUES: { x: number; person: PersonOptions }[] = [
  {
    x: 150,
    person: { ...SIKH_MAN, topColor: '#FFFFFF', gaze: 1, leftArm: 'wave' },
  },
  {
    x: 934,
    person: {
      ...YOUNG_WOMAN,
      topColor: '#12B5A5',
      gaze: -1,
      expression: 'laugh',
      rightArm: 'wave',
    },
  },
  {
    x: 290,
    person: {
      ...MOTHER,
      gaze: 1,
      headTiltDegrees: 5,
      leftArm: 'chest',
      rightArm: 'present',
    },
  },
  {
    x: 792,
    person: {
      ...AGENT,
      topColor: '#4F8FE8',
      gaze: -1,
      headTiltDegrees: -4,
      leftArm: 'present',
    },
  },
];

export const joinTeam = defineDesign({
  id: 'recruitment-join-team',
  category: 'recruitment',
  format: SQUARE,
  tags: ['agent', 'team', 'join', 'part time', 'टीम', 'ટીમ'],
  copy: {
    en: {
      title: 'Join our team of agents',
      lead: 'Join our team of insurance agents',
      accent: 'This seat is yours.',
      namePlate: 'Your name',
    },
    hi: {
      title: 'हमारी टीम से जुड़ें',
      lead: 'बीमा एजेंटों की हमारी टीम से जुड़ें',
      accent: 'यह कुर्सी आपकी है',
      namePlate: 'आपका नाम',
    },
    gu: {
      title: 'અમારી ટીમમાં જોડાઓ',
      lead: 'વીમા એજન્ટોની અમારી ટીમમાં જોડાઓ',
      accent: 'આ ખુરશી તમારી છે',
      namePlate: 'તમારું નામ',
    },
  },
  draw: context => [
    drawBackground(
      createRadialGradient(['#7A3FE0', '#2E1466'], 0.5, 0.44, 0.6),
    ),
    drawAt(540, 470, [
      drawRays(900, 18, '#FFFFFF', 0.06),
      drawGlow(340, '#FFD66B', 0.9),
    ]),
    drawConfetti([0, 220, 1080, 300], 44, ['#FFD426', '#FF6B9D', '#5CF0D8']),
    drawAt(540, TABLE_Y - 20, VACANT_CHAIR, 1.06),
    COLLEAGUES.map(({ x, person }) => drawAt(x, 812, drawPerson(person), 0.9)),
    svg`<rect y="${TABLE_Y}" width="1080" height="470" fill="#221049"/><path d="M0 ${TABLE_Y + 14}H1080" stroke="#F3D3A5" stroke-width="32"/>`,
    svg`<rect y="${TABLE_Y + 30}" width="1080" height="440" fill="${createPattern(60, 60, '<path d="M30 0V60" stroke="#2A1559" stroke-width="28"/>')}"/>`,
    svg`<path d="M432 ${TABLE_Y + 6}l12-76H636l12 76Z" fill="${GOLD}"/>`,
    context.drawText(context.copy.namePlate, {
      box: [460, TABLE_Y - 58, 160, 52],
      font: 'rounded',
      size: 44,
      fill: '#221049',
    }),
    drawHeadline(context, {
      box: [70, 36, 940, 180],
      font: 'rounded',
      colors: ['#FFFFFF', '#FFD45C'],
      align: 'center',
    }),
    drawAgencyTerms(context, [36, 660, 1008, 40], '#E3D9FF', 'center'),
  ],
});
