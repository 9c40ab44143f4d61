import type { RouteTable } from '../../navigation/routeTable';

export type WallpaperParamList = Record<never, never>;

export const wallpaperRoutes: RouteTable<WallpaperParamList> = {};
