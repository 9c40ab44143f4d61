import type { Dependencies } from '../../dependencies.js';
import type { Route } from '../../http/route.js';

export function createRatesRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
