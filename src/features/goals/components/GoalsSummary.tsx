import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HeroCard,
  HeroStatistics,
  HeroValue,
} from '../../../components/common';
import type { Goal } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import { calculateGoalPlan } from '../../../utils/finance';
import {
  formatNumber,
  formatRupees,
  formatRupeesInWords,
} from '../../../utils/money';

export function GoalsSummary({
  goals,
}: {
  goals: readonly Goal[];
}): ReactElement {
  const { t } = useTranslation('goals');
  const language = useLanguage();
  // Each SIP is rounded as in its row, so that the rows add up to the total.
  const totalSip = useMemo(
    () =>
      goals.reduce(
        (sum, goal) =>
          sum + Math.round(calculateGoalPlan(goal).requiredMonthlySip),
        0,
      ),
    [goals],
  );
  const totalSavings = goals.reduce((sum, goal) => sum + goal.savedNow, 0);
  return (
    <HeroCard>
      <HeroValue caption={t('totalSip')} value={formatRupees(totalSip)} />
      <HeroStatistics
        statistics={[
          { label: t('title'), value: formatNumber(goals.length) },
          {
            label: t('savedNow'),
            value: formatRupeesInWords(totalSavings, language),
          },
        ]}
      />
    </HeroCard>
  );
}
