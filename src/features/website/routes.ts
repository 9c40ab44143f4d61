import {
  defineModal,
  defineScreen,
  type RouteTable,
} from '../../navigation/routeTable';

export type WebsiteParamList = {
  Website: undefined;
  WebsiteForm: undefined;
};

export const websiteRoutes: RouteTable<WebsiteParamList> = {
  Website: defineScreen(() => import('./screens/WebsiteScreen')),
  WebsiteForm: defineModal(() => import('./screens/WebsiteFormScreen')),
};
