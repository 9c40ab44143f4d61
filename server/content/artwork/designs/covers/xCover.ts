import { drawBackground } from '../../motifs/light.js';
import {
  drawCouple,
  drawElderCouple,
  drawPerson,
  FATHER,
  GIRL,
  GRADUATE,
  MOTHER,
} from '../../motifs/people/index.js';
import { drawShrub } from '../../motifs/plants.js';
import { drawBirds } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  type Format,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline } from '../../typography/headline.js';

/** The avatar covers the bottom left, and about 60 px at the top and bottom may be cropped. */
const FORMAT: Format = {
  width: 1500,
  height: 500,
  safeZone: { x: 930, y: 140, w: 528, h: 220 },
};

export const xCover = defineDesign({
  id: 'cover-x',
  category: 'cover',
  format: FORMAT,
  tags: ['twitter', 'cover', 'header', 'banner'],
  copy: {
    en: {
      title: 'X (Twitter) header',
      lead: 'Insurance for',
      accent: 'every stage\nof life.',
    },
    hi: { title: 'X (ट्विटर) हेडर', lead: 'ज़िंदगी के', accent: 'हर पड़ाव\nका बीमा' },
    gu: { title: 'X (ટ્વિટર) હેડર', lead: 'જિંદગીના', accent: 'દરેક તબક્કે\nવીમો' },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#FFE9C2', '#FFB48A']), 500, 1500)}
    ${['#FFD9A0', '#FFF3D1'].map((color, index) => svg`<circle cx="660" cy="380" r="${300 - index * 56}" fill="${color}"/>`)}${drawAt(1180, 70, drawBirds('#8A2B4C'), 0.7)}
    <path d="M0 380Q240 320 520 390T1040 380T1500 372V500H0Z" fill="#E8777A"/>${drawAt(1440, 446, drawShrub('#8A2B4C'), 0.4)}
    <path d="M0 440Q700 400 1500 430V500H0Z" fill="#5A1740"/>
    ${drawAt(450, 440, drawPerson({ ...GIRL, leftArm: 'wave' }), 0.52)}${drawAt(540, 438, drawPerson(GRADUATE), 0.48)}
    ${drawAt(672, 438, drawCouple(FATHER, MOTHER), 0.54)}${drawAt(834, 438, drawElderCouple(), 0.5)}
    ${drawHeadline(context, { box: [56, 60, 380, 220], font: 'festive', colors: ['#5A1740', '#B8124A'] })}`,
});
