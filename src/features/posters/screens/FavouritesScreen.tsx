import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common';
import { BrowsePostersState } from '../components/BrowsePostersState';
import { TemplateGrid } from '../components/TemplateGrid';
import { useFavourites } from '../hooks/useFavourites';

export default function FavouritesScreen(): ReactElement {
  const { t } = useTranslation('posters');
  const { favourites } = useFavourites();
  return (
    <Screen
      title={t('favourites.title')}
      isScrollable={favourites.length === 0}
    >
      {favourites.length === 0 ? (
        <BrowsePostersState
          icon="heart-outline"
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
        />
      ) : (
        <TemplateGrid items={favourites} />
      )}
    </Screen>
  );
}
