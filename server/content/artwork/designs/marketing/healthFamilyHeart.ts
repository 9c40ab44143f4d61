import {
  drawHeart,
  drawMedicalCross,
  drawShield,
} from '../../motifs/emblems.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import {
  drawCouple,
  drawPerson,
  GIRL,
  GRANDFATHER,
  GRANDMOTHER,
  SIKH_MAN,
  YOUNG_WOMAN,
} from '../../motifs/people/index.js';
import { drawSapling } from '../../motifs/plants.js';
import {
  createClipPath,
  defineDesign,
  drawAt,
  mirrorShape,
  scatterShapes,
  STATUS,
  svg,
} from '../../pipeline/index.js';
import {
  drawBody,
  drawHeadline,
  drawLabel,
} from '../../typography/headline.js';

const HEART_CLIP_PATH = createClipPath(drawHeart('#000000'));
const HEART_SCALE = 9;

export const healthFamilyHeart = defineDesign({
  id: 'health-family-heart',
  category: 'marketing',
  format: STATUS,
  regulation: { category: 'insurance' },
  tags: ['health', 'family floater', 'mediclaim', 'मेडिक्लेम', 'મેડિક્લેમ'],
  copy: {
    en: {
      title: 'Family floater health insurance',
      label: 'FAMILY HEALTH COVER',
      lead: 'One policy for',
      accent: 'the whole family',
      body: 'A shared sum insured. Waiting periods apply.',
    },
    hi: {
      title: 'फ़ैमिली फ़्लोटर स्वास्थ्य बीमा',
      label: 'फ़ैमिली हेल्थ कवर',
      lead: 'एक पॉलिसी में',
      accent: 'पूरा परिवार',
      body: 'सबके लिए साझा बीमा राशि। प्रतीक्षा अवधि लागू।',
    },
    gu: {
      title: 'ફેમિલી ફ્લોટર આરોગ્ય વીમો',
      label: 'ફેમિલી હેલ્થ કવર',
      lead: 'એક પોલિસીમાં',
      accent: 'આખો પરિવાર',
      body: 'સૌની સહિયારી વીમા રકમ. વેઇટિંગ પિરિયડ લાગુ.',
    },
  },
  draw: context => svg`
    ${drawBackground('#FFF0EC', 1920)}
    ${scatterShapes({ box: [0, 0, 1080, 1920], count: 60, exclude: [[60, 80, 960, 420]] }, (index, random) => drawAt(0, 0, index % 2 === 0 ? drawHeart('#FFD9D2') : drawMedicalCross('#FFDFD8'), 0.25 + random() * 0.3, random() * 40 - 20))}
    <g transform="translate(0 -12)">${mirrorShape([drawAt(330, 1230, drawSapling('#2A9D8F', 6), 1.15, -52), drawAt(400, 1240, drawSapling('#7CCBA8', 4), 1, -78)], 540)}
    ${drawAt(540, 872, drawHeart('#FFB4A8'), 9.6)}${drawAt(540, 880, drawHeart('#E23450'), HEART_SCALE)}
    <g transform="translate(540 880) scale(${HEART_SCALE})" clip-path="${HEART_CLIP_PATH}"><g transform="scale(${String(1 / HEART_SCALE)}) translate(-540 -880)">
      ${drawAt(540, 900, drawRays(600, 18, '#FFFFFF', 0.1))}
      ${drawAt(280, 1230, drawPerson({ ...GRANDFATHER, accessories: ['beard', 'moustache', 'glasses', 'turban'], gaze: 1, headTiltDegrees: 6, topColor: '#0F7C78' }), 1.04)}
      ${drawAt(800, 1220, drawPerson({ ...GRANDMOTHER, gaze: -1, headTiltDegrees: -6, topColor: '#2F4A8C', accentColor: '#FFC533' }), 1)}
      ${drawAt(544, 1350, drawCouple(SIKH_MAN, { ...YOUNG_WOMAN, accentColor: '#0F8B80' }), 1.14)}
      ${drawAt(540, 1400, drawPerson({ ...GIRL, expression: 'laugh', leftArm: 'wave', rightArm: 'wave' }), 1.26)}
    </g></g>
    ${drawAt(900, 1030, drawShield('#12A06F', '#FFFFFF', drawMedicalCross('#FFFFFF')), 0.9, 8)}
    </g>${drawLabel(context, [540, 84], ['#FFFFFF', '#0F7C78'], 'center')}
    ${drawHeadline(context, { box: [110, 140, 860, 210], font: 'rounded', colors: ['#5A1430', '#D01F42'], align: 'center' })}
    ${drawBody(context, [90, 378, 900, 50], '#5A1430', 'center', 36)}`,
});
