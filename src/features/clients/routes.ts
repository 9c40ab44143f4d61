import type { RouteTable } from '../../navigation/routeTable';

export type ClientParamList = Record<never, never>;

export const clientRoutes: RouteTable<ClientParamList> = {};
