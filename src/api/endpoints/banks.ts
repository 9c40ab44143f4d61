import type { AxiosInstance } from 'axios';
import type { Schemas } from '../types';

export type Bank = Schemas['Bank'];

export async function getBanks(apiClient: AxiosInstance): Promise<Bank[]> {
  const response = await apiClient.get<Schemas['BankPage']>('/banks');
  return response.data.items;
}
