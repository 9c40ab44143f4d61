import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HeroCard,
  HeroStatistics,
  HeroValue,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { calculateGoalPlan, type GoalPlanInput } from '../../../utils/finance';
import { formatRupeesInWords, formatRupees } from '../../../utils/money';

export function GoalHero({ goal }: { goal: GoalPlanInput }): ReactElement {
  const { t } = useTranslation('goals');
  const language = useLanguage();
  const { futureCost, requiredMonthlySip } = calculateGoalPlan(goal);
  return (
    <HeroCard>
      <HeroValue
        caption={t('requiredSip')}
        value={formatRupees(requiredMonthlySip)}
        note={requiredMonthlySip === 0 ? t('covered') : undefined}
      />
      <HeroStatistics
        statistics={[
          {
            label: t('targetToday'),
            value: formatRupeesInWords(goal.targetToday, language),
          },
          {
            label: t('futureCost', { count: goal.years }),
            value: formatRupeesInWords(futureCost, language),
          },
        ]}
      />
    </HeroCard>
  );
}
