import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  Section,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { groupItems } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { BrowsePostersState } from '../components/BrowsePostersState';
import { formatDaysAhead, OccasionDate } from '../components/OccasionDate';
import { useUpcomingOccasions } from '../hooks/useUpcomingOccasions';

export default function OccasionCalendarScreen({
  navigation,
}: ScreenProps<'OccasionCalendar'>): ReactElement {
  const { t } = useTranslation('posters');
  const language = useLanguage();
  const query = useUpcomingOccasions();
  return (
    <Screen title={t('occasions.calendarTitle')}>
      <QueryState query={query}>
        {occasions =>
          occasions.length === 0 ? (
            <BrowsePostersState
              icon="calendar-outline"
              title={t('occasions.none')}
            />
          ) : (
            <>
              {[
                ...groupItems(occasions, ({ date }) =>
                  formatDate(date, language, 'monthYear'),
                ),
              ].map(([month, monthOccasions]) => (
                <Section key={month} title={month}>
                  <RowGroup>
                    {monthOccasions.map(occasion => (
                      <ListRow
                        key={occasion.id}
                        leading={<OccasionDate date={occasion.date} />}
                        title={occasion.names[language]}
                        subtitle={joinDetails([
                          formatDate(occasion.date, language, 'weekday'),
                          formatDaysAhead(query.today, occasion.date),
                        ])}
                        onPress={() =>
                          navigation.navigate('OccasionPosters', { occasion })
                        }
                      />
                    ))}
                  </RowGroup>
                </Section>
              ))}
              <AppText variant="caption" tone="textSecondary" align="center">
                {t('occasions.dateNote')}
              </AppText>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
