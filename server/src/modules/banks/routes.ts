import type { Dependencies } from '../../dependencies.js';
import type { Route } from '../../http/route.js';

export function createBanksRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
