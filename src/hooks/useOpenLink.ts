import { useCallback } from 'react';
import { showToast } from '../components/common';
import { usePlatform } from '../platform/context';

/** Returns a function that hands `url` to another app, and shows `failureMessage` if none accepts it. */
export function useOpenLink(failureMessage: string): (url: string) => void {
  const { linking } = usePlatform();
  return useCallback(
    url => {
      linking
        .openUrl(url)
        .catch(() => showToast(failureMessage, { tone: 'error' }));
    },
    [linking, failureMessage],
  );
}
