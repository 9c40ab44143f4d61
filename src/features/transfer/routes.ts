import type { RouteTable } from '../../navigation/routeTable';

export type TransferParamList = Record<never, never>;

export const transferRoutes: RouteTable<TransferParamList> = {};
