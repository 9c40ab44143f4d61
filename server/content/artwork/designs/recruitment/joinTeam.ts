import { drawAgencyTerms } from './terms.js';
import { drawHeadline } from '../../motifs/business/index.js';
import { drawBackground, drawSparkle } from '../../motifs/light.js';
import {
  AGENT,
  drawPerson,
  MOTHER,
  SIKH_MAN,
  YOUNG_WOMAN,
} from '../../motifs/people/index.js';
import {
  createLinearGradient,
  createPattern,
  defineDesign,
  drawAt,
  mirrorShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';

const VACANT_CHAIR = svg`
  <path d="M0-130V-30M-84-14L0-36L84-14" fill="none" stroke="#B9C2D9" stroke-width="16"/><path d="M-84-10H90" stroke="#1B1533" stroke-width="24" stroke-dasharray="0 84"/>
  <rect x="-92" y="-410" width="184" height="250" rx="50" fill="#F2600C"/><rect x="-68" y="-386" width="136" height="200" rx="34" fill="#FF8A3D"/>
  ${mirrorShape('<path d="M96-150H124V-226H100" fill="none" stroke="#B9C2D9" stroke-width="14"/>')}<rect x="-112" y="-176" width="224" height="52" rx="26" fill="#D94E06"/>
  ${drawAt(0, -290, drawSparkle(48, '#FFF3C4'))}`;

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
    },
    hi: {
      title: 'हमारी टीम से जुड़ें',
      lead: 'बीमा एजेंटों की हमारी टीम से जुड़ें',
      accent: 'यह कुर्सी आपकी है',
    },
    gu: {
      title: 'અમારી ટીમમાં જોડાઓ',
      lead: 'વીમા એજન્ટોની અમારી ટીમમાં જોડાઓ',
      accent: 'આ ખુરશી તમારી છે',
    },
  },
  draw: context => svg`
    ${drawBackground('#3B1A78')}<rect width="1080" height="620" fill="${createPattern(90, 90, '<path d="M45 0V90" stroke="#44218A" stroke-width="44"/>')}"/>
    <rect y="590" width="1080" height="490" fill="#221049"/>
    <path d="M500 270H580L740 640H340Z" fill="${createLinearGradient(['#FFE9A8CC', '#FFE9A833'])}"/><ellipse cx="540" cy="640" rx="200" ry="28" fill="#FFE9A8"/>
    <path d="M486 272a54 40 0 0 1 108 0Z" fill="#FFC533"/>${drawAt(540, 646, VACANT_CHAIR, 0.8)}
    ${drawAt(126, 640, drawPerson({ ...SIKH_MAN, topColor: '#FFFFFF', bottomColor: '#5B6B9C', gaze: 1, leftArm: 'wave' }), 0.64)}
    ${drawAt(954, 640, drawPerson({ ...YOUNG_WOMAN, topColor: '#12B5A5', gaze: -1, expression: 'laugh', rightArm: 'wave' }), 0.64)}
    ${drawAt(262, 656, drawPerson({ ...MOTHER, gaze: 1, leftArm: 'chest', rightArm: 'present' }), 0.7)}
    ${drawAt(812, 656, drawPerson({ ...AGENT, topColor: '#4F8FE8', bottomColor: '#3A6FC0', gaze: -1, leftArm: 'present', rightArm: 'hip' }), 0.7)}
    ${drawHeadline(context, { box: [70, 36, 940, 180], font: 'rounded', colors: ['#FFFFFF', '#FFD45C'], align: 'center' })}
    ${drawAgencyTerms(context, [36, 680, 1008, 34], '#E3D9FF', 'center')}`,
});
