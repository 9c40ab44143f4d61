import type { Language } from '../i18n/languages';
import { useSettings } from '../store/settingsStore';

export function useLanguage(): Language {
  return useSettings(settings => settings.language ?? 'en');
}
