import { normalizeName } from '../../../utils/text';

/** Lower case without spaces, punctuation or a bracketed remark such as `(₹)`. */
export function normalizeKeyword(text: string): string {
  return normalizeName(text.replace(/\(.*?\)|\[.*?\]/g, '')).replace(
    /[\s*:#₹?]/g,
    '',
  );
}

/** Splits a comma-separated list and normalises each entry. */
export function listKeywords(keywordList: string): string[] {
  return keywordList.split(',').map(normalizeKeyword);
}

/** Returns a function from any of a value's comma-separated keywords to that value, or to null. */
export function createKeywordParser<Value>(
  entries: [Value, string][],
): (text: string) => Value | null {
  const values = new Map(
    entries.flatMap(([value, keywordList]) =>
      listKeywords(keywordList).map(keyword => [keyword, value] as const),
    ),
  );
  return text =>
    values.get(text.toLowerCase()) ??
    values.get(normalizeKeyword(text)) ??
    null;
}
