import type { RouteTable } from '../../navigation/routeTable';

export type VideoParamList = Record<never, never>;

export const videoRoutes: RouteTable<VideoParamList> = {};
