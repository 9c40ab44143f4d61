import type { RouteTable } from '../../navigation/routeTable';

export type ShareParamList = Record<never, never>;

export const shareRoutes: RouteTable<ShareParamList> = {};
