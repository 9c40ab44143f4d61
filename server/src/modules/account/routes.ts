import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import { deleteAccount } from './service.js';

export function createAccountRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'delete',
      path: '/account',
      operationId: 'deleteAccount',
      summary:
        'Erase the account with all its records, files, sessions and its website',
      auth: 'required',
      handler: ({ session }) => deleteAccount(dependencies, session.accountId),
    }),
  ];
}
