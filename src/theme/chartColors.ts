import { darkColors, lightColors, type Colors } from './colors';

export type SeriesColorName =
  'emerald' | 'mint' | 'amber' | 'orange' | 'red' | 'blue' | 'violet' | 'slate';

export interface ChartColors {
  surface: string;
  text: string;
  textSecondary: string;
  /** Grid lines and the unfilled part of a ring or gauge. */
  track: string;
  series: Record<SeriesColorName, string>;
}

function createChartColors(
  colors: Colors,
  series: ChartColors['series'],
): ChartColors {
  return {
    surface: colors.card,
    text: colors.text,
    textSecondary: colors.textSecondary,
    track: colors.cardBorder,
    series,
  };
}

export const lightChartColors = createChartColors(lightColors, {
  emerald: '#047857',
  mint: '#10B981',
  amber: '#F59E0B',
  orange: '#EA580C',
  red: '#DC2626',
  blue: '#2563EB',
  violet: '#7C3AED',
  slate: '#94A3B8',
});

export const darkChartColors = createChartColors(darkColors, {
  emerald: '#34D399',
  mint: '#A7F3D0',
  amber: '#FBBF24',
  orange: '#FB923C',
  red: '#F87171',
  blue: '#60A5FA',
  violet: '#A78BFA',
  slate: '#64748B',
});
