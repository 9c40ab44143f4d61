import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApiClient } from '../api/client';
import { checkHealth } from '../api/endpoints/health';
import { usePlatform } from '../platform/context';
import {
  useCanReachServer,
  useConnectionStore,
  useIsOnline,
} from '../store/connectionStore';

const HEALTH_CHECK_INTERVAL_MS = 15_000;

/** Tracks the network and the foreground state, and polls an unreachable server until it answers. */
export function useConnectionMonitor(): void {
  const { networkStatus } = usePlatform();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const isConnected = useIsOnline();
  const canReachServer = useCanReachServer();

  useEffect(
    () =>
      networkStatus.subscribe(hasNetwork =>
        useConnectionStore.setState({
          isConnected: hasNetwork,
          isServerReachable: true,
        }),
      ),
    [networkStatus],
  );

  useEffect(() => {
    onlineManager.setOnline(isConnected);
  }, [isConnected]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isConnected || canReachServer) {
      return undefined;
    }
    // The API client records the outcome in the connection store.
    const timer = setInterval(
      () =>
        checkHealth(apiClient).then(
          () => queryClient.refetchQueries({ type: 'active', stale: true }),
          () => undefined,
        ),
      HEALTH_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [apiClient, queryClient, isConnected, canReachServer]);
}
