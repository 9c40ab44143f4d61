import { darkenColor, lightenColor } from '../../pipeline/index.js';
import { TRIM_GOLD } from './colors.js';

export type HairStyle = keyof typeof HAIR_STYLES;
export type Accessory = keyof typeof ACCESSORIES;

export interface HeadOptions {
  skinColor: string;
  hairColor: string;
  hairStyle: HairStyle;
  accessories?: Accessory[];
  expression?: 'smile' | 'laugh' | 'calm';
  /** Horizontal direction of the face, from -1 (left) to 1 (right). */
  gaze?: number;
}

const LINE_COLOR = '#2A1A1F';
const CENTER_PARTING =
  'M-46 10C-58-44-28-64 0-62C28-64 58-44 46 10C42-6 36-16 24-22C12-28 4-34 0-42C-4-34-12-28-24-22C-36-16-42-6-46 10Z';

/** `back` is drawn behind the body and `front` over the face. */
const HAIR_STYLES = {
  sideParting: {
    back: '',
    front:
      '<path d="M-44 2C-56-34-42-64-10-67C18-80 60-62 46-14L43 2L38 0C38-14 34-24 28-32C10-22-16-25-31-33C-36-22-38-12-38 0Z"/>',
  },
  fringe: {
    back: '',
    front:
      '<path d="M-44 2C-58-40-34-66-4-66L4-76L8-66L20-72L19-63C48-56 54-30 44 2L37-18L26-27L24-19L6-29L4-21L-16-29L-34-20Z"/>',
  },
  receding: {
    back: '',
    front:
      '<path d="M-43 4C-54-20-48-44-30-51C-14-62 16-62 30-51C48-44 54-20 43 4L38 2C39-16 34-28 27-39C12-45-12-45-27-39C-34-28-39-16-38 2Z"/>',
  },
  bun: {
    back: `<circle cx="38" cy="26" r="29" fill="#FFF8E7" stroke="#FFF8E7" stroke-width="9" stroke-dasharray="0 10"/>
      <circle cx="36" cy="24" r="24"/><ellipse cy="-6" rx="49" ry="50"/>`,
    front: `<path d="${CENTER_PARTING}"/>`,
  },
  long: {
    back: '<path d="M-48-20C-62 30-52 50-66 88C-62 116-20 118 0 112C20 118 62 116 66 88C52 50 62 30 48-20Z"/>',
    front:
      '<path d="M-47 16C-62-44-26-66 4-62C34-64 58-40 47 16C42-8 28-20 18-39C4-22-22-18-36-10C-42-4-44 6-47 16Z"/>',
  },
  braid: {
    back: '<ellipse cy="-2" rx="50" ry="52"/>',
    front: `<path d="${CENTER_PARTING}"/><ellipse cx="-40" cy="44" rx="12" ry="19"/><ellipse cx="-39" cy="70" rx="13" ry="18"/>
      <ellipse cx="-36" cy="96" rx="12" ry="17"/><ellipse cx="-34" cy="120" rx="10" ry="16"/><path d="M-34 130q-14 20 0 36q12-18 0-36Z"/>`,
  },
  pigtails: {
    back: `<path d="M-40-26C-84-36-86 20-68 46C-52 30-50 10-40-4ZM40-26C84-36 86 20 68 46C52 30 50 10 40-4Z"/>
      <path d="M-52-27l-17-14v22ZM-52-27l6-22l12 17ZM52-27l17-14v22ZM52-27l-6-22l-12 17Z" fill="#EF3E4A" stroke="#EF3E4A" stroke-width="4"/><path d="M-52-27h0M52-27h0" stroke="#B91C2E" stroke-width="9"/>`,
    front: `<path d="${CENTER_PARTING}"/>`,
  },
} as const;

/** `currentColor` is the hair colour. Items on the face follow the gaze. */
const ACCESSORIES = {
  bindi: { isOnFace: true, svg: '<circle cy="-15" r="3.4" fill="#C81E3C"/>' },
  moustache: {
    isOnFace: true,
    svg: '<path d="M0 20C-7 15-16 19-21 27C-12 28-4 27 0 24C4 27 12 28 21 27C16 19 7 15 0 20Z" fill="currentColor"/>',
  },
  glasses: {
    isOnFace: true,
    svg: `<g fill="#fff" fill-opacity=".16" stroke="${LINE_COLOR}" stroke-width="2.4"><rect x="-31" y="-8" width="26" height="21" rx="9"/><rect x="5" y="-8" width="26" height="21" rx="9"/><path d="M-5 0q5-4 10 0"/></g>`,
  },
  earrings: {
    isOnFace: false,
    svg: `<g fill="${TRIM_GOLD}"><circle cx="-43" cy="15" r="3.4"/><circle cx="43" cy="15" r="3.4"/><path d="M-51 30a8 11 0 0 1 16 0ZM35 30a8 11 0 0 1 16 0Z"/></g>`,
  },
  beard: {
    isOnFace: false,
    svg: '<path d="M-42 0C-46 40-26 64 0 64C26 64 46 40 42 0C38 18 32 24 24 26C22 48-22 48-24 26C-32 24-38 18-42 0Z" fill="currentColor"/>',
  },
  turban: {
    isOnFace: false,
    svg: `<path d="M-45 10C-72-30-50-84 0-88C50-84 72-30 45 10C36-12 18-26 0-36C-18-26-36-12-45 10Z" fill="#F08A24"/>
      <path d="M0-36C14-48 30-60 44-64M-52-10C-36-36-4-58 28-78M-55-30C-38-52-16-70 10-84M52-10C42-26 28-38 12-45M55-30C48-40 38-48 27-55" fill="none" stroke="#C96612" stroke-width="2.6"/>`,
  },
  mortarboard: {
    isOnFace: false,
    svg: `<path d="M-44-60H44V-28Q0-46-44-28Z" fill="#27305C"/><path d="M0-92L84-66L0-44L-84-66Z" fill="#39457F"/>
      <path d="M0-68L66-60V-28" fill="none" stroke="${TRIM_GOLD}" stroke-width="3.5"/><path d="M66-32l-7 26h14Z" fill="${TRIM_GOLD}"/>`,
  },
  helmet: {
    isOnFace: false,
    svg: `<path d="M-42 22Q0 84 42 22" fill="none" stroke="${LINE_COLOR}" stroke-width="4"/>
      <path d="M-40 30C-72 20-72-78 0-78C72-78 72 20 40 30L38-12Q36-26 0-26Q-36-26-38-12Z" fill="#FFF7EA"/>
      <path d="M-9-78H9V-34H-9Z" fill="#EF3E4A"/><path d="M-50-24Q0-52 50-24L46-14Q0-34-46-14Z" fill="#27305C"/>`,
  },
  mask: {
    isOnFace: false,
    svg: `<path d="M-30 16L-42 0M30 16L42 0M-26 40L-41 14M26 40L41 14" stroke="#fff" stroke-width="2.5"/>
      <path d="M-32 15Q0 6 32 15L29 40Q0 68-29 40Z" fill="#BFE9F7"/><path d="M-22 24Q0 21 22 24M-21 34Q0 38 21 34" fill="none" stroke="#7FC4DC" stroke-width="2.2"/>`,
  },
} as const;

function drawFace({ skinColor, hairColor, expression }: HeadOptions): string {
  const eyes =
    expression === 'laugh' || expression === 'calm'
      ? `<path d="M-24 3q7 ${expression === 'calm' ? 7 : -9} 14 0M10 3q7 ${expression === 'calm' ? 7 : -9} 14 0" fill="none" stroke="${LINE_COLOR}" stroke-width="3.2"/>`
      : `<g fill="${LINE_COLOR}"><ellipse cx="-17" cy="2" rx="4.6" ry="5.8"/><ellipse cx="17" cy="2" rx="4.6" ry="5.8"/></g>
        <g fill="#fff"><circle cx="-15.6" cy="0" r="1.6"/><circle cx="18.4" cy="0" r="1.6"/></g>`;
  const mouth =
    expression === 'calm'
      ? '<path d="M-10 29q10 9 20 0" fill="none" stroke="#8E2B34" stroke-width="3"/>'
      : '<path d="M-13 26Q0 29 13 26C11 43-11 43-13 26Z" fill="#8E2B34"/><path d="M-11 27.4Q0 30 11 27.4L9.5 31.5Q0 34-9.5 31.5Z" fill="#fff"/>';
  return `<g fill="#F0565B" opacity=".22"><ellipse cx="-25" cy="18" rx="8" ry="6"/><ellipse cx="25" cy="18" rx="8" ry="6"/></g>
    <path d="M-26-11q8-7 17-2M26-11q-8-7-17-2" fill="none" stroke="${darkenColor(hairColor, 0.2)}" stroke-width="3"/>
    <path d="M-5 16q5 5 10 0" fill="none" stroke="${darkenColor(skinColor, 0.26)}" stroke-width="2.6"/>${eyes}${mouth}`;
}

export function drawHairBack({ hairStyle, hairColor }: HeadOptions): string {
  return `<g fill="${hairColor}">${HAIR_STYLES[hairStyle].back}</g>`;
}

/** Draws a head about 90 wide and 120 high, with the origin between the eyes. */
export function drawHead(options: HeadOptions): string {
  const { skinColor, hairColor, hairStyle, gaze = 0 } = options;
  const accessories = (options.accessories ?? []).map(
    name => ACCESSORIES[name],
  );
  const drawAccessories = (isOnFace: boolean): string =>
    accessories
      .filter(accessory => accessory.isOnFace === isOnFace)
      .map(accessory => accessory.svg)
      .join('');
  return `<g color="${hairColor}">
    <path d="M-42 4H42" stroke="${darkenColor(skinColor, 0.08)}" stroke-width="18"/>
    <path d="M-42-8C-42-66 42-66 42-8C42 28 26 52 0 52C-26 52-42 28-42-8Z" fill="${skinColor}"/>
    <g transform="translate(${gaze * 6})">${drawFace(options)}${drawAccessories(true)}</g>
    <g fill="${hairColor}">${HAIR_STYLES[hairStyle].front}</g>
    <path d="M-33-42q9-11 22-13" fill="none" stroke="${lightenColor(hairColor, 0.22)}" stroke-width="3.5"/>
    ${drawAccessories(false)}</g>`;
}
