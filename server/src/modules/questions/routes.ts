import type { Dependencies } from '../../dependencies.js';
import type { Route } from '../../http/route.js';

export function createQuestionsRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
