import type { RouteTable } from '../../navigation/routeTable';

export type CardParamList = Record<never, never>;

export const cardRoutes: RouteTable<CardParamList> = {};
