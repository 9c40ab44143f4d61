import { isAxiosError, type AxiosInstance } from 'axios';
import { getResponseStatus } from '../errors';
import type { Schemas } from '../types';

export type Website = Schemas['Website'];
export type WebsiteDesign = Schemas['WebsiteDesign'];
export type WebsiteDraft = Pick<
  Website,
  'slug' | 'bio' | 'planIds' | 'language' | 'design'
>;

/** Null when the account has no website. */
export async function getWebsite(
  apiClient: AxiosInstance,
): Promise<Website | null> {
  try {
    return (await apiClient.get<Website>('/website')).data;
  } catch (error) {
    if (getResponseStatus(error) === 404) {
      return null;
    }
    throw error;
  }
}

export async function saveWebsiteDraft(
  apiClient: AxiosInstance,
  { slug, ...content }: WebsiteDraft,
): Promise<Website> {
  const body: Schemas['WebsiteDraft'] = content;
  return (await apiClient.put<Website>(`/website/${slug}`, body)).data;
}

export async function publishWebsite(
  apiClient: AxiosInstance,
  slug: string,
): Promise<Website> {
  return (await apiClient.post<Website>(`/website/${slug}/publish`)).data;
}

export async function unpublishWebsite(
  apiClient: AxiosInstance,
): Promise<Website> {
  return (await apiClient.post<Website>('/website/unpublish')).data;
}

export async function createWebsitePreviewUrl(
  apiClient: AxiosInstance,
): Promise<string> {
  return (await apiClient.post<Schemas['WebsitePreview']>('/website/preview'))
    .data.url;
}

/** The free slug that the server offers when `publishWebsite` fails because the slug is taken. */
export function getSuggestedSlug(error: unknown): string | undefined {
  return isAxiosError<Partial<Schemas['SlugConflict']>>(error)
    ? error.response?.data?.suggestedSlug
    : undefined;
}
