import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
  type InfiniteData,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useApiClient } from '../../api/client';
import {
  getOccasions,
  getTemplate,
  getTemplatePage,
  type Occasion,
  type Template,
  type TemplateFilter,
  type TemplatePage,
} from '../../api/endpoints/templates';
import { indexById } from '../../utils/collections';

function removeDuplicates(templates: Template[]): Template[] {
  return [...indexById(templates).values()];
}

/** A row published between two page requests shifts the pages, so an id can repeat. */
function flattenPages({ pages }: InfiniteData<TemplatePage>): Template[] {
  return removeDuplicates(pages.flatMap(page => page.items));
}

/** The templates of every list that is in memory. */
export function listCachedTemplates(queryClient: QueryClient): Template[] {
  const pagedLists = queryClient
    .getQueriesData<InfiniteData<TemplatePage>>({
      queryKey: ['content', 'templatePages'],
    })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
  const narrowLists = queryClient
    .getQueriesData<Template[]>({ queryKey: ['content', 'templates'] })
    .flatMap(([, data]) => data ?? []);
  return removeDuplicates([...pagedLists, ...narrowLists]);
}

export function useTemplatePages(
  filter: TemplateFilter,
): UseInfiniteQueryResult<Template[]> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    // Searches are not persisted: their number has no bound.
    queryKey: [filter.search ? 'search' : 'content', 'templatePages', filter],
    queryFn: ({ pageParam }) => getTemplatePage(apiClient, filter, pageParam),
    initialPageParam: 1,
    getNextPageParam: page => page.nextPage,
    select: flattenPages,
    placeholderData: filter.search ? keepPreviousData : undefined,
  });
}

/** The first page of a narrow filter, such as one occasion or tag. */
export function getTemplateListOptions(
  apiClient: AxiosInstance,
  filter: TemplateFilter,
): UseQueryOptions<Template[]> {
  return {
    queryKey: ['content', 'templates', filter],
    queryFn: async () => (await getTemplatePage(apiClient, filter)).items,
  };
}

export function useTemplateList(
  filter: TemplateFilter,
  isEnabled = true,
): UseQueryResult<Template[]> {
  return useQuery({
    ...getTemplateListOptions(useApiClient(), filter),
    enabled: isEnabled,
  });
}

export function getTemplateOptions(
  apiClient: AxiosInstance,
  templateId: string,
): UseQueryOptions<Template> {
  return {
    queryKey: ['content', 'template', templateId],
    queryFn: () => getTemplate(apiClient, templateId),
  };
}

export function useOccasions(): UseQueryResult<Occasion[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['content', 'occasions'],
    queryFn: () => getOccasions(apiClient),
  });
}
