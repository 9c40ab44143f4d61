import { darkenColor, lightenColor } from '../pipeline/index.js';
import { drawArch } from './architecture.js';
import { drawMedicalCross } from './emblems.js';

const LIT_WINDOW_COLOR = '#FFE08A';

function drawWindow(x: number, y: number, frameColor: string): string {
  return `<g transform="translate(${x} ${y})"><rect x="-28" y="-34" width="56" height="68" fill="${LIT_WINDOW_COLOR}" stroke="${frameColor}" stroke-width="6"/>
    <path d="M0-34V34M-28-6H28" stroke="${frameColor}" stroke-width="4"/><path d="M-42-38L-34-50H34L42-38Z" fill="${frameColor}"/></g>`;
}

function drawTiledRoof(
  halfWidth: number,
  y: number,
  height: number,
  color: string,
): string {
  const rows = [0.25, 0.55, 0.85].map(
    ratio =>
      `<path d="M${-halfWidth + height * (1 - ratio) + 14} ${y - height * (1 - ratio)}H${halfWidth - height * (1 - ratio) - 10}" stroke="${darkenColor(color, 0.18)}" stroke-linecap="butt" stroke-width="${height * 0.16}" stroke-dasharray="5 15"/>`,
  );
  return `<path d="M${-halfWidth} ${y}l${height} ${-height}H${halfWidth - height}L${halfWidth} ${y}Z" fill="${color}"/>${rows.join('')}
    <path d="M${-halfWidth} ${y}H${halfWidth}" stroke="${darkenColor(color, 0.3)}" stroke-width="9"/>`;
}

/** Draws a two-storey house, 460 wide and 440 high, standing on the origin. */
export function drawHouse(
  wallColor: string,
  roofColor: string,
  trimColor: string,
): string {
  return `<path d="M-140-350H140V-200H-140Z" fill="${wallColor}"/><path d="M-140-350H140V-332H-140Z" fill="${darkenColor(wallColor, 0.14)}"/>${drawTiledRoof(178, -350, 84, roofColor)}
    ${[-82, 0, 82].map(x => drawArch(x, -236, 50, 84, `fill="${LIT_WINDOW_COLOR}" stroke="${trimColor}" stroke-width="6"`)).join('')}
    <path d="M-140-262H140" stroke="#fff" stroke-width="6"/><path d="M-138-244H142" stroke="#fff" stroke-linecap="butt" stroke-width="36" stroke-dasharray="5 12"/>
    <path d="M-195-180H195V0H-195Z" fill="${wallColor}"/><path d="M-195-180H195V-160H-195Z" fill="${darkenColor(wallColor, 0.14)}"/>${drawTiledRoof(230, -180, 48, roofColor)}
    ${drawWindow(-122, -86, trimColor)}${drawWindow(122, -86, trimColor)}<path d="M-195-22H195V0H-195Z" fill="${darkenColor(wallColor, 0.22)}"/>
    <path d="M-42-142H42V-14H-42Z" fill="#7A3B26" stroke="${trimColor}" stroke-width="6"/><path d="M0-140V-14M-30-110h20v34h-20ZM10-110h20v34h-20ZM-30-62h20v34h-20ZM10-62h20v34h-20Z" fill="none" stroke="#54261A" stroke-width="3"/>
    <path d="M-52-148Q-26-122 0-146Q26-122 52-148" fill="none" stroke="#FF9F1C" stroke-width="11" stroke-dasharray="0 9"/>
    <path d="M-56-16H56V-8H68V2H-68V-8H-56Z" fill="${lightenColor(wallColor, 0.5)}"/>`;
}

/** Draws a hospital, 480 wide and 400 high, standing on the origin. */
export function drawHospital(wallColor: string, glassColor: string): string {
  const windowRows = [-230, -165, -100].map(
    y =>
      `<path d="M-218 ${y}H-124M124 ${y}H218" stroke="${glassColor}" stroke-linecap="butt" stroke-width="38" stroke-dasharray="40 14"/>`,
  );
  return `<path d="M-240-280H240V0H-240Z" fill="${darkenColor(wallColor, 0.08)}"/><path d="M-250-284H250" stroke="${darkenColor(glassColor, 0.3)}" stroke-linecap="butt" stroke-width="14"/>${windowRows.join('')}
    <path d="M-105-390H105V0H-105Z" fill="${wallColor}"/><path d="M-116-392H116" stroke="${darkenColor(glassColor, 0.3)}" stroke-linecap="butt" stroke-width="14"/>
    <g transform="translate(0 -318)"><circle r="48" fill="#12A06F"/><g transform="scale(.62)">${drawMedicalCross('#FFFFFF')}</g></g>
    <path d="M-76-224H78M-76-166H78" stroke="${glassColor}" stroke-linecap="butt" stroke-width="38" stroke-dasharray="42 13"/>
    <path d="M-54-96H54V0H-54Z" fill="${glassColor}"/><path d="M0-96V0" stroke="${wallColor}" stroke-width="5"/><path d="M-84-96L-70-120H70L84-96Z" fill="#12A06F"/>`;
}

/** Draws a domed college, 560 wide and 400 high, standing on the origin. */
export function drawCollege(wallColor: string, domeColor: string): string {
  const archColor = `fill="${darkenColor(wallColor, 0.42)}"`;
  const drawDome = (x: number, y: number, scale: number): string =>
    `<path transform="translate(${x} ${y}) scale(${scale})" d="M-74 0V-10H-62C-76-66-20-86-4-104L0-132L4-104C20-86 76-66 62-10H74V0Z" fill="${domeColor}"/>`;
  return `<path d="M-280-170H280V0H-280Z" fill="${darkenColor(wallColor, 0.1)}"/><path d="M-288-172H288M-280-88H280" stroke="${lightenColor(wallColor, 0.55)}" stroke-linecap="butt" stroke-width="10"/>
    ${[-240, -185, -130, 130, 185, 240].map(x => drawArch(x, -8, 34, 64, archColor) + drawArch(x, -102, 30, 52, archColor)).join('')}
    ${drawDome(-230, -176, 0.6)}${drawDome(230, -176, 0.6)}<path d="M-86-270H86V0H-86Z" fill="${wallColor}"/>${drawDome(0, -268, 1.2)}
    <circle cy="-212" r="32" fill="#FFFAF0"/><path d="M0-234V-212L15-203" fill="none" stroke="#27305C" stroke-width="4"/>
    ${drawArch(0, 0, 96, 150, `${archColor} stroke="${lightenColor(wallColor, 0.55)}" stroke-width="8"`)}`;
}

/** Draws a grocery shop, 460 wide and 420 high, standing on the origin. */
export function drawShop(wallColor: string, awningColor: string): string {
  const goodsColors = ['#F2664B', '#FFC533', '#2A9D8F', '#FFF4DD', '#8B5CF6'];
  const goods = Array.from({ length: 27 }, (_, index) => {
    const height = 30 + (index % 3) * 6;
    const y = -196 + Math.floor(index / 9) * 62 - height;
    return `<rect x="${-172 + (index % 9) * 39}" y="${y}" width="30" height="${height}" rx="${index % 2 === 0 ? 3 : 9}" fill="${goodsColors[(index * 2) % 5]}"/>`;
  });
  const stripes = Array.from(
    { length: 8 },
    (_, index) =>
      `<path d="M${-200 + index * 50}-336h50L${-180 + index * 60}-280a30 28 0 0 1-60 0Z" fill="${index % 2 === 0 ? awningColor : '#FFF7EA'}"/>`,
  );
  return `<path d="M-210-410H210V0H-210Z" fill="${wallColor}"/><path d="M-222-412H222" stroke="${darkenColor(wallColor, 0.3)}" stroke-linecap="butt" stroke-width="16"/>
    ${[-150, -90, -30, 30, 90, 150].map(x => drawArch(x, -350, 28, 42, `fill="${darkenColor(wallColor, 0.25)}"`)).join('')}
    <path d="M-184-290H184V0H-184Z" fill="#4A2730"/>${goods.join('')}<path d="M-184-192H184M-184-130H184M-184-68H184" stroke="#B5733F" stroke-width="8"/>
    ${stripes.join('')}<path d="M-196-58H196V0H-196Z" fill="#B5733F"/>`;
}

/** Draws a row of flat-roofed and domed buildings from x = 0 to `width`, standing on y = 0. */
export function drawCityRow(
  width: number,
  color: string,
  windowColor: string,
): string {
  const heights = [150, 240, 120, 200, 290, 170, 110, 250, 180];
  return Array.from({ length: Math.ceil(width / 92) }, (_, index) => {
    const height = heights[index % heights.length] ?? 0;
    const roof =
      index % 3 === 0
        ? '<path d="M14 1C8-34 40-42 46-60C52-42 84-34 78 1Z"/>'
        : '<path d="M14 1V-18H44V1Z"/>';
    return `<g transform="translate(${index * 92} ${-height})" fill="${color}"><rect width="93" height="${height}"/>${roof}
      <path d="M24 24V${height - 20}M46 24V${height - 20}M68 24V${height - 20}" stroke="${windowColor}" stroke-linecap="butt" stroke-width="11" stroke-dasharray="16 18"/></g>`;
  }).join('');
}
