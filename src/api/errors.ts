import { isAxiosError } from 'axios';
import { i18n } from '../i18n';

/** A file download that did not complete. */
export class DownloadError extends Error {
  constructor(url: string, cause: unknown) {
    super(`Download of ${url} failed: ${String(cause)}`);
  }
}

/** The HTTP status of a failed request, or undefined when no response arrived. */
export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** True for a timeout, a request that got no response, or a failed download. */
export function isNetworkError(error: unknown): boolean {
  return (
    error instanceof DownloadError || (isAxiosError(error) && !error.response)
  );
}

/** True for a failure that a retry may cure: no response, or a 5xx. */
export function isTransientError(error: unknown): boolean {
  return isNetworkError(error) || (getResponseStatus(error) ?? 0) >= 500;
}

/** The `code` of the server's problem details, if the request got any. */
export function getProblemCode(error: unknown): string | undefined {
  return isAxiosError<{ code?: string }>(error)
    ? error.response?.data?.code
    : undefined;
}

export function getRetryAfterSeconds(error: unknown): number | undefined {
  const header: unknown = isAxiosError(error)
    ? error.response?.headers['retry-after']
    : undefined;
  return Number(header) || undefined;
}

/** A sentence for the user, in the current language. */
export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) {
    return i18n.t('errors.network');
  }
  if (isTransientError(error)) {
    return i18n.t('errors.server');
  }
  return getResponseStatus(error) === 429
    ? i18n.t('errors.rateLimit')
    : i18n.t('errors.unknown');
}
