import type { RouteTable } from '../../navigation/routeTable';

export type BankingParamList = Record<never, never>;

export const bankingRoutes: RouteTable<BankingParamList> = {};
