import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useLatest } from '../../../hooks/useLatest';
import { usePreference } from '../../../hooks/usePreference';
import { usePlatform } from '../../../platform/context';

const REVIEW_SHARE_COUNT = 5;
const REVIEW_DELAY_MS = 2000;

function useShareCount(): [number, (count: number) => void] {
  return usePreference('successfulShareCount', 0);
}

/** Returns a stable function to call after each successful share. */
export function useShareCounter(): () => void {
  const shareCountRef = useLatest(useShareCount());
  return useCallback(() => {
    const [shareCount, setShareCount] = shareCountRef.current;
    if (shareCount < REVIEW_SHARE_COUNT) {
      setShareCount(shareCount + 1);
    }
  }, [shareCountRef]);
}

/** Asks for a rating once, after several shares. Mount it once. */
export function useReviewPrompt(): void {
  const { storeReview } = usePlatform();
  const [shareCount] = useShareCount();
  const [hasPrompted, setHasPrompted] = usePreference(
    'hasPromptedReview',
    false,
  );
  const isDue = shareCount >= REVIEW_SHARE_COUNT && !hasPrompted;

  useEffect(() => {
    if (!isDue) {
      return undefined;
    }
    // A share leaves the user in another app, and the system shows the dialog only in the foreground.
    const timer = setInterval(() => {
      if (AppState.currentState === 'active') {
        setHasPrompted(true);
        storeReview.requestReview().catch(() => undefined);
      }
    }, REVIEW_DELAY_MS);
    return () => clearInterval(timer);
  }, [isDue, setHasPrompted, storeReview]);
}
