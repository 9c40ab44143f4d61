import type { FakeRoute } from '../fakeRoute';
import { fakeProfile } from '../fixtures/account';
import { createAuthRoutes } from './auth';
import { createBankRoutes } from './banks';
import { createContentRoutes } from './content';
import { createFeedbackRoutes } from './feedback';
import { createFundRoutes } from './funds';
import { createHealthRoutes } from './health';
import { createMediaRoutes } from './media';
import { createProfileRoutes } from './profile';
import { createQuestionRoutes } from './questions';
import { createRateRoutes } from './rates';
import { createSyncRoutes } from './sync';
import { createTemplateRoutes } from './templates';
import { createVideoRoutes } from './videos';
import { createWebsiteRoutes } from './website';

export function createFakeRoutes(): FakeRoute[] {
  return [
    ...createHealthRoutes(),
    ...createAuthRoutes(),
    ...createProfileRoutes(fakeProfile),
    ...createMediaRoutes(),
    ...createSyncRoutes([]),
    ...createTemplateRoutes(),
    ...createBankRoutes(),
    ...createContentRoutes(),
    ...createFeedbackRoutes(),
    ...createFundRoutes(),
    ...createQuestionRoutes(),
    ...createRateRoutes(),
    ...createVideoRoutes(),
    ...createWebsiteRoutes(),
  ];
}
