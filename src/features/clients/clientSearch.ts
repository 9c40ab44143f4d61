import type { Client, Policy } from '../../database/records';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { normalizeName } from '../../utils/text';
import { createPhoneticKey, createPhoneticPattern } from './phoneticKey';

interface ClientKeys {
  client: Client;
  nameKey: string;
  /** Name, city and phone number. */
  textKey: string;
  /** Name and city. */
  phoneticKey: string;
}

interface SearchEntry extends ClientKeys {
  policyKey: string;
}

/** Entries in name order. */
export type SearchIndex = readonly SearchEntry[];

export interface ClientFilter {
  query: string;
  stage?: Client['pipelineStage'] | null;
  tag?: string | null;
}

interface SearchTerm {
  word: string;
  wordStart: string;
  phoneticPattern: RegExp | null;
}

/** From best to worst. */
const MATCH_RANKS = { nameStart: 0, text: 1, sound: 2, none: 3 };

// An unchanged record or list keeps its identity, so an edit recomputes the keys of one record.

/** The normalised name after a space, so that a word start is a substring. */
export const getNameKey = memoizeByIdentity(
  (client: Pick<Client, 'name'>) => ` ${normalizeName(client.name)}`,
);

const getClientKeys = memoizeByIdentity((client: Client): ClientKeys => {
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

const getSortedKeys = memoizeByIdentity((clients: readonly Client[]) =>
  clients
    .map(getClientKeys)
    .sort((first, second) => compareText(first.nameKey, second.nameKey)),
);

/** Maps a client id to that client's policy numbers, without their separators. */
const getPolicyKeys = memoizeByIdentity((policies: readonly Policy[]) => {
  const policyKeys = new Map<string, string>();
  for (const { clientId, policyNo } of policies) {
    const key = policyNo.toLowerCase().replace(/[\s./_-]/g, '');
    policyKeys.set(clientId, `${policyKeys.get(clientId) ?? ''} ${key}`);
  }
  return policyKeys;
});

export function createSearchIndex(
  clients: readonly Client[],
  policies: readonly Policy[],
): SearchIndex {
  const policyKeys = getPolicyKeys(policies);
  return getSortedKeys(clients).map(
    ({ client, nameKey, textKey, phoneticKey }) => ({
      client,
      nameKey,
      textKey,
      phoneticKey,
      policyKey: policyKeys.get(client.id) ?? '',
    }),
  );
}

function parseQuery(query: string): SearchTerm[] {
  // The groups of a phone number form one word.
  const words = normalizeName(query)
    .replace(/(\d) (?=\d)/g, '$1')
    .split(' ')
    .filter(Boolean);
  return words.map(word => ({
    word,
    wordStart: ` ${word}`,
    phoneticPattern: createPhoneticPattern(word),
  }));
}

/** Returns the rank of the term that matches worst. */
function rankEntry(entry: SearchEntry, terms: SearchTerm[]): number {
  let rank = MATCH_RANKS.nameStart;
  for (const { word, wordStart, phoneticPattern } of terms) {
    if (entry.textKey.includes(word) || entry.policyKey.includes(word)) {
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
  index: SearchIndex,
  { query, stage, tag }: ClientFilter,
): Client[] {
  const terms = parseQuery(query);
  const clientsByRank: Client[][] = [[], [], []];
  for (const entry of index) {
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
