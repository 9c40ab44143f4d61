import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common';
import { useAccount } from '../../../services/account';
import { useAccountGate } from '../../auth';

export function VisitorNotice(): ReactElement | null {
  const { t } = useTranslation(['learn', 'common']);
  const { requireAccount } = useAccountGate();
  return useAccount() ? null : (
    <Notice
      message={t('visitorNotice')}
      action={{ label: t('common:actions.signIn'), onPress: requireAccount }}
    />
  );
}
