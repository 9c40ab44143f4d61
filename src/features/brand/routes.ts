import type { RouteTable } from '../../navigation/routeTable';

export type BrandParamList = Record<never, never>;

export const brandRoutes: RouteTable<BrandParamList> = {};
