import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChartLegend,
  LineChart,
  type ChartSeries,
} from '../../../components/charts';
import { AppText, Card } from '../../../components/common';
import { getScorePercent, type ScoredAttempt } from '../attempts';
import { EXAM_DEFINITIONS } from '../exams';
import { filterMockTests } from '../progress';

const MAX_POINT_COUNT = 12;

/** Charts the recent mock tests of the exam that was taken last. `attempts` is newest first. */
export function ScoreTrend({
  attempts,
}: {
  attempts: ScoredAttempt[];
}): ReactElement | null {
  const { t } = useTranslation('learn');
  const allMockTests = filterMockTests(attempts);
  const exam = allMockTests[0]?.exam;
  if (!exam) {
    return null;
  }
  const mockTests = allMockTests.filter(attempt => attempt.exam === exam);
  const percents = mockTests
    .slice(0, MAX_POINT_COUNT)
    .reverse()
    .map(getScorePercent);
  const firstTestNumber = mockTests.length - percents.length + 1;
  const series: ChartSeries[] = [
    { label: t('history.score'), color: 'emerald', values: percents },
    {
      label: t('result.passMark'),
      color: 'amber',
      values: percents.map(() => EXAM_DEFINITIONS[exam].passPercent),
    },
  ];
  return (
    <Card title={t('history.trend', { exam: t(`exams.${exam}.title`) })}>
      {percents.length > 1 ? (
        <>
          <ChartLegend items={series} />
          <LineChart
            xValues={percents.map((_percent, index) => firstTestNumber + index)}
            series={series}
            formatX={number => t('history.testNumber', { number })}
            formatY={percent => `${percent}%`}
            accessibilityLabel={t('history.trendLabel', {
              scores: percents.map(percent => `${percent}%`).join(', '),
            })}
          />
        </>
      ) : (
        <AppText variant="small" tone="textSecondary">
          {t('history.trendHint')}
        </AppText>
      )}
    </Card>
  );
}
