import { drawCityRow, drawShop } from '../../motifs/buildings.js';
import { drawStringLights } from '../../motifs/cords.js';
import { drawBackground, drawGlow, drawStarField } from '../../motifs/light.js';
import { drawPerson, SIKH_MAN } from '../../motifs/people/index.js';
import {
  createLinearGradient,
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

export const businessLoanShop = defineDesign({
  id: 'business-loan-shop',
  category: 'marketing',
  format: SQUARE,
  tags: ['loan', 'business', 'shop', 'दुकान', 'દુકાન'],
  copy: {
    en: {
      title: 'Business loan for your shop',
      label: 'BUSINESS LOAN',
      lead: 'Your shop is',
      accent: 'ready to\ngrow.',
      points: ['More stock', 'New equipment', 'A second branch'],
      body: 'Subject to lender approval.',
    },
    hi: {
      title: 'कारोबार के लिए बिज़नेस लोन',
      label: 'बिज़नेस लोन',
      lead: 'मेहनत आपकी,',
      accent: 'अब बढ़ाइए\nकारोबार',
      points: ['ज़्यादा माल', 'नई मशीनें', 'दूसरी दुकान'],
      body: 'ऋणदाता की मंज़ूरी के अधीन।',
    },
    gu: {
      title: 'ધંધા માટે બિઝનેસ લોન',
      label: 'બિઝનેસ લોન',
      lead: 'મહેનત તમારી,',
      accent: 'હવે વધારો\nવેપાર',
      points: ['વધુ માલ', 'નવાં મશીન', 'બીજી દુકાન'],
      body: 'ધિરાણકર્તાની મંજૂરીને આધીન.',
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#2A1245', '#7A2456']), 720)}
    ${drawStarField([0, 0, 600, 180], 24, '#FFE9A8')}${drawAt(0, 700, drawCityRow(1100, '#4D1A4E', '#63235A'), 1.1)}
    ${drawAt(300, 460, drawGlow(420, '#FFB938', 0.55))}${drawAt(296, 700, drawShop('#17A2A0', '#F2600C'), 1.22)}
    ${drawStringLights([-10, 90], [590, 70], 70, ['#FFD45C', '#FF7BAE', '#5BE3D0'])}
    ${drawAt(400, 830, drawPerson({ ...SIKH_MAN, outfit: 'nehruJacket', topColor: '#2F4A8C', accentColor: '#FFF7EA', leftArm: 'present', rightArm: 'hip' }), 0.8)}
    ${['#FFF4DD', '#F6A623', '#C9353F'].map((color, index) => drawAt(80 + index * 92, 700, svg`<path d="M-36-76Q0-122 36-76Z" fill="${color}"/><path d="M-40-70H40Q52-20 40 0H-40Q-52-20-40-70Z" fill="#D9B382"/><path d="M-38-72H38" stroke="#B98D58" stroke-width="16"/>`))}
    <rect y="698" width="1080" height="382" fill="#22103A"/><path d="M0 702H1080" stroke="#F6A623" stroke-width="8"/>
    <rect y="716" width="1080" height="364" fill="${createPattern(120, 80, '<path d="M0 0H120M0 40H120M30 0V40M90 40V80" stroke="#321A52" stroke-width="4"/>')}"/>
    ${drawLabel(context, [626, 62], ['#2A1245', '#5BE3D0'])}
    ${drawHeadline(context, { box: [626, 124, 410, 286], font: 'sansHeavy', colors: ['#FFFFFF', '#FFC533'] })}
    ${drawChecklist(context, [626, 440, 410, 180], ['#FFFFFF', '#17A2A0'])}
    ${drawBody(context, [626, 640, 410, 36], '#FFFFFF', 'left', 24)}`,
});
