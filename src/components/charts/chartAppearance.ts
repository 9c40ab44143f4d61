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

/** Charts inside an exported image ignore the app's theme and the system font scale. */
export const IsPosterChartContext = createContext(false);

export function useChartColors(): ChartColors {
  const isPosterChart = useContext(IsPosterChartContext);
  const { isDark } = useTheme();
  return isDark && !isPosterChart ? darkChartColors : lightChartColors;
}
