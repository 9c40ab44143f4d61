import type { AxiosInstance, AxiosRequestConfig } from 'axios';

/** Binds a request to `token`, whichever account is signed in when it is sent. */
export function createTokenConfig(
  token: string,
  signal?: AbortSignal,
): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` }, signal };
}

export async function revokeSession(
  apiClient: AxiosInstance,
  token: string,
): Promise<void> {
  await apiClient.post('/auth/logout', undefined, createTokenConfig(token));
}
