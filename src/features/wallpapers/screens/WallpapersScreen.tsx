import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../components/common';
import { useContent } from '../../../hooks/api/useContent';
import { useRefresh } from '../../../hooks/useRefresh';
import { WallpaperGallery } from '../components/WallpaperGallery';
import { WallpaperGridSkeleton } from '../components/WallpaperGrid';

export default function WallpapersScreen(): ReactElement {
  const { t } = useTranslation('wallpapers');
  const query = useContent('wallpaper');
  const refresh = useRefresh(query.refetch);
  return (
    <Screen title={t('title')} isScrollable={false}>
      <QueryState query={query} skeleton={<WallpaperGridSkeleton />}>
        {wallpapers => (
          <WallpaperGallery wallpapers={wallpapers} refresh={refresh} />
        )}
      </QueryState>
    </Screen>
  );
}
