import type { AxiosInstance } from 'axios';
import { sendFeedback } from '../../api/endpoints/feedback';
import { getResponseStatus } from '../../api/errors';
import type { Schemas } from '../../api/types';
import type { KeyValueStorage } from '../../platform/types';
import { useSessionStore } from '../../store/sessionStore';

/** One key for each message, so that queueing and sending never overwrite each other. */
const KEY_PREFIX = 'feedback:';

type Feedback = Required<Schemas['Feedback']>;

interface QueuedFeedback {
  feedback: Feedback;
  /** Null for a visitor. */
  authorId: string | null;
}

function getUserId(): string | null {
  return useSessionStore.getState().session?.userId ?? null;
}

export async function enqueueFeedback(
  storage: KeyValueStorage,
  feedback: Feedback,
): Promise<void> {
  const entry: QueuedFeedback = { feedback, authorId: getUserId() };
  await storage.setItem(KEY_PREFIX + feedback.id, JSON.stringify(entry));
}

async function deliverEntry(
  apiClient: AxiosInstance,
  { feedback, authorId }: QueuedFeedback,
): Promise<void> {
  try {
    // A message is never attributed to an account that signed in after it was written.
    await sendFeedback(apiClient, feedback, authorId !== getUserId());
  } catch (error) {
    // No retry can make an invalid message valid.
    if (getResponseStatus(error) !== 400) {
      throw error;
    }
  }
}

/**
 * Sends the queued messages and rejects at the first failure, which leaves the rest queued.
 * Overlapping calls are safe, because the server ignores a repeated id.
 */
export async function flushFeedbackQueue(
  storage: KeyValueStorage,
  apiClient: AxiosInstance,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  for (const key of keys) {
    const storedText = await storage.getItem(key);
    if (storedText !== null) {
      await deliverEntry(apiClient, JSON.parse(storedText) as QueuedFeedback);
      await storage.removeItem(key);
    }
  }
}
