/**
 * Returns one LIKE pattern for each word of `searchText`, normalised as `build_search_text`
 * normalises a row. A row matches when it matches every pattern.
 */
export function createSearchPatterns(searchText: string): string[] {
  const words = searchText
    .normalize('NFC')
    .toLowerCase()
    .split(/\s+/)
    .filter(Boolean);
  return words.map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
