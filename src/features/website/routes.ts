import type { RouteTable } from '../../navigation/routeTable';

export type WebsiteParamList = Record<never, never>;

export const websiteRoutes: RouteTable<WebsiteParamList> = {};
