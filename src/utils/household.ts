import { createId, type Client } from '../database/records';
import { compareText } from './collections';

/** Returns the other members of the client's household, by name. */
export function listFamilyMembers(
  client: Client,
  clients: readonly Client[],
): Client[] {
  if (!client.householdId) {
    return [];
  }
  return clients
    .filter(
      member =>
        member.householdId === client.householdId && member.id !== client.id,
    )
    .sort((first, second) => compareText(first.name, second.name));
}

/** Returns the records to save so that both clients, and the families of both, form one household. */
export function mergeHouseholds(
  client: Client,
  relative: Client,
  clients: readonly Client[],
): Client[] {
  const householdId = client.householdId ?? relative.householdId ?? createId();
  return [client, relative, ...listFamilyMembers(relative, clients)]
    .filter(member => member.householdId !== householdId)
    .map(member => ({ ...member, householdId }));
}
