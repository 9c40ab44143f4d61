import type { AxiosInstance } from 'axios';
import { getProblemCode } from '../errors';

/** Also resolves when an earlier request, whose response was lost, has deleted the account. */
export async function deleteAccount(apiClient: AxiosInstance): Promise<void> {
  try {
    await apiClient.delete('/account');
  } catch (error) {
    if (getProblemCode(error) !== 'account_deleted') {
      throw error;
    }
  }
}
