import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { i18n } from '../../../i18n';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '../../../utils/dates';

/** "Today", "Tomorrow" or "In 4 days". */
export function formatDaysAhead(
  today: CalendarDate,
  date: CalendarDate,
): string {
  const t = i18n.getFixedT(null, 'posters', 'occasions');
  const dayCount = countDaysBetween(today, date);
  return [t('today'), t('tomorrow')][dayCount] ?? t('inDays', { dayCount });
}

/** The day above the month. */
export function OccasionDate({ date }: { date: CalendarDate }): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.date}>
      <AppText variant="subtitle">{formatDate(date, language, 'day')}</AppText>
      <AppText variant="caption" tone="textOnTint" style={styles.month}>
        {formatDate(date, language, 'month')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  date: { alignItems: 'center', minWidth: 30 },
  month: { marginTop: -3 },
});
