import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import {
  codeRequestSchema,
  codeVerificationSchema,
  signInResultSchema,
} from './schemas.js';
import { requestCode, verifyCode } from './service.js';
import { deleteSession } from './sessions.js';

export function createAuthRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/auth/request',
      operationId: 'requestCode',
      summary: 'Send a one-time code by SMS or e-mail',
      auth: 'none',
      body: codeRequestSchema,
      errors: {
        429: '`rate_limited` or `identifier_locked`',
        502: '`delivery_failed`',
      },
      handler: ({ body, ipAddress }) =>
        requestCode(
          dependencies,
          body.identifier,
          body.language ?? 'en',
          ipAddress,
        ),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifyCode',
      summary: 'Exchange a one-time code for a session token',
      auth: 'none',
      body: codeVerificationSchema,
      response: signInResultSchema,
      errors: {
        400: '`invalid_code` with `remainingAttemptCount`, `code_expired` or `validation_failed`',
        429: '`identifier_locked`',
      },
      handler: ({ body }) =>
        verifyCode(dependencies, body.identifier, body.code),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/logout',
      operationId: 'logout',
      summary: 'Revoke the session',
      auth: 'required',
      handler: ({ session }) =>
        deleteSession(dependencies.database, session.tokenHash),
    }),
  ];
}
