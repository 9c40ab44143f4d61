import { useWebsite } from '../../../hooks/api/useWebsite';

/** The public URL while the website is published, also offline; otherwise null. */
export function usePublishedWebsiteUrl(): string | null {
  return useWebsite().data?.publicUrl ?? null;
}
