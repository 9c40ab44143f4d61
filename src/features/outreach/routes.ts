import type { RouteTable } from '../../navigation/routeTable';

export type OutreachParamList = Record<never, never>;

export const outreachRoutes: RouteTable<OutreachParamList> = {};
