import type { Client, Policy } from '../../database/records';
import { normalizeName } from '../../utils/clientMatching';
import { compareText, groupItems } from '../../utils/collections';
import { createPhoneticKey, createPhoneticPattern } from './phoneticKey';

interface ClientKeys {
  /** The normalised name after a space, so that a word start is a substring. */
  nameKey: string;
  /** Name, city and phone number. */
  textKey: string;
  phoneticKey: string;
}

interface SearchEntry extends ClientKeys {
  client: Client;
  policyKey: string;
}

/** Entries in name order. */
export type SearchIndex = readonly SearchEntry[];

export interface ClientFilter {
  query: string;
  stage?: Client['pipelineStage'] | null;
  tag?: string | null;
}

/** An unchanged record keeps its identity, so an edit recomputes one client's keys. */
const keyCache = new WeakMap<Client, ClientKeys>();

function getClientKeys(client: Client): ClientKeys {
  let keys = keyCache.get(client);
  if (!keys) {
    const name = normalizeName(client.name);
    const nameAndCity = `${name} ${normalizeName(client.city ?? '')}`;
    keys = {
      nameKey: ` ${name}`,
      textKey: `${nameAndCity} ${client.phone}`,
      phoneticKey: createPhoneticKey(nameAndCity),
    };
    keyCache.set(client, keys);
  }
  return keys;
}

export function createSearchIndex(
  clients: readonly Client[],
  policies: readonly Policy[],
): SearchIndex {
  const policiesByClient = groupItems(policies, policy => policy.clientId);
  return clients
    .map(client => ({
      ...getClientKeys(client),
      client,
      policyKey: (policiesByClient.get(client.id) ?? [])
        .map(policy => policy.policyNo.toLowerCase().replace(/[\s./_-]/g, ''))
        .join(' '),
    }))
    .sort((first, second) => compareText(first.nameKey, second.nameKey));
}

function createTextTest(word: string): (entry: SearchEntry) => boolean {
  // A number may be typed with the trunk prefix 0, which the stored E.164 form lacks.
  const nationalNumber = /^0\d+$/.test(word) ? `+91${word.slice(1)}` : null;
  return ({ textKey, policyKey }) =>
    textKey.includes(word) ||
    policyKey.includes(word) ||
    (nationalNumber !== null && textKey.includes(nationalNumber));
}

/**
 * Returns the clients that match every word of the query: first those whose name has a word that
 * starts with it, then other literal matches, then names and cities that only sound like it.
 */
export function searchClients(
  index: SearchIndex,
  { query, stage, tag }: ClientFilter,
): Client[] {
  // The groups of a phone number form one word.
  const words = normalizeName(query)
    .replace(/(\d) (?=\d)/g, '$1')
    .split(' ')
    .filter(Boolean);
  const terms = words.map(word => ({
    wordStart: ` ${word}`,
    matchesText: createTextTest(word),
    phoneticPattern: createPhoneticPattern(word),
  }));
  const nameMatches: Client[] = [];
  const textMatches: Client[] = [];
  const phoneticMatches: Client[] = [];

  for (const entry of index) {
    const { client } = entry;
    if (
      (stage && client.pipelineStage !== stage) ||
      (tag && !client.tags.includes(tag))
    ) {
      continue;
    }
    if (terms.every(term => entry.nameKey.includes(term.wordStart))) {
      nameMatches.push(client);
    } else if (terms.every(term => term.matchesText(entry))) {
      textMatches.push(client);
    } else if (
      terms.every(
        term =>
          term.phoneticPattern?.test(entry.phoneticKey) ||
          term.matchesText(entry),
      )
    ) {
      phoneticMatches.push(client);
    }
  }
  return nameMatches.concat(textMatches, phoneticMatches);
}
