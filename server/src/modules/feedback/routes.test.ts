import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';
import { FEEDBACK_LIMIT } from './routes.js';

const server = await startTestServer();

const postFeedback = (body: object) =>
  server.request.post('/feedback').send(body);
const listRows = (text: string) =>
  server.database
    .selectFrom('feedback')
    .select('accountId')
    .where('text', '=', text)
    .execute();

it('stores feedback with the account that sent it', async () => {
  const { accountId, headers } = await server.signIn();

  await postFeedback({ text: 'More Marathi posters' }).set(headers).expect(204);

  expect(await listRows('More Marathi posters')).toEqual([{ accountId }]);
});

it("stores a visitor's retried feedback once", async () => {
  const feedback = { id: randomUUID(), text: 'Sent twice' };

  await postFeedback(feedback).expect(204);
  await postFeedback(feedback).expect(204);

  expect(await listRows('Sent twice')).toEqual([{ accountId: null }]);
});

it.each([
  [0, 400],
  [1000, 204],
  [1001, 400],
])('answers %i characters with %i', async (length, expectedStatus) => {
  await postFeedback({ text: 'कि'.repeat(length) }).expect(expectedStatus);
});

it('refuses an invalid token instead of treating the sender as a visitor', async () => {
  await postFeedback({ text: 'Hello' })
    .auth('unknown', { type: 'bearer' })
    .expect(401);
});

it('limits each sender', async () => {
  const { headers } = await server.signIn();
  await Promise.all(
    Array.from({ length: FEEDBACK_LIMIT.maxCount }, () =>
      postFeedback({ text: 'Again' }).set(headers),
    ),
  );

  await postFeedback({ text: 'Again' }).set(headers).expect(429);
});
