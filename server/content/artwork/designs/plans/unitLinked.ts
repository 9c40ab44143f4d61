import { drawCityRow } from '../../motifs/buildings.js';
import { drawHeart, drawShield } from '../../motifs/emblems.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import { drawCoin, drawCoinStack } from '../../motifs/money.js';
import { createJaliPattern } from '../../motifs/ornaments.js';
import { drawFamily } from '../../motifs/people/index.js';
import { drawShrub } from '../../motifs/plants.js';
import {
  createClipPath,
  createLinearGradient,
  defineDesign,
  drawAt,
  type Markup,
  mirrorShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawBody, drawHeadline } from '../../typography/headline.js';

/** The edge that the two jigsaw pieces share, from top to bottom. */
const JOINT_PATH =
  'M540 196V336C540 356 556 352 566 342A46 46 0 1 1 566 402C556 392 540 388 540 408V566';
const LEFT_PIECE_PATH = `${JOINT_PATH}H76Q48 566 48 538V224Q48 196 76 196Z`;
const RIGHT_PIECE_PATH = `${JOINT_PATH}H1004Q1032 566 1032 538V224Q1032 196 1004 196Z`;

const COVER_SCENE = [
  drawBackground(createLinearGradient(['#0FA596', '#8FE8D2']), 566),
  drawAt(294, 420, drawRays(500, 14, '#FFFFFF', 0.14)),
  drawAt(294, 380, drawShield('#FFF1C9', '#FFFFFF', ''), 1.36),
  mirrorShape(drawAt(96, 520, drawShrub('#0B7A66'), 0.7), 294),
  drawAt(294, 584, drawFamily(), 0.54),
  drawAt(598, 373, drawHeart('#E23450'), 0.5),
];

/** The line ends level with its start, so that the picture implies no return. */
const FUND_SCENE = [
  drawBackground(createLinearGradient(['#FF8A3D', '#FFE0A3']), 566),
  drawAt(540, 520, drawCityRow(700, '#E8823A', '#FFD08A'), 0.8),
  '<path d="M660 300L716 244L776 340L836 236L896 334L950 258L996 300" fill="none" stroke="#FFFFFF" stroke-width="12"/>',
  '<path d="M660 300h0M776 340h0M896 334h0M996 300h0M716 244h0M836 236h0M950 258h0" stroke="#27305C" stroke-width="22"/>',
  [4, 6, 3].map((coinCount, index) =>
    drawAt(690 + index * 104, 510, drawCoinStack(coinCount), 0.8),
  ),
  drawAt(966, 462, drawCoin(), 0.9),
];

function drawPiece(path: string, scene: Markup): string {
  return svg`
    <g clip-path="${createClipPath(`<path d="${path}"/>`)}">
      ${scene}<rect y="504" width="1080" height="62" fill="#FFFFFF"/>
    </g>
    <path d="${path}" fill="none" stroke="#0B2239" stroke-width="10"/>`;
}

export const unitLinked = defineDesign({
  id: 'plan-unit-linked',
  category: 'plan',
  format: SQUARE,
  regulation: { category: 'plan', notes: ['unit-linked'] },
  tags: ['ulip', 'unit linked', 'private insurer', 'यूलिप', 'યુલિપ'],
  copy: {
    en: {
      title: 'Unit-linked insurance plan',
      lead: 'Unit-linked insurance plan',
      accent: 'Two parts, one policy',
      leftCaption: 'Life cover',
      rightCaption: 'Market-linked funds',
      body: 'Five-year lock-in. Charges apply. Fund value can rise or fall.',
    },
    hi: {
      title: 'यूनिट-लिंक्ड बीमा प्लान',
      lead: 'यूनिट-लिंक्ड बीमा प्लान',
      accent: 'एक पॉलिसी, दो हिस्से',
      leftCaption: 'जीवन बीमा',
      rightCaption: 'बाज़ार से जुड़े फंड',
      body: 'पाँच साल का लॉक-इन। शुल्क लागू। फंड का मूल्य घट-बढ़ सकता है।',
    },
    gu: {
      title: 'યુનિટ-લિંક્ડ વીમા પ્લાન',
      lead: 'યુનિટ-લિંક્ડ વીમા પ્લાન',
      accent: 'એક પોલિસી, બે ભાગ',
      leftCaption: 'જીવન વીમો',
      rightCaption: 'બજાર આધારિત ફંડ',
      body: 'પાંચ વર્ષનું લોક-ઇન. ચાર્જ લાગુ. ફંડનું મૂલ્ય વધી કે ઘટી શકે છે.',
    },
  },
  draw: context => {
    const { copy, drawText } = context;
    const drawCaption = (text: string, x: number): string =>
      drawText(text, {
        box: [x, 512, 440, 42],
        font: 'sansHeavy',
        size: 35,
        fill: '#0B2239',
      });
    return [
      drawBackground('#0B2239'),
      drawBackground(createJaliPattern('#4F8FE8', 0.12)),
      drawPiece(LEFT_PIECE_PATH, COVER_SCENE),
      drawPiece(RIGHT_PIECE_PATH, FUND_SCENE),
      drawCaption(copy.leftCaption, 74),
      drawCaption(copy.rightCaption, 566),
      drawBody(context, [48, 592, 984, 42], '#FFE0A3', 'center', 31),
      drawHeadline(context, {
        box: [90, 24, 900, 152],
        font: 'sansHeavy',
        colors: ['#7FE8DA', '#FFFFFF'],
        align: 'center',
      }),
    ];
  },
});
