import { darkenColor, lightenColor } from '../pipeline/index.js';
import { drawCheckMark } from './emblems.js';

/** Draws a wall calendar of 340 x 340 around the origin, with one date ringed. */
export function drawCalendar(color: string): string {
  const days = Array.from({ length: 20 }, (_, index) => {
    const x = -140 + (index % 5) * 59;
    const y = -56 + Math.floor(index / 5) * 53;
    return `<rect x="${x}" y="${y}" width="44" height="38" rx="8" fill="${index < 12 ? lightenColor(color, 0.72) : '#E8EAF2'}"/>`;
  });
  return `<rect x="-160" y="-156" width="340" height="340" rx="26" fill="#2A0A2A" opacity=".18"/><rect x="-170" y="-170" width="340" height="340" rx="26" fill="#fff"/>
    <path d="M-170-82V-144Q-170-170-144-170H144Q170-170 170-144V-82Z" fill="${color}"/>
    <path d="M-105-140H110" stroke="${darkenColor(color, 0.45)}" stroke-width="26" stroke-dasharray="0 70"/>
    <path d="M-105-142v-48M-35-142v-48M35-142v-48M105-142v-48" stroke="#F3F0F7" stroke-width="13"/>${days.join('')}
    <g transform="translate(0 69)"><circle r="32" fill="${color}"/><g transform="scale(.4)">${drawCheckMark('#FFFFFF')}</g>
    <path d="M-34-34C10-66 62-26 48 16C34 62-52 56-50 2C-48-22-30-42 4-50" fill="none" stroke="${color}" stroke-width="5"/></g>`;
}

/** Draws a checklist on a clipboard of 220 x 290 around the origin. */
export function drawClipboard(color: string): string {
  const rows = [-62, -4, 54].map(
    y => `<g transform="translate(-56 ${y})"><circle r="17" fill="${color}"/><g transform="scale(.22)">${drawCheckMark('#FFFFFF')}</g>
      <path d="M32-7H124M32 10H92" stroke="#C9CFDE" stroke-width="8"/></g>`,
  );
  return `<rect x="-110" y="-145" width="220" height="290" rx="18" fill="${darkenColor(color, 0.25)}"/><rect x="-95" y="-124" width="190" height="254" rx="8" fill="#fff"/>
    <path d="M-44-112V-144H-18A18 18 0 0 1 18-144H44V-112Z" fill="#F6BE3A"/>${rows.join('')}
    <path d="M6 108q12-24 16-6t16-4t30 4" fill="none" stroke="#27305C" stroke-width="3.5"/>`;
}

/** Draws a closed book lying flat, 50 high, standing on the origin. */
export function drawBook(color: string, width: number): string {
  return `<g transform="translate(${-width / 2} -50)"><rect width="${width}" height="50" rx="9" fill="${color}"/>
    <path d="M${width * 0.55} 8H${width}q-9 17 0 34H${width * 0.55}a17 17 0 0 1 0-34Z" fill="#FFF7EA"/><path d="M${width * 0.56} 20H${width - 14}M${width * 0.6} 31H${width - 14}" stroke="#E2D3BA" stroke-width="2.5"/>
    <path d="M24 0V50M38 0V50" stroke="${lightenColor(color, 0.55)}" stroke-width="5"/></g>`;
}

/** Draws a pocket calculator of 150 x 210 around the origin. */
export function drawCalculator(color: string): string {
  const keys = Array.from(
    { length: 9 },
    (_, index) =>
      `<rect x="${-58 + (index % 3) * 41}" y="${-26 + Math.floor(index / 3) * 40}" width="34" height="32" rx="8" fill="${index === 8 ? '#F6BE3A' : lightenColor(color, 0.3)}"/>`,
  );
  return `<rect x="-75" y="-105" width="150" height="210" rx="20" fill="${color}"/><rect x="-58" y="-86" width="116" height="46" rx="8" fill="#D9F5E5"/>
    <path d="M-6-63H46" stroke="${color}" stroke-linecap="butt" stroke-width="20" stroke-dasharray="12 7"/>${keys.join('')}`;
}

/** Draws an alarm clock of radius 100 around the origin. */
export function drawAlarmClock(color: string): string {
  const bell = `<path d="M-40-108a40 38 0 0 1 80 0Z" fill="#F6BE3A"/><path d="M0-110V-90M0 90V124" stroke="${darkenColor(color, 0.4)}" stroke-width="13"/>`;
  return `<g transform="rotate(-34)">${bell}</g><g transform="rotate(34)">${bell}</g><circle r="100" fill="${color}"/><circle r="81" fill="#FFFAF0"/>
    <circle r="67" fill="none" stroke="${darkenColor(color, 0.4)}" stroke-linecap="butt" stroke-width="10" stroke-dasharray="3.5 31.58"/>
    <path d="M-32-24L0 0L34-44" fill="none" stroke="#27305C" stroke-width="8"/><circle r="9" fill="${color}"/>`;
}

/** Draws a briefcase that hangs from the origin. */
export function drawBriefcase(color: string): string {
  return `<path d="M-18 22V4H18V22" fill="none" stroke="${darkenColor(color, 0.3)}" stroke-width="7"/><rect x="-58" y="20" width="116" height="82" rx="10" fill="${color}"/>
    <path d="M-58 48Q0 72 58 48" fill="none" stroke="${darkenColor(color, 0.3)}" stroke-width="4"/><rect x="-8" y="52" width="16" height="18" rx="3" fill="#F6BE3A"/>`;
}

/** Draws a cup of tea, 50 wide, around the origin. */
export function drawTeaCup(): string {
  return `<path d="M-24-34H24L18 10H-18Z" fill="#FFF7EA"/><path d="M-23-24H23" stroke="#D6384B" stroke-width="5"/><ellipse cy="-34" rx="24" ry="5" fill="#B5733F"/>
    <path d="M-8-46q-8-10 0-18t0-18M9-46q-8-10 0-18" fill="none" stroke="#fff" stroke-width="4" opacity=".75"/>`;
}

/** Draws a key 150 long whose ring is centred on the origin and whose blade points up. */
export function drawKey(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-width="15"><circle r="25"/><path d="M0-26V-128M0-112H30M0-84H22"/></g>`;
}

/** Draws a slatted park bench, 480 wide, standing on the origin. */
export function drawBench(color: string): string {
  return `<path d="M-200 0V-300M200 0V-300" stroke="#33232A" stroke-linecap="butt" stroke-width="14"/><path d="M-232-290H232M-232-246H232M-232-202H232" stroke="${color}" stroke-width="32"/>
    <path d="M-246-146H246" stroke="${darkenColor(color, 0.2)}" stroke-width="30"/>`;
}
