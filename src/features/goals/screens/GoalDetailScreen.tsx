import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLegend, StackedBarChart } from '../../../components/charts';
import {
  AppText,
  Button,
  Card,
  Disclaimer,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
} from '../../../components/common';
import {
  CoverageRing,
  RecordLoader,
  ValueRow,
} from '../../../components/records';
import type { Goal } from '../../../database/records';
import { useRecord } from '../../../hooks/api/useRecords';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { formatDate } from '../../../utils/dates';
import { calculateGoalPlan } from '../../../utils/finance';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { GOAL_APPEARANCES } from '../components/goalAppearance';
import { GoalHero } from '../components/GoalHero';
import { describeGoalGrowth } from '../goalGrowth';

function GoalDetail({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation('goals');
  const language = useLanguage();
  const navigation = useNavigation();
  const client = useRecord('client', goal.clientId).data;
  const plan = calculateGoalPlan(goal);
  const { title, labels, series } = describeGoalGrowth(
    plan.yearlyGrowth,
    language,
  );
  return (
    <>
      <RowGroup>
        <ListRow
          {...GOAL_APPEARANCES[goal.type]}
          title={goal.title ?? t(`types.${goal.type}`)}
          subtitle={joinDetails([
            goal.clientId ? client?.name : t('own'),
            t('updatedOn', { date: formatDate(goal.updatedAt, language) }),
          ])}
          onPress={
            client
              ? () =>
                  navigation.navigate(
                    'ClientDetail',
                    { clientId: client.id },
                    { pop: true },
                  )
              : undefined
          }
        />
      </RowGroup>
      <GoalHero goal={goal} />
      <Card title={t('progress')}>
        <CoverageRing
          percent={Math.floor(plan.fundedFraction * 100)}
          caption={t('funded')}
          covered={{
            label: t('savingsGrowTo'),
            amount: plan.savingsFutureValue,
          }}
          missing={{ label: t('shortfall'), amount: plan.shortfall }}
        />
        <ValueRow label={t('savedNow')} value={formatRupees(goal.savedNow)} />
        {plan.shortfall > 0 && (
          <ValueRow
            label={t('lumpSum')}
            value={formatRupees(plan.requiredLumpSum)}
          />
        )}
      </Card>
      <Card title={title}>
        <ChartLegend items={series} />
        <StackedBarChart
          labels={labels}
          series={series}
          accessibilityLabel={t('target', {
            count: goal.years,
            amount: formatRupees(plan.futureCost),
          })}
        />
      </Card>
      <AppText variant="caption" tone="textSecondary" align="center">
        {t('assumptions', {
          inflationPercent: goal.inflationPct,
          returnPercent: goal.returnPct,
        })}
      </AppText>
      <Disclaimer />
    </>
  );
}

export default function GoalDetailScreen({
  route,
  navigation,
}: ScreenProps<'GoalDetail'>): ReactElement {
  const { t } = useTranslation('goals');
  const { goalId } = route.params;
  return (
    <RecordLoader entity="goal" id={goalId} title={t('detailTitle')}>
      {(goal, deleteGoal) => (
        <Screen
          title={t('detailTitle')}
          headerActions={
            <IconButton
              icon="trash-outline"
              label={t('delete')}
              onPress={() => deleteGoal({ title: t('deleteTitle') })}
            />
          }
          footer={
            <Button
              icon="create-outline"
              label={t('update')}
              onPress={() => navigation.navigate('GoalForm', { goalId })}
            />
          }
        >
          <GoalDetail goal={goal} />
        </Screen>
      )}
    </RecordLoader>
  );
}
