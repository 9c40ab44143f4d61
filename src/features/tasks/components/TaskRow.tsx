import { useNavigation } from '@react-navigation/native';
import { isSameDay, isSameYear } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/common';
import type { Task } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Language } from '../../../i18n/languages';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getTaskGroup } from '../taskGroups';
import { useToggleTask } from '../useToggleTask';

function formatDue(due: string, now: Date, language: Language): string {
  const time = formatDate(due, language, 'time');
  if (isSameDay(due, now)) {
    return time;
  }
  return `${formatDate(due, language, isSameYear(due, now) ? 'weekdayDayMonth' : 'date')}, ${time}`;
}

interface TaskRowProps {
  task: Task;
  now: Date;
  clientName?: string;
}

export function TaskRow({ task, now, clientName }: TaskRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const language = useLanguage();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const toggleTask = useToggleTask();
  const isOverdue = getTaskGroup(task, now) === 'overdue';
  const details = joinDetails([
    task.due && formatDue(task.due, now, language),
    clientName,
    task.source === 'enquiry' && t('enquiry'),
  ]);
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={task.done}
        label={task.title}
        onPress={() => toggleTask(task)}
        style={styles.checkbox}
      >
        <Icon
          name={task.done ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={task.done ? colors.primary : colors.inputBorder}
        />
      </Touchable>
      <Touchable
        label={joinDetails([
          task.title,
          isOverdue && t('groups.overdue'),
          details,
        ])}
        onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
        style={styles.texts}
      >
        <AppText
          variant="bodyStrong"
          tone={task.done ? 'textSecondary' : 'text'}
          style={task.done && styles.doneTitle}
        >
          {task.title}
        </AppText>
        {details !== '' && (
          <AppText
            variant="caption"
            tone={isOverdue ? 'danger' : 'textSecondary'}
          >
            {details}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    gap: spacing.xs,
  },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 56,
    paddingVertical: 10,
    paddingRight: spacing.md,
  },
  doneTitle: { textDecorationLine: 'line-through' },
});
