import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Language } from '../i18n/languages';
import type { KeyValueStorage } from '../platform/types';

export type ThemeMode = 'system' | 'light' | 'dark';

export interface Settings {
  /** Null until the user chooses one at first launch. */
  language: Language | null;
  themeMode: ThemeMode;
  /** Device-level choices that hold no client data. Read them with `usePreference`. */
  preferences: Record<string, unknown>;
  setLanguage(language: Language): void;
  setThemeMode(themeMode: ThemeMode): void;
  setPreference(key: string, value: unknown): void;
}

/** Resolves once the stored settings are loaded. */
export async function loadSettingsStore(
  storage: KeyValueStorage,
): Promise<StoreApi<Settings>> {
  const store = createStore<Settings>()(
    persist(
      set => ({
        language: null,
        themeMode: 'system',
        preferences: {},
        setLanguage: language => set({ language }),
        setThemeMode: themeMode => set({ themeMode }),
        setPreference: (key, value) =>
          set(({ preferences }) => ({
            preferences: { ...preferences, [key]: value },
          })),
      }),
      {
        name: 'settings',
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
  await store.persist.rehydrate();
  return store;
}

export const SettingsContext = createContext<StoreApi<Settings> | null>(null);

export function useSettings<Value>(
  selectValue: (settings: Settings) => Value,
): Value {
  return useStore(
    useRequiredContext(SettingsContext, 'SettingsContext'),
    selectValue,
  );
}
