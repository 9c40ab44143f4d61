import { drawHouse } from '../../motifs/buildings.js';
import { drawHeart, drawMedicalCross } from '../../motifs/emblems.js';
import { drawBackground } from '../../motifs/light.js';
import { createJaliPattern, drawMandala } from '../../motifs/ornaments.js';
import {
  drawCouple,
  FATHER,
  MOTHER,
  YOUNG_WOMAN,
} from '../../motifs/people/index.js';
import { drawShrub } from '../../motifs/plants.js';
import { drawCar } from '../../motifs/vehicles.js';
import {
  defineDesign,
  drawAt,
  type Format,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline } from '../../typography/headline.js';

/** The avatar covers the bottom centre. */
const FORMAT: Format = {
  width: 1600,
  height: 900,
  safeZone: { x: 80, y: 350, w: 624, h: 260 },
};

export const whatsappCover = defineDesign({
  id: 'cover-whatsapp',
  category: 'cover',
  format: FORMAT,
  tags: ['whatsapp', 'business', 'cover', 'banner'],
  copy: {
    en: {
      title: 'WhatsApp Business cover',
      lead: 'Questions about insurance?',
      accent: 'Just message me.',
    },
    hi: {
      title: 'व्हाट्सऐप बिज़नेस कवर',
      lead: 'बीमा से जुड़ा कोई सवाल?',
      accent: 'बस मैसेज कीजिए',
    },
    gu: {
      title: 'વોટ્સએપ બિઝનેસ કવર',
      lead: 'વીમા વિશે કોઈ પ્રશ્ન?',
      accent: 'બસ મેસેજ કરો',
    },
  },
  draw: context => {
    const topics = [
      {
        x: 1000,
        y: 330,
        color: '#FFFFFF',
        icon: drawAt(0, 62, drawHouse('#FFE7C2', '#D9532B', '#0F8B80'), 0.3),
      },
      {
        x: 1220,
        y: 150,
        color: '#FFE1E4',
        icon: drawAt(
          0,
          0,
          [
            drawHeart('#E23450'),
            drawAt(0, -4, drawMedicalCross('#FFFFFF'), 0.42),
          ],
          1.3,
        ),
      },
      {
        x: 1460,
        y: 270,
        color: '#D6F1FB',
        icon: drawAt(0, 34, drawCar('#2F6FDE', FATHER, MOTHER), 0.26),
      },
    ];
    return svg`
      ${drawBackground('#FFF6E0', 900, 1600)}${drawBackground(createJaliPattern('#E9B95A', 0.2), 900, 1600)}
      <circle cx="1290" cy="560" r="470" fill="#FFD45C"/>${drawAt(1290, 560, drawMandala('#F2A413', 0.5), 1.5)}
      ${topics.map(({ x, y, color, icon }) => drawAt(x, y, svg`<path d="M-64-88H64Q100-88 100-52V52Q100 88 64 88H24L0 120L-24 88H-64Q-100 88-100 52V-52Q-100-88-64-88Z" fill="${color}" stroke="#0B5A45" stroke-width="5"/>${icon}`))}
      ${drawAt(1250, 1080, drawCouple({ ...FATHER, topColor: '#2F6FDE', leftArm: 'present' }, { ...YOUNG_WOMAN, topColor: '#D6336C', accentColor: '#FFFFFF', rightArm: 'grip', rightItem: '<rect x="-24" y="-76" width="52" height="94" rx="9" fill="#1B1533"/><rect x="-19" y="-69" width="42" height="78" rx="4" fill="#8FE8C0"/>' }), 1.22)}
      <path d="M0 740Q500 690 900 790T1600 810V900H0Z" fill="#1F9D62"/><path d="M0 790Q500 740 900 830T1600 846V900H0Z" fill="#0B5A45"/>
      ${drawAt(60, 810, drawShrub('#3DB57F'), 0.7)}${drawAt(1570, 870, drawShrub('#3DB57F'), 0.9)}
      ${drawHeadline(context, { box: [80, 80, 780, 230], font: 'serif', colors: ['#3D2A1A', '#0B5A45'] })}`;
  },
});
