import { drawCollege } from '../../motifs/buildings.js';
import { drawConfetti } from '../../motifs/celebration.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import { drawBook } from '../../motifs/objects.js';
import { drawPerson, GIRL, GRADUATE } from '../../motifs/people/index.js';
import { drawFlowerPot, drawSapling } from '../../motifs/plants.js';
import {
  createClipPath,
  createPattern,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import {
  drawBody,
  drawHeadline,
  drawLabel,
} from '../../typography/headline.js';

export const childEducation = defineDesign({
  id: 'child-education',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'insurance' },
  tags: ['child', 'education', 'daughter', 'शिक्षा', 'શિક્ષણ'],
  copy: {
    en: {
      title: 'Child plan for her education',
      label: 'CHILD PLAN',
      lead: 'Little steps today,',
      accent: 'big dreams\ntomorrow.',
      body: 'Start saving now for\nher college years.',
    },
    hi: {
      title: 'बिटिया की पढ़ाई के लिए चाइल्ड प्लान',
      label: 'चाइल्ड प्लान',
      lead: 'उम्र छोटी है,',
      accent: 'पर सपने\nबड़े हैं',
      body: 'बिटिया की पढ़ाई के लिए\nबचत आज से शुरू करें।',
    },
    gu: {
      title: 'દીકરીના ભણતર માટે ચાઇલ્ડ પ્લાન',
      label: 'ચાઇલ્ડ પ્લાન',
      lead: 'ઉંમર નાની છે,',
      accent: 'પણ સપનાં\nમોટાં છે',
      body: 'દીકરીના ભણતર માટે\nબચત આજથી શરૂ કરો.',
    },
  },
  draw: context => {
    const bubble = '<circle cx="836" cy="236" r="208"/>';
    return svg`
      ${drawBackground('#FFD23F')}
      ${drawAt(836, 236, drawRays(1300, 20, '#FFFFFF', 0.17))}
      <g fill="#FFFFFF"><circle cx="836" cy="236" r="222"/><circle cx="594" cy="262" r="13"/><circle cx="570" cy="290" r="8"/></g>
      <g clip-path="${createClipPath(bubble)}">
        ${drawBackground('#A9DDF7')}${drawAt(836, 450, drawCollege('#F3A988', '#FFF4E0'), 0.8)}
        ${drawConfetti([640, 40, 400, 240], 26, ['#E23464', '#FFFFFF', '#8B5CF6'])}
        ${drawAt(826, 730, drawPerson({ ...GRADUATE, leftArm: 'hip', rightArm: 'grip', rightItem: drawAt(0, 0, '<rect x="-11" y="-70" width="22" height="110" rx="6" fill="#FFFFFF"/><path d="M-10-32H10" stroke="#E23464" stroke-width="9"/>', 1, 14) }), 1.02)}
      </g>
      <path d="M0 656H1080V1080H0Z" fill="#33206B"/><path d="M0 656H1080V672H0Z" fill="#5B3FB0"/>
      <rect y="672" width="1080" height="408" fill="${createPattern(54, 54, '<path d="M0 0H54M0 0V54" stroke="#422C85" stroke-width="4"/>')}"/>
      ${drawAt(566, 658, drawPerson({ ...GIRL, gaze: 1, headTiltDegrees: -7, leftArm: 'hip', rightArm: 'relaxed' }), 0.9)}
      ${[drawAt(850, 656, drawBook('#E23464', 220), 0.8), drawAt(842, 616, drawBook('#2F6FDE', 190), 0.8), drawAt(854, 576, drawBook('#F2600C', 170), 0.8)]}
      ${drawAt(1010, 656, drawFlowerPot('#33206B', drawSapling('#1F9D62', 3)), 0.72)}
      ${drawLabel(context, [56, 62], ['#FFFFFF', '#33206B'])}
      ${drawHeadline(context, { box: [56, 128, 440, 300], font: 'rounded', colors: ['#33206B', '#B8124A'] })}
      ${drawBody(context, [56, 470, 400, 110], '#33206B', 'left', 36)}`;
  },
});
