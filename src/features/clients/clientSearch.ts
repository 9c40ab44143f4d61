import type { Client, Policy } from '../../database/records';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { normalizeName } from '../../utils/text';
import { createPhoneticKey, createPhoneticPattern } from './phoneticKey';

interface SearchEntry {
  client: Client;
  nameKey: string;
  /** Name, city and phone number. */
  textKey: string;
  /** Name and city. */
  phoneticKey: string;
}

export interface SearchIndex {
  /** In name order. */
  entries: readonly SearchEntry[];
  policies: readonly Policy[];
}

export interface ClientFilter {
  query: string;
  stage?: Client['pipelineStage'] | null;
  tag?: string | null;
}

interface SearchTerm {
  word: string;
  wordStart: string;
  phoneticPattern: RegExp | null;
  policyOwnerIds: Set<string>;
}

/** From best to worst. */
const MATCH_RANKS = { nameStart: 0, text: 1, sound: 2, none: 3 };

// An unchanged record or list keeps its identity, so an edit recomputes the keys of one record.
/** The normalised name after a space, so that a word start is a substring. */
export const getNameKey = memoizeByIdentity(
  (client: Pick<Client, 'name'>) => ` ${normalizeName(client.name)}`,
);

const getEntry = memoizeByIdentity((client: Client): SearchEntry => {
  const nameKey = getNameKey(client);
  const nameAndCity = `${nameKey} ${normalizeName(client.city ?? '')}`;
  // A number may be typed with +91 or with the trunk prefix 0.
  const trunkNumber = client.phone.replace('+91', '0');
  return {
    client,
    nameKey,
    textKey: `${nameAndCity} ${client.phone} ${trunkNumber}`,
    phoneticKey: createPhoneticKey(nameAndCity),
  };
});

const getSortedEntries = memoizeByIdentity((clients: readonly Client[]) =>
  clients
    .map(getEntry)
    .sort((first, second) => compareText(first.nameKey, second.nameKey)),
);

export function createSearchIndex(
  clients: readonly Client[],
  policies: readonly Policy[],
): SearchIndex {
  return { entries: getSortedEntries(clients), policies };
}

/** Returns the ids of the clients with a policy number that contains `word`, whatever its separators. */
function findPolicyOwners(
  word: string,
  policies: readonly Policy[],
): Set<string> {
  const pattern = new RegExp(
    [...word]
      .map(character => character.replace(/[\\^$*+?|[\]{}]/, '\\$&'))
      .join('[\\s./_-]*'),
    'i',
  );
  const clientIds = new Set<string>();
  for (const { policyNo, clientId } of policies) {
    if (pattern.test(policyNo)) {
      clientIds.add(clientId);
    }
  }
  return clientIds;
}

function parseQuery(query: string, policies: readonly Policy[]): SearchTerm[] {
  // The groups of a phone number form one word.
  const words = normalizeName(query)
    .replace(/(\d) (?=\d)/g, '$1')
    .split(' ')
    .filter(Boolean);
  // A policy number has digits, so a query without any skips the scan.
  const hasDigit = words.some(word => /\d/.test(word));
  return words.map(word => ({
    word,
    wordStart: ` ${word}`,
    phoneticPattern: createPhoneticPattern(word),
    policyOwnerIds: findPolicyOwners(word, hasDigit ? policies : []),
  }));
}

/** Returns the rank of the term that matches worst. */
function rankEntry(entry: SearchEntry, terms: SearchTerm[]): number {
  let rank = MATCH_RANKS.nameStart;
  for (const { word, wordStart, phoneticPattern, policyOwnerIds } of terms) {
    if (entry.textKey.includes(word) || policyOwnerIds.has(entry.client.id)) {
      rank = entry.nameKey.includes(wordStart)
        ? rank
        : Math.max(rank, MATCH_RANKS.text);
    } else if (phoneticPattern?.test(entry.phoneticKey)) {
      rank = MATCH_RANKS.sound;
    } else {
      return MATCH_RANKS.none;
    }
  }
  return rank;
}

/**
 * Returns the clients that match every word of the query: first those whose name has a word that
 * starts with it, then other literal matches, then names and cities that only sound like it.
 */
export function searchClients(
  { entries, policies }: SearchIndex,
  { query, stage, tag }: ClientFilter,
): Client[] {
  const terms = parseQuery(query, policies);

  const clientsByRank: Client[][] = [[], [], []];
  for (const entry of entries) {
    const { client } = entry;
    if (
      (!stage || client.pipelineStage === stage) &&
      (!tag || client.tags.includes(tag))
    ) {
      clientsByRank[rankEntry(entry, terms)]?.push(client);
    }
  }
  return ([] as Client[]).concat(...clientsByRank);
}
