import type { KeyValueStorage } from '../../platform/types';
import type { Account } from '../../services/account';
import type { ScoredAttempt } from './attempts';

/** One key per attempt, because Android limits the size of a single stored value. */
const KEY_PREFIX = 'visitor-attempt:';

export async function loadVisitorAttempts(
  storage: KeyValueStorage,
): Promise<ScoredAttempt[]> {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  const values = await Promise.all(keys.map(key => storage.getItem(key)));
  return values.flatMap(value =>
    value === null ? [] : [JSON.parse(value) as ScoredAttempt],
  );
}

export function saveVisitorAttempt(
  storage: KeyValueStorage,
  attempt: ScoredAttempt,
): Promise<void> {
  return storage.setItem(KEY_PREFIX + attempt.id, JSON.stringify(attempt));
}

/** Saves before it removes, so an interruption only repeats the move under the same ids. */
export async function moveVisitorAttempts(
  storage: KeyValueStorage,
  account: Account,
): Promise<void> {
  for (const attempt of await loadVisitorAttempts(storage)) {
    await account.repositories.attempt.save(attempt);
    await storage.removeItem(KEY_PREFIX + attempt.id);
  }
}
