export type AccentName =
  | 'emerald'
  | 'green'
  | 'blue'
  | 'violet'
  | 'cyan'
  | 'orange'
  | 'amber'
  | 'rose'
  | 'red'
  | 'slate';

export interface Colors {
  background: string;
  card: string;
  cardBorder: string;
  /** Header and tab bar. */
  surface: string;
  surfaceBorder: string;
  /** Neutral fill of tracks, wells and image placeholders. */
  mutedFill: string;
  inputBorder: string;
  text: string;
  textSecondary: string;
  /** Secondary text on `mutedFill`, `primaryTint` or an accent tint. */
  textOnTint: string;
  primary: string;
  onPrimary: string;
  primaryTint: string;
  success: string;
  warning: string;
  danger: string;
  onDanger: string;
  info: string;
  skeleton: string;
  scrim: string;
  shadow: string;
  accents: Record<AccentName, string>;
  hero: HeroColors;
}

export interface HeroColors {
  gradientStart: string;
  gradientEnd: string;
  text: string;
  caption: string;
  strip: string;
  divider: string;
}

const hero: HeroColors = {
  gradientStart: '#065F46',
  gradientEnd: '#047857',
  text: '#FFFFFF',
  caption: '#D1FAE5',
  strip: '#022C2240',
  divider: '#FFFFFF40',
};

export const lightColors: Colors = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  cardBorder: '#E2E8F0',
  surface: '#F0FDF4',
  surfaceBorder: '#D1FAE5',
  mutedFill: '#F1F5F9',
  inputBorder: '#8391A7',
  text: '#1E293B',
  textSecondary: '#5B6B82',
  textOnTint: '#475569',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryTint: '#ECFDF5',
  success: '#15803D',
  warning: '#B45309',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  info: '#2563EB',
  skeleton: '#E8ECF0',
  scrim: '#0F172A99',
  shadow: '#0F172A33',
  accents: {
    emerald: '#047857',
    green: '#166534',
    blue: '#1D4ED8',
    violet: '#6D28D9',
    cyan: '#0E6C87',
    orange: '#B43C0B',
    amber: '#A34B08',
    rose: '#BE185D',
    red: '#B91C1C',
    slate: '#475569',
  },
  hero,
};

export const darkColors: Colors = {
  background: '#0F172A',
  card: '#1E293B',
  cardBorder: '#334155',
  surface: '#1E293B',
  surfaceBorder: '#334155',
  mutedFill: '#273449',
  inputBorder: '#64748B',
  text: '#F1F5F9',
  textSecondary: '#94A3B8',
  textOnTint: '#CBD5E1',
  primary: '#34D399',
  onPrimary: '#0F172A',
  primaryTint: '#123B3A',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#FA8484',
  onDanger: '#0F172A',
  info: '#60A5FA',
  skeleton: '#273449',
  scrim: '#020617B3',
  shadow: '#00000066',
  accents: {
    emerald: '#34D399',
    green: '#4ADE80',
    blue: '#7CB6FB',
    violet: '#B9A3FB',
    cyan: '#22D3EE',
    orange: '#FB923C',
    amber: '#FBBF24',
    rose: '#F78DC4',
    red: '#FA9090',
    slate: '#A8B5C7',
  },
  hero,
};

/** Returns the six-digit hex `color` at 10 % alpha: the fill behind an icon or tag of that color. */
export function getTint(color: string): string {
  return `${color}1A`;
}
