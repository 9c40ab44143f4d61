import { defineScreen, type RouteTable } from '../../navigation/routeTable';
import type { ReferenceKind } from './kinds';
import type { ReferenceFile } from './referenceFiles';

export type ReferenceParamList = {
  Reference: undefined;
  ReferenceList: { kind: ReferenceKind };
  ReferenceBookmarks: undefined;
  ReferenceDetail: { kind: ReferenceKind; itemId: string };
  ReferencePdf: ReferenceFile & { title: string };
};

export const referenceRoutes: RouteTable<ReferenceParamList> = {
  Reference: defineScreen(() => import('./screens/ReferenceScreen')),
  ReferenceList: defineScreen(() => import('./screens/ReferenceListScreen')),
  ReferenceBookmarks: defineScreen(
    () => import('./screens/ReferenceBookmarksScreen'),
  ),
  ReferenceDetail: defineScreen(
    () => import('./screens/ReferenceDetailScreen'),
  ),
  ReferencePdf: defineScreen(() => import('./screens/ReferencePdfScreen')),
};
