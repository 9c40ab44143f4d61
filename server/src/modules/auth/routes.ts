import type { Dependencies } from '../../dependencies.js';
import type { Route } from '../../http/route.js';

export function createAuthRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
