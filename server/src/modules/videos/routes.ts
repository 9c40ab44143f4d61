import type { Dependencies } from '../../dependencies.js';
import type { Route } from '../../http/route.js';

export function createVideosRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
