import { memoizeByIdentity } from './collections';
import { normalizeName } from './text';

interface SearchFields {
  /** An item that matches here alone ranks first. */
  primary: readonly (string | null)[];
  secondary: readonly (string | null)[];
}

const PUNCTUATION = /[“”‘₹:;?!–—।#&{}]/g;

/** Starts with a space, so that a word start is a substring. */
function createSearchKey(texts: readonly (string | null)[]): string {
  return ` ${normalizeName(texts.join(' ').replace(PUNCTUATION, ' '))}`;
}

/** Creates a filter that keeps the items in which every word of the query starts some word. */
export function createTextSearch<Item extends object>(
  getFields: (item: Item) => SearchFields,
): (items: readonly Item[], query: string) => Item[] {
  const getKeys = memoizeByIdentity((item: Item) => {
    const { primary, secondary } = getFields(item);
    const primaryKey = createSearchKey(primary);
    return { primaryKey, fullKey: primaryKey + createSearchKey(secondary) };
  });

  return (items, query) => {
    const words = createSearchKey([query]).split(' ').filter(Boolean);
    if (words.length === 0) {
      return [...items];
    }
    const hasAllWords = (key: string): boolean =>
      words.every(word => key.includes(` ${word}`));
    const matches = items.filter(item => hasAllWords(getKeys(item).fullKey));
    return [
      ...matches.filter(item => hasAllWords(getKeys(item).primaryKey)),
      ...matches.filter(item => !hasAllWords(getKeys(item).primaryKey)),
    ];
  };
}
