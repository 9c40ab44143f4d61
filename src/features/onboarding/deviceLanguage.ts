import { LANGUAGES, type Language } from '../../i18n/languages';

/** Returns the app's language for a BCP 47 `locale`, or English when it has none. */
export function matchLanguage(locale: string): Language {
  const [languageCode] = locale.split('-');
  return LANGUAGES.find(language => language === languageCode) ?? 'en';
}

export function getDeviceLanguage(): Language {
  return matchLanguage(new Intl.DateTimeFormat().resolvedOptions().locale);
}
