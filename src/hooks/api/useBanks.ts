import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../../api/client';
import { getBanks, type Bank } from '../../api/endpoints/banks';

export function useBanks(): UseQueryResult<Bank[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['content', 'banks'],
    queryFn: () => getBanks(apiClient),
    // A corrected number must replace the cached one as soon as the list opens.
    staleTime: 0,
  });
}
