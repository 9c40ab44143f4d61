import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/common';
import { useRecords } from '../../../hooks/api/useRecords';
import { useLanguage } from '../../../hooks/useLanguage';
import { navigationRef } from '../../../navigation/navigationRef';
import { usePlatform } from '../../../platform/context';
import {
  parseTaskLink,
  TODAY_LINK,
} from '../../../services/reminders/reminderLinks';
import { buildReminderSchedule } from '../../../services/reminders/reminderSchedule';
import { useAgenda } from '../hooks/useAgenda';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminderSettings } from '../hooks/useReminderSettings';
import { buildDailySummaries } from '../reminders/summaries';

const SUMMARY_DAY_COUNT = 30;
/** A sync or an import changes records in bursts, which are rescheduled once. */
const RESCHEDULE_DELAY_MS = 500;

/** Other apps can send links too, so an unknown one is ignored. */
function openReminderLink(link: string): void {
  if (!navigationRef.isReady()) {
    const unsubscribe = navigationRef.addListener('ready', () => {
      unsubscribe();
      openReminderLink(link);
    });
    return;
  }
  const taskId = parseTaskLink(link);
  if (taskId) {
    // Pushing keeps a task form that is already open, with its unsaved input.
    navigationRef.dispatch(StackActions.push('TaskForm', { taskId }));
  } else if (link === TODAY_LINK) {
    navigationRef.navigate('Today');
  }
}

/** Keeps the phone's pending notifications equal to the records, and opens the screen of a pressed one. Mount it once. */
export function ReminderScheduler(): null {
  const { t } = useTranslation('outreach');
  const language = useLanguage();
  const { notifications, linking } = usePlatform();
  const [settings] = useReminderSettings();
  const { status, checkTime } = useNotificationPermission();
  const { data: items, today } = useAgenda(SUMMARY_DAY_COUNT);
  const tasks = useRecords('task').data;
  const lastReplacementRef = useRef(Promise.resolve());

  useEffect(
    () => notifications.subscribeToPresses(openReminderLink),
    [notifications],
  );

  useEffect(() => linking.subscribeToLinks(openReminderLink), [linking]);

  useEffect(() => {
    if (status !== 'granted' || !items || !tasks) {
      return undefined;
    }
    const timer = setTimeout(() => {
      const summaries = buildDailySummaries(items, today, language);
      const taskAlertText = {
        title: t('reminders.taskTitle'),
        body: t('reminders.taskBody'),
      };
      const schedule = buildReminderSchedule(
        { settings, summaries, tasks, taskAlertText },
        new Date(),
      );
      // Replacements run one after another, so that an older one never finishes last.
      lastReplacementRef.current = lastReplacementRef.current
        .then(() =>
          notifications.replaceSchedule(schedule, t('reminders.title')),
        )
        .catch(() =>
          showToast(t('reminders.scheduleFailed'), { tone: 'error' }),
        );
    }, RESCHEDULE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [
    checkTime,
    items,
    language,
    notifications,
    settings,
    status,
    t,
    tasks,
    today,
  ]);

  return null;
}
