import { authRoutes } from '../features/auth/routes';
import { bankingRoutes } from '../features/banking/routes';
import { brandRoutes } from '../features/brand/routes';
import { calculatorRoutes } from '../features/calculators/routes';
import { cardRoutes } from '../features/card/routes';
import { clientRoutes } from '../features/clients/routes';
import { goalRoutes } from '../features/goals/routes';
import { learnRoutes } from '../features/learn/routes';
import { outreachRoutes } from '../features/outreach/routes';
import { posterRoutes } from '../features/posters/routes';
import { referenceRoutes } from '../features/reference/routes';
import { settingsRoutes } from '../features/settings/routes';
import { shareRoutes } from '../features/share/routes';
import { syncRoutes } from '../features/sync/routes';
import { taskRoutes } from '../features/tasks/routes';
import { transferRoutes } from '../features/transfer/routes';
import { videoRoutes } from '../features/video/routes';
import { wallpaperRoutes } from '../features/wallpapers/routes';
import { websiteRoutes } from '../features/website/routes';
import type { RouteTable } from './routeTable';
import type { FeatureParamList } from './types';

export const featureRoutes: RouteTable<FeatureParamList> = {
  ...authRoutes,
  ...bankingRoutes,
  ...brandRoutes,
  ...calculatorRoutes,
  ...cardRoutes,
  ...clientRoutes,
  ...goalRoutes,
  ...learnRoutes,
  ...outreachRoutes,
  ...posterRoutes,
  ...referenceRoutes,
  ...settingsRoutes,
  ...shareRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...transferRoutes,
  ...videoRoutes,
  ...wallpaperRoutes,
  ...websiteRoutes,
};
