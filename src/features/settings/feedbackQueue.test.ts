import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { createFakePlatform } from '../../../test/support/fakePlatform';
import { createApiClient } from '../../api/client';
import { useSessionStore } from '../../store/sessionStore';
import { enqueueFeedback, flushFeedbackQueue } from './feedbackQueue';

function signIn(userId: string) {
  useSessionStore.getState().setSession({
    userId,
    identifier: '+919876543210',
    token: `token-${userId}`,
  });
}

/** Queues one message as account A. `flushQueue` answers each request with `status`. */
async function createQueue() {
  const storage = createFakePlatform().keyValueStorage;
  const requests: InternalAxiosRequestConfig[] = [];
  signIn('a');
  await enqueueFeedback(storage, {
    id: 'feedback-1',
    text: 'Hello',
    language: 'en',
    appVersion: '1.0.0',
  });

  async function flushQueue(status: number) {
    const apiClient = createApiClient('https://api.test');
    apiClient.defaults.adapter = async config => {
      requests.push(config);
      const response = {
        status,
        statusText: '',
        data: '',
        headers: {},
        config,
      };
      if (status >= 400) {
        throw new AxiosError(
          'Request failed',
          undefined,
          config,
          undefined,
          response,
        );
      }
      return response;
    };
    await flushFeedbackQueue(storage, apiClient).catch(() => undefined);
  }

  return { requests, flushQueue };
}

it.each([
  [204, 1],
  [400, 1],
  [429, 2],
  [503, 2],
])(
  'after a %i response, two flushes make %i requests',
  async (status, expectedCount) => {
    const { requests, flushQueue } = await createQueue();

    await flushQueue(status);
    await flushQueue(status);

    expect(requests).toHaveLength(expectedCount);
  },
);

it("sends a message with its author's token", async () => {
  const { requests, flushQueue } = await createQueue();

  await flushQueue(204);

  expect(requests[0]?.headers.toJSON().Authorization).toBe('Bearer token-a');
});

it('sends it without a token once another account is signed in', async () => {
  const { requests, flushQueue } = await createQueue();
  signIn('b');

  await flushQueue(204);

  expect(requests[0]?.headers.toJSON()).not.toHaveProperty('Authorization');
});
