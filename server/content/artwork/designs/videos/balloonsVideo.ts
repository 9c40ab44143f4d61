import { CAKE_CANDLE_POSITIONS, drawCake } from '../../motifs/cake.js';
import { drawBalloon, drawGift } from '../../motifs/celebration.js';
import { drawBunting } from '../../motifs/cords.js';
import { drawFlame } from '../../motifs/lamps.js';
import { drawBackground, drawGlow, drawRays } from '../../motifs/light.js';
import {
  createPattern,
  createRadialGradient,
  drawAt,
  getCyclicItem,
  getFadeOpacity,
  getOscillation,
  getProgress,
  type Markup,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

const PARTY_COLORS = ['#FF5C8A', '#FFC933', '#A78BFA', '#FFFFFF', '#FF8A3D'];
const BALLOON_COLUMNS = [50, 1030, 130, 950, 40, 1020, 150, 930, 90, 990];
const BALLOONS = PARTY_COLORS.map(color => drawBalloon(color, 130));
const CAKE_X = 540;
const CAKE_Y = 700;
const CAKE_SCALE = 0.78;

/** Each balloon starts behind the table and leaves through the top edge. */
function drawRisingBalloons(phase: number): Markup {
  return BALLOON_COLUMNS.map((x, index) => {
    const sway = getOscillation(phase, 2, index * 0.3);
    const y = 790 - 1010 * getProgress(phase, 1, index * 0.382);
    return drawAt(
      x + 14 * sway,
      y,
      getCyclicItem(BALLOONS, index),
      0.95 - (index % 3) * 0.15,
      6 * sway,
    );
  });
}

function drawFallingConfetti(phase: number): string {
  return scatterShapes(
    { box: [0, -60, 1080, 620], count: 54 },
    (index, random) => {
      const progress = getProgress(phase, 1, random());
      const piece = svg`<rect x="-8" y="-4" width="16" height="8" rx="2" fill="${getCyclicItem(PARTY_COLORS, index)}" fill-opacity="${getFadeOpacity(progress)}"/>`;
      return drawAt(
        12 * getOscillation(progress, 2),
        260 * progress,
        piece,
        1,
        720 * progress,
      );
    },
  );
}

export const balloonsVideo = defineGreeting({
  id: 'balloons-video',
  format: SQUARE,
  tags: ['birthday', 'balloons', 'cake', 'गुब्बारे', 'ફુગ્ગા'],
  copy: {
    en: {
      title: 'Birthday party',
      name: 'Happy Birthday',
      wish: 'Make a wish. May it come true!',
    },
    hi: { name: 'जन्मदिन मुबारक', wish: 'आपकी हर मनोकामना पूरी हो!' },
    gu: { name: 'જન્મદિન મુબારક', wish: 'તમારી દરેક મનોકામના પૂરી થાય!' },
  },
  animation: {
    drawBackdrop: () => [
      drawBackground(
        createRadialGradient(['#14A8A8', '#087580', '#05505E'], 0.5, 0.5, 0.6),
      ),
      drawAt(540, 560, drawRays(900, 18, '#FFFFFF', 0.07)),
      drawAt(CAKE_X, 370, drawGlow(170, '#FFD66B', 0.6)),
    ],
    drawFrame: phase => [
      drawFallingConfetti(phase),
      drawRisingBalloons(phase),
      drawAt(
        CAKE_X,
        CAKE_Y,
        CAKE_CANDLE_POSITIONS.map(([x, y], index) =>
          drawAt(
            x,
            y - 60,
            drawFlame(),
            0.48 + 0.05 * getOscillation(phase, 13, index * 0.3),
            8 * getOscillation(phase, 6, index * 0.4),
          ),
        ),
        CAKE_SCALE,
      ),
    ],
    drawForeground: () => [
      drawBunting([-20, 0], [1100, 0], 24, PARTY_COLORS),
      svg`<rect y="690" width="1080" height="390" fill="#8F1652"/><rect y="690" width="1080" height="390" fill="${createPattern(70, 70, '<circle cx="35" cy="35" r="9" fill="#B32A6B"/>', 45)}"/><rect y="684" width="1080" height="28" fill="#FFE3EC"/>`,
      drawAt(CAKE_X, CAKE_Y, drawCake(false), CAKE_SCALE),
      drawAt(270, 700, drawGift('#A78BFA', '#FFFFFF'), 0.85),
      drawAt(150, 700, drawGift('#FF8A3D', '#FFF3C4'), 0.6),
      drawAt(810, 700, drawGift('#FF5C8A', '#FFD66B'), 0.75),
      drawAt(926, 700, drawGift('#FFC933', '#8F1652'), 0.62),
    ],
  },
  draw: ({ drawGreeting }) =>
    drawGreeting({
      box: [150, 100, 780, 190],
      font: 'festive',
      fill: '#FFFFFF',
      accentFill: '#FFE45E',
      wishFill: '#FFF3C4',
      outline: { color: '#05505E', width: 7 },
      shadow: { color: '#033842', offset: 7 },
    }),
});
