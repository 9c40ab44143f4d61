import { drawHospital } from '../../motifs/buildings.js';
import { drawMedicalCross, drawShield } from '../../motifs/emblems.js';
import { drawBackground } from '../../motifs/light.js';
import { drawClipboard } from '../../motifs/objects.js';
import { DOCTOR, drawPerson } from '../../motifs/people/index.js';
import { drawTree } from '../../motifs/plants.js';
import { drawCloud } from '../../motifs/scenery.js';
import {
  createPattern,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import {
  drawBody,
  drawChecklist,
  drawHeadline,
  drawLabel,
} from '../../typography/headline.js';

export const healthDoctor = defineDesign({
  id: 'health-doctor',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'insurance', notes: ['guarantee'] },
  tags: ['health', 'mediclaim', 'hospital', 'मेडिक्लेम', 'મેડિક્લેમ'],
  copy: {
    en: {
      title: 'Health insurance for hospital bills',
      label: 'HEALTH INSURANCE',
      lead: 'Think of recovery,',
      accent: 'not the bill.',
      points: ['Cashless at network hospitals', 'Day-care treatments'],
      body: 'Waiting periods and exclusions apply.',
    },
    hi: {
      title: 'अस्पताल के खर्च के लिए स्वास्थ्य बीमा',
      label: 'स्वास्थ्य बीमा',
      lead: 'ध्यान सेहत पर रहे,',
      accent: 'बिल पर नहीं',
      points: ['नेटवर्क अस्पतालों में कैशलेस', 'डे-केयर इलाज'],
      body: 'प्रतीक्षा अवधि और अपवाद लागू।',
    },
    gu: {
      title: 'હોસ્પિટલના ખર્ચ માટે આરોગ્ય વીમો',
      label: 'આરોગ્ય વીમો',
      lead: 'ધ્યાન તબિયત પર રહે,',
      accent: 'બિલ પર નહીં',
      points: ['નેટવર્ક હોસ્પિટલમાં કેશલેસ', 'ડે-કેર સારવાર'],
      body: 'વેઇટિંગ પિરિયડ અને અપવાદો લાગુ.',
    },
  },
  draw: context => svg`
    ${drawBackground('#EAF9FB')}
    ${drawBackground(createPattern(90, 90, drawAt(45, 45, drawMedicalCross('#D8F1F5'), 0.24)))}
    <circle cx="170" cy="400" r="350" fill="#BDE9F0"/><circle cx="170" cy="400" r="305" fill="#4FC0DC"/>
    ${drawAt(390, 250, drawCloud('#FFFFFF'), 0.5)}${drawAt(50, 210, drawCloud('#FFFFFF'), 0.6)}
    ${drawAt(640, 640, drawTree('#5CC49A'), 0.3)}${drawAt(1030, 640, drawTree('#5CC49A'), 0.34)}${drawAt(840, 640, drawHospital('#FFFFFF', '#7CCBE8'), 0.46)}
    ${drawAt(210, 930, drawPerson({ ...DOCTOR, gaze: 0.6, headTiltDegrees: 4, leftArm: 'chest', leftItem: drawAt(-14, -34, drawClipboard('#F2664B'), 0.4, -10), rightArm: 'present' }), 1.34)}
    ${drawAt(440, 340, drawShield('#12A06F', '#FFFFFF', drawMedicalCross('#FFFFFF')), 0.66, 6)}
    <path d="M0 626Q300 650 540 634T1080 630V1080H0Z" fill="#0A4A6E"/>
    <path d="M0 760H150l24-50l36 110l32-84l18 24H800l24-50l36 110l32-84l18 24H1080" fill="none" stroke="#126089" stroke-width="7"/>
    ${drawLabel(context, [548, 44], ['#FFFFFF', '#0A4A6E'])}
    ${drawHeadline(context, { box: [548, 98, 490, 170], font: 'rounded', colors: ['#0A4A6E', '#E0443A'] })}
    ${drawChecklist(context, [548, 286, 500, 104], ['#0A4A6E', '#12A06F'])}
    ${drawBody(context, [548, 404, 490, 38], '#0A4A6E', 'left', 26)}`,
});
