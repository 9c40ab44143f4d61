import { drawCityRow, drawHouse } from '../../motifs/buildings.js';
import {
  drawBackground,
  drawGlow,
  drawRays,
  drawStarField,
} from '../../motifs/light.js';
import { drawFamily, FATHER, MOTHER } from '../../motifs/people/index.js';
import { drawSapling, drawTree } from '../../motifs/plants.js';
import { drawBirds, drawCloud } from '../../motifs/scenery.js';
import {
  createClipPath,
  createLinearGradient,
  defineDesign,
  drawAt,
  GOLD,
  mirrorShape,
  STATUS,
  svg,
} from '../../pipeline/index.js';
import {
  drawBody,
  drawHeadline,
  drawLabel,
} from '../../typography/headline.js';

const SHIELD_PATH =
  'M540 560C650 630 790 660 930 660V940C930 1130 750 1250 540 1330C330 1250 150 1130 150 940V660C290 660 430 630 540 560Z';

export const termShield = defineDesign({
  id: 'term-shield',
  category: 'marketing',
  format: STATUS,
  regulation: { category: 'insurance' },
  tags: ['term', 'life', 'family', 'protection', 'सुरक्षा', 'સુરક્ષા'],
  copy: {
    en: {
      title: 'Life cover for your whole world',
      label: 'LIFE INSURANCE',
      lead: 'This is your world.',
      accent: 'Protect it.',
      body: 'Is your life cover enough? Let’s work it out.',
    },
    hi: {
      title: 'आपकी दुनिया के लिए जीवन बीमा',
      label: 'जीवन बीमा',
      lead: 'यही है आपकी दुनिया,',
      accent: 'इसे सुरक्षा दें',
      body: 'क्या आपका बीमा काफ़ी है? आइए, हिसाब लगाएँ।',
    },
    gu: {
      title: 'તમારી દુનિયા માટે જીવન વીમો',
      label: 'જીવન વીમો',
      lead: 'આ જ છે તમારી દુનિયા,',
      accent: 'એને સાચવો',
      body: 'શું તમારો વીમો પૂરતો છે? ચાલો, ગણતરી કરીએ.',
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#0A1240', '#23308A', '#0A1240']), 1920)}
    ${drawAt(540, 900, drawRays(1300, 24, '#7C9BFF', 0.07))}${drawStarField([0, 0, 1080, 1200], 110, '#CBD8FF', [[70, 110, 940, 420]])}
    ${drawAt(-30, 1280, drawCityRow(800, '#121C5C', '#3847A8'), 1.45)}
    <g transform="translate(0 -60)">
      ${drawAt(540, 940, drawGlow(640, '#FFC95C', 0.5))}
      <g clip-path="${createClipPath(`<path d="${SHIELD_PATH}"/>`)}">
        <rect y="540" width="1080" height="800" fill="${createLinearGradient(['#7FD1F5', '#FFF1C9'])}"/>
        ${drawAt(290, 770, drawCloud('#FFFFFF'), 0.7)}${drawAt(800, 740, drawBirds('#3C6E9E'), 0.6)}
        ${drawAt(840, 1090, drawTree('#3FAE6B'), 0.62)}${drawAt(290, 1090, drawHouse('#FFF1D6', '#D9532B', '#0F8B80'), 0.62)}
        <path d="M100 1090Q540 1050 980 1090V1340H100Z" fill="#58B96B"/>
        ${drawAt(560, 1330, drawFamily({ ...FATHER, outfit: 'nehruJacket', topColor: '#2F4A8C', accentColor: '#FFF7EA' }, { ...MOTHER, topColor: '#F2600C', accentColor: '#8E2B4C' }), 1.08)}
      </g>
      <path d="${SHIELD_PATH}" fill="none" stroke="${GOLD}" stroke-width="26"/>
    </g>
    ${mirrorShape([drawAt(130, 1270, drawSapling('#3847A8', 5), 1.1, -16), drawAt(220, 1276, drawSapling('#4C5FD0', 3), 0.9, 12)], 540)}
    <path d="M0 1262Q540 1310 1080 1262V1920H0Z" fill="#0A1240"/>
    ${drawLabel(context, [540, 110], ['#0A1240', '#FFD45C'], 'center')}
    ${drawHeadline(context, { box: [90, 166, 900, 226], font: 'serif', colors: ['#FFFFFF', GOLD], align: 'center' })}
    ${drawBody(context, [90, 426, 900, 54], '#DCE4FF', 'center', 38)}`,
});
