import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  Fab,
  FilterChips,
  IconButton,
  QueryState,
  Screen,
} from '../../../components/common';
import {
  GroupedList,
  useRestoredQuery,
  type ListGroup,
} from '../../../components/records';
import type { Task } from '../../../database/records';
import { useRecords } from '../../../hooks/api/useRecords';
import { useClientsById } from '../../../hooks/api/useRecordViews';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { useAddTaskAction } from '../useAddTaskAction';
import { ReminderPrompt } from '../../outreach';
import { TaskCounts } from '../components/TaskCounts';
import { TaskRow } from '../components/TaskRow';
import { groupTasks, TASK_GROUPS } from '../taskGroups';

export default function TasksScreen({
  navigation,
}: ScreenProps<'Tasks'>): ReactElement {
  const { t } = useTranslation(['tasks', 'outreach']);
  const addTaskAction = useAddTaskAction();
  const query = useRestoredQuery(
    useRecords('task'),
    tasks => tasks.length === 0,
  );
  const clientsById = useClientsById();
  const now = useNow();
  const [isShowingDone, setIsShowingDone] = useState(false);
  const tasks = query.data;
  const hasTasks = Boolean(tasks?.length);
  const taskGroups = useMemo(() => groupTasks(tasks ?? [], now), [tasks, now]);
  const listGroups = TASK_GROUPS.filter(
    group => (group === 'done') === isShowingDone,
  ).map((group): ListGroup<Task> => ({
    title: t(`groups.${group}`),
    titleTone: group === 'overdue' ? 'danger' : 'text',
    items: taskGroups[group],
  }));

  const emptyState =
    isShowingDone && hasTasks ? (
      <EmptyState
        icon="checkmark-done-outline"
        accent="slate"
        title={t('noneDone.title')}
        message={t('noneDone.message')}
      />
    ) : (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={hasTasks ? undefined : addTaskAction}
      />
    );
  return (
    <Screen
      title={t('title')}
      isScrollable={!hasTasks}
      headerActions={
        <IconButton
          icon="notifications-outline"
          label={t('outreach:reminders.title')}
          onPress={() => navigation.navigate('Reminders')}
        />
      }
      floatingAction={hasTasks && <Fab {...addTaskAction} />}
    >
      {hasTasks ? (
        <GroupedList
          groups={listGroups}
          getKey={task => task.id}
          renderRow={task => (
            <TaskRow
              task={task}
              now={now}
              clientName={clientsById.get(task.clientId ?? '')?.name}
            />
          )}
          emptyState={emptyState}
          header={
            <View style={styles.header}>
              <TaskCounts groups={taskGroups} />
              <ReminderPrompt />
              <FilterChips
                label={t('filter')}
                value={isShowingDone}
                onChange={setIsShowingDone}
                options={[
                  { value: false, label: t('open') },
                  { value: true, label: t('groups.done') },
                ]}
              />
            </View>
          }
        />
      ) : (
        <QueryState query={query}>{() => emptyState}</QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, gap: spacing.sm },
});
