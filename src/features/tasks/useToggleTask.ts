import { useTranslation } from 'react-i18next';
import { showSaveError, showToast } from '../../components/common';
import type { Task } from '../../database/records';
import { useUpdateRecord } from '../../hooks/api/useRecords';

/** Completes an open task, with undo, or reopens a completed one. */
export function useToggleTask(): (task: Task) => Promise<void> {
  const { t } = useTranslation(['tasks', 'common']);
  const { mutateAsync: updateTask } = useUpdateRecord('task');

  return async function toggleTask(task) {
    try {
      const savedTask = await updateTask({ id: task.id, done: !task.done });
      if (savedTask.done) {
        showToast(t('completed'), {
          action: {
            label: t('common:actions.undo'),
            onPress: () => toggleTask(savedTask),
          },
        });
      }
    } catch {
      showSaveError();
    }
  };
}
