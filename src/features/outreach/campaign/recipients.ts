import type { Client } from '../../../database/records';
import type { Language } from '../../../i18n/languages';
import {
  compareText,
  groupItems,
  listByFrequency,
} from '../../../utils/collections';
import { normalizeName } from '../../../utils/text';

/** An empty list accepts every value. Values within one list are alternatives. */
export interface RecipientFilter {
  stages: Client['pipelineStage'][];
  tags: string[];
  cities: string[];
  languages: Language[];
  isOnePerFamily: boolean;
}

export const EMPTY_RECIPIENT_FILTER: RecipientFilter = {
  stages: [],
  tags: [],
  cities: [],
  languages: [],
  isOnePerFamily: false,
};

interface RecipientSelection {
  recipients: Client[];
  /** Clients who match the filter but opted out of messages. */
  optedOutCount: number;
}

function acceptsAny<Value>(
  acceptedValues: readonly Value[],
  values: readonly Value[],
): boolean {
  return (
    acceptedValues.length === 0 ||
    values.some(value => acceptedValues.includes(value))
  );
}

/** Returns the member who was added first, which is usually the agent's own contact. */
function selectFamilyContacts(clients: readonly Client[]): Client[] {
  const clientsByCreation = [...clients].sort((first, second) =>
    compareText(first.createdAt, second.createdAt),
  );
  const households = groupItems(
    clientsByCreation,
    client => client.householdId ?? client.id,
  );
  const householdContacts = [...households.values()].flatMap(members =>
    members.slice(0, 1),
  );
  // Clients who share a number are one family even when nobody linked them.
  return [
    ...groupItems(householdContacts, client => client.phone).values(),
  ].flatMap(members => members.slice(0, 1));
}

/** `defaultLanguage` stands for clients without a language. Recipients are in name order. */
export function selectRecipients(
  clients: readonly Client[],
  filter: RecipientFilter,
  defaultLanguage: Language,
): RecipientSelection {
  const cityKeys = filter.cities.map(normalizeName);
  const matchingClients = clients.filter(
    client =>
      acceptsAny(filter.stages, [client.pipelineStage]) &&
      acceptsAny(filter.tags, client.tags) &&
      acceptsAny(filter.languages, [client.language ?? defaultLanguage]) &&
      (cityKeys.length === 0 ||
        cityKeys.includes(normalizeName(client.city ?? ''))),
  );
  const reachableClients = matchingClients.filter(
    client => !client.isMessagingOptedOut,
  );
  const recipients = filter.isOnePerFamily
    ? selectFamilyContacts(reachableClients)
    : reachableClients;
  return {
    recipients: recipients.sort((first, second) =>
      compareText(first.name.toLowerCase(), second.name.toLowerCase()),
    ),
    optedOutCount: matchingClients.length - reachableClients.length,
  };
}

/** Returns each city once, in its most common spelling, most frequent first. */
export function listCities(clients: readonly Client[]): string[] {
  const spellings = listByFrequency(
    clients.flatMap(client => client.city || []),
  );
  return [...groupItems(spellings, normalizeName).values()].flatMap(
    citySpellings => citySpellings.slice(0, 1),
  );
}
