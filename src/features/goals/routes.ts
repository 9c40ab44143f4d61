import type { Goal } from '../../database/records';
import {
  defineModal,
  defineScreen,
  type RouteTable,
} from '../../navigation/routeTable';

export type GoalParamList = {
  Goals: undefined;
  GoalDetail: { goalId: string };
  /** `goalId` edits a goal. `clientId` and `type` preset a new one. */
  GoalForm:
    { goalId?: string; clientId?: string; type?: Goal['type'] } | undefined;
};

export const goalRoutes: RouteTable<GoalParamList> = {
  Goals: defineScreen(() => import('./screens/GoalsScreen')),
  GoalDetail: defineScreen(() => import('./screens/GoalDetailScreen')),
  GoalForm: defineModal(() => import('./screens/GoalFormScreen')),
};
