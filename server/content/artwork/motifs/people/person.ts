import { darkenColor } from '../../pipeline/index.js';
import { drawHairBack, drawHead, type HeadOptions } from './head.js';
import { drawLegs, type Stance, STANCES } from './legs.js';
import { type ArmPose, drawArm } from './limbs.js';
import { getOutfitStyle, type Outfit, type OutfitColors } from './outfits.js';

export interface Character extends HeadOptions, OutfitColors {
  outfit: Outfit;
  isChild?: boolean;
}

/** Left and right are the viewer's. */
export interface PersonOptions extends Character {
  stance?: Stance;
  leftArm?: ArmPose;
  rightArm?: ArmPose;
  leftItem?: string;
  rightItem?: string;
  headTiltDegrees?: number;
}

const CHILD_BODY_SCALE = 0.56;

/** Draws a person standing on the origin: an adult is 600 high, a child 370. */
export function drawPerson(options: PersonOptions): string {
  const { skinColor, stance = 'standing', isChild = false } = options;
  const style = getOutfitStyle(options.outfit);
  const { hipDrop } = STANCES[stance];
  const isHemOnLap = stance === 'seated' && options.outfit !== 'sari';
  const hemY = (isHemOnLap ? -150 : -22) - hipDrop;
  const headScale = isChild ? 1.62 : 1.14;
  const headTransform = `translate(0 -474) rotate(${options.headTiltDegrees ?? 0}) scale(${headScale}) translate(0 -${isChild ? 46 : 50})`;
  const drawSideArm = (side: -1 | 1, pose?: ArmPose, item?: string): string =>
    drawArm({
      side,
      shoulder: [style.isSlim ? 43 : 51, -433],
      pose: pose ?? 'relaxed',
      thickness: style.isSlim ? 15.5 : 18,
      skinColor,
      sleeveColor: options[style.sleeveColorKey ?? 'topColor'],
      hasLongSleeve: style.hasLongSleeve,
      hasBangles: style.isSlim && !isChild,
      heldItem: item ?? '',
    });
  const legs = drawLegs(
    stance,
    options[style.legColorKey ?? 'bottomColor'],
    style.isSlim ? '#8A3B2A' : '#33232A',
    style.isSlim ? 25 : 29,
  );
  return `<g transform="scale(${isChild ? CHILD_BODY_SCALE : 1})">${legs}
    <g transform="translate(0 ${hipDrop})">
      <g transform="${headTransform}">${drawHairBack(options)}</g>
      <path d="M-15-500H15V-468L24-460L0-436L-24-460L-15-468Z" fill="${skinColor}"/>
      ${style.draw(options, hemY)}
      <path d="M-15-490H15V-474Q0-458-15-470Z" fill="${darkenColor(skinColor, 0.16)}"/>
      <g transform="${headTransform}">${drawHead(options)}</g>
      ${drawSideArm(-1, options.leftArm, options.leftItem)}
      ${drawSideArm(1, options.rightArm, options.rightItem)}
    </g></g>`;
}
