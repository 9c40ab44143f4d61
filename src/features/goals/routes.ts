import type { RouteTable } from '../../navigation/routeTable';

export type GoalParamList = Record<never, never>;

export const goalRoutes: RouteTable<GoalParamList> = {};
