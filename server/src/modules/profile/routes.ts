import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import { profileInputSchema, profileSchema } from './schemas.js';
import { getProfile, saveProfile } from './service.js';

export function createProfileRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/profile',
      operationId: 'getProfile',
      summary: 'Get the brand kit',
      auth: 'required',
      response: profileSchema,
      errors: { 404: 'The account has no profile yet' },
      handler: ({ session }) => getProfile(dependencies, session.accountId),
    }),
    defineRoute({
      method: 'put',
      path: '/profile',
      operationId: 'saveProfile',
      summary:
        'Save the brand kit and return the version with the latest updatedAt',
      auth: 'required',
      body: profileInputSchema,
      response: profileSchema,
      errors: { 400: '`validation_failed` or `unknown_media`' },
      handler: ({ body, session }) =>
        saveProfile(dependencies, session.accountId, body),
    }),
  ];
}
