import { randomUUID } from 'node:crypto';

import type { Dependencies } from '../../dependencies.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { defineRoute, type Route } from '../../http/route.js';
import { insertFeedback } from './repository.js';
import { feedbackSchema } from './schemas.js';

export const FEEDBACK_LIMIT: RateLimit = {
  name: 'feedback',
  maxCount: 20,
  windowSeconds: 60 * 60,
};

export function createFeedbackRoutes({
  database,
  rateLimiter,
}: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/feedback',
      operationId: 'sendFeedback',
      summary: 'Send feedback to the makers, signed in or as a visitor',
      auth: 'optional',
      body: feedbackSchema,
      maxBodyBytes: 64 * 1024,
      errors: { 429: '`rate_limited`' },
      handler: async ({ body, session, ipAddress }) => {
        await rateLimiter.consume(
          FEEDBACK_LIMIT,
          session?.accountId ?? ipAddress,
        );
        await insertFeedback(database, {
          ...body,
          id: body.id ?? randomUUID(),
          accountId: session?.accountId,
        });
      },
    }),
  ];
}
