import type { Language } from '../i18n/languages';
import { groupItems } from './collections';

interface Translation {
  itemId: string;
  language: Language;
}

/** Keeps one translation of each item: the one in `language`, else the English one, else none. */
export function selectByLanguage<Item extends Translation>(
  items: readonly Item[],
  language: Language,
): Item[] {
  return [...groupItems(items, item => item.itemId).values()].flatMap(
    translations =>
      translations.find(item => item.language === language) ??
      translations.find(item => item.language === 'en') ??
      [],
  );
}
