import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();

it('responds with 200 when the database answers', async () => {
  const response = await server.request.get('/health');

  expect(response.status).toBe(200);
  expect(response.body).toEqual({ status: 'ok' });
});
