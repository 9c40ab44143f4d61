import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MockSummary } from '../progress';
import { StatisticTiles } from './StatisticTiles';

export function MockSummaryTiles({
  summary,
}: {
  summary: MockSummary;
}): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <StatisticTiles
      tiles={[
        {
          label: t('history.testCount'),
          value: String(summary.testCount),
          icon: 'timer-outline',
          accent: 'blue',
        },
        {
          label: t('result.passed'),
          value: String(summary.passCount),
          icon: 'checkmark',
          accent: 'emerald',
        },
        {
          label: t('history.best'),
          value: `${summary.bestPercent}%`,
          icon: 'trophy-outline',
          accent: 'amber',
        },
        {
          label: t('history.average'),
          value: `${summary.averagePercent}%`,
          icon: 'analytics-outline',
          accent: 'violet',
        },
      ]}
    />
  );
}
