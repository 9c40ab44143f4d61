import type { Client } from '../../database/records';
import { normalizeName } from '../../utils/text';
import { getNameKey } from './clientSearch';
import { createPhoneticKey } from './phoneticKey';

export interface LikelyDuplicate {
  client: Client;
  /** `samePhone` is a different name on the same number: often a family member. */
  reason: 'samePerson' | 'sameName' | 'samePhone';
}

type Candidate = Pick<Client, 'name' | 'phone' | 'dob'> &
  Partial<Pick<Client, 'id' | 'householdId'>>;

/** Ignores script, word order, spelling variants and the honorifics -bhai and -ben. */
function createSoundKey(name: string): string {
  return createPhoneticKey(normalizeName(name))
    .split(' ')
    .map(word => word.replace(/(bai|benA?)$/, '').replace(/(?!^)[aA]/g, ''))
    .filter(Boolean)
    .sort()
    .join(' ');
}

/** Returns the stored client that `candidate` most probably repeats, or null. */
export function findLikelyDuplicate(
  candidate: Candidate,
  clients: readonly Client[],
): LikelyDuplicate | null {
  const otherClients = clients.filter(client => client.id !== candidate.id);
  const samePhoneClients = otherClients.filter(
    client => client.phone === candidate.phone,
  );
  const soundKey = createSoundKey(candidate.name);
  const samePerson = samePhoneClients.find(
    client => createSoundKey(client.name) === soundKey,
  );
  if (samePerson) {
    return { client: samePerson, reason: 'samePerson' };
  }

  const nameKey = getNameKey(candidate);
  const namesake = otherClients.find(
    client =>
      (!client.dob || !candidate.dob || client.dob === candidate.dob) &&
      getNameKey(client) === nameKey,
  );
  if (namesake) {
    return { client: namesake, reason: 'sameName' };
  }

  const [numberOwner] = samePhoneClients;
  const isFamilyNumber = samePhoneClients.some(
    client =>
      client.householdId !== null &&
      client.householdId === candidate.householdId,
  );
  return numberOwner && !isFamilyNumber
    ? { client: numberOwner, reason: 'samePhone' }
    : null;
}
