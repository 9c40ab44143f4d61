import type { Client, Policy } from '../../database/records';
import {
  compareText,
  groupItems,
  memoizeByIdentity,
} from '../../utils/collections';
import { normalizeName } from '../../utils/text';
import { createPhoneticKey, createPhoneticPattern } from './phoneticKey';

interface SearchEntry {
  client: Client;
  nameKey: string;
  /** Name, city, phone number and policy numbers. */
  textKey: string;
  /** Name and city. */
  phoneticKey: string;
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

// An unchanged record keeps its identity, so an edit recomputes the keys of one record.

/** The normalised name after a space, so that a word start is a substring. */
export const getNameKey = memoizeByIdentity(
  (client: Pick<Client, 'name'>) => ` ${normalizeName(client.name)}`,
);

const getClientKeys = memoizeByIdentity((client: Client) => {
  const nameAndCity = `${getNameKey(client)} ${normalizeName(client.city ?? '')}`;
  // A number may be typed with +91 or with the trunk prefix 0.
  const trunkNumber = client.phone.replace('+91', '0');
  return {
    textKey: `${nameAndCity} ${client.phone} ${trunkNumber}`,
    phoneticKey: createPhoneticKey(nameAndCity),
  };
});

const getPolicyKey = memoizeByIdentity((policy: Policy) =>
  policy.policyNo.toLowerCase().replace(/[\s./_-]/g, ''),
);

export function createSearchIndex(
  clients: readonly Client[],
  policies: readonly Policy[],
): SearchIndex {
  const policiesByClient = groupItems(policies, policy => policy.clientId);
  return clients
    .map(client => {
      const { textKey, phoneticKey } = getClientKeys(client);
      const policyKeys =
        policiesByClient.get(client.id)?.map(getPolicyKey) ?? [];
      return {
        client,
        nameKey: getNameKey(client),
        textKey: [textKey, ...policyKeys].join(' '),
        phoneticKey,
      };
    })
    .sort((first, second) => compareText(first.nameKey, second.nameKey));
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
    if (entry.textKey.includes(word)) {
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
