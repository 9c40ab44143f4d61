import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordSection } from '../../../components/records';
import type { Task } from '../../../database/records';
import { useNow } from '../../../hooks/useNow';
import { groupTasks } from '../taskGroups';
import { TaskRow } from './TaskRow';

const MAX_DONE_TASK_COUNT = 3;

/** One client's open tasks and the latest completed ones. */
export function TasksSection({
  clientId,
  tasks,
}: {
  clientId: string;
  tasks: readonly Task[];
}): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const now = useNow();
  const { overdue, today, upcoming, undated, done } = groupTasks(tasks, now);
  return (
    <RecordSection
      title={t('sectionTitle')}
      emptyHint={t('emptyHint')}
      addAction={{
        label: t('add'),
        onPress: () => navigation.navigate('TaskForm', { clientId }),
      }}
    >
      {[
        ...overdue,
        ...today,
        ...upcoming,
        ...undated,
        ...done.slice(0, MAX_DONE_TASK_COUNT),
      ].map(task => (
        <TaskRow key={task.id} task={task} now={now} />
      ))}
    </RecordSection>
  );
}
