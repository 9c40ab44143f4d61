import type { ChartSeries } from '../../components/charts';
import { i18n } from '../../i18n';
import type { Language } from '../../i18n/languages';
import type { GrowthPoint } from '../../utils/finance';

interface GrowthChart {
  title: string;
  labels: string[];
  series: ChartSeries[];
}

/** The bars of a goal, for its screen and for the client report. */
export function describeGoalGrowth(
  points: readonly GrowthPoint[],
  language: Language,
): GrowthChart {
  const t = i18n.getFixedT(language, 'goals');
  return {
    title: t('yearByYear'),
    labels: points.map(({ year }) =>
      year === 1 ? t('year', { year }) : String(year),
    ),
    series: [
      {
        label: t('invested'),
        color: 'emerald',
        values: points.map(point => point.investedAmount),
      },
      {
        label: t('growth'),
        color: 'amber',
        values: points.map(point => point.value - point.investedAmount),
      },
    ],
  };
}
