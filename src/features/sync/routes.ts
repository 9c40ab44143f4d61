import type { RouteTable } from '../../navigation/routeTable';

export type SyncParamList = Record<never, never>;

export const syncRoutes: RouteTable<SyncParamList> = {};
