import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { Schemas } from '../types';

export async function postSync(
  apiClient: AxiosInstance,
  request: Schemas['SyncRequest'],
  config: AxiosRequestConfig,
): Promise<Schemas['SyncResponse']> {
  const { data } = await apiClient.post<Schemas['SyncResponse']>(
    '/sync',
    request,
    config,
  );
  return data;
}
