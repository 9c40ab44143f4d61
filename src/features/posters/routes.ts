import type { RouteTable } from '../../navigation/routeTable';

export type PosterParamList = Record<never, never>;

export const posterRoutes: RouteTable<PosterParamList> = {};
