import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../components/common';
import { useProfile } from '../../../hooks/api/useProfile';
import { useAccount } from '../../../services/account';
import { SignInPrompt } from '../../auth';
import { BrandKitForm } from '../components/BrandKitForm';

export default function BrandKitScreen(): ReactElement {
  const { t } = useTranslation('brand');
  const profileQuery = useProfile();
  const isSignedIn = useAccount() !== null;
  if (isSignedIn && profileQuery.data !== undefined) {
    return <BrandKitForm profile={profileQuery.data} />;
  }
  return (
    <Screen kind="modal" title={t('title')}>
      {isSignedIn ? (
        <QueryState query={profileQuery}>{() => null}</QueryState>
      ) : (
        <SignInPrompt
          icon="id-card-outline"
          title={t('signedOutTitle')}
          message={t('prompt.message')}
        />
      )}
    </Screen>
  );
}
