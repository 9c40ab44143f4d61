import { drawCityRow } from '../../motifs/buildings.js';
import { drawBackground, drawStarField } from '../../motifs/light.js';
import { createJaliPattern } from '../../motifs/ornaments.js';
import { drawFullMoon } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  type Format,
  mirrorShape,
  repeatShape,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline } from '../../typography/headline.js';

/** The avatar covers the bottom left, up to about x = 400. */
const FORMAT: Format = {
  width: 1584,
  height: 396,
  safeZone: { x: 1020, y: 88, w: 528, h: 220 },
};

export const linkedinCover = defineDesign({
  id: 'cover-linkedin',
  category: 'cover',
  format: FORMAT,
  tags: ['linkedin', 'cover', 'banner', 'professional'],
  copy: {
    en: {
      title: 'LinkedIn cover',
      lead: 'From proposal to claim,',
      accent: 'by your side.',
    },
    hi: { title: 'लिंक्डइन कवर', lead: 'पॉलिसी से क्लेम तक,', accent: 'आपके साथ' },
    gu: { title: 'લિંક્ડઇન કવર', lead: 'પોલિસીથી ક્લેમ સુધી,', accent: 'તમારી સાથે' },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#0A1440', '#27348F', '#B0528A']), 396, 1584)}${drawStarField([0, 0, 1000, 200], 40, '#CBD8FF', [[420, 20, 560, 180]])}
    ${drawAt(110, 80, drawFullMoon(), 0.4)}${drawAt(0, 350, drawCityRow(2400, '#232A78', '#E9B96A'), 0.42)}
    ${[240, 700].map(
      x => svg`
      ${repeatShape(8, index => mirrorShape(svg`<path d="M${x} ${216 + index * 6}L${x + 220 - index * 26} 344" stroke="#FFD98A" stroke-width="1.6"/>`, x))}
      <path d="M${x - 16} 380L${x - 4} 204H${x + 4}L${x + 16} 380H${x + 6}L${x} 300L${x - 6} 380Z" fill="#FFF1D6"/>`,
    )}
    <rect y="350" width="1584" height="46" fill="#0A1440"/><path d="M0 346H1100" stroke="#FFF1D6" stroke-width="7"/><path d="M20 368H1000M60 384H960" stroke="#E9B96A" stroke-width="3" stroke-dasharray="50 44 16 70" opacity=".6"/>
    <path d="M1010 0H1584V396H930Z" fill="#F6C453"/><path d="M1022 0H1584V396H942Z" fill="#0A1440"/><path d="M1022 0H1584V396H942Z" fill="${createJaliPattern('#6E93F5', 0.22)}"/>
    ${drawHeadline(context, { box: [400, 30, 520, 156], font: 'serif', colors: ['#FFFFFF', '#FFD45C'] })}`,
});
