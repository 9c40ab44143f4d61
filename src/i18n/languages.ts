export const LANGUAGES = ['en', 'hi', 'gu'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  gu: 'ગુજરાતી',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));
