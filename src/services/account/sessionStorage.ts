import type { KeyValueStorage, TokenStorage } from '../../platform/storage';
import type { Session } from '../../store/sessionStore';

const SESSION_KEY = 'session';

interface SessionStorages {
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
}

/** The identity is written last and removed first, so it never pairs with another account's token. */
export async function saveSession(
  { keyValueStorage, tokenStorage }: SessionStorages,
  { userId, identifier, token }: Session,
): Promise<void> {
  await keyValueStorage.removeItem(SESSION_KEY);
  await tokenStorage.setToken(token);
  await keyValueStorage.setItem(
    SESSION_KEY,
    JSON.stringify({ userId, identifier }),
  );
}

export async function clearSession({
  keyValueStorage,
  tokenStorage,
}: SessionStorages): Promise<void> {
  await keyValueStorage.removeItem(SESSION_KEY);
  await tokenStorage.removeToken();
}

export async function loadSession({
  keyValueStorage,
  tokenStorage,
}: SessionStorages): Promise<Session | null> {
  const [identityJson, token] = await Promise.all([
    keyValueStorage.getItem(SESSION_KEY),
    tokenStorage.getToken(),
  ]);
  if (token === null) {
    return null;
  }
  if (identityJson === null) {
    // The iOS keychain survives a reinstall, whereas key-value storage does not.
    await tokenStorage.removeToken();
    return null;
  }
  return { ...(JSON.parse(identityJson) as Omit<Session, 'token'>), token };
}
