import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { StoreApi } from 'zustand';
import { ApiClientContext, createApiClient } from './api/client';
import { AppShell } from './AppShell';
import { createQueryClient } from './config/queryClient';
import { followLanguageSetting } from './i18n/followLanguageSetting';
import { PlatformContext } from './platform/context';
import type { PlatformServices } from './platform/types';
import { createMediaCache, MediaCacheContext } from './services/mediaCache';
import {
  loadSettingsStore,
  SettingsContext,
  type Settings,
} from './store/settingsStore';

export interface AppProps {
  platform: PlatformServices;
  apiBaseUrl: string;
}

/** Creates the app's services and renders `children` once the stored settings are loaded. */
export function AppProviders({
  platform,
  apiBaseUrl,
  children,
}: PropsWithChildren<AppProps>): ReactElement | null {
  const [apiClient] = useState(() => createApiClient(apiBaseUrl));
  const [queryClient] = useState(() =>
    createQueryClient(platform.keyValueStorage),
  );
  const [mediaCache] = useState(() => createMediaCache(platform.fileSystem));
  const [settingsStore, setSettingsStore] = useState<StoreApi<Settings>>();
  const { KeyboardProvider } = platform.views;

  useEffect(() => {
    loadSettingsStore(platform.keyValueStorage).then(store => {
      followLanguageSetting(store);
      setSettingsStore(store);
    });
  }, [platform]);

  if (!settingsStore) {
    return null;
  }
  return (
    <PlatformContext.Provider value={platform}>
      <SettingsContext.Provider value={settingsStore}>
        <ApiClientContext.Provider value={apiClient}>
          <MediaCacheContext.Provider value={mediaCache}>
            <QueryClientProvider client={queryClient}>
              <GestureHandlerRootView>
                <SafeAreaProvider>
                  <KeyboardProvider>
                    <AppShell>{children}</AppShell>
                  </KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </QueryClientProvider>
          </MediaCacheContext.Provider>
        </ApiClientContext.Provider>
      </SettingsContext.Provider>
    </PlatformContext.Provider>
  );
}
