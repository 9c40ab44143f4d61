import type { StoreApi } from 'zustand';
import type { Settings } from '../store/settingsStore';
import { i18n } from '.';

/** Keeps i18next on the store's language, from now on. */
export function followLanguageSetting(store: StoreApi<Settings>): void {
  function applyLanguage(settings: Settings): void {
    const language = settings.language ?? 'en';
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }
  applyLanguage(store.getState());
  store.subscribe(applyLanguage);
}
