import type { AxiosInstance } from 'axios';
import type { Schemas } from '../types';

export type Video = Schemas['Video'];

/** Two images need longer than the default on a slow network. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** `form` holds `templateId` and the PNG files `overlay` and `endFrame`. */
export async function createVideo(
  apiClient: AxiosInstance,
  form: FormData,
  signal: AbortSignal,
): Promise<Video> {
  const { data } = await apiClient.post<Video>('/videos', form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  return data;
}

export async function getVideo(
  apiClient: AxiosInstance,
  videoId: string,
  signal: AbortSignal,
): Promise<Video> {
  const { data } = await apiClient.get<Video>(`/videos/${videoId}`, { signal });
  return data;
}

/** Cancels the render, or discards its result. */
export async function deleteVideo(
  apiClient: AxiosInstance,
  videoId: string,
): Promise<void> {
  await apiClient.delete(`/videos/${videoId}`);
}

/** A request for this URL needs the session's token. */
export function getVideoFileUrl(
  apiClient: AxiosInstance,
  videoId: string,
): string {
  return apiClient.getUri({ url: `/videos/${videoId}/file` });
}
