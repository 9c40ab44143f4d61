import { darkenColor, type Point } from '../../pipeline/index.js';
import { drawSegment } from './limbs.js';

export type Stance = keyof typeof STANCES;

type LegJoints = readonly [knee: Point, ankle: Point];

/** `hipDrop` is how far the upper body sits below its standing height. */
export const STANCES = {
  standing: {
    hipDrop: 0,
    legs: [
      [
        [-28, -145],
        [-27, -22],
      ],
      [
        [29, -145],
        [33, -22],
      ],
    ],
  },
  striding: {
    hipDrop: 0,
    legs: [
      [
        [-36, -145],
        [-74, -26],
      ],
      [
        [54, -150],
        [66, -22],
      ],
    ],
  },
  jumping: {
    hipDrop: 0,
    legs: [
      [
        [-44, -150],
        [-118, -84],
      ],
      [
        [62, -160],
        [60, -36],
      ],
    ],
  },
  seated: {
    hipDrop: 100,
    legs: [
      [
        [-70, -150],
        [-46, -22],
      ],
      [
        [70, -150],
        [46, -22],
      ],
    ],
  },
  crossLegged: {
    hipDrop: 226,
    legs: [
      [
        [-112, -32],
        [16, -18],
      ],
      [
        [112, -32],
        [-16, -18],
      ],
    ],
  },
} as const satisfies Record<
  string,
  { hipDrop: number; legs: readonly [LegJoints, LegJoints] }
>;

export function drawLegs(
  stance: Stance,
  legColor: string,
  shoeColor: string,
  thighRadius: number,
): string {
  const { hipDrop, legs } = STANCES[stance];
  const kneeRadius = thighRadius * 0.8;
  return legs
    .map(([knee, ankle], index) => {
      const side = index === 0 ? -1 : 1;
      const color = index === 0 ? darkenColor(legColor, 0.1) : legColor;
      const hip: Point = [side * (52 - thighRadius), hipDrop - 280];
      const shoe = `<path transform="translate(${ankle.join(' ')}) scale(${side} 1)" d="M-14-4H12C16 6 40 6 40 18Q40 22 34 22H-12Q-17 22-16 14Z" fill="${shoeColor}"/>`;
      return (
        (stance === 'crossLegged' ? '' : shoe) +
        drawSegment([hip, knee], [thighRadius, kneeRadius], color) +
        drawSegment(
          [knee, ankle],
          [kneeRadius, thighRadius * 0.56],
          color,
          stance === 'crossLegged',
        )
      );
    })
    .join('');
}
