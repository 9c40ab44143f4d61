import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirmation } from '../../../components/common';
import {
  hasUnsyncedData,
  useAccount,
  useAccountActions,
  type UnsyncedSummary,
} from '../../../services/account';
import { SignOutDialog } from '../components/SignOutDialog';

interface SignOutFlow {
  /** Asks for confirmation, naming anything that exists only on this phone. */
  requestSignOut(): Promise<void>;
  /** Render it anywhere in the calling screen. */
  signOutDialog: ReactElement | null;
}

export function useSignOut(): SignOutFlow {
  const { t } = useTranslation(['sync', 'common']);
  const confirm = useConfirmation();
  const account = useAccount();
  const actions = useAccountActions();
  const [summary, setSummary] = useState<UnsyncedSummary | null>(null);
  // A sync that ends after Cancel must not sign out.
  const isDialogOpenRef = useRef(false);

  function showSummary(value: UnsyncedSummary | null): void {
    isDialogOpenRef.current = value !== null;
    setSummary(value);
  }

  function reportFailure(): void {
    showToast(t('common:errors.unknown'), { tone: 'error' });
  }

  async function signOut(): Promise<void> {
    showSummary(null);
    await actions.signOut();
    showToast(t('signOut.done'));
  }

  async function syncAndSignOut(): Promise<void> {
    await account?.syncEngine.syncNow();
    const remaining = await actions.getUnsyncedSummary();
    if (!isDialogOpenRef.current) {
      return;
    }
    if (hasUnsyncedData(remaining)) {
      showSummary(remaining);
    } else {
      await signOut();
    }
  }

  async function requestSignOut(): Promise<void> {
    const unsynced = await actions.getUnsyncedSummary();
    if (hasUnsyncedData(unsynced)) {
      showSummary(unsynced);
      return;
    }
    const isConfirmed = await confirm({
      icon: 'log-out-outline',
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return {
    requestSignOut: () => requestSignOut().catch(reportFailure),
    signOutDialog: account && summary && (
      <SignOutDialog
        summary={summary}
        onSync={() => syncAndSignOut().catch(reportFailure)}
        onSignOut={() => signOut().catch(reportFailure)}
        onCancel={() => showSummary(null)}
      />
    ),
  };
}
