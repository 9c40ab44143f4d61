import { set } from 'date-fns';
import type { Task } from '../../database/records';
import type { ScheduledNotification } from '../../platform/types';
import { parseCalendarDate, type CalendarDate } from '../../utils/dates';

/** iOS keeps this many pending notifications per app and silently drops the rest. */
export const MAX_PENDING_NOTIFICATION_COUNT = 64;

export interface ReminderSettings {
  isSummaryEnabled: boolean;
  summaryTime: { hours: number; minutes: number };
  isTaskAlertEnabled: boolean;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isSummaryEnabled: true,
  summaryTime: { hours: 8, minutes: 30 },
  isTaskAlertEnabled: true,
};

/** Shown on the lock screen, so it must hold no name, number or task title. */
export type NotificationText = Pick<ScheduledNotification, 'title' | 'body'>;

export interface DailySummary extends NotificationText {
  date: CalendarDate;
}

export interface ReminderSources {
  settings: ReminderSettings;
  summaries: readonly DailySummary[];
  tasks: readonly Task[];
  taskAlertText: NotificationText;
}

/** Returns the earliest notifications after `now`, within the platform's limit. */
export function buildReminderSchedule(
  { settings, summaries, tasks, taskAlertText }: ReminderSources,
  now: Date,
): ScheduledNotification[] {
  const summaryNotifications = summaries.map(({ date, title, body }) => ({
    id: `summary-${date}`,
    title,
    body,
    triggerTime: set(parseCalendarDate(date), settings.summaryTime).getTime(),
    link: 'pehchaan://today',
  }));
  const taskNotifications = tasks.flatMap(({ id, due, done }) =>
    due && !done
      ? {
          id: `task-${id}`,
          ...taskAlertText,
          triggerTime: Date.parse(due),
          link: `pehchaan://tasks/${id}`,
        }
      : [],
  );
  return [
    ...(settings.isSummaryEnabled ? summaryNotifications : []),
    ...(settings.isTaskAlertEnabled ? taskNotifications : []),
  ]
    .filter(notification => notification.triggerTime > now.getTime())
    .sort((first, second) => first.triggerTime - second.triggerTime)
    .slice(0, MAX_PENDING_NOTIFICATION_COUNT);
}
