import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isNetworkError } from '../../api/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({
  error,
  onRetry,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = isNetworkError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      accent={isOffline ? 'amber' : 'red'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.title')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
