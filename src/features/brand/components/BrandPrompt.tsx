import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common';
import { useAccountGate } from '../../auth';

/** Shown in place of anything branded until the brand kit has a name and a phone number. */
export function BrandPrompt({
  isCompact,
}: {
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation('brand');
  const { requireBrand } = useAccountGate();
  return (
    <EmptyState
      icon="id-card-outline"
      title={t('prompt.title')}
      message={t('prompt.message')}
      action={{ label: t('prompt.action'), onPress: requireBrand }}
      isCompact={isCompact}
    />
  );
}
