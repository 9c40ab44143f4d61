import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiClient } from '../../../api/client';
import type { TemplateFilter } from '../../../api/endpoints/templates';
import { getTemplateListOptions } from '../../../hooks/api/useTemplates';
import { useAccount } from '../../../services/account';
import { useMediaCache } from '../../../services/mediaCache';
import { useIsOnline } from '../../../store/connectionStore';
import { countDaysBetween } from '../../../utils/dates';
import { useUpcomingOccasions } from './useUpcomingOccasions';

const PREFETCH_DAY_COUNT = 30;
const PREFETCHED_TAGS = ['birthday', 'anniversary', 'renewal'];

/** Downloads the posters of the coming month's occasions and of daily outreach, so that they export offline. */
export function usePosterPrefetch(): void {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const mediaCache = useMediaCache();
  const isOnline = useIsOnline();
  const isSignedIn = useAccount() !== null;
  const { data: occasions, today } = useUpcomingOccasions();

  useEffect(() => {
    if (!isSignedIn || !isOnline || !occasions) {
      return undefined;
    }
    let isCancelled = false;
    const filters: TemplateFilter[] = [
      ...occasions
        .filter(
          ({ date }) => countDaysBetween(today, date) <= PREFETCH_DAY_COUNT,
        )
        .map(({ occasionId }) => ({ occasionId })),
      ...PREFETCHED_TAGS.map(tag => ({ tag })),
    ];

    // One file at a time leaves a slow network free for what the user is looking at.
    async function prefetchPosters(): Promise<void> {
      for (const filter of filters) {
        const templates = await queryClient.fetchQuery(
          getTemplateListOptions(apiClient, filter),
        );
        const urls = templates
          .filter(({ mediaType }) => mediaType === 'image')
          .flatMap(({ thumbUrl, mediaUrl }) => [thumbUrl, mediaUrl]);
        for (const url of urls) {
          if (isCancelled) {
            return;
          }
          // One missing file must not keep the later posters from the phone.
          await mediaCache.getFile(url).catch(() => undefined);
        }
      }
    }

    // A failed prefetch is repeated at the next reconnection or launch.
    prefetchPosters().catch(() => undefined);
    return () => {
      isCancelled = true;
    };
  }, [
    apiClient,
    isOnline,
    isSignedIn,
    mediaCache,
    occasions,
    queryClient,
    today,
  ]);
}
