import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common';
import { usePlatform } from '../../../platform/context';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminderSettings } from '../hooks/useReminderSettings';

/** Shown while a reminder is switched on but the system does not allow notifications. */
export function ReminderPrompt(): ReactElement | null {
  const { t } = useTranslation(['outreach', 'common']);
  const { linking } = usePlatform();
  const [{ isSummaryEnabled, isTaskAlertEnabled }] = useReminderSettings();
  const { status, requestPermission } = useNotificationPermission();
  const [isRefused, setIsRefused] = useState(false);

  if (status !== 'denied' || !(isSummaryEnabled || isTaskAlertEnabled)) {
    return null;
  }
  return (
    <Notice
      message={t('reminders.permissionOff')}
      action={
        isRefused
          ? {
              label: t('common:actions.openSettings'),
              onPress: () => linking.openSettings(),
            }
          : {
              label: t('reminders.allow'),
              onPress: async () => setIsRefused(!(await requestPermission())),
            }
      }
    />
  );
}
