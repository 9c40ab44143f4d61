import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../components/common';
import { useTemplateList } from '../../../hooks/api/useTemplates';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { BrowsePostersState } from '../components/BrowsePostersState';
import { PosterGridSkeleton } from '../components/PosterGrid';
import { TemplateGrid } from '../components/TemplateGrid';

export default function OccasionPostersScreen({
  route,
}: ScreenProps<'OccasionPosters'>): ReactElement {
  const { t } = useTranslation('posters');
  const { occasionId, names } = route.params.occasion;
  const language = useLanguage();
  const query = useTemplateList({ occasionId });
  return (
    <Screen title={names[language]} isScrollable={!query.data?.length}>
      <QueryState query={query} skeleton={<PosterGridSkeleton rowCount={2} />}>
        {templates =>
          templates.length === 0 ? (
            <BrowsePostersState
              icon="images-outline"
              title={t('occasions.noPosters')}
            />
          ) : (
            <TemplateGrid
              items={[...templates].sort(
                (first, second) =>
                  Number(second.language === language) -
                  Number(first.language === language),
              )}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
