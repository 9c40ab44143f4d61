import { drawCityRow, drawHouse } from '../../motifs/buildings.js';
import { drawBackground } from '../../motifs/light.js';
import { drawKey } from '../../motifs/objects.js';
import {
  drawCouple,
  YOUNG_MAN,
  YOUNG_WOMAN,
} from '../../motifs/people/index.js';
import {
  drawCoconutPalm,
  drawGrassTufts,
  drawShrub,
} from '../../motifs/plants.js';
import { drawBirds, drawCloud } from '../../motifs/scenery.js';
import {
  createLinearGradient,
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

export const homeLoanKey = defineDesign({
  id: 'home-loan-key',
  category: 'marketing',
  format: SQUARE,
  tags: ['loan', 'home', 'house', 'emi', 'मकान', 'મકાન'],
  copy: {
    en: {
      title: 'Home loan for a home of your own',
      label: 'HOME LOAN',
      lead: 'Goodbye, rent.',
      accent: 'Hello, home!',
      body: 'Buy, build or renovate.\nSubject to lender approval.',
    },
    hi: {
      title: 'अपने घर के लिए होम लोन',
      label: 'होम लोन',
      lead: 'किराया बहुत हुआ,',
      accent: 'अब अपना घर!',
      body: 'खरीदें, बनाएँ या सँवारें।\nऋणदाता की मंज़ूरी के अधीन।',
    },
    gu: {
      title: 'ઘરના ઘર માટે હોમ લોન',
      label: 'હોમ લોન',
      lead: 'ભાડું બહુ ભર્યું,',
      accent: 'હવે ઘરનું ઘર!',
      body: 'ખરીદો, બાંધો કે સજાવો.\nધિરાણકર્તાની મંજૂરીને આધીન.',
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#FFF6E5', '#FFDDB8']), 720)}
    <circle cx="790" cy="470" r="320" fill="#FFC98A"/><circle cx="790" cy="470" r="250" fill="#FFB869"/>
    ${drawAt(930, 110, drawCloud('#FFFFFF'), 0.9)}${drawAt(750, 90, drawBirds('#9A4A2E'), 0.6)}
    ${drawAt(0, 700, drawCityRow(700, '#F8CFA5', '#FFE7CB'), 0.7)}
    ${drawAt(1000, 700, drawCoconutPalm('#1F8557', '#8A5A3A'), 0.9, -8)}
    ${drawAt(800, 700, drawHouse('#FFFDF6', '#C8401E', '#0F7C78'), 1.04)}
    <path d="M0 660H560" stroke="#FFFFFF" stroke-width="80" stroke-linecap="butt" stroke-dasharray="18 16"/><path d="M0 644H560M0 680H560" stroke="#FFFFFF" stroke-width="8"/>
    ${drawAt(380, 900, drawCouple({ ...YOUNG_MAN, outfit: 'shirt', topColor: '#2F6FDE' }, { ...YOUNG_WOMAN, topColor: '#D6336C', accentColor: '#FFC533', expression: 'laugh', rightArm: 'grip', rightItem: drawAt(0, -10, drawKey('#0F7C78'), 0.9, 14) }), 0.84)}
    <path d="M0 698H1080V1080H0Z" fill="#0D4A3A"/><path d="M0 704H1080" stroke="#1F8557" stroke-width="30" stroke-dasharray="0 24"/>
    ${drawAt(90, 716, drawShrub('#2FA56C'), 0.7)}${drawAt(1040, 716, drawShrub('#2FA56C'), 0.5)}
    ${drawGrassTufts([0, 760, 1080, 320], 28, '#17664F')}
    ${drawLabel(context, [56, 46], ['#FFFFFF', '#0D4A3A'])}
    ${drawHeadline(context, { box: [56, 100, 570, 184], font: 'festive', colors: ['#0D4A3A', '#C8401E'] })}
    ${drawBody(context, [56, 296, 420, 76], '#5B2F27', 'left', 28)}`,
});
