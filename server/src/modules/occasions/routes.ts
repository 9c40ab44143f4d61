import type { Dependencies } from '../../dependencies.js';
import type { Route } from '../../http/route.js';

export function createOccasionsRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
