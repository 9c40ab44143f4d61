import type { Dependencies } from '../../dependencies.js';
import type { Route } from '../../http/route.js';

export function createFeedbackRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
