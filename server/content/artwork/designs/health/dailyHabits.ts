import { drawLeaf } from '../../motifs/flowers.js';
import { drawBackground, drawSparkle } from '../../motifs/light.js';
import {
  drawDotRing,
  drawMandala,
  drawPetalRing,
} from '../../motifs/ornaments.js';
import { drawPerson, YOUNG_WOMAN } from '../../motifs/people/index.js';
import { drawShrub } from '../../motifs/plants.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  getCyclicItem,
  mirrorShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline } from '../../typography/headline.js';

const HABITS = [
  {
    x: 150,
    y: 290,
    icon: '<path d="M-40-44L-10-40Q-4-10 34-2Q50 4 48 22H-44Z" fill="#F2545B"/><path d="M-44 26H48" stroke="#27305C" stroke-width="10"/><path d="M-12-22l12-6M-2-10l12-6" stroke="#FFFFFF" stroke-width="5"/>',
  },
  {
    x: 930,
    y: 290,
    icon: '<path d="M-32-44H32L24 44H-24Z" fill="#D9F0FA"/><path d="M-28-14Q-14-24 0-14T28-14L23 42H-23Z" fill="#2F8FE0"/>',
  },
  {
    x: 220,
    y: 520,
    icon: svg`<path d="M0-22C40-46 64 10 22 44Q10 48 0 42Q-10 48-22 44C-64 10-40-46 0-22Z" fill="#E5323E"/>${drawAt(0, -22, drawLeaf('#1F9D62'), 0.36, 36)}`,
  },
  {
    x: 860,
    y: 520,
    icon: svg`<path d="M4-44A44 44 0 1 0 44 16A38 38 0 0 1 4-44Z" fill="#6D4FD6"/>${drawAt(28, -18, drawSparkle(16, '#F2A413'))}`,
  },
];

export const dailyHabits = defineDesign({
  id: 'health-daily-habits',
  category: 'coronavirus',
  format: SQUARE,
  tags: ['health', 'yoga', 'wellness', 'immunity', 'सेहत', 'તંદુરસ્તી'],
  copy: {
    en: {
      title: 'Health is the first wealth',
      lead: 'Four daily habits, because',
      accent: 'health comes first',
      habits: ['Walk', 'Drink water', 'Eat fresh', 'Sleep well'],
    },
    hi: {
      title: 'पहला सुख निरोगी काया',
      lead: 'रोज़ की चार आदतें, क्योंकि',
      accent: 'पहला सुख निरोगी काया',
      habits: ['सैर करें', 'पानी पिएँ', 'ताज़ा खाएँ', 'पूरी नींद लें'],
    },
    gu: {
      title: 'પહેલું સુખ તે જાતે નર્યા',
      lead: 'રોજની ચાર ટેવ, કેમ કે',
      accent: 'પહેલું સુખ તે જાતે નર્યા',
      habits: ['રોજ ચાલો', 'પાણી પીઓ', 'તાજું ખાઓ', 'પૂરી ઊંઘ લો'],
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#F4FBE6', '#CDEDC0']), 720)}
    ${drawAt(540, 470, [drawPetalRing(16, 100, 252, 50, '#FFE39A'), '<circle r="186" fill="#FFCB5C"/>', drawDotRing(44, 170, 3.5, '#FFFFFF')])}
    <path d="M0 680Q540 640 1080 680V1080H0Z" fill="#14543F"/>${mirrorShape(drawAt(20, 700, drawShrub('#2FA56C'), 0.7), 540)}${drawAt(540, 1080, drawMandala('#5BD19A', 0.14), 1.2)}
    <path d="M370 668H710L750 708H330Z" fill="#D6336C"/>
    ${drawAt(540, 690, drawPerson({ ...YOUNG_WOMAN, hairStyle: 'braid', topColor: '#FFFFFF', accentColor: '#0F8B80', bottomColor: '#0F8B80', stance: 'crossLegged', expression: 'calm', leftArm: 'reach', rightArm: 'reach' }), 1.08)}
    ${HABITS.map(
      ({ x, y, icon }, index) => svg`
      <circle cx="${x}" cy="${y}" r="74" fill="#FFFFFF" stroke="#9AD48F" stroke-width="6"/>${drawAt(x, y, icon)}
      ${context.drawText(getCyclicItem(context.copy.habits, index), { box: [x - 110, y + 82, 220, 42], font: 'sansBold', size: 31, fill: '#14543F' })}`,
    )}
    ${drawHeadline(context, { box: [90, 30, 900, 170], font: 'serif', colors: ['#3D2A1A', '#11643F'], align: 'center' })}`,
});
