import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../components/common';
import { useProfile } from '../../../hooks/api/useProfile';
import { BrandKitForm } from '../components/BrandKitForm';

export default function BrandKitScreen(): ReactElement {
  const { t } = useTranslation('brand');
  const profileQuery = useProfile();
  if (profileQuery.data !== undefined) {
    return <BrandKitForm profile={profileQuery.data} />;
  }
  return (
    <Screen kind="modal" title={t('title')}>
      <QueryState query={profileQuery}>{() => null}</QueryState>
    </Screen>
  );
}
