import type { Dependencies } from '../../dependencies.js';
import type { Route } from '../../http/route.js';

export function createProfileRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
