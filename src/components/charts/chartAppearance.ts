import { createContext, useContext } from 'react';
import { useTheme } from '../../theme';
import {
  darkChartColors,
  lightChartColors,
  type ChartColors,
  type SeriesColorName,
} from '../../theme/chartColors';

export interface ChartSeries {
  label: string;
  color: SeriesColorName;
  values: number[];
}

/**
 * Inside an exported image, the factor by which charts multiply their sizes.
 * There they also ignore the app's theme and the system font scale.
 */
export const PosterChartScaleContext = createContext<number | null>(null);

export function useIsPosterChart(): boolean {
  return useContext(PosterChartScaleContext) !== null;
}

export function useChartScale(): number {
  return useContext(PosterChartScaleContext) ?? 1;
}

export function useChartColors(): ChartColors {
  const isPosterChart = useIsPosterChart();
  const { isDark } = useTheme();
  return isDark && !isPosterChart ? darkChartColors : lightChartColors;
}
