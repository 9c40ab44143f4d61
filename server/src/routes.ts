import type { Dependencies } from './dependencies.js';
import type { Route } from './http/route.js';
import { createAccountRoutes } from './modules/account/routes.js';
import { createAuthRoutes } from './modules/auth/routes.js';
import { createBanksRoutes } from './modules/banks/routes.js';
import { createContentRoutes } from './modules/content/routes.js';
import { createFeedbackRoutes } from './modules/feedback/routes.js';
import { createFundsRoutes } from './modules/funds/routes.js';
import { createHealthRoutes } from './modules/health/routes.js';
import { createMediaRoutes } from './modules/media/routes.js';
import { createOccasionsRoutes } from './modules/occasions/routes.js';
import { createProfileRoutes } from './modules/profile/routes.js';
import { createQuestionsRoutes } from './modules/questions/routes.js';
import { createRatesRoutes } from './modules/rates/routes.js';
import { createSiteRoutes } from './modules/site/routes.js';
import { createSyncRoutes } from './modules/sync/routes.js';
import { createTemplatesRoutes } from './modules/templates/routes.js';
import { createVideosRoutes } from './modules/videos/routes.js';
import { createWebsiteRoutes } from './modules/website/routes.js';

/** The route table, from which both the Express router and the OpenAPI document are built. */
export function createRoutes(dependencies: Dependencies): Route[] {
  return [
    ...createHealthRoutes(dependencies),
    ...createAuthRoutes(dependencies),
    ...createAccountRoutes(dependencies),
    ...createProfileRoutes(dependencies),
    ...createMediaRoutes(dependencies),
    ...createTemplatesRoutes(dependencies),
    ...createOccasionsRoutes(dependencies),
    ...createContentRoutes(dependencies),
    ...createBanksRoutes(dependencies),
    ...createRatesRoutes(dependencies),
    ...createFundsRoutes(dependencies),
    ...createQuestionsRoutes(dependencies),
    ...createSyncRoutes(dependencies),
    ...createVideosRoutes(dependencies),
    ...createWebsiteRoutes(dependencies),
    ...createSiteRoutes(dependencies),
    ...createFeedbackRoutes(dependencies),
  ];
}
