import { darkenColor } from '../pipeline/index.js';

/** Draws a rupee sign about 100 high, centred on the origin. */
export function drawRupeeSign(color: string): string {
  return `<path d="M-28-42H30M-28-17H30M-16-42C24-42 24 8-22 8L18 46" fill="none" stroke="${color}" stroke-width="11"/>`;
}

/** Draws a coin of radius 50, centred on the origin. */
export function drawCoin(): string {
  return `<circle cx="5" cy="3" r="50" fill="#D98A12"/><circle r="50" fill="#FFCB3D"/><circle r="39" fill="#F7B11F" stroke="#FFE48F" stroke-width="3"/>
    <g transform="scale(.52)">${drawRupeeSign('#FFF6D6')}</g>`;
}

/** Draws a stack 120 wide that stands on the origin; each coin adds 20. */
export function drawCoinStack(coinCount: number): string {
  return Array.from(
    { length: coinCount },
    (
      _,
      index,
    ) => `<g transform="translate(${((index * 5) % 3) * 4 - 4} ${-index * 20})">
      <path d="M-60-20V0A60 15 0 0 0 60 0V-20Z" fill="#E9A019"/><path d="M-58-7A60 14 0 0 0 58-7" fill="none" stroke="#C47A0C" stroke-linecap="butt" stroke-width="11" stroke-dasharray="3 10"/>
      <ellipse cy="-20" rx="60" ry="15" fill="#FFD857"/><ellipse cy="-20" rx="43" ry="9" fill="#F9BC2B"/></g>`,
  ).join('');
}

/** Draws a painted clay money pot (gullak), 240 high, standing on the origin. */
export function drawMoneyPot(color: string): string {
  return `<path d="M-56 0L-48-20H48L56 0Z" fill="${darkenColor(color, 0.25)}"/><circle cy="-232" r="15" fill="${darkenColor(color, 0.12)}"/>
    <path d="M0-226C40-206 122-190 122-112C122-50 70-12 0-12C-70-12-122-50-122-112C-122-190-40-206 0-226Z" fill="${color}"/>
    <path d="M70-190C104-172 122-150 122-112C122-50 70-12 0-12C-30-12-56-20-76-32C40-20 122-90 70-190Z" fill="${darkenColor(color, 0.14)}"/>
    <rect x="-36" y="-184" width="72" height="12" rx="6" fill="${darkenColor(color, 0.7)}"/>
    <g fill="none" stroke="#FFF4DD"><path d="M-117-140Q0-104 117-140M-113-76Q0-36 113-76" stroke-width="5"/>
    <path d="M-110-102l16-16l16 25l19-17l19 24l20-20l20 23l20-23l20 20l19-24l19 17l16-25l16 16" stroke-width="4"/><path d="M-92-50Q0-14 92-50" stroke-width="7" stroke-dasharray="0 18"/></g>`;
}
