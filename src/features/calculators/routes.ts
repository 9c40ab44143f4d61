import type { RouteTable } from '../../navigation/routeTable';

export type CalculatorParamList = Record<never, never>;

export const calculatorRoutes: RouteTable<CalculatorParamList> = {};
