import { darkenColor, type Point } from '../../pipeline/index.js';
import { TRIM_GOLD } from './colors.js';

/** Joint offsets from the shoulder; positive x points away from the body. */
export interface ArmJoints {
  elbow: Point;
  wrist: Point;
  hand: keyof typeof HANDS;
}

export type ArmPose = keyof typeof ARM_POSES | ArmJoints;

interface ArmOptions {
  side: -1 | 1;
  shoulder: Point;
  pose: ArmPose;
  thickness: number;
  skinColor: string;
  sleeveColor: string;
  hasLongSleeve: boolean;
  hasBangles: boolean;
  /** SVG drawn upright, with its origin in the palm, behind the forearm. */
  heldItem: string;
}

/** Each hand starts at the wrist and points along the positive x axis. */
const HANDS = {
  relaxed:
    '<path d="M-2-9C10-13 30-10 37-2C40 6 30 11 20 11C10 12 4 10-2 9Z"/><path d="M8 7L21 16" stroke-width="8"/>',
  fist: '<rect x="1" y="-13" width="28" height="26" rx="11"/><path d="M8 10L19 14" stroke-width="8"/>',
  open: '<ellipse cx="12" rx="15" ry="13"/><path d="M18-9L34-15M20-3L41-6M20 3L43 3M19 8L39 12M8 9L17 24" stroke-width="7"/>',
  pointing:
    '<rect x="1" y="-12" width="26" height="24" rx="10"/><path d="M20 7L46 8M8 9L17 17" stroke-width="8"/>',
} as const;

const ARM_POSES = {
  relaxed: { elbow: [16, 88], wrist: [16, 168], hand: 'relaxed' },
  hip: { elbow: [52, 74], wrist: [10, 128], hand: 'fist' },
  wave: { elbow: [52, 62], wrist: [82, -14], hand: 'open' },
  present: { elbow: [26, 86], wrist: [98, 62], hand: 'open' },
  point: { elbow: [56, 58], wrist: [108, -2], hand: 'pointing' },
  chest: { elbow: [18, 90], wrist: [-36, 84], hand: 'relaxed' },
  raised: { elbow: [62, -52], wrist: [96, -128], hand: 'open' },
  cheer: { elbow: [66, -40], wrist: [84, -122], hand: 'fist' },
  grip: { elbow: [28, 84], wrist: [70, 26], hand: 'fist' },
  reach: { elbow: [28, 84], wrist: [66, 152], hand: 'relaxed' },
  lap: { elbow: [16, 86], wrist: [-14, 148], hand: 'relaxed' },
} as const satisfies Record<string, ArmJoints>;

function getAngle([x1, y1]: Point, [x2, y2]: Point): number {
  return (Math.atan2(y2 - y1, x2 - x1) * 180) / Math.PI;
}

function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return [
    start[0] + (end[0] - start[0]) * ratio,
    start[1] + (end[1] - start[1]) * ratio,
  ];
}

/** Draws a tapered limb segment with a round start, and a round or flat end. */
export function drawSegment(
  [start, end]: readonly [Point, Point],
  [startRadius, endRadius]: readonly [number, number],
  color: string,
  hasRoundEnd = true,
): string {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const cap = hasRoundEnd
    ? `A${endRadius} ${endRadius} 0 0 1 ${length} ${endRadius}`
    : `V${endRadius}`;
  return `<path transform="translate(${start.join(' ')}) rotate(${getAngle(start, end)})" fill="${color}"
    d="M0 ${-startRadius}L${length} ${-endRadius}${cap}L0 ${startRadius}A${startRadius} ${startRadius} 0 0 1 0 ${-startRadius}Z"/>`;
}

export function drawArm(options: ArmOptions): string {
  const { side, shoulder, pose, thickness, skinColor } = options;
  const joints = typeof pose === 'string' ? ARM_POSES[pose] : pose;
  const { elbow, wrist } = joints;
  const origin: Point = [0, 0];
  const sleeveColor = darkenColor(options.sleeveColor, 0.07);
  const elbowRadius = thickness * 0.8;
  const wristRadius = thickness * 0.56;
  const cuff = interpolatePoint(elbow, wrist, 0.86);
  const palm = interpolatePoint(elbow, wrist, 1.2);
  const upperSleeve = options.hasLongSleeve
    ? drawSegment(
        [origin, elbow],
        [thickness + 2, elbowRadius + 2],
        sleeveColor,
      )
    : drawSegment(
        [origin, interpolatePoint(origin, elbow, 0.62)],
        [thickness + 2, thickness + 1],
        sleeveColor,
        false,
      );
  const lowerSleeve = options.hasLongSleeve
    ? drawSegment(
        [elbow, cuff],
        [elbowRadius + 2, wristRadius + 3],
        sleeveColor,
        false,
      )
    : '';
  const bangles = options.hasBangles
    ? `<path d="M-6-10V10M-17-11V11" stroke="${TRIM_GOLD}" stroke-width="4"/><path d="M-11.5-10V10" stroke="#C81E3C" stroke-width="4"/>`
    : '';
  return `<g transform="translate(${side * shoulder[0]} ${shoulder[1]}) scale(${side} 1)">
    ${drawSegment([origin, elbow], [thickness, elbowRadius], skinColor)}${upperSleeve}
    <g transform="translate(${palm.join(' ')}) scale(${side} 1)">${options.heldItem}</g>
    ${drawSegment([elbow, wrist], [elbowRadius, wristRadius], skinColor)}${lowerSleeve}
    <g transform="translate(${wrist.join(' ')}) rotate(${getAngle(elbow, wrist)}) scale(1 ${wrist[1] < elbow[1] ? -1 : 1})"
      fill="${skinColor}" stroke="${skinColor}" stroke-linecap="round">${HANDS[joints.hand]}${bangles}</g></g>`;
}
