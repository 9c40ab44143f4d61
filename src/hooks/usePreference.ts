import { useCallback } from 'react';
import { useSettings } from '../store/settingsStore';

/** A JSON value kept on the device across accounts. Client data belongs in `useAccountValue`. */
export function usePreference<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const storedValue = useSettings(settings => settings.preferences[key]);
  const setPreference = useSettings(settings => settings.setPreference);
  const setValue = useCallback(
    (value: Value) => setPreference(key, value),
    [key, setPreference],
  );
  return [(storedValue as Value | undefined) ?? defaultValue, setValue];
}
