import { drawSprig } from '../../motifs/flowers.js';
import { SAFFRON } from '../../motifs/india.js';
import { drawBackground } from '../../motifs/light.js';
import { drawDotRing } from '../../motifs/ornaments.js';
import { drawBirds, drawWaveBand } from '../../motifs/scenery.js';
import {
  createPattern,
  drawAt,
  mirrorShape,
  repeatAround,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

const INK_COLOR = '#4A2A14';

/** A spinning wheel 640 wide whose base is at the origin, below the wheel's axle. */
function drawCharkha(): string {
  return svg`
    <path d="M-128-362L-392-112L-34-60" fill="none" stroke="#8A6A44" stroke-width="3"/>
    ${drawAt(
      0,
      -236,
      svg`
      ${repeatAround(
        12,
        svg`
        <path d="M0-196L98-170M0-196L85-147" stroke="${INK_COLOR}" stroke-width="2.5"/>
        <path d="M-6 0L-17-150L-9-204H9L17-150L6 0Z" fill="#B9742A" stroke="${INK_COLOR}" stroke-width="3"/><circle cy="-152" r="6" fill="${INK_COLOR}"/>`,
      )}
      <circle r="44" fill="#8A4A22" stroke="${INK_COLOR}" stroke-width="3"/>${drawDotRing(12, 33, 3, '#F2C078')}`,
    )}
    <g fill="#8A4A22" stroke="${INK_COLOR}" stroke-width="3">
      <path d="M-26-26L-15-246Q0-266 15-246L26-26ZM-404-26V-134Q-392-152-380-134V-26Z"/>
      <rect x="-440" y="-30" width="600" height="30" rx="8"/>
    </g>
    <path d="M0-236L62-190H104" fill="none" stroke="${INK_COLOR}" stroke-width="12"/>
    <path d="M-470-112H-340" stroke="${INK_COLOR}" stroke-width="4"/><ellipse cx="-436" cy="-112" rx="28" ry="15" fill="#FFFFFF" stroke="#CDB894" stroke-width="2"/>`;
}

function drawSpectacles(): string {
  return svg`
    <g fill="none" stroke="${INK_COLOR}" stroke-width="6">
      ${mirrorShape('<circle cx="62" r="46" fill="#FFFFFF88"/><path d="M108-6L160-52Q176-62 182-40M42-14Q48-28 64-30"/>')}
      <path d="M-17-8Q0-24 17-8"/>
    </g>`;
}

export const gandhiJayanti = defineFestival({
  id: 'gandhi-jayanti',
  format: SQUARE,
  tags: ['2 october', 'bapu', 'national', 'charkha', 'बापू', 'બાપુ'],
  copy: {
    en: {
      prefix: '2 October',
      name: 'Gandhi\nJayanti',
      wish: 'Remembering Bapu’s path of truth and non-violence',
    },
    hi: {
      prefix: '2 अक्टूबर',
      name: 'गांधी\nजयंती',
      wish: 'सत्य और अहिंसा के पुजारी बापू को नमन',
    },
    gu: {
      prefix: '2 ઑક્ટોબર',
      name: 'ગાંધી\nજયંતી',
      wish: 'સત્ય અને અહિંસાના પૂજારી બાપુને વંદન',
    },
  },
  draw: ({ drawGreeting }) => {
    const khadiPattern = createPattern(
      36,
      36,
      '<path d="M0 5H22M12 17H36M0 29H14M7 0V16M19 14V36M31 2V24" stroke="#B99A62" stroke-opacity="0.24" stroke-width="1.5"/>',
    );
    return [
      drawBackground('#F7EDD8'),
      drawAt(800, 400, [
        '<circle r="330" fill="#F4DDB0"/><circle r="270" fill="#F5B560"/>',
        drawDotRing(64, 300, 4, '#D9924A'),
      ]),
      drawAt(740, 70, drawBirds(INK_COLOR), 0.8),
      drawWaveBand(670, 16, 900, SAFFRON, 200),
      drawWaveBand(684, 16, 900, '#FFFFFF', 200),
      drawWaveBand(698, 16, 900, '#14602B', 200),
      drawAt(1060, 690, drawSprig('#4F8A3D'), 0.9, -6),
      drawBackground(khadiPattern),
      drawAt(800, 690, drawCharkha(), 1.08),
      drawAt(150, 620, drawSpectacles(), 0.66, -6),
      drawGreeting({
        box: [54, 36, 410, 410],
        font: 'serif',
        align: 'left',
        fill: INK_COLOR,
        accentFill: '#B8480A',
        wishFill: '#14602B',
        wishLineCount: 2,
      }),
    ];
  },
});
