import type { Session } from '../../src/store/sessionStore';
import type { Settings } from '../../src/store/settingsStore';

export type StoredSettings = Pick<
  Settings,
  'language' | 'themeMode' | 'preferences'
>;

export const defaultSettings: StoredSettings = {
  language: 'en',
  themeMode: 'light',
  preferences: {},
};

/** The key-value storage of an app that has run before. First-visit guides are off unless `preferences` enables them. */
export function createStoredValues(
  { language, themeMode, preferences }: StoredSettings,
  session?: Session,
): Record<string, string> {
  const state = {
    language,
    themeMode,
    preferences: { isGuideEnabled: false, ...preferences },
  };
  return {
    settings: JSON.stringify({ state, version: 0 }),
    ...(session && {
      session: JSON.stringify({
        userId: session.userId,
        identifier: session.identifier,
      }),
    }),
  };
}
