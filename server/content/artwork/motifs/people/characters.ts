import type { Character } from './person.js';

export const SKIN_COLORS = {
  light: '#EDB78C',
  medium: '#D99A6C',
  dark: '#B9774E',
} as const;

const BLACK_HAIR = '#241822';
const GRAY_HAIR = '#DEDCE3';

export const FATHER: Character = {
  skinColor: SKIN_COLORS.medium,
  hairColor: BLACK_HAIR,
  hairStyle: 'sideParting',
  accessories: ['moustache'],
  outfit: 'shirt',
  topColor: '#8FD0F2',
  bottomColor: '#2C3A66',
  accentColor: '#FFFFFF',
};

export const MOTHER: Character = {
  skinColor: SKIN_COLORS.light,
  hairColor: BLACK_HAIR,
  hairStyle: 'bun',
  accessories: ['bindi', 'earrings'],
  outfit: 'sari',
  topColor: '#E23464',
  bottomColor: '#E23464',
  accentColor: '#0F8B80',
};

export const YOUNG_WOMAN: Character = {
  ...MOTHER,
  skinColor: SKIN_COLORS.medium,
  hairStyle: 'long',
  outfit: 'kurta',
  topColor: '#F6A623',
  bottomColor: '#FFF4E0',
  accentColor: '#D6336C',
};

export const YOUNG_MAN: Character = {
  ...FATHER,
  skinColor: SKIN_COLORS.dark,
  accessories: [],
  outfit: 'tShirt',
  topColor: '#F2664B',
  bottomColor: '#2F4F8F',
  accentColor: '#FFE9C7',
};

export const SIKH_MAN: Character = {
  ...FATHER,
  skinColor: SKIN_COLORS.light,
  accessories: ['beard', 'moustache', 'turban'],
};

export const GRANDFATHER: Character = {
  skinColor: SKIN_COLORS.medium,
  hairColor: GRAY_HAIR,
  hairStyle: 'receding',
  accessories: ['moustache', 'glasses'],
  outfit: 'nehruJacket',
  topColor: '#9A4A2E',
  bottomColor: '#F3EADB',
  accentColor: '#FFF7EA',
};

export const GRANDMOTHER: Character = {
  ...MOTHER,
  hairColor: GRAY_HAIR,
  accessories: ['bindi', 'earrings', 'glasses'],
  topColor: '#2A9D8F',
  accentColor: '#8E2B4C',
};

export const BOY: Character = {
  ...YOUNG_MAN,
  isChild: true,
  skinColor: SKIN_COLORS.medium,
  hairStyle: 'fringe',
  topColor: '#FFC533',
  accentColor: '#F2664B',
};

export const GIRL: Character = {
  isChild: true,
  skinColor: SKIN_COLORS.light,
  hairColor: BLACK_HAIR,
  hairStyle: 'pigtails',
  outfit: 'frock',
  topColor: '#8B5CF6',
  bottomColor: '#8B5CF6',
  accentColor: '#FFD45C',
};

export const AGENT: Character = {
  ...FATHER,
  accessories: [],
  outfit: 'blazer',
  topColor: '#2F4A8C',
  bottomColor: '#22335F',
};

export const DOCTOR: Character = {
  ...YOUNG_WOMAN,
  accessories: ['bindi'],
  outfit: 'labCoat',
  topColor: '#FFFFFF',
  bottomColor: '#178F94',
  accentColor: '#23AEB0',
};

export const GRADUATE: Character = {
  ...YOUNG_WOMAN,
  skinColor: SKIN_COLORS.light,
  accessories: ['earrings', 'mortarboard'],
  outfit: 'gown',
  topColor: '#303A70',
  accentColor: '#F6BE3A',
};
