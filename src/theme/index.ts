export * from './colors';
export * from './metrics';
export * from './posterColors';
export * from './typography';
export * from './useTheme';
