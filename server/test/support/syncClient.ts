import { randomUUID } from 'node:crypto';

import type {
  Mutation,
  SyncRequest,
  SyncResponse,
} from '../../src/modules/sync/schemas.js';
import type { TestAccount } from './accounts.js';
import type { TestServer } from './testServer.js';

export const UPDATED_AT = '2026-01-01T10:00:00.000Z';

type TestMutation = Mutation & {
  record: { id: string; [field: string]: unknown };
};

export function buildMutation(entity: string, fields: object): TestMutation {
  return {
    id: randomUUID(),
    entity,
    record: { id: randomUUID(), updatedAt: UPDATED_AT, ...fields },
  };
}

export function buildClientMutation(fields: object = {}): TestMutation {
  return buildMutation('client', {
    name: 'Asha Patel',
    phone: '+919876543210',
    ...fields,
  });
}

export async function postSync(
  server: TestServer,
  account: TestAccount,
  request: Partial<SyncRequest> = {},
): Promise<SyncResponse> {
  const response = await server.request
    .post('/sync')
    .set(account.headers)
    .send({ cursor: 0, mutations: [], ...request })
    .expect(200);
  return response.body as SyncResponse;
}
