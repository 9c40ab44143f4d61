import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  Fab,
  FilterChips,
  IconButton,
  ListSkeleton,
  QueryState,
  Screen,
} from '../../../components/common';
import { GroupedList, type ListGroup } from '../../../components/records';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { addCalendarDays, formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useAddTaskAction } from '../../tasks';
import type { AgendaItem } from '../agenda/agenda';
import { groupAgendaByDay } from '../agenda/agendaViews';
import { AgendaRow } from '../components/AgendaRow';
import { ComposeSheet, type ComposeTarget } from '../components/ComposeSheet';
import { ReminderPrompt } from '../components/ReminderPrompt';
import { useAgenda } from '../hooks/useAgenda';
import { useContactLog } from '../hooks/useContactLog';

const MAX_DAY_COUNT = 30;
const DAY_COUNTS = [1, 7, MAX_DAY_COUNT];

export default function TodayScreen({
  navigation,
}: ScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation('outreach');
  const language = useLanguage();
  const addTaskAction = useAddTaskAction();
  const [dayCount, setDayCount] = useState(1);
  const query = useAgenda(dayCount);
  const contactLog = useContactLog();
  const [target, setTarget] = useState<ComposeTarget | null>(null);
  const { data: items, today } = query;

  const groups = useMemo(() => {
    const dayNames = {
      [today]: t('today.title'),
      [addCalendarDays(today, 1)]: t('today.tomorrow'),
    };
    return groupAgendaByDay(items ?? [], today).map(
      ({ date, items: dayItems }): ListGroup<AgendaItem> =>
        date
          ? {
              title: joinDetails([
                dayNames[date],
                formatDate(date, language, 'weekdayDayMonth'),
              ]),
              items: dayItems,
            }
          : { title: t('today.overdue'), titleTone: 'danger', items: dayItems },
    );
  }, [items, language, t, today]);

  return (
    <Screen
      title={t('today.title')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="notifications-outline"
          label={t('reminders.title')}
          onPress={() => navigation.navigate('Reminders')}
        />
      }
      floatingAction={<Fab {...addTaskAction} />}
    >
      <View style={styles.filters}>
        <FilterChips
          label={t('today.range')}
          value={dayCount}
          onChange={setDayCount}
          options={DAY_COUNTS.map(value => ({
            value,
            label:
              value === 1
                ? t('today.title')
                : t('today.nextDays', { dayCount: value }),
          }))}
        />
      </View>
      <QueryState
        query={query}
        skeleton={<ListSkeleton style={styles.filters} />}
      >
        {() => (
          <GroupedList
            key={dayCount}
            groups={groups}
            getKey={item => item.reference}
            renderRow={item => (
              <AgendaRow
                item={item}
                today={today}
                contactLog={contactLog}
                onCompose={client => setTarget({ item, client })}
                canMoveDue
              />
            )}
            header={groups.length > 0 ? <ReminderPrompt /> : undefined}
            emptyState={
              <EmptyState
                icon="sunny-outline"
                accent="amber"
                title={t(
                  dayCount === 1 ? 'today.emptyTitle' : 'today.emptyRangeTitle',
                )}
                message={t('today.emptyMessage')}
                action={
                  dayCount < MAX_DAY_COUNT
                    ? {
                        label: t('today.lookAhead', {
                          dayCount: MAX_DAY_COUNT,
                        }),
                        onPress: () => setDayCount(MAX_DAY_COUNT),
                      }
                    : undefined
                }
              />
            }
          />
        )}
      </QueryState>
      {target && <ComposeSheet {...target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.sm },
});
