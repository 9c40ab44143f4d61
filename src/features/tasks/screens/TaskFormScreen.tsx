import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../../components/records';
import type { ScreenProps } from '../../../navigation/types';
import { TaskForm } from '../components/TaskForm';

export default function TaskFormScreen({
  route,
}: ScreenProps<'TaskForm'>): ReactElement {
  const { t } = useTranslation('tasks');
  const { taskId, clientId } = route.params ?? {};
  if (!taskId) {
    return <TaskForm task={{ clientId }} />;
  }
  return (
    <RecordFormLoader entity="task" id={taskId} title={t('editTitle')}>
      {(task, deleteTask) => (
        <TaskForm
          task={task}
          onDelete={() => deleteTask({ title: t('deleteTitle') })}
        />
      )}
    </RecordFormLoader>
  );
}
