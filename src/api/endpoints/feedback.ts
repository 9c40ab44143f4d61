import type { AxiosInstance } from 'axios';
import type { Schemas } from '../types';

/** `isAnonymous` omits the token of the current session. */
export async function sendFeedback(
  apiClient: AxiosInstance,
  feedback: Schemas['Feedback'],
  isAnonymous: boolean,
): Promise<void> {
  await apiClient.post('/feedback', feedback, {
    headers: isAnonymous ? { Authorization: false } : {},
  });
}
