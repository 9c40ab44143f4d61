import { useCallback, useEffect } from 'react';
import { useApiClient } from '../../../api/client';
import { APP_VERSION } from '../../../config/appVersion';
import { createId } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePlatform } from '../../../platform/context';
import { useCanReachServer } from '../../../store/connectionStore';
import { enqueueFeedback, flushFeedbackQueue } from '../feedbackQueue';

function useQueueFlush(): () => void {
  const { keyValueStorage } = usePlatform();
  const apiClient = useApiClient();
  return useCallback(() => {
    // What fails stays queued for the next launch or reconnection.
    flushFeedbackQueue(keyValueStorage, apiClient).catch(() => undefined);
  }, [apiClient, keyValueStorage]);
}

/** Sends queued feedback at launch and whenever the server becomes reachable. Mount it once. */
export function useFeedbackDelivery(): void {
  const flushQueue = useQueueFlush();
  const canSend = useCanReachServer();
  useEffect(() => {
    if (canSend) {
      flushQueue();
    }
  }, [canSend, flushQueue]);
}

/** The returned function resolves once the message is stored on the phone; sending follows. */
export function useSubmitFeedback(): (text: string) => Promise<void> {
  const { keyValueStorage } = usePlatform();
  const language = useLanguage();
  const flushQueue = useQueueFlush();
  return async text => {
    await enqueueFeedback(keyValueStorage, {
      id: createId(),
      text,
      language,
      appVersion: APP_VERSION,
    });
    flushQueue();
  };
}
