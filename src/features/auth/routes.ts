import type { RouteTable } from '../../navigation/routeTable';

export type AuthParamList = Record<never, never>;

export const authRoutes: RouteTable<AuthParamList> = {};
