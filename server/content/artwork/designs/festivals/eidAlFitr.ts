import {
  drawArcade,
  drawChhatri,
  drawDome,
  drawOpening,
} from '../../motifs/architecture.js';
import {
  drawBackground,
  drawGlow,
  drawSparkle,
  drawStarField,
} from '../../motifs/light.js';
import { getArchPath } from '../../motifs/ornaments.js';
import { drawCoconutPalm } from '../../motifs/plants.js';
import { drawCrescent } from '../../motifs/scenery.js';
import {
  BRASS,
  createLinearGradient,
  createPattern,
  createRadialGradient,
  drawAt,
  GOLD,
  mirrorShape,
  repeatAround,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineFestival } from '../../typography/greeting.js';

function drawFanous(glassColor: string): string {
  return svg`
    ${drawGlow(160, '#FFD66B', 0.5)}
    <path d="M0-900V-100" stroke="#E5A93A" stroke-width="3"/><circle cy="-98" r="8" fill="none" stroke="#E5A93A" stroke-width="4"/>
    <path d="M-44-40Q-40-70 0-92Q40-70 44-40ZM-34 54H34L18 72L0 92L-18 72Z" fill="${BRASS}"/>
    <path d="M-48-40H48L34 56H-34Z" fill="${glassColor}" stroke="#E5A93A" stroke-width="5"/>
    <path d="M-20-40L-15 56M20-40L15 56" stroke="#E5A93A" stroke-width="3"/>
    ${drawAt(0, 50, drawOpening(26, 78, '#FFFBE6'))}`;
}

function drawMosque(): string {
  const marble = createLinearGradient(['#FFF8E1', '#E8CF94'], 'right');
  return svg`
    ${mirrorShape([
      svg`<path d="M212 0L218-290H242L248 0Z" fill="${marble}"/><path d="M208-130H252M210-220H250M212-290H248" stroke="#D99A2B" stroke-width="9"/>`,
      drawAt(230, -294, drawDome(GOLD), 0.42),
      drawAt(140, -112, drawDome(GOLD), 0.78),
      svg`<rect x="70" y="-112" width="140" height="112" fill="${marble}"/><path d="M70-108H210" stroke="#D99A2B" stroke-width="8" stroke-dasharray="8 6" stroke-linecap="butt"/>`,
      drawAt(146, 0, drawArcade(3, 40, 76, '#0B6B5B')),
    ])}
    ${drawAt(0, -166, drawDome(GOLD), 1.55)}
    <rect x="-82" y="-168" width="164" height="168" fill="${marble}"/><rect x="-68" y="-154" width="136" height="160" fill="none" stroke="#D99A2B" stroke-width="3"/>
    <path d="${getArchPath([-54, -140, 108, 140])}" fill="#0B6B5B"/>${drawOpening(54, 84, '#FFD66B')}`;
}

export const eidAlFitr = defineFestival({
  id: 'eid-al-fitr',
  format: SQUARE,
  tags: ['eid', 'ramzan', 'ramadan', 'रमज़ान', 'રમઝાન'],
  copy: {
    en: {
      name: 'Eid\nMubarak',
      wish: 'Peace, blessings and joy to you and your family',
    },
    hi: { name: 'ईद\nमुबारक', wish: 'आपके घर में अमन, बरकत और खुशियाँ रहें' },
    gu: { name: 'ઈદ\nમુબારક', wish: 'આપના ઘરમાં અમન, બરકત અને ખુશીઓ રહે' },
  },
  draw: ({ drawGreeting }) => {
    const starPattern = createPattern(
      90,
      90,
      drawAt(
        45,
        45,
        repeatAround(
          8,
          '<path d="M-13-32L0-45L13-32M0-32V-14" fill="none" stroke="#F6C453" stroke-opacity="0.16" stroke-width="2"/>',
        ),
      ),
    );
    return [
      drawBackground(
        createRadialGradient(
          ['#0F8A72', '#075046', '#03302C'],
          0.28,
          0.4,
          0.75,
        ),
      ),
      drawBackground(starPattern),
      drawAt(290, 300, [
        drawGlow(380, '#FFE9A8', 0.4),
        drawAt(0, -136, drawCrescent(GOLD), 1.3, -8),
      ]),
      drawStarField([20, 20, 540, 360], 30, '#FFF3C4', [[120, 40, 340, 340]]),
      drawAt(346, 124, drawSparkle(36, '#FFF3C4')),

      drawAt(1020, 710, drawCoconutPalm('#0F7A66', '#0F7A66'), 0.22),
      repeatShape(4, index =>
        drawAt(
          640 + index * 96,
          706,
          drawChhatri('#0F7A66', '#0F7A66'),
          0.5 + (index % 2) * 0.22,
        ),
      ),
      drawAt(296, 700, drawMosque(), 1.02),
      svg`<rect y="700" width="1080" height="380" fill="#032A26"/><rect y="700" width="1080" height="380" fill="${starPattern}"/><rect y="698" width="1080" height="10" fill="${GOLD}"/>`,
      drawAt(620, 96, drawFanous('#F29E2E'), 0.62),
      drawAt(740, 60, drawFanous('#19B5A5'), 0.46),
      drawAt(1000, 130, drawFanous('#E8467C'), 0.9),
      drawGreeting({
        box: [600, 160, 440, 400],
        font: 'serif',
        fill: GOLD,
        accentFill: '#FFFFFF',
        wishFill: '#FFFFFF',
        wishLineCount: 2,
        shadow: { color: '#03302C', offset: 6 },
      }),
    ];
  },
});
