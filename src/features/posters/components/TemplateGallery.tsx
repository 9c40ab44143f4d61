import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../../api/endpoints/templates';
import { EmptyState, ErrorState } from '../../../components/common';
import {
  listCachedTemplates,
  useTemplatePages,
} from '../../../hooks/api/useTemplates';
import { useLanguage } from '../../../hooks/useLanguage';
import { useRefresh } from '../../../hooks/useRefresh';
import { filterTemplates } from '../templateFilter';
import { GalleryFilters, type GalleryFilter } from './GalleryFilters';
import { MediaTypeFilter } from './MediaTypeFilter';
import { PosterGridSkeleton } from './PosterGrid';
import { TemplateGrid } from './TemplateGrid';

interface TemplateGalleryProps {
  /** Shown above the grid until the user searches or picks a category. */
  introduction?: ReactElement;
  /** Fixes the type and hides its filter. */
  mediaType?: Template['mediaType'];
  onSelect?: (template: Template) => void;
}

export function TemplateGallery({
  introduction,
  mediaType,
  onSelect,
}: TemplateGalleryProps): ReactElement {
  const { t } = useTranslation('posters');
  const queryClient = useQueryClient();
  const appLanguage = useLanguage();
  // The language filter follows the app's language until the user changes it.
  const [chosenFilter, setChosenFilter] = useState<Partial<GalleryFilter>>({});
  const filter: GalleryFilter = {
    language: appLanguage,
    category: 'all',
    ...chosenFilter,
  };
  const changeFilter = useCallback(
    (change: Partial<GalleryFilter>) =>
      setChosenFilter(current => ({ ...current, ...change })),
    [],
  );
  const [type, setType] = useState(mediaType);
  const [search, setSearch] = useState('');
  // As the key of the filters, it empties their search field.
  const [clearCount, setClearCount] = useState(0);
  const templateFilter = {
    category: filter.category === 'all' ? undefined : filter.category,
    language: filter.language === 'all' ? undefined : filter.language,
    search: search || undefined,
    type,
  };
  const query = useTemplatePages(templateFilter);
  // Without the server, a new search or filter still finds the templates of other lists.
  const templates =
    query.data ??
    (query.isError
      ? filterTemplates(listCachedTemplates(queryClient), templateFilter)
      : []);
  const { isRefreshing, onRefresh } = useRefresh(query.refetch);

  function clearFilters(): void {
    setChosenFilter({});
    setSearch('');
    setClearCount(clearCount + 1);
    setType(mediaType);
  }

  function renderFooter(): ReactElement | undefined {
    if (query.isPending || query.isFetchingNextPage) {
      return <PosterGridSkeleton rowCount={query.isPending ? 3 : 1} />;
    }
    if (!query.data || query.isFetchNextPageError) {
      return (
        <ErrorState
          isCompact
          error={query.error}
          onRetry={query.data ? query.fetchNextPage : query.refetch}
        />
      );
    }
    return query.data.length === 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('gallery.emptyTitle')}
        message={t('gallery.emptyMessage')}
        action={{ label: t('gallery.clearFilters'), onPress: clearFilters }}
      />
    ) : undefined;
  }

  return (
    <>
      <GalleryFilters
        key={clearCount}
        {...filter}
        onChange={changeFilter}
        onSearch={setSearch}
      />
      <TemplateGrid
        filterKey={JSON.stringify(templateFilter)}
        items={templates}
        onSelect={onSelect}
        isSingleColumn={filter.category === 'cover'}
        onEndReached={() =>
          query.hasNextPage &&
          !query.isFetchNextPageError &&
          query.fetchNextPage({ cancelRefetch: false })
        }
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        header={
          <>
            {filter.category === 'all' && !search && introduction}
            {!mediaType && <MediaTypeFilter value={type} onChange={setType} />}
          </>
        }
        footer={renderFooter()}
      />
    </>
  );
}
