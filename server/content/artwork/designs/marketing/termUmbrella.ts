import { drawCityRow } from '../../motifs/buildings.js';
import { drawUmbrella } from '../../motifs/emblems.js';
import { drawBackground } from '../../motifs/light.js';
import { drawFamily } from '../../motifs/people/index.js';
import { drawShrub } from '../../motifs/plants.js';
import { drawCloud } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  createPattern,
  defineDesign,
  drawAt,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import {
  drawChecklist,
  drawHeadline,
  drawLabel,
} from '../../typography/headline.js';

const RAIN = createPattern(
  64,
  120,
  '<path d="M12 8v34M44 66v26" stroke="#9FE8E0" stroke-opacity=".4" stroke-width="3"/>',
  14,
);

export const termUmbrella = defineDesign({
  id: 'term-umbrella',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'insurance' },
  tags: ['term', 'life', 'family', 'monsoon', 'परिवार', 'પરિવાર'],
  copy: {
    en: {
      title: 'Term insurance, rain or shine',
      label: 'TERM INSURANCE',
      lead: 'Their plans go on,',
      accent: 'rain or\nshine.',
      points: ['For the home loan', 'For school fees', 'For monthly bills'],
    },
    hi: {
      title: 'टर्म बीमा: हर मौसम में साथ',
      label: 'टर्म बीमा',
      lead: 'मौसम कोई भी हो,',
      accent: 'परिवार रहे\nसुरक्षित',
      points: ['होम लोन के लिए', 'बच्चों की फ़ीस के लिए', 'घर के खर्च के लिए'],
    },
    gu: {
      title: 'ટર્મ વીમો: દરેક મોસમમાં સાથ',
      label: 'ટર્મ વીમો',
      lead: 'મોસમ ગમે તે હોય,',
      accent: 'પરિવાર રહે\nસલામત',
      points: ['હોમ લોન માટે', 'બાળકોની ફી માટે', 'ઘરખર્ચ માટે'],
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#052F3A', '#0B6B6B']))}
    ${drawAt(640, 70, drawCloud('#0F5560'), 1.5)}${drawAt(1010, 110, drawCloud('#11606A'), 1.3)}
    ${drawAt(-20, 672, drawCityRow(1100, '#08505A', '#0C6268'))}
    <path d="M560 0H1080V680H400Z" fill="${RAIN}"/>
    <path d="M545 232H1045L1080 680H510Z" fill="${createLinearGradient(['#FFD98A', '#FFF1C9'])}"/>
    ${drawAt(795, 680, drawCityRow(270, '#F7CF85', '#FFE9B5'), 0.9)}${drawAt(546, 680, drawCityRow(270, '#F7CF85', '#FFE9B5'), 0.9)}
    ${drawAt(795, 226, drawUmbrella('#F2600C', '#FFB627', 250), 1.02)}
    ${drawAt(795, 760, drawFamily(), 0.82)}
    <path d="M0 668Q540 640 1080 668V1080H0Z" fill="#04262E"/>
    ${drawAt(530, 664, drawShrub('#159A80'), 0.5)}${drawAt(1060, 672, drawShrub('#159A80'), 0.7)}
    ${scatterShapes({ box: [0, 700, 1080, 320], count: 12 }, () => '<g fill="none" stroke="#0C4650" stroke-width="3"><ellipse rx="46" ry="9"/><ellipse rx="20" ry="4"/></g>')}
    ${drawLabel(context, [56, 62], ['#052F3A', '#FFD45C'])}
    ${drawHeadline(context, { box: [56, 122, 440, 296], font: 'sansHeavy', colors: ['#FFFFFF', '#FFD45C'] })}
    ${drawChecklist(context, [56, 456, 420, 168], ['#FFFFFF', '#16A87E'])}`,
});
