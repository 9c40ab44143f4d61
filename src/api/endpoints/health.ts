import type { AxiosInstance } from 'axios';

export async function checkHealth(apiClient: AxiosInstance): Promise<void> {
  await apiClient.get('/health');
}
