import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../../api/client';
import { getSchemeRates, getTaxSlabs } from '../../api/endpoints/rates';
import type { Schemas } from '../../api/types';

export function useTaxSlabs(): UseQueryResult<Schemas['TaxSlab'][]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['content', 'taxSlabs'],
    queryFn: () => getTaxSlabs(apiClient),
  });
}

export function useSchemeRates(): UseQueryResult<Schemas['SchemeRate'][]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['content', 'schemeRates'],
    queryFn: () => getSchemeRates(apiClient),
  });
}
