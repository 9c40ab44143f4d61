import { drawDaisy, drawLeaf, drawLotus } from '../../motifs/flowers.js';
import { drawBackground } from '../../motifs/light.js';
import { drawDotRing, drawMandala } from '../../motifs/ornaments.js';
import { drawGrassTufts } from '../../motifs/plants.js';
import { drawPeacockFeather } from '../../motifs/ritual.js';
import { drawWaveBand } from '../../motifs/scenery.js';
import {
  BRASS,
  createLinearGradient,
  createRadialGradient,
  drawAt,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

/** A veena 760 long, with the centre of its resonator at the origin. */
function drawVeena(): string {
  const wood = createRadialGradient(
    ['#E08A3C', '#A6481A', '#6E2A0E'],
    0.4,
    0.35,
    0.75,
  );
  return svg`
    <circle cx="430" cy="62" r="54" fill="${wood}"/><path d="M382 70Q430 96 480 70" fill="none" stroke="#FFD66B" stroke-width="7" stroke-dasharray="0 14"/>
    <path d="M540-20C620-34 650 20 622 56C600 80 566 60 578 38Q590 26 600 38C610 14 580 10 540 20Z" fill="${BRASS}"/>
    ${repeatShape(4, index => svg`<path d="M${466 + index * 22} 0v-46" stroke="#6E2A0E" stroke-width="7"/><circle cx="${466 + index * 22}" cy="-50" r="9" fill="#FFF8E1"/>`)}
    <circle r="128" fill="${wood}"/>
    <path d="M90-70Q130-30 190-28L550-20V20L190 28Q130 30 90 70Z" fill="#8A3814"/>
    <circle r="108" fill="#D9893B" stroke="#FFF3C4" stroke-width="5"/>${drawDotRing(30, 94, 4, '#6E2A0E')}
    ${[-54, 54].map(y => drawAt(14, y, drawDaisy('#FFF8E1', '#B3172F', 8), 0.44))}
    <path d="M84-22L548-15V15L84 22Z" fill="#431606"/>
    ${repeatShape(18, index => svg`<path d="M${110 + index * 24} -18v36" stroke="#FBD268" stroke-width="4"/>`)}
    <rect x="-52" y="-28" width="24" height="56" rx="5" fill="#FFF8E1"/>
    ${[-12, -4, 4, 12].map(y => svg`<path d="M-112 ${y}L546 ${y * 0.8}" stroke="#FFF8E1" stroke-width="1.5"/>`)}`;
}

function drawMustardStalk(height: number): string {
  return svg`
    <path d="M0 0V${-height}" stroke="#3C8A2F" stroke-width="4"/>${drawAt(0, -height * 0.35, drawLeaf('#4CA63C'), 0.4, 44)}
    ${drawAt(0, -height, [drawDotRing(5, 15, 9, '#F5B400'), drawAt(0, -8, drawDotRing(4, 9, 7.5, '#FFE338'))])}`;
}

export const vasantPanchami = defineFestival({
  id: 'vasant-panchami',
  format: SQUARE,
  tags: ['basant', 'saraswati', 'spring', 'सरस्वती', 'સરસ્વતી'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Vasant Panchami',
      wish: 'May knowledge and music fill your home',
    },
    hi: {
      name: 'वसंत पंचमी',
      suffix: 'की शुभकामनाएँ',
      wish: 'माँ सरस्वती विद्या और विवेक का वरदान दें',
    },
    gu: {
      name: 'વસંત પંચમીની',
      suffix: 'શુભેચ્છાઓ',
      wish: 'મા સરસ્વતી વિદ્યા અને વિવેકનું વરદાન આપે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#FFD21F', ['#FFF2A8', 0.45], '#FFFBE0']),
    ),
    drawAt(540, 640, drawMandala('#E08A00', 0.22), 1.1),
    mirrorShape(drawAt(0, 0, drawMandala('#FFFFFF', 0.7), 0.62), 540),
    drawWaveBand(610, 18, 800, '#F7C600', 100),
    drawWaveBand(660, 12, 640, '#7DB33A', 300),
    repeatShape(28, index =>
      drawAt(
        index * 40,
        710,
        drawMustardStalk(
          60 + Math.abs(index - 13.5) ** 2 * 0.7 + (index % 3) * 24,
        ),
        1,
        (index % 4) * 4 - 6,
      ),
    ),
    drawWaveBand(
      698,
      8,
      540,
      createLinearGradient(['#1F6E2E', ['#0E4A22', 0.3]]),
    ),
    drawGrassTufts([0, 760, 1080, 320], 36, '#277A34'),
    drawAt(770, 650, drawPeacockFeather(), 0.62, 42),
    ['#B3172F', '#15647A', '#E8701A'].map((color, index) =>
      drawAt(
        690 + (index % 2) * 14,
        708 - index * 32,
        svg`<rect x="-104" y="-32" width="208" height="32" rx="8" fill="${color}"/><rect x="-84" y="-25" width="188" height="18" rx="4" fill="#FFF8E1"/><path d="M-70-16H100" stroke="#E0CFA0" stroke-width="2"/>`,
      ),
    ),
    drawAt(300, 584, drawVeena(), 0.96, -16),
    drawAt(500, 704, drawLotus('#F7A8C0'), 0.72),
    drawGreeting({
      box: [130, 44, 820, 290],
      font: 'serif',
      fill: '#7A1F0E',
      accentFill: '#14602B',
      wishFill: '#4A2410',
    }),
  ],
});
