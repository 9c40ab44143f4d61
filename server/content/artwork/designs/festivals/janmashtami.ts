import { drawLilyPad, drawLotus, drawMarigold } from '../../motifs/flowers.js';
import { drawBackground, drawStarField } from '../../motifs/light.js';
import { drawMandala } from '../../motifs/ornaments.js';
import { drawPeacockFeather, drawPot } from '../../motifs/ritual.js';
import { drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  createRadialGradient,
  darkenColor,
  drawAt,
  GOLD,
  lightenColor,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

function drawButterPot(color: string): string {
  return svg`
    <path d="M0-700V-380M0-380L-108-90M0-380L108-90" fill="none" stroke="#F2C078" stroke-width="7"/>
    ${drawAt(0, -380, drawMarigold('#FFC21A'))}
    ${drawPot(createRadialGradient([lightenColor(color, 0.2), darkenColor(color, 0.25)], 0.35, 0.4, 0.7), '#FFF3C4')}
    <path d="M-64-198Q-60-232-26-230Q-4-262 26-232Q62-232 66-198Q70-176 52-176V-150A10 10 0 0 1 32-150V-166Q20-176 10-164V-122A12 12 0 0 1-14-122V-166Q-26-178-36-168Q-66-160-64-198Z" fill="#FFFDF2"/>
    <path d="M-108-90Q-90 0 0 6Q90 0 108-90M0 6V36" fill="none" stroke="#F2C078" stroke-width="7"/>
    <path d="M0 30L-16 76H16Z" fill="#F5197D"/><circle cy="32" r="10" fill="#FFC21A"/>`;
}

function drawFlute(): string {
  return svg`
    ${[0, 1].map(index => drawAt(250 + index * 24, 14, svg`<path d="M0 0V${50 + index * 24}" stroke="#FFFFFF" stroke-width="9" stroke-dasharray="0 12"/><path d="M0 ${52 + index * 24}l-12 38h24Z" fill="#F5197D"/>`, 1, 8))}
    <rect x="-340" y="-20" width="680" height="40" rx="16" fill="${createLinearGradient(['#FFE9A8', '#F2B53C', '#B9741A'])}"/>
    ${[-300, -272, 250, 274, 304].map((x, index) => svg`<path d="M${x} -20v40" stroke="${index % 2 ? '#0E8F8A' : '#D91F3D'}" stroke-width="14" stroke-linecap="butt"/>`)}
    <path d="M-210-3h1" stroke="#5B2410" stroke-width="18"/><path d="M-50-3H200" stroke="#5B2410" stroke-width="16" stroke-dasharray="0 48"/>`;
}

export const janmashtami = defineFestival({
  id: 'janmashtami',
  format: SQUARE,
  tags: ['krishna', 'dahi handi', 'gokulashtami', 'कृष्ण', 'કૃષ્ણ'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Janmashtami',
      wish: 'May Krishna’s flute fill your life with joy',
    },
    hi: {
      prefix: 'जय श्री कृष्ण',
      name: 'जन्माष्टमी',
      wish: 'कान्हा की बाँसुरी जीवन में आनंद भर दे',
    },
    gu: {
      prefix: 'જય શ્રી કૃષ્ણ',
      name: 'જન્માષ્ટમી',
      wish: 'નંદ ઘેર આનંદ ભયો, જય કનૈયા લાલ કી',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createRadialGradient(['#1E63D6', '#142E96', '#0B1352'], 0.6, 0.45, 0.7),
    ),
    drawAt(860, 330, drawMandala('#7FD4FF', 0.25), 1.1),
    drawStarField([0, 0, 1080, 640], 70, '#DCEEFF', [[30, 20, 650, 360]]),
    drawWaveBand(660, 18, 620, '#0F3F8F', 200),
    drawWaveBand(
      700,
      14,
      540,
      createLinearGradient(['#0A2A6B', ['#070D3D', 0.3]]),
    ),
    repeatShape(4, row =>
      repeatShape(13, column =>
        drawAt(
          column * 90 + (row % 2) * 45,
          790 + row * 84,
          '<path d="M0-30C30-4 24 24 0 24S-30-4 0-30Z" fill="#0E8F8A44"/><circle cy="6" r="9" fill="#2E6BE666"/>',
        ),
      ),
    ),
    drawAt(1020, 190, drawButterPot('#12A5A0'), 0.46),
    drawAt(856, 440, drawButterPot('#E8602A'), 1.18),
    drawAt(200, 644, drawPeacockFeather(), 0.7, -20),
    drawAt(200, 644, drawPeacockFeather(), 0.82, 40),
    drawAt(420, 606, drawFlute(), 1.1, -8),
    drawAt(900, 708, drawLilyPad('#157A68'), 1.1),
    drawAt(900, 702, drawLotus(), 0.72),
    drawGreeting({
      box: [50, 40, 660, 290],
      font: 'festive',
      align: 'left',
      fill: GOLD,
      accentFill: '#8FF0E6',
      wishFill: '#FFFFFF',
      shadow: { color: '#070D3D', offset: 6 },
    }),
  ],
});
