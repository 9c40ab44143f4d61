import { isAxiosError, type AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getProfile } from '../../api/endpoints/profile';
import { createTokenConfig, revokeSession } from '../../api/endpoints/session';
import { getProblemCode, getResponseStatus } from '../../api/errors';
import { PARTIAL_DIRECTORY, PICKED_DIRECTORY } from '../../platform/fileSystem';
import type { PlatformServices } from '../../platform/types';
import { useSessionStore, type Session } from '../../store/sessionStore';
import { createOperationQueue } from '../../utils/operationQueue';
import { mergeServerProfile } from '../sync/syncProfile';
import { getDatabaseName, getFileDirectory } from './accountPaths';
import { openAccount, type Account } from './openAccount';
import { clearSession, loadSession, saveSession } from './sessionStorage';
import { getUnsyncedSummary, type UnsyncedSummary } from './unsyncedSummary';

/** Holds a user id from the start of an erasure to its end, so that the next launch can finish it. */
const ERASURE_KEY = 'account-erasure';

/** Why the user was signed out without asking for it. */
type SignOutReason = 'sessionExpired' | 'accountDeleted' | 'restoreFailed';

export interface AccountState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  account: Account | null;
  signOutReason: SignOutReason | null;
}

export interface AccountActions {
  /** Rejects, still signed out, when the profile cannot be fetched. It can be retried with the same session. */
  signIn(session: Session): Promise<{ hasProfile: boolean }>;
  /** What `signOut` would lose. */
  getUnsyncedSummary(): Promise<UnsyncedSummary>;
  /** Revokes the session and erases the account from this phone. */
  signOut(): Promise<void>;
  /** Erases the database, files, notifications and token. It sends no request. */
  eraseAccount(): Promise<void>;
}

export interface AccountManager extends AccountActions {
  stateStore: StoreApi<AccountState>;
  /** Restores the stored session and starts watching responses for 401 and 410. */
  start(): Promise<void>;
  /** Closes the account and keeps it stored. */
  stop(): Promise<void>;
}

type ManagerPlatform = Pick<
  PlatformServices,
  | 'sqlDriver'
  | 'fileSystem'
  | 'keyValueStorage'
  | 'tokenStorage'
  | 'notifications'
>;

function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function createAccountManager(
  platform: ManagerPlatform,
  apiClient: AxiosInstance,
): AccountManager {
  const { fileSystem, keyValueStorage, notifications, sqlDriver } = platform;
  const stateStore = createStore<AccountState>(() => ({
    isRestored: false,
    account: null,
    signOutReason: null,
  }));
  // Transitions run one at a time: a 401 may arrive during a sign-out, or a sign-in during an erasure.
  const enqueueTransition = createOperationQueue();
  let interceptorId = -1;

  function publishAccount(session: Session, account: Account): void {
    useSessionStore.getState().setSession(session);
    stateStore.setState({ account, signOutReason: null });
  }

  async function closeAccount(
    signOutReason: SignOutReason | null = null,
  ): Promise<void> {
    const { account } = stateStore.getState();
    useSessionStore.getState().setSession(null);
    stateStore.setState({ account: null, signOutReason });
    await account?.close();
  }

  async function deleteAccountData(userId: string): Promise<void> {
    await clearSession(platform);
    await sqlDriver.deleteDatabase(getDatabaseName(userId));
    await fileSystem.removePath(getFileDirectory(userId));
    await fileSystem.removePath(PICKED_DIRECTORY);
    await fileSystem.removePath(PARTIAL_DIRECTORY);
    await notifications.cancelAll();
    await keyValueStorage.removeItem(ERASURE_KEY);
  }

  async function eraseCurrentAccount(
    signOutReason?: SignOutReason,
  ): Promise<void> {
    const session = getSession();
    if (session) {
      // On a full disk the marker cannot be written, and the erasure must still go ahead.
      await keyValueStorage
        .setItem(ERASURE_KEY, session.userId)
        .catch(() => undefined);
      await closeAccount(signOutReason);
      await deleteAccountData(session.userId);
    }
  }

  async function finishInterruptedErasure(): Promise<void> {
    const userId = await keyValueStorage.getItem(ERASURE_KEY);
    if (userId !== null) {
      await deleteAccountData(userId);
    }
  }

  async function restoreSession(): Promise<void> {
    try {
      await finishInterruptedErasure();
      const session = await loadSession(platform);
      if (session) {
        publishAccount(
          session,
          await openAccount(session, { sqlDriver, fileSystem, apiClient }),
        );
      }
    } catch {
      // The stored data stays, and the next launch or sign-in opens it again.
      stateStore.setState({ signOutReason: 'restoreFailed' });
    }
    stateStore.setState({ isRestored: true });
  }

  async function signIn(session: Session): Promise<{ hasProfile: boolean }> {
    const serverProfile = await getProfile(
      apiClient,
      createTokenConfig(session.token),
    );
    await closeAccount();
    await finishInterruptedErasure();
    const account = await openAccount(session, {
      sqlDriver,
      fileSystem,
      apiClient,
    });
    try {
      await mergeServerProfile(account.profileStore, serverProfile);
      const hasProfile = (await account.profileStore.getProfile()) !== null;
      await saveSession(platform, session);
      publishAccount(session, account);
      return { hasProfile };
    } catch (error) {
      await account.close();
      throw error;
    }
  }

  async function signOut(): Promise<void> {
    const session = getSession();
    if (session) {
      // Signing out works offline. An unrevoked token exists nowhere else and expires on the server.
      revokeSession(apiClient, session.token).catch(() => undefined);
      await eraseCurrentAccount();
    }
  }

  /** Ignores a late response to a request of an earlier session. */
  async function endRefusedSession(
    authorization: unknown,
    isAccountDeleted: boolean,
  ): Promise<void> {
    const session = getSession();
    if (!session || authorization !== `Bearer ${session.token}`) {
      return;
    }
    if (isAccountDeleted) {
      await eraseCurrentAccount('accountDeleted');
    } else {
      await closeAccount('sessionExpired');
      await clearSession(platform);
      await notifications.cancelAll();
    }
  }

  function inspectFailedResponse(error: unknown): never {
    const isAccountDeleted = getProblemCode(error) === 'account_deleted';
    if (
      isAxiosError(error) &&
      (isAccountDeleted || getResponseStatus(error) === 401)
    ) {
      const authorization = error.config?.headers.get('Authorization');
      // A cleanup that fails here is repeated at the next launch, when the token is refused again.
      enqueueTransition(() =>
        endRefusedSession(authorization, isAccountDeleted),
      ).catch(() => undefined);
    }
    throw error;
  }

  return {
    stateStore,
    start() {
      interceptorId = apiClient.interceptors.response.use(
        undefined,
        inspectFailedResponse,
      );
      return enqueueTransition(restoreSession);
    },
    stop() {
      apiClient.interceptors.response.eject(interceptorId);
      return enqueueTransition(() => closeAccount());
    },
    signIn: session => enqueueTransition(() => signIn(session)),
    getUnsyncedSummary: () => getUnsyncedSummary(stateStore.getState().account),
    signOut: () => enqueueTransition(signOut),
    eraseAccount: () => enqueueTransition(() => eraseCurrentAccount()),
  };
}
