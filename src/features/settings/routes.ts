import {
  defineModal,
  defineScreen,
  type RouteTable,
} from '../../navigation/routeTable';

export type SettingsParamList = {
  Settings: undefined;
  Feedback: undefined;
  LegalNotice: { notice: 'disclaimer' | 'privacy' };
  Licenses: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Settings: defineScreen(() => import('./screens/SettingsScreen')),
  Feedback: defineModal(() => import('./screens/FeedbackScreen')),
  LegalNotice: defineScreen(() => import('./screens/LegalNoticeScreen')),
  Licenses: defineScreen(() => import('./screens/LicensesScreen')),
  DeleteAccount: defineScreen(() => import('./screens/DeleteAccountScreen')),
};
