import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../components/common';
import { useProfile, type Profile } from '../../../hooks/api/useProfile';
import { useAccount } from '../../../services/account';
import { SignInPrompt } from '../../auth';
import { BrandKitForm } from '../components/BrandKitForm';

interface Snapshot {
  userId: string;
  profile: Profile | null;
}

export default function BrandKitScreen(): ReactElement {
  const { t } = useTranslation('brand');
  const profileQuery = useProfile();
  const account = useAccount();
  // Outlives a 401, so that the form keeps its input until the same account signs in again.
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  const profile = profileQuery.data;
  if (
    account &&
    profile !== undefined &&
    (account.userId !== snapshot?.userId || profile !== snapshot.profile)
  ) {
    setSnapshot({ userId: account.userId, profile });
  }
  if (snapshot && (!account || account.userId === snapshot.userId)) {
    return <BrandKitForm key={snapshot.userId} profile={snapshot.profile} />;
  }
  return (
    <Screen kind="modal" title={t('title')}>
      {account ? (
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
