import { drawBunting, drawStringLights } from '../../motifs/cords.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground, drawGlow, drawRays } from '../../motifs/light.js';
import { createBandhaniPattern, drawMandala } from '../../motifs/ornaments.js';
import { drawPot } from '../../motifs/ritual.js';
import {
  createClipPath,
  createRadialGradient,
  drawAt,
  flipShape,
  GOLD,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const SKIN_COLOR = '#D9955F';
const MIRRORWORK_COLORS = ['#FFC21A', '#12B5C9', '#F5197D', '#3DBE3A'];

function drawDandiya(x: number, y: number, angle: number): string {
  return drawAt(
    x,
    y,
    '<path d="M0 22V-84" stroke="#FFC21A" stroke-width="9"/><path d="M0-14V-80" stroke="#E11D48" stroke-width="9" stroke-dasharray="9 9" stroke-linecap="butt"/>',
    1,
    angle,
  );
}

/** A dancer 440 high in a swirling skirt, who faces right, with her feet at the origin. */
function drawGarbaDancer(skirtColor: string, blouseColor: string): string {
  const skirt =
    '<path d="M-26-232C-70-190-150-130-196-84C-150-10 90 6 176-66C130-120 70-190 30-232Z"/>';
  return svg`
    <path d="M-24-40L-30-4H-2M40-40L62-12L84-20" fill="none" stroke="${SKIN_COLOR}" stroke-width="15"/>
    <path d="M-8-366C-70-350-110-300-190-300Q-170-250-196-206C-110-210-60-280-14-300Z" fill="${blouseColor}" fill-opacity="0.8"/>
    <path d="M-14-346Q-52-320-60-262" fill="none" stroke="#1F0F1A" stroke-width="15"/>
    <g fill="${skirtColor}">${skirt}</g>
    <g clip-path="${createClipPath(skirt)}" fill="none">
      ${repeatShape(5, index => svg`<path d="M${index * 10 - 18} -232L${index * 78 - 170} -10h36Z" fill="#00000022"/>`)}
      ${MIRRORWORK_COLORS.slice(0, 3).map((color, index) => {
        const band = svg`M-210 ${-108 - index * 34}C-130 ${-22 - index * 38} 80 ${-10 - index * 38} 190 ${-88 - index * 36}`;
        return svg`<path d="${band}" stroke="${color}" stroke-width="${32 - index * 9}"/><path d="${band}" stroke="#FFFFFF" stroke-width="${12 - index * 3}" stroke-dasharray="0 22"/>`;
      })}
    </g>
    <path d="M-20-230L-14-276H32L26-230ZM6-340h16v34h-16Z" fill="${SKIN_COLOR}"/>
    <path d="M-10-304L-58-346L-30-404M38-302L92-306L128-350" fill="none" stroke="${SKIN_COLOR}" stroke-width="15"/>
    <path d="M-38-386l3-7M116-335l5-6" stroke="#FFF3C4" stroke-width="19" stroke-linecap="butt"/>
    <path d="M-18-262L-22-314Q14-322 44-312L46-282L32-260Z" fill="${blouseColor}"/><path d="M-12-305L-34-325M38-302L62-304" stroke="${blouseColor}" stroke-width="20"/>
    <path d="M-26-232H30M0-316Q14-290 30-315" fill="none" stroke="#FFD66B" stroke-width="7"/>
    <circle cx="12" cy="-360" r="31" fill="#1F0F1A"/><path d="M4-356Q26-362 36-378Q46-364 43-354L48-346L41-343Q38-324 20-327Q4-332 4-356Z" fill="${SKIN_COLOR}"/>
    <path d="M26-352q5 4 10 0M30-336q4 2 8-1" fill="none" stroke="#5B1410" stroke-width="2"/><circle cx="6" cy="-336" r="6" fill="#FFD66B"/>
    <path d="M-14-378Q-24-358-12-338" fill="none" stroke="#FFFFFF" stroke-width="10" stroke-dasharray="0 10"/>
    ${drawDandiya(-30, -404, 64)}${drawDandiya(128, -350, 34)}`;
}

export const navratri = defineFestival({
  id: 'navratri',
  format: SQUARE,
  tags: ['garba', 'dandiya', 'durga', 'गरबा', 'ગરબા', 'નોરતાં'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Navratri',
      wish: 'Nine nights of devotion and garba',
    },
    hi: { name: 'शुभ नवरात्रि', wish: 'माँ अंबे की कृपा आप पर सदा बनी रहे' },
    gu: { name: 'શુભ નવરાત્રી', wish: 'મા અંબાની કૃપા આપ પર સદા રહે' },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createRadialGradient(['#A3219C', '#55127F', '#250A4D'], 0.5, 0.52, 0.65),
    ),
    drawAt(540, 600, [
      drawMandala('#FFD66B', 0.22),
      drawRays(700, 18, '#FFFFFF', 0.04),
    ]),
    mirrorShape(
      [
        drawStringLights([-10, 190], [230, -10], 40, MIRRORWORK_COLORS),
        drawBunting([-20, 70], [170, -40], 16, MIRRORWORK_COLORS),
      ],
      540,
    ),
    svg`<ellipse cx="540" cy="980" rx="900" ry="320" fill="#1E0840"/><ellipse cx="540" cy="980" rx="900" ry="320" fill="${createBandhaniPattern('#F5197D', 0.5)}" stroke="#FFC21A" stroke-width="8" stroke-dasharray="0 20"/>`,
    drawAt(196, 712, drawGarbaDancer('#E11D48', '#19C3A6'), 0.88),
    flipShape(
      drawAt(196, 712, drawGarbaDancer('#0E9F6E', '#FF7A1A'), 0.88),
      540,
    ),
    drawAt(
      540,
      706,
      [
        drawAt(0, -100, drawGlow(240, '#FFB938', 0.6)),
        drawPot(createRadialGradient(['#FF7A3D', '#B3172F']), '#FFF8C9'),
        drawAt(0, -234, drawDiya('#0E8F8A'), 0.55),
      ],
      0.98,
    ),
    drawGreeting({
      box: [220, 26, 640, 276],
      font: 'festive',
      fill: GOLD,
      accentFill: '#FF9CCB',
      wishFill: '#FFFFFF',
      shadow: { color: '#1E0840', offset: 7 },
    }),
  ],
});
