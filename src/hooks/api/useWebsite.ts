import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useApiClient } from '../../api/client';
import {
  createWebsitePreviewUrl,
  getWebsite,
  publishWebsite,
  saveWebsiteDraft,
  unpublishWebsite,
  type Website,
  type WebsiteDraft,
} from '../../api/endpoints/website';
import {
  getAccountQueryKey,
  useAccount,
  useAccountGetter,
  type Account,
} from '../../services/account';
import { useAccountValue } from './useAccountValue';

const OFFLINE_COPY_KEY = 'website';

interface WebsiteQuery {
  /** Null when there is no website, and undefined while that is unknown. */
  data: Website | null | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function getWebsiteQueryKey(account: Account | null): QueryKey {
  return getAccountQueryKey(account, 'website');
}

/** A full disk costs only the offline copy, so it does not fail the request. */
async function storeOfflineCopy(
  account: Account,
  website: Website | null,
): Promise<void> {
  await account.values
    .setValue(OFFLINE_COPY_KEY, website)
    .catch(() => undefined);
}

/** The server's website; the last copy that this phone saw stands in until the server answers. */
export function useWebsite(): WebsiteQuery {
  const apiClient = useApiClient();
  const account = useAccount();
  const offlineCopy = useAccountValue<Website>(OFFLINE_COPY_KEY);
  const { data, error, refetch } = useQuery({
    queryKey: getWebsiteQueryKey(account),
    queryFn: async () => {
      if (!account) {
        return null;
      }
      const website = await getWebsite(apiClient);
      await storeOfflineCopy(account, website);
      return website;
    },
    staleTime: 0,
  });
  return {
    data: data === undefined ? (offlineCopy.value ?? undefined) : data,
    error: offlineCopy.isPending ? null : error,
    refetch,
  };
}

function useWebsiteMutation<Variables>(
  sendRequest: (
    apiClient: AxiosInstance,
    variables: Variables,
    account: Account,
  ) => Promise<Website>,
): UseMutationResult<Website, Error, Variables> {
  const apiClient = useApiClient();
  const getAccount = useAccountGetter();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async variables => {
      const account = getAccount();
      const website = await sendRequest(apiClient, variables, account);
      const queryKey = getWebsiteQueryKey(account);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, website);
      await storeOfflineCopy(account, website);
      return website;
    },
  });
}

export function useSaveWebsiteDraft(): UseMutationResult<
  Website,
  Error,
  WebsiteDraft
> {
  return useWebsiteMutation(saveWebsiteDraft);
}

/** Takes the slug. It syncs first, because the page shows the server's copy of the brand kit. */
export function usePublishWebsite(): UseMutationResult<Website, Error, string> {
  return useWebsiteMutation(async (apiClient, slug: string, account) => {
    await account.syncEngine.syncNow();
    return publishWebsite(apiClient, slug);
  });
}

export function useUnpublishWebsite(): UseMutationResult<Website, Error, void> {
  return useWebsiteMutation<void>(unpublishWebsite);
}

/** Resolves to a temporary link to the saved draft. It syncs first, like publishing. */
export function useCreateWebsitePreview(): UseMutationResult<
  string,
  Error,
  void
> {
  const apiClient = useApiClient();
  const getAccount = useAccountGetter();
  return useMutation({
    mutationFn: async () => {
      await getAccount().syncEngine.syncNow();
      return createWebsitePreviewUrl(apiClient);
    },
  });
}
