import type { RouteTable } from '../../navigation/routeTable';

export type ReferenceParamList = Record<never, never>;

export const referenceRoutes: RouteTable<ReferenceParamList> = {};
