import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  Fab,
  FilterChips,
  QueryState,
  Screen,
} from '../../../components/common';
import { GroupedList, useRestoredQuery } from '../../../components/records';
import type { Goal } from '../../../database/records';
import { useRecords } from '../../../hooks/api/useRecords';
import { useClientsById } from '../../../hooks/api/useRecordViews';
import type { ScreenProps } from '../../../navigation/types';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { sortNewestFirst } from '../../../utils/collections';
import { useAccountGate } from '../../auth';
import { GoalRow } from '../components/GoalRow';
import { GoalsSummary } from '../components/GoalsSummary';
import { GOAL_TYPES } from '../goalSchema';

export default function GoalsScreen({
  navigation,
}: ScreenProps<'Goals'>): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const { requireAccount } = useAccountGate();
  const query = useRestoredQuery(
    useRecords('goal'),
    goals => goals.length === 0,
  );
  const clientsById = useClientsById();
  const [type, setType] = useState<Goal['type'] | null>(null);
  const goals = query.data;
  const hasGoals = Boolean(goals?.length);
  const visibleGoals = useMemo(
    () =>
      sortNewestFirst(goals ?? []).filter(goal => !type || goal.type === type),
    [goals, type],
  );

  async function addGoal(): Promise<void> {
    if (await requireAccount()) {
      navigation.navigate('GoalForm', { type: type ?? undefined });
    }
  }

  const addAction = { label: t('add'), onPress: addGoal };
  const emptyState = (
    <EmptyState
      icon="flag-outline"
      accent="violet"
      title={t(hasGoals ? 'noneOfType' : 'empty.title')}
      message={t('empty.message')}
      action={addAction}
    />
  );
  return (
    <Screen
      title={t('title')}
      isScrollable={!hasGoals}
      floatingAction={hasGoals && <Fab {...addAction} />}
    >
      {hasGoals ? (
        <>
          <View style={styles.filters}>
            <FilterChips
              label={t('filter')}
              value={type}
              onChange={setType}
              options={[
                { value: null, label: t('common:all') },
                ...GOAL_TYPES.map(value => ({
                  value,
                  label: t(`types.${value}`),
                })),
              ]}
            />
          </View>
          <GroupedList
            groups={[{ items: visibleGoals }]}
            header={
              visibleGoals.length > 0 ? (
                <View style={styles.summary}>
                  <GoalsSummary goals={visibleGoals} />
                </View>
              ) : undefined
            }
            getKey={goal => goal.id}
            renderRow={goal => (
              <GoalRow
                goal={goal}
                ownerName={
                  goal.clientId
                    ? clientsById.get(goal.clientId)?.name
                    : t('own')
                }
              />
            )}
            emptyState={emptyState}
          />
        </>
      ) : (
        <QueryState query={query}>{() => emptyState}</QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.sm },
  filters: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.sm },
});
