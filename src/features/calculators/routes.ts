import { defineScreen, type RouteTable } from '../../navigation/routeTable';

export type CalculatorParamList = {
  /** `calcRunId` reopens a saved calculation; `clientId` starts a new one for that client. */
  Calculator: { calculatorId: string; calcRunId?: string; clientId?: string };
};

export const calculatorRoutes: RouteTable<CalculatorParamList> = {
  Calculator: defineScreen(() => import('./screens/CalculatorScreen')),
};
