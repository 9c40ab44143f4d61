import type { ContentInput } from '../../src/modules/content/schemas.js';

/** The English row has `itemId` as its id, and each translation refers to that row. */
export function createTranslationKeys(
  itemId: string,
  language: ContentInput['language'],
): Pick<ContentInput, 'id' | 'language' | 'translationOf'> {
  return language === 'en'
    ? { id: itemId, language }
    : { id: `${itemId}-${language}`, language, translationOf: itemId };
}

/** An English-only row, without the fields that its whole list shares. */
export type StarterRow<Kind extends ContentInput['kind']> = Omit<
  Extract<ContentInput, { kind: Kind }>,
  'kind' | 'language'
>;
