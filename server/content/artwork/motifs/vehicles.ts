import { darkenColor, lightenColor } from '../pipeline/index.js';
import { drawHairBack, drawHead } from './people/head.js';
import { drawSegment } from './people/limbs.js';
import type { Character } from './people/person.js';

const TYRE_COLOR = '#241F33';

/** Draws a wheel that stands on (`x`, 0). */
export function drawWheel(x: number, radius: number): string {
  return `<g transform="translate(${x} ${-radius})"><circle r="${radius}" fill="${TYRE_COLOR}"/><circle r="${radius * 0.6}" fill="#E3E7F0"/>
    <circle r="${radius * 0.37}" fill="none" stroke="#8A93AB" stroke-linecap="butt" stroke-width="${radius * 0.24}" stroke-dasharray="${radius * 0.2} ${radius * 0.265}"/><circle r="${radius * 0.13}" fill="#8A93AB"/></g>`;
}

/** Draws the head and shoulders of a passenger who faces right, with the eyes at (`x`, -190). */
export function drawOccupant(character: Character, x: number): string {
  const head = { ...character, gaze: 1 };
  return `<g transform="translate(${x} -190) scale(.56)">${drawHairBack(head)}<path d="M-56 74Q-50 48 0 48Q50 48 56 74Z" fill="${character.topColor}"/>${drawHead(head)}</g>`;
}

/** Draws a hatchback facing right, 600 wide and 260 high, standing on the origin. */
export function drawCar(
  color: string,
  driver: Character,
  passenger: Character,
): string {
  return `<path d="M-276-150L-226-240Q-216-256-190-258H40Q72-258 96-238L180-160L262-142Q298-132 300-96V-58Q300-42 282-42H-280Q-298-42-298-62V-110Q-296-136-276-150Z" fill="${color}"/>
    <path d="M-232-156L-196-228Q-190-240-172-240H38Q62-240 80-224L150-156Z" fill="#CDEEFA"/>${drawOccupant(passenger, -122)}${drawOccupant(driver, 22)}
    <path d="M-250-157H170V-110H-250ZM-62-244H-46V-150H-62Z" fill="${color}"/><path d="M-298-82H300V-58Q300-42 282-42H-280Q-298-42-298-62Z" fill="${darkenColor(color, 0.2)}"/>
    <path d="M-54-156V-56M150-152Q160-120 120-56" fill="none" stroke="${darkenColor(color, 0.28)}" stroke-width="3"/><path d="M-34-132h30M-190-132h30" stroke="${lightenColor(color, 0.7)}" stroke-width="8"/>
    <path d="M246-132Q290-128 294-102H262Q248-108 246-132Z" fill="#FFF1B8"/><path d="M-284-140H-262L-270-104H-298Z" fill="#FFB03A"/><rect x="116" y="-174" width="34" height="22" rx="9" fill="${darkenColor(color, 0.3)}"/>
    <path d="M-246-42a68 74 0 0 1 136 0ZM112-42a68 74 0 0 1 136 0Z" fill="${darkenColor(color, 0.55)}"/>${drawWheel(-178, 54)}${drawWheel(180, 54)}`;
}

/** Draws a scooter and its helmeted rider facing right, 500 wide and 560 high, standing on the origin. */
export function drawScooter(color: string, rider: Character): string {
  const head: Character = { ...rider, gaze: 1, accessories: ['helmet'] };
  return `${drawWheel(-150, 54)}${drawWheel(180, 54)}<path d="M180-54L122-300" stroke="#8A93AB" stroke-linecap="butt" stroke-width="16"/>
    <path d="M-244-62C-250-150-200-190-130-190H-10C-40-130-30-92 10-88H70C104-100 106-180 96-270L138-280C160-200 176-130 130-76Q112-50 80-50H-60Q-150-84-244-62Z" fill="${color}"/>
    <path d="M-226-92C-210-160-90-170-62-82Q-140-104-226-92Z" fill="${lightenColor(color, 0.35)}"/><path d="M116-70C122-140 228-140 248-72Q180-98 116-70Z" fill="${darkenColor(color, 0.15)}"/>
    <rect x="-212" y="-218" width="212" height="34" rx="17" fill="#5B2F27"/><path d="M-244-150l18-16v34h-22Z" fill="#EF3E4A"/>
    <path d="M96-326H140Q164-324 164-302Q164-282 140-280H100Z" fill="${color}"/><ellipse cx="160" cy="-303" rx="10" ry="19" fill="#FFF1B8"/>
    <path d="M112-324L100-376" stroke="#8A93AB" stroke-width="5"/><circle cx="98" cy="-384" r="13" fill="#E3E7F0"/>
    ${drawSegment(
      [
        [-80, -236],
        [40, -222],
      ],
      [32, 24],
      rider.bottomColor,
    )}${drawSegment(
      [
        [40, -222],
        [26, -116],
      ],
      [24, 16],
      rider.bottomColor,
    )}<path d="M8-114H42Q76-106 74-88H8Z" fill="#8A3B2A"/>
    <path d="M-76-396C-130-420-170-370-250-404C-236-380-250-360-266-344C-180-320-140-380-76-376Z" fill="${rider.accentColor}"/>
    <g transform="translate(-42 -462) rotate(4) scale(1.05)">${drawHairBack(head)}</g><path d="M-60-420h28v36h-28Z" fill="${darkenColor(rider.skinColor, 0.1)}"/>
    <path d="M-84-390Q-46-404-14-386C4-350-16-310-22-270L6-254L-8-204H-126C-132-250-104-290-98-340Z" fill="${rider.topColor}"/>
    <path d="M-80-394Q-46-376-16-392" fill="none" stroke="${rider.accentColor}" stroke-width="18"/>
    ${drawSegment(
      [
        [-50, -360],
        [6, -306],
      ],
      [16, 13],
      rider.skinColor,
    )}${drawSegment(
      [
        [6, -306],
        [90, -308],
      ],
      [13, 9],
      rider.skinColor,
    )}<circle cx="98" cy="-308" r="15" fill="${rider.skinColor}"/>
    ${drawSegment(
      [
        [-50, -360],
        [-10, -321],
      ],
      [20, 17],
      darkenColor(rider.topColor, 0.1),
      false,
    )}<g transform="translate(-42 -462) rotate(4) scale(1.05)">${drawHead(head)}</g>`;
}
