import { defineScreen, type RouteTable } from '../../navigation/routeTable';

export type SyncParamList = {
  SyncStatus: undefined;
};

export const syncRoutes: RouteTable<SyncParamList> = {
  SyncStatus: defineScreen(() => import('./screens/SyncStatusScreen')),
};
