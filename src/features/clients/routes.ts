import {
  defineModal,
  defineScreen,
  type RouteTable,
} from '../../navigation/routeTable';

export type ClientParamList = {
  ClientDetail: { clientId: string };
  /**
   * `clientId` edits a client. `relativeId` adds a member to that client's family.
   * `newClientId` adds a client with that id and returns to the calling screen.
   */
  ClientForm:
    | { clientId?: string; relativeId?: string; newClientId?: string }
    | undefined;
  PolicyForm: { clientId: string; policyId?: string };
  NeedsAnalysisForm: { clientId: string };
  NeedsAnalysis: { analysisId: string };
};

export const clientRoutes: RouteTable<ClientParamList> = {
  ClientDetail: defineScreen(() => import('./screens/ClientDetailScreen')),
  ClientForm: defineModal(() => import('./screens/ClientFormScreen')),
  PolicyForm: defineModal(() => import('./screens/PolicyFormScreen')),
  NeedsAnalysisForm: defineModal(
    () => import('./screens/NeedsAnalysisFormScreen'),
  ),
  NeedsAnalysis: defineScreen(() => import('./screens/NeedsAnalysisScreen')),
};
