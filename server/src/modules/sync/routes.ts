import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import { syncRequestSchema, syncResponseSchema } from './schemas.js';
import { syncAccount } from './service.js';

const MAX_BODY_BYTES = 4 * 1024 * 1024;

export function createSyncRoutes({ database }: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/sync',
      operationId: 'syncRecords',
      summary: 'Push a batch of mutations and pull the changes after a cursor',
      auth: 'required',
      body: syncRequestSchema,
      maxBodyBytes: MAX_BODY_BYTES,
      response: syncResponseSchema,
      handler: ({ session, body }) =>
        syncAccount(database, session.accountId, body),
    }),
  ];
}
