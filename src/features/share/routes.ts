import { defineScreen, type RouteTable } from '../../navigation/routeTable';
import type { FileShare } from './hooks/useShareActions';

export type ShareParamList = {
  Share: FileShare;
  DirectMessage: { text?: string; file?: FileShare } | undefined;
};

export const shareRoutes: RouteTable<ShareParamList> = {
  Share: defineScreen(() => import('./screens/ShareScreen')),
  DirectMessage: defineScreen(() => import('./screens/DirectMessageScreen')),
};
