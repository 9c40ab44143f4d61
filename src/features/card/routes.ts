import { defineScreen, type RouteTable } from '../../navigation/routeTable';

export type CardParamList = {
  VisitingCard: undefined;
};

export const cardRoutes: RouteTable<CardParamList> = {
  VisitingCard: defineScreen(() => import('./screens/VisitingCardScreen')),
};
