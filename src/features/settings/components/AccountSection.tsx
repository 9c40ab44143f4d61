import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../../components/common';
import { useSessionStore } from '../../../store/sessionStore';
import { formatIdentifier, useAccountGate } from '../../auth';
import { SyncStatusRow, useSignOut } from '../../sync';

function AccountRows({ identifier }: { identifier: string }): ReactElement {
  const { t } = useTranslation(['settings', 'sync']);
  const navigation = useNavigation();
  const { requestSignOut, signOutDialog } = useSignOut();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={t('account.signedInWith')}
          subtitle={formatIdentifier(identifier)}
        />
        <SyncStatusRow />
        <ListRow
          icon="log-out-outline"
          accent="slate"
          title={t('sync:signOut.action')}
          onPress={requestSignOut}
        />
        <ListRow
          icon="trash-outline"
          accent="red"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {signOutDialog}
    </>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const identifier = useSessionStore(state => state.session?.identifier);
  const { requireAccount } = useAccountGate();
  return (
    <Section title={t('sections.account')}>
      {identifier ? (
        <AccountRows identifier={identifier} />
      ) : (
        <RowGroup>
          <ListRow
            icon="log-in-outline"
            title={t('common:actions.signIn')}
            subtitle={t('account.visitorHint')}
            onPress={requireAccount}
          />
        </RowGroup>
      )}
    </Section>
  );
}
