import { drawHeart } from '../../motifs/emblems.js';
import { drawDaisy, drawLeaf, drawRose } from '../../motifs/flowers.js';
import { drawBackground } from '../../motifs/light.js';
import { drawMandala, getPetalPath } from '../../motifs/ornaments.js';
import { drawGrassTufts } from '../../motifs/plants.js';
import { drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  darkenColor,
  drawAt,
  getCyclicItem,
  getFadeOpacity,
  getOscillation,
  getProgress,
  lightenColor,
  mirrorShape,
  repeatShape,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

/** A parakeet 200 high that faces right and perches on the origin. */
function drawParakeet(color: string): string {
  return svg`
    <path d="M-26-30L-84 96L-58 84L-50 104L0-16Z" fill="#1483A8"/>
    <path d="M-40-20C-62-80-30-110-26-136A40 40 0 0 1 52-150C56-110 66-50 24-10Q-10 8-40-20Z" fill="${color}"/>
    <path d="M10-108Q60-96 40-36Q20-4-6-6Q26-50 10-108Z" fill="${lightenColor(color, 0.4)}"/>
    <path d="M-20-112C22-100 14-30-54 4C-56-40-50-90-20-112Z" fill="${darkenColor(color, 0.2)}"/>
    <path d="M-24-128Q10-106 50-122" fill="none" stroke="#F5197D" stroke-width="6"/>
    <path d="M46-166Q82-160 66-122Q60-138 46-138Z" fill="#E11D48"/><path d="M18-156q8-9 16 0" fill="none" stroke="#12331A" stroke-width="4"/>
    <path d="M-4-6V8M12-6V8" stroke="#F29E2E" stroke-width="6"/>`;
}

/** Hangs from the origin. */
const SWING = mirrorShape([
  '<path d="M150 0V640" stroke="#B9853A" stroke-width="7"/>',
  repeatShape(8, index => [
    drawAt(
      150,
      110 + index * 68,
      drawLeaf('#4F9A5A'),
      0.46,
      index % 2 ? 50 : -50,
    ),
    drawAt(
      150,
      130 + index * 68,
      drawDaisy(index % 2 ? '#FFFFFF' : '#F0558C', '#FFC21A', 5),
      0.4,
    ),
  ]),
  '<rect x="-1" y="630" width="180" height="22" rx="4" fill="#8A4A22"/>',
  drawAt(-68, 626, drawParakeet('#4CBF4A'), 1),
]);

function drawFallingPetals(phase: number): string {
  return scatterShapes(
    { box: [0, -40, 1080, 520], count: 26 },
    (index, random) => {
      const progress = getProgress(phase, 1, random());
      const petal = svg`<path d="${getPetalPath(0, 26, 9)}" fill="${index % 2 ? '#F78FB3' : '#F9B4C8'}" fill-opacity="${getFadeOpacity(progress)}"/>`;
      return drawAt(
        -90 * progress + 16 * getOscillation(progress, 2),
        230 * progress,
        petal,
        1,
        360 * progress + index * 40,
      );
    },
  );
}

function drawRisingHearts(phase: number): string {
  return repeatShape(4, index => {
    const progress = getProgress(phase, 1, index / 4);
    return svg`<g opacity="${getFadeOpacity(progress)}">${drawAt(24 * getOscillation(progress, 1, index / 2), 430 - 230 * progress, drawHeart('#E8265E'), 0.25 + 0.4 * progress)}</g>`;
  });
}

export const swingVideo = defineGreeting({
  id: 'swing-video',
  format: SQUARE,
  tags: ['anniversary', 'wedding', 'शादी', 'લગ્ન'],
  copy: {
    en: {
      title: 'Anniversary lovebirds',
      prefix: 'Happy',
      name: 'Anniversary',
      wish: 'May every season find you together',
    },
    hi: {
      prefix: 'शादी की',
      name: 'सालगिरह\nमुबारक',
      wish: 'हर मौसम में आपकी जोड़ी सलामत रहे',
    },
    gu: { name: 'લગ્નતિથિ\nમુબારક', wish: 'દરેક મોસમમાં તમારી જોડી સલામત રહે' },
  },
  animation: {
    drawBackdrop: () => [
      drawBackground(createLinearGradient(['#FFF4EA', ['#FFDCD6', 0.6]])),
      drawAt(810, 420, [
        '<circle r="270" fill="#FFC2BD"/><circle r="220" fill="#FFD9C2"/>',
        drawMandala('#FFFFFF', 0.6),
      ]),
      drawWaveBand(620, 22, 800, '#CFE6B3', 40),
      drawWaveBand(690, 14, 620, '#E6F3D1', 260),
      drawGrassTufts([0, 740, 1080, 340], 30, '#C2DEA3'),
      ['#F0558C', '#FFD9E0', '#FF8A5C', '#F78FB3'].map((color, index) =>
        drawAt(
          70 + index * 110,
          640 + (index % 2) * 26,
          [
            mirrorShape(drawAt(0, 20, drawLeaf('#4F9A5A'), 0.9, 64)),
            drawRose(color),
          ],
          0.7,
        ),
      ),
    ],
    drawFrame: phase => [
      drawAt(
        810,
        -20,
        [SWING, drawRisingHearts(phase)],
        1,
        4.5 * getOscillation(phase),
      ),
      drawFallingPetals(phase),
    ],
    drawForeground: () => [
      '<path d="M1100 60Q820 10 560 40" fill="none" stroke="#6B3A2A" stroke-width="26"/>',
      scatterShapes(
        { box: [540, -10, 560, 110], count: 40 },
        (index, random) => [
          drawAt(0, 0, drawLeaf('#4F9A5A'), 0.56, random() * 360),
          drawAt(
            0,
            0,
            drawDaisy(
              getCyclicItem(['#F78FB3', '#FFFFFF', '#F0558C'], index),
              '#FFC21A',
              5,
            ),
            0.45 + random() * 0.25,
          ),
        ],
      ),
    ],
  },
  draw: ({ drawGreeting }) =>
    drawGreeting({
      box: [50, 80, 480, 470],
      font: 'serif',
      align: 'left',
      fill: '#B3124F',
      accentFill: '#2F6B3A',
      wishFill: '#4A1228',
      wishLineCount: 2,
    }),
});
