import {
  drawChecklist,
  drawHeadline,
  drawVirus,
} from '../../motifs/business/index.js';
import { drawBackground } from '../../motifs/light.js';
import { SKIN_COLORS } from '../../motifs/people/index.js';
import {
  createPattern,
  darkenColor,
  defineDesign,
  drawAt,
  flipShape,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';

function drawSoapyHand(color: string): string {
  return svg`
    <g fill="${color}" stroke="${color}"><path d="M-46 240L-52 30Q-72-10-62-70H62Q74 0 46 40L44 240Z"/>
    <path d="M-48-60L-66-168M-17-60L-22-200M16-60L22-208M47-60L62-180M46 6L112-62" fill="none" stroke-width="33"/></g>
    <path d="M-36-36Q0-20 40-44M34-20Q10 0 14 30" fill="none" stroke="${darkenColor(color, 0.16)}" stroke-width="4"/>
    <path d="M-58 130H56V300H-58Z" fill="#F2600C"/><path d="M-52 96H47M-52 112H47" stroke="#F6BE3A" stroke-width="10"/>`;
}

function drawBubble(radius: number): string {
  return drawAt(
    0,
    0,
    '<circle r="20" fill="#FFFFFF" fill-opacity=".45" stroke="#FFFFFF" stroke-width="1.6"/><path d="M-13-4A14 14 0 0 1-3-13" fill="none" stroke="#FFFFFF" stroke-width="3"/>',
    radius / 20,
  );
}

export const washHands = defineDesign({
  id: 'health-wash-hands',
  category: 'coronavirus',
  format: SQUARE,
  tags: ['covid', 'corona', 'hygiene', 'soap', 'कोरोना', 'કોરોના'],
  copy: {
    en: {
      title: 'Wash your hands for 20 seconds',
      lead: 'Wash with soap for',
      accent: 'a full\n20 seconds',
      points: [
        'Before you eat',
        'When you get home',
        'After a cough or sneeze',
      ],
    },
    hi: {
      title: '20 सेकंड हाथ धोएँ',
      lead: 'साबुन से हाथ धोएँ',
      accent: 'पूरे\n20 सेकंड',
      points: ['खाने से पहले', 'घर लौटने पर', 'खाँसने या छींकने के बाद'],
    },
    gu: {
      title: '20 સેકન્ડ હાથ ધુઓ',
      lead: 'સાબુથી હાથ ધુઓ',
      accent: 'પૂરી\n20 સેકન્ડ',
      points: ['જમતાં પહેલાં', 'ઘરે આવ્યા પછી', 'ઉધરસ કે છીંક પછી'],
    },
  },
  draw: context => svg`
    ${drawBackground('#E6F8FF')}<rect width="560" height="720" fill="#58C4EE"/><rect width="560" height="720" fill="${createPattern(80, 80, '<path d="M0 0H80M0 0V80" stroke="#8AD8F5" stroke-width="6"/>')}"/>
    <path d="M280 170V420" stroke="#D9F5FF" stroke-width="38"/><path d="M272 190v70M290 240v60" stroke="#FFFFFF" stroke-width="5"/>
    <path d="M0 100H220Q280 100 280 156" fill="none" stroke="#E3E9F2" stroke-width="52" stroke-linecap="butt"/><path d="M0 88H216" stroke="#FFFFFF" stroke-width="8"/><rect x="246" y="150" width="68" height="24" rx="6" fill="#8A9BB8"/><path d="M130 72V40M96 36H164" stroke="#8A9BB8" stroke-width="18"/>
    ${drawAt(356, 500, flipShape(drawSoapyHand(SKIN_COLORS.dark)), 1, -24)}${drawAt(204, 510, drawSoapyHand(SKIN_COLORS.medium), 1, 24)}
    ${scatterShapes({ box: [190, 410, 190, 130], count: 14 }, (_, random) => svg`<circle r="${16 + random() * 20}" fill="#FFFFFF" stroke="#D9F0FA" stroke-width="2"/>`)}
    ${scatterShapes({ box: [20, 160, 540, 480], count: 20, seed: 4 }, (_, random) => drawBubble(10 + random() * 26))}
    ${drawAt(470, 170, drawVirus('#8B5CF6'), 0.56)}${drawAt(70, 290, drawVirus('#1F9D62'), 0.42)}
    <path d="M0 690q68-40 135 0t135 0t135 0t135 0t135 0t135 0t135 0t135 0V1080H0Z" fill="#0A5A94"/><path d="M0 800q90-40 180 0t180 0t180 0t180 0t180 0t180 0V1080H0Z" fill="#084B7E"/>
    ${drawHeadline(context, { box: [606, 56, 430, 370], font: 'rounded', colors: ['#0A3A63', '#E0520A'] })}
    ${drawChecklist(context, [606, 456, 440, 180], ['#0A3A63', '#0A82C4'])}`,
});
