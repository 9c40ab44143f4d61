import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ScrollRow,
  Section,
  Touchable,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { createStyles, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useUpcomingOccasions } from '../hooks/useUpcomingOccasions';
import { OccasionDate } from './OccasionDate';

const MAX_OCCASION_COUNT = 6;

export function UpcomingOccasions(): ReactElement | null {
  const { t } = useTranslation('posters');
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useLanguage();
  const occasions =
    useUpcomingOccasions().data?.slice(0, MAX_OCCASION_COUNT) ?? [];
  if (occasions.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('occasions.comingUp')}
      action={{
        label: t('occasions.calendar'),
        onPress: () => navigation.navigate('OccasionCalendar'),
      }}
    >
      <ScrollRow>
        {occasions.map((occasion, index) => (
          <Touchable
            key={occasion.id}
            label={joinDetails([
              occasion.names[language],
              formatDate(occasion.date, language, 'dayMonth'),
            ])}
            onPress={() => navigation.navigate('OccasionPosters', { occasion })}
            style={[styles.occasion, index === 0 && styles.nextOccasion]}
          >
            <OccasionDate date={occasion.date} />
            <AppText variant="smallStrong">{occasion.names[language]}</AppText>
          </Touchable>
        ))}
      </ScrollRow>
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  occasion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  nextOccasion: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
