import { drawAt } from '../../pipeline/index.js';
import {
  BOY,
  FATHER,
  GIRL,
  GRANDFATHER,
  GRANDMOTHER,
  MOTHER,
} from './characters.js';
import { type Character, drawPerson, type PersonOptions } from './person.js';

/** Draws two people side by side around the origin, each with an arm behind the other. */
export function drawCouple(left: PersonOptions, right: PersonOptions): string {
  return (
    drawAt(
      -66,
      0,
      drawPerson({ gaze: 0.5, headTiltDegrees: 4, leftArm: 'hip', ...left }),
    ) +
    drawAt(
      62,
      0,
      drawPerson({ gaze: -0.5, headTiltDegrees: -6, leftArm: 'lap', ...right }),
      0.94,
    )
  );
}

/** Draws parents with two children in front, 460 wide and 610 high, standing on the origin. */
export function drawFamily(
  father: Character = FATHER,
  mother: Character = MOTHER,
): string {
  return [
    drawCouple(
      { ...father, leftArm: 'relaxed' },
      { ...mother, rightArm: 'relaxed' },
    ),
    drawAt(
      -150,
      4,
      drawPerson({ ...BOY, leftArm: 'wave', headTiltDegrees: 5 }),
      1.04,
    ),
    drawAt(
      140,
      4,
      drawPerson({
        ...GIRL,
        rightArm: 'hip',
        expression: 'laugh',
        headTiltDegrees: -6,
      }),
      0.96,
    ),
  ].join('');
}

export function drawElderCouple(
  grandfather: Partial<PersonOptions> = {},
  grandmother: Partial<PersonOptions> = {},
): string {
  return drawCouple(
    { ...GRANDFATHER, ...grandfather },
    { ...GRANDMOTHER, expression: 'laugh', ...grandmother },
  );
}
