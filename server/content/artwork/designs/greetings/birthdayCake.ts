import { drawCake } from '../../motifs/cake.js';
import {
  drawBalloon,
  drawConfetti,
  drawGift,
} from '../../motifs/celebration.js';
import { drawBunting } from '../../motifs/cords.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import {
  createLinearGradient,
  createPattern,
  drawAt,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

const PARTY_COLORS = ['#F43F5E', '#FFB020', '#8B5CF6', '#14B8A6'];

export const birthdayCake = defineGreeting({
  id: 'birthday-cake',
  format: SQUARE,
  tags: ['birthday', 'cake', 'केक', 'કેક', 'વર્ષગાંઠ'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Birthday',
      wish: 'Wishing you health, laughter and a wonderful year',
    },
    hi: {
      name: 'जन्मदिन',
      suffix: 'की शुभकामनाएँ',
      wish: 'आप स्वस्थ रहें, खुश रहें\nऔर खूब आगे बढ़ें',
    },
    gu: {
      name: 'જન્મદિવસની',
      suffix: 'શુભેચ્છાઓ',
      wish: 'તમે સ્વસ્થ રહો, ખુશ રહો\nઅને ખૂબ પ્રગતિ કરો',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(createLinearGradient(['#FFF6E9', '#FFDDE4'])),
    drawAt(800, 470, [
      drawRays(1100, 18, '#FF7BA5', 0.09),
      '<circle r="250" fill="#FFFFFF99"/>',
    ]),
    drawConfetti([20, 110, 1040, 540], 70, PARTY_COLORS, [[30, 130, 580, 430]]),
    drawAt(1000, 260, drawBalloon('#8B5CF6', 350), 1, 8),
    drawAt(930, 190, drawBalloon('#FFB020', 500), 0.82, -2),
    drawAt(1036, 420, drawBalloon('#14B8A6'), 0.78, 10),
    drawAt(690, 200, drawBalloon('#F43F5E', 400), 0.7, -10),
    drawBunting([-20, 10], [560, -6], 56, PARTY_COLORS),
    drawBunting([520, -6], [1100, 10], 44, PARTY_COLORS),
    svg`<rect y="690" width="1080" height="390" fill="#BFEDE6"/><rect y="690" width="1080" height="390" fill="${createPattern(90, 90, '<rect width="45" height="90" fill="#FFFFFF55"/>')}"/>`,
    repeatShape(
      19,
      index =>
        svg`<circle cx="${index * 60}" cy="722" r="31" fill="#FFFFFF"/><circle cx="${index * 60}" cy="734" r="6" fill="#FFC2D4"/>`,
    ),
    '<rect y="682" width="1080" height="42" fill="#FFFFFF"/>',
    drawAt(800, 708, drawCake(), 1.02),
    drawAt(130, 708, drawGift('#8B5CF6', '#FFD66B'), 0.95),
    drawAt(268, 708, drawGift('#F43F5E', '#FFFFFF'), 0.7),
    drawAt(490, 708, drawGift('#14B8A6', '#FFD66B'), 0.8),
    drawAt(
      378,
      708,
      '<path d="M-40 0L0-112L40 0Z" fill="#FFB020"/><path d="M-30-28L22-50L17-64L-24-46ZM-40 0L33-20L38-6L22 0Z" fill="#F43F5E"/><circle cy="-114" r="12" fill="#8B5CF6"/>',
    ),
    drawGreeting({
      box: [50, 140, 570, 380],
      font: 'festive',
      align: 'left',
      fill: '#E11D5E',
      accentFill: '#6D28D9',
      wishFill: '#6B1238',
      wishLineCount: 2,
      shadow: { color: '#FFC94D', offset: 6 },
    }),
  ],
});
