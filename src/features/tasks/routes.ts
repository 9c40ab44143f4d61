import type { RouteTable } from '../../navigation/routeTable';

export type TaskParamList = Record<never, never>;

export const taskRoutes: RouteTable<TaskParamList> = {};
