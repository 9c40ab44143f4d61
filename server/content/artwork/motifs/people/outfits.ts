import { darkenColor, lightenColor } from '../../pipeline/index.js';
import { TRIM_GOLD } from './colors.js';

export type Outfit = keyof typeof OUTFITS;

export interface OutfitColors {
  topColor: string;
  bottomColor: string;
  accentColor: string;
  skinColor: string;
}

interface OutfitStyle {
  hasLongSleeve: boolean;
  isSlim: boolean;
  /** Colour that the sleeves take; the top colour by default. */
  sleeveColorKey?: keyof OutfitColors;
  legColorKey?: keyof OutfitColors;
  /** `hemY` is the lowest y that a long garment reaches in the current stance. */
  draw: (colors: OutfitColors, hemY: number) => string;
}

function drawBroadTorso(color: string, hemY: number, hemWidth = 56): string {
  return `<path d="M-18-466L-52-452Q-64-446-62-420L-53-330L${-hemWidth} ${hemY}Q0 ${hemY + 12} ${hemWidth} ${hemY}L53-330L62-420Q64-446 52-452L18-466Z" fill="${color}"/>
    <path d="M-62-420L-53-330L${-hemWidth} ${hemY}l17 3Q-32-350-46-420Z" fill="${darkenColor(color, 0.1)}"/>`;
}

function drawSlimTorso(color: string, hemY: number, hemWidth: number): string {
  return `<path d="M-16-464L-44-452Q-54-446-52-420Q-52-380-39-346Q-58-300 ${-hemWidth} ${hemY}Q0 ${hemY + 16} ${hemWidth} ${hemY}Q58-300 39-346Q52-380 52-420Q54-446 44-452L16-464Z" fill="${color}"/>`;
}

function drawNeckline(skinColor: string, trimColor: string): string {
  return `<path d="M-20-467C-24-424 24-424 20-467" fill="${skinColor}" stroke="${trimColor}" stroke-width="5"/>`;
}

function drawCollar(color: string, skinColor: string): string {
  return `<path d="M-15-468L0-440L15-468Z" fill="${skinColor}"/><path d="M-16-472L0-442L-16-430L-29-460ZM16-472L0-442L16-430L29-460Z" fill="${color}"/>`;
}

function drawButtons(color: string, length: number): string {
  return `<path d="M0-422v${length}" stroke="${color}" stroke-width="6" stroke-dasharray="0 26"/>`;
}

function drawHemBand(color: string, hemY: number, hemWidth: number): string {
  return `<path d="M${-hemWidth} ${hemY - 6}Q0 ${hemY + 10} ${hemWidth} ${hemY - 6}" fill="none" stroke="${color}" stroke-linecap="butt" stroke-width="14"/>`;
}

function drawOpenJacket(colors: OutfitColors, hemY: number): string {
  return `${drawBroadTorso(colors.topColor, hemY, 60)}
    <path d="M-20-466H20L16-400L0-340L-16-400Z" fill="${colors.accentColor}"/>${drawCollar(lightenColor(colors.accentColor, 0.3), colors.skinColor)}
    <path d="M-22-468L-42-428L-28-418L-34-404L0-336ZM22-468L42-428L28-418L34-404L0-336Z" fill="${darkenColor(colors.topColor, 0.14)}"/>
    <path d="M0-338V${hemY + 5}M-44-300h24M20-300h24" stroke="${darkenColor(colors.topColor, 0.2)}" stroke-width="3"/>`;
}

/** Garments for a figure whose feet are at y = 0 and whose neck is at y = -466. */
const OUTFITS = {
  shirt: {
    hasLongSleeve: true,
    isSlim: false,
    draw: ({ topColor, bottomColor, skinColor }) =>
      `<path d="M-54-300H54V-256H-54Z" fill="${bottomColor}"/>${drawBroadTorso(topColor, -296, 54)}
      <path d="M-54-294Q0-284 54-294" fill="none" stroke="#3B2620" stroke-linecap="butt" stroke-width="10"/><rect x="-8" y="-295" width="16" height="12" rx="2" fill="${TRIM_GOLD}"/>
      ${drawCollar(lightenColor(topColor, 0.45), skinColor)}${drawButtons(darkenColor(topColor, 0.3), 110)}<path d="M18-408h24v22l-12 6l-12-6Z" fill="${darkenColor(topColor, 0.1)}"/>`,
  },
  tShirt: {
    hasLongSleeve: false,
    isSlim: false,
    draw: ({ topColor, accentColor, skinColor }) =>
      `${drawBroadTorso(topColor, -268)}<path d="M-58-388H58M-54-352H54" stroke="${accentColor}" stroke-linecap="butt" stroke-width="15"/>${drawNeckline(skinColor, accentColor)}`,
  },
  nehruJacket: {
    hasLongSleeve: true,
    isSlim: false,
    sleeveColorKey: 'accentColor',
    draw: ({ topColor, accentColor }, hemY) =>
      `${drawBroadTorso(accentColor, Math.min(-170, hemY), 64)}${drawBroadTorso(topColor, -268, 59)}
      <path d="M-19-476Q0-466 19-476L21-460Q0-448-21-460Z" fill="${darkenColor(topColor, 0.2)}"/><path d="M0-462V-264" stroke="${darkenColor(topColor, 0.2)}" stroke-width="3"/>
      ${drawButtons(TRIM_GOLD, 135)}<path d="M20-402l8-13l5 7l6-6l3 12Z" fill="${accentColor}"/>`,
  },
  blazer: {
    hasLongSleeve: true,
    isSlim: false,
    draw: colors =>
      `${drawOpenJacket(colors, -254)}<path d="M-6-442H6L4-430L9-376L0-350L-9-376L-4-430Z" fill="#D6384B"/>`,
  },
  labCoat: {
    hasLongSleeve: true,
    isSlim: false,
    draw: colors =>
      `${drawOpenJacket(colors, -170)}<path d="M-22-466C-44-440-38-410-34-388M22-466C42-446 38-420 34-404M24-368C14-412 52-412 44-368" fill="none" stroke="#27305C" stroke-width="5"/>
      <circle cx="-33" cy="-380" r="9" fill="#CBD5E1" stroke="#27305C" stroke-width="4"/>`,
  },
  gown: {
    hasLongSleeve: true,
    isSlim: false,
    draw: ({ topColor, accentColor, skinColor }) =>
      `${drawBroadTorso(topColor, -110, 78)}${drawCollar('#FFFFFF', skinColor)}
      <path d="M-28-464L-46-454L-34-250L-22-236L-10-250ZM28-464L46-454L34-250L22-236L10-250Z" fill="${accentColor}"/>`,
  },
  kurta: {
    hasLongSleeve: false,
    isSlim: true,
    draw: ({ topColor, accentColor, skinColor }, longestHemY) => {
      const hemY = Math.min(-150, longestHemY);
      return `${drawSlimTorso(topColor, hemY, 72)}${drawHemBand(accentColor, hemY, 71)}
        <path d="M-26-330V${hemY - 26}M0-400V${hemY - 20}M-50-250V${hemY - 26}M24-330V${hemY - 26}" stroke="${lightenColor(topColor, 0.55)}" stroke-width="6" stroke-dasharray="0 24"/>
        ${drawNeckline(skinColor, TRIM_GOLD)}<path d="M20-464L46-453C50-380 58-300 70 ${hemY - 44}L30 ${hemY - 34}C30-300 22-380 20-464Z" fill="${accentColor}"/>
        <path d="M33-452C34-380 42-300 50 ${hemY - 44}" fill="none" stroke="${darkenColor(accentColor, 0.14)}" stroke-width="3"/>`;
    },
  },
  sari: {
    hasLongSleeve: false,
    isSlim: true,
    sleeveColorKey: 'accentColor',
    legColorKey: 'topColor',
    draw: ({ topColor, accentColor, skinColor }, hemY) =>
      `<path d="M40-450C84-420 84-300 100-210L50-190Z" fill="${darkenColor(topColor, 0.2)}"/><path d="M100-212L50-192" stroke="${TRIM_GOLD}" stroke-linecap="butt" stroke-width="12"/>
      ${drawSlimTorso(accentColor, -300, 48)}${drawNeckline(skinColor, TRIM_GOLD)}
      <path d="M-41-346C-72-290-68-220-74 ${hemY}Q0 ${hemY + 16} 74 ${hemY}C68-220 72-290 41-346Z" fill="${darkenColor(topColor, 0.1)}"/>
      <path d="M2-280L-28 ${hemY}M6-280L-4 ${hemY}M10-280L22 ${hemY}" stroke="${darkenColor(topColor, 0.26)}" stroke-width="3"/>${drawHemBand(TRIM_GOLD, hemY, 73)}
      <path d="M20-465L48-452C60-410 46-380 46-346C62-300 30-226-66-206C-68-270-58-316-43-350C-34-400 0-424 20-465Z" fill="${topColor}"/>
      <path d="M22-463C2-424-32-400-42-348M47-344C60-298 30-228-66-208" fill="none" stroke="${TRIM_GOLD}" stroke-linecap="butt" stroke-width="9"/>
      <path d="M34-446C24-390-10-340-52-300M40-410C34-340 0-280-56-250" fill="none" stroke="${lightenColor(topColor, 0.55)}" stroke-width="5" stroke-dasharray="0 19"/>`,
  },
  frock: {
    hasLongSleeve: false,
    isSlim: true,
    legColorKey: 'skinColor',
    draw: ({ topColor, accentColor, skinColor }) =>
      `${drawSlimTorso(topColor, -160, 98)}${drawHemBand(accentColor, -160, 95)}<path d="M-41-346H41" stroke="${accentColor}" stroke-linecap="butt" stroke-width="16"/>
      <path d="M-44-290H50M-60-245H64M-66-200H72" stroke="#fff" opacity=".7" stroke-width="11" stroke-dasharray="0 30"/>${drawNeckline(skinColor, accentColor)}`,
  },
} as const satisfies Record<string, OutfitStyle>;

export function getOutfitStyle(outfit: Outfit): OutfitStyle {
  return OUTFITS[outfit];
}
