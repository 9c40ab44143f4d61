import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exam } from '../../../api/endpoints/questions';
import {
  Dropdown,
  EmptyState,
  ListSkeleton,
  QueryState,
  Screen,
} from '../../../components/common';
import { GroupedList } from '../../../components/records';
import { useIsRestoring } from '../../../hooks/api/useSyncStatus';
import type { ScreenProps } from '../../../navigation/types';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import type { ScoredAttempt } from '../attempts';
import { AttemptRow } from '../components/AttemptRow';
import { MockSummaryTiles } from '../components/MockSummaryTiles';
import { ScoreTrend } from '../components/ScoreTrend';
import { VisitorNotice } from '../components/VisitorNotice';
import { EXAMS } from '../exams';
import { useAttempts } from '../hooks/useAttempts';
import { summarizeMockTests } from '../progress';

const MODES = ['mock', 'practice'] as const;

export default function AttemptHistoryScreen({
  route,
  navigation,
}: ScreenProps<'AttemptHistory'>): ReactElement {
  const { t } = useTranslation('learn');
  const query = useAttempts();
  const isRestoring = useIsRestoring();
  const [filter, setFilter] = useState<Exam | 'all'>(
    route.params?.exam ?? 'all',
  );

  const emptyState = isRestoring ? (
    <ListSkeleton />
  ) : (
    <EmptyState
      icon="stats-chart-outline"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{
        label: t('history.emptyAction'),
        onPress: () =>
          filter === 'all'
            ? navigation.popTo('Learn')
            : navigation.popTo('Exam', { exam: filter }),
      }}
    />
  );

  if (query.data?.length === 0) {
    return <Screen title={t('history.title')}>{emptyState}</Screen>;
  }

  function renderAttempts(allAttempts: ScoredAttempt[]): ReactElement {
    const attempts = allAttempts.filter(
      attempt => filter === 'all' || attempt.exam === filter,
    );
    const summary = summarizeMockTests(attempts);
    return (
      <GroupedList
        groups={MODES.map(mode => ({
          title: t(`history.groups.${mode}`),
          items: attempts.filter(attempt => attempt.mode === mode),
        }))}
        getKey={attempt => attempt.id}
        renderRow={attempt => <AttemptRow attempt={attempt} />}
        header={
          <View style={styles.header}>
            {attempts.length > 0 && <VisitorNotice />}
            {summary && <MockSummaryTiles summary={summary} />}
            <ScoreTrend attempts={attempts} />
          </View>
        }
        emptyState={emptyState}
      />
    );
  }

  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <View style={styles.filter}>
        <Dropdown<Exam | 'all'>
          label={t('history.exam')}
          options={[
            { value: 'all', label: t('history.allExams') },
            ...EXAMS.map(exam => ({
              value: exam,
              label: t(`exams.${exam}.title`),
            })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <QueryState
        query={query}
        skeleton={<ListSkeleton style={styles.skeleton} />}
      >
        {renderAttempts}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {
    zIndex: 1,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.md,
  },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  skeleton: { paddingHorizontal: SCREEN_GUTTER },
});
