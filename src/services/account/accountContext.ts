import { createContext, useCallback } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { AccountActions, AccountManager } from './accountManager';
import type { Account } from './openAccount';

export const AccountManagerContext = createContext<AccountManager | null>(null);

export class AccountRequiredError extends Error {
  constructor() {
    super('This operation needs a signed-in account');
  }
}

function useAccountManager(): AccountManager {
  return useRequiredContext(AccountManagerContext, 'AccountManagerContext');
}

/** Null for a visitor. */
export function useAccount(): Account | null {
  return useStore(useAccountManager().stateStore, state => state.account);
}

export function useAccountActions(): AccountActions {
  return useAccountManager();
}

/**
 * Returns a function that gives the account at the time of the call, and throws for a visitor.
 * An action that resumes after sign-in would otherwise hold the null of its earlier render.
 */
export function useAccountGetter(): () => Account {
  const { stateStore } = useAccountManager();
  return useCallback(() => {
    const { account } = stateStore.getState();
    if (!account) {
      throw new AccountRequiredError();
    }
    return account;
  }, [stateStore]);
}
