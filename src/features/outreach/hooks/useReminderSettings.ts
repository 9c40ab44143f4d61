import { usePreference } from '../../../hooks/usePreference';
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
} from '../../../services/reminders/reminderSchedule';

export function useReminderSettings(): [
  ReminderSettings,
  (settings: ReminderSettings) => void,
] {
  return usePreference('reminderSettings', DEFAULT_REMINDER_SETTINGS);
}
