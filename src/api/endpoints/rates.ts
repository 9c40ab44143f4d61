import type { AxiosInstance } from 'axios';
import type { Schemas } from '../types';

export async function getTaxSlabs(
  apiClient: AxiosInstance,
): Promise<Schemas['TaxSlab'][]> {
  const response = await apiClient.get<Schemas['TaxSlabPage']>('/taxslabs');
  return response.data.items;
}

export async function getSchemeRates(
  apiClient: AxiosInstance,
): Promise<Schemas['SchemeRate'][]> {
  const response =
    await apiClient.get<Schemas['SchemeRatePage']>('/schemerates');
  return response.data.items;
}
