import type { RouteTable } from '../../navigation/routeTable';

export type LearnParamList = Record<never, never>;

export const learnRoutes: RouteTable<LearnParamList> = {};
