import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../components/common';
import { useRecords } from '../../../hooks/api/useRecords';
import { sortNewestFirst } from '../../../utils/collections';
import { BrowsePostersState } from '../components/BrowsePostersState';
import { CreationCell } from '../components/CreationCell';
import { PosterGrid, PosterGridSkeleton } from '../components/PosterGrid';

export default function CreationsScreen(): ReactElement {
  const { t } = useTranslation('posters');
  const query = useRecords('creation');
  return (
    <Screen title={t('creations.title')} isScrollable={!query.data?.length}>
      <QueryState query={query} skeleton={<PosterGridSkeleton />}>
        {creations =>
          creations.length === 0 ? (
            <BrowsePostersState
              icon="albums-outline"
              title={t('creations.emptyTitle')}
              message={t('creations.emptyMessage')}
            />
          ) : (
            <PosterGrid
              items={sortNewestFirst(creations)}
              renderCell={(creation, width) => (
                <CreationCell creation={creation} width={width} />
              )}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
