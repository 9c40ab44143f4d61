/** Colors of exported images. They never follow the app's theme. */
export const posterColors = {
  paper: '#FFFFFF',
  ink: '#1E293B',
  inkSecondary: '#475569',
  gold: '#FCD34D',
  lightPanel: '#FFFFFFEB',
  darkPanel: '#0F172AD9',
  shadow: '#0F172A33',
} as const;

/** Each has a contrast of at least 4.5:1 with white. */
export const brandColors = {
  emerald: '#047857',
  navy: '#1E3A8A',
  violet: '#6D28D9',
  maroon: '#9F1239',
  saffron: '#C2410C',
  teal: '#0E7490',
  charcoal: '#1E293B',
} as const;

export const DEFAULT_BRAND_COLOR: string = brandColors.emerald;
