import { defineScreen, type RouteTable } from '../../navigation/routeTable';

export type TransferParamList = {
  ClientImport: undefined;
  ClientExport: undefined;
};

export const transferRoutes: RouteTable<TransferParamList> = {
  ClientImport: defineScreen(() => import('./screens/ClientImportScreen')),
  ClientExport: defineScreen(() => import('./screens/ClientExportScreen')),
};
