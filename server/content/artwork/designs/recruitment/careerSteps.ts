import { drawCityRow } from '../../motifs/buildings.js';
import { drawConfetti } from '../../motifs/celebration.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import {
  drawBook,
  drawBriefcase,
  drawClipboard,
} from '../../motifs/objects.js';
import {
  drawPerson,
  YOUNG_MAN,
  YOUNG_WOMAN,
} from '../../motifs/people/index.js';
import {
  createLinearGradient,
  createPattern,
  defineDesign,
  drawAt,
  getCyclicItem,
  lightenColor,
  STATUS,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline } from '../../typography/headline.js';
import { drawAgencyTerms } from './terms.js';

const STEP_COLORS = ['#4338CA', '#0B7A75', '#B8124A'];

export const careerSteps = defineDesign({
  id: 'recruitment-career-steps',
  category: 'recruitment',
  format: STATUS,
  tags: ['agent', 'career', 'graduate', 'करियर', 'કારકિર્દી'],
  copy: {
    en: {
      title: 'Three steps to a career in insurance',
      lead: 'A career in insurance',
      accent: 'is three\nsteps away.',
      steps: ['Take the\ntraining', 'Pass the\nexam', 'Start as\nan agent'],
    },
    hi: {
      title: 'तीन कदम में बीमा में करियर',
      lead: 'बीमा में करियर',
      accent: 'बस तीन\nकदम दूर',
      steps: ['ट्रेनिंग\nलें', 'परीक्षा\nपास करें', 'एजेंट\nबनें'],
    },
    gu: {
      title: 'ત્રણ પગલાંમાં વીમા ક્ષેત્રે કારકિર્દી',
      lead: 'વીમા ક્ષેત્રે કારકિર્દી',
      accent: 'બસ ત્રણ\nપગલાં દૂર',
      steps: ['તાલીમ\nલો', 'પરીક્ષા\nપાસ કરો', 'એજન્ટ\nબનો'],
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#FFF8E3', '#FFD98A']), 1320)}${drawAt(880, 600, drawRays(1700, 20, '#FFFFFF', 0.35))}<circle cx="880" cy="600" r="230" fill="#FFC24A"/>
    ${drawAt(0, 1120, drawCityRow(600, '#F7C877', '#FFE2A8'), 1.3)}${drawConfetti([800, 120, 280, 460], 22, ['#E23464', '#4338CA', '#FFFFFF'])}
    ${drawAt(180, 1090, [drawAt(112, 0, [drawBook('#E23464', 200), drawAt(-6, -50, drawBook('#0F8B80', 180)), drawAt(4, -100, drawBook('#F2600C', 160))], 0.54), drawAt(-54, 0, drawPerson({ ...YOUNG_WOMAN, topColor: '#4338CA', accentColor: '#FFFFFF', stance: 'crossLegged', gaze: 1, leftArm: 'lap', rightArm: 'wave' }), 0.8)])}
    ${drawAt(530, 980, drawPerson({ ...YOUNG_MAN, outfit: 'shirt', stance: 'striding', gaze: 1, leftArm: 'chest', leftItem: drawAt(-8, -30, drawClipboard('#0B7A75'), 0.4), rightArm: 'point' }), 0.7)}
    ${drawAt(890, 870, drawPerson({ ...YOUNG_WOMAN, outfit: 'blazer', topColor: '#1F2A52', bottomColor: '#1F2A52', accentColor: '#FFFFFF', expression: 'laugh', leftItem: drawBriefcase('#9A4A2E'), rightArm: 'cheer' }), 0.8)}
    ${STEP_COLORS.map((color, index) => {
      const x = index * 360;
      const y = 1090 - index * 110;
      return svg`
        <rect x="${x}" y="${y}" width="360" height="${1320 - y}" fill="${color}"/><rect x="${x}" y="${y}" width="360" height="20" fill="${lightenColor(color, 0.35)}"/>
        ${context.drawText(String(index + 1), { box: [x + 22, y + 62, 80, 96], font: 'sansHeavy', fill: '#FFD45C' })}
        ${context.drawText(getCyclicItem(context.copy.steps, index), { box: [x + 122, y + 46, 222, 128], font: 'sansBold', size: 46, fill: '#FFFFFF', align: 'left' })}`;
    })}
    <rect y="1280" width="1080" height="640" fill="#1B1533"/><rect y="1340" width="1080" height="580" fill="${createPattern(80, 60, '<path d="M0 50L40 14L80 50" fill="none" stroke="#292147" stroke-width="8"/>')}"/>
    ${drawHeadline(context, { box: [72, 100, 620, 360], font: 'sansHeavy', colors: ['#B8124A', '#1B1533'] })}
    ${drawAgencyTerms(context, [72, 1288, 936, 38], '#FFFFFF', 'center')}`,
});
