import {
  defineModal,
  defineScreen,
  type RouteTable,
} from '../../navigation/routeTable';

export type GoalParamList = {
  Goals: undefined;
  GoalDetail: { goalId: string };
  /** `goalId` edits a goal. `clientId` presets the client of a new one. */
  GoalForm: { goalId?: string; clientId?: string } | undefined;
};

export const goalRoutes: RouteTable<GoalParamList> = {
  Goals: defineScreen(() => import('./screens/GoalsScreen')),
  GoalDetail: defineScreen(() => import('./screens/GoalDetailScreen')),
  GoalForm: defineModal(() => import('./screens/GoalFormScreen')),
};
