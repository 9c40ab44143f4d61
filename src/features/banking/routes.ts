import { defineScreen, type RouteTable } from '../../navigation/routeTable';

export type BankingParamList = {
  Banking: undefined;
  BankDetail: { bankId: string };
};

export const bankingRoutes: RouteTable<BankingParamList> = {
  Banking: defineScreen(() => import('./screens/BankingScreen')),
  BankDetail: defineScreen(() => import('./screens/BankDetailScreen')),
};
