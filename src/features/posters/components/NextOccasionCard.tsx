import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Template } from '../../../api/endpoints/templates';
import {
  AppText,
  Button,
  HeroCard,
  SkeletonBlock,
  SkeletonGroup,
  Touchable,
} from '../../../components/common';
import { createId } from '../../../database/records';
import { useTemplateList } from '../../../hooks/api/useTemplates';
import { useLanguage } from '../../../hooks/useLanguage';
import { radii, spacing, useTheme } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useAccountGate } from '../../auth';
import { useBrand } from '../../brand';
import { useShareActions } from '../../share';
import { useSavePoster } from '../hooks/useCreations';
import { usePosterStyle } from '../hooks/usePosterStyle';
import { useUpcomingOccasions } from '../hooks/useUpcomingOccasions';
import { selectPosterTemplate } from '../occasions';
import { formatDaysAhead } from './OccasionDate';
import { PosterPreview } from './PosterPreview';

const MAX_POSTER_HEIGHT = 132;
const MIN_DETAILS_WIDTH = 116;
const POSTER_HEIGHT_PER_WINDOW_WIDTH = 0.34;

function ShareNowButton({ template }: { template: Template }): ReactElement {
  const { t } = useTranslation('posters');
  const { requireBrand } = useAccountGate();
  const { shareFile } = useShareActions();
  const [posterStyle] = usePosterStyle();
  const posterSave = useSavePoster();

  async function sharePoster(): Promise<void> {
    if (await requireBrand()) {
      const id = createId();
      posterSave.mutate(
        {
          id,
          base: { template },
          settings: { ...posterStyle, heading: null, message: null },
        },
        { onSuccess: file => shareFile({ ...file, creationId: id }) },
      );
    }
  }

  return (
    <Button
      variant="onHero"
      icon="share-social"
      label={t('hero.shareNow')}
      onPress={sharePoster}
      isLoading={posterSave.isPending}
      style={styles.button}
    />
  );
}

/** The next occasion's branded poster, shared in one tap. Absent when there is none or it cannot load. */
export function NextOccasionCard(): ReactElement | null {
  const { t } = useTranslation('posters');
  const { hero } = useTheme().colors;
  const navigation = useNavigation();
  const language = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const posterHeight = Math.min(
    MAX_POSTER_HEIGHT,
    Math.round(width * POSTER_HEIGHT_PER_WINDOW_WIDTH),
  );
  const hasBrand = useBrand() !== null;
  const { data: occasions, error, today } = useUpcomingOccasions();
  const occasion = occasions?.[0];
  const templateQuery = useTemplateList(
    { occasionId: occasion?.occasionId },
    occasion !== undefined,
  );
  const template = selectPosterTemplate(templateQuery.data ?? [], language);

  if (!occasion || !template) {
    const isLoading = occasions ? templateQuery.isLoading : !error;
    return isLoading ? (
      <SkeletonGroup>
        <SkeletonBlock
          height={posterHeight + 2 * spacing.md}
          borderRadius={radii.xl}
        />
      </SkeletonGroup>
    ) : null;
  }
  return (
    <HeroCard style={styles.card}>
      <Touchable
        label={t('hero.personalise', { title: template.title })}
        onPress={() => navigation.navigate('Editor', { template })}
      >
        <PosterPreview
          template={template}
          width={(posterHeight * template.width) / template.height}
        />
      </Touchable>
      <View
        style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}
      >
        <AppText variant="caption" color={hero.caption}>
          {joinDetails([
            formatDaysAhead(today, occasion.date),
            formatDate(occasion.date, language, 'dayMonth'),
          ])}
        </AppText>
        <AppText variant="title" weight={800} color={hero.text}>
          {occasion.names[language]}
        </AppText>
        <AppText variant="small" color={hero.caption}>
          {t(hasBrand ? 'hero.ready' : 'hero.addBrand')}
        </AppText>
        <ShareNowButton template={template} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.md,
  },
  details: { flexGrow: 1 },
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm },
});
