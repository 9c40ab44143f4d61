import { useQueryClient } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useApiClient } from '../../api/client';
import { showToast } from '../../components/common';
import { usePlatform } from '../../platform/context';
import { useIsOnline } from '../../store/connectionStore';
import { AccountManagerContext } from './accountContext';
import { createAccountManager } from './accountManager';
import { connectAccountQueries } from './accountQueries';
import type { Account } from './openAccount';

/** Syncs at sign-in, on reconnection and on return to the foreground. The engine reacts to writes itself. */
function useSyncTriggers(account: Account | null): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    account?.syncEngine.setOnline(isOnline);
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active' && isOnline) {
        account?.syncEngine.syncNow();
      }
    });
    return () => subscription.remove();
  }, [account, isOnline]);
}

/** Renders `children` once the stored session has been restored. */
export function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('sync');
  const platform = usePlatform();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const manager = useMemo(
    () => createAccountManager(platform, apiClient),
    [platform, apiClient],
  );
  const { account, isRestored, signOutReason } = useStore(manager.stateStore);

  useEffect(() => {
    manager.start();
    return () => {
      manager.stop();
    };
  }, [manager]);

  useEffect(
    () => (account ? connectAccountQueries(account, queryClient) : undefined),
    [account, queryClient],
  );

  useSyncTriggers(account);

  useEffect(() => {
    if (isRestored && signOutReason) {
      showToast(t(`signedOut.${signOutReason}`), { tone: 'warning' });
      manager.stateStore.setState({ signOutReason: null });
    }
  }, [isRestored, manager, signOutReason, t]);

  return (
    <AccountManagerContext value={manager}>
      {isRestored ? children : null}
    </AccountManagerContext>
  );
}
