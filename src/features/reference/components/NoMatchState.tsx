import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common';

export function NoMatchState({
  onClear,
}: {
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation('reference');
  return (
    <EmptyState
      icon="search-outline"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.action'), onPress: onClear }}
    />
  );
}
