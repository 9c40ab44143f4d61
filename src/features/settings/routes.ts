import type { RouteTable } from '../../navigation/routeTable';

export type SettingsParamList = Record<never, never>;

export const settingsRoutes: RouteTable<SettingsParamList> = {};
