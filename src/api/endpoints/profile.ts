import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { getResponseStatus } from '../errors';
import type { Schemas } from '../types';

/** An image of up to 2 MB needs longer than the default on a slow network. */
const UPLOAD_TIMEOUT_MS = 60_000;

/** Null when the account has no profile. */
export async function getProfile(
  apiClient: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<Schemas['Profile'] | null> {
  try {
    const { data } = await apiClient.get<Schemas['Profile']>(
      '/profile',
      config,
    );
    return data;
  } catch (error) {
    if (getResponseStatus(error) === 404) {
      return null;
    }
    throw error;
  }
}

/** Returns the profile that won, which is another phone's when that one is newer. */
export async function putProfile(
  apiClient: AxiosInstance,
  profile: Schemas['ProfileInput'],
  config: AxiosRequestConfig,
): Promise<Schemas['Profile']> {
  const { data } = await apiClient.put<Schemas['Profile']>(
    '/profile',
    profile,
    config,
  );
  return data;
}

/** `form` holds the image in its `file` field. Returns the image's URL. */
export async function uploadMedia(
  apiClient: AxiosInstance,
  form: FormData,
  config: AxiosRequestConfig,
): Promise<string> {
  const { data } = await apiClient.post<{ url: string }>('/media', form, {
    ...config,
    timeout: UPLOAD_TIMEOUT_MS,
    // On React Native, axios would otherwise label the body as URL-encoded.
    headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
  });
  return data.url;
}
