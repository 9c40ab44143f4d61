import type { AxiosInstance } from 'axios';
import type { Schemas } from '../types';

export async function requestSignInCode(
  apiClient: AxiosInstance,
  request: Schemas['CodeRequest'],
): Promise<void> {
  await apiClient.post('/auth/request', request);
}

export async function verifySignInCode(
  apiClient: AxiosInstance,
  verification: Schemas['CodeVerification'],
): Promise<Schemas['SignInResult']> {
  const response = await apiClient.post<Schemas['SignInResult']>(
    '/auth/verify',
    verification,
  );
  return response.data;
}
