import { useState } from 'react';

export interface Refresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Pull-to-refresh state that ignores background refetches. */
export function useRefresh(refetch: () => Promise<unknown>): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      refetch().finally(() => setIsRefreshing(false));
    },
  };
}
