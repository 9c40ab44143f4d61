import type { Template } from '../../api/endpoints/templates';
import { defineScreen, type RouteTable } from '../../navigation/routeTable';

export type OutreachParamList = {
  Today: undefined;
  /** `template` presets the poster, unless a queue is already under way. */
  SendToMany: { template?: Template } | undefined;
  Reminders: undefined;
  ClientReport: { clientId: string };
};

export const outreachRoutes: RouteTable<OutreachParamList> = {
  Today: defineScreen(() => import('./screens/TodayScreen')),
  SendToMany: defineScreen(() => import('./screens/SendToManyScreen')),
  Reminders: defineScreen(() => import('./screens/RemindersScreen')),
  ClientReport: defineScreen(() => import('./screens/ClientReportScreen')),
};
