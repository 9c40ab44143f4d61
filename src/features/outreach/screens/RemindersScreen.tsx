import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  DateField,
  ListRow,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { ReminderPrompt } from '../components/ReminderPrompt';
import { useReminderSettings } from '../hooks/useReminderSettings';
import { formatKindCounts } from '../reminders/summaries';

export default function RemindersScreen(): ReactElement {
  const { t } = useTranslation('outreach');
  const language = useLanguage();
  const [settings, setSettings] = useReminderSettings();
  return (
    <Screen title={t('reminders.title')}>
      <ReminderPrompt />
      <RowGroup>
        <SwitchRow
          icon="sunny"
          accent="amber"
          title={t('reminders.summary')}
          subtitle={t('reminders.summaryHint')}
          isOn={settings.isSummaryEnabled}
          onChange={isSummaryEnabled =>
            setSettings({ ...settings, isSummaryEnabled })
          }
        />
        <SwitchRow
          icon="alarm"
          accent="cyan"
          title={t('reminders.taskAlerts')}
          subtitle={t('reminders.taskAlertsHint')}
          isOn={settings.isTaskAlertEnabled}
          onChange={isTaskAlertEnabled =>
            setSettings({ ...settings, isTaskAlertEnabled })
          }
        />
      </RowGroup>
      {settings.isSummaryEnabled && (
        <DateField
          mode="time"
          label={t('reminders.summaryTime')}
          value={settings.summaryTime}
          onChange={summaryTime =>
            summaryTime && setSettings({ ...settings, summaryTime })
          }
        />
      )}
      <Section title={t('reminders.preview')}>
        <RowGroup>
          <ListRow
            icon="notifications"
            title={t('reminders.summaryTitle')}
            subtitle={formatKindCounts(
              ['birthday', 'birthday', 'premiumDue', 'task'],
              language,
            )}
          />
          <ListRow
            icon="notifications"
            title={t('reminders.taskTitle')}
            subtitle={t('reminders.taskBody')}
          />
        </RowGroup>
        <AppText variant="small" tone="textSecondary">
          {t('reminders.privacy')}
        </AppText>
      </Section>
    </Screen>
  );
}
