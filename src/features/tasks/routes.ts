import {
  defineModal,
  defineScreen,
  type RouteTable,
} from '../../navigation/routeTable';

export type TaskParamList = {
  Tasks: undefined;
  /** `taskId` edits a task. `clientId` presets the client of a new one. */
  TaskForm: { taskId?: string; clientId?: string } | undefined;
};

export const taskRoutes: RouteTable<TaskParamList> = {
  Tasks: defineScreen(() => import('./screens/TasksScreen')),
  TaskForm: defineModal(() => import('./screens/TaskFormScreen')),
};
