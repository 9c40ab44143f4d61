import { parseISO } from 'date-fns';
import type { Task } from '../../database/records';
import type { ScheduledNotification } from '../../platform/types';
import type { CalendarDate } from '../../utils/dates';
import { createTaskLink, TODAY_LINK } from './reminderLinks';

/** iOS keeps this many pending notifications per app and silently drops the rest. */
const MAX_PENDING_NOTIFICATION_COUNT = 64;

export interface ReminderSettings {
  isSummaryEnabled: boolean;
  /** `HH:mm` in the phone's time zone. */
  summaryTime: string;
  isTaskAlertEnabled: boolean;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isSummaryEnabled: true,
  summaryTime: '08:30',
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
    triggerTime: parseISO(`${date}T${settings.summaryTime}`).getTime(),
    link: TODAY_LINK,
  }));
  const taskNotifications = tasks.flatMap(({ id, due, done }) =>
    due && !done
      ? {
          id: `task-${id}`,
          ...taskAlertText,
          triggerTime: Date.parse(due),
          link: createTaskLink(id),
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
