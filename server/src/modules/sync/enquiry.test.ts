import { expect, it } from 'vitest';

import {
  buildClientMutation,
  postSync,
} from '../../../test/support/syncClient.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { recordEnquiry, type Enquiry } from './enquiry.js';

const server = await startTestServer();
const enquiry: Enquiry = {
  name: 'Rohit Desai',
  phone: '+919876543210',
  language: 'gu',
  taskTitle: 'Call Rohit Desai',
};

it('delivers a prospect and an open task with the next pull', async () => {
  const account = await server.signIn();

  await recordEnquiry(server.database, account.accountId, enquiry);

  const { changes } = await postSync(server, account);
  const clientId = changes[0]?.record.id;
  expect(changes).toMatchObject([
    {
      entity: 'client',
      record: { name: 'Rohit Desai', pipelineStage: 'prospect' },
    },
    {
      entity: 'task',
      record: { clientId, source: 'enquiry', done: false },
    },
  ]);
});

it('links the task to a client with that number and leaves the client unchanged', async () => {
  const account = await server.signIn();
  const client = buildClientMutation();
  const { cursor } = await postSync(server, account, { mutations: [client] });

  await recordEnquiry(server.database, account.accountId, enquiry);

  expect((await postSync(server, account, { cursor })).changes).toMatchObject([
    { entity: 'task', record: { clientId: client.record.id } },
  ]);
});

it('creates one client for two simultaneous enquiries', async () => {
  const account = await server.signIn();

  await Promise.all(
    [1, 2].map(() =>
      recordEnquiry(server.database, account.accountId, enquiry),
    ),
  );

  const { changes } = await postSync(server, account);
  expect(changes.map(change => change.entity)).toEqual([
    'client',
    'task',
    'task',
  ]);
});
