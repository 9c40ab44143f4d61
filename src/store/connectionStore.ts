import { create } from 'zustand';

interface ConnectionState {
  /** Whether the phone has a network. */
  isConnected: boolean;
  /** False after a timeout, a network error or a 5xx, until the next other response. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>()(() => ({
  isConnected: true,
  isServerReachable: true,
}));

/** Whether the phone has a network. Use it to disable an action that needs the server. */
export function useIsOnline(): boolean {
  return useConnectionStore(state => state.isConnected);
}

/** Whether the phone has a network and the server answered its last request. */
export function useCanReachServer(): boolean {
  return useConnectionStore(
    state => state.isConnected && state.isServerReachable,
  );
}
