import { isAxiosError } from 'axios';
import {
  getErrorMessage,
  getProblemCode,
  getRetryAfterSeconds,
} from '../../api/errors';
import { i18n } from '../../i18n';

function getRemainingAttemptCount(error: unknown): number | undefined {
  return isAxiosError<{ remainingAttemptCount?: number }>(error)
    ? error.response?.data.remainingAttemptCount
    : undefined;
}

/** Explains a failed code request or verification, in the current language. */
export function getSignInErrorMessage(error: unknown): string {
  const t = i18n.getFixedT(null, 'auth');
  const minuteCount = Math.ceil((getRetryAfterSeconds(error) ?? 60) / 60);
  switch (getProblemCode(error)) {
    case 'invalid_code': {
      const count = getRemainingAttemptCount(error);
      return count === undefined
        ? t('errors.expiredCode')
        : t('errors.wrongCode', { count });
    }
    case 'code_expired':
      return t('errors.expiredCode');
    case 'identifier_locked':
      return t('errors.locked', { count: minuteCount });
    case 'rate_limited':
      return t('errors.rateLimited', { count: minuteCount });
    case 'delivery_failed':
      return t('errors.deliveryFailed');
    default:
      return getErrorMessage(error);
  }
}
