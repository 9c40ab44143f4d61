import { drawRooftops } from '../../motifs/architecture.js';
import { repeatAlongCord } from '../../motifs/cords.js';
import { drawMarigoldString, drawSprig } from '../../motifs/flowers.js';
import { drawDiya } from '../../motifs/lamps.js';
import { drawBackground, drawRays } from '../../motifs/light.js';
import {
  createBandhaniPattern,
  createJaliPattern,
  drawMandala,
  drawTextileBorder,
  getArchPath,
} from '../../motifs/ornaments.js';
import { drawKalash, drawPot } from '../../motifs/ritual.js';
import {
  createClipPath,
  createLinearGradient,
  createRadialGradient,
  drawAt,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

/** A gudi: a pole with silk, neem, garlands and an upturned pot, whose top is at the origin. */
function drawGudi(): string {
  const cloth =
    'M-10 64C10 200 6 340 24 462L70 440L104 460L136 426L176 436L196 396L236 392C190 270 110 130 24 64Z';
  return svg`
    <path d="M0 40V720" stroke="#B9853A" stroke-width="20"/>${repeatShape(3, index => svg`<path d="M-11 ${520 + index * 70}H11" stroke="#7A4E18" stroke-width="6"/>`)}
    <path d="${cloth}" fill="#0B7A4B"/>
    <g clip-path="${createClipPath(`<path d="${cloth}"/>`)}" fill="none">
      <rect width="300" height="400" fill="${createBandhaniPattern('#FFD66B', 0.9)}"/>
      <path d="M0 426Q120 430 240 350" stroke="#C2185B" stroke-width="96"/><path d="M0 416Q120 420 240 340" stroke="#FBD268" stroke-width="30"/>
      <path d="M0 416Q120 420 240 340" stroke="#C2185B" stroke-width="12" stroke-dasharray="0 22"/>
      <path d="M4 80L70 440M10 80L136 426M18 80L196 396" stroke="#00000030" stroke-width="7"/>
    </g>
    ${[-150, -118, -88].map(angle => drawAt(-8, 80, drawSprig('#2E8B3D'), 0.56, angle))}
    ${drawAt(-24, 110, drawMarigoldString(8, ['#E11D48', '#FFF3C4']), 1, 9)}
    ${repeatAlongCord([4, 100], [70, 104], 130, 22, () => '<circle r="11" fill="#FFFFFF"/>')}
    ${drawAt(0, -40, drawPot(createLinearGradient(['#8C96A8', '#FFFFFF', '#A3ADBF'], 'right'), '#C2185B'), 0.62, 180)}`;
}

export const gudiPadwa = defineFestival({
  id: 'gudi-padwa',
  format: SQUARE,
  tags: ['ugadi', 'chaitra', 'hindu new year', 'नव संवत्सर', 'ચૈત્ર'],
  copy: {
    en: {
      prefix: 'Happy',
      name: 'Gudi\nPadwa',
      wish: 'Raise the gudi to a year of health and success',
    },
    hi: {
      name: 'गुड़ी\nपड़वा',
      suffix: 'की शुभकामनाएँ',
      wish: 'नया साल आपके लिए\nसुख और सफलता लाए',
    },
    gu: {
      name: 'ગુડી\nપડવાની',
      suffix: 'શુભેચ્છાઓ',
      wish: 'નવું વર્ષ આપના માટે\nસુખ અને સફળતા લાવે',
    },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createRadialGradient(['#FFC53D', '#FF8A1F', '#E8541A'], 0.25, 0.3, 0.8),
    ),
    drawAt(280, 300, [
      drawRays(1100, 24, '#FFFFFF', 0.08),
      drawMandala('#FFFFFF', 0.45),
    ]),
    drawRooftops(600, ['#DB5A1C', '#CF4F18'], '#FFC53D', 6),
    svg`<path d="${getArchPath([540, 60, 500, 660])}" fill="#FFF6E0" stroke="#8C1240" stroke-width="10"/><path d="${getArchPath([560, 84, 460, 640])}" fill="none" stroke="#E5A93A" stroke-width="3"/>`,
    drawAt(310, 90, drawGudi(), 1, 12),
    drawAt(30, 0, drawMarigoldString(9)),
    drawAt(78, 0, drawMarigoldString(5)),
    svg`<rect y="690" width="1080" height="390" fill="#6E0E35"/><rect y="690" width="1080" height="390" fill="${createJaliPattern('#FFB400', 0.16)}"/>`,
    drawTextileBorder(662, '#0A6152', '#FBD268'),
    drawAt(468, 664, drawKalash(), 0.44),
    drawAt(80, 628, drawDiya('#8C1240'), 0.52),
    drawGreeting({
      box: [590, 170, 400, 456],
      font: 'rounded',
      fill: '#8C1240',
      accentFill: '#0A6152',
      wishFill: '#4A2410',
      wishLineCount: 2,
    }),
  ],
});
