import { defineModal, type RouteTable } from '../../navigation/routeTable';

export type BrandParamList = {
  BrandKit: undefined;
};

export const brandRoutes: RouteTable<BrandParamList> = {
  BrandKit: defineModal(() => import('./screens/BrandKitScreen')),
};
