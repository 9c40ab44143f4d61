import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './types';

/** Call it right after opening a route. Resolves once none of `routeNames` is on the stack. */
export function waitUntilClosed(
  routeNames: (keyof RootStackParamList)[],
): Promise<void> {
  return new Promise(resolve => {
    const removeListener = navigationRef.addListener('state', () => {
      const routes = navigationRef.getRootState()?.routes ?? [];
      if (!routes.some(route => routeNames.some(name => name === route.name))) {
        removeListener();
        resolve();
      }
    });
  });
}
